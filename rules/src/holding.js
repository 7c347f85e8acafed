import { MINUTE, byStart, overlaps, toIso, toMs } from './time.js';

const CHECK_IN_MINUTES = 10;

/** A booking's status at `now`, whether or not its release is recorded yet. */
export const statusAt = (booking, now) =>
  booking.status === 'scheduled' &&
  booking.releaseAt &&
  toMs(booking.releaseAt) <= now
    ? 'released'
    : booking.status;

export const holdsRoom = (booking, now) =>
  ['scheduled', 'checkedIn'].includes(statusAt(booking, now));

/** The bookings that hold the room, by start. */
export const holding = (bookings, now) =>
  bookings.filter(booking => holdsRoom(booking, now)).sort(byStart);

/** The first other booking that holds part of `range` ({ id?, start, end }). */
export const findConflict = (range, bookings, now) =>
  holding(bookings, now).find(
    other => other.id !== range.id && overlaps(other, range),
  );

/** Ids of the bookings that hold the room at the same time as another. */
export const clashingIds = (bookings, now) => {
  const ids = new Set();
  let latest = null;
  for (const booking of holding(bookings, now)) {
    if (latest && overlaps(latest, booking)) {
      ids.add(latest.id).add(booking.id);
    }
    if (!latest || toMs(booking.end) > toMs(latest.end)) {
      latest = booking;
    }
  }
  return ids;
};

/**
 * A scheduled booking's `releaseAt`. `knownSince` is when it reached the server
 * or was last moved, so that everyone gets the room's full minutes to check in.
 */
export const releaseTime = (booking, room, knownSince) => {
  if (!room.checkInRequired || booking.isAllDay) {
    return null;
  }
  const from = Math.max(
    toMs(booking.start),
    toMs(knownSince),
    toMs(room.checkInRequiredSince ?? 0),
  );
  const due = from + room.autoReleaseMinutes * MINUTE;
  return due < toMs(booking.end) ? toIso(due) : null;
};

export const checkInWindow = booking => {
  const start = toMs(booking.start);
  const closes = Math.max(
    start + CHECK_IN_MINUTES * MINUTE,
    toMs(booking.releaseAt ?? 0),
  );
  return {
    start: start - CHECK_IN_MINUTES * MINUTE,
    end: Math.min(closes, toMs(booking.end)),
  };
};
