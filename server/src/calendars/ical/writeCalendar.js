import { CalendarError } from '../CalendarError.js';
import { markFor, oneLine } from '../events.js';
import { toInstant, toWall } from '../wallClock.js';
import { adding, blocksIn, serialise, without } from './blocks.js';
import { mayBeOrganisersCopy } from './entry.js';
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

/** The file with `edit` applied to this occurrence's own VEVENT, made if need be. */
const editOccurrence = ({ calendar, series, occurrence }, end, edit) => {
  checkAlone(occurrence);
  const like = series.master?.start;
  const edited = edit(
    adding(
      without(
        occurrence.block,
        ...['DTSTART', 'DTEND', 'DURATION', 'X-MICROSOFT-CDO-ALLDAYEVENT'],
      ),
      timed(like, 'dtstart', occurrence.start),
      timed(like, 'dtend', end),
    ),
  );
  const hasOwnBlock = series.isSingle || series.overrides.has(occurrence.slot);
  const blocks = hasOwnBlock
    ? calendar.blocks.map(each => (each === occurrence.block ? edited : each))
    : [
        ...calendar.blocks,
        adding(
          without(edited, 'RRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID'),
          inFormOf(like, 'recurrence-id', occurrence.slot),
        ),
      ];
  return serialise({ ...calendar, blocks });
};

export const withEnd = (raw, end) => editOccurrence(raw, end, each => each);

/** The file with the room freed of one occurrence, or null if nothing is left. */
export const withRoomFreed = (raw, isRoom) => {
  const { calendar, series, occurrence } = raw;
  if (mayBeOrganisersCopy(occurrence.block, isRoom)) {
    return editOccurrence(raw, occurrence.end, each =>
      adding(without(each, 'TRANSP'), text('transp', 'TRANSPARENT')),
    );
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
