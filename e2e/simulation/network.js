import { getAdapter } from 'axios';
import WebSocket from 'ws';
import { createDice } from './dice.js';

const overHttp = getAdapter('http');

const FAULTS = {
  'lost request': 2,
  'lost reply': 4,
  'simultaneous duplicate': 1,
  'late duplicate': 2,
  'proxy error': 1,
};

const page = (config, status) => ({
  config,
  status,
  headers: { 'content-type': 'text/html' },
  data: '<h1>Welcome</h1>',
});

const createAdapter = (link, { name, timeline, ledger, withoutKeys }) => {
  // Apart, so that a retry's jitter does not change which actions are hit.
  const dice = {
    action: createDice(`${name} actions`),
    other: createDice(`${name} requests`),
  };

  return async config => {
    const key = config.headers.get('Idempotency-Key');
    const { between, chance, weighted } = key ? dice.action : dice.other;
    const fault = chance(link.faultRate * (key ? 3 : 1)) && weighted(FAULTS);
    const [there, back, late] = [400, 400, 90_000].map(ms => between(1, ms));
    const timeOut = async () => {
      await timeline.sleep(config.timeout - there);
      throw new Error('timeout');
    };
    const deliver = (copies = 1) =>
      timeline.standStillFor(
        ledger.during(key, async () => {
          const send = () =>
            overHttp({ ...config, signal: null, proxy: false });
          return (await Promise.all(Array.from({ length: copies }, send)))[0];
        }),
      );

    if (withoutKeys) {
      config.headers.delete('Idempotency-Key');
    }
    await timeline.sleep(there);
    if (link.state === 'off') {
      throw new Error('Network Error');
    }
    if (link.state === 'portal') {
      return page(config, 200);
    }
    if (fault) {
      ledger.note(fault, `${name} ${config.url}`);
    }
    if (link.state === 'silent' || fault === 'lost request') {
      return timeOut();
    }
    if (fault === 'late duplicate') {
      timeline.timers.setTimeout(deliver, late);
    }
    const response = await deliver(fault === 'simultaneous duplicate' ? 2 : 1);
    if (fault === 'lost reply') {
      return timeOut();
    }
    await timeline.sleep(back);
    return fault === 'proxy error' ? page(config, 502) : response;
  };
};

// A real socket, whose messages take simulated time and keep their order.
const createSocketClass = (link, { name, timeline }) => {
  const dice = createDice(`${name} socket`);

  return class {
    arrival = Promise.resolve();
    outages = link.outages;

    constructor(url) {
      if (link.state !== 'up') {
        return;
      }
      this.real = new WebSocket(url);
      this.real.onerror = () => {};
      for (const handler of ['onopen', 'onmessage', 'onclose']) {
        this.real[handler] = event => this.receive(handler, event);
      }
      this.awaitAnswer();
    }

    // A connection that an outage interrupted stays dead, and does not say so.
    get isAlive() {
      return this.real?.readyState === 1 && this.outages === link.outages;
    }

    awaitAnswer() {
      timeline.standStillFor(new Promise(resolve => (this.answered = resolve)));
    }

    receive(handler, event) {
      if (!event.data || /^\{"type":"(ready|pong)"/.test(event.data)) {
        this.answered();
      }
      this.arrival = this.arrival
        .then(() => timeline.sleep(dice.between(1, 600)))
        .then(() => this.outages === link.outages && this[handler]?.(event));
    }

    send(text) {
      if (this.isAlive) {
        this.real.send(text);
        this.awaitAnswer();
      }
    }

    close() {
      this.real?.terminate();
    }
  };
};

/**
 * One tablet's way to the real server. `link.state` is up, off, silent or
 * portal, and `link.faultRate` is how often a request goes wrong while it is up.
 */
export const createNetwork = options => {
  const link = { state: 'up', outages: 0, faultRate: 0 };
  const listeners = new Set();
  return {
    link,
    adapter: createAdapter(link, options),
    WebSocket: createSocketClass(link, options),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setState(state) {
      const isNoticed = (link.state === 'off') !== (state === 'off');
      link.state = state;
      link.outages += state === 'up' ? 0 : 1;
      if (isNoticed) {
        listeners.forEach(listener => listener(state !== 'off'));
      }
    },
  };
};
