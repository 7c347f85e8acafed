import { toIso } from '@sidelight/rules';
import { CalendarError } from '../CalendarError.js';
import { markFor, oneLine } from '../events.js';
import { toInstant, toWall } from '../wallClock.js';
import { adding, blocksIn, parseAll, serialise, without } from './blocks.js';
import { ALL_DAY_FLAG, FREED_START, ownAttendees } from './entry.js';
import { wallText } from './times.js';

const text = (name, value) => [name, {}, 'text', value];

const utc = (name, instant) => [name, {}, 'date-time', `${wallText(instant)}Z`];

/** A wall time in the form of `like`, as RFC 5545 asks of a slot's name. */
const inFormOf = (like, name, wall) => {
  if (like.isDate) {
    return [name, {}, 'date', wallText(wall).slice(0, 10)];
  }
  return like.isUtc
    ? utc(name, wall)
    : [name, like.tzid ? { tzid: like.tzid } : {}, 'date-time', wallText(wall)];
};

/** Keeps the series' zone, unless its clocks show that time twice. */
const timed = (like, name, instant) => {
  const wall = like && !like.isDate && toWall(instant, like.zone);
  return wall && toInstant(wall, like.zone) === instant
    ? inFormOf(like, name, wall)
    : utc(name, instant);
};

const block = (name, properties, blocks = []) =>
  adding({ name, lines: [], blocks }, ...properties);

export const newCalendar = (event, now) =>
  serialise(
    block(
      'VCALENDAR',
      [text('version', '2.0'), text('prodid', '-//Sidelight//Rooms//EN')],
      [
        block('VEVENT', [
          text('uid', markFor(event.bookingId)),
          utc('dtstamp', now),
          utc('dtstart', event.start),
          utc('dtend', event.end),
          text('summary', oneLine(event.title)),
          text('class', event.isPrivate ? 'PRIVATE' : 'PUBLIC'),
          ...(event.joinUrl ? [text('location', event.joinUrl)] : []),
        ]),
      ],
    ),
  );

const checkAlone = ({ startsRange }) => {
  if (startsRange) {
    throw new CalendarError(
      'This occurrence also sets the times of later ones, so it was left as it is in the calendar.',
    );
  }
};

const withTimes = (vevent, { start, end }, write) =>
  adding(
    without(vevent, 'DTSTART', 'DTEND', 'DURATION'),
    write('dtstart', start),
    write('dtend', end),
  );

/** A VEVENT that says of one occurrence just what its series says. */
const newOverride = ({ start: like }, occurrence) =>
  adding(
    withTimes(
      without(
        occurrence.block,
        'RRULE',
        'RDATE',
        'EXRULE',
        'EXDATE',
        'RECURRENCE-ID',
      ),
      occurrence,
      (name, instant) =>
        occurrence.isAllDay
          ? inFormOf(like, name, toWall(instant, like.zone))
          : timed(like, name, instant),
    ),
    inFormOf(like, 'recurrence-id', occurrence.slot),
  );

/** The file with `edit` applied to this occurrence's own VEVENT, made if need be. */
const editOccurrence = ({ calendar, series, occurrence }, edit) => {
  checkAlone(occurrence);
  const hasOwnBlock = series.isSingle || series.overrides.has(occurrence.slot);
  const blocks = hasOwnBlock
    ? calendar.blocks.map(each =>
        each === occurrence.block ? edit(each) : each,
      )
    : [...calendar.blocks, edit(newOverride(series.master, occurrence))];
  return serialise({ ...calendar, blocks });
};

export const withEnd = (raw, end) =>
  editOccurrence(raw, vevent =>
    withTimes(
      without(vevent, ALL_DAY_FLAG),
      { start: raw.occurrence.start, end },
      (name, instant) => timed(raw.series.master?.start, name, instant),
    ),
  );

/** The file with one occurrence kept, but marked free and declined by the room. */
export const withMarkedFree = (raw, isRoom) =>
  editOccurrence(raw, vevent => {
    const answers = ownAttendees(vevent, isRoom);
    const lines = vevent.lines.filter(
      line => !answers.some(answer => answer.line === line),
    );
    return adding(
      without(
        { ...vevent, lines },
        'TRANSP',
        'X-MICROSOFT-CDO-BUSYSTATUS',
        FREED_START,
      ),
      text('transp', 'TRANSPARENT'),
      [FREED_START, {}, 'unknown', toIso(raw.occurrence.start)],
      ...answers.map(({ params, values }) => [
        'attendee',
        { ...params, partstat: 'DECLINED' },
        'cal-address',
        ...values,
      ]),
    );
  });

/** The file with the room freed of one occurrence, or null if nothing is left. */
export const withRoomFreed = (raw, isRoom) => {
  const { calendar, series, occurrence } = raw;
  // This may be the organiser's copy, or the only one that there is.
  if (parseAll(occurrence.block, 'ATTENDEE').length > 0) {
    return withMarkedFree(raw, isRoom);
  }
  checkAlone(occurrence);
  const { master, overrides, isSingle } = series;
  const own = isSingle ? master : overrides.get(occurrence.slot);
  const rest = {
    ...calendar,
    blocks: calendar.blocks
      .filter(each => each !== own?.block)
      .map(each =>
        each === master?.block
          ? adding(each, inFormOf(master.start, 'exdate', occurrence.slot))
          : each,
      ),
  };
  return blocksIn(rest, 'VEVENT').length > 0 ? serialise(rest) : null;
};
