import { useEffect } from 'react';
import { returningHome } from '../navigation/signals';

/** Calls `listener` when the kiosk resets for the next person. */
export const useOnReturnHome = listener => {
  useEffect(() => returningHome.subscribe(listener), [listener]);
};
