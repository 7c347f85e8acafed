import { MAX_LENGTH } from '@sidelight/rules';
import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import * as is from '../platform/schemas.js';
import { deleteRoom } from './deleteRoom.js';
import { lockRoom, readRoom, selectRooms } from './roomQueries.js';
import { saveRoom } from './saveRoom.js';
import {
  optionalRoomFields,
  requiredRoomFields,
  roomSchema,
} from './schemas.js';

const tags = ['Rooms'];

export const addRoomRoutes = (app, { clock }) => {
  const save = (request, action) =>
    request.db.transact(async tx => {
      const { params, body } = request;
      const room = await saveRoom(tx, {
        before: params.id && (await lockRoom(tx, params.id)),
        changes: body,
        now: clock.now(),
      });
      await audit(tx, request, action, room.name, body);
      return room;
    });

  app.get('/rooms', {
    config: { access: [...READERS, 'tabletAdmin'] },
    schema: {
      tags,
      summary: 'List rooms by name',
      querystring: pageQuery({
        siteId: is.uuid,
        search: is.text(MAX_LENGTH.name),
      }),
      response: {
        200: pageOf(
          is.object({ ...roomSchema.properties, kioskCount: is.integer }),
        ),
      },
    },
    handler(request) {
      const { siteId, search = '' } = request.query;
      return pageByName(
        request,
        sql => sql`
          select *, (select count(*)::int from kiosks where room_id = r.id) as kiosk_count
          from (${selectRooms(sql)}) r
          where (${!siteId} or site_id = ${siteId})
            and matches(${search}, concat_ws(' ', name, zone, site_name))`,
      );
    },
  });

  app.post('/rooms', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Add a room',
      body: is.object(requiredRoomFields, optionalRoomFields),
      response: { 201: roomSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return save(request, 'room.created');
    },
  });

  app.get('/rooms/:id', {
    config: { access: [...READERS, 'kiosk'] },
    schema: {
      tags,
      summary: 'Read a room',
      params: is.idParams,
      response: { 200: roomSchema },
    },
    handler: readRoom,
  });

  app.patch('/rooms/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Change a room',
      params: is.idParams,
      body: is.changes({ ...requiredRoomFields, ...optionalRoomFields }),
      response: { 200: roomSchema },
    },
    handler: request => save(request, 'room.changed'),
  });

  app.delete('/rooms/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Delete a room',
      description:
        'A room with a kiosk or future bookings answers 409 in_use. With force=true its kiosks are unpaired and its bookings cancelled and deleted; its calendar is left as it is.',
      params: is.idParams,
      querystring: is.object({}, { force: is.boolean }),
      response: is.noContent,
    },
    async handler(request, reply) {
      await request.db.transact(tx => deleteRoom(tx, request, clock.now()));
      reply.code(204);
    },
  });
};
