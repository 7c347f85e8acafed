import { startIdentity } from '../../dev/identity/index.js';
import { ADMIN_GROUP, logins } from '../../dev/identity/logins.js';
import { createSetupLink } from '../../server/src/sign-in/operator.js';
import { connectProvider, logIn, signInAt } from '../support/signIn.js';
import { expect, expectAccessible, test } from '../support/test.js';

const goLive = page => page.getByRole('button', { name: 'Go live' });
const list = (page, name) => page.getByRole('combobox', { name });

const runTest = async page => {
  await page.getByRole('button', { name: 'Test sign-in' }).click();
  await logIn(page);
};

test.afterEach(({ stack }) => stack.identity.reset());

test('a set-up link leads from nothing to a signed-in admin, once', async ({
  page,
  stack,
  tenant,
}) => {
  stack.identity.imitate('entra');
  const { setupUrl } = await createSetupLink(stack.context, tenant);
  const { issuer, clientId, clientSecret } = stack.identity.oidcSettings(
    tenant.serverUrl,
  );
  await page.goto(setupUrl);
  await page.getByRole('button', { name: 'Start set-up' }).click();
  await expect(page.getByRole('group', { name: 'Redirect URI' })).toContainText(
    `${tenant.serverUrl}/auth/oidc/callback`,
  );

  await page.getByLabel('Issuer').fill(issuer);
  await page.getByLabel('Client ID').fill(clientId);
  await page.getByLabel('Client secret').fill(clientSecret);
  await page.getByLabel('Claim or attribute').fill('groups');
  await list(page, 'Values that make an admin').fill(ADMIN_GROUP);
  await runTest(page);
  await expect(
    page.getByText('The provider sent no “groups”.'),
  ).toBeInViewport();
  await expect(page.getByRole('row', { name: 'roles' })).toContainText(
    ADMIN_GROUP,
  );
  await expect(goLive(page)).toHaveCount(0);
  await expectAccessible(page);

  await page.getByLabel('Claim or attribute').fill('roles');
  await runTest(page);
  await goLive(page).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await page.goto(setupUrl);
  await page.getByRole('button', { name: 'Start set-up' }).click();
  await expect(page.getByRole('alert')).toContainText('has been used');
});

test('an admin moves to SAML after a test, and is warned of its certificate', async ({
  page,
  stack,
  tenant,
}) => {
  const next = await startIdentity();
  try {
    await next.rotateKeys({ days: 20 });
    await connectProvider(stack, tenant);
    const colleague = await tenant.as('consoleAdmin');
    await signInAt(page, `${tenant.serverUrl}/console/sign-on`);

    await page.getByText('SAML 2.0').click();
    await page
      .getByLabel('Metadata address')
      .fill(next.samlSettings(tenant.serverUrl).metadataUrl);
    await runTest(page);
    await expect(
      page.getByText('These settings are under test.'),
    ).toBeVisible();

    await list(page, 'Admin addresses').fill(logins.employee.email);
    await page.keyboard.press('Enter');
    await page.getByRole('link', { name: 'Sessions' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(goLive(page)).toHaveCount(0);
    await runTest(page);
    expect((await colleague.get('/rooms')).status).toBe(200);
    await goLive(page).click();

    await expect(
      page.getByText('A sign-on certificate expires on'),
    ).toBeVisible();
    expect((await colleague.get('/rooms')).status).toBe(401);
  } finally {
    await next.close();
  }
});
