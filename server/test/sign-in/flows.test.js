import { logins } from '../../../dev/identity/logins.js';
import { startServer } from '../support/server.js';
import { createBrowser } from './support/browser.js';
import { newVerifier, signOnWorld } from './support/world.js';

const world = signOnWorld();
const { admin, employee } = logins;

describe.each(['oidc', 'saml'])('over %s', protocol => {
  test.each(['entra', 'okta', 'keycloak'])(
    'a tablet signs in with the defaults of %s, and only as an admin',
    async vendor => {
      world.identity.imitate(vendor);
      const tenant = await world.addTenant(protocol);

      const session = await tenant.signInApp();
      expect(await session.ok.get('/auth/session')).toMatchObject({
        kind: 'tabletAdmin',
        email: admin.email,
      });

      const link = await createBrowser().toEnd(tenant.startApp(), employee);
      expect(link.href).toBe(
        'app.sidelight.kiosk://signed-in?state=app-state&error=admin_required',
      );
    },
  );

  test('a provider that cannot ask again signs in the console, but never a tablet’s browser', async () => {
    world.identity.imitate('google');
    // The stand-in can borrow Google's SAML entity ID, but not its OIDC issuer.
    const tenant = await world.addTenant(protocol, {
      phoneOnly: protocol === 'oidc',
    });
    const { browser } = await tenant.signInPage();
    const { call } = await tenant.signInPage('console', null, browser);
    expect((await call('GET', '/auth/session')).body.email).toBe(admin.email);

    const { url } = await browser.next(tenant.startApp());
    expect(url).toBe(
      'app.sidelight.kiosk://signed-in?state=app-state&error=sign_in_failed',
    );
  });

  test('every admin sign-in asks for the password again, and an employee’s does not', async () => {
    const tenant = await world.addTenant(protocol);
    const { browser } = await tenant.signInPage();
    await browser.toEnd(tenant.startApp(), admin);
    await tenant.signInPage('console', admin, browser);
    expect(browser.passwordsTyped).toBe(3);

    const { call } = await tenant.signInPage('employee', admin, browser);
    expect(browser.passwordsTyped).toBe(3);
    expect((await call('GET', '/auth/employee-session')).status).toBe(200);
  });

  test('a new signing key works at once', async () => {
    const tenant = await world.addTenant(protocol);
    await tenant.signInApp();
    await world.identity.rotateKeys();
    const session = await tenant.signInApp();
    expect((await session.get('/auth/session')).status).toBe(200);
  });

  test('a sign-in may end on another server than it began on', async () => {
    const { database, url } = world.server;
    const other = await startServer({ database, env: { PUBLIC_URL: url } });
    try {
      const app = (await world.addTenant(protocol)).startApp();
      const browser = createBrowser();
      const answer = await browser.toAnswer(app, admin);
      const link = await browser.toEnd({
        ...answer,
        url: answer.url.replace(url, other.url),
      });
      expect((await app.redeem(link)).status).toBe(200);
    } finally {
      await other.close();
    }
  });

  test('with the provider down, sign-in says so and paired kiosks carry on', async () => {
    const tenant = await world.addTenant(protocol);
    const kiosk = await tenant.pair(await tenant.addRoom());
    world.identity.setDown(true);

    const link = await createBrowser().toEnd(tenant.startApp());
    expect(link.searchParams.get('error')).toBe('provider_unavailable');
    expect((await kiosk.api.get(`/kiosks/${kiosk.id}`)).status).toBe(200);
  });

  test('nobody is an admin by default', async () => {
    const tenant = await world.addTenant(protocol, {
      adminClaim: null,
      adminValues: [],
    });
    expect((await tenant.signInPage()).end.search).toBe(
      '?error=admin_required',
    );
  });

  test('a verified address on the list is an admin, in any case', async () => {
    const tenant = await world.addTenant(protocol, {
      adminEmails: [employee.email.toUpperCase()],
    });
    const { call } = await tenant.signInPage('console', employee);
    expect((await call('GET', '/auth/session')).body.kind).toBe('consoleAdmin');
  });
});

test('pasted SAML metadata signs in, and an outage is still noticed', async () => {
  const tenant = await world.addTenant('saml', {
    metadataUrl: undefined,
    metadataXml: `\uFEFF<?xml version="1.0"?>\n${world.identity.samlMetadata()}`,
  });
  expect((await tenant.signInPage()).end.search).toBe('');
  world.identity.setDown(true);
  expect((await tenant.signInPage()).end.search).toBe(
    '?error=provider_unavailable',
  );
});

test('a provider that goes down after the password is reported as down', async () => {
  const tenant = await world.addTenant('oidc');
  const browser = createBrowser();
  const answer = await browser.toAnswer(
    tenant.start({ client: 'console' }),
    admin,
  );
  world.identity.setDown(true);
  expect((await browser.toEnd(answer)).search).toBe(
    '?error=provider_unavailable',
  );
});

test.each(['token', 'me'])(
  'a provider that limits requests to /%s is reported as down, not as refusing the admin',
  async rateLimited => {
    const tenant = await world.addTenant('oidc');
    world.identity.setFaults({ rateLimited });
    expect((await tenant.signInPage()).end.search).toBe(
      '?error=provider_unavailable',
    );
  },
);

test('a tenant without sign-on says so', async () => {
  const tenant = await world.addTenant();
  expect((await tenant.signInPage()).end.search).toBe(
    '?error=sign_in_not_configured',
  );
});

test('an admin in a thousand groups signs in over SAML', async () => {
  const tenant = await world.addTenant('saml');
  const groups = Array.from({ length: 1000 }, (_, index) => `team-${index}`);
  world.identity.setFaults({
    saml: {
      signs: ['assertion'],
      attributes: [['groups', [...groups, ...admin.groups]]],
    },
  });
  expect((await tenant.signInPage()).end.search).toBe('');
});

test('the descriptor’s signInUrl signs a tablet in without naming a client', async () => {
  const tenant = await world.addTenant('oidc');
  const url = new URL((await tenant.anonymous.ok.get('/tenant')).signInUrl);
  url.search = `state=app-state&code_challenge=${newVerifier().codeChallenge}`;
  const link = await createBrowser().toEnd({ url: url.href }, admin);
  expect(link.href).toContain(
    'app.sidelight.kiosk://signed-in?state=app-state&code=',
  );
});
