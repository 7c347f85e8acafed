import { once } from 'node:events';
import { createServer } from 'node:net';

/** A loopback port for a server that must know its address before it listens. */
export const freePort = async () => {
  // Below the range that the system hands to outgoing connections and port 0.
  const port = 10_000 + Math.floor(Math.random() * 22_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
};
