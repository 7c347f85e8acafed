/**
 * The wait in ms after the nth failure in a row. Up to half of it is taken off
 * at random, so that a fleet does not come back all at once.
 */
export const backoff = (failures, { factor = 2, longest = 15_000 } = {}) =>
  Math.min(1000 * factor ** (failures - 1), longest) * (1 - Math.random() / 2);
