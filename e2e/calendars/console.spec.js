import { MINUTE } from '@sidelight/rules';
import { button, finish, row, rowAction, test } from '../support/console.js';
import { expect, expectAccessible } from '../support/test.js';

test('an admin connects an account, links rooms, sees a fault and disconnects', async ({
  page,
  visit,
  tenant,
  stack: { calendar, clock },
}) => {
  const birch = calendar.addRoom({ name: 'Birch tree' });
  calendar.addRoom({ name: 'Cedar tree', floor: 4, capacity: 12 });
  const existing = await tenant.addRoom({ name: 'birch tree' });
  const account = calendar.account();
  const dialog = page.getByRole('dialog');

  await visit('/calendars');
  await button(page, 'Connect a calendar').click();
  await dialog.getByLabel('Directory (tenant) ID').fill(account.directoryId);
  await dialog.getByLabel('Application (client) ID').fill(account.clientId);
  await dialog.getByLabel('Client secret').fill('wrong');
  await button(dialog, 'Test and save').click();
  await expect(dialog.getByRole('alert')).toContainText(
    'Invalid client secret',
  );
  await expectAccessible(page);
  await dialog.getByLabel('Client secret').fill(account.clientSecret);
  await button(dialog, 'Test and save').click();

  await dialog.getByLabel('Search calendars').fill('tree');
  await expect(dialog.getByRole('checkbox')).toHaveCount(3);
  await dialog.getByLabel('Select all 2').check();
  await expectAccessible(page);
  await finish(dialog, 'Link 2 rooms');
  await expect(row(page, 'In sync')).toHaveCount(2);
  expect((await tenant.api.ok.get('/rooms')).items).toMatchObject([
    { id: existing.id, calendarResourceId: birch },
    { name: 'Cedar tree', floor: 4, capacity: 12 },
  ]);

  calendar.conditions.fail({ resourceId: birch, status: 403 });
  clock.advance(5 * MINUTE);
  await rowAction(page, 'birch tree', 'Sync now');
  await expect(row(page, birch)).toContainText(
    /May be out of date.*refused permission/,
  );
  await visit('/rooms');
  await page.getByRole('link', { name: 'See why' }).click();
  await expect(row(page, birch)).toBeVisible();
  await expectAccessible(page);

  await finish(await rowAction(page, 'birch tree', 'Unlink'), 'Unlink');
  await rowAction(page, account.directoryId, 'Link by address');
  const unlisted = calendar.addRoom({ name: 'Annexe' });
  await dialog.getByLabel('Room', { exact: true }).selectOption(existing.id);
  await dialog.getByLabel('email address').fill(unlisted);
  await finish(dialog, 'Link');
  await expect(row(page, unlisted)).toContainText('birch tree');

  await rowAction(page, account.directoryId, 'Disconnect');
  await finish(dialog, 'Disconnect');
  await expect(page.getByText('No calendar yet')).toBeVisible();
});

test('a Google key can be pasted as it stands in the key file', async ({
  page,
  visit,
  stack,
}) => {
  const account = stack.calendar.account('google');
  await visit('/calendars');
  await button(page, 'Connect a calendar').click();
  await page.getByText('Google', { exact: true }).click();
  await page.getByLabel('user it acts as').fill(account.userEmail);
  await page.getByLabel('Service account email').fill(account.clientEmail);
  await page.getByLabel('Private key').fill(JSON.stringify(account.privateKey));
  await button(page, 'Test and save').click();
  await expect(
    page.getByRole('dialog', { name: 'Choose rooms' }),
  ).toBeVisible();
});
