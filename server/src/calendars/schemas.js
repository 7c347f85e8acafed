import {
  CALENDAR_ACCOUNTS,
  MAX_LENGTH,
  MAX_ROOMS_PER_LINK,
} from '@sidelight/rules';
import * as is from '../platform/schemas.js';
import { requiredRoomFields } from '../rooms/schemas.js';

export const tags = ['Calendars'];

const provider = is.oneOf(Object.keys(CALENDAR_ACCOUNTS));

const SHAPED = {
  url: is.webLink,
  directoryId: is.matching(/^\w[\w.-]*$/, 'be a directory ID or a domain'),
};

const accountFields = ({ withSecrets }) =>
  Object.fromEntries(
    Object.entries(CALENDAR_ACCOUNTS).flatMap(([owner, { fields, secret }]) =>
      Object.entries(fields)
        .filter(([name]) => withSecrets || name !== secret)
        .map(([name, maxLength]) => [
          name,
          {
            ...(SHAPED[name] ?? is.name),
            maxLength,
            description: `For ${owner}.`,
          },
        ]),
    ),
  );

export const accountSchema = is.object(
  { provider },
  accountFields({ withSecrets: true }),
);

export const connectionSchema = is.object(
  { id: is.uuid, provider, name: is.string },
  { roomCount: is.integer, ...accountFields({ withSecrets: false }) },
);

const resourceId = { ...is.name, maxLength: MAX_LENGTH.url };

export const offeredRoomSchema = is.object({
  resourceId,
  ...requiredRoomFields,
});

export const linkSchema = is.object(
  {
    rooms: {
      type: 'array',
      minItems: 1,
      maxItems: MAX_ROOMS_PER_LINK,
      items: is.object(offeredRoomSchema.properties, { roomId: is.uuid }),
    },
  },
  { siteId: is.uuid },
);

export const statusSchema = is.object({
  id: { ...is.uuid, description: "The room's id." },
  name: is.string,
  calendarConnectionId: is.uuid,
  calendarResourceId: is.string,
  lastSyncAt: { ...is.orNull(is.time), description: 'The last good read.' },
  isStale: is.boolean,
  readError: is.orNull(is.string),
  pushError: is.orNull(is.string),
  problems: {
    type: 'array',
    items: is.string,
    description: 'Events that could not be read.',
  },
});
