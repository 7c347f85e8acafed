import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectIsPaired } from '../store/slices/pairingSlice';

const selectKiosk = createSelector(
  [state => state.pairing, selectIsPaired],
  ({ serverUrl, config, unpairedReason }, isPaired) => ({
    isPaired,
    unpairedReason,
    serverUrl,
    kioskId: config?.id ?? null,
    room: config?.room ?? null,
    tenant: config?.tenant ?? null,
    ownLanguage: config?.language ?? null,
    language: config?.language ?? config?.tenant.defaultLanguage ?? null,
    largeText: Boolean(config?.largeText),
    voiceEnabled: Boolean(config?.voiceEnabled),
    speechAvailable: Boolean(config?.speechAvailable),
  }),
);

/**
 * This tablet's pairing and settings. `unpairedReason` is `revoked`, or
 * `unknown_token`, after which the address, tenant and queue are still there.
 */
export const useKiosk = () => useSelector(selectKiosk);
