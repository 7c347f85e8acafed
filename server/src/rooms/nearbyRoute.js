import {
  LONGEST_MINUTES,
  MINUTE,
  NEARBY_FREE_MINUTES,
  byDistanceFrom,
  dayRange,
  localDate,
} from '@sidelight/rules';
import { selectTouching } from '../bookings/bookingQueries.js';
import { READERS } from '../platform/access.js';
import { pageOf, pageQuery, readCursor, toPage } from '../platform/paging.js';
import * as is from '../platform/schemas.js';
import { readRoom } from './roomQueries.js';
import { requiredRoomFields } from './schemas.js';

const nearbyRoom = is.object({
  id: is.uuid,
  ...requiredRoomFields,
  zone: is.string,
  freeUntil: {
    ...is.orNull(is.time),
    description: 'Null when the room is free for the rest of the day.',
  },
});

// A released slot stays taken while one of its kiosks may hold a check-in.
// The search stops at the floors on which `enough` free rooms are reached.
const selectFreeRooms = (sql, { origin, now, enough }) => {
  const today = dayRange(localDate(now, origin.timezone), origin.timezone);
  const ahead = {
    start: now,
    end: Math.max(today.end, now + LONGEST_MINUTES * MINUTE),
  };
  return sql`
    select r.id, r.name, r.floor, r.zone, r.capacity, taken.start as free_until
    from (
      select *, abs(floor - ${origin.floor}) as floors from rooms
      where site_id = ${origin.siteId} and id <> ${origin.id} order by floors
    ) r, lateral (
      select min(start) as start
      from (${selectTouching(sql, sql`r.id`, ahead)}) b
      where status in ('scheduled', 'checkedIn') or (status = 'released'
        and exists (
          select from kiosks k where k.room_id = r.id and (not online
            or coalesce(queue_empty_at, paired_at) < b.release_at)))
    ) taken
    where taken.start is null
      or taken.start >= ${new Date(now + NEARBY_FREE_MINUTES * MINUTE)}
    order by r.floors fetch first (${enough}::bigint) rows with ties`;
};

export const addNearbyRoute = (app, { clock }) => {
  app.get('/rooms/:id/nearby', {
    config: { access: [...READERS, 'kiosk'] },
    schema: {
      tags: ['Rooms'],
      summary: "List the site's rooms that are free now, nearest first",
      params: is.idParams,
      querystring: pageQuery({}, 50),
      response: { 200: pageOf(nearbyRoom) },
    },
    async handler(request) {
      const { db, query } = request;
      const after = readCursor(query, 3);
      const origin = await readRoom(request);
      const enough = after ? Number.MAX_SAFE_INTEGER : query.limit + 1;
      const free = await db.read(sql =>
        selectFreeRooms(sql, { origin, now: clock.now(), enough }),
      );
      const compare = byDistanceFrom(origin);
      const last = after && {
        floor: +after[0],
        zone: after[1],
        name: after[2],
      };
      const rest = free.filter(room => !last || compare(room, last) > 0);
      return toPage(rest.sort(compare), query, room => [
        room.floor,
        room.zone,
        room.name,
      ]);
    },
  });
};
