const channel = () => {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
};

/**
 * A device in memory. `device.test` works its controls: what is on `disk`, how
 * far its clock is out, and the events that the system would send.
 */
export const createTestDevice = ({ adapter, WebSocket } = {}) => {
  const [network, foreground, links] = [channel(), channel(), channel()];
  const test = {
    disk: new Map(),
    secret: null,
    clockError: 0,
    reportNetwork: network.emit,
    comeToForeground: foreground.emit,
    openLink: links.emit,
  };
  return {
    test,
    allowLoopbackHttp: false,
    clock: { now: () => Date.now() + test.clockError },
    timers: {
      setTimeout: (...args) => setTimeout(...args),
      clearTimeout: id => clearTimeout(id),
      setInterval: (...args) => setInterval(...args),
      clearInterval: id => clearInterval(id),
    },
    storage: {
      getItem: async key => test.disk.get(key) ?? null,
      setItem: async (key, text) => test.disk.set(key, text),
      removeItem: async key => test.disk.delete(key),
    },
    secrets: {
      read: async () => test.secret,
      write: async text => (test.secret = text),
      clear: async () => (test.secret = null),
    },
    network: { adapter, WebSocket, subscribe: network.subscribe },
    lifecycle: { onForeground: foreground.subscribe },
    browser: { open: async () => {}, onLink: links.subscribe },
    info: { appVersion: '1.0.0', batteryPct: async () => 80 },
    keepAwake: { activate: () => {} },
    permissions: {
      check: async () => 'granted',
      request: async () => 'granted',
      openSettings: () => {},
    },
    touch: { isPalm: () => false },
    camera: { Scanner: () => null },
    recorder: {
      start: async () => {},
      stop: async () => 'audio',
      discard: async () => {},
    },
    speech: { speak: () => {}, stop: () => {} },
  };
};
