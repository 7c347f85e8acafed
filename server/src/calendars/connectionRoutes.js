import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import { Problem, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { selectRooms } from '../rooms/roomQueries.js';
import { saveRoom } from '../rooms/saveRoom.js';
import { toConnection } from './accounts.js';
import { MAX_CONNECTIONS } from './limits.js';
import { offeredRooms } from './offeredRooms.js';
import { accountSchema, connectionSchema, tags } from './schemas.js';

const THING = 'calendar connection';

const testQuery = is.object(
  {},
  {
    test: {
      ...is.boolean,
      description:
        "List the account's rooms first. If that fails: 424 calendar_failed, and nothing is saved.",
    },
  },
);

const shown = ({ id, provider, name, settings, roomCount }) => ({
  id,
  provider,
  name,
  roomCount,
  ...settings,
});

const insert = async (tx, row) => {
  await tx`select from tenants for no key update`;
  const existing = await tx`select from calendar_connections`;
  if (existing.length >= MAX_CONNECTIONS) {
    throw new Problem(
      409,
      'limit_reached',
      `There can be ${MAX_CONNECTIONS} calendar accounts at most.`,
    );
  }
  return tx`insert into calendar_connections ${tx(row)} returning *`;
};

const replace = async (tx, row, id) => {
  await tx`
    update calendar_rooms set due_at = linked_at, is_asked = true
    where room_id in (select id from rooms where calendar_connection_id = ${id})`;
  return tx`
    update calendar_connections set ${tx(row)}
    where id = ${id} and provider = ${row.provider} returning *`;
};

export const addConnectionRoutes = (app, context) => {
  const save = async (request, store, action) => {
    const { db, body, query, params } = request;
    const connection = toConnection(context, db.tenantId, body);
    if (query.test) {
      // A revoked key must not reach the network.
      await db.read(() => []);
      await offeredRooms(context.providerFor(connection));
    }
    return db.transact(async tx => {
      const row = { ...connection, settings: tx.json(connection.settings) };
      const saved = found(await store(tx, row, params.id), THING);
      await audit(tx, request, action, saved.name, { provider: row.provider });
      return shown(saved);
    });
  };

  app.get('/calendar-connections', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'List calendar accounts',
      querystring: pageQuery(),
      response: { 200: pageOf(connectionSchema) },
    },
    async handler(request) {
      const page = await pageByName(
        request,
        sql => sql`
          select *, (
            select count(*)::int from rooms where calendar_connection_id = c.id
          ) as room_count from calendar_connections c`,
      );
      return { ...page, items: page.items.map(shown) };
    },
  });

  app.post('/calendar-connections', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Connect a calendar account',
      querystring: testQuery,
      body: accountSchema,
      response: { 201: connectionSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return save(request, insert, 'calendar.connected');
    },
  });

  app.patch('/calendar-connections/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: "Replace a calendar account's credentials",
      description:
        'Every field is sent again, so that a stored secret never goes to a new address. The provider stays the same.',
      params: is.idParams,
      querystring: testQuery,
      body: accountSchema,
      response: { 200: connectionSchema },
    },
    handler: request => save(request, replace, 'calendar.changed'),
  });

  app.delete('/calendar-connections/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Disconnect a calendar account',
      description:
        'Its rooms are unlinked and lose the coming meetings that were read from it. The calendars are left as they are.',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      const { id } = request.params;
      await request.db.transact(async tx => {
        const rooms = await tx`
          ${selectRooms(tx)} where r.calendar_connection_id = ${id}
          order by r.id for no key update of r`;
        const changes = {
          calendarConnectionId: null,
          calendarResourceId: null,
        };
        const now = context.clock.now();
        await Promise.all(
          rooms.map(before => saveRoom(tx, { before, changes, now })),
        );
        const { name } = found(
          await tx`delete from calendar_connections where id = ${id} returning name`,
          THING,
        );
        await audit(tx, request, 'calendar.disconnected', name);
      });
      reply.code(204);
    },
  });
};
