import { randomUUID } from 'node:crypto';
import { startServer } from '../../server/test/support/server.js';
import { BUILT } from '../support/build.js';
import {
  button,
  finish,
  row,
  rowAction,
  rows,
  test,
} from '../support/console.js';
import { giveSession } from '../support/consoleSession.js';
import { at, expect, expectAccessible } from '../support/test.js';

const pairAll = (tenant, names) =>
  Promise.all(
    names.map(async name => tenant.pair(await tenant.addRoom({ name }))),
  );

const heartbeat = (kiosk, report) =>
  kiosk.api.ok.post(`/kiosks/${kiosk.id}/heartbeat`, {
    batteryPct: 90,
    appVersion: '1.0.0',
    queueSize: 0,
    ...report,
  });

test('a new fleet fills live, problems first, and a tablet is found, examined and unpaired', async ({
  page,
  tenant,
  time,
  visit,
}) => {
  await visit('');
  await expect(
    page.getByRole('group', { name: 'Server address' }),
  ).toContainText(tenant.serverUrl);
  await expectAccessible(page);

  await expect(
    page.getByRole('main').getByRole('link', { name: 'Rooms' }),
  ).toHaveAttribute('href', `/t/${tenant.slug}/console/rooms`);

  const [atrium, harbour] = await pairAll(tenant, [
    'Atrium',
    'Harbour',
    'Summit',
  ]);
  await expect(rows(page)).toContainText(['Atrium', 'Harbour', 'Summit']);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await time.advanceTo('10:25');
  await heartbeat(atrium);
  await heartbeat(harbour, {
    batteryPct: 12,
    queueSize: 2,
    diagnostics: [
      {
        id: randomUUID(),
        type: 'action_rejected',
        message: `<b>create</b> at ${at('10:21')}`,
        at: at('10:24'),
      },
    ],
  });
  await expect(rows(page)).toContainText([
    /Summit.*Offline/,
    /Harbour.*Online.*12%, low.*2 waiting.*1\.0\.0/,
    /Atrium.*Online.*Just now.*90%/,
  ]);
  await expect(page.getByText('1 offline')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('harb');
  await expect(rows(page)).toHaveCount(1);
  const dialog = await rowAction(page, 'Harbour', 'Diagnostics');
  await expect(dialog).toContainText('<b>create</b> at 10 Mar 2027, 10:21');
  await finish(dialog, 'Close');

  await rowAction(page, 'Harbour', 'Unpair');
  await expect(dialog).toContainText('2 actions to send');
  await finish(dialog, 'Unpair');
  await expect(row(page, 'Harbour')).toBeHidden();
  const { body } = await harbour.api.get(`/kiosks/${harbour.id}`);
  expect(body.code).toBe('device_revoked');
});

test('settings change for one tablet, or for more than a page of them', async ({
  page,
  tenant,
  visit,
}) => {
  const others = Array.from({ length: 51 }, (_, index) => `Salle ${index}`);
  await pairAll(tenant, ['Atrium', ...others]);
  await visit('/fleet?search=Salle+0');

  const dialog = await rowAction(page, 'Salle 0', 'Change settings');
  await dialog.getByLabel('Large text').selectOption('On');
  await dialog.getByLabel('Voice').selectOption('Off');
  await finish(dialog, 'Save');

  // A tablet ticked earlier is not among "all matches".
  await page.getByRole('searchbox').fill('atrium');
  await page.getByLabel('Select Atrium').check();
  await page.getByRole('searchbox').fill('salle');
  await page.getByText('Next').click();
  await expect(page.locator('tbody tr')).toHaveText([/Salle 50/]);
  await button(page, 'Select all matches').click();
  await expect(page.getByText('51 selected')).toBeVisible();
  await button(page, 'Change settings').click();
  await dialog.getByLabel('Language').selectOption('French');
  await finish(dialog, 'Save');

  const { items } = await tenant.api.ok.get('/kiosks');
  expect(items.filter(kiosk => kiosk.language === 'fr')).toHaveLength(51);
  expect(items.slice(0, 3)).toMatchObject([
    { roomName: 'Atrium', language: null },
    { roomName: 'Salle 0', largeText: true, voiceEnabled: false },
    { largeText: false, voiceEnabled: true },
  ]);
});

test('a server without a speech service says why voice is off', async ({
  page,
  stack,
}) => {
  const server = await startServer({
    database: stack.database,
    clock: stack.clock,
    consoleDir: BUILT.consoleDir,
  });
  try {
    const tenant = await server.addTenant();
    await pairAll(tenant, ['Atrium']);
    await giveSession(page.context(), tenant);
    await page.goto(tenant.serverUrl);

    const dialog = await rowAction(page, 'Atrium', 'Change settings');
    await expect(dialog.getByLabel('Voice')).toBeDisabled();
    await expect(dialog).toContainText('no speech service');
  } finally {
    await server.close();
  }
  // With the server gone, the page does not pass for current.
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await expect(page.getByText('This may be out of date')).toBeVisible();
});
