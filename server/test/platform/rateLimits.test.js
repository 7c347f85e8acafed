import { jest } from '@jest/globals';
import Fastify from 'fastify';
import { answerError } from '../../src/platform/errorHandler.js';
import { accessRefused } from '../../src/platform/problems.js';
import { registerRateLimits } from '../../src/platform/rateLimits.js';

const LIMIT = 2;
let app;

beforeEach(() => {
  app = Fastify().setErrorHandler(answerError);
  app.register(
    async scope => {
      scope.addHook('onRequest', async request => {
        const id = request.headers.authorization;
        request.tenant = { id: request.params.slug };
        request.caller = id && id !== 'wrong' ? { id } : null;
        request.refusal = id === 'wrong' && accessRefused('unauthorized');
      });
      registerRateLimits(scope, { settings: { rateLimitPerMinute: LIMIT } });
      scope.get('/rooms', async () => ({}));
      scope.get('/auth/start', async () => ({}));
    },
    { prefix: '/t/:slug' },
  );
});

afterEach(() => app.close());

const call = ({ url = '/t/a/rooms', as, remoteAddress }) =>
  app.inject({ url, remoteAddress, headers: as && { authorization: as } });

const served = async (times, request) => {
  const answers = await Promise.all(
    Array.from({ length: times }, () => call(request)),
  );
  return answers.filter(({ statusCode }) => statusCode === 200).length;
};

test('a credential past its limit is told how long to wait', async () => {
  expect(await served(5, { as: 'one' })).toBe(LIMIT);
  const refused = await call({ as: 'one' });
  expect(refused.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(refused.headers['content-type']).toMatch('application/problem+json');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
});

test("a runaway credential does not use up its tenant's allowance", async () => {
  await served(101 * LIMIT, { as: 'runaway' });
  expect(await served(1, { as: 'other' })).toBe(1);
});

test('many credentials share a limit that binds only their tenant', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  for (let key = 0; key < 5; key += 1) {
    expect(await served(LIMIT, { as: `key-${key}` })).toBe(LIMIT);
  }
  expect(await served(1, { as: 'fresh' })).toBe(0);
  expect(await served(1, { as: 'fresh', url: '/t/b/rooms' })).toBe(1);
  now.mockReturnValue(60_000 / (100 * LIMIT));
  expect(await served(LIMIT, { as: 'later' })).toBe(1);
  now.mockRestore();
});

test("what the tenant's limit refuses costs the credential nothing", async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  for (let key = 0; key < 5; key += 1) {
    await served(LIMIT, { as: `key-${key}` });
  }
  expect(await served(10 * LIMIT, { as: 'patient' })).toBe(0);
  now.mockReturnValue(30_000);
  expect(await served(10 * LIMIT, { as: 'patient' })).toBe(LIMIT);
  now.mockRestore();
});

test.each([
  ['anonymous requests', {}, 50],
  ['sign-ins', { url: '/t/a/auth/start' }, 2],
  ['wrong tokens', { as: 'wrong' }, 1],
])(
  '%s are limited by address and hold up nobody else',
  async (_, kind, times) => {
    expect(await served(101 * LIMIT, kind)).toBe(times * LIMIT);
    expect(await served(1, { ...kind, remoteAddress: '192.0.2.9' })).toBe(1);
    expect(await served(1, { as: 'kiosk' })).toBe(1);
  },
);

test('an IPv6 network counts as one address', async () => {
  await served(LIMIT, { as: 'wrong', remoteAddress: '2001:db8::1' });
  expect(await served(1, { as: 'wrong', remoteAddress: '2001:db8::2' })).toBe(
    0,
  );
});
