import { useKioskContext } from '../contexts/KioskContext';

/** `now()` is the exact corrected time in ms, for judging a tap. */
export const useClock = () => useKioskContext().clock;
