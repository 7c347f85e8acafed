import { createSlice, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

/** The part of the server's kiosk record that the tablet keeps: no token. */
export const toConfig = kiosk => ({
  id: kiosk.id,
  configVersion: kiosk.configVersion,
  language: kiosk.language,
  largeText: kiosk.largeText,
  voiceEnabled: kiosk.voiceEnabled,
  speechAvailable: kiosk.speechAvailable,
  room: kiosk.room,
  tenant: kiosk.tenant,
});

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: { serverUrl: null, config: null, unpairedReason: null },
  reducers: {
    paired: (state, { payload: { serverUrl, config } }) => ({
      serverUrl,
      config,
      unpairedReason: null,
    }),
    configReceived(state, { payload: config }) {
      state.config = replaceEqualDeep(original(state).config, config);
    },
    tokenRefused(state, { payload: reason }) {
      state.unpairedReason = reason;
    },
    tokenAccepted(state) {
      state.unpairedReason = null;
    },
  },
  selectors: {
    selectIsPaired: state => state.config !== null && !state.unpairedReason,
  },
});

export const { paired, configReceived, tokenRefused, tokenAccepted } =
  pairingSlice.actions;
export const { selectIsPaired } = pairingSlice.selectors;
