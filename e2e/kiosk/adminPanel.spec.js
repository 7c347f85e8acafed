import { cutNetwork, restartKiosk, restoreNetwork } from '../support/kiosk.js';
import {
  button,
  heading,
  openAdminPanel,
  scanAndApprove,
  tapLogo,
  test,
} from '../support/tabletAdmin.js';
import { expect, expectAccessible } from '../support/test.js';

test('settings are saved on the server, and one that fails says so', async ({
  page,
  tenant,
  office,
}) => {
  const kiosk = await office.openPaired({ voiceEnabled: false });
  await openAdminPanel(page);
  await expectAccessible(page);
  const largeText = page.getByRole('switch', { name: 'Large text' });

  await cutNetwork(page);
  await largeText.click();
  await expect(page.getByText('The change was not saved')).toBeVisible();
  await expect(largeText).not.toBeChecked();
  await restoreNetwork(page);

  await page.getByRole('switch', { name: 'Voice assistant' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('switch', { name: 'Große Schrift' }).click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  expect(await tenant.api.ok.get(`/kiosks/${kiosk.id}`)).toMatchObject({
    language: 'de',
    largeText: true,
    voiceEnabled: true,
  });
});

test('every way out of the Admin Panel revokes its session', async ({
  page,
  office,
  time,
}) => {
  await office.openPaired();
  const waysOut = [
    () => button(page, 'Sign out').click(),
    () => page.locator('body').dispatchEvent('visibilitychange'),
    async () => {
      await button(page, 'Fleet Status').click();
      await expect(page.getByRole('listitem')).toBeVisible();
      await time.advance(60_000);
    },
  ];

  for (const leave of waysOut) {
    await openAdminPanel(page);
    expect(await office.sessions()).toContain('active');
    await leave();
    await expect(heading(page, 'Harbour')).toBeVisible();
    await expect.poll(office.sessions).not.toContain('active');
  }
});

test('an expired session closes the Admin Panel and says why', async ({
  page,
  tenant,
  office,
}) => {
  await office.openPaired();
  await openAdminPanel(page);
  await tenant.db.transact(
    tx => tx`
      update credentials set expires_at = now() - interval '1 second'
      where kind = 'tabletAdmin'`,
  );
  await button(page, 'Reassign room').click();

  await expect(page.getByText('Your admin session has ended')).toBeVisible();
  await expect(heading(page, 'Harbour')).toBeVisible();
});

test('an admin signed in by phone reassigns the tablet without pairing again', async ({
  page,
  tenant,
  office,
}) => {
  const library = await tenant.addRoom({ name: 'Library' });
  const { id } = await office.openPaired();
  await tapLogo(page);
  await button(page, 'Sign in on your phone').click();
  await scanAndApprove(page);
  await button(page, 'Reassign room').click();
  await expect(button(page, 'Harbour')).toContainText('Current room');
  await button(page, 'Library').click();

  await expect(heading(page, 'Library')).toBeVisible();
  const { items } = await tenant.api.ok.get('/kiosks');
  expect(items).toMatchObject([{ id, roomId: library.id }]);
  await expect.poll(office.sessions).toEqual(['revoked']);
});

test('Fleet Status follows the other kiosks live, offline ones first', async ({
  page,
  tenant,
  office,
}) => {
  const other = await tenant.pair(await tenant.addRoom({ name: 'Summit' }));
  await tenant.db.transact(tx => tx`update kiosks set online = false`);
  await office.openPaired();
  await openAdminPanel(page);
  await button(page, 'Fleet Status').click();
  const rows = page.getByRole('listitem');
  await expect(rows).toHaveText([
    /Summit.*No heartbeat yet.*Offline/,
    /Harbour.*This tablet.*Online/,
  ]);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await other.api.ok.post(`/kiosks/${other.id}/heartbeat`, {
    batteryPct: 12,
    appVersion: '1.0.0',
    queueSize: 0,
  });
  await expect(rows.filter({ hasText: 'Summit' })).toHaveText(
    /Last heartbeat 10:2\d.*Battery 12%.*Online/,
  );
  await expect(page.getByText('2 of 2 tablets online')).toBeVisible();

  await tenant.api.ok.delete(`/kiosks/${other.id}`);
  await expect(rows).toHaveText([/Harbour/]);
});

test('unpairing warns of waiting actions, then erases the tablet', async ({
  page,
  tenant,
  office,
}) => {
  await page.route('**/bookings', route => route.fulfill({ status: 429 }));
  const { deviceToken } = await office.openPaired();
  await button(page, 'Take it for 30 min').click();
  await openAdminPanel(page);
  await button(page, 'Unpair this tablet').click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 action has not reached the server',
  );
  await button(page, 'Discard and unpair').click();

  await expect(page.getByLabel('Server address')).toHaveValue('');
  expect((await tenant.api.ok.get('/kiosks')).items).toEqual([]);
  await expect.poll(office.sessions).toEqual(['revoked']);
  await restartKiosk(page);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toContain(deviceToken);
  expect(stored).not.toContain('Harbour');
});

test('with the provider down, sign-in says so and the kiosk carries on', async ({
  page,
  stack,
  office,
}) => {
  await office.openPaired();
  stack.identity.setDown(true);
  await tapLogo(page);
  await button(page, 'single sign-on').click();
  await expect(page.getByRole('alert')).toContainText('is not answering');

  await button(page, 'Back').click();
  const saved = page.waitForResponse('**/bookings');
  await button(page, 'Take it for 30 min').click();
  expect((await saved).status()).toBe(201);
});
