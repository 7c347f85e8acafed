import { startIdentity } from '../../../dev/identity/index.js';
import { logins } from '../../../dev/identity/logins.js';
import { createSetupLink } from '../../src/sign-in/operator.js';
import { createBrowser } from './support/browser.js';
import { signOnWorld } from './support/world.js';

const world = signOnWorld();

const newLink = async tenant => {
  const { setupUrl } = await createSetupLink(world.server.context, tenant);
  return () =>
    tenant.anonymous.post('/auth/setup', {
      code: new URL(setupUrl).hash.slice(1),
    });
};

const openSetup = async tenant => {
  const { body } = await (await newLink(tenant))();
  const browser = createBrowser();
  const headers = { authorization: `Bearer ${body.token}` };
  return {
    browser,
    call: (method, path, sent) =>
      browser.call(method, tenant.serverUrl + path, sent, headers),
  };
};

const runTest = async ({ browser, call }, settings, login = logins.admin) => {
  const { body } = await call('POST', '/sign-on/tests', settings);
  await browser.toEnd(body, login);
  const { result } = (await call('GET', '/sign-on')).body.test;
  const path = `/sign-on/tests/${body.id}/activate`;
  return {
    ...result,
    path,
    problems: result.findings
      .filter(({ status }) => status !== 'passed')
      .map(({ detail }) => detail),
    activate: () => call('POST', path),
  };
};

describe('a set-up link', () => {
  test.each(['oidc', 'saml'])(
    'makes the first admin over %s',
    async protocol => {
      const tenant = await world.addTenant();
      const setup = await openSetup(tenant);
      expect((await setup.call('GET', '/rooms')).status).toBe(403);

      const tested = await runTest(setup, tenant.settingsFor(protocol));
      expect(tested).toMatchObject({
        passed: true,
        problems: [],
        claims: { groups: logins.admin.groups },
      });
      expect((await tested.activate()).status).toBe(204);

      expect((await setup.call('GET', '/sign-on')).status).toBe(401);
      const { body } = await setup.browser.call(
        'GET',
        `${tenant.serverUrl}/auth/session`,
      );
      expect(body).toMatchObject({
        kind: 'consoleAdmin',
        email: logins.admin.email,
      });
    },
  );

  test.each([
    ['it has been used', (tenant, spend) => spend()],
    [
      '72 hours have passed',
      tenant => tenant.age('setup_links', 'expires_at', '72 hours'),
    ],
    ['a newer one exists', tenant => newLink(tenant)],
    [
      'the operator has set sign-on up',
      tenant => tenant.configure(tenant.settingsFor('oidc')),
    ],
  ])('is refused once %s', async (_, happen) => {
    const tenant = await world.addTenant();
    const spend = await newLink(tenant);
    await happen(tenant, spend);
    expect((await spend()).body.code).toBe('sign_in_expired');
  });

  test('recovers a tenant that is locked out', async () => {
    const tenant = await world.addTenant('oidc', {
      adminValues: ['a deleted group'],
    });
    expect((await tenant.signInPage()).end.search).toBe(
      '?error=admin_required',
    );
    await (
      await runTest(await openSetup(tenant), tenant.settingsFor('oidc'))
    ).activate();
    expect((await tenant.signInPage()).end.search).toBe('');
  });
});

describe('a change in the console', () => {
  let tenant;
  let admin;
  const changed = changes => ({ ...tenant.settingsFor('oidc'), ...changes });
  beforeEach(async () => {
    tenant = await world.addTenant('oidc');
    admin = await tenant.signInPage();
  });

  test('goes live only when activated, and then ends the other sessions', async () => {
    const kiosk = await tenant.pair(await tenant.addRoom());
    const tested = await runTest(admin, changed({ adminValues: ['staff'] }));
    expect(
      (await tenant.signInPage('console', logins.employee)).end.search,
    ).toBe('?error=admin_required');
    const colleague = await tenant.signInPage();
    const app = tenant.startApp();
    const link = await createBrowser().toEnd(app, logins.admin);
    expect((await colleague.call('POST', tested.path)).status).toBe(404);

    await tested.activate();
    expect((await colleague.call('GET', '/auth/session')).status).toBe(401);
    expect((await app.redeem(link)).status).toBe(400);
    expect((await admin.call('GET', '/sign-on')).body).toMatchObject({
      live: { adminValues: ['staff'] },
      test: null,
    });
    expect((await kiosk.api.get(`/kiosks/${kiosk.id}`)).status).toBe(200);
  });

  test('cannot go live untested, nor on the strength of an earlier test', async () => {
    const earlier = await runTest(admin, changed());
    const { body } = await admin.call(
      'POST',
      '/sign-on/tests',
      changed({ adminValues: ['other'] }),
    );
    expect(
      (await admin.call('POST', `/sign-on/tests/${body.id}/activate`)).body
        .code,
    ).toBe('test_required');
    expect((await earlier.activate()).status).toBe(404);
  });

  test.each([
    [
      'a claim that is not sent',
      'okta',
      { adminClaim: 'roles' },
      /sent no “roles”/,
    ],
    [
      'a wrong secret',
      'okta',
      { clientSecret: 'wrong' },
      /client ID or secret/,
    ],
    ['no auth_time', 'google', {}, /Switch on the “auth_time”/],
    [
      'an unverified address',
      'entra',
      { adminClaim: null, adminValues: [], adminEmails: [logins.admin.email] },
      /email_verified.*xms_edov/,
    ],
  ])('names %s, and stays off', async (_, vendor, changes, problem) => {
    world.identity.imitate(vendor);
    const tested = await runTest(admin, changed(changes));
    expect(tested.problems).toEqual([expect.stringMatching(problem)]);
    expect((await tested.activate()).body.code).toBe('test_required');
    expect((await admin.call('GET', '/sign-on')).body.test).not.toBeNull();
  });

  test('keeps the stored secret for the same client, and never sends it to another issuer', async () => {
    expect(
      (await runTest(admin, changed({ clientSecret: undefined }))).passed,
    ).toBe(true);

    const other = await startIdentity();
    const { clientSecret, ...elsewhere } = other.oidcSettings(tenant.serverUrl);
    const { body } = await admin.call('POST', '/sign-on/tests', elsewhere);
    await other.close();
    expect(body.detail).toBe('OpenID Connect needs clientSecret.');
  });
});

