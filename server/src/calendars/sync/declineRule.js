import { checkInWindow, toMs } from '@sidelight/rules';
import { selectTouching } from '../../bookings/bookingQueries.js';

/**
 * Whether a released meeting may lose the room in the calendar, which cannot be
 * undone. Either a tablet offered check-in throughout and none can still be
 * holding one, or someone has since booked the slot.
 */
export const mayDecline = async (db, booking, { resumedAt }) => {
  const { id, version, roomId, releaseAt, knownSince, end } = booking;
  const opened = new Date(
    Math.max(checkInWindow(booking).start, toMs(knownSince)),
  );
  // A restored database has forgotten the check-ins made since its backup.
  if (resumedAt && toMs(resumedAt) > checkInWindow(booking).start) {
    return false;
  }
  const slot = { start: releaseAt, end };
  const [{ isCurrent, isNoShow, isTaken }] = await db.read(
    sql => sql`
      select
        exists (select from bookings where id = ${id} and version = ${version}) as is_current,
        bool_or(room_id = ${roomId} and online_since <= ${opened})
          and bool_and(coalesce(queue_empty_at >= ${releaseAt}, false)) as is_no_show,
        exists (
          select from (${selectTouching(sql, roomId, slot)}) other
          where status in ('scheduled', 'checkedIn') and source <> 'calendar'
            and known_since >= ${releaseAt}) as is_taken
      from kiosks where room_id = ${roomId} or ${roomId} = any(former_room_ids)`,
  );
  return isCurrent && (isNoShow || isTaken);
};
