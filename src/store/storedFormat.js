import { ACTION_KINDS } from '../services/actionService';
import { isBooking } from '../services/bookingService';
import { isKioskConfig } from '../services/kioskService';

export const FORMAT_VERSION = 1;

const isText = value => typeof value === 'string';
const isTime = value => isText(value) && !Number.isNaN(Date.parse(value));
const isRange = value => isTime(value?.start) && isTime(value.end);

const isPayload = (kind, payload) => {
  if (kind === 'deskConfirm') {
    return isText(payload?.deskBookingId);
  }
  if (kind === 'create') {
    return isText(payload?.id) && isRange(payload);
  }
  return (
    isText(payload?.bookingId) &&
    isRange(payload.seen) &&
    (kind !== 'extend' || Number.isInteger(payload.minutes))
  );
};

const RECORDS = {
  pairing: pairing =>
    pairing?.config === null ||
    (isText(pairing?.serverUrl) && isKioskConfig(pairing.config)),
  sync: sync =>
    Number.isFinite(sync?.clockOffset) &&
    (sync.lastSyncAt === null || Number.isFinite(sync.lastSyncAt)),
};

const LISTS = {
  queue: action =>
    isText(action?.localId) &&
    ACTION_KINDS.includes(action.kind) &&
    isPayload(action.kind, action.payload) &&
    isTime(action.createdAt) &&
    Number.isInteger(action.attempts),
  notices: notice => isText(notice?.id) && isText(notice.type),
  diagnostics: event => isText(event?.id) && isTime(event.at),
};

export const STORED_SLICES = Object.keys({ ...RECORDS, ...LISTS });

export const writeState = state =>
  JSON.stringify({
    version: FORMAT_VERSION,
    ...Object.fromEntries(STORED_SLICES.map(name => [name, state[name]])),
  });

/** The sound parts of a stored state. Throws if nothing can be read. */
export const readState = text => {
  const stored = JSON.parse(text);
  if (stored.version !== FORMAT_VERSION) {
    throw new Error(`unknown format ${stored.version}`);
  }
  const state = {};
  const damaged = [];
  for (const [name, isSound] of Object.entries(RECORDS)) {
    if (isSound(stored[name])) {
      state[name] = stored[name];
    } else {
      damaged.push(name);
    }
  }
  for (const [name, isSound] of Object.entries(LISTS)) {
    const items = Array.isArray(stored[name]) ? stored[name] : [null];
    state[name] = items.filter(isSound);
    if (state[name].length < items.length) {
      damaged.push(name);
    }
  }
  return { state, damaged };
};

/**
 * The token is stored with its address, so it cannot go to another, and with
 * the settings at pairing, so that damaged storage does not unpair the tablet.
 */
export const readCredentials = text => {
  const { serverUrl, deviceToken, config } = JSON.parse(text);
  if (!isText(serverUrl) || !isText(deviceToken) || !isKioskConfig(config)) {
    throw new Error('incomplete');
  }
  return { serverUrl, deviceToken, config };
};

export const isSchedule = value =>
  Number.isFinite(value?.known?.start) &&
  Number.isFinite(value.known.end) &&
  Array.isArray(value.bookings) &&
  value.bookings.every(isBooking);
