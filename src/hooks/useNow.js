import { useSyncExternalStore } from 'react';
import { useKioskContext } from '../contexts/KioskContext';

/** The time to draw, in ms. It moves each minute and when a rule's answer can. */
export const useNow = () => {
  const { view } = useKioskContext();
  return useSyncExternalStore(view.subscribe, view.getNow);
};
