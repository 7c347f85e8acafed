import { checkInWindow, holding } from './holding.js';
import { MINUTE, covers, toMs } from './time.js';

const STARTING_SOON_MINUTES = 10;

const endOfRun = (bookings, from) =>
  bookings.reduce(
    (until, booking) => (covers(booking, until) ? toMs(booking.end) : until),
    from,
  );

/**
 * What the door says at `now`. `known` is the range the bookings were read for.
 *
 * state           free, startingSoon, busy, or unknown outside `known`
 * until           when the state ends; null if no meeting is known to follow
 * current, next   the running meeting, and the first that has not started
 * awaitingCheckIn the meetings that can be checked in to now
 */
export const roomStatus = (bookings, now, known) => {
  const isKnown = !known || covers(known, now);
  const held = isKnown ? holding(bookings, now) : [];
  const running = held.filter(booking => covers(booking, now));
  // Of clashing meetings, the one with people in the room is the current one.
  const current =
    running.find(booking => booking.status === 'checkedIn') ??
    running[running.length - 1] ??
    null;
  const next = held.find(booking => toMs(booking.start) > now) ?? null;
  const awaitingCheckIn = held.filter(
    booking =>
      booking.status === 'scheduled' && covers(checkInWindow(booking), now),
  );
  const answer = (state, until) => ({
    state,
    until,
    current,
    next,
    awaitingCheckIn,
  });

  if (current) {
    return answer('busy', endOfRun(held, now));
  }
  if (!next) {
    return answer(isKnown ? 'free' : 'unknown', null);
  }
  const isSoon = toMs(next.start) - now <= STARTING_SOON_MINUTES * MINUTE;
  return answer(isSoon ? 'startingSoon' : 'free', toMs(next.start));
};

/** The first instant after `now` at which any rule's answer can change. */
export const nextChange = (bookings, now) =>
  holding(bookings, now)
    .filter(booking => checkInWindow(booking).start < now + MINUTE)
    .flatMap(booking => [
      toMs(booking.start),
      toMs(booking.end),
      toMs(booking.releaseAt ?? 0),
      ...Object.values(checkInWindow(booking)),
    ])
    .reduce(
      (first, time) => (time > now ? Math.min(first, time) : first),
      now - (now % MINUTE) + MINUTE,
    );

export const nearestMeeting = (bookings, time) => {
  const distance = ({ start, end }) =>
    Math.max(0, toMs(start) - time, time - toMs(end) + 1);
  return [...bookings].sort((a, b) => distance(a) - distance(b))[0] ?? null;
};
