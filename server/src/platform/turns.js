// Fewer costs throughput, and more makes every other request wait longer.
export const STARTS_PER_TURN = 4;
export const LONGEST_LINE = 10_000;

// About as long as a request is under way.
const ACTIVE_MS = 20;

/**
 * Starts a few tasks in each turn of the event loop, shared among the keys that
 * are active, so that a flood waits behind itself. Past the longest line a task
 * starts at once: waiting holds memory, and the rate limits refuse it.
 */
export const createTurns = () => {
  const lines = new Map();
  const share = () => Math.ceil(STARTS_PER_TURN / lines.size);
  let nextTurn = null;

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
      line.waiting.splice(0, share()).forEach(task => begin(line, task));
      if (line.startedAt < idleSince) {
        lines.delete(key);
      }
    }
  };

  return (key, task) => {
    const line =
      lines.get(key) ?? lines.set(key, { started: 0, waiting: [] }).get(key);
    const { length } = line.waiting;
    if (length > 0 ? length < LONGEST_LINE : line.started >= share()) {
      line.waiting.push(task);
    } else {
      begin(line, task);
    }
  };
};
