import { DAY, MINUTE } from './time.js';

export const LANGUAGES = ['en', 'de', 'fr', 'es'];

export const WEBHOOK_EVENTS = [
  'booking.created',
  'booking.updated',
  'booking.checkedIn',
  'booking.ended',
  'booking.released',
  'kiosk.offline',
];

/** The longest text, in characters. */
export const MAX_LENGTH = {
  name: 100,
  zone: 100,
  title: 200,
  organiserName: 120,
  url: 2000,
  appVersion: 40,
  diagnosticType: 60,
  diagnosticMessage: 500,
};

export const RANGE = {
  floor: { minimum: -20, maximum: 200 },
  capacity: { minimum: 1, maximum: 10_000 },
  autoReleaseMinutes: { minimum: 1, maximum: 120 },
};

export const IMPORT_LIMITS = { bytes: 2 ** 20, rows: 5000 };

export const DEFAULT_RELEASE_MINUTES = 10;
export const MAX_PAGE_SIZE = 500;
export const MAX_DIAGNOSTICS_PER_HEARTBEAT = 50;
export const MAX_TAP_AGE = 7 * DAY;
export const HEARTBEAT_INTERVAL = MINUTE;
export const MISSED_HEARTBEATS = 3;
export const LOW_BATTERY_PCT = 20;

export const WEB_LINK = /^[Hh][Tt][Tt][Pp][Ss]?:\/\/[^\s/]\S*$/;
