import { DAY } from '@sidelight/rules';
import ICAL from 'ical.js';
import { toInstant } from '../wallClock.js';
import { required } from './blocks.js';

// ical.js leaves `T::` behind a date that lacks VALUE=DATE.
const TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d:\d\d)(Z)?)?$/;

export const UTC = () => 0;

export const wallText = wall => new Date(wall).toISOString().slice(0, 19);

export const dayOf = wall => Math.floor(wall / DAY) * DAY;

export const readWall = (value, name) => {
  const [, date, time, utc] = TIME.exec(value) ?? [];
  const wall = Date.parse(`${date}T${time ?? '00:00:00'}Z`);
  if (Number.isNaN(wall) || !wallText(wall).startsWith(date)) {
    throw new Error(`its ${name} is not a date or time.`);
  }
  return { wall, isDate: !time, isUtc: Boolean(utc) };
};

/** `zoneFor(tzid)` gives a named zone; dates and floating times get `local`. */
export const readTime = (value, { name, params }, { zoneFor, local }) => {
  const time = readWall(value, name);
  const tzid = time.isDate || time.isUtc ? undefined : params.tzid;
  const unnamed = time.isUtc ? UTC : local;
  return { ...time, tzid, zone: tzid ? zoneFor(tzid) : unnamed };
};

export const timeOf = (block, name, zones) => {
  const [property] = required(block, name);
  return property && readTime(property.values[0], property, zones);
};

export const instantOf = time => toInstant(time.wall, time.zone);

// A length has whole days, which follow the wall clock, and an exact rest.
export const readDuration = text => {
  const duration = ICAL.Duration.fromString(text);
  const days = duration.isNegative ? 0 : duration.weeks * 7 + duration.days;
  return { days, rest: duration.toSeconds() * 1000 - days * DAY };
};

export const lengthBetween = (start, end) =>
  start.isDate && end.isDate
    ? { days: (end.wall - start.wall) / DAY || 1, rest: 0 }
    : { days: 0, rest: instantOf(end) - instantOf(start) };

export const periodFrom = ({ wall, zone }, { days, rest }) => {
  const start = toInstant(wall, zone);
  return {
    start,
    end: (days ? toInstant(wall + days * DAY, zone) : start) + rest,
  };
};
