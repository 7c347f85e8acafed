import { tabletNumber } from '../switches.js';

const own = key => `tablet${tabletNumber}.${key}`;

export const storage = {
  getItem: async key => localStorage.getItem(own(key)),
  setItem: async (key, value) => localStorage.setItem(own(key), value),
  removeItem: async key => localStorage.removeItem(own(key)),
};

export const secrets = {
  read: () => storage.getItem('secret'),
  write: value => storage.setItem('secret', value),
  clear: () => storage.removeItem('secret'),
};
