/** How long a trip to the provider and back may take. */
export const ATTEMPT_LIFETIME_MS = 15 * 60_000;

/** How far a provider's clock may be from ours. */
export const CLOCK_TOLERANCE_MS = 2 * 60_000;
