import { reconfigureKiosks } from '../kiosks/kiosks.js';
import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import { Problem, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { explainTakenName } from '../platform/takenNames.js';
import { readZone } from './zones.js';

const tags = ['Sites'];
const fields = { name: is.name, timezone: is.text(64) };
const siteSchema = is.object({ id: is.uuid, tenantId: is.uuid, ...fields });

const toRow = ({ name, timezone }) => ({
  ...(name !== undefined && { name: name.trim() }),
  ...(timezone !== undefined && { timezone: readZone(timezone) }),
});

const inUse = detail => new Problem(409, 'in_use', detail);

export const addSiteRoutes = app => {
  app.get('/sites', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'List sites by name',
      querystring: pageQuery(),
      response: {
        200: pageOf(
          is.object({ ...siteSchema.properties, roomCount: is.integer }),
        ),
      },
    },
    handler: request =>
      pageByName(
        request,
        sql => sql`
          select *, (select count(*)::int from rooms where site_id = s.id) as room_count
          from sites s`,
      ),
  });

  app.post('/sites', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Add a site',
      body: is.object(fields),
      response: { 201: siteSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return request.db.transact(async tx => {
        const [site] = await tx`
          insert into sites ${tx(toRow(request.body))}
          returning *`.catch(explainTakenName);
        await audit(tx, request, 'site.created', site.name, request.body);
        return site;
      });
    },
  });

  app.patch('/sites/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Change a site',
      params: is.idParams,
      body: is.changes(fields),
      response: { 200: siteSchema },
    },
    handler: request =>
      request.db.transact(async tx => {
        const rows = await tx`
          update sites set ${tx(toRow(request.body))}
          where id = ${request.params.id} returning *`.catch(explainTakenName);
        const site = found(rows, 'site');
        await reconfigureKiosks(
          tx,
          tx`room_id in (select id from rooms where site_id = ${site.id})`,
        );
        await audit(tx, request, 'site.changed', site.name, request.body);
        return site;
      }),
  });

  app.delete('/sites/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Delete an empty site',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      await request.db.transact(async tx => {
        const all = await tx`select from sites order by id for no key update`;
        const rows = await tx`
          delete from sites where id = ${request.params.id}
          returning name`.catch(error => {
          throw ['23503', '23001'].includes(error.code)
            ? inUse("Move or delete this site's rooms and desks first.")
            : error;
        });
        const site = found(rows, 'site');
        if (all.length === 1) {
          throw inUse('An organisation needs at least one site.');
        }
        await audit(tx, request, 'site.deleted', site.name);
      });
      reply.code(204);
    },
  });
};
