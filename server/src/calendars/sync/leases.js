// A room has one turn at a time across all processes, so a read can never be
// older than a write. A lease runs on the database's clock, and a killed
// process's lapses within seconds.
import { randomUUID } from 'node:crypto';

const PERIOD = 50_000;
export const RENEW_EVERY = 3000;
export const IS_UNLEASED = 'leased_until < now()';

const leaseEnd = sql => sql`now() + interval '10 seconds'`;

export const isLeased = (sql, { roomId, lease }) =>
  sql`room_id = ${roomId} and lease = ${lease}`;

/** Takes the given room, or else the one longest due. */
export const claimRoom = (db, now, roomId) =>
  db.transact(async tx => {
    const at = new Date(now);
    const [claim] = await tx`
      with chosen as materialized (
        select room_id from calendar_rooms
        where ${roomId ? tx`room_id = ${roomId}` : tx`due_at <= ${at}`}
          and ${tx.unsafe(IS_UNLEASED)} and coalesce(wait_until <= ${at}, true)
        order by due_at limit 1 for no key update skip locked
      ), claimed as (
        update calendar_rooms set
          lease = ${randomUUID()}, leased_until = ${leaseEnd(
      tx,
    )}, is_asked = false,
          resumed_at = case when database_run <> database_run() then ${at} else resumed_at end,
          database_run = database_run()
        where room_id = (select room_id from chosen)
        returning room_id, lease, failures, resumed_at
      )
      select claimed.*, r.calendar_resource_id as resource_id, s.timezone,
        c.tenant_id, c.provider, c.settings, c.sealed_secret,
        exists (select from calendar_links where room_id = r.id and pending is not null) as is_owed
      from claimed
      join rooms r on r.id = claimed.room_id
      join sites s on s.id = r.site_id
      join calendar_connections c on c.id = r.calendar_connection_id`;
    return claim && { ...claim, claimedAt: now };
  });

/** Answers whether the lease is still this claim's. */
export const renewLease = async (db, claim) => {
  const { count } = await db.transact(
    tx => tx`
      update calendar_rooms set leased_until = ${leaseEnd(tx)}
      where ${isLeased(tx, claim)}`,
  );
  return count > 0;
};

/** Each room has its own moment in the period, which spreads the reads. */
const nextRead = ({ roomId, claimedAt }) =>
  claimedAt + PERIOD - ((claimedAt + parseInt(roomId, 16)) % PERIOD);

export const endLease = (db, claim, { failure, readError, hasMore }, now) => {
  // Only a waiting change is worth troubling a failing calendar sooner.
  const pause = failure && claim.isOwed ? 1000 * 2 ** claim.failures : Infinity;
  const dueAt = new Date(
    hasMore ? now : Math.min(nextRead(claim), now + pause),
  );
  const wait = failure?.retryAfterMs;
  return db.transact(
    tx => tx`
      update calendar_rooms set
        lease = null, leased_until = 'epoch',
        due_at = case when is_asked then due_at else ${dueAt} end,
        wait_until = ${wait ? new Date(now + wait) : null},
        failures = ${failure && claim.isOwed ? claim.failures + 1 : 0},
        read_error = coalesce(${readError}, read_error)
      where ${isLeased(tx, claim)}`,
  );
};
