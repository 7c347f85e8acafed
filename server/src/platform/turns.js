// Fewer costs throughput, and more makes every other request wait longer.
export const STARTS_PER_TURN = 4;
export const MOST_WAITING = 10_000;

// About as long as a request is under way.
const ACTIVE_MS = 20;

/**
 * Starts a few tasks in each turn of the event loop, shared among the keys that
 * are active, so that a flood waits behind itself. Waiting holds memory, so
 * past MOST_WAITING a task starts at once, and meets only the rate limits.
 */
export const createTurns = () => {
  const lines = new Map();
  const share = () => Math.ceil(STARTS_PER_TURN / lines.size);
  let nextTurn = null;
  let waitingCount = 0;

  const begin = (line, task) => {
    line.started += 1;
    line.startedAt = performance.now();
    nextTurn ??= setImmediate(takeTurn);
    task();
  };

  const takeTurn = () => {
    const idleSince = performance.now() - ACTIVE_MS;
    nextTurn = null;
    for (const [key, line] of lines) {
      line.started = 0;
      for (const task of line.waiting.splice(0, share())) {
        waitingCount -= 1;
        begin(line, task);
      }
      if (line.startedAt < idleSince) {
        lines.delete(key);
      }
    }
  };

  return (key, task) => {
    const line =
      lines.get(key) ?? lines.set(key, { started: 0, waiting: [] }).get(key);
    // With many keys active, tasks start together, and their reads share packets.
    const isEarly =
      line.waiting.length > 0 ||
      line.started >= share() ||
      lines.size > STARTS_PER_TURN;
    if (isEarly && waitingCount < MOST_WAITING) {
      waitingCount += 1;
      line.waiting.push(task);
      nextTurn ??= setImmediate(takeTurn);
    } else {
      begin(line, task);
    }
  };
};
