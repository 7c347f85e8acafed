import { useSyncExternalStore } from 'react';
import { useKioskContext } from '../contexts/KioskContext';

/**
 * { bookings, known, isLoading }. Bookings that a queued action has changed
 * carry `pending: true`. Outside `known` nothing can be said about the room.
 */
export const useSchedule = () => {
  const { view } = useKioskContext();
  return useSyncExternalStore(view.subscribe, view.getSchedule);
};
