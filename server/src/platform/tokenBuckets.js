import { MINUTE } from '@sidelight/rules';

/**
 * Answers whether a key may act now. Unlike a counter that resets each minute,
 * this lets no key spend a minute's allowance in a few seconds.
 */
export const createTokenBuckets = ({ perMinute, burst }) => {
  const buckets = new Map();
  return key => {
    const now = Date.now();
    const { tokens, at } = buckets.get(key) ?? { tokens: burst, at: now };
    const earned = (Math.max(0, now - at) * perMinute) / MINUTE;
    const held = Math.min(burst, tokens + earned);
    buckets.set(key, { tokens: held >= 1 ? held - 1 : held, at: now });
    return held >= 1;
  };
};
