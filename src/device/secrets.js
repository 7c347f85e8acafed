import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.sidelight.kiosk';

export const secrets = {
  read: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  write: async value => {
    // A kiosk starts with nobody there to unlock it.
    const options = { service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await setGenericPassword('kiosk', value, options))) {
      throw new Error('The keystore refused the secret');
    }
  },
  clear: () => resetGenericPassword({ service }),
};
