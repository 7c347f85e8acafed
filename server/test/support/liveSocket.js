import { once } from 'node:events';
import WebSocket from 'ws';

/**
 * Opens /live and sends `auth`. `next(type)` takes the first unread message of
 * that type, and `closed` settles with { code, reason }.
 */
export const openSocket = async (serverUrl, token, options) => {
  const socket = new WebSocket(`${serverUrl}/live`, options);
  const messages = [];
  const unread = [];
  const closed = new Promise(resolve =>
    socket.on('close', (code, reason) =>
      resolve({ code, reason: String(reason) }),
    ),
  );
  socket.on('message', bytes => {
    messages.push(JSON.parse(bytes));
    unread.push(messages.at(-1));
  });
  await once(socket, 'open');
  const send = message => socket.send(JSON.stringify(message));
  send({ type: 'auth', token });

  const next = async type => {
    const index = unread.findIndex(message => message.type === type);
    if (index >= 0) {
      return unread.splice(index, 1)[0];
    }
    const { reason } = await Promise.race([once(socket, 'message'), closed]);
    if (reason !== undefined) {
      throw new Error(`The socket closed (${reason}) before ${type}`);
    }
    return next(type);
  };

  return { socket, messages, send, next, closed, close: () => socket.close() };
};

/** A socket for an apiClient's credential, once the server has said `ready`. */
export const listenAs = async ({ baseUrl, token }) => {
  const live = await openSocket(baseUrl, token);
  await live.next('ready');
  return live;
};
