import { saveBooking } from '../../bookings/saveBooking.js';
import { insertLink, selectLinked, updateLink } from './links.js';
import { match } from './match.js';
import { detailsOf, merge, mergeAbsence, timesOf } from './merge.js';

const differs = (stored, fields) =>
  Object.entries(fields).some(
    ([name, value]) => stored[name]?.valueOf() !== value?.valueOf(),
  );

/** Stores what `merge` decided, writing only the rows that it changes. */
export const applyMerge = async (tx, room, { booking, link }, merged, now) => {
  if (differs(booking, merged.booking)) {
    await saveBooking(tx, {
      room,
      // A meeting that the calendar brings back may find its slot taken.
      before: link.absence ? { ...booking, isExclusive: false } : booking,
      after: merged.booking,
      origin: 'calendar',
      now,
    });
  }
  if (differs(link, merged.link)) {
    await updateLink(tx, booking.id, merged.link);
  }
};

const importEvents = async (tx, room, events, now) => {
  // After a restore our own events get their ids back, which tablets may hold.
  const freeIds = new Set(events.flatMap(event => event.bookingId ?? []));
  if (freeIds.size > 0) {
    const taken = await tx`
      select id from bookings where id = any(${[...freeIds]})`;
    taken.forEach(({ id }) => freeIds.delete(id));
  }
  await Promise.all(
    events.map(async event => {
      const after = {
        id: freeIds.delete(event.bookingId) ? event.bookingId : undefined,
        ...detailsOf(event),
        ...timesOf(event),
        calendarEventId: event.id,
        status: 'scheduled',
        source: 'calendar',
      };
      const origin = 'calendar';
      const booking = await saveBooking(tx, { room, after, now, origin });
      await insertLink(tx, {
        bookingId: booking.id,
        roomId: room.id,
        eventId: event.id,
        start: event.start,
        end: event.end,
      });
    }),
  );
};

/**
 * Brings a locked room's bookings into line with a whole read, `{ window,
 * events, problems }`. Answers whether anything may wait to be pushed.
 */
export const pull = async (tx, room, read, now) => {
  const known = await selectLinked(tx, room.id, read.window, read.events);
  const { pairs, added, gone } = match(known, read, now);
  const merges = [
    ...gone.map(linked => [linked, mergeAbsence(linked)]),
    ...pairs.map(({ linked, event }) => [linked, merge(linked, event, now)]),
  ];
  await Promise.all(
    merges.map(([linked, merged]) => applyMerge(tx, room, linked, merged, now)),
  );
  await importEvents(tx, room, added, now);
  return [...known, ...merges.flat()].some(({ link }) => link.pending);
};
