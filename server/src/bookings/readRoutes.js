import { MAX_PAGE_SIZE } from '@sidelight/rules';
import { mayRead, requireReach } from '../kiosks/reach.js';
import { READERS } from '../platform/access.js';
import { pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { createDayView } from './dayView.js';
import { bookingSchema } from './schemas.js';
import { shownTo } from './shownTo.js';

const tags = ['Bookings'];
const config = { access: [...READERS, 'kiosk'] };

export const addReadRoutes = (app, { clock }) => {
  app.get('/rooms/:id/bookings', {
    config,
    schema: {
      tags,
      summary: "List the bookings that touch a room's days",
      description:
        "Days run from midnight to midnight at the room's site, and start today unless a date is given. Cancelled bookings are left out.",
      params: is.idParams,
      querystring: pageQuery(
        {
          date: is.date,
          days: { ...is.integer, minimum: 1, maximum: 31, default: 1 },
        },
        MAX_PAGE_SIZE,
      ),
      response: { 200: pageOf(bookingSchema) },
    },
    handler: createDayView(clock),
  });

  app.get('/bookings/:id', {
    config,
    schema: {
      tags,
      summary: 'Read a booking',
      params: is.idParams,
      response: { 200: bookingSchema },
    },
    async handler({ db, caller, params }) {
      const rows = await db.read(
        sql => sql`
          select *, ${mayRead(sql, caller, sql`b.room_id`)} as in_reach
          from bookings b where id = ${params.id}`,
      );
      return shownTo(caller)(requireReach(found(rows, 'booking')));
    },
  });
};
