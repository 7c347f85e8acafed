import { expect, test } from '../support/test.js';

test('the API reference makes a call, with nothing from outside', async ({
  page,
  stack,
  tenant,
}) => {
  const faults = [];
  page.on(
    'console',
    line => line.type() === 'error' && faults.push(line.text()),
  );
  await page.route(
    ({ origin }) => origin !== stack.url,
    route => {
      faults.push(route.request().url());
      return route.abort();
    },
  );
  await tenant.addRoom({ name: 'Atrium' });

  await page.goto(`${stack.url}/docs`);
  await page.locator('[data-variable=slug]').fill(tenant.slug);
  await page.getByRole('button', { name: 'Authorize', exact: true }).click();
  await page.getByLabel('auth-bearer-value').fill(tenant.api.token);
  await page.getByRole('button', { name: 'Apply credentials' }).first().click();
  await page.getByRole('button', { name: 'Close' }).first().click();
  await page.getByText('List rooms by name').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();

  await expect(page.locator('.live-responses-table')).toContainText('Atrium');
  expect(faults).toEqual([]);
});
