import { STALE_AFTER } from './limits.js';

export const isStale = (sql, now) =>
  sql`coalesce(read_at, linked_at) <= ${new Date(now - STALE_AFTER)}`;

/** Whether a kiosk's room has gone too long without a good read. */
export const isCalendarStale = async (tx, kioskId, now) => {
  const rooms = await tx`
    select from calendar_rooms
    where room_id = (select room_id from kiosks where id = ${kioskId})
      and ${isStale(tx, now)}`;
  return rooms.length > 0;
};
