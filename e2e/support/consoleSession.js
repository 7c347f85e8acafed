import { COOKIE_NAMES } from '../../server/src/platform/credentials.js';

/** Puts a console session in a browser, without the trip to a provider. */
export const giveSession = async (context, tenant) => {
  const { token } = await tenant.as('consoleAdmin', {
    email: 'admin@works.example',
    expiresAt: new Date(Date.now() + 3_600_000),
  });
  await context.addCookies([
    {
      name: COOKIE_NAMES.consoleAdmin,
      value: token,
      domain: new URL(tenant.serverUrl).hostname,
      path: `/t/${tenant.slug}`,
      httpOnly: true,
    },
  ]);
};
