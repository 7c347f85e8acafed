import { touches } from '../events.js';
import { mayLag } from './merge.js';

const isUnreadable = (eventId, problems) =>
  problems.some(({ id }) => eventId === id || eventId.startsWith(`${id}#`));

const shouldBeListed = ({ link }, { window, problems }, now) =>
  link.eventId &&
  !link.absence &&
  !mayLag(link, now) &&
  touches({ ...link, end: link.writtenEnd ?? link.end }, window) &&
  !isUnreadable(link.eventId, problems);

// Editing "this and following" gives the same meeting a new id.
const isSameMeeting = ({ booking, link }, event) =>
  link.start === event.start &&
  (booking.status === 'checkedIn' || booking.title === event.title);

/** Sorts a read into known events, new events, and bookings whose event is gone. */
export const match = (known, read, now) => {
  const unmatched = new Set(known);
  const pairs = [];
  const pairOff = (events, find) =>
    events.filter(event => {
      const linked = find(event);
      const isKnown = unmatched.delete(linked);
      if (isKnown) {
        pairs.push({ linked, event });
      }
      return !isKnown;
    });

  const byEvent = new Map(known.map(linked => [linked.link.eventId, linked]));
  const byBooking = new Map(known.map(linked => [linked.booking.id, linked]));
  const strangers = pairOff(
    pairOff(read.events, event => byEvent.get(event.id)),
    event => byBooking.get(event.bookingId),
  );
  const missing = [...unmatched].filter(linked =>
    shouldBeListed(linked, read, now),
  );
  const added = pairOff(strangers, event =>
    missing.find(
      linked => unmatched.has(linked) && isSameMeeting(linked, event),
    ),
  );
  return { pairs, added, gone: missing.filter(each => unmatched.has(each)) };
};
