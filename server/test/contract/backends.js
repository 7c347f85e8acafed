import axios from 'axios';
import WebSocket from 'ws';
import { DESK_CODE_LIFETIME, toIso } from '@sidelight/rules';
import { createMovableClock } from '../../../dev/clock.js';
import { createMemoryBackend } from '../../../dev/memory-backend/index.js';
import { startSpeech } from '../../../dev/speech/index.js';
import { officeOf } from '../support/desks.js';
import { startServer } from '../support/server.js';

const TENANT = { name: 'Example Works', timezone: 'Europe/Berlin' };
const transcript = 'book for 30 minutes';

const connectTo = (serverUrl, network) => ({
  serverUrl,

  client: token =>
    axios.create({
      adapter: network.adapter,
      baseURL: serverUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      proxy: false,
      validateStatus: null,
    }),

  /** Gives the list that the socket's messages, and its close, are added to. */
  listen(token) {
    const heard = [];
    const url = `${serverUrl.replace('http', 'ws')}/live`;
    const socket = new network.WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onclose = ({ code, reason }) => heard.push({ code, reason });
    socket.onmessage = ({ data }) => {
      if (heard.push(JSON.parse(data)) === 1) {
        socket.send(JSON.stringify({ type: 'ping' }));
      }
    };
    return heard;
  },
});

const startReal = async () => {
  const speech = await startSpeech();
  const server = await startServer({ env: { SPEECH_URL: speech.url } });
  speech.setPhrase(transcript);
  return {
    clock: server.clock,
    close: () => Promise.all([server.close(), speech.close()]),
    async addTenant() {
      const tenant = await server.addTenant(TENANT);
      return {
        ...connectTo(tenant.serverUrl, { adapter: 'http', WebSocket }),
        id: tenant.id,
        apiKey: tenant.api.token,
        deskCode: async date =>
          (await officeOf(tenant).bookDesk({ date, name: date })).freshCode(),
        addRoom: tenant.addRoom,
      };
    },
  };
};

const startMemory = async () => {
  const clock = createMovableClock();
  const backend = createMemoryBackend({ clock });
  let count = 0;
  return {
    clock,
    close() {},
    async addTenant() {
      const tenant = backend.addTenant({
        ...TENANT,
        transcript,
        slug: `t-${++count}`,
      });
      return {
        ...connectTo(tenant.serverUrl, backend),
        id: tenant.id,
        apiKey: tenant.apiKey,
        deskCode: date => ({
          tenantId: tenant.id,
          deskBookingId: tenant.addDeskBooking({ date }).id,
          nonce: 'unsigned',
          expiry: toIso(clock.now() + DESK_CODE_LIFETIME),
        }),
        addRoom: tenant.addRoom,
      };
    },
  };
};

/** Both backends behind one interface, as rows for `describe.each`. */
export const BACKENDS = [
  ['the server', startReal],
  ['the in-memory backend', startMemory],
];
