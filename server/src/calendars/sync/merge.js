// A link remembers what the calendar last said. Only a difference from that is
// the calendar's change; any other difference from the booking is ours.
import { floorToMinute, toMs } from '@sidelight/rules';
import { CANCELLED } from '../../bookings/saveBooking.js';
import { oneLine } from '../events.js';

const LISTING_LAG = 10_000;

/** A calendar's listing can lag a moment behind our creating or freeing. */
export const mayLag = ({ unseenSince }, now) =>
  unseenSince !== null && unseenSince > now - LISTING_LAG;

/** Calendars keep no fractions of a second. */
export const toSecond = time => Math.floor(toMs(time) / 1000) * 1000;

export const isHeld = ({ status }) =>
  status === 'scheduled' || status === 'checkedIn';

/** When the booking's event should end, or null if the room should be free. */
export const wantedEnd = booking => {
  if (isHeld(booking)) {
    return toSecond(booking.end);
  }
  // The next booking may start at the top of the minute in which this ended.
  const end = floorToMinute(toMs(booking.end));
  return booking.status === 'ended' && end > toMs(booking.start) ? end : null;
};

/** The organiser's end is kept, because their next update may bring it back. */
export const afterWritingEnd = (booking, end) =>
  booking.source === 'calendar' ? { writtenEnd: end } : { end };

export const detailsOf = ({ title, organiserName, isPrivate, joinUrl }) => ({
  title,
  organiserName,
  isPrivate,
  joinUrl,
});

export const timesOf = ({ start, end, isAllDay }) => ({ start, end, isAllDay });

// Our own event has the room as its organiser, and may not carry the link.
const newDetails = (booking, event) =>
  booking.source === 'calendar' && !event.bookingId
    ? detailsOf(event)
    : {
        ...(event.title !== oneLine(booking.title) && { title: event.title }),
        isPrivate: event.isPrivate,
        joinUrl: event.joinUrl ?? booking.joinUrl,
      };

const asRead = ({ start, end }) => ({ start, end, writtenEnd: null });

export const NOTHING_OWED = { pending: null, pushError: null };

const settledAs = event => ({ ...asRead(event), ...NOTHING_OWED });

const heldAgain = (event, checkedInAt) => ({
  booking: {
    ...timesOf(event),
    status: checkedInAt ? 'checkedIn' : 'scheduled',
    checkedInAt,
  },
  link: settledAs(event),
});

const followed = ({ booking, link }, event) => {
  const isExtending =
    link.pending &&
    toSecond(booking.end) > (link.writtenEnd ?? link.end) &&
    event.end > link.start;
  const end = Math.max(event.end, isExtending ? toMs(booking.end) : -Infinity);
  return {
    booking: isHeld(booking) && { ...timesOf(event), end },
    link: asRead(event),
  };
};

const mergeTimes = (linked, event, now) => {
  const { booking, link } = linked;
  const isMoved = event.start !== link.start;
  // A start after the room was given up is new, even if it is read late.
  const givenUpAt = isHeld(booking)
    ? now
    : Math.min(now, toMs(booking.releaseAt ?? booking.end));
  if (isMoved && event.start > givenUpAt) {
    return heldAgain(event, null);
  }
  if (link.absence === 'withdrawn') {
    return heldAgain(event, booking.checkedInAt);
  }
  // An update to a series brings back its removed occurrences unasked, but a
  // single meeting that is back has booked the room anew.
  if (booking.status === 'cancelled' && link.absence && !event.isRecurring) {
    return mayLag(link, now)
      ? { link: { absence: link.absence, unseenSince: link.unseenSince } }
      : heldAgain(event, null);
  }
  // A late check-in must not restore the old times. And a check-in that this
  // change voids is no reason to decline.
  if (booking.status === 'released' && (isMoved || event.end !== link.end)) {
    return { booking: timesOf(event), link: settledAs(event) };
  }
  if (isMoved) {
    return isHeld(booking)
      ? followed(linked, event)
      : { link: settledAs(event) };
  }
  if (event.end === (link.writtenEnd ?? link.end)) {
    return {
      booking: isHeld(booking) && !link.pending && { isAllDay: event.isAllDay },
    };
  }
  if (link.pending && event.end === wantedEnd(booking)) {
    // Our write arrived, though its answer did not.
    return { link: afterWritingEnd(booking, event.end) };
  }
  if (event.end === link.end) {
    // The organiser's update has overwritten ours, so ours is made again.
    const matters = Math.max(link.end, link.writtenEnd) > now;
    return { link: matters && { writtenEnd: null, pending: booking.version } };
  }
  return followed(linked, event);
};

/** The fields that a booking and its link have once `event` has been read. */
export const merge = (linked, event, now) => {
  const times = mergeTimes(linked, event, now);
  return {
    booking: {
      ...newDetails(linked.booking, event),
      calendarEventId: event.id,
      ...times.booking,
    },
    link: {
      eventId: event.id,
      absence: null,
      unseenSince: null,
      ...(!linked.link.eventId && { pending: linked.booking.version }),
      ...times.link,
    },
  };
};

/** The same, for an event that the calendar no longer has. */
export const mergeAbsence = ({ booking }) => ({
  booking: isHeld(booking) ? CANCELLED : {},
  link: { absence: isHeld(booking) ? 'withdrawn' : 'freed', ...NOTHING_OWED },
});
