/** `roomId` may be an SQL fragment. */
export const selectTouching = (sql, roomId, { start, end }) => sql`
  select * from bookings_touching(
    ${roomId}, ${new Date(start)}, ${new Date(end)})`;
