import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSigningKey } from './keys.js';
import { ADMIN_GROUP, logins } from './logins.js';
import { createOidc, OIDC_PATH } from './oidc.js';
import { refusalPage, sendHtml } from './pages.js';
import { createSaml } from './saml.js';
import { vendors } from './vendors.js';

const DEFAULTS = { vendor: vendors.okta, down: false, faults: {} };

/** One OIDC and one SAML provider on loopback, shared by every tenant that asks for settings. */
export const startIdentity = async ({ port = 0 } = {}) => {
  const switches = { ...DEFAULTS, keys: [await createSigningKey()] };
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const providers = {
    oidc: createOidc(origin, switches),
    saml: createSaml(origin, switches),
  };

  server.on('request', async (request, response) => {
    if (switches.down) {
      request.socket.destroy();
      return;
    }
    try {
      const url = new URL(request.url, origin);
      const protocol = url.pathname.startsWith(OIDC_PATH) ? 'oidc' : 'saml';
      await providers[protocol].handle(request, response, url);
    } catch (error) {
      sendHtml(response, refusalPage(error.message), 400);
    }
  });

  const settings = protocol => serverUrl => {
    const { adminClaim } = switches.vendor[protocol];
    return {
      protocol,
      ...providers[protocol].register(serverUrl),
      ...(adminClaim
        ? { adminClaim, adminValues: [ADMIN_GROUP] }
        : { adminEmails: [logins.admin.email] }),
    };
  };

  return {
    url: origin,
    logins,
    // Each registers the tenant here and returns what `sso set` takes.
    oidcSettings: settings('oidc'),
    samlSettings: settings('saml'),
    samlMetadata: providers.saml.metadata,
    imitate(vendor) {
      switches.vendor = vendors[vendor];
    },
    setDown(down) {
      switches.down = down;
    },
    /**
     * `idToken(token, key)` replaces each ID token, `rateLimited` names an OIDC
     * endpoint that answers 429, and `saml` overrides a response's fields before signing.
     */
    setFaults(faults) {
      switches.faults = faults;
    },
    reset() {
      Object.assign(switches, DEFAULTS);
    },
    /** Signs with a new key from now on. SAML metadata keeps listing the one before. */
    async rotateKeys(options) {
      switches.keys = [await createSigningKey(options), switches.keys[0]];
      providers.oidc.reloadKeys();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
