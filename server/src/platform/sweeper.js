import pLimit from 'p-limit';
import { DAY, HOUR } from '@sidelight/rules';

const TICK = 1000;
const TENANTS_AT_ONCE = 16;
const DOWNTIME_AFTER = 30_000;

/** The sweep that deletes a table's rows `days` after their `column`. */
export const retentionSweep = ({ days, realTime, ...due }) => ({
  every: HOUR,
  due,
  dueBy: now => (realTime ? Date.now() : now) - days * DAY,
  run: (db, time) =>
    db.transact(
      tx => tx`
        delete from ${tx(due.table)}
        where ${tx(due.column)} <= ${new Date(time)}
          and ${tx.unsafe(due.where ?? 'true')}`,
    ),
});

/**
 * Runs each sweep for the tenants that have work due. A tenant that is still
 * busy is passed over, and holds up no other.
 */
export const createSweeper = ({ acrossTenants, context }, declared) => {
  const { clock, asTenant, log } = context;
  const sweeps = declared.map(sweep => ({
    every: 0,
    dueBy: now => now,
    ...sweep,
    lastRun: -Infinity,
    limit: pLimit(TENANTS_AT_ONCE),
    running: new Map(),
  }));
  let timer;
  let looking = null;
  let lastContact = -Infinity;
  let upSince;

  const begin = async sweep => {
    const time = sweep.dueBy(clock.now());
    const tenantIds = await acrossTenants.tenantsDue(sweep.due, time);
    sweep.lastRun = performance.now();
    for (const tenantId of tenantIds.filter(id => !sweep.running.has(id))) {
      const work = sweep
        .limit(() => sweep.run(asTenant(tenantId), time, { upSince }))
        .catch(err => log.error({ err, tenantId }, 'sweep failed'))
        .finally(() => sweep.running.delete(tenantId));
      sweep.running.set(tenantId, work);
    }
  };

  const look = async chosen => {
    await acrossTenants.unlockAbandonedJobs();
    const wasDown = performance.now() - lastContact > DOWNTIME_AFTER;
    upSince = wasDown ? clock.now() : Math.min(upSince, clock.now());
    lastContact = performance.now();
    await Promise.all(chosen.map(begin));
  };

  const tick = () => {
    looking ??= look(
      sweeps.filter(sweep => performance.now() - sweep.lastRun >= sweep.every),
    )
      .catch(err => log.error({ err }, 'could not look for due work'))
      .finally(() => {
        looking = null;
      });
    return looking;
  };

  const settle = async () => {
    await looking;
    await Promise.all(sweeps.flatMap(sweep => [...sweep.running.values()]));
  };

  return {
    start() {
      timer = setInterval(tick, TICK);
      return tick();
    },

    /** Runs every sweep now, and waits for all of them. */
    async runAll() {
      await settle();
      await look(sweeps);
      await settle();
    },

    stop() {
      clearInterval(timer);
      return settle();
    },
  };
};
