import { Linking, PermissionsAndroid } from 'react-native';
import { lifecycle } from '../../src/device/lifecycle';
import { permissions } from '../../src/device/permissions';
import { storage } from '../../src/device/storage';
import { goThrough } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const isHeld = jest.spyOn(PermissionsAndroid, 'check');
const ask = jest.spyOn(PermissionsAndroid, 'request');

beforeEach(async () => {
  await storage.clear();
  isHeld.mockResolvedValue(false);
});

test.each(['denied', 'never_ask_again'])(
  'remembers the answer %s, until Settings grants it',
  async answer => {
    expect(await permissions.check('microphone')).toBe('undetermined');
    ask.mockResolvedValueOnce(answer);

    expect(await permissions.request('microphone')).toBe('denied');
    expect(ask).toHaveBeenLastCalledWith('android.permission.RECORD_AUDIO');
    expect(await permissions.check('microphone')).toBe('denied');
    expect(await permissions.check('camera')).toBe('undetermined');

    isHeld.mockResolvedValue(true);
    expect(await permissions.check('microphone')).toBe('granted');
  },
);

test('a prompt that could not be shown is not remembered as a refusal', async () => {
  ask.mockRejectedValueOnce(new Error('Not attached to an Activity'));
  expect(await permissions.request('camera')).toBe('denied');
  expect(await permissions.check('camera')).toBe('undetermined');
});

test('the prompt neither sends the kiosk home nor needs free storage', async () => {
  const goHome = jest.fn();
  lifecycle.onForeground(goHome);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  ask.mockImplementationOnce(async () => {
    goThrough('background', 'active');
    return 'granted';
  });

  expect(await permissions.request('camera')).toBe('granted');
  expect(goHome).not.toHaveBeenCalled();
});

test('a locked tablet that cannot open Settings does not crash', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('Could not open'));
  await expect(permissions.openSettings()).resolves.toBeNull();
});
