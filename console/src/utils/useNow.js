import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_MS = 15_000;

/** The time, with a new render often enough for anything shown in minutes. */
export const useNow = () => {
  const [, setTicks] = useState(0);
  useInterval(() => setTicks(ticks => ticks + 1), TICK_MS, {
    autoInvoke: true,
  });
  return Date.now();
};
