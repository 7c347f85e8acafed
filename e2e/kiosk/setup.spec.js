import { once } from 'node:events';
import { createServer } from 'node:net';
import { logins } from '../../dev/identity/logins.js';
import { apiClient } from '../../server/test/support/apiClient.js';
import {
  cutNetwork,
  openKiosk,
  restartKiosk,
  restoreNetwork,
} from '../support/kiosk.js';
import { logIn, openTabletBrowser, signInOnTablet } from '../support/signIn.js';
import {
  button,
  enterAddress,
  heading,
  scanAndApprove,
  tapLogo,
  test,
} from '../support/tabletAdmin.js';
import { at, expect, expectAccessible } from '../support/test.js';

const pickHarbour = async page => {
  await button(page, 'Harbour').click();
  await expect(heading(page, 'Harbour')).toBeVisible();
};

test('acceptance check 1: an invalid address shows "Server not reachable" and stays on the Server step', async ({
  page,
  tenant,
}) => {
  const dead = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(dead.unref(), 'listening');
  await openKiosk(page, tenant);

  for (const address of [`https://127.0.0.1:${dead.address().port}`, '???']) {
    await enterAddress(page, address);
    await expect(page.getByRole('alert')).toHaveText('Server not reachable');
    await expect(page.getByLabel('Server address')).toHaveValue(address);
  }
  await expectAccessible(page);
  dead.close();
});

test('the address field refuses http and other pages, and forgives typing', async ({
  page,
  tenant,
}) => {
  await openKiosk(page, tenant);
  const { host, origin, pathname } = new URL(tenant.serverUrl);

  for (const [address, message] of [
    ['http://rooms.example/t/acme', 'The address must use https'],
    [`${origin}/t/nobody`, 'Not a valid tenant'],
    [origin, 'Not a valid tenant'],
  ]) {
    await enterAddress(page, address);
    await expect(page.getByRole('alert')).toHaveText(message);
  }

  await enterAddress(page, ` ${host} ${pathname.toUpperCase()}/ `);
  await expect(page.getByText(tenant.name)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 2: after setup Room Home shows the room and its meetings, and the admin session is over', async ({
  page,
  tenant,
  office,
}) => {
  await tenant.book(office.room, at('11:00'), at('12:00'));
  await tenant.pair(await tenant.addRoom({ name: 'Café Süd' }));
  await office.openAtSignIn();
  const redeemed = page.waitForResponse('**/auth/token');
  await signInOnTablet(page);
  const { token } = await (await redeemed).json();
  const admin = apiClient(tenant.serverUrl, token);
  expect((await admin.get('/rooms')).status).toBe(200);

  await page.getByLabel('Search rooms').fill('SUD cafe');
  await expect(button(page, 'Café Süd')).toContainText('Has a tablet');
  await expect(button(page, 'Harbour')).toBeHidden();
  await expectAccessible(page);
  await page.getByLabel('Search rooms').fill('east');
  await pickHarbour(page);

  await expect(page.getByText('Design review').first()).toBeVisible();
  expect((await admin.get('/rooms')).status).toBe(401);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toContain(token);
  await restartKiosk(page);
  await expect(heading(page, 'Harbour')).toBeVisible();
});

test('pairs over SAML, after refusing someone who is no admin', async ({
  page,
  office,
}) => {
  await office.signOnWith('saml');
  await office.openAtSignIn();
  await signInOnTablet(page, logins.employee);
  await expect(page.getByRole('alert')).toContainText('Admin role required');
  expect(await office.sessions()).toEqual([]);

  await signInOnTablet(page);
  await pickHarbour(page);
});

test('pairs by phone, the only way offered when the provider cannot ask again', async ({
  page,
  stack,
  office,
}) => {
  stack.identity.imitate('google');
  await office.signOnWith('saml');
  await office.openAtSignIn();
  await button(page, 'Cancel').click();
  await expect(button(page, 'single sign-on')).toBeHidden();

  await button(page, 'Sign in on your phone').click();
  await scanAndApprove(page);
  await pickHarbour(page);
  expect(await office.sessions()).toEqual(['revoked']);
});

const expectLinkRefused = async ({ page, tenant, office }) => {
  await expect(page.getByText('did not ask for that sign-in')).toBeInViewport({
    ratio: 1,
  });
  await expect
    .poll(() => tenant.db.read(sql => sql`select action from audit_events`))
    .toContainEqual({ action: 'signIn.refused' });
  expect(await office.sessions()).toEqual([]);
};

test('refuses a deep link that it did not ask for', async ({
  page,
  tenant,
  office,
}) => {
  await office.openAtSignIn();
  const browser = await openTabletBrowser(page);
  const other = 'A'.repeat(43);
  await browser.goto(
    `${tenant.serverUrl}/auth/start?client=kiosk&state=${other}&code_challenge=${other}`,
  );
  await logIn(browser);

  await expectLinkRefused({ page, tenant, office });
});

for (const isPaired of [false, true]) {
  test(`refuses a deep link that comes after the idle return to ${
    isPaired ? 'Room Home' : 'the Server step'
  }`, async ({ page, tenant, office, time }) => {
    await (isPaired
      ? office.openPaired().then(() => tapLogo(page))
      : office.openAtSignIn());
    const browser = await openTabletBrowser(page);
    await time.advance(3 * 60_000);
    await expect(button(page, 'single sign-on')).toBeHidden();
    await logIn(browser);

    await expectLinkRefused({ page, tenant, office });
  });
}

test('an abandoned Room Pick revokes its session and stays in Setup', async ({
  page,
  office,
  time,
}) => {
  await office.openAtSignIn();
  await signInOnTablet(page);
  await expect(button(page, 'Harbour')).toBeVisible();
  await time.advance(3 * 60_000);

  await expect(page.getByLabel('Server address')).toBeVisible();
  await expect.poll(office.sessions).toEqual(['revoked']);
});

test('a tablet that the server has forgotten pairs again and sends what waited', async ({
  page,
  tenant,
  office,
}) => {
  await office.openPaired();
  await button(page, 'Take it for 30 min').waitFor();
  await cutNetwork(page);
  await button(page, 'Take it for 30 min').click();
  await tenant.db.transact(async tx => {
    await tx`delete from credentials where kind = 'kiosk'`;
    await tx`delete from kiosks`;
  });
  await restoreNetwork(page);

  await expect(page.getByRole('alert')).toContainText('1 waiting action');
  await button(page, 'Continue').click();
  await signInOnTablet(page);
  await pickHarbour(page);
  await expect
    .poll(() => tenant.db.read(sql => sql`select source from bookings`))
    .toContainEqual({ source: 'kiosk' });
});
