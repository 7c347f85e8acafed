import { COOKIE_NAMES } from '../../server/src/platform/credentials.js';
import { TODAY, TOMORROW, officeOf } from '../../server/test/support/desks.js';
import { expect, expectAccessible, test } from '../support/test.js';

const openAs = async (page, { credential, baseUrl }, path) => {
  const name = COOKIE_NAMES[credential.kind];
  await page
    .context()
    .addCookies([{ name, value: credential.token, url: `${baseUrl}/` }]);
  await page.goto(baseUrl + path);
};

test('an admin adds, imports, edits and deletes desks', async ({
  page,
  tenant,
}) => {
  const button = name => page.getByRole('button', { name, exact: true });
  const choose = async (desk, item) => {
    await button(`Actions for ${desk}`).click();
    await page.getByRole('menuitem', { name: item }).click();
  };
  await officeOf(tenant).bookDesk({ name: 'Corner' });
  await tenant.api.ok.post('/sites', {
    name: 'Lisbon',
    timezone: 'Europe/Lisbon',
  });
  await openAs(page, await tenant.as('consoleAdmin'), '/console/desks');

  await button('Add desk').click();
  await page.getByLabel('Name').fill('Window');
  await button('Save').click();
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await page.getByLabel('Floor').fill('-1');
  await page.getByLabel('Site', { exact: true }).selectOption('Lisbon');
  await button('Save').click();

  await page.getByRole('button', { name: 'Import' }).click();
  await page.locator('input[type=file]').setInputFiles({
    name: 'desks.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name,Floor,Site\nAisle,2,Lisbon\nCorner,5,Main office',
    ),
  });
  await page.getByRole('button', { name: 'Import 2' }).click();
  await expect(
    page.getByRole('row', { name: /Corner Floor 5.*Booked/ }),
  ).toBeVisible();

  await choose('Window', 'Edit');
  await page.getByLabel('Zone (optional)').fill('east wing');
  await button('Save').click();
  await expect(
    page.getByRole('row', { name: 'Window Floor -1, east wing Lisbon' }),
  ).toBeVisible();
  await expectAccessible(page);

  await choose('Corner', 'Delete');
  await button('Delete').click();
  await expect(
    page.getByText('Corner has 1 booking from today on.'),
  ).toBeVisible();
  await button('Delete anyway').click();
  await expect(page.getByRole('row')).toHaveCount(3);
});

test('an employee is told when a desk has just gone, books another and cancels it', async ({
  page,
  tenant,
}) => {
  const office = officeOf(tenant);
  const { employee, desk } = await office.bookDesk({
    name: 'Corner',
    date: TODAY,
  });
  await office.addDesk({ name: 'Window' });
  await page.setViewportSize({ width: 360, height: 740 });
  await openAs(page, employee, '/desk');
  await expect(
    page.getByRole('img', { name: 'Code for Corner' }),
  ).toBeVisible();
  await expectAccessible(page);

  const book = page.getByRole('button', { name: 'Book', exact: true });
  await page.getByRole('button', { name: 'Book a desk' }).click();
  await expect(page.getByLabel('Day')).toHaveValue(TOMORROW);
  await page.getByRole('radio', { name: 'Corner' }).click();
  await (
    await office.signIn()
  ).ok.post('/desk-bookings', { deskId: desk.id, date: TOMORROW });
  await book.click();
  await expect(page.getByText('Corner is taken on that day.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Window' }).click();
  await book.click();
  await page.getByRole('button', { name: /Cancel Window on Thursday/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel booking' })
    .click();
  await expect(page.getByText('Coming up')).toBeHidden();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(
    page.getByRole('link', { name: 'Sign in with single sign-on' }),
  ).toBeVisible();
});
