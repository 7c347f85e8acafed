import { replaceEqualDeep } from '@tanstack/react-query';
import { overlaps } from '@sidelight/rules';

const SCHEDULE_KEY = ['schedule'];

export const isScheduleQuery = query => query.queryKey[0] === SCHEDULE_KEY[0];

// Replies and events overtake each other; the higher version is the later one.
// A cancelled booking stays in the list, so that an older copy cannot revive it.
const withUpdate = (schedule, booking) => {
  const stored = schedule.bookings.find(({ id }) => id === booking.id);
  if (stored) {
    const latest = stored.version < booking.version ? booking : stored;
    const bookings = schedule.bookings.map(b => (b === stored ? latest : b));
    return { ...schedule, bookings };
  }
  return booking.roomId === schedule.roomId && overlaps(booking, schedule.known)
    ? { ...schedule, bookings: [...schedule.bookings, booking] }
    : schedule;
};

/** The server's schedule as last seen: { roomId, known, bookings }. */
export const createScheduleCache = queryClient => {
  const readsUnderWay = new Set();
  queryClient.setQueryDefaults(SCHEDULE_KEY, { gcTime: Infinity });

  const get = () => queryClient.getQueryData(SCHEDULE_KEY);
  const set = schedule => {
    if (replaceEqualDeep(get(), schedule) !== get()) {
      queryClient.setQueryData(SCHEDULE_KEY, schedule);
    }
  };

  return {
    get,

    subscribe: listener =>
      queryClient.getQueryCache().subscribe(({ query }) => {
        if (isScheduleQuery(query)) {
          listener();
        }
      }),

    update(booking) {
      readsUnderWay.forEach(updates => updates.push(booking));
      if (get()) {
        set(withUpdate(get(), booking));
      }
    },

    /**
     * A read replaces everything, even higher versions, as it must after a
     * restored backup. Only what arrived while it was under way goes on top.
     */
    async replace(read, signal) {
      const updates = [];
      readsUnderWay.add(updates);
      try {
        const schedule = await read();
        if (!signal.aborted) {
          set(updates.reduce(withUpdate, schedule));
        }
      } finally {
        readsUnderWay.delete(updates);
      }
    },
  };
};
