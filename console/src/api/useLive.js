import { useThrottledCallback } from '@mantine/hooks';
import { useEffect, useEffectEvent, useState } from 'react';
import { openLiveSocket } from './liveSocket.js';
import { queryClient } from './queryClient.js';

const THROTTLE_MS = 1500;

/**
 * Reads `path` again whenever a live event passes `concerns`, and after any
 * gap. Returns the connection's state: connecting, live or reconnecting.
 */
export const useLive = (path, concerns) => {
  const [state, setState] = useState('connecting');

  const refresh = useThrottledCallback(async () => {
    const filter = { queryKey: [path] };
    const read = () =>
      queryClient.invalidateQueries(filter, { cancelRefetch: false });
    // A read under way may predate the event, and cancelling it would starve a
    // slow connection in a busy fleet.
    if (queryClient.isFetching(filter)) {
      await read();
    }
    await read();
  }, THROTTLE_MS);

  const onMessage = useEffectEvent(message => {
    setState('live');
    if (['ready', 'resync'].includes(message.type) || concerns(message)) {
      refresh();
    }
  });
  // Each failed attempt doubles as a poll, and finds an ended session.
  const onDown = useEffectEvent(() => {
    setState('reconnecting');
    refresh();
  });

  useEffect(
    () =>
      openLiveSocket({
        onMessage: message => onMessage(message),
        onDown: () => onDown(),
      }),
    [],
  );

  return state;
};
