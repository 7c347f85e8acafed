// The fixture is what a tablet running format 1 had on disk. Never regenerate
// it: a later release must still open it, and adds a fixture of its own.
import { MINUTE, toIso } from '@sidelight/rules';
import stored from '../fixtures/tablet-format-1.json';
import { startKiosk } from '../support/startKiosk';
import { at } from '../support/world';

test('a tablet stored in format 1 starts offline, and then sends its queue', async () => {
  const { secret, ...storage } = stored;
  const { config, deviceToken } = secret;
  const tablet = await startKiosk({
    now: '10:10',
    tenant: config.tenant,
    room: config.room,
    bookings: stored.schedule.clientState.queries[0].state.data.bookings,
    before({ device, tenant, kioskId, backend }) {
      Object.assign(device.test, {
        secret: JSON.stringify(secret),
        clockError: -20 * MINUTE,
      });
      for (const [key, value] of Object.entries(storage)) {
        device.test.disk.set(key, JSON.stringify(value));
      }
      tenant.kiosks.set(config.id, {
        ...tenant.kiosks.get(kioskId),
        id: config.id,
      });
      tenant.deviceTokens.set(deviceToken, config.id);
      backend.switches.offline = true;
    },
  });
  const desk = tablet.tenant.addDeskBooking({
    id: stored.state.queue.at(-1).payload.deskBookingId,
    date: '2027-03-09',
  });
  const day = [
    { title: 'Stand-up', status: 'ended', checkedInAt: toIso(at('10:00')) },
    { title: 'Huddle', start: toIso(at('10:05')), end: toIso(at('10:50')) },
    { title: null, isPrivate: true },
  ];

  expect(tablet.kiosk.clock.now()).toBe(at('10:10'));
  expect(tablet.shown()).toMatchObject(day);
  expect(tablet.state()).toMatchObject({
    pairing: { config: { language: 'de', largeText: true } },
    notices: [{ type: 'rejected', kind: 'extend' }],
  });

  await tablet.setNetwork(true);
  expect(tablet.state().queue).toEqual([]);
  expect(tablet.shown()).toMatchObject(day);
  expect(desk.status).toBe('confirmed');
  expect(tablet.tenant.diagnostics.size).toBe(1);
});
