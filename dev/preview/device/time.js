import { onSwitch, readSwitches } from '../switches.js';

const pending = new Map();
let { clockOffsetMs } = readSwitches();

const now = () => Date.now() + clockOffsetMs;

const clear = id => {
  pending.delete(id);
  clearTimeout(id);
};

const schedule =
  repeats =>
  (callback, delay = 0) => {
    const fire = () => {
      if (repeats) {
        pending.set(id, { fire, dueAt: now() + delay });
      } else {
        clear(id);
      }
      callback();
    };
    const id = repeats ? setInterval(fire, delay) : setTimeout(fire, delay);
    pending.set(id, { fire, dueAt: now() + delay });
    return id;
  };

// Moving the clock is time passing, so the timers it jumps over fire.
onSwitch(() => {
  ({ clockOffsetMs } = readSwitches());
  for (const [id, { fire, dueAt }] of [...pending]) {
    if (pending.has(id) && dueAt <= now()) {
      fire();
    }
  }
});

export const clock = { now };

export const timers = {
  setTimeout: schedule(false),
  setInterval: schedule(true),
  clearTimeout: clear,
  clearInterval: clear,
};
