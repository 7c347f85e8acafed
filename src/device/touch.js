import { DeviceEventEmitter } from 'react-native';

// React Native's touch events carry no contact size, so PalmWatcher.kt reports palms.
let isPalm = false;
DeviceEventEmitter.addListener('palmChanged', value => {
  isPalm = value;
});

export const touch = {
  /** Whether the current or latest touch was as wide as a palm. */
  isPalm: () => isPalm,
};
