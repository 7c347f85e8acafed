import { useEffect } from 'react';
import { MINUTE } from '@sidelight/rules';
import { useDevice } from '../contexts/DeviceContext';
import { navigationRef, returnHome } from '../navigation/navigationRef';
import { activity } from '../navigation/signals';

const IDLE = MINUTE;
const SIGN_IN_IDLE = 3 * MINUTE;

// These send people to the browser or a system prompt, and expect them back.
const LEAVES_THE_APP = ['AdminSignIn', 'DeskScan'];

const currentRoute = () => navigationRef.current?.getCurrentRoute()?.name;

/** Goes home when nobody is there, and on a return to the foreground. Unpaired, home is Setup's first step. */
export const useIdleReturn = isPaired => {
  const { timers, lifecycle } = useDevice();

  useEffect(() => {
    const start = () => {
      const isSigningIn = !isPaired || currentRoute() === 'AdminSignIn';
      return timers.setTimeout(returnHome, isSigningIn ? SIGN_IN_IDLE : IDLE);
    };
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
        if (isPaired && !LEAVES_THE_APP.includes(currentRoute())) {
          returnHome();
        }
      }),
    [lifecycle, isPaired],
  );
};
