import { mayRead, requireReach } from '../kiosks/reach.js';
import { found } from '../platform/problems.js';

export const selectRooms = sql => sql`
  select r.*, s.name as site_name, s.timezone
  from rooms r join sites s on s.id = r.site_id`;

/** The room in a request's address, if its caller may read it. */
export const readRoom = async ({ db, caller, params }) => {
  const rows = await db.read(
    sql => sql`
      select *, ${mayRead(sql, caller, params.id)} as in_reach
      from (${selectRooms(sql)} where r.id = ${params.id}) room`,
  );
  return requireReach(found(rows, 'room'));
};

/**
 * Every write to a room's bookings takes this lock first, so they happen one
 * after another. `roomId` may be an SQL fragment.
 */
export const lockRoom = async (tx, roomId, thing = 'room') =>
  found(
    await tx`
      ${selectRooms(tx)}
      where r.id = ${roomId} for no key update of r`.execute(),
    thing,
  );
