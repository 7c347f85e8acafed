import { localDate } from '@sidelight/rules';
import { found } from '../platform/problems.js';

export const selectDesks = sql => sql`
  select d.*, s.name as site_name, s.timezone
  from desks d join sites s on s.id = d.site_id`;

/** The condition on `selectDesks` for a list's `siteId` and `search`. */
export const matchesFilter = (sql, { siteId, search = '' }) => sql`
  (${!siteId} or d.site_id = ${siteId})
  and matches(${search}, concat_ws(' ', d.name, d.zone, s.name))`;

/** Today's date in the `timezone` of the row at hand. */
export const siteToday = (sql, now) =>
  sql`(${new Date(now)}::timestamptz at time zone timezone)::date`;

/** Waits for bookings that are being made, and holds off new ones. */
export const lockDesk = async (tx, id) =>
  found(
    await tx`${selectDesks(tx)} where d.id = ${id} for update of d`,
    'desk',
  );

/** Desk bookings with their desk, from the rows that `source` selects or returns. */
export const selectDeskBookings = (sql, source) => sql`
  with b as (${source})
  select b.*, d.name as desk_name, d.floor, d.zone, d.site_id, d.site_name, d.timezone
  from b join (${selectDesks(sql)}) d on d.id = b.desk_id`;

/** A booking in its API shape, as it stands at `time`. */
export const seenAt = (booking, time) => ({
  ...booking,
  qrNonce: undefined,
  isToday: booking.date === localDate(time, booking.timezone),
});
