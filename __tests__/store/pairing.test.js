import { HOUR, MINUTE } from '@sidelight/rules';
import { storedPairing } from '../../dev/storedPairing';
import { createApiClient } from '../../src/services/apiClient';
import { selectIsPaired } from '../../src/store/slices/pairingSlice';
import { isScheduleRead, pass, startKiosk } from '../support/startKiosk';

const standUp = { start: '10:00', end: '11:00', title: 'Stand-up' };

const everythingStored = ({ device: { test } }) =>
  [...test.disk.values(), test.secret].join();

const register = async ({ backend }, tenant, roomId) => {
  const { serverUrl, apiKey: token } = tenant;
  const api = createApiClient({
    device: { network: backend },
    serverUrl,
    token,
  });
  return { serverUrl, kiosk: await api.post('/kiosks', { roomId }) };
};

const withQueuedExtend = async () => {
  const tablet = await startKiosk({ bookings: [standUp] });
  await tablet.setNetwork(false);
  tablet.extend(15);
  await pass();
  return tablet;
};

test('pairing shows the room, and keeps the token out of ordinary storage', async () => {
  const tablet = await startKiosk({ paired: false, bookings: [standUp] });
  expect(tablet.requests).toEqual([]);
  const pairing = await register(tablet, tablet.tenant, tablet.room.id);
  await tablet.kiosk.pairing.pair(pairing);
  await pass();
  expect(tablet.status().state).toBe('busy');
  const { disk, secret } = tablet.device.test;
  expect(secret).toContain(pairing.kiosk.deviceToken);
  expect([...disk.values()].join()).not.toContain(pairing.kiosk.deviceToken);
});

test('pairing fails, and changes nothing, if the token cannot be stored', async () => {
  const tablet = await startKiosk({ paired: false });
  tablet.device.secrets.write = () => Promise.reject(new Error('keystore'));
  const pairing = await register(tablet, tablet.tenant, tablet.room.id);
  await expect(tablet.kiosk.pairing.pair(pairing)).rejects.toThrow('keystore');
  expect(selectIsPaired(tablet.state())).toBe(false);
});

test('a revoked kiosk wipes itself and falls silent', async () => {
  const tablet = await startKiosk({ bookings: [standUp] });
  await tablet.admin.delete(`/kiosks/${tablet.kioskId}`);
  await pass(1000);
  expect(tablet.state().pairing).toEqual({
    serverUrl: null,
    config: null,
    unpairedReason: 'revoked',
  });
  expect(tablet.device.test.secret).toBeNull();
  expect(everythingStored(tablet)).not.toMatch(/Stand-up|Aurora|acme/i);
  tablet.requests.length = 0;
  await pass(5 * MINUTE);
  expect(tablet.requests).toEqual([]);
});

test('a suspended tenant keeps its pairing and queue, and works on resume', async () => {
  const tablet = await startKiosk();
  tablet.tenant.isSuspended = true;
  tablet.book(60);
  await pass(HOUR / 2);
  await tablet.restart();
  expect(selectIsPaired(tablet.state())).toBe(true);
  expect(tablet.state()).toMatchObject({
    connection: { status: 'suspended' },
    queue: [{ attempts: 0 }],
  });
  tablet.tenant.isSuspended = false;
  await pass(15_000);
  expect(tablet.saved()).toHaveLength(1);
});

