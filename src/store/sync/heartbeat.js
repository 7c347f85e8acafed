import {
  HEARTBEAT_INTERVAL,
  MAX_DIAGNOSTICS_PER_HEARTBEAT,
  toMs,
} from '@sidelight/rules';
import { backoff } from '../../services/backoff';
import { sendHeartbeat } from '../../services/kioskService';
import { correctOffset } from '../clock';
import { diagnosticsDelivered } from '../slices/diagnosticsSlice';
import { synced } from '../slices/syncSlice';
import { createTask } from './task';

/** Reports every minute, and sooner after a failure, to find the way back. */
export const createHeartbeat = (context, { onAnswer, onFailure }) => {
  const { device, api, persistence, getState, dispatch, signal } = context;
  let failures = 0;

  const forget = diagnostics => {
    if (diagnostics.length > 0) {
      dispatch(diagnosticsDelivered(diagnostics.map(event => event.id)));
    }
  };

  const beat = async () => {
    const batteryPct = await device.info.batteryPct().catch(() => null);
    const { pairing, queue, diagnostics: waiting, sync } = getState();
    const diagnostics = waiting.slice(0, MAX_DIAGNOSTICS_PER_HEARTBEAT);
    // The server is told nothing that a power cut could still undo.
    await persistence.flush();
    const sentAt = device.clock.now();
    const answer = await sendHeartbeat(api, pairing.config.id, {
      batteryPct,
      appVersion: device.info.appVersion,
      queueSize: queue.length,
      configVersion: pairing.config.configVersion,
      diagnostics,
    }).catch(error => {
      // An event that the server will not take must not keep the kiosk offline.
      if (error.code === 'invalid' || error.code === 'too_large') {
        forget(diagnostics.slice(0, 1));
      }
      throw error;
    });
    const clockOffset = correctOffset(sync.clockOffset, {
      sentAt,
      serverTime: toMs(answer.serverTime),
      answeredAt: device.clock.now(),
    });
    forget(diagnostics);
    dispatch(synced({ clockOffset, calendarStale: !!answer.calendarStale }));
    return answer;
  };

  return createTask(context, async () => {
    const [{ value: answer, reason: error }] = await Promise.allSettled([
      beat(),
    ]);
    if (signal.aborted) {
      return undefined;
    }
    if (answer) {
      failures = 0;
      onAnswer(answer);
      return HEARTBEAT_INTERVAL;
    }
    failures += 1;
    onFailure(error);
    return Math.max(backoff(failures), error.retryAfterMs ?? 0);
  });
};
