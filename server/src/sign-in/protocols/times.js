import { MINUTE } from '@sidelight/rules';

/** How long a trip to the provider and back may take. */
export const ATTEMPT_LIFETIME_MS = 15 * MINUTE;

/** How far a provider's clock may be from ours. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE;
