import { createSlice } from '@reduxjs/toolkit';

/** What the kiosk last learned from the server. It outlives a restart. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { clockOffset: 0, lastSyncAt: null, calendarStale: false },
  reducers: {
    synced(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { synced } = syncSlice.actions;
