import { DAY } from '@sidelight/rules';
import { LRUCache } from 'lru-cache';

// A "wall" time is a clock reading held as if it were UTC, and a zone is a
// function from an instant to its offset. Calendar files define zones of their
// own, which date-fns-tz cannot take.

const zones = new LRUCache({
  max: 500,
  memoMethod: timeZone => {
    const { format } = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    return instant => readOffset(format(instant));
  },
});

export const ianaZone = name => zones.memo(name);

/** The first `+HH:MM` or `-HH:MM` in the text, in milliseconds; else zero. */
export const readOffset = text => {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return sign ? Number(`${sign}60000`) * (hours * 60 + Number(minutes)) : 0;
};

export const toWall = (instant, zone) => instant + zone(instant);

/** RFC 5545: a repeated or skipped time takes the offset before the change. */
export const toInstant = (wall, zone) => {
  const before = wall - zone(wall - DAY);
  if (toWall(before, zone) === wall) {
    return before;
  }
  const after = wall - zone(wall + DAY);
  return toWall(after, zone) === wall ? after : before;
};
