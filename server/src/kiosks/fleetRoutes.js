import {
  DAY,
  LOW_BATTERY_PCT,
  MAX_LENGTH,
  MAX_PAGE_SIZE,
} from '@sidelight/rules';
import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { counted } from '../platform/counted.js';
import {
  pageByNewest,
  pageOf,
  pageQuery,
  readCursor,
  toPage,
} from '../platform/paging.js';
import { forbidden, found, notFound } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { reconfigureKiosks, selectKiosks } from './kiosks.js';
import { diagnosticSchema, kioskFields, settingFields } from './schemas.js';

const tags = ['Kiosks'];

const listFleet = async ({ db, caller, query }, now) => {
  if (caller.pairingOnly) {
    throw forbidden('This session may only pair one tablet.');
  }
  const after = readCursor(query, 3);
  const { search = '' } = query;
  const [rows, [counts]] = await db.read(sql => [
    sql`
      select * from (
        select *, case
          when ${query.order === 'name'} or not online then 0
          when battery_pct <= ${LOW_BATTERY_PCT} or queue_size > 0 then 1
          when last_diagnostic_at > ${new Date(now - DAY)} then 2
          else 3 end as rank
        from (${selectKiosks(sql, sql`select * from kiosks`)}) fleet
        where matches(${search}, concat_ws(' ', room_name, site_name, app_version))
      ) ranked
      where ${!after} or (rank, name_order(room_name), id)
        > (${after?.[0]}::text::int, name_order(${after?.[1]}), ${
      after?.[2]
    }::uuid)
      order by rank, name_order(room_name), id limit ${query.limit + 1}`,
    sql`
      select count(*)::int as total,
        (count(*) filter (where not online))::int as offline
      from kiosks`,
  ]);
  return {
    ...toPage(rows, query, row => [row.rank, row.roomName, row.id]),
    ...counts,
  };
};

export const addFleetRoutes = (app, { clock }) => {
  app.get('/kiosks', {
    config: { access: [...READERS, 'tabletAdmin'] },
    schema: {
      tags,
      summary: 'List kiosks, problems first',
      querystring: pageQuery({
        search: is.text(MAX_LENGTH.name),
        order: {
          ...is.oneOf(['problems', 'name']),
          description:
            'To read every page, order by name: a kiosk whose health changes moves between pages.',
        },
      }),
      response: {
        200: pageOf(is.object(kioskFields), {
          total: is.integer,
          offline: is.integer,
        }),
      },
    },
    handler: request => listFleet(request, clock.now()),
  });

  app.patch('/kiosks', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Change the settings of several kiosks: all of them or none',
      body: {
        ...is.object(
          {
            ids: {
              type: 'array',
              items: is.uuid,
              minItems: 1,
              maxItems: MAX_PAGE_SIZE,
              uniqueItems: true,
            },
          },
          settingFields,
        ),
        minProperties: 2,
      },
      response: { 200: pageOf(is.object(kioskFields)) },
    },
    handler: request =>
      request.db.transact(async tx => {
        const { ids, ...changes } = request.body;
        const items = await reconfigureKiosks(
          tx,
          tx`id = any(${ids})`,
          changes,
        );
        if (items.length < ids.length) {
          throw notFound('tablet');
        }
        const target = counted(items.length, 'tablet');
        await audit(tx, request, 'kiosk.changed', target, request.body);
        return { items, nextCursor: null };
      }),
  });

  app.get('/kiosks/:id/diagnostics', {
    config: { access: READERS },
    schema: {
      tags,
      summary: "List a kiosk's diagnostic events, newest first",
      params: is.idParams,
      querystring: pageQuery(),
      response: {
        200: pageOf(
          is.object({ ...diagnosticSchema.properties, kioskId: is.uuid }),
        ),
      },
    },
    async handler(request) {
      const { id } = request.params;
      found(
        await request.db.read(sql => sql`select from kiosks where id = ${id}`),
        'tablet',
      );
      return pageByNewest(
        request,
        'at',
        sql => sql`select * from diagnostic_events where kiosk_id = ${id}`,
      );
    },
  });
};
