import {
  button,
  finish,
  goTo,
  row,
  rowAction,
  rows,
  searchAndPick,
  test,
} from '../support/console.js';
import { at, expect, expectAccessible } from '../support/test.js';

// Still the day before, at the tests' 10:20 in Berlin.
test.use({ timezoneId: 'Pacific/Honolulu' });

test('a site is added, then a room in it, and a refused edit keeps what was typed', async ({
  page,
  tenant,
  visit,
}) => {
  const dialog = page.getByRole('dialog');
  await tenant.addRoom({ name: 'Atrium' });
  await tenant.addRoom({ name: 'Harbour' });
  await visit('/sites');
  await button(page, 'Add site').click();
  await dialog.getByLabel('Name').fill('Hudson');
  await searchAndPick(dialog, 'Time zone', 'New York');
  await finish(dialog, 'Save');
  await expectAccessible(page);

  await goTo(page, 'Rooms');
  await button(page, 'Add room').click();
  await dialog.getByLabel('Capacity').fill('0');
  await button(dialog, 'Save').click();
  await expect(dialog.getByLabel('Name')).toBeFocused();
  await expect(dialog).toContainText('Enter a whole number from 1 to 10,000.');
  await expectAccessible(page);

  await dialog.getByLabel('Name').fill('<i>Loft</i> {{x}} $t(save)');
  await dialog.getByLabel('Site').selectOption('Hudson');
  await dialog.getByLabel('Floor').fill('-1');
  await dialog.getByLabel('Capacity').fill('6');
  await dialog.getByLabel('Require check-in').check();
  await dialog.getByLabel('Release after').fill('5');
  await finish(dialog, 'Save');

  await expect(
    page.getByText('<i>Loft</i> {{x}} $t(save) is saved.'),
  ).toBeVisible();
  await expect(row(page, 'Loft')).toContainText(
    /Floor -1.*Hudson.*Within 5 min/,
  );
  expect((await tenant.api.ok.get('/rooms?search=Loft')).items).toMatchObject([
    { timezone: 'America/New_York', checkInRequired: true, capacity: 6 },
  ]);

  await goTo(page, 'Sites');
  await rowAction(page, 'Hudson', 'Delete');
  await button(dialog, 'Delete').click();
  await expect(dialog.getByRole('alert')).toContainText(
    'rooms and desks first',
  );
  await finish(dialog, 'Cancel');

  await page.getByRole('link', { name: '2 rooms' }).click();
  await rowAction(page, 'Atrium', 'Edit');
  await dialog.getByLabel('Name').fill('harbour');
  await dialog.getByLabel('Zone').fill('east wing');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('already has a room of that name');
  await page.keyboard.press('Escape');
  await button(dialog, 'Keep editing').click();
  await dialog.getByLabel('Name').fill('Summit');
  await finish(dialog, 'Save');

  await expect(rows(page)).toHaveText([/Harbour/, /Summit.*east wing/]);
  await expect(button(page, 'Actions for Summit')).toBeFocused();
});

test('Back returns to a search, and deleting a room in use says so first', async ({
  page,
  tenant,
  visit,
}) => {
  const room = await tenant.addRoom({ name: 'Harbour' });
  await tenant.pair(room);
  await tenant.book(room, at('14:00'), at('15:00'));
  await tenant.addRoom({ name: 'Atrium' });
  await visit('/rooms');

  await page.getByRole('searchbox').fill('harb');
  await expect(rows(page)).toHaveCount(1);
  await page.getByRole('link', { name: 'Harbour' }).click();
  await expect(button(page, 'Edit room')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('harb');

  const dialog = await rowAction(page, 'Harbour', 'Delete');
  await button(dialog, 'Delete').click();
  await expect(dialog).toContainText(
    'Harbour has 1 tablet and 1 future booking',
  );
  expect((await tenant.api.get(`/rooms/${room.id}`)).status).toBe(200);

  // Escape while it waits must not hide that it failed.
  await page.route(
    '**/rooms/*?force=true',
    async route => {
      await expect(button(dialog, 'Cancel')).toBeDisabled();
      await page.keyboard.press('Escape');
      await route.abort();
    },
    { times: 1 },
  );
  await button(dialog, 'Delete anyway').click();
  await expect(dialog).toContainText('not reachable');

  await finish(dialog, 'Delete anyway');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test("a room's day is live, in the site's zone, and a booking can be cancelled", async ({
  page,
  tenant,
  time,
  visit,
}) => {
  const room = await tenant.addRoom({ checkInRequired: true });
  await visit(`/rooms/${room.id}`);
  await expect(page.getByText('Free all day')).toBeVisible();

  await tenant.book(room, at('10:30'), at('11:00'), { title: 'Stand-up' });
  const late = await tenant.book(room, at('23:00'), '2027-03-11T01:00+01:00');
  await expect(rows(page)).toContainText([
    /10:30 – 11:00.*Scheduled/,
    '23:00 – 11 Mar 2027, 01:00',
  ]);
  await time.advanceTo('10:31');
  await expect(row(page, 'Stand-up')).toContainText('Waiting for check-in');
  await time.advanceTo('10:41');
  await expect(row(page, 'Stand-up')).toContainText('Released');
  await expectAccessible(page);

  await button(page, 'Next day').click();
  await expect(rows(page)).toHaveText([/10 Mar 2027, 23:00 – 01:00/]);
  await button(page, 'Cancel Design review').click();
  await finish(page.getByRole('dialog'), 'Cancel booking');
  await expect(page.getByText('Free all day')).toBeVisible();
  expect((await tenant.api.ok.get(`/bookings/${late.id}`)).status).toBe(
    'cancelled',
  );
});

test('a spreadsheet is previewed, imported, corrected and imported again', async ({
  page,
  tenant,
  visit,
}) => {
  const dialog = page.getByRole('dialog');
  const choose = (text, encoding) =>
    dialog.locator('input[type=file]').setInputFiles({
      name: 'rooms.csv',
      mimeType: 'application/vnd.ms-excel',
      buffer: Buffer.from(text, encoding),
    });
  const file =
    'Our rooms;;\r\n;;\r\nNAME;floor;Capacity;Site\r\nSäntis;3;8;Lakeside\r\nSummit;top;14;Lakeside';
  await visit('/rooms');

  await button(page, 'Import CSV').click();
  await choose(file, 'latin1');
  await expect(dialog.getByRole('alert')).toContainText('not UTF-8');
  await choose(`\uFEFF${file}`);
  await button(dialog, 'Add Lakeside').click();
  await dialog.getByLabel('Time zone').fill('Zürich');
  await page.getByRole('option', { name: 'Europe/Zurich' }).click();
  await button(dialog, 'Save').click();
  await expect(rows(dialog)).toContainText([
    /Row 5.*Floor "top"/,
    /Säntis.*New/,
  ]);
  await expectAccessible(page);
  expect((await tenant.api.ok.get('/rooms')).items).toEqual([]);
  await finish(dialog, 'Import 1, skip 1');

  await button(page, 'Import CSV').click();
  await choose(file.replace('top', '5').replace(';8', ';10'));
  await expect(row(dialog, 'Säntis')).toContainText('Capacity 8 → 10');
  await finish(dialog, 'Import 2 rows');
  await expect(rows(page)).toHaveCount(2);
  await expect(row(page, 'Säntis')).toContainText('10 seats');
});
