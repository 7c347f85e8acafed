import { NativeModules } from 'react-native';
import Sound, { AudioSourceAndroidType } from 'react-native-nitro-sound';

// AAC in MPEG-4 is the library's default. Recognisers want 16 kHz mono.
const SPEECH = {
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 48_000,
};

let isRecording = false;
let lastCall = Promise.resolve();

// Each native call gets its own thread, so after a quick tap stop could overtake
// start and leave the microphone open.
const inTurn = call => () => {
  lastCall = lastCall.then(call, call);
  return lastCall;
};

const stop = async () => {
  isRecording = false;
  const uri = await Sound.stopRecorder();
  return { uri, name: 'voice.m4a', type: 'audio/mp4' };
};

const discard = async () => {
  if (isRecording) {
    // This fails on a very short recording, but still frees the microphone.
    await stop().catch(() => {});
  }
  await NativeModules.RecordingFile.erase();
};

const start = async () => {
  await discard();
  await Sound.startRecorder(await NativeModules.RecordingFile.path(), SPEECH);
  isRecording = true;
};

export const recorder = {
  start: inTurn(start),
  stop: inTurn(stop),
  discard: inTurn(discard),
};
