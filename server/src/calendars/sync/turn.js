import { MINUTE, dayRange, localDate, shiftDate } from '@sidelight/rules';
import { lockRoom } from '../../rooms/roomQueries.js';
import { CalendarError } from '../CalendarError.js';
import { DAYS_AHEAD, DAYS_BACK } from '../limits.js';
import { RENEW_EVERY, endLease, isLeased, renewLease } from './leases.js';
import { pull } from './pull.js';
import { push } from './push.js';

const LONGEST_TURN = 2 * MINUTE;
const KEPT_PROBLEMS = 10;

const windowAt = (now, timezone) => {
  const first = shiftDate(localDate(now, timezone), -DAYS_BACK);
  const { start, end } = dayRange(first, timezone, DAYS_BACK + 1 + DAYS_AHEAD);
  return { from: start, to: end };
};

const readThenWrite = async turn => {
  const { provider, calendar, clock } = turn;
  const window = windowAt(clock.now(), calendar.timezone);
  const read = { window, ...(await provider.read(calendar, window)) };
  const problems = read.problems.slice(0, KEPT_PROBLEMS);
  const isOwed = await turn.withRoom(async (tx, room) => {
    const now = clock.now();
    await tx`
      update calendar_rooms set read_at = ${new Date(now)}, read_error = null,
        problems = ${tx.json(problems.map(({ message }) => message))}
      where room_id = ${room.id}`;
    return pull(tx, room, read, now);
  });
  return isOwed ? push(turn, read) : {};
};

/** One claimed room's turn: read its calendar, store what changed, then push. */
export const takeTurn = async (context, db, claim, stopping) => {
  const { clock, log, providerFor } = context;
  const { signal } = stopping;

  const withRoom = work =>
    db.transact(async tx => {
      const room = await lockRoom(tx, claim.roomId);
      const leases = await tx`
        select from calendar_rooms where ${isLeased(tx, claim)}`;
      if (leases.length === 0) {
        stopping.abort();
      }
      signal.throwIfAborted();
      return work(tx, room);
    });

  const tooSlow = new CalendarError('The calendar took too long to answer.');
  const deadline = setTimeout(() => stopping.abort(tooSlow), LONGEST_TURN);
  const renewal = setInterval(async () => {
    if (!(await renewLease(db, claim).catch(() => false))) {
      stopping.abort();
    }
  }, RENEW_EVERY);

  const explain = failure => {
    if (signal.aborted && signal.reason !== tooSlow) {
      return { hasMore: true };
    }
    if (failure instanceof CalendarError) {
      return { failure, readError: failure.message };
    }
    // A refusal means that the room or its tenant went away meanwhile.
    if (!failure.status) {
      const { tenantId, roomId } = claim;
      log.error({ err: failure, tenantId, roomId }, 'calendar sync failed');
    }
    return {
      failure,
      readError: "The sync failed. The server's log says why.",
    };
  };

  let outcome;
  try {
    const { resourceId, timezone } = claim;
    outcome = await readThenWrite({
      provider: providerFor(claim),
      calendar: { resourceId, timezone, signal },
      db,
      claim,
      clock,
      withRoom,
    });
  } catch (failure) {
    outcome = explain(failure);
  }
  clearTimeout(deadline);
  clearInterval(renewal);
  await endLease(db, claim, outcome, clock.now());
};
