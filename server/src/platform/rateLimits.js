import rateLimit from '@fastify/rate-limit';

const REMEMBERED_KEYS = 100_000;

const byAddress = request =>
  `${request.tenant.id} ${rateLimit.normalizeIP(request.ip ?? '')}`;

/** Requests a minute on each process, as multiples of RATE_LIMIT_PER_MINUTE. */
export const ALLOWANCES = {
  credential: {
    times: 1,
    from: 'with this credential',
    key: ({ tenant, caller }) => `${tenant.id} ${caller.id}`,
  },
  // 10,000 kiosks reconnecting at once make about a dozen requests each.
  tenant: {
    times: 100,
    from: 'from this organisation',
    key: ({ tenant }) => tenant.id,
  },
  // A whole office may share one address, and a socket starts out anonymous.
  anonymous: { times: 50, from: 'from this address', key: byAddress },
  signIn: { times: 2, from: 'to sign in from this address', key: byAddress },
  // Counted apart, so that a bad token never locks out its neighbours.
  failed: { times: 1, from: 'with invalid credentials', key: byAddress },
};

const anonymousAllowance = request => {
  if (request.routeOptions.url?.includes('/auth/')) {
    return 'signIn';
  }
  return request.headers.authorization ? 'failed' : 'anonymous';
};

/** Call after the hook that sets `request.tenant` and `request.caller`. */
export const registerRateLimits = (app, { settings }) => {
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
      reply
        .code(429)
        .header('retry-after', ttlInSeconds)
        .type('application/problem+json')
        .send({
          status: 429,
          code: 'rate_limited',
          title: 'Too Many Requests',
          detail: `Too many requests ${ALLOWANCES[name].from}. Try again in ${ttlInSeconds} s.`,
        });
    }
    return !isExceeded;
  };

  app.addHook('onRequest', async (request, reply) => {
    // What one credential is refused is not charged to its tenant.
    const isAllowed = request.caller
      ? (await spend('credential', request, reply)) &&
        (await spend('tenant', request, reply))
      : await spend(anonymousAllowance(request), request, reply);
    return isAllowed ? undefined : reply;
  });
};
