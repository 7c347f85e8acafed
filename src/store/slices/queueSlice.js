import { createSlice } from '@reduxjs/toolkit';

/** The action, and what was queued for the booking that it would have made. */
export const withDependents = (queue, action) =>
  queue.filter(
    other =>
      other.localId === action.localId ||
      (action.kind === 'create' &&
        other.payload.bookingId === action.payload.id),
  );

const find = (queue, localId) => queue.find(each => each.localId === localId);

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    actionQueued(queue, { payload: action }) {
      queue.push({ ...action, attempts: 0, state: 'pending', error: null });
    },
    actionSent(queue, { payload: localId }) {
      find(queue, localId).state = 'sent';
    },
    actionPostponed(queue, { payload: { localId, attempts, error } }) {
      Object.assign(find(queue, localId), {
        state: 'pending',
        attempts,
        error,
      });
    },
    actionConfirmed: (queue, { payload: localId }) =>
      queue.filter(action => action.localId !== localId),
    // Carries the notice and the diagnostics too, so that one write stores all.
    actionsDropped: (queue, { payload: { localIds } }) =>
      queue.filter(action => !localIds.includes(action.localId)),
  },
});

export const {
  actionQueued,
  actionSent,
  actionPostponed,
  actionConfirmed,
  actionsDropped,
} = queueSlice.actions;
