import { bookingIdIn, checkCount, problemWith, touches } from '../events.js';
import { MAX_OCCURRENCES } from '../limits.js';
import { ianaZone } from '../wallClock.js';
import { blocksIn, parseCalendars, textOf } from './blocks.js';
import { detailsOf, holdsRoom } from './entry.js';
import { createBudget } from './rule.js';
import { occurrencesOf, readSeries } from './series.js';
import { wallText } from './times.js';
import { zoneFinder } from './zones.js';

const byUid = calendar => {
  const groups = new Map();
  blocksIn(calendar, 'VEVENT').forEach((block, index) => {
    const uid = textOf(block, 'UID') || `number ${index + 1}`;
    if (!groups.has(uid)) {
      groups.set(uid, []);
    }
    groups.get(uid).push(block);
  });
  return groups;
};

function* holdingOccurrences(series, window, isRoom) {
  const shown = new Map();
  let count = 0;
  for (const occurrence of occurrencesOf(series, window)) {
    const { block } = occurrence;
    if (!touches(occurrence, window)) {
      continue;
    }
    if (!shown.has(block)) {
      shown.set(
        block,
        holdsRoom(occurrence, isRoom) &&
          detailsOf(block, series.master?.block ?? block, isRoom),
      );
    }
    if (shown.get(block)) {
      if (++count > MAX_OCCURRENCES) {
        throw new Error(`it was cut off after ${MAX_OCCURRENCES} occurrences.`);
      }
      yield { occurrence, details: shown.get(block) };
    }
  }
}

/**
 * What holds a room in `timezone` between `from` and `to`, as `{ events,
 * problems }`. `isRoom(address)` knows the room's own mail address, and
 * `idFor(uid)` names a series.
 */
export const readCalendar = (
  text,
  {
    timezone,
    from,
    to,
    isRoom = () => false,
    idFor = uid => uid,
    budget = createBudget(),
  },
) => {
  const events = [];
  const problems = [];
  for (const calendar of parseCalendars(text)) {
    const zones = {
      zoneFor: zoneFinder(calendar, budget),
      local: ianaZone(timezone),
    };
    for (const [uid, blocks] of byUid(calendar)) {
      const id = idFor(uid);
      try {
        const series = readSeries(blocks, zones);
        const found = holdingOccurrences(series, { from, to, budget }, isRoom);
        for (const { occurrence, details } of found) {
          const { start, end, isAllDay, slot } = occurrence;
          events.push({
            id: series.isSingle ? id : `${id}#${wallText(slot)}`,
            bookingId: series.isSingle ? bookingIdIn(uid) : null,
            start,
            end,
            isAllDay,
            isRecurring: !series.isSingle,
            ...details,
            raw: { calendar, series, occurrence },
          });
        }
      } catch (error) {
        const name = textOf(blocks[0], 'SUMMARY') || uid;
        problems.push(problemWith(id, name, error.message));
      }
      checkCount(events.length);
    }
  }
  return { events, problems };
};
