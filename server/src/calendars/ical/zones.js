import { DAY } from '@sidelight/rules';
import windowsIana from 'windows-iana';
import { ianaZone, readOffset } from '../wallClock.js';
import { blocksIn, required, textOf } from './blocks.js';
import { repeats } from './rule.js';
import { readWall } from './times.js';

const LABEL = /^\((?:UTC|GMT)([+-]\d\d:\d\d)?\) (.+)$/;

const cityIn = name => name.split('/').at(-1).replaceAll('_', ' ');

const cities = new Map(
  windowsIana.IANA_ALIAS_MAP.flatMap(({ alias }) =>
    alias.map(name => [cityIn(name), name]),
  ),
);

const known = name => {
  try {
    return name && ianaZone(name);
  } catch {
    return undefined;
  }
};

const windowsZone = name => known(windowsIana.findIana(name, '001')[0]);

/** Exchange's `(UTC-05:00) Eastern Time (US & Canada)` or list of cities. */
const labelledZone = tzid => {
  const [, offset = '', label = ''] = LABEL.exec(tzid) ?? [];
  const region = label.split(' (')[0].replace(/ Time$/, '');
  const year = new Date().getUTCFullYear();
  return [
    ...label.split(', ').map(city => known(cities.get(city))),
    windowsZone(`${region} Standard Time`),
    label === 'Coordinated Universal Time' && known('UTC'),
  ].find(
    zone =>
      zone &&
      [0, 6].some(month => zone(Date.UTC(year, month)) === readOffset(offset)),
  );
};

/** A STANDARD or DAYLIGHT block's changes of offset that bear on a year. */
const changesIn = (block, year, budget) => {
  const [before, offset] = ['TZOFFSETFROM', 'TZOFFSETTO'].map(name =>
    readOffset(textOf(block, name)),
  );
  const start = readWall(textOf(block, 'DTSTART'), 'time zone').wall;
  const dates = required(block, 'RDATE')
    .flatMap(({ values }) => values)
    .map(value => readWall(value, 'time zone').wall);
  const repeated = required(block, 'RRULE').flatMap(({ values: [rule] }) => {
    const to = Math.min(
      Date.UTC(year + 1, 1),
      rule.until ? readWall(rule.until, 'time zone').wall + DAY : Infinity,
    );
    return [...repeats(rule, { start, from: to - 800 * DAY, to, budget })];
  });
  return [start, ...dates, ...repeated].map(wall => ({
    at: wall - before,
    before,
    offset,
  }));
};

// ICAL.Timezone would expand every rule from its first year, without a limit.
const definedZone = (definition, budget) => {
  const years = new Map();
  return instant => {
    const year = new Date(instant).getUTCFullYear();
    if (!years.has(year)) {
      years.set(
        year,
        definition.blocks
          .flatMap(block => changesIn(block, year, budget))
          .sort((a, b) => a.at - b.at),
      );
    }
    const changes = years.get(year);
    return (
      changes.findLast(({ at }) => at <= instant)?.offset ?? changes[0].before
    );
  };
};

/** Resolves one file's TZIDs. Another file may define the same name otherwise. */
export const zoneFinder = (calendar, budget) => {
  const definitions = new Map(
    blocksIn(calendar, 'VTIMEZONE')
      .filter(block => block.blocks.length > 0)
      .map(block => [textOf(block, 'TZID'), definedZone(block, budget)]),
  );
  return tzid => {
    // Intl also takes abbreviations, and reads BST as Bangladesh.
    const zone =
      (tzid.includes('/') && known(tzid)) ||
      windowsZone(tzid) ||
      definitions.get(tzid) ||
      known(cities.get(cityIn(tzid))) ||
      labelledZone(tzid);
    if (!zone) {
      throw new Error(`its time zone "${tzid}" is unknown.`);
    }
    return zone;
  };
};
