import {
  BOOKING_ACTIONS,
  bookNow,
  byStart,
  overlaps,
  toMs,
} from '@sidelight/rules';

const NEW_BOOKING = {
  calendarEventId: null,
  organiserName: '',
  isPrivate: false,
  isAllDay: false,
  joinUrl: null,
};

const resultOf = ({ kind, payload, createdAt }, bookings, room) => {
  const at = toMs(createdAt);
  if (kind === 'create') {
    // The event for a booking can arrive before the reply to its create.
    const saved = bookings.find(({ id }) => id === payload.id);
    return saved || payload.roomId !== room.id
      ? saved
      : bookNow({ ...NEW_BOOKING, ...payload }, { at, bookings }).booking;
  }
  const { bookingId, seen, minutes } = payload;
  const booking = bookings.find(({ id }) => id === bookingId);
  const tap = { at, bookings, seen, minutes, timezone: room.timezone };
  return booking && BOOKING_ACTIONS[kind](booking, tap).booking;
};

/**
 * The room's bookings as they will be once the queue is sent. Each action is
 * judged as the server will judge it, so one that no longer fits shows nothing.
 */
export const applyPending = (schedule, queue, room) =>
  queue
    .reduce((bookings, action) => {
      const result = resultOf(action, bookings, room);
      return result
        ? [
            ...bookings.filter(({ id }) => id !== result.id),
            { ...result, pending: true },
          ]
        : bookings;
    }, schedule.bookings)
    .filter(
      each => each.status !== 'cancelled' && overlaps(each, schedule.known),
    )
    .sort((a, b) => byStart(a, b) || (a.id < b.id ? -1 : 1));
