import rateLimit from '@fastify/rate-limit';
import { Problem } from './problems.js';
import { createTokenBuckets } from './tokenBuckets.js';

const REMEMBERED_KEYS = 100_000;

const byAddress = request =>
  `${request.tenant?.id} ${rateLimit.normalizeIP(request.ip ?? '')}`;

/** Requests a minute on each process, as multiples of RATE_LIMIT_PER_MINUTE. */
const ALLOWANCES = {
  credential: {
    times: 1,
    from: 'with this credential',
    key: ({ tenant, caller }) => `${tenant.id} ${caller.id}`,
  },
  // A whole office may share one address, and a socket starts out anonymous.
  anonymous: { times: 50, from: 'from this address', key: byAddress },
  signIn: { times: 2, from: 'to sign in from this address', key: byAddress },
  // Counted apart, so that a bad token never locks out its neighbours.
  failed: { times: 1, from: 'with invalid credentials', key: byAddress },
};

// Enough for 10,000 kiosks to reconnect at once.
const TENANT_ALLOWANCE = { times: 100, burstTimes: 5 };

const tooMany = (reply, from, seconds) => {
  reply.header('retry-after', seconds);
  const detail = `Too many requests ${from}. Try again in ${seconds} s.`;
  return new Problem(429, 'rate_limited', detail);
};

const anonymousAllowance = request => {
  if (request.refusal && request.refusal.code !== 'tenant_suspended') {
    return 'failed';
  }
  return request.routeOptions.url.includes('/auth/') ? 'signIn' : 'anonymous';
};

/** Call after the hook that sets `request.tenant`, `.caller` and `.refusal`. */
export const registerRateLimits = (app, { settings }) => {
  const tenants = createTokenBuckets({
    perMinute: TENANT_ALLOWANCE.times * settings.rateLimitPerMinute,
    burst: TENANT_ALLOWANCE.burstTimes * settings.rateLimitPerMinute,
  });
  const counters = {};
  app.register(rateLimit, { global: false }).after(() => {
    for (const [name, { times, key }] of Object.entries(ALLOWANCES)) {
      counters[name] = app.createRateLimit({
        max: times * settings.rateLimitPerMinute,
        timeWindow: 60_000,
        cache: REMEMBERED_KEYS,
        keyGenerator: key,
      });
    }
  });

  const spend = async (name, request, reply) => {
    const { isExceeded, ttlInSeconds } = await counters[name](request);
    if (isExceeded) {
      throw tooMany(reply, ALLOWANCES[name].from, ttlInSeconds);
    }
  };

  const checkTenant = (request, reply) => {
    if (tenants.isEmpty(request.tenant.id)) {
      throw tooMany(reply, 'from this organisation', 1);
    }
  };

  app.addHook('onRequest', async (request, reply) => {
    if (!request.caller) {
      return spend(anonymousAllowance(request), request, reply);
    }
    // Asked first and charged last, so that neither limit spends the other.
    checkTenant(request, reply);
    await spend('credential', request, reply);
    // Another request may have taken the last token meanwhile.
    checkTenant(request, reply);
    tenants.spend(request.tenant.id);
  });
};
