import { createSignal } from '../utils/createSignal';

/** Someone is using the kiosk. */
export const activity = createSignal();

/** The kiosk is resetting for the next person. */
export const returningHome = createSignal();
