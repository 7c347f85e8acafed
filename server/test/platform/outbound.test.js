import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { createOutbound } from '../../src/platform/outbound.js';

// Both listeners are the test's own, and every name resolves to one of them.
const ALLOWED = '127.0.0.1';
const FORBIDDEN = '127.0.0.2';

const answers = {
  '/echo': (request, response) => request.pipe(response),
  '/empty': (_, response) => response.writeHead(204).end(),
  '/hang': () => {},
  '/trickle': (_, response) => response.write('a'),
  '/drop': request => request.socket.destroy(),
  '/large': (_, response) => response.end(Buffer.alloc(5000)),
  '/packed': (_, response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(500_000))),
  '/loop': (_, response) =>
    response.writeHead(302, { location: '/loop' }).end(),
  '/redirect': (request, response) =>
    response.writeHead(307, { location: request.headers.to }).end(),
};

const listen = async host => {
  const listener = { connections: 0 };
  const server = createServer((...pair) => answers[pair[0].url](...pair));
  server.on('connection', () => (listener.connections += 1));
  await once(server.listen(0, host), 'listening');
  const { port } = server.address();
  return Object.assign(listener, {
    url: (path, name = host) => `http://${name}:${port}${path}`,
    close: () => server.close().closeAllConnections(),
  });
};

let open, closed, outbound, resolved;

beforeEach(async () => {
  [open, closed] = await Promise.all([ALLOWED, FORBIDDEN].map(listen));
  resolved = [];
  outbound = createOutbound({
    allow: [`${ALLOWED}/32`],
    lookup: (_host, _options, done) =>
      setImmediate(() =>
        resolved.length > 0
          ? done(
              null,
              resolved.shift().map(address => ({ address, family: 4 })),
            )
          : done(Object.assign(new Error(), { code: 'ENOTFOUND' })),
      ),
  });
});

afterEach(async () => {
  await outbound.close();
  open.close();
  closed.close();
  expect(closed.connections).toBe(0);
});

const failure = (...call) =>
  outbound.fetch(...call).then(
    () => null,
    ({ code, message }) => ({ code, message }),
  );

test('sends a body, follows a redirect and answers like fetch', async () => {
  const response = await outbound.fetch(open.url('/redirect'), {
    method: 'POST',
    headers: { to: '/echo' },
    body: '{"room":"Süd"}',
  });
  expect(response.url).toBe(open.url('/echo'));
  expect(response.redirected).toBe(true);
  expect(await response.json()).toEqual({ room: 'Süd' });
  expect((await outbound.fetch(open.url('/empty'))).status).toBe(204);
});

test('reaches no private address by default', async () => {
  const strict = createOutbound();
  await expect(strict.fetch(open.url('/echo'))).rejects.toThrow(
    'private network',
  );
  expect(open.connections).toBe(0);
  await strict.close();
});

test.each([FORBIDDEN, '2130706434', '0x7f.2', '[::ffff:127.0.0.2]'])(
  'refuses a private address written as %s',
  async name => {
    expect((await failure(closed.url('/echo', name))).code).toBe('refused');
  },
);

test('refuses a name for a private address without revealing it', async () => {
  resolved.push([FORBIDDEN]);
  const { code, message } = await failure(closed.url('/echo', 'inside.test'));
  expect(code).toBe('refused');
  expect(message).toContain('inside.test');
  expect(message).not.toContain(FORBIDDEN);
});

test('dials the address it judged, and judges each new connection', async () => {
  resolved.push([FORBIDDEN, ALLOWED], [FORBIDDEN]);
  const url = open.url('/drop', 'moving.test');
  expect((await failure(url)).message).toMatch('closed the connection');
  expect((await failure(url)).code).toBe('refused');
  expect(open.connections).toBe(1);
});

test.each([FORBIDDEN, 'inside.test'])(
  'refuses a redirect to %s',
  async name => {
    resolved.push([FORBIDDEN]);
    const headers = { to: closed.url('/echo', name) };
    expect((await failure(open.url('/redirect'), { headers })).code).toBe(
      'refused',
    );
  },
);

test.each([
  ['/hang', { timeoutMs: 50 }, 'timeout'],
  ['/trickle', { timeoutMs: 50 }, 'timeout'],
  ['/large', { maxBytes: 4999 }, 'too_large'],
  ['/packed', { maxBytes: 5000 }, 'too_large'],
  ['/loop', {}, 'redirect'],
])('gives up on %s', async (path, limits, code) => {
  expect((await failure(open.url(path), limits)).code).toBe(code);
});

test('does not wait for a body it was told to discard', async () => {
  const url = open.url('/trickle');
  expect((await outbound.fetch(url, { discardBody: true })).status).toBe(200);
});

test('says in plain words what went wrong', async () => {
  expect((await failure(open.url('/echo', 'missing.test'))).message).toMatch(
    /^missing\.test:\d+ could not be found\.$/,
  );
  expect(
    (await failure(open.url('/echo').replace('http', 'https'))).message,
  ).toMatch('could not set up an encrypted connection');
});

test('refuses what is not a plain web address', async () => {
  const withPassword = open.url('/echo', `user:secret@${ALLOWED}`);
  for (const url of ['', '/echo', 'data:,hello', withPassword]) {
    expect((await failure(url)).code).toBe('invalid_url');
    expect(() => outbound.checkUrl(url)).toThrow('The address must');
  }
});

test('checks a URL for a form without connecting', () => {
  expect(() => outbound.checkUrl(open.url('/echo'))).not.toThrow();
  expect(() => outbound.checkUrl(closed.url('/echo'))).toThrow('private');
  expect(() => createOutbound().checkUrl('http://hooks.test')).toThrow('https');
  expect(open.connections).toBe(0);
});
