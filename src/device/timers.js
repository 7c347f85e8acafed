import BackgroundTimer from 'react-native-background-timer';

// React Native's own timers stop while the app is paused; these keep running.
// The native side crashes on a missing delay.
export const timers = {
  setTimeout: (run, ms = 0) => BackgroundTimer.setTimeout(run, ms),
  clearTimeout: id => BackgroundTimer.clearTimeout(id),
  setInterval: (run, ms = 0) => BackgroundTimer.setInterval(run, ms),
  clearInterval: id => BackgroundTimer.clearInterval(id),
};
