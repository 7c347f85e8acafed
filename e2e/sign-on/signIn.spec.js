import { logins } from '../../dev/identity/logins.js';
import { setSignOn } from '../../server/src/sign-in/operator.js';
import { connectProvider, logIn, signInAt } from '../support/signIn.js';
import { expect, expectAccessible, test } from '../support/test.js';

const signInButton = page =>
  page.getByRole('link', { name: 'Sign in with single sign-on' });

const providers = {
  OIDC: (identity, serverUrl) => identity.oidcSettings(serverUrl),
  // As localhost the provider is another site, so its POST meets the browser's real cookie rules.
  SAML: (identity, serverUrl) => ({
    ...identity.samlSettings(serverUrl),
    metadataUrl: undefined,
    metadataXml: identity
      .samlMetadata()
      .replaceAll('Location="http://127.0.0.1', 'Location="http://localhost'),
  }),
};

test.afterEach(({ stack }) => stack.identity.reset());

for (const [protocol, settings] of Object.entries(providers)) {
  test(`the console signs in over ${protocol}, and asks again after signing out`, async ({
    page,
    stack,
    tenant,
  }) => {
    await setSignOn(
      stack.context,
      tenant,
      settings(stack.identity, tenant.serverUrl),
    );
    await signInAt(page, `${tenant.serverUrl}/console/audit`, logins.employee);
    await expect(page.getByRole('alert')).toContainText('Admin role required');

    await signInButton(page).click();
    await logIn(page, { ...logins.admin, password: 'wrong' });
    await expect(page.getByRole('alert')).toHaveText(
      'Wrong email or password.',
    );
    await logIn(page);
    await expect(
      page.getByRole('row', { name: 'Sign-in refused' }),
    ).toContainText(logins.employee.email);
    await expect(page.getByRole('row', { name: 'Signed in' })).toContainText(
      logins.admin.email,
    );
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Sign out' }).click();
    await signInButton(page).click();
    await expect(page.getByLabel('Password')).toBeVisible();
  });
}

test('with the provider down, the console says so', async ({
  page,
  stack,
  tenant,
}) => {
  await connectProvider(stack, tenant);
  stack.identity.setDown(true);
  await page.goto(`${tenant.serverUrl}/console`);
  await signInButton(page).click();
  await expect(page.getByRole('alert')).toContainText('not answering');
});

test('an answer that nobody asked for ends on a plain message', async ({
  page,
  tenant,
}) => {
  await page.goto(
    `${tenant.serverUrl}/auth/oidc/callback?state=other&code=other`,
  );
  await expect(page.getByRole('alert')).toContainText(
    'did not start in Sidelight',
  );
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('an admin revokes a tablet’s session', async ({ page, stack, tenant }) => {
  await connectProvider(stack, tenant);
  const tablet = await tenant.as('tabletAdmin', {
    name: 'Facilities team',
    expiresAt: new Date(Date.now() + 600_000),
  });
  await signInAt(page, `${tenant.serverUrl}/console/sessions`);
  await expect(page.getByRole('row', { name: 'This session' })).toContainText(
    logins.admin.email,
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Revoke' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(page.getByText('Session revoked.')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Facilities team' })).toHaveCount(
    0,
  );
  expect((await tablet.get('/rooms')).status).toBe(401);
});
