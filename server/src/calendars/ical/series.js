import { DAY, HOUR } from '@sidelight/rules';
import { toWall } from '../wallClock.js';
import { required, textOf } from './blocks.js';
import { readEntry } from './entry.js';
import { repeats } from './rule.js';
import {
  dayOf,
  instantOf,
  lengthBetween,
  periodFrom,
  readDuration,
  readTime,
} from './times.js';

// An occurrence is named by its "slot": the wall time, in the zone of the
// series' DTSTART, at which the rule puts it.

const sequenceOf = block => Number(textOf(block, 'SEQUENCE')) || 0;

const recurrenceId = block => required(block, 'RECURRENCE-ID')[0];

const wallIn = (time, zone) =>
  time.zone === zone ? time.wall : toWall(instantOf(time), zone);

/** Real files name a slot in any zone, and mix dates with times. */
const slotOf = (time, start) => {
  if (start.isDate) {
    // A midnight written in UTC can fall on the evening before.
    return dayOf(time.isUtc ? time.wall + DAY / 2 : time.wall);
  }
  return time.isDate
    ? time.wall + start.wall - dayOf(start.wall)
    : wallIn(time, start.zone);
};

const lastSlot = ({ until }, start, zones) => {
  if (!until) {
    return Infinity;
  }
  const time = readTime(until, { name: 'UNTIL', params: {} }, zones);
  return time.isDate ? time.wall + DAY - 1 : wallIn(time, start.zone);
};

/** RDATE or EXDATE values as `{ slot, length }`; only periods have a length. */
const datesIn = ({ block, start }, name, zones) =>
  required(block, name).flatMap(property =>
    property.values.map(value => {
      const [first, last] = [value].flat();
      const time = readTime(first, property, zones);
      const length = /^\+?P/.test(last)
        ? readDuration(last)
        : last && lengthBetween(time, readTime(last, property, zones));
      return { slot: slotOf(time, start), length };
    }),
  );

const spanOf = ({ days, rest }) => days * DAY + rest;

const occurrence = (entry, slot, start, length) => ({
  ...periodFrom(start, length),
  isAllDay: start.isDate ? length.rest === 0 : entry.isAllDay,
  slot,
  block: entry.block,
  startsRange: entry.slot === slot && Boolean(entry.isRange),
});

function* slotsOf(master, ranges, zones, { from, to, budget }) {
  yield* datesIn(master, 'RDATE', zones);
  yield { slot: master.start.wall };
  const reaches = [{ ...master, shift: 0 }, ...ranges];
  const [first, last] = [from, to].map(at => toWall(at, master.start.zone));
  const earliest = Math.min(
    ...reaches.map(({ shift, length }) => first - shift - spanOf(length)),
  );
  const latest = Math.max(...reaches.map(({ shift }) => last - shift));
  for (const { values } of required(master.block, 'RRULE')) {
    // The margins allow for a change of offset.
    const bounds = {
      start: master.start.wall,
      from: earliest - 2 * HOUR,
      to: Math.min(latest + 2 * HOUR, lastSlot(values[0], master.start, zones)),
      budget,
    };
    for (const slot of repeats(values[0], bounds)) {
      yield { slot };
    }
  }
}

/** Reads the VEVENTs of one UID. Of two versions, the higher SEQUENCE counts. */
export const readSeries = (blocks, fileZones) => {
  const entries = blocks
    .toSorted((a, b) => sequenceOf(a) - sequenceOf(b))
    .map(block => readEntry(block, fileZones));
  const master = entries.findLast(({ block }) => !recurrenceId(block));
  const zones = { ...fileZones, local: master?.start.zone ?? fileZones.local };
  const overrides = new Map();
  for (const entry of entries) {
    const property = recurrenceId(entry.block);
    if (property) {
      const time = readTime(property.values[0], property, zones);
      const slot = slotOf(time, master?.start ?? time);
      overrides.set(slot, {
        ...entry,
        slot,
        isRange: /THISANDFUTURE/i.test(property.params.range),
        shift: wallIn(entry.start, zones.local) - slot,
      });
    }
  }
  const isSingle =
    overrides.size === 0 &&
    ['RRULE', 'RDATE'].every(name => !required(master.block, name).length);
  return { master, overrides, zones, isSingle };
};

/** Every occurrence in the window, and some near it. */
export function* occurrencesOf({ master, overrides, zones }, window) {
  const done = new Set(
    master && datesIn(master, 'EXDATE', zones).map(({ slot }) => slot),
  );
  for (const [slot, override] of overrides) {
    if (!done.has(slot)) {
      done.add(slot);
      yield occurrence(override, slot, override.start, override.length);
    }
  }
  if (!master) {
    return;
  }
  const ranges = [...overrides.values()]
    .filter(({ isRange }) => isRange)
    .sort((a, b) => a.slot - b.slot);
  for (const { slot, length } of slotsOf(master, ranges, zones, window)) {
    if (!done.has(slot)) {
      done.add(slot);
      const entry = ranges.findLast(range => range.slot < slot) ?? master;
      const start = {
        wall: slot + (entry.shift ?? 0),
        zone: master.start.zone,
        isDate: entry.start.isDate,
      };
      yield occurrence(entry, slot, start, length ?? entry.length);
    }
  }
}
