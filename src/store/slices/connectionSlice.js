import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // status: connecting until the first heartbeat, then online, offline or suspended
  initialState: { status: 'connecting', isRefreshFailing: false },
  reducers: {
    connectionChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsAnswering: state => state.status === 'online',
    // No badge flashes up while the first heartbeat is under way.
    selectIsOffline: state => ['offline', 'suspended'].includes(state.status),
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsAnswering, selectIsOffline } = connectionSlice.selectors;
