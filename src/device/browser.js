import { Linking } from 'react-native';

export const browser = {
  open: url => Linking.openURL(url),
  // A link that launches the app is not read: its verifier died with the last run.
  onLink: listener => {
    const events = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => events.remove();
  },
};
