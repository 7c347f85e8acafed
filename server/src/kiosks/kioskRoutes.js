import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { issueCredential, revokeCredentials } from '../platform/credentials.js';
import { accessRefused, forbidden, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { selectRooms } from '../rooms/roomQueries.js';
import { offlineTime } from './health.js';
import {
  reconfigureKiosks,
  selectKiosks,
  unpairKiosks,
  writeKiosks,
} from './kiosks.js';
import { onlyOwnKiosk } from './ownKiosk.js';
import { configurationFields, settingFields } from './schemas.js';

const tags = ['Kiosks'];
const admins = { access: [...MANAGERS, 'tabletAdmin'] };

const requireRoom = async (tx, roomId) =>
  found(await tx`select from rooms where id = ${roomId}`, 'room');

// Revoking first makes the session pair once, however many requests race.
const spendSession = async (tx, session) => {
  if (session.kioskId) {
    throw forbidden('This session belongs to a tablet that is already paired.');
  }
  const revoked = await revokeCredentials(tx, tx`id = ${session.id}`);
  if (revoked.length === 0) {
    throw accessRefused('unauthorized');
  }
};

export const addKioskRoutes = (app, { clock, settings }) => {
  const configurationQueries = (sql, id) => [
    selectKiosks(sql, sql`select * from kiosks where id = ${id}`),
    sql`${selectRooms(sql)}
        where r.id = (select room_id from kiosks where id = ${id})`,
    sql`select id, name, default_language from tenants`,
  ];
  const toConfiguration = ([kiosks, [room], [tenant]]) => ({
    ...found(kiosks, 'tablet'),
    room,
    tenant,
    speechAvailable: Boolean(settings.speechUrl),
  });
  const configurationIn = (tx, id) =>
    tx.batch(configurationQueries(tx, id)).then(toConfiguration);

  app.post('/kiosks', {
    config: admins,
    schema: {
      tags,
      summary: 'Pair a kiosk; its deviceToken is shown this once',
      body: is.object({ roomId: is.uuid }),
      response: {
        201: is.object({ ...configurationFields, deviceToken: is.string }),
      },
    },
    handler(request, reply) {
      reply.code(201);
      return request.db.transact(async tx => {
        const { roomId } = request.body;
        const now = clock.now();
        if (request.caller.kind === 'tabletAdmin') {
          await spendSession(tx, request.caller);
        }
        await requireRoom(tx, roomId);
        const [{ id, roomName }] = await writeKiosks(
          tx,
          tx`
            insert into kiosks (room_id, paired_at, online_since, offline_at)
            values (${roomId}, ${new Date(now)}, ${new Date(now)},
              ${offlineTime(now)})`,
        );
        const { token } = await issueCredential(tx, {
          kind: 'kiosk',
          kioskId: id,
        });
        await audit(tx, request, 'kiosk.paired', roomName, { kioskId: id });
        return { ...(await configurationIn(tx, id)), deviceToken: token };
      });
    },
  });

  app.get('/kiosks/:id', {
    config: { access: [...READERS, 'tabletAdmin', 'kiosk'] },
    schema: {
      tags,
      summary: 'Read a kiosk with its room and settings',
      params: is.idParams,
      response: { 200: is.object(configurationFields) },
    },
    preHandler: onlyOwnKiosk,
    handler: ({ db, params }) =>
      db
        .read(sql => configurationQueries(sql, params.id))
        .then(toConfiguration),
  });

  app.patch('/kiosks/:id', {
    config: admins,
    schema: {
      tags,
      summary: 'Reassign a kiosk or change its settings',
      params: is.idParams,
      body: is.changes({ roomId: is.uuid, ...settingFields }),
      response: { 200: is.object(configurationFields) },
    },
    preHandler: onlyOwnKiosk,
    handler: request =>
      request.db.transact(async tx => {
        const { params, body } = request;
        if (body.roomId) {
          await requireRoom(tx, body.roomId);
        }
        const { id, roomName } = found(
          await reconfigureKiosks(tx, tx`id = ${params.id}`, body, clock.now()),
          'tablet',
        );
        await audit(tx, request, 'kiosk.changed', roomName, {
          kioskId: id,
          ...body,
        });
        return configurationIn(tx, id);
      }),
  });

  app.delete('/kiosks/:id', {
    config: admins,
    schema: {
      tags,
      summary: 'Unpair a kiosk',
      params: is.idParams,
      response: is.noContent,
    },
    preHandler: onlyOwnKiosk,
    async handler(request, reply) {
      await request.db.transact(async tx => {
        const { id, roomName } = found(
          await unpairKiosks(tx, tx`id = ${request.params.id}`),
          'tablet',
        );
        await audit(tx, request, 'kiosk.unpaired', roomName, { kioskId: id });
      });
      reply.code(204);
    },
  });
};
