import websocket from '@fastify/websocket';
import { COOKIE_NAMES } from '../platform/credentials.js';
import { accessRefused, invalid } from '../platform/problems.js';
import { createAudience } from './audience.js';
import { Connection, MAX_MESSAGE_BYTES, PULSE } from './Connection.js';
import { notify } from './notify.js';
import { createRecheck } from './recheck.js';

export default ({ settings, asTenant, identify, listen, log }) => {
  const audience = createAudience();
  const recheck = createRecheck(audience, asTenant);
  const hub = { audience, recheck, identify };
  let timer;

  const hear = async payload => {
    const event = JSON.parse(payload);
    if (event.type === 'access.ended') {
      audience
        .membersOf(event.tenantId, event.credentialId)
        .forEach(member => member.refuse(accessRefused(event.code)));
    } else {
      audience.deliver(event);
    }
  };

  // While the listener was away, any event or revocation may have passed.
  const catchUp = async () => {
    await recheck([...audience.everyone]);
    audience.everyone.forEach(member => member.send({ type: 'resync' }));
  };

  const pulse = () => {
    const members = [...audience.everyone];
    members.forEach(member => member.pulse());
    recheck(members.filter(member => member.caller.expiresAt));
  };

  return {
    listeners: [notify],

    rootRoutes: app =>
      app.register(websocket, {
        options: { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: 2000 },
        errorHandler({ code }, socket, request) {
          request.log.info({ code }, 'socket refused');
          socket.terminate();
        },
      }),

    routes(app) {
      app.route({
        method: 'GET',
        url: '/live',
        // The credential comes in the first message, and stays out of logs.
        config: { access: ['public'] },
        schema: {
          tags: ['Events'],
          summary: 'Open the WebSocket of live events',
        },
        handler: () =>
          Promise.reject(invalid('Open this address as a WebSocket.')),
        wsHandler(socket, { params, headers, cookies }) {
          const cookieToken =
            headers.origin === settings.publicUrl &&
            cookies[COOKIE_NAMES.consoleAdmin];
          return new Connection(socket, hub, {
            slug: params.slug,
            cookieToken,
          });
        },
      });
    },

    async start() {
      await listen(
        payload =>
          hear(payload).catch(err => log.error({ err }, 'bad live event')),
        catchUp,
        err => log.warn({ err }, 'the live listener lost the database'),
      );
      timer = setInterval(pulse, PULSE);
    },

    stop: () => clearInterval(timer),
  };
};
