import { createApiClient } from './apiClient';
import { createAttempt, readReturnLink, redeemCode } from './authService';

/** Each device's latest sign-in screen, as `{ serverUrl, isOpen }`. */
export const signInScreens = new WeakMap();

/** Puts on record a sign-in link that this tablet is not waiting for. */
export const refuseLink = ({ code }, { device, serverUrl, report }) => {
  report?.('sign_in_refused', 'A sign-in link arrived unasked');
  if (code && serverUrl) {
    // With a verifier that cannot match, the server voids the code and audits it.
    const api = createApiClient({ device, serverUrl });
    redeemCode(api, code, createAttempt()).catch(() => {});
  }
};

/** Calls `onStray(link)` for each sign-in link that finds no sign-in screen open. */
export const watchStrayLinks = (device, onStray) =>
  device.browser.onLink(url => {
    const link = readReturnLink(url);
    if (link && !signInScreens.get(device)?.isOpen) {
      onStray(link);
    }
  });
