import { dayRange, localDate } from '@sidelight/rules';
import { backoff } from '../../services/backoff';
import { fetchBookings } from '../../services/bookingService';
import { fetchKiosk } from '../../services/kioskService';
import {
  connectionChanged,
  selectIsAnswering,
} from '../slices/connectionSlice';
import { configReceived, toConfig } from '../slices/pairingSlice';
import { synced } from '../slices/syncSlice';
import { createTask } from './task';

const STORED_DAYS = 7;
const FAILURES_BEFORE_WARNING = 3;

/** Reads the kiosk's settings and its schedule whenever either may be stale. */
export const createRefresher = (context, { onFailure }) => {
  const { api, clock, scheduleCache, getState, dispatch, signal } = context;
  const stale = new Set(['schedule']);
  let failures = 0;

  const readConfig = async () => {
    const before = getState().pairing.config;
    const config = toConfig(await fetchKiosk(api, before.id));
    // The Admin Panel may have saved something newer while this was under way.
    const present = getState().pairing.config;
    if (present === before || present.configVersion < config.configVersion) {
      dispatch(configReceived(config));
    }
  };

  const readSchedule = ({ roomId, date, known }) =>
    scheduleCache.replace(async () => {
      const range = { date, days: STORED_DAYS };
      const bookings = await fetchBookings(api, roomId, range);
      return { roomId, known, bookings };
    }, signal);

  // A new day, room or time zone makes the stored schedule the wrong one.
  const wantedSchedule = () => {
    const { id: roomId, timezone } = getState().pairing.config.room;
    const date = localDate(clock.now(), timezone);
    const known = dayRange(date, timezone, STORED_DAYS);
    const stored = scheduleCache.get();
    if (stored?.roomId !== roomId || stored.known.start !== known.start) {
      stale.add('schedule');
    }
    return { roomId, date, known };
  };

  const readIfStale = async (part, read) => {
    if (stale.delete(part)) {
      await read().catch(error => {
        stale.add(part);
        throw error;
      });
    }
  };

  const task = createTask(context, async () => {
    if (!selectIsAnswering(getState())) {
      return undefined;
    }
    try {
      await readIfStale('config', readConfig);
      const wanted = wantedSchedule();
      await readIfStale('schedule', () => readSchedule(wanted));
      failures = 0;
      dispatch(connectionChanged({ isRefreshFailing: false }));
      dispatch(synced({ lastSyncAt: clock.now() }));
      return undefined;
    } catch (error) {
      failures += 1;
      if (failures >= FAILURES_BEFORE_WARNING) {
        dispatch(connectionChanged({ isRefreshFailing: true }));
      }
      // Once only: each answered heartbeat starts another refresh.
      if (failures === 1) {
        onFailure();
      }
      return Math.max(backoff(failures), error.retryAfterMs ?? 0);
    }
  });

  return {
    /** parts: 'config', 'schedule'. With none, reads only what is due. */
    refresh(...parts) {
      parts.forEach(part => stale.add(part));
      task.run();
    },
  };
};
