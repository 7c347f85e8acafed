import { apiClient } from '../../server/test/support/apiClient.js';
import { button, finish, goTo, rowAction, test } from '../support/console.js';
import { expect, expectAccessible } from '../support/test.js';

test('the name and default language are changed, and not lost on the way', async ({
  page,
  tenant,
  visit,
}) => {
  await visit('/settings');
  await page.getByLabel('Organisation name').fill('Northwind');
  await page.getByLabel('Default language').selectOption('Spanish');
  await goTo(page, 'Fleet');
  await finish(page.getByRole('dialog'), 'Keep editing');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByRole('navigation')).toContainText('Northwind');
  expect((await tenant.api.ok.get('/tenant')).defaultLanguage).toBe('es');

  await page.getByLabel('Organisation name').fill('Southwind');
  await goTo(page, 'Fleet');
  await finish(page.getByRole('dialog'), 'Discard');
  await expect(page.getByRole('heading', { name: 'Fleet' })).toBeVisible();
});

test('an API key is shown once, reads only by default, and is revoked', async ({
  page,
  tenant,
  visit,
}) => {
  const dialog = page.getByRole('dialog');
  await visit('/api-keys');
  await button(page, 'Create key').click();
  await dialog.getByLabel('Name').fill('Lobby screen');
  await button(dialog, 'Create key').click();

  const key = await dialog.getByRole('code').textContent();
  const program = apiClient(tenant.serverUrl, key);
  expect((await program.get('/rooms')).status).toBe(200);
  expect((await program.post('/sites', {})).status).toBe(403);
  await expectAccessible(page);
  await finish(dialog, 'Done');
  await expect(page.getByText(key)).toBeHidden();

  await rowAction(page, 'Lobby screen', 'Revoke');
  await finish(dialog, 'Revoke');
  expect((await program.get('/rooms')).status).toBe(401);

  const reference = page.getByRole('link', { name: 'API reference' });
  await expect(
    await page.request.get(await reference.evaluate(link => link.href)),
  ).toBeOK();
});
