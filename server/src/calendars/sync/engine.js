import { claimRoom } from './leases.js';
import { takeTurn } from './turn.js';

const ROOMS_AT_ONCE = 20;

/**
 * Gives rooms their turns. Each tenant has workers of its own, which hold no
 * job slot or connection while they wait, so a calendar that hangs delays no
 * other tenant.
 */
export const createEngine = context => {
  const { clock, log } = context;
  const workerCounts = new Map();
  const turns = new Map();
  let isStopped = false;

  const countWorker = ({ tenantId }, change) =>
    workerCounts.set(tenantId, (workerCounts.get(tenantId) ?? 0) + change);

  /** Answers whether there was a turn to take. */
  const tryTurn = (db, { roomId, onClaim }) => {
    const stopping = new AbortController();
    const turn = claimRoom(db, clock.now(), roomId).then(async claim => {
      if (claim) {
        onClaim?.();
        await takeTurn(context, db, claim, stopping);
      }
      return Boolean(claim);
    });
    turns.set(stopping, turn);
    return turn.finally(() => turns.delete(stopping));
  };

  const work = async db => {
    countWorker(db, 1);
    try {
      let mayBeMore = true;
      while (mayBeMore && !isStopped) {
        mayBeMore = await tryTurn(db, { onClaim: () => wake(db) });
      }
    } catch (err) {
      log.warn({ err, tenantId: db.tenantId }, 'calendar sync interrupted');
    }
    countWorker(db, -1);
  };

  /** Starts on a tenant's due rooms, and does not wait for them. */
  const wake = db => {
    if (!(workerCounts.get(db.tenantId) >= ROOMS_AT_ONCE)) {
      work(db);
    }
  };

  return {
    wake,
    trySync: (db, roomId) => tryTurn(db, { roomId }),
    stop() {
      isStopped = true;
      [...turns.keys()].forEach(stopping => stopping.abort());
      return Promise.allSettled(turns.values());
    },
  };
};
