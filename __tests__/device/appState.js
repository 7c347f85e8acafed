import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener.mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export const goThrough = (...states) =>
  states.forEach(state => listeners.forEach(listener => listener(state)));
