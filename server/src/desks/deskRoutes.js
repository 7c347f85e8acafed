import { MAX_LENGTH, localDate } from '@sidelight/rules';
import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { counted } from '../platform/counted.js';
import { idempotencyHeaders, transactOnce } from '../platform/idempotency.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import { Problem, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import {
  lockDesk,
  matchesFilter,
  selectDesks,
  siteToday,
} from './deskQueries.js';
import { saveDesk } from './saveDesk.js';
import {
  deskSchema,
  optionalDeskFields,
  requiredDeskFields,
} from './schemas.js';

const tags = ['Desks'];

const requireUnbooked = async (tx, desk, now) => {
  const [use] = await tx`
    select count(*)::int as future_bookings from desk_bookings
    where desk_id = ${desk.id} and status <> 'released'
      and date >= ${localDate(now, desk.timezone)}`;
  if (use.futureBookings > 0) {
    const bookings = counted(use.futureBookings, 'booking');
    const detail = `${desk.name} has ${bookings} from today on.`;
    throw new Problem(409, 'in_use', detail, use);
  }
};

export const addDeskRoutes = (app, { clock }) => {
  const save = (request, action) =>
    transactOnce(request, async tx => {
      const { id } = request.params;
      const before = id && (await lockDesk(tx, id));
      // A taken name must leave the transaction able to record that answer.
      const desk = await tx.savepoint(inner =>
        saveDesk(inner, { before, changes: request.body }),
      );
      await audit(tx, request, action, desk.name, request.body);
      return desk;
    });

  app.get('/desks', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'List desks by name',
      querystring: pageQuery({
        siteId: is.uuid,
        search: is.text(MAX_LENGTH.name),
      }),
      response: {
        200: pageOf(
          is.object({
            ...deskSchema.properties,
            today: is.oneOf(['free', 'booked', 'confirmed']),
          }),
        ),
      },
    },
    handler: request =>
      pageByName(
        request,
        sql => sql`
          select desk.*, coalesce((
            select status from desk_bookings
            where desk_id = desk.id and status <> 'released'
              and date = ${siteToday(sql, clock.now())}), 'free') as today
          from (${selectDesks(sql)}
            where ${matchesFilter(sql, request.query)}) desk`,
      ),
  });

  app.post('/desks', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Add a desk',
      headers: idempotencyHeaders,
      body: is.object(requiredDeskFields, optionalDeskFields),
      response: { 201: deskSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return save(request, 'desk.created');
    },
  });

  app.get('/desks/:id', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'Read a desk',
      params: is.idParams,
      response: { 200: deskSchema },
    },
    handler: async ({ db, params }) =>
      found(
        await db.read(
          sql => sql`${selectDesks(sql)} where d.id = ${params.id}`,
        ),
        'desk',
      ),
  });

  app.patch('/desks/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Change a desk',
      headers: idempotencyHeaders,
      params: is.idParams,
      body: is.changes({ ...requiredDeskFields, ...optionalDeskFields }),
      response: { 200: deskSchema },
    },
    handler: request => save(request, 'desk.changed'),
  });

  app.delete('/desks/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Delete a desk',
      description:
        'A desk that is booked from today on answers 409 in_use. With force=true its bookings are deleted too.',
      headers: idempotencyHeaders,
      params: is.idParams,
      querystring: is.object({}, { force: is.boolean }),
      response: is.noContent,
    },
    async handler(request, reply) {
      await transactOnce(request, async tx => {
        const desk = await lockDesk(tx, request.params.id);
        if (!request.query.force) {
          await requireUnbooked(tx, desk, clock.now());
        }
        await tx`delete from desks where id = ${desk.id}`;
        await audit(tx, request, 'desk.deleted', desk.name);
      });
      reply.code(204);
    },
  });
};
