import { READERS } from '../platform/access.js';
import { toProblem } from '../platform/errorHandler.js';
import {
  Problem,
  accessRefused,
  forbidden,
  invalid,
} from '../platform/problems.js';

export const PULSE = 30_000;
export const MAX_MESSAGE_BYTES = 4096;
const AUTH_TIMEOUT = 10_000;
const MAX_MESSAGES_PER_PULSE = 60;
const MAX_SOCKETS_PER_CREDENTIAL = 16;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const LISTENERS = ['kiosk', 'tabletAdmin', ...READERS];

const tooMany = things =>
  new Problem(429, 'rate_limited', `Too many ${things}.`);

const parse = bytes => {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    throw invalid('A message must be JSON.');
  }
};

/** One socket's side of the protocol. A class, because there are thousands. */
export class Connection {
  isReady = false;
  hasAsked = false;
  hasAnswered = true;
  messageCount = 0;

  /** `hub` is { audience, recheck, identify }. */
  constructor(socket, hub, { slug, cookieToken }) {
    Object.assign(this, { socket, hub, slug, cookieToken });
    this.deadline = setTimeout(
      () => this.refuse(accessRefused('unauthorized')),
      AUTH_TIMEOUT,
    );
    socket.on('message', bytes =>
      this.receive(bytes).catch(error => this.refuse(error)),
    );
    socket.on('pong', () => {
      this.hasAnswered = true;
    });
    socket.on('close', () => this.leave());
  }

  async receive(bytes) {
    if (++this.messageCount > MAX_MESSAGES_PER_PULSE) {
      throw tooMany('messages');
    }
    const { type, token = this.cookieToken } = parse(bytes);
    if (type === 'ping' && this.hasAsked) {
      this.send({ type: 'pong' });
    } else if (type === 'auth' && !this.hasAsked) {
      this.hasAsked = true;
      clearTimeout(this.deadline);
      this.deadline = null;
      await this.join(typeof token === 'string' ? token : '');
    } else {
      throw invalid('Send auth once, then only ping.');
    }
  }

  async join(token) {
    const { audience, recheck, identify } = this.hub;
    const { tenant, caller, refusal } = await identify(this.slug, token, {
      isUse: false,
    });
    if (refusal) {
      throw refusal;
    }
    if (!LISTENERS.includes(caller.kind) || caller.pairingOnly) {
      throw forbidden('This credential may not listen.');
    }
    const open = audience.membersOf(tenant.id, caller.id);
    if (open.length >= MAX_SOCKETS_PER_CREDENTIAL) {
      throw tooMany('sockets');
    }
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    // Joining before the check leaves no gap in which a revocation is missed.
    audience.add(Object.assign(this, { tenantId: tenant.id, caller }));
    await recheck([this]);
    this.isReady = audience.everyone.has(this);
    this.send({ type: 'ready' });
  }

  send(message) {
    if (this.caller?.expiresAt && this.caller.expiresAt <= Date.now()) {
      this.refuse(accessRefused('unauthorized'));
    } else if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
    } else if (this.isReady) {
      this.socket.send(JSON.stringify(message));
    }
  }

  /** Drops a peer that has not answered since the last pulse. */
  pulse() {
    if (!this.hasAnswered) {
      this.socket.terminate();
      return;
    }
    this.hasAnswered = false;
    this.messageCount = 0;
    this.socket.ping();
  }

  refuse(error) {
    const { status, code } = toProblem(error);
    this.leave();
    this.socket.close(4000 + status, code);
  }

  leave() {
    clearTimeout(this.deadline);
    this.isReady = false;
    if (this.caller) {
      this.hub.audience.remove(this);
    }
  }
}
