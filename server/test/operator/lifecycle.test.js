import { HOUR, MINUTE } from '@sidelight/rules';
import {
  deleteTenant,
  setSuspended,
} from '../../src/operator/tenantLifecycle.js';
import { snapshot } from '../isolation/snapshot.js';
import { startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';

let server, receiver;

beforeAll(async () => {
  server = await startServer({ logger: { level: 'silent' } });
  receiver = await startReceiver();
});
afterAll(() => Promise.all([server.close(), receiver.close()]));

test('a suspension is not counted against the kiosks', async () => {
  server.clock.advance(-5 * MINUTE);
  await server.sweep();
  const tenant = await server.addTenant();
  const { id } = await tenant.pair(await tenant.addRoom());
  const isOnlineAfter = async wait => {
    server.clock.advance(wait);
    await server.sweep();
    return (await tenant.api.ok.get(`/kiosks/${id}`)).online;
  };

  await setSuspended(server.ownerSql, tenant, true);
  server.clock.advance(5 * MINUTE);
  await setSuspended(server.ownerSql, tenant, false);
  expect(await isOnlineAfter(MINUTE)).toBe(true);
  expect(await isOnlineAfter(3 * MINUTE)).toBe(false);
});

test('a tenant is deleted while its clients are booking', async () => {
  const tenant = await server.addTenant();
  await receiver.subscribe(tenant);
  const keepBooking = async (room, start) => {
    const { status } = await tenant.api.post(
      '/bookings',
      { roomId: room.id, start: new Date(start), end: new Date(start + HOUR) },
      { 'idempotency-key': room.id + start },
    );
    return status === 401 || keepBooking(room, start + HOUR);
  };
  const rooms = await Promise.all([1, 2, 3, 4].map(() => tenant.addRoom()));
  const clients = rooms.map(room => keepBooking(room, Date.now() + HOUR));
  await receiver.received(4);

  await deleteTenant(server.ownerSql, tenant);
  await Promise.all(clients);
  const rows = Object.values(await snapshot(server.ownerSql, tenant)).flat();
  const jobs = await server.ownerSql`select id from graphile_worker.jobs`;
  expect([...rows, ...jobs]).toEqual([]);
});
