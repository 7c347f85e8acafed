import { AxiosError, getAdapter } from 'axios';
import { onSwitch, readSwitches } from '../switches.js';

const listeners = new Set();
const sockets = new Set();

const isConnected = () => navigator.onLine && readSwitches().connected;

// No real phone can reach this server, so the frame offers the QR code's link.
const offerPhoneLink = response => {
  if (response.config.url === '/auth/phone' && response.status < 300) {
    window.parent.postMessage({ phoneLink: JSON.parse(response.data).url });
  }
  return response;
};

// A page cannot unplug itself, so while the switch is off its requests and
// sockets fail the way they do without a network. The page itself still loads.
const send = getAdapter('xhr');

const adapter = config =>
  isConnected()
    ? send(config).then(offerPhoneLink)
    : Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
      );

class SwitchedSocket extends WebSocket {
  constructor(...args) {
    super(...args);
    sockets.add(this);
    this.addEventListener('close', () => sockets.delete(this));
    if (!isConnected()) {
      this.close();
    }
  }
}

let wasConnected = isConnected();

const update = () => {
  if (wasConnected === isConnected()) {
    return;
  }
  wasConnected = !wasConnected;
  if (!wasConnected) {
    sockets.forEach(socket => socket.close());
  }
  listeners.forEach(listener => listener(wasConnected));
};

onSwitch(update);
window.addEventListener('online', update);
window.addEventListener('offline', update);

export const network = {
  adapter,
  WebSocket: SwitchedSocket,
  subscribe: listener => {
    listeners.add(listener);
    listener(isConnected());
    return () => listeners.delete(listener);
  },
};
