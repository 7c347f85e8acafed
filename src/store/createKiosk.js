import { QueryClient } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { createClock } from './clock';
import { createStore } from './createStore';
import { createKioskActions } from './kioskActions';
import { createOutcomes } from './outcomes';
import { createPairing } from './pairing';
import { createPersistence } from './persistence';
import { createRoomView } from './roomView';
import { createScheduleCache } from './scheduleCache';
import { diagnosticNoted, toDiagnostic } from './slices/diagnosticsSlice';
import { noticeRaised } from './slices/noticesSlice';

// The heartbeat, not the platform, knows whether the server can be reached.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

/** Everything below the screens, on one device. It needs no React. */
export const createKiosk = device => {
  const store = createStore();
  const queryClient = new QueryClient({ defaultOptions });
  const scheduleCache = createScheduleCache(queryClient);
  const clock = createClock({ device, store });
  const outcomes = createOutcomes(device.timers);

  const report = (type, message) => {
    const event = toDiagnostic({ id: uuid(), type, message, at: clock.now() });
    store.dispatch(diagnosticNoted(event));
  };

  const onTrouble = (type, message) => {
    report(type, message);
    if (!store.getState().notices.some(notice => notice.type === type)) {
      store.dispatch(noticeRaised({ id: uuid(), type }));
    }
  };

  const parts = { device, store, queryClient, scheduleCache, clock, outcomes };
  const persistence = createPersistence({ ...parts, onTrouble });
  const pairing = createPairing({ ...parts, persistence, onTrouble });

  const restore = async () => {
    await persistence.restoreState();
    await pairing.restore();
    await persistence.restoreSchedule();
  };

  let restoring;
  let isWanted = false;
  let stopSaving = null;

  return {
    store,
    queryClient,
    clock,
    pairing,
    report,
    view: createRoomView(parts),
    actions: createKioskActions({ ...parts, onQueued: pairing.send }),

    /** Resolves once what was stored can be shown, without the network. */
    async start() {
      isWanted = true;
      restoring ??= restore();
      await restoring;
      if (isWanted && !stopSaving) {
        stopSaving = persistence.watch();
        clock.start();
        pairing.connect();
      }
    },

    stop() {
      isWanted = false;
      pairing.disconnect();
      clock.stop();
      stopSaving?.();
      stopSaving = null;
    },
  };
};
