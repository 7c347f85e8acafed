import { LRUCache } from 'lru-cache';
import { COOKIE_NAMES, findCredential } from './credentials.js';
import { accessRefused, notFound } from './problems.js';
import { SLUG } from './schemas.js';
import { sha256 } from './secrets.js';

const LONG_LIVED = ['kiosk', 'apiKey', 'readOnlyKey'];

/**
 * Tells whose token this is. The cache holds only what never changes about a
 * credential: every transaction checks anew that it is still good.
 */
export const createIdentifier = ({ acrossTenants, context: { asTenant } }) => {
  // Any other resolution sets a timer for each millisecond of traffic.
  const cache = new LRUCache({
    max: 50_000,
    ttl: 10 * 60_000,
    ttlResolution: 0,
  });
  const tenants = new LRUCache({
    max: 10_000,
    ttl: 1000,
    noDeleteOnStaleGet: true,
  });
  const lookUps = new Map();

  const lookUp = async slug => {
    const tenant = await acrossTenants.findTenant(slug);
    if (tenant && !tenant.suspendedAt) {
      tenants.set(slug, tenant);
    }
    return tenant;
  };

  // The sweeps share these few connections. A suspended or deleted tenant is not
  // cached, so that it works as soon as it is back, but its fleet shares one query.
  const findTenant = slug => {
    if (SLUG.test(slug) && !lookUps.has(slug)) {
      lookUps.set(
        slug,
        lookUp(slug).finally(() => lookUps.delete(slug)),
      );
    }
    return lookUps.get(slug);
  };

  /** Answers { tenant, caller, db }, or as much of it as is known and a refusal. */
  const identify = async (slug, token, { isUse = true } = {}) => {
    const tokenHash = token === undefined ? null : sha256(token);
    const cached = cache.get(`${slug}/${tokenHash}`);
    if (cached) {
      return cached;
    }
    const tenant = tenants.get(slug) ?? (await findTenant(slug));
    const refuse = code => ({ tenant, refusal: accessRefused(code) });
    if (!tenant) {
      return {
        refusal: tokenHash ? accessRefused('unauthorized') : notFound('tenant'),
      };
    }
    if (tenant.suspendedAt) {
      return refuse('tenant_suspended');
    }
    const anonymous = asTenant(tenant.id);
    if (!tokenHash) {
      return { tenant, db: anonymous };
    }
    const caller = await findCredential(anonymous, tokenHash, { isUse });
    if (!caller?.isLive) {
      return refuse(
        caller?.kind === 'kiosk' ? 'device_revoked' : 'unauthorized',
      );
    }
    const key = `${slug}/${tokenHash}`;
    const identity = {
      tenant,
      caller,
      db: asTenant(tenant.id, caller.id),
      forget: () => cache.delete(key),
    };
    if (LONG_LIVED.includes(caller.kind)) {
      cache.set(key, identity);
    }
    return identity;
  };

  /** Whether a tenant has been seen at this slug, without asking the database. */
  const isKnownSlug = slug => Boolean(tenants.peek(slug, { allowStale: true }));

  return { identify, isKnownSlug };
};

const presentedToken = (request, access) => {
  if (access.length === 1 && access[0] === 'public') {
    return undefined;
  }
  const { authorization } = request.headers;
  if (authorization) {
    return /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';
  }
  return access
    .filter(kind => kind in COOKIE_NAMES)
    .map(kind => request.cookies[COOKIE_NAMES[kind]])
    .find(Boolean);
};

/**
 * Sets `request.tenant`, `.caller` and `.db`. A refusal waits in `.refusal`, so
 * that the rate limits count it before it is thrown.
 */
export const identifyRequests = (app, identify) => {
  for (const name of ['tenant', 'caller', 'db', 'refusal', 'forget']) {
    app.decorateRequest(name, null);
  }
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    const token = presentedToken(request, access);
    // A page that refreshes itself must not keep an idle session alive.
    const isUse = !request.headers['x-sidelight-background'];
    Object.assign(
      request,
      await identify(request.params.slug, token, { isUse }),
    );
    if (!request.caller && !access.includes('public')) {
      request.refusal ??= accessRefused('unauthorized');
    }
  });
  // A revoked token must stop counting against its tenant's rate limit.
  app.addHook('onError', async (request, reply, error) => {
    if (error.status === 401) {
      request.forget?.();
    }
  });
};
