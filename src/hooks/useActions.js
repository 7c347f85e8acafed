import { useKioskContext } from '../contexts/KioskContext';

/** create, checkIn, extend, end and confirmDesk; see store/kioskActions.js. */
export const useActions = () => useKioskContext().actions;
