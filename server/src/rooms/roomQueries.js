import { mayRead, requireReach } from '../kiosks/reach.js';
import { found } from '../platform/problems.js';

export const selectRooms = (sql, rooms = sql`rooms`) => sql`
  select r.*, s.name as site_name, s.timezone
  from ${rooms} r join sites s on s.id = r.site_id`;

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
export const lockRoom = async (tx, roomId, thing = 'room') => {
  // Locked before the join, or a room that changes site meanwhile is not found.
  const locked = tx`(select * from rooms where id = ${roomId} for no key update)`;
  return found(await selectRooms(tx, locked).execute(), thing);
};
