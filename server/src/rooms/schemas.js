import { MAX_LENGTH, RANGE } from '@sidelight/rules';
import * as is from '../platform/schemas.js';

export const requiredRoomFields = {
  name: is.name,
  floor: { ...is.integer, ...RANGE.floor },
  capacity: { ...is.integer, ...RANGE.capacity },
};

export const optionalRoomFields = {
  zone: is.text(MAX_LENGTH.zone),
  siteId: is.uuid,
  checkInRequired: is.boolean,
  autoReleaseMinutes: { ...is.integer, ...RANGE.autoReleaseMinutes },
  calendarConnectionId: is.orNull(is.uuid),
  calendarResourceId: is.orNull(is.text(MAX_LENGTH.url)),
};

export const roomSchema = is.object({
  id: is.uuid,
  tenantId: is.uuid,
  ...requiredRoomFields,
  ...optionalRoomFields,
  siteName: is.string,
  timezone: is.string,
});
