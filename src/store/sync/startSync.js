import { createApiClient } from '../../services/apiClient';
import { backoff } from '../../services/backoff';
import { isBooking } from '../../services/bookingService';
import { openLiveSocket } from '../../services/liveSocket';
import { connectionChanged, selectIsOffline } from '../slices/connectionSlice';
import { tokenAccepted, tokenRefused } from '../slices/pairingSlice';
import { createHeartbeat } from './heartbeat';
import { createRefresher } from './refresher';
import { createSender } from './sender';

export const NEARBY_KEY = ['nearby'];

/**
 * Keeps one pairing in step with its server. Only the heartbeat decides whether
 * the kiosk is online or still paired; any other trouble just asks for one.
 */
export const startSync = (kiosk, { serverUrl, deviceToken }, onRevoked) => {
  const { device, store, queryClient, scheduleCache, clock, outcomes } = kiosk;
  const stopper = new AbortController();
  const { signal } = stopper;
  const address = { device, serverUrl, token: deviceToken };
  // A late answer to a former pairing must not reach the next one's state.
  const dispatch = action => !signal.aborted && store.dispatch(action);
  const { getState } = store;
  const api = createApiClient({ ...address, signal });
  const context = { ...kiosk, api, signal, dispatch, getState };

  const goOffline = (status = 'offline') => {
    dispatch(connectionChanged({ status }));
    outcomes.stopWaiting();
  };

  const heartbeat = createHeartbeat(context, {
    onAnswer({ configVersion }) {
      const stale = [];
      if (selectIsOffline(getState())) {
        stale.push('schedule');
        socket.reconnect();
      }
      if (configVersion !== getState().pairing.config.configVersion) {
        stale.push('config');
      }
      dispatch(tokenAccepted());
      dispatch(connectionChanged({ status: 'online' }));
      refresher.refresh(...stale);
      sender.heartbeatAnswered();
    },
    onFailure({ code }) {
      if (code === 'device_revoked') {
        onRevoked();
        return;
      }
      // Heartbeats go on, so a server that knows the token again needs no visit.
      if (code === 'unauthorized') {
        dispatch(tokenRefused('unknown_token'));
      }
      goOffline(code === 'tenant_suspended' ? 'suspended' : 'offline');
    },
  });

  const refresher = createRefresher(context, { onFailure: heartbeat.run });

  const sender = createSender(context, {
    onFailure: heartbeat.run,
    onDrained() {
      heartbeat.run();
      // A repeated action gets its first answer, which may be out of date.
      refresher.refresh('schedule');
      queryClient.invalidateQueries({ queryKey: NEARBY_KEY });
    },
  });

  const socket = openLiveSocket({
    ...address,
    onEvent({ type, data }) {
      if (type === 'config.changed') {
        refresher.refresh('config');
      } else if (type.startsWith('booking.') && isBooking(data)) {
        scheduleCache.update(data);
      }
    },
    onResync(cause) {
      if (cause === 'poll') {
        refresher.refresh('schedule');
        return;
      }
      // A restarted server may have gained speech, which no version shows.
      refresher.refresh('config', 'schedule');
      if (cause === 'server' || selectIsOffline(getState())) {
        heartbeat.run();
      }
    },
    onStatus(isConnected) {
      if (!isConnected) {
        heartbeat.runAfter(backoff(1));
      }
    },
  });

  const stops = [
    () => stopper.abort(),
    socket.close,
    outcomes.stopWaiting,
    device.lifecycle.onForeground(heartbeat.run),
    clock.subscribe(({ hasJumped }) => hasJumped && heartbeat.run()),
    // The heartbeat still tries, in case the system is wrong about the network.
    device.network.subscribe(isConnected => {
      if (!isConnected) {
        goOffline();
      }
      if (getState().connection.status !== 'connecting') {
        heartbeat.run();
      }
    }),
  ];
  heartbeat.run();

  return {
    api,
    send: sender.send,
    refresh: refresher.refresh,
    stop: () => stops.forEach(stop => stop()),
  };
};
