import { setImmediate } from 'node:timers/promises';

/**
 * Simulated time, which the server's clock follows. It stands still while real
 * work, such as a request to the server, is under way.
 */
export const createTimeline = (serverClock, start) => {
  const events = new Map();
  const underWay = new Set();
  let now = start;
  let lastId = 0;
  serverClock.freeze(now);

  const add = (run, ms, every) => {
    events.set(++lastId, { id: lastId, at: now + Math.ceil(ms), run, every });
    return lastId;
  };
  const remove = id => events.delete(id);

  const settle = async () => {
    do {
      await Promise.allSettled(underWay);
      await setImmediate();
    } while (underWay.size > 0);
  };

  const firstDue = limit => {
    let first = null;
    for (const event of events.values()) {
      if (event.at <= limit && (!first || event.at < first.at)) {
        first = event;
      }
    }
    return first;
  };

  const moveTo = time => {
    now = time;
    serverClock.freeze(now);
  };

  return {
    now: () => now,
    sleep: ms => new Promise(resolve => add(resolve, ms)),

    timers: {
      setTimeout: (run, ms) => add(run, ms),
      setInterval: (run, ms) => add(run, ms, ms),
      clearTimeout: remove,
      clearInterval: remove,
    },

    standStillFor(work) {
      underWay.add(work);
      return work.finally(() => underWay.delete(work));
    },

    async pass(ms) {
      const end = now + ms;
      await settle();
      for (let event; (event = firstDue(end)); await settle()) {
        moveTo(event.at);
        if (event.every) {
          event.at += event.every;
        } else {
          remove(event.id);
        }
        event.run();
      }
      moveTo(end);
    },
  };
};
