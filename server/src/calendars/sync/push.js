import { toMs } from '@sidelight/rules';
import { saveBooking } from '../../bookings/saveBooking.js';
import { CalendarError } from '../CalendarError.js';
import { touches } from '../events.js';
import { mayDecline } from './declineRule.js';
import { selectLinked, updateLink } from './links.js';
import {
  NOTHING_OWED,
  afterWritingEnd,
  detailsOf,
  isHeld,
  wantedEnd,
} from './merge.js';

const WRITES_PER_TURN = 10;

const COMMENTS = {
  released: 'The room was released because nobody checked in.',
  ended: 'The meeting was ended at the room.',
  cancelled: "An administrator cancelled the room's booking.",
};

const DONE = {};
const NOT_YET = null;

const create = async ({ provider, calendar, clock }, booking, link, end) => ({
  eventId: await provider.create(calendar, {
    ...detailsOf(booking),
    bookingId: booking.id,
    start: link.start,
    end,
  }),
  end,
  writtenEnd: null,
  absence: null,
  unseenSince: clock.now(),
});

/** The booking's event as just read. One beyond the window is read by itself. */
const findEvent = async ({ provider, calendar }, read, link) => {
  const { events } = touches(link, read.window)
    ? read
    : await provider.read(calendar, { from: link.start, to: link.end });
  return events.find(
    ({ id, bookingId, start }) =>
      (link.eventId ? id === link.eventId : bookingId === link.bookingId) &&
      start === link.start,
  );
};

/**
 * Makes the one write that takes the event to the booking's present state, so
 * order and repeats cannot matter. Answers what the link must now remember.
 */
const write = async (turn, read, { booking, link }) => {
  const event = await findEvent(turn, read, link);
  const end = wantedEnd(booking);
  if (!event) {
    // A check-in that was replayed late can restore a booking already freed.
    if (end && (!link.eventId || (link.absence && isHeld(booking)))) {
      return create(turn, booking, link, end);
    }
    const mayAppear = link.eventId && !link.absence;
    return mayAppear && touches(link, read.window) ? NOT_YET : DONE;
  }
  if (end === event.end) {
    return DONE;
  }
  if (end) {
    await turn.provider.setEnd(turn.calendar, event, end);
    return afterWritingEnd(booking, end);
  }
  if (booking.status === 'released') {
    if (toMs(booking.end) <= turn.clock.now()) {
      return DONE;
    }
    if (!(await mayDecline(turn.db, booking, turn.claim))) {
      return NOT_YET;
    }
  }
  await turn.provider.free(turn.calendar, event, COMMENTS[booking.status]);
  return { absence: 'freed', unseenSince: turn.clock.now() };
};

// The booking may have changed again meanwhile; then it stays pending.
const record = (turn, { bookingId, pending }, changes) =>
  turn.withRoom(async (tx, room) => {
    await updateLink(tx, bookingId, { ...changes, pushError: null });
    await tx`
      update calendar_links set pending = null
      where booking_id = ${bookingId} and pending = ${pending}`;
    if (changes.eventId) {
      const [before] = await tx`select * from bookings where id = ${bookingId}`;
      await saveBooking(tx, {
        room,
        before,
        after: { calendarEventId: changes.eventId },
        origin: 'calendar',
        now: turn.clock.now(),
      });
    }
  });

// Untried changes go first, and a slot is given up before it is taken again.
const rank = ({ booking, link }) =>
  (link.pushError ? 2 : 0) + (isHeld(booking) ? 1 : 0);

/** One event's refusal holds up no other; the service's own does. */
const concernsOneEvent = ({ status, cause, retryAfterMs }) =>
  !cause && !retryAfterMs && status !== 429 && !(status >= 500);

/** Pushes a room's waiting changes. Answers `{ failure, hasMore }`. */
export const push = async (turn, read) => {
  const known = await turn.withRoom((tx, room) =>
    selectLinked(tx, room.id, read.window, []),
  );
  const waiting = known
    .filter(({ link }) => link.pending)
    .sort((a, b) => rank(a) - rank(b) || a.link.start - b.link.start);
  let failure;
  let writes = 0;
  let hasWritten = false;
  for (const linked of waiting) {
    const { link } = linked;
    if (writes === WRITES_PER_TURN) {
      return { failure, hasMore: !failure };
    }
    try {
      const changes = await write(turn, read, linked);
      if (changes === NOT_YET) {
        continue;
      }
      await record(turn, link, changes);
      hasWritten = true;
    } catch (error) {
      if (!(error instanceof CalendarError)) {
        throw error;
      }
      // A series has one ETag, which our own last write may have changed.
      if (error.status === 412 && hasWritten) {
        return { failure, hasMore: true };
      }
      failure = error;
      const isHistory = link.end < read.window.from;
      const changes = isHistory ? NOTHING_OWED : { pushError: error.message };
      await turn.withRoom(tx => updateLink(tx, link.bookingId, changes));
      if (!concernsOneEvent(error)) {
        break;
      }
    }
    writes += 1;
  }
  return { failure };
};
