import { expect } from '@playwright/test';
import { logins } from '../../dev/identity/logins.js';
import { setSignOn } from '../../server/src/sign-in/operator.js';

/** Gives the tenant the local OIDC or SAML provider. */
export const connectProvider = (
  { context, identity },
  tenant,
  protocol = 'oidc',
) =>
  setSignOn(context, tenant, identity[`${protocol}Settings`](tenant.serverUrl));

/** Fills in the local provider's login page. */
export const logIn = async (page, login = logins.admin) => {
  await page.getByLabel('Email', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

/** Opens a console, desk or approval page and signs in from it. */
export const signInAt = async (page, url, login) => {
  await page.goto(url);
  await page.getByRole('link', { name: 'Sign in with single sign-on' }).click();
  await logIn(page, login);
  await page.waitForURL(({ origin }) => origin === new URL(url).origin);
};

/** From the tablet's sign-in screen to the provider's page, in the browser that it opens. */
export const openTabletBrowser = async page => {
  const opening = page.context().waitForEvent('page');
  await page
    .getByRole('button', { name: 'Sign in with single sign-on' })
    .click();
  const browser = await opening;
  await browser.getByLabel('Email').waitFor();
  return browser;
};

export const signInOnTablet = async (page, login) =>
  logIn(await openTabletBrowser(page), login);

/** `url` is what the tablet's QR code holds, and `userCode` what it shows beside it. */
export const approveOnPhone = async (phone, { url, userCode }) => {
  await signInAt(phone, url);
  await phone.getByLabel('I am standing in front of this tablet').check();
  await phone.getByLabel('Code on the tablet').fill(userCode);
  await phone.getByRole('button', { name: 'Approve' }).click();
  await expect(phone.getByText('Approved.')).toBeVisible();
};
