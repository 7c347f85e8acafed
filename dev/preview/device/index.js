import { version } from '../../../package.json';
import { browser } from './browser.js';
import { network } from './network.js';
import { permissions } from './permissions.js';
import { recorder } from './recorder.js';
import Scanner from './Scanner.jsx';
import { secrets, storage } from './storage.js';
import { clock, timers } from './time.js';
import { touch } from './touch.js';

const lifecycle = {
  onForeground: listener => {
    const onChange = () => document.hidden || listener();
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
};

const info = {
  appVersion: version,
  batteryPct: async () => {
    const battery = await navigator.getBattery?.();
    return battery ? Math.round(battery.level * 100) : null;
  },
};

const speech = {
  speak: (text, lang) =>
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), { lang }),
    ),
  stop: () => speechSynthesis.cancel(),
};

export const device = {
  allowLoopbackHttp: true,
  browser,
  camera: { Scanner },
  clock,
  info,
  // A developer's screen may sleep.
  keepAwake: { activate: () => {} },
  lifecycle,
  network,
  permissions,
  recorder,
  secrets,
  speech,
  storage,
  timers,
  touch,
};
