import { caldav } from './caldav.js';
import { google } from './google.js';
import { strictFetch } from './http.js';
import { microsoft } from './microsoft.js';

const PROVIDERS = { caldav, google, microsoft };

const VENDOR_ENDPOINTS = {
  microsoftLogin: 'https://login.microsoftonline.com',
  microsoftGraph: 'https://graph.microsoft.com',
  googleLogin: 'https://oauth2.googleapis.com',
  googleCalendar: 'https://www.googleapis.com',
  googleAdmin: 'https://admin.googleapis.com',
};

/**
 * One calendar account. `room` is `{ resourceId, timezone, signal }`, and an
 * `event` comes from a read just made.
 *   listRooms()                 → [{ resourceId, name, floor, capacity }]
 *   read(room, { from, to })    → { events, problems }, whole or not at all
 *   create(room, details)       → the event's id; a repeat makes no second one
 *   setEnd(room, event, end)    changes the room's copy of one occurrence
 *   free(room, event, comment)  frees the room of one occurrence
 */
export const createProvider = (
  account,
  { outbound, onThread, calendarEndpoints = VENDOR_ENDPOINTS },
) =>
  PROVIDERS[account.provider](account, {
    fetch: strictFetch(outbound),
    endpoints: calendarEndpoints,
    onThread,
  });
