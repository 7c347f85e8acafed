import { DeviceEventEmitter, NativeModules } from 'react-native';

const schedule = jest.fn();
NativeModules.RNBackgroundTimer = {
  setTimeout: schedule,
  addListener: () => {},
  removeListeners: () => {},
};
const { timers } = require('../../src/device/timers');

const elapse = id => DeviceEventEmitter.emit('backgroundTimer.timeout', id);

test('a timeout without a delay still sends Android a number, and runs once', () => {
  const run = jest.fn();
  const id = timers.setTimeout(run);
  elapse(id);
  elapse(id);

  expect(schedule).toHaveBeenLastCalledWith(id, 0);
  expect(run).toHaveBeenCalledTimes(1);
});

test('an interval outlives a failing callback, and stops when cleared', () => {
  const run = jest.fn().mockImplementationOnce(() => {
    throw new Error('Once');
  });
  const id = timers.setInterval(run, 60_000);
  expect(() => elapse(id)).toThrow('Once');
  elapse(id);
  timers.clearInterval(id);
  elapse(id);

  expect(run).toHaveBeenCalledTimes(2);
});
