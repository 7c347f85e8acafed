import {
  finish,
  row,
  rowAction,
  searchAndPick,
  test,
} from '../support/console.js';
import {
  cutNetwork,
  openPairedKiosk,
  restoreNetwork,
} from '../support/kiosk.js';
import { at, expect } from '../support/test.js';

const reassign = async (page, from, to) => {
  // A tab in the background draws one frame a second.
  await page.bringToFront();
  const dialog = await rowAction(page, from, 'Reassign');
  await searchAndPick(dialog, 'New room', to);
  await finish(dialog, 'Reassign');
  await expect(row(page, to)).toBeVisible();
};

test('acceptance check 12: a kiosk reassigned in the console shows the new room without re-pairing', async ({
  context,
  page,
  tenant,
  time,
  visit,
}) => {
  await time.advanceTo('10:21');
  const harbour = await tenant.addRoom({ name: 'Harbour' });
  const orchard = await tenant.addRoom({ name: 'Orchard' });
  await tenant.book(orchard, at('10:00'), at('11:30'), {
    title: 'Budget planning',
  });
  const screen = await context.newPage();
  const { id, pairedAt } = await openPairedKiosk(screen, {
    serverUrl: tenant.serverUrl,
    apiKey: tenant.api.token,
    roomId: harbour.id,
  });
  const expectAt = async (name, meeting) => {
    await expect(screen.getByRole('heading', { name })).toBeVisible();
    await expect(screen.getByText(meeting).first()).toBeVisible();
    const { items } = await tenant.api.ok.get('/kiosks');
    expect(items).toMatchObject([{ id, pairedAt }]);
  };

  await test.step('offline: what it queued counts for its former room', async () => {
    const takeIt = screen.getByRole('button', { name: 'Take it for 30 min' });
    await expect(takeIt).toBeVisible();
    await cutNetwork(screen);
    await takeIt.click();
    await expect(screen.getByText('1 queued')).toBeVisible();

    await visit('/fleet');
    await reassign(page, 'Harbour', 'Orchard');
    await screen.bringToFront();
    await screen
      .getByRole('button', { name: /Ad-hoc meeting/ })
      .first()
      .click();
    await screen.getByRole('button', { name: 'Extend 15 min' }).click();
    await expect(screen.getByText('2 queued').first()).toBeAttached();
    await restoreNetwork(screen);

    await expectAt('Orchard', 'Budget planning');
    await expect(
      screen.getByText(/queued|could not be saved|Ad-hoc/),
    ).toHaveCount(0);
    await expect
      .poll(() =>
        tenant.api.ok.get(`/rooms/${harbour.id}/bookings?date=2027-03-10`),
      )
      .toMatchObject({ items: [{ start: at('10:21'), end: at('11:06') }] });
  });

  await test.step('online: its room and language change at once', async () => {
    await reassign(page, 'Orchard', 'Harbour');
    await expectAt('Harbour', 'Ad-hoc meeting');

    const dialog = await rowAction(page, 'Harbour', 'Change settings');
    await dialog.getByLabel('Language').selectOption('German');
    await finish(dialog, 'Save');
    await expect(screen.getByText('Belegt', { exact: true })).toBeVisible();
  });
});
