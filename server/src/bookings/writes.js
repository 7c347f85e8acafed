import {
  BOOKING_ACTIONS,
  DAY,
  MINUTE,
  bookNow,
  findConflict,
  scheduleBooking,
  statusAt,
  toMs,
} from '@sidelight/rules';
import { mayAct, mayBook, requireReach } from '../kiosks/reach.js';
import { audit } from '../platform/audit.js';
import { Problem, found, invalid } from '../platform/problems.js';
import { tapTime } from '../platform/tapTime.js';
import { lockRoom } from '../rooms/roomQueries.js';
import { selectTouching } from './bookingQueries.js';
import { allowed } from './refusals.js';
import { releaseDue } from './release.js';
import { CANCELLED, saveBooking, toBooking } from './saveBooking.js';

const LONGEST_DAYS = 366;

// A write can come between a release's time and the sweep that records it.
const settled = async (tx, room, bookings, now) => {
  await releaseDue(tx, room, bookings, now);
  return bookings.map(other => ({ ...other, status: statusAt(other, now) }));
};

const toDraft = ({ caller, body: { at, ...fields } }) => {
  const length = toMs(fields.end) - toMs(fields.start);
  if (length <= 0 || length > LONGEST_DAYS * DAY) {
    throw invalid(`end must be after start, by ${LONGEST_DAYS} days at most.`);
  }
  const sources =
    caller.kind === 'kiosk' ? ['kiosk', 'voice'] : ['api', 'mobile'];
  const source = fields.source ?? sources[0];
  if (!sources.includes(source)) {
    throw invalid(
      `source must be ${sources.join(' or ')} for this credential.`,
    );
  }
  return {
    ...fields,
    id: fields.id?.toLowerCase(),
    title: fields.title?.trim() || 'Ad-hoc meeting',
    source,
  };
};

export const createBooking = async (tx, request, now) => {
  const { caller } = request;
  const at = tapTime(request, now);
  const draft = toDraft(request);
  const [room, [reach], touching] = await Promise.all([
    lockRoom(tx, draft.roomId),
    tx`
      select ${mayBook(tx, caller, draft.roomId)} as in_reach,
        exists (select from bookings where id = ${draft.id}) as is_repeat`,
    selectTouching(tx, draft.roomId, draft),
  ]);
  requireReach(reach);
  if (reach.isRepeat) {
    throw new Problem(409, 'conflict', 'A booking with this id exists.');
  }
  const bookings = await settled(tx, room, touching, now);
  const rule = caller.kind === 'kiosk' ? bookNow : scheduleBooking;
  const after = allowed(rule(draft, { at, bookings }));
  return saveBooking(tx, { room, after, now });
};

const lockBooking = async (tx, { caller, params: { id } }) => {
  const [room, rows] = await Promise.all([
    lockRoom(
      tx,
      tx`(select room_id from bookings where id = ${id})`,
      'booking',
    ),
    tx`
      select *, ${mayAct(tx, caller, tx`b.room_id`)} as in_reach
      from bookings b where id = ${id}`,
  ]);
  return { room, before: requireReach(found(rows, 'booking')) };
};

/** Checks in to, extends or ends a booking: `kind` names the rule. */
export const actOnBooking = kind => async (tx, request, now) => {
  const { seen, minutes = 0 } = request.body;
  const at = tapTime(request, now);
  const { room, before } = await lockBooking(tx, request);
  const touching = await selectTouching(tx, room.id, {
    start: before.start,
    end: toMs(before.end) + minutes * MINUTE,
  });
  const others = touching.filter(other => other.id !== before.id);
  const bookings = await settled(tx, room, others, now);
  const tap = { at, bookings, seen, minutes, timezone: room.timezone };
  const after = allowed(BOOKING_ACTIONS[kind](before, tap));
  if (after === before) {
    return toBooking(before);
  }
  // A meeting that already clashes in the calendar can still be extended.
  const isExclusive = !findConflict(after, bookings, now);
  return saveBooking(tx, { room, before, after, now, isExclusive });
};

export const cancelBooking = async (tx, request, now) => {
  const { room, before } = await lockBooking(tx, request);
  if (before.status === 'cancelled') {
    return toBooking(before);
  }
  const booking = await saveBooking(tx, {
    room,
    before,
    after: CANCELLED,
    now,
  });
  await audit(tx, request, 'booking.cancelled', room.name, {
    bookingId: booking.id,
    start: booking.start,
  });
  return booking;
};
