import { holding } from './holding.js';
import { MINUTE, covers, floorToMinute, toMs } from './time.js';

export const BOOKING_MINUTES = [15, 30, 45, 60];
export const SHORTEST_MINUTES = BOOKING_MINUTES[0];
export const LONGEST_MINUTES = BOOKING_MINUTES[BOOKING_MINUTES.length - 1];
export const ONE_TAP_MINUTES = 30;

/**
 * The free stretch that a booking made at `now` would start in, or null if the
 * room is taken. It ends with the next meeting or with the `known` range.
 */
export const freeGap = (bookings, now, known) => {
  if (known && !covers(known, now)) {
    return null;
  }
  let start = floorToMinute(now);
  let end = known ? toMs(known.end) : Infinity;
  for (const booking of holding(bookings, now)) {
    if (covers(booking, now)) {
      return null;
    }
    if (toMs(booking.start) > now) {
      end = Math.min(end, toMs(booking.start));
    } else {
      start = Math.max(start, toMs(booking.end));
    }
  }
  return { start, end };
};

/** `minutes` from now, cut at the next meeting; null if under 15 are free. */
export const nextFreeSlot = (bookings, now, minutes, known) => {
  const gap = freeGap(bookings, now, known);
  if (!gap || gap.end - gap.start < SHORTEST_MINUTES * MINUTE) {
    return null;
  }
  const end = Math.min(gap.end, gap.start + minutes * MINUTE);
  return {
    start: gap.start,
    end,
    minutes: Math.floor((end - gap.start) / MINUTE),
  };
};

/** Book Now's choices for a gap: a chip is enabled if all of it is free. */
export const durationChips = gap =>
  BOOKING_MINUTES.map(minutes => {
    const end = gap.start + minutes * MINUTE;
    return { minutes, start: gap.start, end, enabled: end <= gap.end };
  });
