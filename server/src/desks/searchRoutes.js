import { MAX_LENGTH } from '@sidelight/rules';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import * as is from '../platform/schemas.js';
import { userIdOf } from './deskBookings.js';
import { matchesFilter, selectDesks, siteToday } from './deskQueries.js';
import { deskSchema } from './schemas.js';

const tags = ['Desk bookings'];
const config = { access: ['employee'] };

const siteSchema = is.object({
  id: is.uuid,
  name: is.string,
  timezone: is.string,
  today: is.date,
  isUsual: { ...is.boolean, description: 'Your latest booking is here.' },
});

export const addSearchRoutes = (app, { clock }) => {
  app.get('/desk-sites', {
    config,
    schema: {
      tags,
      summary: 'List the sites that have desks',
      querystring: pageQuery(),
      response: { 200: pageOf(siteSchema) },
    },
    handler: request =>
      pageByName(
        request,
        sql => sql`
          select s.*, ${siteToday(sql, clock.now())} as today, s.id in (
            select d.site_id from desk_bookings b join desks d on d.id = b.desk_id
            where user_id = ${userIdOf(request)} and status <> 'released'
            order by date desc limit 1) as is_usual
          from sites s where exists (select from desks where site_id = s.id)`,
      ),
  });

  app.get('/free-desks', {
    config,
    schema: {
      tags,
      summary: 'List the desks that are free on a day, by name',
      querystring: {
        ...pageQuery({
          date: is.date,
          siteId: is.uuid,
          search: is.text(MAX_LENGTH.name),
        }),
        required: ['date'],
      },
      response: { 200: pageOf(deskSchema) },
    },
    handler: request =>
      pageByName(
        request,
        sql => sql`
          ${selectDesks(sql)}
          where ${matchesFilter(sql, request.query)} and not exists (
            select from desk_bookings
            where desk_id = d.id and date = ${
              request.query.date
            } and status <> 'released')`,
      ),
  });
};
