import { Linking, PermissionsAndroid } from 'react-native';
import { withSystemPrompt } from './lifecycle';
import { storage } from './storage';

const { PERMISSIONS, RESULTS } = PermissionsAndroid;
const ANDROID_NAMES = {
  camera: PERMISSIONS.CAMERA,
  microphone: PERMISSIONS.RECORD_AUDIO,
};

// Android does not say whether a missing permission was refused or never asked for.
const answerKey = name => `permission.${name}`;
const ignore = () => null;

export const permissions = {
  check: async name => {
    if (await PermissionsAndroid.check(ANDROID_NAMES[name])) {
      return 'granted';
    }
    const answer = await storage.getItem(answerKey(name)).catch(ignore);
    return answer === 'denied' ? 'denied' : 'undetermined';
  },
  request: async name => {
    const result = await withSystemPrompt(() =>
      PermissionsAndroid.request(ANDROID_NAMES[name]),
    ).catch(ignore);
    const answer = result === RESULTS.GRANTED ? 'granted' : 'denied';
    // Without a result the prompt never showed, so nobody has refused.
    if (result) {
      await storage.setItem(answerKey(name), answer).catch(ignore);
    }
    return answer;
  },
  openSettings: () => Linking.openSettings().catch(ignore),
};
