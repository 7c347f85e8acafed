import { NativeModules, Platform } from 'react-native';

const succeeds = () => jest.fn(async () => 'success');
const engine = {
  getInitStatus: succeeds(),
  setDefaultLanguage: succeeds(),
  speak: succeeds(),
  stop: succeeds(),
};
NativeModules.TextToSpeech = {
  ...engine,
  addListener: () => {},
  removeListeners: () => {},
};
jest.replaceProperty(Platform, 'OS', 'android');
const { speech } = require('../../src/device/speech');

beforeEach(() => jest.clearAllMocks());

test('speaks in the kiosk’s language, also while the engine is starting', async () => {
  engine.stop.mockRejectedValueOnce(new Error('TTS is not ready'));
  await speech.speak('Gebucht', 'de-DE');

  expect(engine.setDefaultLanguage).toHaveBeenCalledWith('de-DE');
  expect(engine.speak).toHaveBeenCalledWith('Gebucht', {});
});

test.each([
  ['engine', 'getInitStatus'],
  ['voice for the language', 'setDefaultLanguage'],
])('stays silent with no %s', async (_missing, call) => {
  engine[call].mockRejectedValueOnce(new Error('Missing'));
  await speech.speak('Gebucht', 'de-DE');

  expect(engine.speak).not.toHaveBeenCalled();
});

test('a reply that was stopped or overtaken is never spoken', async () => {
  await Promise.all([speech.speak('Stopped', 'en-GB'), speech.stop()]);
  await Promise.all([
    speech.speak('Old', 'en-GB'),
    speech.speak('New', 'en-GB'),
  ]);

  expect(engine.speak.mock.calls).toEqual([['New', {}]]);
});
