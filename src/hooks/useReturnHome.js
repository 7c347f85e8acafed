import { useEffect, useRef } from 'react';
import { MINUTE } from '@sidelight/rules';
import { useDevice } from '../contexts/DeviceContext';
import { navigationRef, returnHome } from '../navigation/navigationRef';
import { activity } from '../navigation/signals';

const IDLE = MINUTE;
const SIGN_IN_IDLE = 3 * MINUTE;

const isSigningIn = isPaired =>
  !isPaired || navigationRef.current?.getCurrentRoute()?.name === 'AdminSignIn';

/**
 * Goes home when nobody is there, on a return to the foreground, and when the
 * kiosk is given another room. Unpaired, home is Setup's first step.
 */
export const useReturnHome = (isPaired, roomId) => {
  const { timers, lifecycle } = useDevice();
  const shownRoomId = useRef(roomId);

  useEffect(() => {
    if (shownRoomId.current && roomId && shownRoomId.current !== roomId) {
      returnHome();
    }
    shownRoomId.current = roomId;
  }, [roomId]);

  useEffect(() => {
    const start = () =>
      timers.setTimeout(
        returnHome,
        isSigningIn(isPaired) ? SIGN_IN_IDLE : IDLE,
      );
    let timer = start();
    const stopListening = activity.subscribe(() => {
      timers.clearTimeout(timer);
      timer = start();
    });
    return () => {
      stopListening();
      timers.clearTimeout(timer);
    };
  }, [timers, isPaired]);

  useEffect(
    () =>
      lifecycle.onForeground(() => {
        // An admin who is signing in is coming back from the browser.
        if (!isSigningIn(isPaired)) {
          returnHome();
        }
      }),
    [lifecycle, isPaired],
  );
};
