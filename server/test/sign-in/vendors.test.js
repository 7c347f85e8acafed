import { begin } from '../../src/sign-in/protocols/oidc.js';
import { prepareSettings } from '../../src/sign-in/settings/settingsInput.js';

// The local provider cannot take a vendor's issuer, so these hand in its discovery document.
const ENTRA = 'https://login.microsoftonline.com';
const DIRECTORY = `${ENTRA}/aaaabbbb-0000-cccc-1111-dddd2222eeee/v2.0`;
const entra = { issuer: DIRECTORY, msgraph_host: 'graph.microsoft.com' };
const google = { issuer: 'https://accounts.google.com' };
const okta = { issuer: 'https://okta.example', scopes_supported: ['groups'] };

const answering = document => ({
  fetch: async () =>
    Response.json({
      authorization_endpoint: 'https://provider.example/authorize',
      ...document,
    }),
});

const prepare = (document, issuer = document.issuer) =>
  prepareSettings(
    { outbound: answering(document), secrets: { seal: () => 'sealed' } },
    'tenant',
    {
      protocol: 'oidc',
      issuer,
      clientId: 'sidelight',
      clientSecret: 'secret',
      phoneOnly: false,
    },
  );

test.each([
  [google, true],
  [entra, false],
  [{ issuer: 'https://accounts.google.com.other.example' }, false],
])('with %j tablets offer only the phone: %s', async (document, phoneOnly) => {
  expect(await prepare(document)).toMatchObject({ phoneOnly });
});

test.each([
  ['common', `${ENTRA}/{tenantid}/v2.0`, 'every Microsoft organisation'],
  ['{tenantid}', `${ENTRA}/{tenantid}/v2.0`, 'every Microsoft organisation'],
  ['rooms.example', DIRECTORY, `its issuer is ${DIRECTORY}`],
])('Entra’s issuer for %s is refused', async (name, issuer, message) => {
  await expect(
    prepare({ ...entra, issuer }, `${ENTRA}/${name}/v2.0`),
  ).rejects.toThrow(message);
});

test.each([
  ['Okta', okta, true, ['login', '0', 'openid profile email groups']],
  ['Entra', entra, true, ['login', '900', 'openid profile email']],
  ['Google', google, false, ['select_account', null, 'openid profile email']],
])('what %s is asked for', async (_, document, fresh, expected) => {
  const { url } = await begin(
    {
      outbound: answering(document),
      serverUrl: 'https://rooms.example/t/acme',
      provider: { issuer: document.issuer, clientId: 'sidelight' },
      adminClaim: 'groups',
    },
    { state: 'state', fresh },
  );
  const { searchParams } = new URL(url);
  expect(
    ['prompt', 'max_age', 'scope'].map(name => searchParams.get(name)),
  ).toEqual(expected);
});
