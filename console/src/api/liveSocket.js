import { tenantPath } from './client.js';

const PING_MS = 20_000;
const LONGEST_WAIT_MS = 15_000;

/** Stays connected to `/live` until the function it returns is called. */
export const openLiveSocket = ({ onMessage, onDown }) => {
  const address = new URL(`${tenantPath}/live`, window.location.href);
  address.protocol = address.protocol.replace('http', 'ws');
  let failures = 0;
  let stop;

  const connect = () => {
    const socket = new WebSocket(address);
    const send = type => socket.send(JSON.stringify({ type }));
    let heard = false;

    const retry = () => {
      stop();
      onDown();
      const wait = Math.min(500 * 2 ** failures++, LONGEST_WAIT_MS);
      const timer = setTimeout(connect, wait);
      stop = () => clearTimeout(timer);
    };
    // A laptop that slept keeps a socket that looks open and hears nothing.
    const pinger = setInterval(() => {
      if (heard) {
        heard = false;
        send('ping');
      } else {
        retry();
      }
    }, PING_MS);

    stop = () => {
      clearInterval(pinger);
      socket.onclose = null;
      socket.close();
    };
    socket.onopen = () => send('auth');
    socket.onclose = retry;
    socket.onmessage = ({ data }) => {
      heard = true;
      failures = 0;
      onMessage(JSON.parse(data));
    };
  };

  connect();
  return () => stop();
};
