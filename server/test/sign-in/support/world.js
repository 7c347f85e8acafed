import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { startIdentity } from '../../../../dev/identity/index.js';
import { logins } from '../../../../dev/identity/logins.js';
import { randomToken, sha256 } from '../../../src/platform/secrets.js';
import { setSignOn } from '../../../src/sign-in/operator.js';
import { apiClient } from '../../support/apiClient.js';
import { startServer } from '../../support/server.js';
import { createBrowser } from './browser.js';

export const newVerifier = () => {
  const codeVerifier = randomToken();
  return { codeVerifier, codeChallenge: sha256(codeVerifier) };
};

const signInHelpers = tenant => {
  const start = query => ({
    url: `${tenant.serverUrl}/auth/start?${new URLSearchParams(query)}`,
  });

  /** An app's first step, with `redeem(link)` for the deep link it ends at. */
  const startApp = query => {
    const { codeVerifier, codeChallenge } = newVerifier();
    return {
      ...start({
        client: 'kiosk',
        state: 'app-state',
        code_challenge: codeChallenge,
        ...query,
      }),
      codeVerifier,
      redeem: link =>
        tenant.anonymous.post('/auth/token', {
          code: link.searchParams.get('code'),
          codeVerifier,
        }),
    };
  };

  return {
    start,
    startApp,

    async signInApp(query, login = logins.admin) {
      const app = startApp(query);
      const { body } = await app.redeem(
        await createBrowser().toEnd(app, login),
      );
      return apiClient(tenant.serverUrl, body.token);
    },

    /** `(method, path, body)` calls the API with the cookie of a new sign-in. */
    async signInPage(
      client = 'console',
      login = logins.admin,
      browser = createBrowser(),
    ) {
      const end = await browser.toEnd(start({ client }), login);
      const call = (method, path, ...rest) =>
        browser.call(method, tenant.serverUrl + path, ...rest);
      return { browser, end, call };
    },

    audited: action =>
      tenant.db.read(
        sql =>
          sql`select * from audit_events where action = ${action} order by at`,
      ),

    liveSessions: () =>
      tenant.db.read(
        sql =>
          sql`select * from credentials c where expires_at is not null and is_live(c)`,
      ),

    /** Sign-in runs on real time, so a test ages the rows. */
    age: (table, column, interval) =>
      tenant.db.transact(
        tx =>
          tx`update ${tx(table)} set ${tx(column)} = ${tx(
            column,
          )} - ${interval}::text::interval`,
      ),
  };
};

/** A server and a provider for one test file. */
export const signOnWorld = serverOptions => {
  const world = {
    /** A tenant on the provider. Without a protocol it has no sign-on yet. */
    async addTenant(protocol, changes) {
      const tenant = await world.server.addTenant();
      const settingsFor = name =>
        world.identity[`${name}Settings`](tenant.serverUrl);
      const configure = settings =>
        setSignOn(world.server.context, tenant, settings);
      if (protocol) {
        await configure({ ...settingsFor(protocol), ...changes });
      }
      return { ...tenant, ...signInHelpers(tenant), settingsFor, configure };
    },
  };
  beforeAll(async () => {
    [world.server, world.identity] = await Promise.all([
      startServer(serverOptions),
      startIdentity(),
    ]);
  });
  afterEach(() => world.identity.reset());
  afterAll(() => Promise.all([world.server.close(), world.identity.close()]));
  return world;
};
