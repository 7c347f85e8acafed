import { startStack } from '../../dev/stack.js';
import { addSwitchRoutes } from '../../dev/switchRoutes.js';
import { openPairedKiosk } from '../support/kiosk.js';
import { at, expect, test } from '../support/test.js';

let stack;

test.beforeAll(async () => {
  // As under npm run dev, which builds the console first.
  process.env.NODE_ENV = 'production';
  const describe = () => ({ tenants: [], logins: [] });
  stack = await startStack({
    prepare: (app, { speech }) => addSwitchRoutes(app, { speech, describe }),
  });
});

test.afterAll(() => stack.close());

test('served from source, the tablet follows the network and clock switches', async ({
  page,
}) => {
  const tenant = await stack.addTenant({ timezone: 'Europe/Berlin' });
  const room = await tenant.addRoom();
  stack.clock.set(at('10:20'));
  await tenant.book(room, at('11:00'), at('12:00'));
  await openPairedKiosk(page, {
    serverUrl: tenant.serverUrl,
    apiKey: tenant.api.token,
    roomId: room.id,
    framed: true,
  });
  const screen = page.frameLocator('iframe');
  const shown = text => screen.getByText(text, { exact: true });
  await shown('Free').waitFor({ timeout: 60_000 });

  await page.getByLabel('Connected').uncheck();
  await expect(shown('Offline')).toBeVisible();
  await page.getByRole('button', { name: '+1 h' }).click();
  await expect(shown('Busy')).toBeVisible();
  await page.getByLabel('Connected').check();
  await expect(shown('Offline')).toBeHidden();
});
