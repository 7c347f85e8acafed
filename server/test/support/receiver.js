import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { WEBHOOK_EVENTS } from '@sidelight/rules';
import { eventually } from './eventually.js';

export const isSignedBy = (secret, { headers, body }) =>
  headers['sidelight-signature'] ===
  `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;

/** Records what it is sent. It answers `status`, or not at all if that is null. */
export const startReceiver = async (status = 200) => {
  const receiver = { status, requests: [] };
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => 'null');
    const { headers, url } = request;
    receiver.requests.push({ url, headers, body, event: JSON.parse(body) });
    if (receiver.status) {
      response.writeHead(receiver.status, { location: '/elsewhere' }).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/events`;

  return Object.assign(receiver, {
    url,
    subscribe: (tenant, events = WEBHOOK_EVENTS) =>
      tenant.api.ok.post('/webhooks', { url, events }),

    /** Waits until at least `count` requests have come. */
    received: count =>
      eventually(() => {
        if (receiver.requests.length < count) {
          throw new Error(`Got ${receiver.requests.length} of ${count} events`);
        }
        return receiver.requests;
      }),

    close: () => server.close().closeAllConnections(),
  });
};
