import { HOUR, MINUTE } from '@sidelight/rules';
import {
  isAction,
  loseReply,
  pass,
  problem,
  reply,
  startKiosk,
} from '../support/startKiosk';

const everything = () => true;
const noAnswer = ({ timeout }) =>
  new Promise((_, reject) => setTimeout(reject, timeout, new Error('timeout')));

test.each([
  ['a server error', problem(500, 'internal'), 'internal'],
  ['a timeout', noAnswer, 'unreachable'],
])(
  '%s is tried five times, then abandoned and reported',
  async (_, answer, code) => {
    const tablet = await startKiosk();
    tablet.intercept(isAction, answer);
    tablet.book(30);
    await pass(3 * MINUTE);

    const sends = tablet.requests.filter(isAction);
    expect(sends).toHaveLength(5);
    expect(
      new Set(sends.map(each => each.headers['Idempotency-Key'])).size,
    ).toBe(1);
    expect(tablet.status().state).toBe('free');
    expect(tablet.state().notices).toMatchObject([{ type: 'abandoned', code }]);
    expect([...tablet.tenant.diagnostics.values()]).toMatchObject([
      { type: 'action_abandoned' },
    ]);
  },
);

test('an action that arrived is not called abandoned when all five replies are lost', async () => {
  const tablet = await startKiosk();
  tablet.intercept(isAction, loseReply);
  tablet.book(30);
  tablet.extend(15);
  tablet.end();
  await pass(5 * MINUTE);
  expect(tablet.requests.filter(isAction)).toHaveLength(15);
  expect(tablet.state()).toMatchObject({ queue: [], notices: [] });
  expect(tablet.saved()).toMatchObject([{ status: 'ended', version: 3 }]);
});

test.each([
  ['no answer', noAnswer],
  ['no network', () => Promise.reject(new Error('Network Error'))],
  ['a database outage', problem(503, 'unavailable')],
  ["a portal's page", reply(200, 'text/html', '<h1>Sign in to Wi-Fi</h1>')],
  ["a portal's JSON", reply(200, 'application/json', '{"ok":true}')],
  ["a portal's empty answer", reply(204, undefined, '')],
  ["a portal's redirect", reply(302, 'text/html', '')],
  [
    "a proxy's 401",
    reply(401, 'application/json', '{"code":"device_revoked"}'),
  ],
  ["a proxy's 409", reply(409, 'text/plain', 'conflict')],
  ["a proxy's 502", reply(502, 'text/html', 'Bad Gateway')],
  ['a reply cut short', reply(200, 'application/json', '{"items":[')],
])('an hour of %s costs one attempt and changes nothing', async (_, answer) => {
  const tablet = await startKiosk({
    bookings: [{ start: '14:00', end: '15:00' }],
  });
  const recover = tablet.intercept(everything, answer);
  tablet.book(15);
  tablet.extend(15);
  await pass(HOUR);

  expect(tablet.state()).toMatchObject({
    connection: { status: 'offline' },
    pairing: { unpairedReason: null },
    queue: [{ attempts: 1 }, { attempts: 0 }],
    notices: [],
  });
  expect(tablet.shown()).toMatchObject([{ pending: true }, tablet.bookings[0]]);

  recover();
  await pass(25_000);
  expect(tablet.state()).toMatchObject({ queue: [], notices: [] });
  expect(tablet.saved()).toMatchObject([{}, { version: 2 }]);
});

test.each([
  ['408', reply(408, 'text/html', 'Request Timeout')],
  ['429', problem(429, 'rate_limited')],
  ['503 tenant_suspended', problem(503, 'tenant_suspended')],
])('%s means wait and spends no attempt', async (_, answer) => {
  const tablet = await startKiosk();
  const recover = tablet.intercept(isAction, answer);
  tablet.book(30);
  await pass(10 * MINUTE);
  expect(tablet.requests.filter(isAction).length).toBeGreaterThan(5);
  expect(tablet.requests.filter(isAction).length).toBeLessThan(25);
  expect(tablet.state().queue).toMatchObject([{ attempts: 0 }]);

  recover();
  await pass(MINUTE);
  expect(tablet.saved()).toHaveLength(1);
});

test('Retry-After is honoured, also by later taps', async () => {
  const tablet = await startKiosk();
  const wait = problem(429, 'rate_limited', { 'retry-after': '30' });
  tablet.intercept(isAction, wait, 1);
  tablet.book(30);
  await pass(5000);
  tablet.extend(15);
  await pass(24_000);
  expect(tablet.requests.filter(isAction)).toHaveLength(1);
  await pass(1000);
  expect(tablet.state().queue).toEqual([]);
});
