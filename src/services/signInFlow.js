import { createApiClient } from './apiClient';
import { meansWait } from './apiError';
import {
  browserSignInUrl,
  createAttempt,
  readReturnLink,
  redeemApproval,
  redeemCode,
  revokeSession,
  startPhoneSignIn,
} from './authService';
import { refuseLink, signInScreens } from './strayLinks';

const POLL_MS = 2000;

const mayPass = error =>
  error.isOffline || meansWait(error) || error.code === 'unavailable';

/**
 * An admin's sign-in, in the tablet's browser or on their phone. `kiosk` is null
 * before pairing. `onProgress` gets `{ way, isBusy, request, error }`.
 */
export const createSignIn = ({ device, api, tenant, kiosk, onProgress }) => {
  const { serverUrl } = tenant;
  let current = null;
  let pollTimer;
  let onSignedIn;

  const drop = () => {
    current = null;
    device.timers.clearTimeout(pollTimer);
  };

  const show = (attempt, progress) =>
    attempt === current && onProgress({ way: attempt.way, ...progress });

  const fail = (attempt, error) => {
    show(attempt, { error });
    if (attempt === current) {
      drop();
    }
  };

  const begin = way => {
    drop();
    current = { ...createAttempt(), way };
    return current;
  };

  const finish = (attempt, { token }) => {
    if (attempt === current) {
      drop();
      onSignedIn({ serverUrl, token });
    } else {
      // It arrived after the admin gave up, so no screen would ever end it.
      revokeSession(createApiClient({ device, serverUrl, token }));
    }
  };

  const followLink = async url => {
    const link = readReturnLink(url);
    const attempt = current;
    const isAwaited =
      attempt?.way === 'browser' && link?.state === attempt.state;
    if (!link || (isAwaited && attempt.isAnswered)) {
      return;
    }
    if (!isAwaited) {
      onProgress(shown => ({ ...shown, error: 'unexpected_link' }));
      refuseLink(link, { device, serverUrl, report: kiosk?.report });
    } else if (!link.code) {
      fail(attempt, link.error || 'sign_in_failed');
    } else {
      attempt.isAnswered = true;
      show(attempt, { isBusy: true });
      await redeemCode(api, link.code, attempt).then(
        session => finish(attempt, session),
        error => fail(attempt, error.code),
      );
    }
  };

  const awaitApproval = (attempt, request, error) => {
    if (attempt !== current) {
      return;
    }
    show(attempt, { request, error: error?.code });
    const poll = () =>
      redeemApproval(api, request.id, attempt).then(
        session =>
          session ? finish(attempt, session) : awaitApproval(attempt, request),
        failure =>
          mayPass(failure)
            ? awaitApproval(attempt, request, failure)
            : fail(attempt, failure.code),
      );
    pollTimer = device.timers.setTimeout(poll, error?.retryAfterMs || POLL_MS);
  };

  const startInBrowser = async () => {
    const attempt = begin('browser');
    show(attempt);
    try {
      await device.browser.open(browserSignInUrl(tenant, attempt, kiosk?.id));
    } catch {
      fail(attempt, 'no_browser');
    }
  };

  const startOnPhone = () => {
    const attempt = begin('phone');
    show(attempt, { isBusy: true });
    // The device token tells the admin's phone which tablet is asking.
    return startPhoneSignIn(kiosk?.api ?? api, attempt).then(
      request => awaitApproval(attempt, request),
      error => fail(attempt, error.code),
    );
  };

  return {
    startInBrowser,
    startOnPhone,

    cancel() {
      drop();
      onProgress({});
    },

    /** Starts listening, and returns the function that abandons the sign-in. */
    open(listener) {
      onSignedIn = listener;
      const screen = { serverUrl, isOpen: true };
      signInScreens.set(device, screen);
      const stopListening = device.browser.onLink(followLink);
      if (!tenant.browserSignIn) {
        startOnPhone();
      }
      return () => {
        screen.isOpen = false;
        stopListening();
        drop();
      };
    },
  };
};
