import { randomToken, sha256 } from '../../server/src/platform/secrets.js';
import { connectProvider, signInAt } from '../support/signIn.js';
import { expect, expectAccessible, test } from '../support/test.js';

test.use({ viewport: { width: 375, height: 700 } });

test('a phone names the tablet, insists on presence and the code, can refuse, and signs out', async ({
  page,
  stack,
  tenant,
}) => {
  await connectProvider(stack, tenant);
  const kiosk = await tenant.pair(await tenant.addRoom({ name: 'Atrium' }));
  const codeVerifier = randomToken();
  const ask = tablet =>
    tablet.ok.post('/auth/phone', { codeChallenge: sha256(codeVerifier) });
  const poll = ({ id }) =>
    tenant.anonymous.post('/auth/phone/token', { id, codeVerifier });
  const approve = async code => {
    await page.getByLabel('Code on the tablet').fill(code);
    await page.getByRole('button', { name: 'Approve' }).click();
  };

  const paired = await ask(kiosk.api);
  await signInAt(page, paired.url);
  await expect(page.getByText('Tablet at Atrium, Main office')).toBeVisible();
  await expect(page.getByText('Asking from 127.0.0.1')).toBeVisible();
  await approve(paired.userCode);
  await expect(
    page.getByText('Approve only a tablet that you can see.'),
  ).toBeVisible();

  await page.getByLabel('I am standing in front of this tablet').check();
  await approve(paired.userCode.replace(/\d/, digit => 9 - digit));
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await expectAccessible(page);
  await approve(paired.userCode.replace(/^.../, '$& '));
  await expect(page.getByText('Approved.')).toBeVisible();
  expect((await poll(paired)).status).toBe(200);

  const unknown = await ask(tenant.anonymous);
  await page.goto(unknown.url);
  await expect(page.getByText('A tablet that is not paired yet')).toBeVisible();
  await page.getByRole('button', { name: 'Refuse' }).click();
  await expect(page.getByText('This request was refused')).toBeVisible();
  expect((await poll(unknown)).body.code).toBe('sign_in_failed');

  await expect(page.getByText('stays signed in')).toContainText('admin@');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You are signed out')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Sign in to see which one')).toBeVisible();
});
