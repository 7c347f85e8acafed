import {
  cutNetwork,
  openPairedKiosk,
  restoreNetwork,
} from '../support/kiosk.js';
import { at, expect } from '../support/test.js';
import {
  finish,
  row,
  rowAction,
  searchAndPick,
  test as base,
} from './support.js';

const test = base.extend({
  /** A tablet at Harbour, in a window beside the console. */
  tablet: async ({ context, tenant, time }, provide) => {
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
    await expect(screen.getByText('Harbour', { exact: true })).toBeVisible();
    await provide({ screen, harbour, pairing: { id, pairedAt } });
  },
});

const reassign = async page => {
  const dialog = await rowAction(page, 'Harbour', 'Reassign');
  await searchAndPick(dialog, 'New room', 'Orchard');
  await finish(dialog, 'Reassign');
  await expect(row(page, 'Orchard')).toBeVisible();
};

const expectAtOrchard = async ({ screen, pairing }, tenant) => {
  await expect(screen.getByRole('heading', { name: 'Orchard' })).toBeVisible();
  await expect(screen.getByText('Budget planning').first()).toBeVisible();
  const { items } = await tenant.api.ok.get('/kiosks');
  expect(items).toMatchObject([pairing]);
};

test('acceptance check 12: a kiosk reassigned in the console shows the new room without re-pairing', async ({
  page,
  tablet,
  tenant,
  visit,
}) => {
  await visit('/fleet');
  await reassign(page);
  await expectAtOrchard(tablet, tenant);

  const dialog = await rowAction(page, 'Orchard', 'Change settings');
  await dialog.getByLabel('Language').selectOption('German');
  await finish(dialog, 'Save');
  await expect(
    tablet.screen.getByText('Belegt', { exact: true }),
  ).toBeVisible();
});

test('acceptance check 12, offline: what the kiosk queued still counts for its former room', async ({
  page,
  tablet,
  tenant,
  visit,
}) => {
  const { screen, harbour } = tablet;
  const takeIt = screen.getByRole('button', { name: 'Take it for 30 min' });
  await expect(takeIt).toBeVisible();
  await cutNetwork(screen);
  await takeIt.click();
  await expect(screen.getByText('1 queued')).toBeVisible();

  await visit('/fleet');
  await reassign(page);
  await screen
    .getByRole('button', { name: /Ad-hoc meeting/ })
    .first()
    .click();
  await screen.getByRole('button', { name: 'Extend 15 min' }).click();
  await expect(screen.getByText('2 queued').first()).toBeAttached();
  await restoreNetwork(screen);

  await expectAtOrchard(tablet, tenant);
  await visit(`/rooms/${harbour.id}`);
  await expect(row(page, 'Ad-hoc meeting')).toContainText('10:21 – 11:06');
  await expect(
    screen.getByText(/queued|could not be saved|Ad-hoc/),
  ).toHaveCount(0);
});
