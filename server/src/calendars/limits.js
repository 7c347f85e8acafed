import { MINUTE } from '@sidelight/rules';

export const DAYS_BACK = 1;
export const DAYS_AHEAD = 14;
export const STALE_AFTER = 5 * MINUTE;

export const MAX_EVENTS = 2000;
export const MAX_OCCURRENCES = 500;
export const MAX_RULE_STEPS = 10_000;
export const MAX_READ_STEPS = 100_000;
export const MAX_PAGES = 100;
export const MAX_BYTES = 20 * 1024 * 1024;
export const MAX_CONNECTIONS = 20;
