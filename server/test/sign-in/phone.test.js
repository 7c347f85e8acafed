import { logins } from '../../../dev/identity/logins.js';
import { apiClient } from '../support/apiClient.js';
import { newVerifier, signOnWorld } from './support/world.js';

const world = signOnWorld();
let tenant;
let phone;
beforeEach(async () => {
  tenant = await world.addTenant('oidc');
  phone = await tenant.signInPage();
});

const ask = async (tablet = tenant.anonymous) => {
  const { codeVerifier, codeChallenge } = newVerifier();
  const { id, url, userCode } = await tablet.ok.post('/auth/phone', {
    codeChallenge,
  });
  const path = `/auth/phone/${id}`;
  return {
    id,
    url,
    path,
    wrongCode: userCode === '000000' ? '000001' : '000000',
    poll: changes =>
      tenant.anonymous.post('/auth/phone/token', {
        id,
        codeVerifier,
        ...changes,
      }),
    approve: (changes, by = phone) =>
      by.call('POST', `${path}/approve`, {
        userCode,
        inFront: true,
        ...changes,
      }),
  };
};

const redeem = async request =>
  apiClient(tenant.serverUrl, (await request.poll()).body.token);

test('an unpaired tablet’s approval allows one pairing and nothing else', async () => {
  const room = await tenant.addRoom();
  const other = await tenant.pair(room);
  const request = await ask();
  expect(request.url).toBe(`${tenant.serverUrl}/console/approve/${request.id}`);
  expect(await request.poll()).toMatchObject({
    status: 202,
    body: { status: 'pending' },
  });
  expect((await phone.call('GET', request.path)).body).toEqual({
    status: 'pending',
    kiosk: null,
    address: '127.0.0.1',
    sameAddress: true,
  });

  await request.approve();
  const session = await redeem(request);
  expect((await session.get('/kiosks')).status).toBe(403);
  expect((await session.delete(`/kiosks/${other.id}`)).status).toBe(404);
  expect((await session.post('/kiosks', { roomId: room.id })).status).toBe(201);
  expect((await session.post('/kiosks', { roomId: room.id })).status).toBe(401);
});

test('a paired tablet is named on the phone, and gets its own Admin Panel', async () => {
  const kiosk = await tenant.pair(await tenant.addRoom({ name: 'Atrium' }));
  const request = await ask(kiosk.api);
  expect((await phone.call('GET', request.path)).body.kiosk).toEqual({
    roomName: 'Atrium',
    siteName: 'Main office',
  });

  await request.approve();
  const session = await redeem(request);
  expect(
    (await session.patch(`/kiosks/${kiosk.id}`, { language: 'de' })).status,
  ).toBe(200);
  expect(await tenant.audited('tablet.approved')).toMatchObject([
    { actor: logins.admin.email, target: 'Atrium' },
  ]);
});

test('an approval works once, however many polls race', async () => {
  const request = await ask();
  await request.approve();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => request.poll()),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(7).fill(400),
  ]);
});

test('whoever photographed the QR code cannot redeem the approval, nor spoil it', async () => {
  const request = await ask();
  await request.approve();
  expect(
    (await request.poll({ codeVerifier: newVerifier().codeVerifier })).body
      .code,
  ).toBe('sign_in_failed');
  expect(await tenant.audited('signIn.refused')).toHaveLength(1);
  expect((await request.poll()).status).toBe(200);
});

test('five wrong codes end the request, even when they are sent together', async () => {
  const request = await ask();
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () =>
      request.approve({ userCode: request.wrongCode }),
    ),
  );
  expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(
    5,
  );
  expect((await request.approve()).body.code).toBe('sign_in_expired');
  expect((await request.poll()).body.code).toBe('sign_in_failed');
});

test('a request expires after three minutes', async () => {
  const request = await ask();
  await tenant.age('phone_approvals', 'expires_at', '3 minutes');
  expect((await phone.call('GET', request.path)).body.status).toBe('expired');
  expect((await request.approve()).body.code).toBe('sign_in_expired');
  expect((await request.poll()).body.code).toBe('sign_in_expired');
});

test.each([
  [
    'a minute has passed',
    () => tenant.age('phone_approvals', 'expires_at', '60 seconds'),
  ],
  ['its admin is signed out', () => phone.call('DELETE', '/auth/session')],
])('an approval is void once %s', async (_, happen) => {
  const request = await ask();
  await request.approve();
  await happen();
  expect((await request.poll()).body.code).toBe('sign_in_expired');
});

test('a refused request cannot be approved afterwards', async () => {
  const request = await ask();
  await phone.call('DELETE', request.path);
  expect((await request.approve()).status).toBe(400);
  expect((await request.poll()).body.code).toBe('sign_in_failed');
});

test('approving needs an admin who confirms standing at the tablet', async () => {
  const request = await ask();
  const employee = await tenant.signInPage('employee', logins.employee);
  expect((await request.approve({}, employee)).status).toBe(401);
  expect((await request.approve({ inFront: false })).body.code).toBe('invalid');
  expect((await request.poll()).status).toBe(202);
});
