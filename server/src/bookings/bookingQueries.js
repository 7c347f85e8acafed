import { HOUR, toMs } from '@sidelight/rules';

// The limit beyond which the table marks a booking is_long.
const LONGEST_SHORT = 4 * HOUR;

/**
 * A room's bookings that touch `range`, in any status and no order. `roomId`
 * may be an SQL fragment.
 */
export const selectTouching = (sql, roomId, range) => {
  const from = new Date(range.start);
  const to = new Date(range.end);
  return sql`
    select * from bookings
    where room_id = ${roomId} and not is_long and "end" > ${from}
      and start >= ${new Date(toMs(from) - LONGEST_SHORT)} and start < ${to}
    union all
    select * from bookings
    where room_id = ${roomId} and is_long and "end" > ${from} and start < ${to}`;
};
