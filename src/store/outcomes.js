const PATIENCE_MS = 5000;

export const PENDING = { status: 'pending' };

/** Lets whoever queued an action wait a moment for the server's answer. */
export const createOutcomes = timers => {
  const waiting = new Map();
  const lateListeners = new Map();

  /** Returns whether the caller took it upon itself to show this outcome. */
  const settle = (localId, outcome) => {
    const waiter = waiting.get(localId);
    const onLateAnswer = lateListeners.get(localId);
    if (outcome !== PENDING) {
      lateListeners.delete(localId);
    }
    if (!waiter) {
      onLateAnswer?.(outcome);
      return false;
    }
    waiting.delete(localId);
    timers.clearTimeout(waiter.timer);
    waiter.resolve(outcome);
    return waiter.quiet;
  };

  return {
    settle,

    expect(localId, { quiet = false } = {}) {
      if (!waiting.has(localId)) {
        const giveUp = () => settle(localId, PENDING);
        const waiter = { quiet, timer: timers.setTimeout(giveUp, PATIENCE_MS) };
        waiter.promise = new Promise(resolve => {
          waiter.resolve = resolve;
        });
        waiting.set(localId, waiter);
      }
      return waiting.get(localId).promise;
    },

    onLateAnswer: (localId, listener) => lateListeners.set(localId, listener),

    stopWaiting: () => [...waiting.keys()].forEach(id => settle(id, PENDING)),
  };
};
