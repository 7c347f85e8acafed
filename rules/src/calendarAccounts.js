import { MAX_LENGTH } from './limits.js';

/** Each provider's fields, with their longest values, and which is the secret. */
export const CALENDAR_ACCOUNTS = {
  microsoft: {
    fields: { directoryId: 255, clientId: 100, clientSecret: 500 },
    secret: 'clientSecret',
  },
  google: {
    fields: { userEmail: 255, clientEmail: 255, privateKey: 5000 },
    secret: 'privateKey',
  },
  caldav: {
    fields: { url: MAX_LENGTH.url, username: 255, password: 500 },
    secret: 'password',
  },
};

export const MAX_ROOMS_PER_LINK = 500;
