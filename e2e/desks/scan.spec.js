import { DESK_CODE_LIFETIME } from '@sidelight/rules';
import { logins } from '../../dev/identity/logins.js';
import { setSignOn } from '../../server/src/sign-in/operator.js';
import { showToCamera, test } from '../support/media.js';
import { signInAt } from '../support/signIn.js';
import { expect, expectAccessible } from '../support/test.js';

test('acceptance check 9: a desk code confirms the desk, and scanned again is already confirmed', async ({
  page,
  context,
  stack,
  tenant,
  time,
  media,
  openDoor,
}) => {
  await setSignOn(
    stack.context,
    tenant,
    stack.identity.oidcSettings(tenant.serverUrl),
  );
  await tenant.api.ok.post('/desks', {
    name: 'Desk 14',
    floor: 3,
    zone: 'east wing',
  });

  const phone = await context.newPage();
  await phone.setViewportSize({ width: 360, height: 740 });
  await signInAt(phone, `${tenant.serverUrl}/desk`, logins.employee);
  await phone.getByRole('button', { name: 'Book a desk' }).click();
  await phone.getByRole('radio', { name: 'Desk 14' }).click();
  await phone.getByRole('button', { name: 'Book', exact: true }).click();

  // The code that is scanned is one that the page has had to renew.
  const code = phone.getByRole('img', { name: 'Code for Desk 14' });
  const expired = await code.innerHTML();
  await time.advance(DESK_CODE_LIFETIME);
  await expect.poll(() => code.innerHTML()).not.toBe(expired);

  await openDoor(['camera']);
  const scan = page.getByRole('button', { name: 'Scan desk QR' });
  await scan.waitFor();
  await showToCamera(media, code);
  await scan.click();
  await expect(
    page.getByRole('heading', { name: 'Desk confirmed' }),
  ).toBeVisible();
  await expect(page.getByText('Desk 14 · Floor 3, east wing')).toBeVisible();
  const [booking] = await tenant.db.read(
    sql => sql`select status from desk_bookings`,
  );
  expect(booking.status).toBe('confirmed');

  await time.advance(8000);
  await scan.click();
  await expect(
    page.getByRole('heading', { name: 'Already confirmed' }),
  ).toBeVisible();
  await expectAccessible(page);
  await expect(phone.getByText('Desk confirmed')).toBeVisible();
});

test('acceptance check 10: without the camera, Scan explains why and offers the settings', async ({
  page,
  context,
  openDoor,
}) => {
  await openDoor([]);
  await page.getByRole('button', { name: 'Scan desk QR' }).click();
  await expect(
    page.getByText('Camera access is needed to scan desk codes'),
  ).toBeVisible();
  await expectAccessible(page);

  const settings = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(await settings).toHaveURL(/settings/);
  expect(await page.pageErrors()).toEqual([]);
});
