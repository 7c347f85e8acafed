import { LANGUAGES, MAX_LENGTH } from '@sidelight/rules';
import * as is from '../platform/schemas.js';
import { roomSchema } from '../rooms/schemas.js';

export const settingFields = {
  language: {
    ...is.orNull(is.oneOf(LANGUAGES)),
    description: "Null follows the tenant's default language.",
  },
  largeText: is.boolean,
  voiceEnabled: is.boolean,
};

export const kioskFields = {
  id: is.uuid,
  tenantId: is.uuid,
  roomId: is.uuid,
  roomName: is.string,
  siteName: is.string,
  ...settingFields,
  configVersion: is.integer,
  pairedAt: is.time,
  lastHeartbeatAt: is.orNull(is.time),
  online: is.boolean,
  batteryPct: is.orNull(is.integer),
  appVersion: is.orNull(is.string),
  queueSize: is.integer,
  lastDiagnosticAt: is.orNull(is.time),
};

/** A kiosk with all that it needs to draw its screens. */
export const configurationFields = {
  ...kioskFields,
  room: roomSchema,
  tenant: is.object({
    id: is.uuid,
    name: is.string,
    defaultLanguage: is.string,
  }),
  speechAvailable: is.boolean,
};

export const diagnosticSchema = is.object({
  id: is.uuid,
  type: is.text(MAX_LENGTH.diagnosticType),
  message: is.text(MAX_LENGTH.diagnosticMessage),
  at: is.time,
});
