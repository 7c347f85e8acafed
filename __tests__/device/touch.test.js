import { DeviceEventEmitter } from 'react-native';
import { touch } from '../../src/device/touch';

test('a touch is a finger unless Android has reported a palm', () => {
  expect(touch.isPalm()).toBe(false);
  DeviceEventEmitter.emit('palmChanged', true);
  expect(touch.isPalm()).toBe(true);
  DeviceEventEmitter.emit('palmChanged', false);
  expect(touch.isPalm()).toBe(false);
});
