import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Refusal } from '../refusal.js';

const MAX_WAITING = 50;

/**
 * Anyone may post a SAML response, and a padded one takes most of a second to
 * refuse. So XML is read on one thread of its own, where senders take turns.
 */
export const createXmlThread = () => {
  const pool = new Piscina({
    filename: new URL('xmlWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * 60_000,
  });
  const lanes = new Map();

  const run = async (sender, ...task) => {
    const lane = lanes.get(sender) ?? { inTurn: pLimit(1), waiting: 0 };
    if (lane.waiting >= MAX_WAITING) {
      throw new Refusal(
        'rate_limited',
        'Too many sign-ins at once from this address.',
      );
    }
    lanes.set(sender, lane);
    lane.waiting += 1;
    const { value, refusal } = await lane
      .inTurn(() => pool.run(task))
      .finally(() => --lane.waiting === 0 && lanes.delete(sender));
    if (refusal) {
      throw new Refusal(...refusal);
    }
    return value;
  };

  return { run, close: () => pool.destroy() };
};
