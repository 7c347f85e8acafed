import { setTimeout } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, for work done in the background. */
export const eventually = async (check, deadline = Date.now() + 40_000) => {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > deadline) {
      throw error;
    }
    await setTimeout(25);
    return eventually(check, deadline);
  }
};
