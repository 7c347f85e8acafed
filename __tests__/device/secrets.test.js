import { TurboModuleRegistry } from 'react-native';

const read = jest.fn();
const write = jest.fn();
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
  getGenericPasswordForOptions: read,
  setGenericPasswordForOptions: write,
});
const { secrets } = require('../../src/device/secrets');

test('stores the secret under a key that needs nobody to unlock it', async () => {
  write.mockResolvedValueOnce({ service: 'app.sidelight.kiosk' });
  await secrets.write('token');
  const [options, , password] = write.mock.lastCall;
  expect(options.storage).toBe('KeystoreAESGCM_NoAuth');

  read.mockResolvedValueOnce({ password });
  expect(await secrets.read()).toBe('token');
  expect(read.mock.lastCall[0].service).toBe(options.service);
});

test('tells an empty keystore from a broken one', async () => {
  read.mockResolvedValueOnce(false);
  expect(await secrets.read()).toBeNull();

  read.mockRejectedValueOnce(new Error('Could not decrypt'));
  await expect(secrets.read()).rejects.toThrow('Could not decrypt');
});

test('a write that the keystore refuses is an error', async () => {
  write.mockResolvedValueOnce(false);
  await expect(secrets.write('token')).rejects.toThrow('refused');
});
