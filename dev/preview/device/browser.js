import { tabletNumber } from '../switches.js';

// Each real tablet has a browser of its own, so a link goes to the one that opened it.
const OPENER = 'preview.browserOpener';
const channelOf = tablet => new BroadcastChannel(`tablet${tablet}.links`);

export const sendLink = url =>
  channelOf(localStorage.getItem(OPENER) ?? tabletNumber).postMessage(url);

export const browser = {
  open: async url => {
    localStorage.setItem(OPENER, tabletNumber);
    if (!window.open(url, '_blank', 'popup,width=560,height=720')) {
      throw new Error('The pop-up was blocked');
    }
  },
  onLink: listener => {
    const channel = channelOf(tabletNumber);
    channel.onmessage = ({ data }) => listener(data);
    return () => channel.close();
  },
};
