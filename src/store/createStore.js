import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { connectionSlice } from './slices/connectionSlice';
import { diagnosticsSlice } from './slices/diagnosticsSlice';
import { noticesSlice } from './slices/noticesSlice';
import { pairingSlice } from './slices/pairingSlice';
import { queueSlice } from './slices/queueSlice';
import { syncSlice } from './slices/syncSlice';

export const restored = createAction('restored');
export const wiped = createAction('wiped');

const slices = combineSlices(
  connectionSlice,
  diagnosticsSlice,
  noticesSlice,
  pairingSlice,
  queueSlice,
  syncSlice,
);

const reducer = (state, action) =>
  restored.match(action)
    ? { ...state, ...action.payload }
    : slices(wiped.match(action) ? undefined : state, action);

export const createStore = () =>
  configureStore({ reducer, middleware: () => [], devTools: false });
