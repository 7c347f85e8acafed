/**
 * Work that never runs twice at once. `work` may resolve to the number of ms
 * after which to run again; a `run` asked for meanwhile follows at once.
 */
export const createTask = ({ device: { timers }, signal }, work) => {
  let isRunning = false;
  let isWanted = false;
  let timer;

  const runAfter = ms => {
    timers.clearTimeout(timer);
    if (!signal.aborted) {
      timer = timers.setTimeout(run, ms);
    }
  };

  async function run() {
    isWanted = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isWanted && !signal.aborted) {
        isWanted = false;
        timers.clearTimeout(timer);
        const delay = await work();
        if (delay !== undefined) {
          runAfter(delay);
        }
      }
    } finally {
      isRunning = false;
    }
  }

  signal.addEventListener('abort', () => timers.clearTimeout(timer));

  return { run, runAfter };
};
