const TICK_MS = 1000;
const JUMP_MS = 5000;

/**
 * The server read its clock between our two readings. The offset moves only as
 * far as that requires, so a slow reply does not set the clock back.
 */
export const correctOffset = (offset, { sentAt, serverTime, answeredAt }) =>
  Math.max(Math.min(offset, serverTime - sentAt), serverTime - answeredAt);

/** The tablet's clock, corrected by the offset last seen from the server. */
export const createClock = ({ device, store }) => {
  const listeners = new Set();
  let timer;

  const now = () => device.clock.now() + store.getState().sync.clockOffset;

  // A timer set for the next change would miss someone setting the clock.
  const tick = (before = device.clock.now()) => {
    const reading = device.clock.now();
    timer = device.timers.setTimeout(
      () => tick(reading),
      TICK_MS - (now() % TICK_MS),
    );
    const hasJumped = Math.abs(reading - before) > JUMP_MS;
    listeners.forEach(listener => listener({ hasJumped }));
  };

  return {
    now,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start: () => tick(),
    stop: () => device.timers.clearTimeout(timer),
  };
};
