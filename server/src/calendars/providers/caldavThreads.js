import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { CalendarError } from '../CalendarError.js';

const THREADS = 2;
const LONGEST_TASK = 20_000;

/**
 * A CalDAV server is the tenant's own, and its answer can take seconds to read.
 * That happens off the event loop, on one thread at a time for each tenant.
 */
export const createCaldavThreads = () => {
  const pool = new Piscina({
    filename: new URL('caldavWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 120_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  const whenFree = pLimit(THREADS);
  const lanes = new Map();

  const run = async task => {
    const { value, refusal } = await pool
      .run(task, { signal: AbortSignal.timeout(LONGEST_TASK) })
      .catch(cause => {
        throw new CalendarError('The calendar is too large to read.', {
          cause,
        });
      });
    if (refusal) {
      throw new CalendarError(refusal);
    }
    return value;
  };

  return {
    /** Gives `onThread(task, input)`, for a task of caldavWorker.js. */
    forTenant(tenantId) {
      const lane = lanes.get(tenantId) ?? pLimit(1);
      lanes.set(tenantId, lane);
      return (...task) => lane(whenFree, run, task);
    },
    close: () => pool.destroy(),
  };
};
