import { hash } from 'node:crypto';
import { DESK_DAYS_AHEAD, localDate, shiftDate } from '@sidelight/rules';
import { Problem, found, invalid } from '../platform/problems.js';
import { seenAt, selectDeskBookings, selectDesks } from './deskQueries.js';

/** The same for a person at each sign-in, and different at each tenant. */
export const userIdOf = ({ tenant, caller }) =>
  hash(
    'sha256',
    JSON.stringify([tenant.id, caller.issuer, caller.subject]),
  ).slice(0, 32);

/** The condition for the booking in a request's address. Another person's is not found. */
export const isOwnBooking = (sql, request) =>
  sql`id = ${request.params.id} and user_id = ${userIdOf(request)}`;

const explainClash = async (tx, desk, { userId, date }) => {
  const [own] = await selectDeskBookings(
    tx,
    tx`select * from desk_bookings
       where user_id = ${userId} and date = ${date} and status <> 'released'`,
  );
  return own
    ? new Problem(
        409,
        'already_booked',
        `You already have ${own.deskName} on that day.`,
      )
    : new Problem(409, 'conflict', `${desk.name} is taken on that day.`);
};

export const bookDesk = async (tx, booking, now) => {
  const desk = found(
    await tx`${selectDesks(tx)} where d.id = ${
      booking.deskId
    } for key share of d`,
    'desk',
  );
  const first = localDate(now, desk.timezone);
  const last = shiftDate(first, DESK_DAYS_AHEAD);
  if (booking.date < first || booking.date > last) {
    throw invalid(`date must be from ${first} to ${last}.`);
  }
  const [saved] = await selectDeskBookings(
    tx,
    tx`insert into desk_bookings
      ${tx(booking)} on conflict do nothing returning *`,
  );
  if (!saved) {
    throw await explainClash(tx, desk, booking);
  }
  return seenAt(saved, now);
};

export const releaseDesk = async (tx, request, now) => {
  const rows = await selectDeskBookings(
    tx,
    tx`update desk_bookings set status = 'released'
       where ${isOwnBooking(tx, request)} returning *`,
  );
  return seenAt(found(rows, 'desk booking'), now);
};
