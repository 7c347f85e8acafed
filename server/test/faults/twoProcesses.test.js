import { HOUR } from '@sidelight/rules';
import { lockRoom } from '../../src/rooms/roomQueries.js';
import { startCluster } from '../support/cluster.js';
import { listenAs } from '../support/liveSocket.js';
import { untilBlocked } from '../support/locks.js';

let cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

const nextHour = room => ({
  roomId: room.id,
  start: new Date(Date.now() + HOUR),
  end: new Date(Date.now() + 2 * HOUR),
});

test('two processes start and migrate at once', async () => {
  for (const { url } of cluster.servers) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
  }
});

test('200 simultaneous bookings of one slot give one 201 and 199 409s', async () => {
  const slot = nextHour(await cluster.tenant.addRoom());
  const answers = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      cluster.via(index).post('/bookings', slot),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    201,
    ...Array(199).fill(409),
  ]);
});

test('the database itself refuses an overlap that skips the rules', async () => {
  const slot = nextHour(await cluster.tenant.addRoom());
  await cluster.tenant.api.ok.post('/bookings', slot);
  const row = { ...slot, title: '', status: 'scheduled', source: 'api' };
  await expect(
    cluster.tenant.db.transact(tx => tx`insert into bookings ${tx(row)}`),
  ).rejects.toMatchObject({ constraint_name: 'bookings_overlap' });
});

test('a write at one process reaches a socket at the other', async () => {
  const room = await cluster.tenant.addRoom();
  const kiosk = await cluster.tenant.pair(room);
  const live = await listenAs(cluster.via(1, kiosk.api));
  const booking = await cluster.via(0).ok.post('/bookings', nextHour(room));
  expect((await live.next('booking.created')).data).toEqual(booking);
});

test('SIGTERM finishes the request in hand, closes sockets and exits cleanly', async () => {
  const { tenant, ownerSql, servers, via } = cluster;
  const room = await tenant.addRoom();
  const live = await listenAs(via(1));
  const pending = await tenant.db.transact(async tx => {
    await lockRoom(tx, room.id);
    const answer = via(1).post('/bookings', nextHour(room));
    await untilBlocked(ownerSql);
    const exit = servers[1].stop('SIGTERM');
    await live.closed;
    return { answer, exit };
  });
  expect((await pending.answer).status).toBe(201);
  expect(await pending.exit).toBe(0);
});
