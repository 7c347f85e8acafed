import { isBooking } from './bookingService';

const onBooking =
  verb =>
  ({ bookingId, ...body }) => ({
    path: `/bookings/${bookingId}/${verb}`,
    body,
    accepts: answer => isBooking(answer) && answer.id === bookingId,
  });

const REQUESTS = {
  create: draft => ({
    path: '/bookings',
    body: draft,
    accepts: answer => isBooking(answer) && answer.id === draft.id,
  }),
  checkIn: onBooking('checkin'),
  extend: onBooking('extend'),
  end: onBooking('end'),
  deskConfirm: code => ({
    path: '/desk-bookings/confirm',
    body: code,
    accepts: answer => answer.status === 'confirmed',
  }),
};

export const ACTION_KINDS = Object.keys(REQUESTS);

/** Sends a queued action. However often it is sent, it has one effect. */
export const sendAction = (api, { localId, kind, payload, createdAt }) => {
  const { path, body, accepts } = REQUESTS[kind](payload);
  return api.post(
    path,
    { ...body, at: createdAt },
    { headers: { 'Idempotency-Key': localId }, accepts },
  );
};
