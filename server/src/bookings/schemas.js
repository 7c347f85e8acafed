import * as is from '../platform/schemas.js';

export const bookingSchema = is.object({
  id: is.uuid,
  tenantId: is.uuid,
  roomId: is.uuid,
  calendarEventId: is.orNull(is.string),
  title: {
    ...is.orNull(is.string),
    description: 'Null when a kiosk or a webhook gets a private meeting.',
  },
  organiserName: is.string,
  isPrivate: is.boolean,
  isAllDay: is.boolean,
  start: is.time,
  end: is.time,
  joinUrl: is.orNull(is.string),
  status: is.oneOf([
    'scheduled',
    'checkedIn',
    'ended',
    'released',
    'cancelled',
  ]),
  source: is.oneOf(['kiosk', 'voice', 'calendar', 'mobile', 'api']),
  checkedInAt: is.orNull(is.time),
  releaseAt: {
    ...is.orNull(is.time),
    description: 'When the room is released unless someone checks in.',
  },
  updatedAt: is.time,
  version: { ...is.integer, description: 'Rises with every change.' },
});

export const BOOKING_FIELDS = Object.keys(bookingSchema.properties);
