import { readFile, stat } from 'node:fs/promises';
import { toIso } from '@sidelight/rules';
import { parseISO } from 'date-fns/parseISO';
import { CalendarError } from './CalendarError.js';
import { readCalendar } from './ical/readCalendar.js';
import { MAX_BYTES } from './limits.js';
import { ianaZone, toInstant } from './wallClock.js';

const BOUND = /^\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-]\d\d:?\d\d)?)?$/;

const readZone = timezone => {
  try {
    return ianaZone(timezone);
  } catch {
    throw new CalendarError(
      `"${timezone}" is not a time zone such as Europe/Berlin.`,
    );
  }
};

/** A bound without an offset is on the room's clock. */
const readBound = (text, zone) => {
  const [whole, time, offset] = BOUND.exec(text) ?? [];
  const utc = `${whole}${time ? '' : 'T00:00'}Z`;
  const value = parseISO(offset ? whole : utc).getTime();
  if (!whole || Number.isNaN(value)) {
    throw new CalendarError(
      `"${text}" is not a time such as 2027-03-01 or 2027-03-01T09:00:00Z.`,
    );
  }
  return offset ? value : toInstant(value, zone);
};

/** What an iCalendar file would put on a room's door, and what it could not read. */
export const previewCalendar = async (file, options) => {
  const zone = readZone(options.timezone);
  const from = readBound(options.from, zone);
  const to = readBound(options.to, zone);
  if (to <= from) {
    throw new CalendarError('--to must come after --from.');
  }
  if ((await stat(file)).size > MAX_BYTES) {
    throw new CalendarError(`The file is over ${MAX_BYTES / 2 ** 20} MB.`);
  }
  const { events, problems } = readCalendar(
    new TextDecoder().decode(await readFile(file)),
    { timezone: options.timezone, from, to },
  );
  return {
    items: events
      .sort((a, b) => a.start - b.start || a.end - b.end)
      .map(({ start, end, title, isPrivate, joinUrl }) => ({
        start: toIso(start),
        end: toIso(end),
        title,
        isPrivate,
        joinUrl,
      })),
    problems: problems.map(({ message }) => message),
  };
};
