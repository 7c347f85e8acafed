import Fastify from 'fastify';
import { requireDeclaredAccess } from '../../src/platform/access.js';
import { listenAs } from '../support/liveSocket.js';
import { startServer } from '../support/server.js';

const lines = [];
let server, ours, theirs;

beforeAll(async () => {
  server = await startServer({
    logger: { stream: { write: line => lines.push(JSON.parse(line)) } },
  });
  [ours, theirs] = [await server.addTenant(), await server.addTenant()];
});
afterAll(() => server.close());

test.each([
  ['no callers', '/t/:slug', undefined],
  ['an empty list', '/t/:slug', []],
  ['an unknown kind', '/t/:slug', ['everyone']],
  ['a credential where none is checked', '/outside', ['apiKey']],
])('a route that declares %s stops the start', async (_, prefix, access) => {
  const app = Fastify();
  requireDeclaredAccess(app);
  app.register(
    async scope => scope.post('/later', { config: { access } }, () => ({})),
    { prefix },
  );
  await expect(app.ready()).rejects.toThrow(
    `POST ${prefix}/later needs config.access`,
  );
});

test("a request's log lines name its tenant", async () => {
  lines.length = 0;
  await ours.api.get('/bookings/malformed');
  await theirs.api.get('/bookings/malformed');
  expect(lines.filter(line => line.msg === 'request refused')).toMatchObject([
    { tenant: ours.slug },
    { tenant: theirs.slug },
  ]);
});

test('a JSON body is read up to 256 KiB, and refused beyond', async () => {
  const post = async bytes => {
    const answer = await server.app.inject({
      method: 'POST',
      url: `/t/${ours.slug}/sites`,
      headers: {
        authorization: `Bearer ${ours.api.token}`,
        'content-type': 'application/json',
      },
      body: '{"name":"Annex","timezone":"UTC"}'.padEnd(bytes),
    });
    return answer.json();
  };
  expect(await post(256 * 1024 + 1)).toMatchObject({ code: 'too_large' });
  expect(await post(256 * 1024)).toMatchObject({ name: 'Annex' });
});

test('a credential holds 16 sockets, and takes none from another', async () => {
  const open = await Promise.all(
    Array.from({ length: 16 }, () => listenAs(ours.api)),
  );
  await expect(listenAs(ours.api)).rejects.toThrow('rate_limited');
  open.push(await listenAs(await ours.as('apiKey')));
  open.forEach(live => live.close());
});
