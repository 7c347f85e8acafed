const CHANNEL = 'preview.links';

export const sendLink = url => new BroadcastChannel(CHANNEL).postMessage(url);

export const browser = {
  open: async url => {
    if (!window.open(url, '_blank', 'popup,width=560,height=720')) {
      throw new Error('The pop-up was blocked');
    }
  },
  onLink: listener => {
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = ({ data }) => listener(data);
    return () => channel.close();
  },
};
