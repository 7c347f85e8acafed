import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { openLiveSocket } from '../services/liveSocket';
import { useKiosk } from './useKiosk';

/** Follows the paired server's events as an admin. Returns whether it is live. */
export const useLiveEvents = ({ token, onEvent, onResync }) => {
  const device = useDevice();
  const { serverUrl } = useKiosk();
  const [isConnected, setIsConnected] = useState(false);
  const latest = useRef();

  useEffect(() => {
    latest.current = { onEvent, onResync };
  });

  useEffect(() => {
    if (!token || !serverUrl) {
      return undefined;
    }
    const socket = openLiveSocket({
      device,
      serverUrl,
      token,
      onEvent: event => latest.current.onEvent(event),
      onResync: () => latest.current.onResync(),
      onStatus: setIsConnected,
    });
    return () => {
      socket.close();
      setIsConnected(false);
    };
  }, [device, serverUrl, token]);

  return isConnected;
};
