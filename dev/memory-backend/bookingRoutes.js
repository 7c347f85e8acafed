import {
  BOOKING_ACTIONS,
  MAX_TAP_AGE,
  bookNow,
  byStart,
  dayRange,
  localDate,
  overlaps,
  refuseDeskCode,
  scheduleBooking,
  toIso,
  toMs,
  withoutPrivateDetails,
} from '@sidelight/rules';
import { ensure, found } from './problem.js';

export const bookingsIn = (tenant, roomId) =>
  [...tenant.bookings.values()].filter(booking => booking.roomId === roomId);

const shownTo = (kiosk, booking) =>
  kiosk ? withoutPrivateDetails(booking) : booking;

const tapTime = ({ kiosk, body, now }) => {
  const at = kiosk && body.at ? Math.min(toMs(body.at), now) : now;
  ensure(now - at <= MAX_TAP_AGE, 'invalid');
  return at;
};

const allowed = ({ booking, refusal }) => ensure(booking, refusal);

const act = (kind, event) => request => {
  const { tenant, kiosk, id, body } = request;
  const stored = found(tenant.bookings, id);
  const { roomId } = stored;
  const ownRooms = kiosk ? [kiosk.roomId, ...kiosk.formerRoomIds] : [roomId];
  ensure(ownRooms.includes(roomId), 'forbidden');
  const booking = allowed(
    BOOKING_ACTIONS[kind](stored, {
      ...body,
      at: tapTime(request),
      bookings: bookingsIn(tenant, roomId),
      timezone: tenant.rooms.get(roomId).timezone,
    }),
  );
  return shownTo(
    kiosk,
    booking === stored ? stored : tenant.saveBooking(booking, event),
  );
};

export const bookingRoutes = {
  'GET /rooms/:id/bookings': ({ tenant, kiosk, id, query }) => {
    const room = found(tenant.rooms, id);
    ensure(!kiosk || kiosk.roomId === id, 'forbidden');
    const range = dayRange(query.date, room.timezone, Number(query.days ?? 1));
    const items = bookingsIn(tenant, id)
      .filter(each => each.status !== 'cancelled' && overlaps(each, range))
      .sort(byStart)
      .map(booking => shownTo(kiosk, booking));
    return { items, nextCursor: null };
  },

  'POST /bookings': request => {
    const { tenant, kiosk } = request;
    const { at, ...draft } = request.body;
    found(tenant.rooms, draft.roomId);
    ensure(toMs(draft.start) < toMs(draft.end), 'invalid');
    ensure(!tenant.bookings.has(draft.id), 'conflict');
    const booking = allowed(
      (kiosk ? bookNow : scheduleBooking)(
        { source: kiosk ? 'kiosk' : 'api', ...draft },
        { at: tapTime(request), bookings: bookingsIn(tenant, draft.roomId) },
      ),
    );
    return shownTo(kiosk, tenant.addBooking(booking));
  },

  'POST /bookings/:id/checkin': act('checkIn', 'booking.checkedIn'),
  'POST /bookings/:id/extend': act('extend', 'booking.updated'),
  'POST /bookings/:id/end': act('end', 'booking.ended'),

  'POST /desk-bookings/confirm': request => {
    const { tenant, body } = request;
    const at = tapTime(request);
    const refusal = refuseDeskCode(body, { tenantId: tenant.id, at });
    ensure(!refusal, refusal);
    const booking = found(tenant.deskBookings, body.deskBookingId);
    ensure(booking.status !== 'released', 'desk_released');
    ensure(booking.date === localDate(at, tenant.timezone), 'not_today');
    ensure(booking.status !== 'confirmed', 'already_confirmed');
    return Object.assign(booking, {
      status: 'confirmed',
      confirmedAt: toIso(at),
    });
  },
};
