import { CANCELLED, saveBooking } from '../bookings/saveBooking.js';
import { unpairKiosks } from '../kiosks/kiosks.js';
import { audit } from '../platform/audit.js';
import { counted } from '../platform/counted.js';
import { Problem } from '../platform/problems.js';
import { lockRoom } from './roomQueries.js';

const selectComing = (tx, room, now) => tx`
  select * from bookings
  where room_id = ${room.id} and "end" > ${new Date(now)}
    and status in ('scheduled', 'checkedIn')`;

const requireUnused = (room, use) => {
  const parts = [
    use.kiosks > 0 && counted(use.kiosks, 'tablet'),
    use.futureBookings > 0 && counted(use.futureBookings, 'future booking'),
  ].filter(Boolean);
  if (parts.length > 0) {
    const detail = `${room.name} has ${parts.join(' and ')}.`;
    throw new Problem(409, 'in_use', detail, use);
  }
};

export const deleteRoom = async (tx, request, now) => {
  // Unlike the usual lock, this one also keeps a kiosk from being paired to it.
  await tx`select from rooms where id = ${request.params.id} for update`;
  const room = await lockRoom(tx, request.params.id);
  const coming = await selectComing(tx, room, now);
  const kiosks = await unpairKiosks(tx, tx`room_id = ${room.id}`);
  if (!request.query.force) {
    requireUnused(room, {
      kiosks: kiosks.length,
      futureBookings: coming.length,
    });
  }
  // Webhooks hear of each booking; the room's calendar is left as it is.
  const unlinked = { ...room, calendarConnectionId: null };
  await Promise.all(
    coming.map(before =>
      saveBooking(tx, { room: unlinked, before, after: CANCELLED, now }),
    ),
  );
  await tx`delete from rooms where id = ${room.id}`;
  await audit(tx, request, 'room.deleted', room.name);
};
