import { MINUTE } from './time.js';

export const DESK_CODE_LIFETIME = MINUTE;
export const DESK_DAYS_AHEAD = 90;
export const DESK_NONCE = /^[\w-]{1,64}$/;

const LONGEST_CODE = 1000;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const matches = (value, pattern) =>
  typeof value === 'string' && pattern.test(value);

const parse = text => {
  try {
    return text.length <= LONGEST_CODE ? JSON.parse(text) : null;
  } catch {
    return null;
  }
};

/** The desk code in a scanned text, or null if the text is anything else. */
export const readDeskCode = text => {
  const { tenantId, deskBookingId, nonce, expiry } = parse(text) ?? {};
  const isCode =
    matches(tenantId, UUID) &&
    matches(deskBookingId, UUID) &&
    matches(nonce, DESK_NONCE) &&
    matches(expiry, INSTANT) &&
    Number.isFinite(Date.parse(expiry));
  return isCode ? { tenantId, deskBookingId, nonce, expiry } : null;
};

/** The refusals that need no database, so that an offline kiosk gives them too. */
export const refuseDeskCode = (code, { tenantId, at }) => {
  if (code.tenantId !== tenantId) {
    return 'wrong_office';
  }
  return at < Date.parse(code.expiry) ? null : 'code_expired';
};
