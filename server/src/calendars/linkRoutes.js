import { MANAGERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { pageOf } from '../platform/paging.js';
import { Problem, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { lockRoom } from '../rooms/roomQueries.js';
import { saveRoom } from '../rooms/saveRoom.js';
import { roomSchema } from '../rooms/schemas.js';
import { findSite } from '../rooms/siteQueries.js';
import { offeredRooms } from './offeredRooms.js';
import { linkSchema, offeredRoomSchema, tags } from './schemas.js';

const readConnection = async ({ db, params }) =>
  found(
    await db.read(
      sql => sql`select * from calendar_connections where id = ${params.id}`,
    ),
    'calendar connection',
  );

const naming = name => error => {
  throw error.status === 409
    ? new Problem(409, error.code, `${name}: ${error.message}`)
    : error;
};

export const addLinkRoutes = (app, { clock, providerFor }) => {
  app.get('/calendar-connections/:id/rooms', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Ask a calendar account for its rooms',
      description: 'If the calendar refuses: 424 calendar_failed.',
      params: is.idParams,
      response: { 200: pageOf(offeredRoomSchema) },
    },
    handler: async request => ({
      items: await offeredRooms(providerFor(await readConnection(request))),
      nextCursor: null,
    }),
  });

  app.post('/calendar-connections/:id/rooms', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: "Import or link an account's rooms, all or none",
      description:
        'An entry with a roomId links that room and changes nothing else. One without adds a room to the site.',
      params: is.idParams,
      body: linkSchema,
      response: { 200: pageOf(roomSchema) },
    },
    async handler(request) {
      const connection = await readConnection(request);
      return request.db.transact(async tx => {
        const site = await findSite(tx, request.body.siteId);
        const items = [];
        for (const { resourceId, roomId, ...fields } of request.body.rooms) {
          const saving = saveRoom(tx, {
            before: roomId && (await lockRoom(tx, roomId)),
            changes: {
              ...(!roomId && { ...fields, siteId: site.id }),
              calendarConnectionId: connection.id,
              calendarResourceId: resourceId,
            },
            now: clock.now(),
          });
          items.push(await saving.catch(naming(fields.name)));
        }
        await audit(tx, request, 'calendar.linked', connection.name, {
          rooms: items.length,
        });
        return { items, nextCursor: null };
      });
    },
  });
};
