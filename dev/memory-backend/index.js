import { Problem } from './problem.js';
import { authenticate, orProblem, route } from './router.js';
import { createTenant } from './tenant.js';

const wait = ms =>
  ms > 0 ? new Promise(resolve => setTimeout(resolve, ms)) : Promise.resolve();

/**
 * The kiosk's side of the API, in memory and keyed by tenant. Hand its `adapter`
 * and `WebSocket` to the app in `device.network`.
 */
export const createMemoryBackend = ({ clock = Date } = {}) => {
  const tenants = new Map();
  const switches = { latencyMs: 0, offline: false, forceConflict: false };

  const tenantAt = url =>
    [...tenants.values()].find(tenant => tenant.serverUrl === url);

  const handle = ({ baseURL, url, method, params, headers, data }) => {
    const key = headers['Idempotency-Key'];
    if (key && switches.forceConflict) {
      return { status: 409, body: new Problem('conflict').body };
    }
    return route(tenantAt(baseURL), {
      method: method.toUpperCase(),
      path: url,
      query: params,
      token: headers.Authorization?.replace('Bearer ', ''),
      key,
      body: typeof data === 'string' ? JSON.parse(data) : {},
      now: clock.now(),
    });
  };

  const travel = async () => {
    await wait(switches.latencyMs / 2);
    if (switches.offline) {
      throw new Error('Network Error');
    }
  };

  const adapter = async config => {
    await travel();
    const response = await answer(config);
    await travel();
    return response;
  };

  /** An adapter with no network in between, for a test's own calls. */
  const answer = async config => {
    const { status, body } = handle(config);
    const data = JSON.stringify(body) ?? '';
    const type = status < 400 ? 'application/json' : 'application/problem+json';
    return { config, status, data, headers: { 'content-type': type } };
  };

  class MemorySocket {
    constructor(url) {
      this.tenant = tenantAt(url.replace(/^ws(.*)\/live$/, 'http$1'));
      travel().then(
        () => this.onopen?.(),
        () => this.close(1006),
      );
    }

    // Offline, an open socket just falls silent, as it does when Wi-Fi dies.
    carry(then) {
      travel().then(
        () => !this.isClosed && then(),
        () => {},
      );
    }

    deliver(message) {
      const data = JSON.stringify(message);
      this.carry(() => this.onmessage?.({ data }));
    }

    send(text) {
      const { type, token } = JSON.parse(text);
      this.carry(() =>
        type === 'ping' ? this.deliver({ type: 'pong' }) : this.signIn(token),
      );
    }

    signIn(token) {
      const refusal = orProblem(() => {
        this.kiosk = authenticate(this.tenant, token);
        this.tenant.sockets.add(this);
        this.deliver({ type: 'ready' });
      });
      if (refusal) {
        this.close(4000 + refusal.status, refusal.body.code);
      }
    }

    close(code = 1000, reason = '') {
      this.isClosed = true;
      this.tenant?.sockets.delete(this);
      wait(0).then(() => this.onclose?.({ code, reason }));
    }
  }

  return {
    adapter,
    answer,
    WebSocket: MemorySocket,
    switches,
    addTenant(fields = {}) {
      const tenant = createTenant(clock, fields);
      tenants.set(tenant.id, tenant);
      return tenant;
    },
  };
};
