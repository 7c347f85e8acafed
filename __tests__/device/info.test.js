import { getBatteryLevel } from 'react-native-device-info';
import { info } from '../../src/device/info';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test.each([
  ['a float', 0.5699999928, 57],
  ['a full battery', 1, 100],
  ['no battery', 0, null],
  ['an unknown level', -0.01, null],
  ['a scale of zero', NaN, null],
])('reads %s', async (_name, level, percent) => {
  getBatteryLevel.mockResolvedValueOnce(level);
  expect(await info.batteryPct()).toBe(percent);
});

test('a failed reading does not fail the heartbeat', async () => {
  getBatteryLevel.mockRejectedValueOnce(new Error('No receiver'));
  expect(await info.batteryPct()).toBeNull();
});
