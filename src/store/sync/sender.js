import { sendAction } from '../../services/actionService';
import { backoff } from '../../services/backoff';
import { selectIsAnswering } from '../slices/connectionSlice';
import {
  actionConfirmed,
  actionPostponed,
  actionSent,
  actionsDropped,
} from '../slices/queueSlice';
import { findEffect, judgeFailure, reportOfDrop } from './failures';
import { createTask } from './task';

// Five attempts span about a minute, which outlasts a server's restart.
const RETRY_PACE = { factor: 4, longest: 60_000 };

/**
 * Sends the queue, one action at a time and in order. After a failure it sends
 * nothing until a heartbeat is answered, so an outage costs one attempt at most.
 */
export const createSender = (context, { onFailure, onDrained }) => {
  const { api, clock, scheduleCache, outcomes, persistence } = context;
  const { getState, dispatch, signal } = context;
  let failures = 0;
  let isPaused = false;
  let needsHeartbeat = false;

  const confirm = (action, data) => {
    if (action.kind !== 'deskConfirm') {
      scheduleCache.update(data);
    }
    dispatch(actionConfirmed(action.localId));
    outcomes.settle(action.localId, { status: 'confirmed', data });
  };

  const drop = (action, type, error) => {
    const { queue } = getState();
    const { code, detail } = error;
    const now = clock.now();
    const report = reportOfDrop({ queue, action, type, error, now });
    const [isShown] = report.localIds.map(localId =>
      outcomes.settle(localId, { status: 'rejected', code, detail }),
    );
    dispatch(actionsDropped(isShown ? { ...report, notice: null } : report));
  };

  const postpone = ({ localId, attempts }, spent, error) => {
    dispatch(
      actionPostponed({
        localId,
        attempts: attempts + spent,
        error: error.code,
      }),
    );
    failures += 1;
    isPaused = true;
    needsHeartbeat = true;
    resume.runAfter(
      Math.max(backoff(failures, RETRY_PACE), error.retryAfterMs),
    );
    onFailure();
  };

  const handleFailure = (action, error) => {
    const verdict = judgeFailure(action, error);
    const effect =
      verdict === 'abandoned' &&
      findEffect(action, scheduleCache.get()?.bookings);
    if (verdict === 'wait' || verdict === 'retry') {
      postpone(action, verdict === 'retry' ? 1 : 0, error);
    } else if (effect) {
      confirm(action, effect);
    } else {
      drop(action, verdict, error);
    }
  };

  const task = createTask(context, async () => {
    const [action] = getState().queue;
    if (!action || isPaused || needsHeartbeat) {
      return;
    }
    if (!selectIsAnswering(getState())) {
      return;
    }
    dispatch(actionSent(action.localId));
    await persistence.flush();
    const [{ value: data, reason: error }] = await Promise.allSettled([
      sendAction(api, action),
    ]);
    if (signal.aborted) {
      return;
    }
    if (error) {
      handleFailure(action, error);
    } else {
      confirm(action, data);
    }
    if (!isPaused) {
      failures = 0;
      task.run();
    }
    if (getState().queue.length === 0) {
      onDrained();
    }
  });

  const resume = createTask(context, () => {
    isPaused = false;
    task.run();
  });

  return {
    send: task.run,
    heartbeatAnswered() {
      needsHeartbeat = false;
      task.run();
    },
  };
};
