import { MINUTE } from '@sidelight/rules';

/**
 * An allowance for each key. Unlike a counter that resets each minute, this
 * lets no key spend a minute's worth in a few seconds.
 */
export const createTokenBuckets = ({ perMinute, burst }) => {
  const buckets = new Map();
  const tokensOf = (key, now) => {
    const { tokens, at } = buckets.get(key) ?? { tokens: burst, at: now };
    const earned = (Math.max(0, now - at) * perMinute) / MINUTE;
    return Math.min(burst, tokens + earned);
  };
  return {
    isEmpty: key => tokensOf(key, Date.now()) < 1,
    spend(key) {
      const now = Date.now();
      buckets.set(key, { tokens: tokensOf(key, now) - 1, at: now });
    },
  };
};
