import { browser } from './browser.js';
import { closeStream, openStream } from './media.js';

export const permissions = {
  check: async name => {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'undetermined' : state;
  },
  request: async name => {
    try {
      closeStream(await openStream(name));
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  openSettings: () => browser.open('settings.html'),
};
