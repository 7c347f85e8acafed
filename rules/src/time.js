import { fromZonedTime } from 'date-fns-tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A tap asks the rules about a week of bookings, whose times are text.
const parsed = new Map();
const KEPT_TIMES = 4096;

export const toMs = time => {
  if (typeof time !== 'string') {
    return Number(time);
  }
  if (!parsed.has(time)) {
    if (parsed.size === KEPT_TIMES) {
      parsed.clear();
    }
    parsed.set(time, Date.parse(time));
  }
  return parsed.get(time);
};

export const toIso = time => new Date(time).toISOString();
export const floorToMinute = ms => Math.floor(ms / MINUTE) * MINUTE;

const dateFormatIn = timeZone =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });

/**
 * The standard spelling of an IANA zone, or null if there is no such zone. An
 * abbreviation is none: Intl would read BST as Bangladesh.
 */
export const zoneName = typed => {
  if (!/\/|^UTC$/i.test(typed)) {
    return null;
  }
  try {
    const known = dateFormatIn(typed).resolvedOptions().timeZone;
    // Intl answers with a zone's oldest name, such as Asia/Calcutta.
    const isNewerName =
      /^([A-Z][a-z]+([/_]|$))+$/.test(typed) &&
      known.toLowerCase() !== typed.toLowerCase();
    return isNewerName ? typed : known;
  } catch {
    return null;
  }
};

const dateFormats = new Map();

/** The calendar date, as YYYY-MM-DD, that a zone shows at an instant. */
export const localDate = (time, timezone) => {
  if (!dateFormats.has(timezone)) {
    dateFormats.set(timezone, dateFormatIn(timezone));
  }
  const [month, day, year] = dateFormats
    .get(timezone)
    .format(toMs(time))
    .split('/');
  return `${year}-${month}-${day}`;
};

export const shiftDate = (date, days) =>
  toIso(toMs(date) + days * DAY).slice(0, 10);

export const startOfDate = (date, timezone) => {
  let start = fromZonedTime(`${date}T00:00:00`, timezone).getTime();
  // Where clocks change at midnight, 00:00 is skipped or happens twice.
  while (localDate(start, timezone) < date) {
    start += 15 * MINUTE;
  }
  while (localDate(start - 1, timezone) === date) {
    start -= 15 * MINUTE;
  }
  return start;
};

/** Local midnight to local midnight, so a day lasts 23 to 25 hours. */
export const dayRange = (date, timezone, days = 1) => ({
  start: startOfDate(date, timezone),
  end: startOfDate(shiftDate(date, days), timezone),
});

/** Ranges are half-open: one may start at the instant another ends. */
export const overlaps = (a, b) =>
  toMs(a.start) < toMs(b.end) && toMs(b.start) < toMs(a.end);

export const covers = (range, time) =>
  toMs(range.start) <= time && time < toMs(range.end);

export const byStart = (a, b) => toMs(a.start) - toMs(b.start);
