import { ADMIN_GROUP, logins } from '../../dev/identity/logins.js';
import { setSignOn } from '../../server/src/sign-in/operator.js';
import { expect, test } from '../support/test.js';
import { startSimpleSaml } from './simpleSaml.js';

let provider;
test.beforeAll(async () => {
  provider = await startSimpleSaml();
});
test.afterAll(() => provider?.close());

const connect = async (stack, tenant, signs) => {
  await provider.trust(tenant.serverUrl, signs);
  await setSignOn(stack.context, tenant, {
    protocol: 'saml',
    metadataUrl: provider.metadataUrl,
    adminClaim: 'groups',
    adminValues: [ADMIN_GROUP],
  });
};

/** Resolves to the number of signatures in the answer. */
const signIn = async (page, { email, password }) => {
  await page.getByRole('link', { name: 'Sign in with single sign-on' }).click();
  await page.locator('#username').fill(email);
  await page.locator('#password').fill(password);
  const answering = page.waitForRequest('**/auth/saml/acs');
  await page.keyboard.press('Enter');
  const { SAMLResponse } = (await answering).postDataJSON();
  return atob(SAMLResponse).split('</ds:Signature>').length - 1;
};

for (const signs of [['response', 'assertion'], ['response'], ['assertion']]) {
  test(`SimpleSAMLphp signs an admin in with the ${signs.join(
    ' and ',
  )} signed, and asks the next person again`, async ({
    page,
    stack,
    tenant,
  }) => {
    await connect(stack, tenant, signs);
    await page.goto(`${tenant.serverUrl}/console/sessions`);
    expect(await signIn(page, logins.admin)).toBe(signs.length);
    await expect(page.getByRole('row', { name: 'This session' })).toContainText(
      logins.admin.email,
    );

    await page.getByRole('button', { name: 'Sign out' }).click();
    await signIn(page, logins.employee);
    await expect(page.getByRole('alert')).toContainText('Admin role required');
  });
}

test('an unsigned answer from SimpleSAMLphp is refused', async ({
  page,
  stack,
  tenant,
}) => {
  await connect(stack, tenant, []);
  await page.goto(`${tenant.serverUrl}/console`);
  expect(await signIn(page, logins.admin)).toBe(0);
  await expect(page.getByRole('alert')).toContainText('could not be verified');
});

test('SimpleSAMLphp refuses our request once its signature is removed', async ({
  page,
  stack,
  tenant,
}) => {
  await connect(stack, tenant, ['response']);
  const { headers } = await tenant.anonymous.get('/auth/start?client=console');
  await page.goto(headers.get('location').replace(/&SigAlg=.*/, ''));
  await expect(page.getByText(/no signature found/)).toBeVisible();
});
