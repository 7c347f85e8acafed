import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { lifecycle } from './lifecycle';

let stopRenewing;

export const keepAwake = {
  // The library silently does nothing while no activity is in front.
  activate: () => {
    activateKeepAwake();
    stopRenewing?.();
    stopRenewing = lifecycle.onForeground(activateKeepAwake);
  },
};
