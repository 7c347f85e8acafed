import { MAX_LENGTH, MINUTE } from '@sidelight/rules';
import {
  isHeartbeat,
  isScheduleRead,
  loseReply,
  pass,
  problem,
  startKiosk,
} from '../support/startKiosk';

const standUp = { start: '10:00', end: '11:00' };

describe('the socket', () => {
  test('brings a change with no request, and nothing polls while it is up', async () => {
    const tablet = await startKiosk();
    tablet.requests.length = 0;
    tablet.addBooking(standUp);
    await pass();
    expect(tablet.status().state).toBe('busy');
    await pass(10 * MINUTE);
    expect(tablet.requests.map(isHeartbeat)).toEqual(Array(10).fill(true));
  });

  test('ignores what it cannot read', async () => {
    const tablet = await startKiosk();
    const [socket] = tablet.tenant.sockets;
    for (const data of ['<html>', 'null', '{}', '{"type":"booking.created"}']) {
      socket.onmessage({ data });
    }
    tablet.addBooking(standUp);
    await pass();
    expect(tablet.shown()).toEqual(tablet.saved());
  });

  test('where it is blocked, the kiosk polls every 15 s and retries with back-off', async () => {
    const tries = [];
    class BlockedSocket {
      constructor() {
        tries.push(Date.now());
        Promise.resolve().then(() => this.onclose());
      }
      close() {}
    }
    const tablet = await startKiosk({
      before: ({ device }) => (device.network.WebSocket = BlockedSocket),
    });
    tablet.requests.length = 0;
    tablet.addBooking(standUp);
    await pass(14_999);
    expect(tablet.status().state).toBe('free');
    await pass(1);
    expect(tablet.status().state).toBe('busy');

    await pass(285_000);
    expect(tablet.requests.filter(isScheduleRead)).toHaveLength(20);
    expect(tablet.state().connection.status).toBe('online');
    const waits = tries.slice(1).map((time, index) => time - tries[index]);
    const longest = waits.slice(4);
    expect(waits[0]).toBeLessThanOrEqual(1000);
    expect(Math.min(...longest)).toBeGreaterThanOrEqual(7500);
    expect(Math.max(...longest)).toBeLessThanOrEqual(15_000);
    expect(new Set(longest).size).toBeGreaterThan(1);
  });

  test('that outlives a short outage is not trusted to have missed nothing', async () => {
    const tablet = await startKiosk();
    await tablet.setNetwork(false);
    tablet.addBooking(standUp);
    await pass();
    await tablet.setNetwork(true);
    expect(tablet.status().state).toBe('busy');
  });

  test('that falls silent is noticed by its ping, and what it missed is read', async () => {
    const tablet = await startKiosk();
    const [socket] = tablet.tenant.sockets;
    socket.deliver = () => {};
    tablet.addBooking(standUp);
    await pass(30_000);
    expect(tablet.status().state).toBe('free');
    await pass(6000);
    expect(tablet.status().state).toBe('busy');
  });
});

describe('the heartbeat', () => {
  test('reports health, and an empty queue as soon as it has drained', async () => {
    const tablet = await startKiosk();
    await tablet.setNetwork(false);
    tablet.book(15);
    tablet.requests.length = 0;
    await tablet.setNetwork(true);
    const health = { batteryPct: 80, appVersion: '1.0.0', configVersion: 1 };
    expect(
      tablet.requests.filter(isHeartbeat).map(({ data }) => JSON.parse(data)),
    ).toMatchObject([
      { ...health, queueSize: 1 },
      { ...health, queueSize: 0 },
    ]);
  });

  test('reports a rejection and an empty queue only once they are on disk', async () => {
    const tablet = await startKiosk();
    const { storage } = tablet.device;
    const { setItem } = storage;
    storage.setItem = (...item) =>
      new Promise(resolve => setTimeout(() => resolve(setItem(...item)), 100));
    tablet.backend.switches.forceConflict = true;
    tablet.book(15);
    await pass(150);
    expect(tablet.state().queue).toEqual([]);
    expect(tablet.tenant.diagnostics.size).toBe(0);
    await pass(1000);
    expect(tablet.tenant.diagnostics.size).toBe(1);
  });

  test('finds the server even if the system says there is no network', async () => {
    const tablet = await startKiosk();
    tablet.device.test.reportNetwork(false);
    expect(tablet.state().connection.status).toBe('offline');
    await pass();
    expect(tablet.state().connection.status).toBe('online');
  });

  test('goes out when the battery cannot be read', async () => {
    const batteryPct = () => Promise.reject(new Error('no battery'));
    const tablet = await startKiosk({
      device: { info: { appVersion: '2.0.0', batteryPct } },
    });
    expect(tablet.tenant.kiosks.get(tablet.kioskId)).toMatchObject({
      appVersion: '2.0.0',
      batteryPct: null,
    });
  });

  test('brings word of a stale calendar, which outlives a restart', async () => {
    const tablet = await startKiosk({ tenant: { calendarStale: true } });
    await tablet.setNetwork(false);
    await tablet.restart();
    expect(tablet.state().sync.calendarStale).toBe(true);
    tablet.tenant.calendarStale = false;
    await tablet.setNetwork(true);
    expect(tablet.state().sync.calendarStale).toBe(false);
  });

  test('carries a diagnostic event, cut to size, until the server has it', async () => {
    const tablet = await startKiosk();
    tablet.kiosk.report('crash', `a\0\n${'😀'.repeat(600)}`);
    tablet.intercept(isHeartbeat, loseReply, 1);
    await pass(MINUTE);
    expect(tablet.state().diagnostics).toHaveLength(1);
    await pass(1000);
    expect(tablet.state().diagnostics).toEqual([]);
    expect([...tablet.tenant.diagnostics.values()]).toMatchObject([
      { message: `a ${'😀'.repeat(MAX_LENGTH.diagnosticMessage - 2)}` },
    ]);
  });

  test('gives up an event that the server refuses rather than stay offline', async () => {
    const tablet = await startKiosk();
    tablet.intercept(
      request => request.data?.includes('poison'),
      problem(400, 'invalid'),
    );
    tablet.kiosk.report('crash', 'poison');
    tablet.kiosk.report('crash', 'sound');
    await pass(MINUTE + 1000);
    expect(tablet.state().connection.status).toBe('online');
    expect([...tablet.tenant.diagnostics.values()]).toMatchObject([
      { message: 'sound' },
    ]);
  });
});

test('a stopped kiosk leaves no timer and no socket', async () => {
  const tablet = await startKiosk();
  tablet.backend.switches.offline = true;
  tablet.book(15);
  await pass();
  tablet.kiosk.stop();
  await pass();
  expect(jest.getTimerCount()).toBe(0);
  expect(tablet.tenant.sockets.size).toBe(0);
});

test('a server that restarts with speech turns voice on, at three requests a kiosk', async () => {
  const tablet = await startKiosk();
  tablet.requests.length = 0;
  tablet.tenant.transcript = 'check in';
  tablet.tenant.sockets.forEach(socket => socket.close());
  await pass(30_000);
  expect(tablet.state().pairing.config.speechAvailable).toBe(true);
  expect(tablet.requests).toHaveLength(3);
});
