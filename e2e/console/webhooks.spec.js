import { setSignOn } from '../../server/src/sign-in/operator.js';
import {
  isSignedBy,
  startReceiver,
} from '../../server/test/support/receiver.js';
import { signInAt } from '../support/signIn.js';
import { at, expect, expectAccessible, test } from '../support/test.js';

let receiver;

test.beforeEach(async () => {
  receiver = await startReceiver();
});
test.afterEach(() => receiver.close());

test('an admin adds a webhook, tests it, reads its log and deletes it', async ({
  page,
  stack,
  tenant,
}) => {
  const press = name => page.getByRole('button', { name }).last().click();
  const row = name => page.getByRole('row', { name });
  const settings = stack.identity.oidcSettings(tenant.serverUrl);
  await setSignOn(stack.context, tenant, settings);
  await signInAt(page, `${tenant.serverUrl}/console/webhooks`);
  await expect(page.getByText('No webhooks yet')).toBeVisible();

  await press('Add webhook');
  const address = page.getByLabel('Receiver address');
  await address.fill('hooks');
  await press('Add webhook');
  await expect(page.getByText('Enter a full address')).toBeVisible();
  await address.fill(receiver.url.replace('//', '//user:pass@'));
  await page.getByLabel('Checked in').uncheck();
  await press('Add webhook');
  await expect(page.getByText('must not contain a user name')).toBeVisible();
  await expectAccessible(page);
  await address.fill(receiver.url);
  await press('Add webhook');
  const secret = await page.getByRole('dialog').locator('code').textContent();
  await press('Done');

  await page.getByRole('link', { name: new URL(receiver.url).host }).click();
  await press('Send test');
  await expect(row('Test')).toContainText('Delivered');
  expect(isSignedBy(secret, receiver.requests[0])).toBe(true);

  receiver.status = 503;
  await tenant.book(await tenant.addRoom(), at('11:00'), at('12:00'));
  await page.reload();
  await expect(row('Room booked')).toContainText(
    /Will retry.*The receiver answered 503.*Next attempt/,
  );
  await expectAccessible(page);

  await page.getByRole('link', { name: 'All webhooks' }).click();
  await expect(row('Failing')).not.toContainText('Checked in');
  await press('Actions for');
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await page.getByLabel('Send events').uncheck();
  await press('Save');
  await expect(page.getByText('Off', { exact: true })).toBeVisible();

  await press('Actions for');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await press('Delete');
  await expect(page.getByText('No webhooks yet')).toBeVisible();
});
