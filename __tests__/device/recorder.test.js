import { NativeModules } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { recorder } from '../../src/device/recorder';

jest.mock('react-native-nitro-sound', () => ({
  __esModule: true,
  default: { startRecorder: jest.fn(), stopRecorder: jest.fn() },
  AudioSourceAndroidType: { VOICE_RECOGNITION: 6 },
}));

const NOTHING_LEFT = { isListening: false, hasFile: false };
const tablet = { ...NOTHING_LEFT };

NativeModules.RecordingFile = {
  path: async () => '/cache/voice.m4a',
  erase: async () => (tablet.hasFile = false),
};
Sound.startRecorder.mockImplementation(async () => {
  await new Promise(setImmediate);
  Object.assign(tablet, { isListening: true, hasFile: true });
});
Sound.stopRecorder.mockImplementation(async () => {
  tablet.isListening = false;
  return 'file:///cache/voice.m4a';
});

test('gives a file to upload, and then deletes it', async () => {
  await recorder.start();
  expect(Sound.startRecorder.mock.lastCall[0]).toBe('/cache/voice.m4a');
  expect(await recorder.stop()).toEqual({
    uri: 'file:///cache/voice.m4a',
    name: 'voice.m4a',
    type: 'audio/mp4',
  });
  expect(tablet).toEqual({ isListening: false, hasFile: true });

  await recorder.discard();
  expect(tablet).toEqual(NOTHING_LEFT);
});

test('letting go before the microphone has opened still closes it', async () => {
  await Promise.all([recorder.start(), recorder.discard()]);
  expect(tablet).toEqual(NOTHING_LEFT);
});

test('a recording too short to stop cleanly is deleted', async () => {
  Sound.stopRecorder.mockImplementationOnce(async () => {
    tablet.isListening = false;
    throw new Error('stop failed');
  });
  await recorder.start();
  await recorder.discard();
  expect(tablet).toEqual(NOTHING_LEFT);
});

test('a busy microphone fails that request and not the next', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('start failed'));
  await expect(recorder.start()).rejects.toThrow('start failed');

  await recorder.start();
  expect(tablet.isListening).toBe(true);
});
