import { TurboModuleRegistry } from 'react-native';

const database = { getValues: jest.fn(), setValues: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(database);
const { storage } = require('../../src/device/storage');

test('a missing key reads as null', async () => {
  database.getValues.mockResolvedValueOnce([{ key: 'state', value: null }]);
  expect(await storage.getItem('state')).toBeNull();
  expect(database.getValues).toHaveBeenCalledWith('sidelight', ['state']);
});

test('a failed read or write is an error, never an empty result', async () => {
  database.getValues.mockRejectedValueOnce(new Error('malformed'));
  database.setValues.mockRejectedValueOnce(new Error('disk is full'));

  await expect(storage.getItem('state')).rejects.toThrow('malformed');
  await expect(storage.setItem('state', '{}')).rejects.toThrow('disk is full');
});
