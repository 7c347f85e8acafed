import NetInfo from '@react-native-community/netinfo';
import { network } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const reportsFor = (...states) => {
  const listener = jest.fn();
  network.subscribe(listener);
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener.mock.calls.flat();
};

test('never probes an outside address', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('reports changes of connection and nothing else', () => {
  const states = [true, true, false, false, true].map(isConnected => ({
    isConnected,
  }));
  expect(reportsFor(...states)).toEqual([true, false, true]);
});

test.each([
  { isConnected: null },
  { isConnected: true, isInternetReachable: false },
])('%j is worth trying the server', state => {
  expect(reportsFor(state)).toEqual([true]);
});
