import { randomUUID } from 'node:crypto';
import { DAY } from '@sidelight/rules';
import { createMovableClock } from '../../../dev/clock.js';
import { at, refusal, setUpOffice } from '../support/office.js';
import { startServer } from '../support/server.js';

const office = setUpOffice();
const { heartbeat } = office;

const fleet = (query = '') => office.tenant.api.ok.get(`/kiosks?${query}`);
const isOnlineAt = async (time, server = office.server) => {
  server.clock.freeze(at(time));
  await server.sweep();
  return (await fleet()).items[0].online;
};

test('three missed heartbeats make one kiosk.offline for each outage', async () => {
  const { id } = office.kiosk;
  const outages = [];
  office.server.app.platform.listeners.push((tx, { type, data }) => {
    if (type === 'kiosk.offline' && data.id === id) {
      outages.push(data.lastHeartbeatAt.toISOString());
    }
  });
  expect(await heartbeat()).toMatchObject({
    configVersion: 1,
    serverTime: at('10:20:40'),
  });
  expect(await isOnlineAt('10:23:40')).toBe(true);
  expect(await isOnlineAt('10:23:45')).toBe(false);
  expect(await isOnlineAt('10:40')).toBe(false);
  await heartbeat();
  expect(await isOnlineAt('10:41')).toBe(true);
  expect(await isOnlineAt('10:44')).toBe(false);
  expect(outages).toEqual([at('10:20:40'), at('10:40')]);
});

test('a server that has just started waits three heartbeats before it judges', async () => {
  await heartbeat();
  const clock = createMovableClock();
  clock.freeze(at('12:00'));
  const restarted = await startServer({
    database: office.server.database,
    clock,
  });
  const online = [
    await isOnlineAt('12:03', restarted),
    await isOnlineAt('12:04', restarted),
  ];
  await restarted.close();
  expect(online).toEqual([true, false]);
});

test('the fleet lists problems first, in pages, and can be searched', async () => {
  const add = async name =>
    office.tenant.pair(await office.tenant.addRoom({ name }));
  await isOnlineAt('10:30');
  await heartbeat({}, await add('Atrium'));
  await heartbeat({ batteryPct: 5 }, await add('Quarry 100%'));
  const names = ({ items }) => items.map(kiosk => kiosk.roomName);

  const first = await fleet('limit=2');
  expect(first).toMatchObject({ total: 3, offline: 1 });
  expect(names(first)).toEqual(['Room 1', 'Quarry 100%']);
  expect(names(await fleet(`cursor=${first.nextCursor}`))).toEqual(['Atrium']);
  expect(names(await fleet('search=%25'))).toEqual(['Quarry 100%']);
});

test('a change to several kiosks applies to all of them or none', async () => {
  const change = ids =>
    office.tenant.api.patch('/kiosks', { ids, largeText: true });
  const ids = [office.kiosk.id, (await office.tenant.pair(office.room)).id];
  const large = async () => (await fleet()).items.map(kiosk => kiosk.largeText);
  expect(refusal(await change([...ids, randomUUID()]))).toBe('404 not_found');
  expect(await large()).toEqual([false, false]);
  await change(ids);
  expect(await large()).toEqual([true, true]);
});

test('a diagnostic event is stored once, for 30 days', async () => {
  const event = {
    id: randomUUID(),
    type: 'rejected',
    message: 'Room was taken',
    at: at('10:00'),
  };
  const stored = async () =>
    (await office.tenant.api.ok.get(`/kiosks/${office.kiosk.id}/diagnostics`))
      .items;
  await heartbeat({ diagnostics: [event] });
  await heartbeat({ diagnostics: [event] });
  office.server.clock.advance(29 * DAY);
  await office.server.sweep();
  expect(await stored()).toMatchObject([event]);
  office.server.clock.advance(DAY);
  await office.server.sweep();
  expect(await stored()).toEqual([]);
});
