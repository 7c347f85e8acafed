import { logins } from '../../dev/identity/logins.js';
import { button, goTo, rows, test } from '../support/console.js';
import { connectProvider, logIn, signInAt } from '../support/signIn.js';
import { expect, expectAccessible } from '../support/test.js';

const signInLink = page => page.getByRole('link', { name: /^Sign in with/ });

test('one browser is signed in to two tenants, and they stay apart', async ({
  context,
  page,
  stack,
  tenant,
}) => {
  const other = await stack.addTenant({ slug: `${tenant.slug}-2` });
  const harbour = await tenant.addRoom({ name: 'Harbour' });
  await other.addRoom({ name: 'Orchard' });
  await connectProvider(stack, tenant);
  await connectProvider(stack, other);

  await signInAt(page, `${tenant.serverUrl}/console/rooms`, logins.employee);
  await expect(page.getByRole('alert')).toContainText('Admin role required');
  await signInLink(page).click();
  await logIn(page);
  await expect(page).toHaveURL(`${tenant.serverUrl}/console/rooms`);
  const otherPage = await context.newPage();
  await signInAt(otherPage, `${other.serverUrl}/console/rooms/${harbour.id}`);
  await expect(otherPage.getByText('There is no such room.')).toBeVisible();
  await page.bringToFront();
  await page.reload();
  await expect(rows(page)).toHaveText([/Harbour/]);

  await button(page, 'Sign out').click();
  await expect(signInLink(page)).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await otherPage.bringToFront();
  await otherPage.getByRole('link', { name: 'All rooms' }).click();
  await expect(rows(otherPage)).toHaveText([/Orchard/]);
});

test('only what a person asks for counts as use, and an expired session says so', async ({
  page,
  tenant,
  visit,
}) => {
  const isBackground = async path =>
    'x-sidelight-background' in
    (await page.waitForRequest(`**${path}?*`)).headers();
  const unprompted = isBackground('/sites');
  await visit('/sites');
  expect(await unprompted).toBe(true);
  await expect(rows(page)).toHaveCount(1);
  await tenant.db.transact(
    tx =>
      tx`update credentials set expires_at = now() where kind = 'consoleAdmin'`,
  );

  const clicked = isBackground('/rooms');
  await goTo(page, 'Rooms');
  expect(await clicked).toBe(false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('an unreachable server, an unknown page and an unknown tenant are named', async ({
  page,
  stack,
  visit,
}) => {
  await page.route('**/{rooms,sites}?*', route => route.abort());
  await visit('/rooms');
  await expect(page.getByRole('alert')).toContainText('not reachable');
  // Without the sites, a new room must not fall to the first of them unasked.
  await button(page, 'Add room').click();
  await expect(page.getByLabel('Site')).toHaveAccessibleDescription(
    /not reachable/,
  );
  await button(page, 'Cancel').click();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No rooms yet')).toBeVisible();

  await visit('/nowhere');
  await expect(page.getByText('Page not found')).toBeVisible();
  await page.goto(`${stack.url}/t/nobody`);
  await expect(
    page.getByText('No organisation has this address'),
  ).toBeVisible();
});

test('every page in the menu fits a phone', async ({ page, tenant, visit }) => {
  await tenant.pair(await tenant.addRoom({ name: 'W'.repeat(100) }));
  await page.setViewportSize({ width: 360, height: 740 });
  await visit('/fleet');
  const links = page.locator('nav a');
  await expect(rows(page)).toHaveCount(1);
  await expectAccessible(page);

  for (const link of await links.all()) {
    await button(page, 'Menu').click();
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 360);
  }
  await expectAccessible(page);
});
