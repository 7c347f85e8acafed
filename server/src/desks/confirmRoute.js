import { refuseDeskCode } from '@sidelight/rules';
import { tapTime } from '../platform/tapTime.js';
import { idempotencyHeaders, transactOnce } from '../platform/idempotency.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { codeRefused, isGenuine } from './deskCodes.js';
import { seenAt, selectDeskBookings } from './deskQueries.js';
import { codeFields, deskBookingSchema } from './schemas.js';

// A scan shows that its owner is in the building, so it counts only at the desk's
// site. What a kiosk queued before it was moved counts where it hung then.
const lockBooking = async (tx, id, { kind, kioskId }) =>
  found(
    await tx`
      select *, ${kind !== 'kiosk'} or exists (
        select from kiosks k join rooms r on r.id = any(k.former_room_ids || k.room_id)
        where k.id = ${kioskId} and r.site_id = booking.site_id) as is_here
      from (${selectDeskBookings(
        tx,
        tx`select * from desk_bookings where id = ${id} for no key update`,
      )}) booking`,
    'desk booking',
  );

const refusalOf = ({ status, isHere, isToday }) =>
  (status === 'released' && 'desk_released') ||
  (!isHere && 'wrong_office') ||
  (!isToday && 'not_today') ||
  (status === 'confirmed' && 'already_confirmed');

const unless = refusal => {
  if (refusal) {
    throw codeRefused(refusal);
  }
};

export const addConfirmRoute = (app, { clock, secrets }) => {
  app.post('/desk-bookings/confirm', {
    config: { access: ['kiosk', 'apiKey'] },
    schema: {
      tags: ['Desk bookings'],
      summary: 'Confirm a desk booking with its scanned QR payload',
      description:
        'A refusal is a 409 with the code wrong_office, code_expired, code_invalid, desk_released, not_today or already_confirmed.',
      headers: idempotencyHeaders,
      body: is.object(codeFields, { at: is.time }),
      response: { 200: deskBookingSchema },
    },
    handler: request =>
      transactOnce(request, async tx => {
        const { body: code, caller, tenant } = request;
        const at = tapTime(request, clock.now());
        unless(refuseDeskCode(code, { tenantId: tenant.id, at }));

        const stored = await lockBooking(tx, code.deskBookingId, caller);
        const booking = seenAt(stored, at);
        unless(
          isGenuine(secrets, stored, code)
            ? refusalOf(booking)
            : 'code_invalid',
        );

        const change = { status: 'confirmed', confirmedAt: new Date(at) };
        await tx`update desk_bookings set ${tx(change)} where id = ${
          booking.id
        }`;
        return { ...booking, ...change };
      }),
  });
};
