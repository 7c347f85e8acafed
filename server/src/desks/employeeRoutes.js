import { idempotencyHeaders, transactOnce } from '../platform/idempotency.js';
import { pageOf, pageQuery, readCursor, toPage } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import {
  bookDesk,
  isOwnBooking,
  releaseDesk,
  userIdOf,
} from './deskBookings.js';
import { codeRefused, issueCode } from './deskCodes.js';
import { seenAt, selectDeskBookings, siteToday } from './deskQueries.js';
import { codeFields, deskBookingSchema } from './schemas.js';

const tags = ['Desk bookings'];
const config = { access: ['employee'] };

export const addEmployeeRoutes = (app, { clock, secrets }) => {
  app.get('/desk-bookings', {
    config,
    schema: {
      tags,
      summary: 'List your desk bookings from today on, by date',
      querystring: pageQuery(),
      response: { 200: pageOf(deskBookingSchema) },
    },
    async handler(request) {
      const { db, query } = request;
      const now = clock.now();
      const after = readCursor(query, 1)?.[0];
      const rows = await db.read(sql => {
        const own = sql`
          select * from desk_bookings
          where user_id = ${userIdOf(request)} and status <> 'released'
            and (${!after} or date > ${after}::text::date)`;
        return sql`
          ${selectDeskBookings(sql, own)}
          where date >= ${siteToday(sql, now)}
          order by date limit ${query.limit + 1}`;
      });
      return toPage(
        rows.map(booking => seenAt(booking, now)),
        query,
        booking => [booking.date],
      );
    },
  });

  app.post('/desk-bookings', {
    config,
    schema: {
      tags,
      summary: 'Book a desk for a day',
      description:
        'Answers 409 conflict if the desk is taken, and 409 already_booked if you have a desk that day.',
      headers: idempotencyHeaders,
      body: is.object({ deskId: is.uuid, date: is.date }),
      response: { 201: deskBookingSchema },
    },
    handler(request, reply) {
      const booking = { ...request.body, userId: userIdOf(request) };
      reply.code(201);
      return transactOnce(request, tx => bookDesk(tx, booking, clock.now()));
    },
  });

  app.delete('/desk-bookings/:id', {
    config,
    schema: {
      tags,
      summary: 'Cancel your desk booking, which releases the desk',
      headers: idempotencyHeaders,
      params: is.idParams,
      response: { 200: deskBookingSchema },
    },
    handler: request =>
      transactOnce(request, tx => releaseDesk(tx, request, clock.now())),
  });

  app.get('/desk-bookings/:id/code', {
    config,
    schema: {
      tags,
      summary: 'Get a fresh QR payload for your desk booking',
      description:
        'Draw the answer, as JSON text, in a QR code. It lasts 60 seconds.',
      params: is.idParams,
      response: { 200: is.object(codeFields) },
    },
    async handler(request) {
      const rows = await request.db.read(
        sql =>
          sql`select * from desk_bookings where ${isOwnBooking(sql, request)}`,
      );
      const booking = found(rows, 'desk booking');
      if (booking.status === 'released') {
        throw codeRefused('desk_released');
      }
      return issueCode(secrets, booking, clock.now());
    },
  });
};
