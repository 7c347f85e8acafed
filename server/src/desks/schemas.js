import { DESK_NONCE } from '@sidelight/rules';
import * as is from '../platform/schemas.js';
import { optionalRoomFields, requiredRoomFields } from '../rooms/schemas.js';

const { name, floor } = requiredRoomFields;
const { zone, siteId } = optionalRoomFields;
const place = { floor, zone, siteId, siteName: is.string, timezone: is.string };

export const requiredDeskFields = { name, floor };
export const optionalDeskFields = { zone, siteId };

export const deskSchema = is.object({
  id: is.uuid,
  tenantId: is.uuid,
  name,
  ...place,
});

export const deskBookingSchema = is.object({
  id: is.uuid,
  tenantId: is.uuid,
  deskId: is.uuid,
  userId: {
    ...is.uuid,
    description: 'The same for all of one person’s bookings.',
  },
  date: is.date,
  isToday: { ...is.boolean, description: 'At the desk’s site.' },
  status: is.oneOf(['booked', 'confirmed', 'released']),
  confirmedAt: is.orNull(is.time),
  deskName: is.string,
  ...place,
});

export const codeFields = {
  tenantId: is.uuid,
  deskBookingId: is.uuid,
  nonce: is.matching(DESK_NONCE, 'be the nonce of a desk code', {
    maxLength: 64,
  }),
  expiry: is.time,
};
