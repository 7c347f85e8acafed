import { releaseTime, statusAt } from '@sidelight/rules';
import { selectRooms } from '../rooms/roomQueries.js';
import { saveBooking } from './saveBooking.js';

const ROOMS_AT_ONCE = 200;

/** Records the release of those `bookings` whose time has come. */
export const releaseDue = (tx, room, bookings, now) =>
  Promise.all(
    bookings
      .filter(booking => statusAt(booking, now) !== booking.status)
      .map(before =>
        saveBooking(tx, { room, before, after: { status: 'released' }, now }),
      ),
  );

/** Brings `releaseAt` into line with a room's changed check-in settings. */
export const retimeReleases = async (tx, room, now) => {
  const upcoming = await tx`
    select * from bookings
    where room_id = ${room.id} and status = 'scheduled'
      and "end" > ${new Date(now)}`;
  await Promise.all(
    upcoming
      .filter(
        booking =>
          releaseTime(booking, room, booking.knownSince) !==
          (booking.releaseAt?.toISOString() ?? null),
      )
      .map(before => saveBooking(tx, { room, before, after: {}, now })),
  );
};

// A room that is locked is passed over; the next sweep is a second away.
const releaseSomeRooms = async (tx, now) => {
  const isDue = tx`status = 'scheduled' and release_at <= ${new Date(now)}`;
  const rooms = await tx`
    ${selectRooms(tx)}
    where r.id in (select room_id from bookings where ${isDue})
    limit ${ROOMS_AT_ONCE} for no key update of r skip locked`;
  const due = await tx`
    select * from bookings
    where ${isDue} and room_id = any(${rooms.map(room => room.id)})`;
  await Promise.all(
    rooms.map(room => {
      const own = due.filter(booking => booking.roomId === room.id);
      return releaseDue(tx, room, own, now);
    }),
  );
  return rooms.length;
};

export const releaseSweep = {
  due: {
    table: 'bookings',
    column: 'release_at',
    where: "status = 'scheduled'",
  },

  async run(db, now) {
    let count;
    do {
      count = await db.transact(tx => releaseSomeRooms(tx, now));
    } while (count === ROOMS_AT_ONCE);
  },
};
