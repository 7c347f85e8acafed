import { setTimeout as pause } from 'node:timers/promises';
import { MAX_LENGTH } from '@sidelight/rules';
import { MANAGERS, READERS } from '../platform/access.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { statusSchema, tags } from './schemas.js';
import { isStale } from './staleness.js';

const LONGEST_WAIT = 20_000;

const selectStatuses = (sql, now) => sql`
  select *, is_stale or read_error is not null or push_error is not null
    or problems <> '[]' as needs_attention
  from (
    select r.id, r.name, r.calendar_connection_id, r.calendar_resource_id,
      read_at as last_sync_at, read_error, problems, wait_until,
      ${isStale(sql, now)} as is_stale,
      (select min(push_error) from calendar_links
       where room_id = r.id and pending is not null) as push_error
    from calendar_rooms join rooms r on r.id = room_id
  ) status`;

export const addStatusRoutes = (app, { clock, engine, asTenant }) => {
  app.get('/calendar-rooms', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'List linked rooms with the state of their sync',
      querystring: pageQuery({
        search: is.text(MAX_LENGTH.name),
        only: is.oneOf(['attention', 'stale']),
      }),
      response: { 200: pageOf(statusSchema) },
    },
    handler(request) {
      const { search = '', only } = request.query;
      return pageByName(
        request,
        sql => sql`
          select * from (${selectStatuses(sql, clock.now())}) room
          where (${only !== 'attention'} or needs_attention)
            and (${only !== 'stale'} or is_stale)
            and matches(${search}, name)`,
      );
    },
  });

  app.post('/rooms/:id/calendar-sync', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: "Read and write a room's calendar now",
      description:
        'Answers when that is done, or at once while the calendar has asked for a pause.',
      params: is.idParams,
      response: { 200: statusSchema },
    },
    async handler({ db, params: { id } }) {
      const readStatus = async () =>
        found(
          await db.read(
            sql => sql`${selectStatuses(sql, clock.now())} where id = ${id}`,
          ),
          'linked room',
        );
      // A turn that is under way may have read too early, so it is waited out.
      const began = performance.now();
      for (let waited = 0; waited < LONGEST_WAIT; ) {
        const { waitUntil } = await readStatus();
        if (
          waitUntil > clock.now() ||
          (await engine.trySync(asTenant(db.tenantId), id))
        ) {
          break;
        }
        await pause(10 + waited / 4);
        waited = performance.now() - began;
      }
      return readStatus();
    },
  });
};
