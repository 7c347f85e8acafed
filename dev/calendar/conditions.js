import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

const READS = ['GET', 'PROPFIND', 'REPORT'];

/** How a calendar service behaves: its pace, its paging and its faults. */
export const createConditions = () => {
  const tokens = new Set();
  let faults = [];
  return {
    latencyMs: 0,
    pageSize: Infinity,
    emptyPages: false,
    /** The requests that Google allows one user. */
    quota: Infinity,
    onRequest: () => {},

    /**
     * Spoils the next requests. `on` is 'read' or 'write' (default both), and
     * `after` lets that many pass first. The fault is `{ status, retryAfter }`,
     * `{ loseReply: true }` or `{ hang: true }`.
     */
    fail: fault => faults.push({ times: Infinity, after: 0, ...fault }),
    recover: () => {
      faults = [];
    },
    faultFor(method, resourceId) {
      const kind = READS.includes(method) ? 'read' : 'write';
      const fault = faults.find(
        each =>
          each.times > 0 &&
          (each.on ?? kind) === kind &&
          (each.resourceId ?? resourceId) === resourceId,
      );
      if (!fault || fault.after-- > 0) {
        return {};
      }
      fault.times -= 1;
      return fault;
    },

    issueToken() {
      const token = randomUUID();
      tokens.add(`Bearer ${token}`);
      return { token_type: 'Bearer', expires_in: 3599, access_token: token };
    },
    accepts: authorization => tokens.has(authorization),
    expireTokens: () => tokens.clear(),
  };
};

/** Puts a vendor's routes under the conditions, and finds `request.room`. */
export const applyConditions = (api, { store, conditions }, refuse) => {
  api.decorateRequest('room').decorateRequest('fault');
  api.addHook('preHandler', async (request, reply) => {
    const { resourceId } = request.params;
    await conditions.onRequest(request.method, resourceId);
    const fault = conditions.faultFor(request.method, resourceId);
    Object.assign(request, { fault, room: store.rooms.get(resourceId) });
    if (conditions.latencyMs) {
      await delay(conditions.latencyMs);
    }
    if (fault.hang) {
      return reply.hijack();
    }
    if (fault.retryAfter) {
      reply.header('retry-after', fault.retryAfter);
    }
    if (fault.status) {
      return refuse(reply, fault.status);
    }
    if (!conditions.accepts(request.headers.authorization)) {
      return refuse(reply, 401);
    }
    if (resourceId && !request.room) {
      return refuse(reply, 404);
    }
  });
  api.addHook('onSend', async request => {
    if (request.fault?.loseReply) {
      request.socket.destroy();
    }
  });
};
