import { lruMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { nextChange } from '@sidelight/rules';
import { applyPending } from './pendingActions';
import { selectIsOffline } from './slices/connectionSlice';

const NO_BOOKINGS = [];
const NOTHING_KNOWN = { start: 0, end: 0 };

/**
 * What the door shows. Both getters keep their answer until something shown can
 * differ, so that an idle screen does not render.
 */
export const createRoomView = ({ store, scheduleCache, clock }) => {
  let schedule = { bookings: NO_BOOKINGS };
  let moment = {};

  const bookingsFor = lruMemoize((saved, queue, room) => {
    const shown = new Map(schedule.bookings.map(each => [each.id, each]));
    const bookings = applyPending(saved, queue, room).map(booking =>
      replaceEqualDeep(shown.get(booking.id), booking),
    );
    return shallowEqual(schedule.bookings, bookings)
      ? schedule.bookings
      : bookings;
  });

  const getSchedule = () => {
    const state = store.getState();
    const room = state.pairing.config?.room;
    const saved = scheduleCache.get();
    const next =
      room && saved?.roomId === room.id
        ? {
            bookings: bookingsFor(saved, state.queue, room),
            known: saved.known,
            isLoading: false,
          }
        : {
            bookings: NO_BOOKINGS,
            known: NOTHING_KNOWN,
            isLoading:
              !selectIsOffline(state) && !state.connection.isRefreshFailing,
          };
    if (!shallowEqual(schedule, next)) {
      schedule = next;
    }
    return schedule;
  };

  const getNow = () => {
    const { bookings } = getSchedule();
    const now = clock.now();
    if (moment.bookings !== bookings || now < moment.now || now >= moment.end) {
      moment = { bookings, now, end: nextChange(bookings, now) };
    }
    return moment.now;
  };

  const subscribe = listener => {
    const stops = [store, scheduleCache, clock].map(source =>
      source.subscribe(listener),
    );
    return () => stops.forEach(stop => stop());
  };

  return { getSchedule, getNow, subscribe };
};
