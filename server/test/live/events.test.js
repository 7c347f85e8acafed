import { listenAs } from '../support/liveSocket.js';
import { at, setUpOffice } from '../support/office.js';

const office = setUpOffice();

test('a kiosk hears its own room, and follows a reassignment', async () => {
  const { tenant, kiosk } = office;
  const other = await tenant.addRoom();
  const live = await listenAs(kiosk.api);
  await tenant.book(other, at('11:00'), at('12:00'));
  const own = await office.book('11:00', '12:00');
  expect((await live.next('booking.created')).data).toEqual(own);

  await tenant.api.ok.patch(`/kiosks/${kiosk.id}`, { roomId: other.id });
  expect((await live.next('config.changed')).data.configVersion).toBe(2);
  await office.book('13:00', '14:00');
  const moved = await tenant.book(other, at('13:00'), at('14:00'));
  expect((await live.next('booking.created')).data).toEqual(moved);
});

test('an admin hears of heartbeats and unpairing', async () => {
  const { tenant, kiosk } = office;
  const live = await listenAs(await tenant.as('consoleAdmin'));
  await office.heartbeat({ batteryPct: 42 });
  expect((await live.next('kiosk.changed')).data.batteryPct).toBe(42);
  await tenant.api.ok.delete(`/kiosks/${kiosk.id}`);
  expect((await live.next('kiosk.removed')).data).toEqual({ id: kiosk.id });
});

test('a booking too large for a notification makes the kiosk read again', async () => {
  const live = await listenAs(office.kiosk.api);
  const joinUrl = `https://meet.example/${'😀'.repeat(1970)}`;
  await office.book('11:00', '12:00', { joinUrl });
  expect(await live.next('resync')).toEqual({ type: 'resync' });
});
