import { v4 as uuid } from 'uuid';
import { toIso } from '@sidelight/rules';
import { PENDING } from './outcomes';
import { selectIsOffline } from './slices/connectionSlice';
import { actionQueued } from './slices/queueSlice';

const intentOf = ({ kind, payload }) =>
  JSON.stringify([kind, { ...payload, id: null }]);

const target = booking => ({
  bookingId: booking.id,
  seen: { start: booking.start, end: booking.end },
});

/**
 * What people can do at the door. Each call queues an action, which shows at
 * once, and resolves to { status: 'confirmed', data }, { status: 'rejected',
 * code, detail } or, if the server does not answer soon, { status: 'pending' }.
 * With `{ quiet: true }` a rejection that reaches the caller raises no notice.
 * `onLateAnswer(outcome)` hears the answer that follows a pending outcome.
 */
export const createKioskActions = ({ store, clock, outcomes, onQueued }) => {
  const enqueue = (kind, payload, options) => {
    const state = store.getState();
    const last = state.queue[state.queue.length - 1];
    const isDoubleTap = last && intentOf(last) === intentOf({ kind, payload });
    const localId = isDoubleTap ? last.localId : uuid();
    if (!isDoubleTap) {
      const createdAt = toIso(clock.now());
      store.dispatch(actionQueued({ localId, kind, payload, createdAt }));
      onQueued();
    }
    if (options?.onLateAnswer) {
      outcomes.onLateAnswer(localId, options.onLateAnswer);
    }
    return selectIsOffline(state)
      ? Promise.resolve(PENDING)
      : outcomes.expect(localId, options);
  };

  return {
    create: ({ roomId, start, end, title, source = 'kiosk' }, options) =>
      enqueue(
        'create',
        {
          id: uuid(),
          roomId: roomId ?? store.getState().pairing.config.room.id,
          start: toIso(start),
          end: toIso(end),
          title,
          source,
        },
        options,
      ),
    checkIn: (booking, options) => enqueue('checkIn', target(booking), options),
    extend: (booking, minutes, options) =>
      enqueue('extend', { ...target(booking), minutes }, options),
    end: (booking, options) => enqueue('end', target(booking), options),
    confirmDesk: (code, options) => enqueue('deskConfirm', code, options),
  };
};
