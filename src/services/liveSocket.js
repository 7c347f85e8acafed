import { backoff } from './backoff';

const PING_AFTER_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const POLL_EVERY_MS = 15_000;

const readMessage = text => {
  try {
    const message = JSON.parse(text);
    return typeof message.type === 'string' ? message : null;
  } catch {
    return null;
  }
};

/**
 * Keeps a socket to the server open until `close`.
 *
 * onEvent({ type, data })   something changed
 * onResync(cause)           events may have been missed: after each `connect`,
 *                           when the `server` says so, and as a `poll` every
 *                           15 s while down
 * onStatus(isConnected)
 */
export const openLiveSocket = ({
  device: { network, timers },
  serverUrl,
  token,
  onEvent,
  onResync,
  onStatus,
}) => {
  const Socket = network.WebSocket ?? WebSocket;
  let socket = null;
  let isConnected = false;
  let isClosed = false;
  let failures = 0;
  let step;
  let poll;

  // Connecting, waiting to ping and waiting for the pong share one timer.
  const after = (ms, next) => {
    timers.clearTimeout(step);
    step = timers.setTimeout(next, ms);
  };

  const startPolling = () => {
    poll = timers.setInterval(() => onResync('poll'), POLL_EVERY_MS);
  };

  const release = () => {
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  };

  const drop = () => {
    release();
    failures += 1;
    after(backoff(failures), connect);
    if (isConnected) {
      isConnected = false;
      startPolling();
      onStatus(false);
    }
  };

  // Wi-Fi that dies sends no close frame; only silence gives it away.
  const ping = () => {
    after(ANSWER_WITHIN_MS, drop);
    socket.send(JSON.stringify({ type: 'ping' }));
  };

  const receive = event => {
    const message = readMessage(event.data);
    if (!message || (!isConnected && message.type !== 'ready')) {
      return;
    }
    after(PING_AFTER_MS, ping);
    if (message.type === 'ready') {
      isConnected = true;
      timers.clearInterval(poll);
      onStatus(true);
      onResync('connect');
    } else if (message.type === 'pong') {
      // Only a connection that lasted resets the back-off.
      failures = 0;
    } else if (message.type === 'resync') {
      onResync('server');
    } else {
      onEvent(message);
    }
  };

  function connect() {
    after(ANSWER_WITHIN_MS, drop);
    socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = receive;
    socket.onclose = drop;
    // A close follows every error.
    socket.onerror = () => {};
  }

  startPolling();
  connect();

  return {
    /** Skips the back-off, for when the server is known to be back. */
    reconnect() {
      if (!socket && !isClosed) {
        connect();
      }
    },
    close() {
      isClosed = true;
      timers.clearTimeout(step);
      timers.clearInterval(poll);
      release();
    },
  };
};
