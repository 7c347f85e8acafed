import { LRUCache } from 'lru-cache';
import { dayRange, localDate } from '@sidelight/rules';
import { mayRead, requireReach } from '../kiosks/reach.js';
import { readCursor, toPage } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import { selectTouching } from './bookingQueries.js';
import { shownTo } from './shownTo.js';

export const selectDay = (sql, roomId, range, { after, limit }) => sql`
  select * from (${selectTouching(sql, roomId, range)}) day
  where status <> 'cancelled' ${
    after
      ? sql`and (start, id) > (${after[0]}::text::timestamptz, ${after[1]}::uuid)`
      : sql``
  }
  order by start, id limit ${limit + 1}`;

/**
 * Reads a room's days in one round trip. That needs the room's zone beforehand,
 * so the last one seen is tried, and the same trip tells whether it still holds.
 */
export const createDayView = clock => {
  const zones = new LRUCache({ max: 50_000 });
  const ranges = new LRUCache({
    max: 5000,
    memoMethod: key => dayRange(...JSON.parse(key)),
  });

  const readDays = async request => {
    const { db, caller, params, query } = request;
    const roomKey = db.tenantId + params.id;
    const timezone = zones.get(roomKey) ?? 'UTC';
    const date = query.date ?? localDate(clock.now(), timezone);
    const range = ranges.memo(JSON.stringify([date, timezone, query.days]));
    const page = { after: readCursor(query, 2), limit: query.limit };
    const [rooms, bookings] = await db.read(sql => [
      sql`
        select timezone, ${mayRead(sql, caller, params.id)} as in_reach
        from sites where id = (select site_id from rooms where id = ${
          params.id
        })`,
      selectDay(sql, params.id, range, page),
    ]);
    const room = requireReach(found(rooms, 'room'));
    if (room.timezone !== timezone) {
      zones.set(roomKey, room.timezone);
      return readDays(request);
    }
    return toPage(bookings.map(shownTo(caller)), query, booking => [
      booking.start,
      booking.id,
    ]);
  };
  return readDays;
};
