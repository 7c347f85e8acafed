// Each action is judged at its tap time, `at`, against the room's `bookings`.
// It answers { booking }, the result, or { refusal }, the API's problem code.
import { checkInWindow, findConflict, holdsRoom } from './holding.js';
import { LONGEST_MINUTES } from './slots.js';
import { MINUTE, covers, dayRange, localDate, toIso, toMs } from './time.js';

export const EXTEND_MINUTES = [15, 30];
export const TAP_TOLERANCE_MINUTES = 2;

const refuse = refusal => ({ refusal });

const checkedIn = (booking, at) => ({
  ...booking,
  status: 'checkedIn',
  checkedInAt: booking.checkedInAt ?? toIso(at),
  releaseAt: null,
});

const unlessTaken = (range, booking, { bookings, at }) =>
  findConflict({ ...range, id: booking.id }, bookings, at)
    ? refuse('conflict')
    : { booking };

// An action replayed after the release meets the booking as it was at the tap.
const onExisting = judge => (stored, tap) => {
  const { at, seen } = tap;
  const hasChanged =
    seen &&
    (stored.status === 'cancelled' ||
      toMs(seen.start) !== toMs(stored.start) ||
      toMs(seen.end) !== toMs(stored.end));
  if (hasChanged) {
    return refuse('changed');
  }
  const restoring = stored.status === 'released' && at < toMs(stored.releaseAt);
  const booking = restoring ? { ...stored, status: 'scheduled' } : stored;
  return judge(booking, { ...tap, restoring });
};

/** A booking made ahead, through the API. */
export const scheduleBooking = (draft, tap) =>
  unlessTaken(draft, { ...draft, status: 'scheduled', checkedInAt: null }, tap);

/** A booking made at a kiosk: it starts now and is already checked in. */
export const bookNow = (draft, tap) => {
  const start = toMs(draft.start);
  if (
    Math.abs(start - tap.at) > TAP_TOLERANCE_MINUTES * MINUTE ||
    toMs(draft.end) - start > LONGEST_MINUTES * MINUTE
  ) {
    return refuse('invalid');
  }
  return unlessTaken(draft, checkedIn(draft, tap.at), tap);
};

/** tap: { at, bookings, seen? }. A second check-in changes nothing. */
export const checkIn = onExisting((booking, tap) => {
  if (booking.status === 'checkedIn') {
    return { booking };
  }
  const window = checkInWindow(booking);
  if (!holdsRoom(booking, tap.at) || tap.at >= window.end) {
    return refuse('check_in_closed');
  }
  if (tap.at < window.start) {
    return refuse('check_in_not_open');
  }
  const result = checkedIn(booking, tap.at);
  return tap.restoring ? unlessTaken(result, result, tap) : { booking: result };
});

/** tap: { at, bookings, minutes, timezone, seen? } */
export const extend = onExisting((booking, tap) => {
  const { at, minutes, timezone } = tap;
  if (!holdsRoom(booking, at) || !covers(booking, at)) {
    return refuse('not_running');
  }
  const end = toMs(booking.end) + minutes * MINUTE;
  if (end > dayRange(localDate(at, timezone), timezone).end - MINUTE) {
    return refuse('past_midnight');
  }
  return unlessTaken(
    { start: tap.restoring ? booking.start : booking.end, end },
    { ...checkedIn(booking, at), end: toIso(end) },
    tap,
  );
});

/** tap: { at, seen? } */
export const endNow = onExisting((booking, { at }) => {
  const hasBegun = booking.status === 'checkedIn' || toMs(booking.start) <= at;
  if (!holdsRoom(booking, at) || !hasBegun || at >= toMs(booking.end)) {
    return refuse('not_running');
  }
  return {
    booking: {
      ...booking,
      status: 'ended',
      end: toIso(Math.max(at, toMs(booking.start))),
      isAllDay: false,
      releaseAt: null,
    },
  };
});

/** The rule behind each kind of queued action on an existing booking. */
export const BOOKING_ACTIONS = { checkIn, extend, end: endNow };
