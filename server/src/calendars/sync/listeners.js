import { selectLinked } from './links.js';
import { isHeld, mergeAbsence, toSecond } from './merge.js';
import { applyMerge } from './pull.js';

/** In the booking's own transaction, so that no change can be forgotten. */
export const queuePush = (tx, { type, data, before, room, origin }) => {
  if (
    !type.startsWith('booking.') ||
    !room.calendarConnectionId ||
    origin === 'calendar' ||
    (before && isHeld(before) && isHeld(data) && before.end === data.end)
  ) {
    return undefined;
  }
  const [start, end] = [data.start, data.end].map(
    time => new Date(toSecond(time)),
  );
  return tx`
    with link as (
      insert into calendar_links (booking_id, room_id, start, "end", pending)
      values (${data.id}, ${room.id}, ${start}, ${end}, ${data.version})
      on conflict (tenant_id, booking_id) do update set pending = excluded.pending
    ), room as (
      update calendar_rooms set due_at = 'epoch', is_asked = true
      where room_id = ${room.id}
    )
    select enqueue_job('calendarPush', '{}', key => ${room.id})`;
};

const unlink = async (tx, room, now) => {
  await tx`delete from calendar_rooms where room_id = ${room.id}`;
  const coming = await selectLinked(tx, room.id, { from: now }, []);
  await Promise.all(
    coming
      .filter(({ booking }) => booking.source === 'calendar' && isHeld(booking))
      .map(linked => applyMerge(tx, room, linked, mergeAbsence(linked), now)),
  );
  // Nothing meant for this calendar may reach the next, where our own bookings
  // are found by their mark or made anew.
  await tx`
    update calendar_links l set pending = null, push_error = null,
      event_id = case when b.source = 'calendar' then event_id end,
      absence = case when b.source = 'calendar' then absence end
    from bookings b where b.id = l.booking_id and l.room_id = ${room.id}
      and (pending is not null or b.source <> 'calendar')`;
};

const link = (tx, room, at) =>
  tx.batch([
    tx`
      insert into calendar_rooms (room_id, linked_at, due_at, database_run)
      values (${room.id}, ${at}, ${at}, database_run())`,
    tx`
      insert into calendar_links (booking_id, room_id, start, "end", pending)
      select id, room_id, date_trunc('second', start), date_trunc('second', "end"), version
      from bookings
      where room_id = ${room.id} and "end" > ${at} and source <> 'calendar'
        and status in ('scheduled', 'checkedIn')
      on conflict (tenant_id, booking_id) do update set pending = excluded.pending`,
  ]);

const calendarOf = room =>
  room?.calendarConnectionId ? room.calendarResourceId : null;

/** Follows a room's being linked, unlinked or given another calendar. */
export const followRoom =
  clock =>
  async (tx, { type, data: room, before }) => {
    if (type !== 'room.saved' || calendarOf(before) === calendarOf(room)) {
      return;
    }
    if (calendarOf(before)) {
      await unlink(tx, room, clock.now());
    }
    if (calendarOf(room)) {
      await link(tx, room, new Date(clock.now()));
    }
  };
