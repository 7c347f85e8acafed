import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';

/** The whole seconds left of `seconds`, counted from mounting; then `onDone` runs once. */
export const useCountdown = (seconds, onDone) => {
  const { timers } = useDevice();
  const [left, setLeft] = useState(seconds);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const ticks = timers.setInterval(
      () => setLeft(before => Math.max(before - 1, 1)),
      1000,
    );
    const end = timers.setTimeout(() => finish(), seconds * 1000);
    return () => {
      timers.clearInterval(ticks);
      timers.clearTimeout(end);
    };
  }, [timers, seconds]);

  return left;
};
