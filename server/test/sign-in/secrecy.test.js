import { logins } from '../../../dev/identity/logins.js';
import { createSetupLink } from '../../src/sign-in/operator.js';
import { apiClient } from '../support/apiClient.js';
import { createBrowser } from './support/browser.js';
import { newVerifier, signOnWorld } from './support/world.js';

const lines = [];
const world = signOnWorld({
  logger: { level: 'trace', stream: { write: line => lines.push(line) } },
});

const dumpDatabase = async () => {
  const sql = world.server.ownerSql;
  const tables =
    await sql`select tablename from pg_tables where schemaname = 'public'`;
  return JSON.stringify(
    await Promise.all(
      tables.map(({ tablename }) => sql`select * from ${sql(tablename)}`),
    ),
  );
};

test('no token, code, assertion or secret reaches the log, the database or the console', async () => {
  const tenant = await world.addTenant();
  const secrets = [
    tenant.settingsFor('oidc').clientSecret,
    'PRIVATE KEY',
    'saml:Assertion',
  ];
  const seen = [];
  const note = secret => {
    expect(secret.length).toBeGreaterThan(20);
    secrets.push(secret, encodeURIComponent(secret));
    return secret;
  };
  // Everything is done twice, so that it is both accepted and refused.
  const twice = async action => {
    seen.push(await dumpDatabase());
    const first = await action();
    await action();
    return first;
  };
  const spend = async (path, body) => {
    const { token } = (await twice(() => tenant.anonymous.post(path, body)))
      .body;
    await twice(() =>
      apiClient(tenant.serverUrl, note(token)).delete('/auth/session'),
    );
  };
  world.identity.setFaults({ idToken: note });

  const { setupUrl } = await createSetupLink(world.server.context, tenant);
  await spend('/auth/setup', { code: note(setupUrl.split('#')[1]) });

  for (const protocol of ['saml', 'oidc']) {
    seen.push(
      JSON.stringify(await tenant.configure(tenant.settingsFor(protocol))),
    );
    const app = tenant.startApp();
    const browser = createBrowser();
    const answer = await browser.toAnswer(app, logins.admin);
    const { iss, ...sent } =
      answer.form ?? Object.fromEntries(new URL(answer.url).searchParams);
    Object.values(sent).forEach(note);
    const link = await twice(() => browser.toEnd(answer));
    await fetch(answer.url.replace('/auth/', '/mistyped/'));
    await spend('/auth/token', {
      code: note(link.searchParams.get('code')),
      codeVerifier: note(app.codeVerifier),
    });
  }

  const { browser, call } = await tenant.signInPage();
  note(/[=]([^;]+)/.exec(browser.lastHeaders.get('set-cookie'))[1]);
  const { codeChallenge, codeVerifier } = newVerifier();
  const { id, userCode } = await tenant.anonymous.ok.post('/auth/phone', {
    codeChallenge,
  });
  secrets.push(`"${userCode}"`);
  await twice(() =>
    call('POST', `/auth/phone/${id}/approve`, { userCode, inFront: true }),
  );
  await spend('/auth/phone/token', { id, codeVerifier: note(codeVerifier) });

  await call('POST', '/sign-on/tests', tenant.settingsFor('oidc'));
  for (const path of ['/sign-on', '/sessions', '/audit-events']) {
    const { status, body } = await call('GET', path);
    expect(status).toBe(200);
    seen.push(JSON.stringify(body));
  }

  expect(lines.join()).toContain('/auth/token');
  const everything = [...seen, ...lines, await dumpDatabase()].join();
  expect(secrets.filter(secret => everything.includes(secret))).toEqual([]);
});