describe('the operator’s file', () => {
  let tenant;
  const pasted = edit => ({
    protocol: 'saml',
    metadataXml: edit(world.identity.samlMetadata()),
  });
  const oidc = changes => ({ ...tenant.settingsFor('oidc'), ...changes });
  beforeAll(async () => {
    tenant = await world.addTenant('oidc');
  });

  test.each([
    [/must be object/, () => null],
    [/protocol must be one of/, () => ({ protocol: 'ldap' })],
    [/unknown field, adminValue/, () => oidc({ adminValue: 'it' })],
    [/needs issuer and clientId/, () => oidc({ clientId: undefined })],
    [/needs clientSecret/, () => oidc({ clientSecret: undefined })],
    [/needs adminClaim/, () => oidc({ adminClaim: undefined })],
    [/must be an email address/, () => oidc({ adminEmails: ['example.com'] })],
    [
      /discovery document/,
      () => oidc({ issuer: `${world.identity.url}/oidc/other` }),
    ],
    [/either metadataUrl or metadataXml/, () => ({ protocol: 'saml' })],
    [
      /answered 400/,
      () => ({ protocol: 'saml', metadataUrl: `${world.identity.url}/other` }),
    ],
    [/DOCTYPE/, () => pasted(xml => `<!DOCTYPE a>${xml}`)],
    [/well-formed/, () => pasted(xml => xml.slice(0, 500))],
    [
      /exactly one identity provider/,
      () => pasted(xml => xml.replaceAll('IDPSSO', 'SPSSO')),
    ],
    [
      /signing certificates/,
      () => pasted(xml => xml.replaceAll('"signing"', '"encryption"')),
    ],
    [
      /cannot be read/,
      () => pasted(xml => xml.replace('Certificate>MII', 'Certificate>')),
    ],
    [
      /no https sign-in address/,
      () => pasted(xml => xml.replaceAll('Location="http', 'Location="ftp')),
    ],
  ])('is refused with %s, and the settings stay', async (message, file) => {
    await expect(tenant.configure(file())).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(message),
    });
    expect(await tenant.audited('signOn.changed')).toHaveLength(1);
  });

  test.each(['/', '/.well-known/openid-configuration'])(
    'may give the issuer with %s after it',
    async ending => {
      const { issuer } = oidc();
      expect(
        (await tenant.configure(oidc({ issuer: issuer + ending }))).issuer,
      ).toBe(issuer);
    },
  );
});

test('the descriptor tells tablets when only the phone will do', async () => {
  const tenant = await world.addTenant('saml');
  expect((await tenant.anonymous.ok.get('/tenant')).browserSignIn).toBe(true);
  world.identity.imitate('google');
  await tenant.configure({ ...tenant.settingsFor('saml'), phoneOnly: false });
  expect((await tenant.anonymous.ok.get('/tenant')).browserSignIn).toBe(false);
});

test('metadata may come inside a list of entities, as older Keycloak sends it', async () => {
  const tenant = await world.addTenant();
  const { issuer } = await tenant.configure({
    protocol: 'saml',
    metadataXml: `<EntitiesDescriptor xmlns="urn:oasis:names:tc:SAML:2.0:metadata">${world.identity.samlMetadata()}</EntitiesDescriptor>`,
  });
  expect(issuer).toBe(`${world.identity.url}/saml/metadata`);
});
