import { createHash } from 'node:crypto';
import { setupURLPolyfill } from 'react-native-url-polyfill';
import { createApiClient } from '../../src/services/apiClient';
import { getTenant } from '../../src/services/authService';
import { createSignIn } from '../../src/services/signInFlow';
import { createTestDevice } from '../support/testDevice';

jest.useFakeTimers();
setupURLPolyfill();

const serverUrl = 'https://rooms.example/t/acme';
const descriptor = {
  product: 'sidelight',
  id: 'acme',
  name: 'Acme',
  serverUrl,
  signInUrl: `${serverUrl}/auth/start`,
  browserSignIn: true,
};

const answer = (status, data, type = 'application/json') => ({
  status,
  data,
  headers: { 'content-type': type },
});
const problem = (status, code) =>
  answer(status, { status, code }, 'application/problem+json');
const page = status => answer(status, '<html>', 'text/html');
const SESSION = answer(200, { token: 'admin' });
const PENDING = answer(202, { status: 'pending' });
const REQUEST = answer(201, { id: 'r', url: serverUrl, userCode: 'BCDF' });

/** A sign-in against a server that gives `answers` in turn. */
const setUp = (answers, tenant = descriptor) => {
  const calls = [];
  const adapter = async config => {
    calls.push(config);
    return { ...(await (answers.shift() ?? answer(204))), config };
  };
  const device = createTestDevice({ adapter });
  const open = jest.spyOn(device.browser, 'open');
  const api = createApiClient({ device, serverUrl });
  const seen = { progress: {}, sessions: [] };
  const onProgress = next => {
    seen.progress = typeof next === 'function' ? next(seen.progress) : next;
  };
  const flow = createSignIn({ device, api, tenant, kiosk: null, onProgress });
  const leave = flow.open(session => seen.sessions.push(session));
  const sent = name => new URL(open.mock.lastCall[0]).searchParams.get(name);
  const comeBack = (query = `state=${sent('state')}&code=c`) => {
    device.test.openLink(`app.sidelight.kiosk://signed-in?${query}`);
    return jest.advanceTimersByTimeAsync(0);
  };
  return { api, calls, comeBack, flow, leave, open, seen, sent };
};

afterEach(() => jest.clearAllTimers());

test.each([
  ['a web page', page(200), 'not_a_tenant'],
  ['an unknown name', problem(404, 'not_found'), 'not_a_tenant'],
  ['other JSON', answer(200, []), 'not_a_tenant'],
  ...[
    { product: 'other' },
    { serverUrl: 'https://other.example/t/acme' },
    { signInUrl: `${serverUrl}-other/auth/start` },
  ].map(change => [
    JSON.stringify(change),
    answer(200, { ...descriptor, ...change }),
    'not_a_tenant',
  ]),
  ['a proxy whose server is down', page(502), 'foreign_answer'],
  ['a suspension', problem(503, 'tenant_suspended'), 'tenant_suspended'],
])('%s is no descriptor', async (_name, given, code) => {
  const { api } = setUp([given]);
  await expect(getTenant(api, serverUrl)).rejects.toMatchObject({ code });
});

test('redeems a code once, with the verifier of its own challenge', async () => {
  const { flow, comeBack, calls, seen, sent } = setUp([SESSION]);
  await flow.startInBrowser();
  await Promise.all([comeBack(), comeBack()]);

  expect(calls).toHaveLength(1);
  const { codeVerifier } = JSON.parse(calls[0].data);
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    sent('code_challenge'),
  );
  expect(seen.sessions).toEqual([{ serverUrl, token: 'admin' }]);
});

test('a link with another state gives no session, and does not spoil the sign-in under way', async () => {
  const { flow, comeBack, seen } = setUp([SESSION, SESSION]);
  await flow.startInBrowser();
  await comeBack('state=other&code=c');
  expect(seen).toEqual({
    progress: { way: 'browser', error: 'unexpected_link' },
    sessions: [],
  });

  await comeBack();
  expect(seen.sessions).toHaveLength(1);
});

test('a session that arrives after the screen has closed is revoked', async () => {
  const slow = new Promise(resolve => setTimeout(resolve, 1000, SESSION));
  const { flow, comeBack, leave, calls, seen } = setUp([slow]);
  await flow.startInBrowser();
  await comeBack();
  leave();
  await jest.advanceTimersByTimeAsync(1000);

  expect(seen.sessions).toEqual([]);
  expect(calls[1]).toMatchObject({ method: 'delete', url: '/auth/session' });
  expect(calls[1].headers.Authorization).toBe('Bearer admin');
});

test('says so when the tablet has no browser', async () => {
  const { flow, open, seen } = setUp([]);
  open.mockRejectedValueOnce(new Error('Could not open URL'));
  await flow.startInBrowser();

  expect(seen.progress.error).toBe('no_browser');
});

test('a phone-only tenant gets a code at once, which outlasts an outage', async () => {
  const { open, seen } = setUp(
    [REQUEST, PENDING, page(502), problem(429, 'rate_limited'), SESSION],
    { ...descriptor, browserSignIn: false },
  );
  await jest.advanceTimersByTimeAsync(7000);
  expect(seen.progress.request.userCode).toBe('BCDF');

  await jest.advanceTimersByTimeAsync(2000);
  expect(seen.sessions).toHaveLength(1);
  expect(open).not.toHaveBeenCalled();
});

test('stops asking about a code that expired or was cancelled', async () => {
  const expired = problem(400, 'sign_in_expired');
  const { flow, calls, seen } = setUp([REQUEST, expired, REQUEST]);
  await flow.startOnPhone();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(seen.progress).toEqual({ way: 'phone', error: 'sign_in_expired' });

  await flow.startOnPhone();
  flow.cancel();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(calls).toHaveLength(3);
});
