/** A running clock that can be moved, for buildServer's `clock`. */
export const createMovableClock = () => {
  let offsetMs = 0;
  let frozenAt = null;
  return {
    now: () => (frozenAt ?? Date.now()) + offsetMs,

    advance(ms) {
      offsetMs += ms;
    },

    /** Moves to `time` and runs on from there. */
    set(time) {
      frozenAt = null;
      offsetMs = new Date(time) - Date.now();
    },

    /** Moves to `time` and stays there until it is moved again. */
    freeze(time) {
      frozenAt = new Date(time).getTime();
      offsetMs = 0;
    },
  };
};
