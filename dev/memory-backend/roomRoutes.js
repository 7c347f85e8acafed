import {
  MINUTE,
  NEARBY_FREE_MINUTES,
  byDistanceFrom,
  dayRange,
  freeGap,
  localDate,
  toIso,
} from '@sidelight/rules';
import { bookingsIn } from './bookingRoutes.js';
import { forAdmins } from './kioskRoutes.js';
import { found } from './problem.js';

export const roomRoutes = {
  'GET /rooms': forAdmins(({ tenant }) => ({
    items: [...tenant.rooms.values()],
    nextCursor: null,
  })),

  'GET /rooms/:id/nearby': ({ tenant, id: originId, now }) => {
    const origin = found(tenant.rooms, originId);
    const today = dayRange(localDate(now, origin.timezone), origin.timezone);
    const items = [...tenant.rooms.values()]
      .filter(room => room !== origin && room.siteId === origin.siteId)
      .sort(byDistanceFrom(origin))
      .flatMap(({ id, name, floor, zone, capacity }) => {
        const gap = freeGap(bookingsIn(tenant, id), now);
        if (!gap || gap.end < now + NEARBY_FREE_MINUTES * MINUTE) {
          return [];
        }
        const freeUntil = gap.end < today.end ? toIso(gap.end) : null;
        return [{ id, name, floor, zone, capacity, freeUntil }];
      });
    return { items, nextCursor: null };
  },
};
