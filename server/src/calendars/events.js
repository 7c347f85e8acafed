import { MAX_LENGTH } from '@sidelight/rules';
import { CalendarError } from './CalendarError.js';
import { MAX_EVENTS } from './limits.js';

// Every provider reads a window into `{ events, problems }`.
//   event:   one occurrence that holds the room: { id, bookingId, start, end,
//            isAllDay, isRecurring, title, organiserName, isPrivate, joinUrl,
//            raw }. `bookingId` is set when Sidelight made it.
//   problem: { id, message } for an event or series that could not be read.
//            A series' occurrences have the ids `ID#…`.

const MARK = /^sidelight([0-9a-f]{32})$/;
const FIRST_INSTANT = Date.UTC(1000, 0, 1);
const LAST_INSTANT = Date.UTC(9999, 11, 31);

/** Names our event for a booking. Google allows only a-v and digits. */
export const markFor = bookingId => `sidelight${bookingId.replaceAll('-', '')}`;

export const bookingIdIn = mark =>
  MARK.exec(mark)?.[1].replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') ??
  null;

export const oneLine = (text, length = MAX_LENGTH.title) =>
  String(text ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, length)
    .replace(/\p{Cs}/gu, '');

export const wording = ({ title, organiserName, isPrivate }) => {
  const heading = oneLine(title);
  const name = oneLine(organiserName, MAX_LENGTH.organiserName);
  // Exchange rooms put the organiser's name in the subject by default.
  const isRepeat = !isPrivate && `${heading} `.startsWith(`${name} `);
  const isAddress = /\S@\S/.test(name);
  return {
    title: heading,
    organiserName: isRepeat || isAddress ? '' : name,
    isPrivate,
  };
};

export const problemWith = (id, name, reason) => ({
  id,
  message: `Event “${oneLine(name, 80)}”: ${oneLine(reason)}`,
});

export const checkTimes = ({ start, end }) => {
  if (!(FIRST_INSTANT <= start && start <= end && end <= LAST_INSTANT)) {
    throw new Error('its start and end do not make a period.');
  }
};

export const touches = ({ start, end }, { from, to }) =>
  start < end && start < to && end > from;

export const checkCount = count => {
  if (count > MAX_EVENTS) {
    throw new CalendarError(
      `The calendar has more than ${MAX_EVENTS} events in this period.`,
    );
  }
};

/** Maps a provider's items with `toEvent`, so that a bad one loses no other. */
export const readEach = (items, window, titleField, toEvent) => {
  const events = new Map();
  const problems = [];
  for (const item of items) {
    try {
      const event = toEvent(item);
      if (event) {
        checkTimes(event);
        events.set(event.id, event);
      }
    } catch {
      problems.push(
        problemWith(
          item.id,
          item[titleField] || item.id,
          'its times cannot be read.',
        ),
      );
    }
  }
  const inWindow = [...events.values()].filter(event => touches(event, window));
  checkCount(inWindow.length);
  return { events: inWindow, problems };
};
