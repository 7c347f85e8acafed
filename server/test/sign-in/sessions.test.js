import { logins } from '../../../dev/identity/logins.js';
import { createBrowser } from './support/browser.js';
import { signOnWorld } from './support/world.js';

const world = signOnWorld();
let tenant;
beforeEach(async () => {
  tenant = await world.addTenant('oidc');
});

const status = async answer => (await answer).status;

describe('a tablet’s session', () => {
  test('pairs once, and is revoked by pairing', async () => {
    const room = await tenant.addRoom();
    const session = await tenant.signInApp();
    expect(await status(session.post('/kiosks', { roomId: room.id }))).toBe(
      201,
    );
    expect(await status(session.get('/rooms'))).toBe(401);
    expect(await tenant.audited('kiosk.paired')).toMatchObject([
      { actor: logins.admin.email },
    ]);
  });

  test('changes only its own kiosk, reads the fleet, and reaches nothing of the console', async () => {
    const room = await tenant.addRoom();
    const [own, other] = [await tenant.pair(room), await tenant.pair(room)];
    const session = await tenant.signInApp({ kiosk_id: own.id });

    expect(
      await status(session.patch(`/kiosks/${own.id}`, { largeText: true })),
    ).toBe(200);
    expect(
      await status(session.patch(`/kiosks/${other.id}`, { largeText: true })),
    ).toBe(404);
    expect(await status(session.get('/kiosks'))).toBe(200);
    for (const path of [
      '/sign-on',
      '/sessions',
      '/api-keys',
      '/audit-events',
    ]) {
      expect(await status(session.get(path))).toBe(403);
    }
  });

  test('lasts ten minutes', async () => {
    const session = await tenant.signInApp();
    await tenant.age('credentials', 'expires_at', '8 minutes');
    expect(await status(session.get('/rooms'))).toBe(200);
    await tenant.age('credentials', 'expires_at', '2 minutes');
    expect(await status(session.get('/rooms'))).toBe(401);
  });
});

describe('a console session', () => {
  test('returns to the page that asked, with a cookie that scripts cannot read', async () => {
    const browser = createBrowser();
    const return_to = `/t/${tenant.slug}/console/rooms?search=east`;
    const end = await browser.toEnd(
      tenant.start({ client: 'console', return_to }),
      logins.admin,
    );

    expect(end.href).toBe(world.server.url + return_to);
    expect(browser.lastHeaders.get('set-cookie').replace(/[=][^;]+/, '')).toBe(
      `sidelight_console; Path=/t/${tenant.slug}; HttpOnly; Secure; SameSite=Lax`,
    );
    expect(await tenant.audited('signIn.succeeded')).toMatchObject([
      {
        actor: logins.admin.email,
        detail: { issuer: `${world.identity.url}/oidc`, subject: 'admin' },
      },
    ]);
  });

  test.each([
    ['last_used_at', '30 minutes'],
    ['expires_at', '8 hours'],
  ])('ends when %s is %s older', async (column, interval) => {
    const { call } = await tenant.signInPage();
    await tenant.age('credentials', column, interval);
    expect(await status(call('GET', '/auth/session'))).toBe(401);
  });

  test('ends on sign-out, which another site cannot ask for', async () => {
    const { call } = await tenant.signInPage();
    expect(
      await status(
        call('DELETE', '/auth/session', undefined, {
          origin: 'https://other.example',
        }),
      ),
    ).toBe(403);
    expect(await status(call('DELETE', '/auth/session'))).toBe(204);
    expect(await tenant.liveSessions()).toHaveLength(0);
  });

  test('replaces the one that the browser held, and leaves another tenant’s alone', async () => {
    const { browser } = await tenant.signInPage();
    const elsewhere = await (
      await world.addTenant('oidc')
    ).signInPage('console', logins.admin, browser);
    await tenant.signInPage('console', logins.admin, browser);

    expect(await tenant.liveSessions()).toHaveLength(1);
    expect(await status(elsewhere.call('GET', '/auth/session'))).toBe(200);
  });

  test('lists and revokes sessions, but not keys', async () => {
    const tablet = await tenant.signInApp();
    await tenant.signInPage('employee', logins.employee);
    const { call } = await tenant.signInPage();

    const { items } = (await call('GET', '/sessions')).body;
    expect(items).toMatchObject([
      { kind: 'consoleAdmin', current: true, address: '127.0.0.1' },
      { kind: 'tabletAdmin', current: false },
    ]);
    expect(
      (await call('GET', '/sessions?of=employees&search=EMPLOYEE@')).body.items,
    ).toHaveLength(1);
    expect(await status(call('DELETE', `/sessions/${items[1].id}`))).toBe(204);
    expect(await status(tablet.get('/rooms'))).toBe(401);
    expect(
      await status(call('DELETE', `/sessions/${tenant.api.credential.id}`)),
    ).toBe(404);
  });
});

test('an employee’s session grants nothing of an admin’s, even to an admin', async () => {
  const { call } = await tenant.signInPage('employee', logins.admin);
  const companion = await tenant.signInApp(
    { client: 'companion' },
    logins.admin,
  );

  expect((await companion.ok.get('/auth/employee-session')).kind).toBe(
    'employee',
  );
  expect(await status(companion.get('/kiosks'))).toBe(403);
  expect(await status(call('GET', '/kiosks'))).toBe(401);
});

test('ended sessions and attempts are swept away, and keys are not', async () => {
  await tenant.signInApp();
  await tenant.age('credentials', 'expires_at', '2 days');
  await tenant.age('sign_in_attempts', 'started_at', '2 hours');
  await world.server.sweep();

  const [credentials, attempts] = await tenant.db.read(sql => [
    sql`select kind from credentials`,
    sql`select from sign_in_attempts`,
  ]);
  expect(credentials).toMatchObject([{ kind: 'apiKey' }]);
  expect(attempts).toHaveLength(0);
});
