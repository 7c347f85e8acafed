import { bookingRoutes } from './bookingRoutes.js';
import { kioskRoutes } from './kioskRoutes.js';
import { Problem, ensure } from './problem.js';
import { roomRoutes } from './roomRoutes.js';

const ROUTES = { ...bookingRoutes, ...kioskRoutes, ...roomRoutes };
const CREATES = ['POST /bookings', 'POST /kiosks', 'POST /voice'];
const ID = /[\da-f-]{36}/;

const descriptor = ({
  id,
  name,
  serverUrl,
  defaultLanguage,
  timezone,
  transcript,
}) => ({
  product: 'sidelight',
  id,
  name,
  serverUrl,
  defaultLanguage,
  timezone,
  signInUrl: `${serverUrl}/auth/start`,
  speechAvailable: transcript !== null,
  browserSignIn: true,
});

/** The kiosk that a token belongs to, or null for the tenant's API key. */
export const authenticate = (tenant, token) => {
  const kioskId = tenant?.deviceTokens.get(token);
  ensure(kioskId || (tenant && token === tenant.apiKey), 'unauthorized');
  const kiosk = kioskId && ensure(tenant.kiosks.get(kioskId), 'device_revoked');
  ensure(!tenant.isSuspended, 'tenant_suspended');
  return kiosk ?? null;
};

export const orProblem = work => {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof Problem)) {
      throw error;
    }
    return { status: error.body.status, body: error.body };
  }
};

const once = (tenant, key, request, work) => {
  if (!key) {
    return work();
  }
  if (!tenant.firstAnswers.has(key)) {
    const answer = structuredClone(orProblem(work));
    tenant.firstAnswers.set(key, { request, answer });
  }
  const first = tenant.firstAnswers.get(key);
  ensure(first.request === request, 'idempotency_mismatch');
  return first.answer;
};

/** Answers one request at a tenant's address with { status, body }. */
export const route = (tenant, { method, path, query, token, key, body, now }) =>
  orProblem(() => {
    const name = `${method} ${path.replace(ID, ':id')}`;
    if (name === 'GET /tenant') {
      return { status: 200, body: descriptor(ensure(tenant, 'not_found')) };
    }
    const handler = ensure(ROUTES[name], 'not_found');
    const kiosk = authenticate(tenant, token);
    tenant.releaseDue();
    return once(tenant, key, JSON.stringify([path, body]), () => {
      const id = path.match(ID)?.[0];
      const result = handler({ tenant, kiosk, id, query, body, now });
      const status = CREATES.includes(name) ? 201 : 200;
      return result ? { status, body: result } : { status: 204 };
    });
  });
