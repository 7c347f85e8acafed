import { LRUCache } from 'lru-cache';
import { dayRange, localDate } from '@sidelight/rules';
import { requireReach } from '../kiosks/reach.js';
import { readCursor, toPage } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import { shownTo } from './shownTo.js';

/**
 * The room's zone beside each booking, or alone on an empty day. The busiest
 * query has no fragments, so postgres.js builds it only once.
 */
export const selectDays = (
  sql,
  { roomId, kioskId, range, after, limit },
) => sql`
  select * from (
    select timezone, ${!kioskId}
      or (select room_id from kiosks where id = ${kioskId}) = ${roomId} as in_reach
    from sites where id = (select site_id from rooms where id = ${roomId}) limit 1
  ) room
  left join bookings_touching(
    ${roomId}, ${new Date(range.start)}, ${new Date(range.end)})
  on status <> 'cancelled' and (${!after}
    or (start, id) > (${after?.[0]}::text::timestamptz, ${after?.[1]}::uuid))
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
    const rows = await db.read(sql =>
      selectDays(sql, {
        roomId: params.id,
        kioskId: caller.kioskId,
        range,
        after: readCursor(query, 2),
        limit: query.limit,
      }),
    );
    const room = requireReach(found(rows, 'room'));
    if (room.timezone !== timezone) {
      zones.set(roomKey, room.timezone);
      return readDays(request);
    }
    const bookings = rows[0].id ? Array.from(rows, shownTo(caller)) : [];
    return toPage(bookings, query, booking => [booking.start, booking.id]);
  };
  return readDays;
};