describe('after the server has forgotten its token', () => {
  const forgotten = async () => {
    const tablet = await withQueuedExtend();
    const tokens = tablet.tenant.deviceTokens;
    tablet.tenant.deviceTokens = new Map();
    await tablet.setNetwork(true);
    await tablet.restart();
    expect(tablet.state()).toMatchObject({
      pairing: { unpairedReason: 'unknown_token' },
      queue: [{ attempts: 0 }],
    });
    return { tablet, tokens };
  };

  test('a kiosk paired to the same tenant again sends its queue', async () => {
    const { tablet } = await forgotten();
    await tablet.kiosk.pairing.pair(
      await register(tablet, tablet.tenant, tablet.room.id),
    );
    await pass();
    expect(tablet.saved()).toMatchObject([{ status: 'checkedIn' }]);
    expect(tablet.shown()).toEqual(tablet.saved());
  });

  test('a kiosk carries on by itself if the server knows it again', async () => {
    const { tablet, tokens } = await forgotten();
    tablet.tenant.deviceTokens = tokens;
    await pass(15_000);
    expect(selectIsPaired(tablet.state())).toBe(true);
    expect(tablet.saved()).toMatchObject([{ status: 'checkedIn' }]);
  });

  test.each([
    ['', (tablet, pairing) => tablet.kiosk.pairing.pair(pairing)],
    [
      ', even if the power fails halfway',
      (tablet, pairing) =>
        tablet.restart(({ device }) => {
          device.test.secret = storedPairing(pairing).secret;
        }),
    ],
  ])('a kiosk paired to another tenant keeps nothing%s', async (_, pair) => {
    const { tablet, tokens } = await forgotten();
    tablet.kiosk.report('crash', 'at Acme');
    const other = tablet.backend.addTenant({ slug: 'globex', name: 'Globex' });
    const room = other.addRoom({ name: 'Cedar' });
    await pair(tablet, await register(tablet, other, room.id));
    await pass(2 * MINUTE);

    expect(tablet.status().state).toBe('free');
    expect(everythingStored(tablet)).not.toMatch(
      /Stand-up|Aurora|acme|extend/i,
    );
    expect(other.diagnostics.size + other.firstAnswers.size).toBe(0);
    for (const { baseURL, headers } of tablet.requests) {
      const own = baseURL === other.serverUrl ? other.deviceTokens : tokens;
      expect(own.has(headers.Authorization.replace('Bearer ', ''))).toBe(true);
    }
  });
});

test('an answer that is under way at unpairing stores nothing', async () => {
  const tablet = await startKiosk({ bookings: [standUp] });
  tablet.backend.switches.latencyMs = 2000;
  tablet.extend(15);
  tablet.tenant.publish('resync', null, () => true);
  await pass(1500);
  await tablet.kiosk.pairing.unpair();
  await pass(MINUTE);
  expect(tablet.state().pairing.unpairedReason).toBeNull();
  expect(everythingStored(tablet)).not.toMatch(/Stand-up|Aurora|acme|extend/i);
});

describe('remote configuration', () => {
  const reassign = tablet => {
    const { id: roomId } = tablet.tenant.addRoom({ name: 'Borealis' });
    tablet.addBooking({ roomId, start: '15:00', end: '16:00', title: 'Retro' });
    return tablet.admin.patch(`/kiosks/${tablet.kioskId}`, { roomId });
  };

  test("applies live, and the new name never stands over the old room's day", async () => {
    const tablet = await startKiosk({ bookings: [standUp] });
    const doors = tablet.watch(
      () =>
        `${tablet.state().pairing.config.room.name} ${tablet.status().state}`,
    );
    await reassign(tablet);
    await pass();
    expect(doors).toEqual(['Aurora busy', 'Borealis unknown', 'Borealis free']);
    expect(tablet.shown()).toMatchObject([{ title: 'Retro' }]);
  });

  test('that was missed is caught up from the heartbeat', async () => {
    const tablet = await startKiosk();
    tablet.tenant.publish = () => {};
    await tablet.admin.patch(`/kiosks/${tablet.kioskId}`, { language: 'de' });
    await pass(MINUTE - 1);
    expect(tablet.state().pairing.config.language).toBeNull();
    await pass(1);
    expect(tablet.state().pairing.config.language).toBe('de');
  });

  test('leaves what was queued for the former room to count', async () => {
    const tablet = await withQueuedExtend();
    await reassign(tablet);
    await pass();
    await tablet.setNetwork(true);
    expect(tablet.saved()[0]).toMatchObject({ status: 'checkedIn' });
    expect(tablet.state().notices).toEqual([]);
    expect(tablet.shown()).toMatchObject([{ title: 'Retro' }]);
  });

  test('saved at the tablet is not undone by a read that began earlier', async () => {
    const tablet = await startKiosk();
    tablet.backend.switches.latencyMs = 2000;
    tablet.tenant.publish('config.changed', {}, () => true);
    tablet.tenant.publish = () => {};
    await pass(2500);
    tablet.kiosk.pairing.applyConfig(await reassign(tablet));
    await pass(1000);
    expect(tablet.state().pairing.config.room.name).toBe('Borealis');
  });

  test('saved at the tablet shows at once, without the socket', async () => {
    const tablet = await startKiosk();
    tablet.tenant.publish = () => {};
    tablet.requests.length = 0;
    tablet.kiosk.pairing.applyConfig(await reassign(tablet));
    await pass();
    expect(tablet.shown()).toMatchObject([{ title: 'Retro' }]);
    expect(tablet.requests.map(isScheduleRead)).toEqual([true]);
  });
});
