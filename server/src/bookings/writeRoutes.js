import { EXTEND_MINUTES, MAX_LENGTH } from '@sidelight/rules';
import { MANAGERS } from '../platform/access.js';
import { idempotencyHeaders, transactOnce } from '../platform/idempotency.js';
import * as is from '../platform/schemas.js';
import { bookingSchema } from './schemas.js';
import { shownTo } from './shownTo.js';
import { actOnBooking, cancelBooking, createBooking } from './writes.js';

const at = {
  ...is.time,
  description: 'When it was tapped. Honoured only from kiosks.',
};
const seen = {
  ...is.object({ start: is.time, end: is.time }),
  description: 'The times last shown. If they differ now: 409 changed.',
};

const ACTIONS = [
  { kind: 'checkIn', path: 'checkin', summary: 'Check in to a meeting' },
  {
    kind: 'extend',
    path: 'extend',
    summary: 'Extend a running meeting',
    fields: { minutes: { ...is.integer, enum: EXTEND_MINUTES } },
  },
  { kind: 'end', path: 'end', summary: 'End a meeting now' },
];

export const addWriteRoutes = (app, { clock }) => {
  const route = (
    write,
    { access = [...MANAGERS, 'kiosk'], status = 200, ...schema },
  ) => ({
    config: { access },
    schema: {
      tags: ['Bookings'],
      headers: idempotencyHeaders,
      response: { [status]: bookingSchema },
      ...schema,
    },
    async handler(request, reply) {
      const booking = await transactOnce(request, tx =>
        write(tx, request, clock.now()),
      );
      reply.code(status);
      return shownTo(request.caller)(booking);
    },
  });

  app.post(
    '/bookings',
    route(createBooking, {
      summary: 'Book a room',
      status: 201,
      body: is.object(
        { roomId: is.uuid, start: is.time, end: is.time },
        {
          id: is.uuid,
          title: is.text(MAX_LENGTH.title),
          organiserName: is.text(MAX_LENGTH.organiserName),
          isPrivate: is.boolean,
          joinUrl: is.orNull(is.webLink),
          source: is.oneOf(['api', 'mobile', 'kiosk', 'voice']),
          at,
        },
      ),
    }),
  );

  for (const { kind, path, summary, fields = {} } of ACTIONS) {
    app.post(
      `/bookings/:id/${path}`,
      route(actOnBooking(kind), {
        summary,
        params: is.idParams,
        body: is.object(fields, { at, seen }),
      }),
    );
  }

  app.delete(
    '/bookings/:id',
    route(cancelBooking, {
      summary: 'Cancel a booking',
      access: MANAGERS,
      params: is.idParams,
    }),
  );
};
