import { randomUUID } from 'node:crypto';
import { releaseTime, toIso } from '@sidelight/rules';
import { BOOKING_FIELDS } from './schemas.js';

const EVENT_FOR_STATUS = {
  checkedIn: 'booking.checkedIn',
  ended: 'booking.ended',
  released: 'booking.released',
};

const BLANK = {
  calendarEventId: null,
  title: '',
  organiserName: '',
  isPrivate: false,
  isAllDay: false,
  joinUrl: null,
  checkedInAt: null,
  releaseAt: null,
};

export const CANCELLED = { status: 'cancelled', releaseAt: null };

/** A row, or a booking with times in any form, in its API shape. */
export const toBooking = row => {
  const booking = Object.fromEntries(
    BOOKING_FIELDS.map(field => [field, row[field]]),
  );
  for (const field of [
    'start',
    'end',
    'checkedInAt',
    'releaseAt',
    'updatedAt',
  ]) {
    booking[field] &&= toIso(booking[field]);
  }
  return booking;
};

const eventTypes = (before, after) => {
  if (!before) {
    return ['booking.created'];
  }
  const type = before.status !== after.status && EVENT_FOR_STATUS[after.status];
  if (!type) {
    return ['booking.updated'];
  }
  // Extending a meeting that nobody had checked in to does both.
  const isExtended = after.status === 'checkedIn' && after.end !== before.end;
  return isExtended ? [type, 'booking.updated'] : [type];
};

/**
 * The one place that writes a booking. The caller holds the room's lock.
 *
 * before       its stored row, if there is one
 * after        the fields it has from now on
 * origin       'calendar' when a pull made the change, so that none is pushed back
 * isExclusive  whether the overlap constraint binds its new times
 *
 * Listeners get { type, data, before, room, origin }.
 */
export const saveBooking = async (
  tx,
  { room, before, after, now, origin, isExclusive = origin !== 'calendar' },
) => {
  const previous = before && toBooking(before);
  const booking = toBooking({
    ...BLANK,
    ...previous,
    ...after,
    id: before?.id ?? after.id ?? randomUUID(),
    tenantId: tx.tenantId,
    roomId: room.id,
    updatedAt: now,
    version: (before?.version ?? 0) + 1,
  });
  const isScheduled = booking.status === 'scheduled';
  const isNews =
    booking.start !== previous?.start ||
    booking.isAllDay !== previous.isAllDay ||
    (isScheduled &&
      (previous.status !== 'scheduled' || booking.end !== previous.end));
  const knownSince = isNews ? new Date(now) : before.knownSince;
  if (isScheduled) {
    booking.releaseAt = releaseTime(booking, room, knownSince);
  }
  const hasNewTimes = isNews || booking.end !== previous.end;
  const row = {
    ...booking,
    knownSince,
    isExclusive: hasNewTimes ? isExclusive : before.isExclusive,
  };

  await Promise.all([
    (before
      ? tx`update bookings set ${tx(row)} where id = ${booking.id}`
      : tx`insert into bookings ${tx(row)}`
    ).execute(),
    ...eventTypes(previous, booking).map(type =>
      tx.publish({ type, data: booking, before: previous, room, origin }),
    ),
  ]);
  return booking;
};
