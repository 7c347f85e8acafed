import { HOUR } from '@sidelight/rules';
import { createDatabase } from '../../../dev/database.js';
import { isSignedBy, startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';
import { spawnServer } from '../support/serverProcess.js';

let database, receiver, running;

afterAll(async () => {
  receiver.close();
  await running.stop();
  await database.drop();
});

test('events outlive a server killed between commit and delivery', async () => {
  database = await createDatabase();
  receiver = await startReceiver(null);
  const setup = await startServer({ database });
  const tenant = await setup.addTenant();
  const room = await tenant.addRoom();
  const { secret } = await receiver.subscribe(tenant);
  await setup.close();

  // The first event waits for its answer, and the second for its turn.
  running = await spawnServer(database, setup.env);
  const now = Date.now();
  const inFlight = await tenant.book(room, now, now + HOUR);
  await receiver.received(1);
  const queued = await tenant.book(room, now + HOUR, now + 2 * HOUR);
  await running.stop('SIGKILL');
  expect(receiver.requests).toHaveLength(1);

  receiver.status = 200;
  running = await spawnServer(database);
  const [first, ...resent] = await receiver.received(3);
  expect(resent.map(({ event }) => event.data.id).sort()).toEqual(
    [inFlight.id, queued.id].sort(),
  );
  expect(resent.map(({ body }) => body)).toContain(first.body);
  expect(resent.every(request => isSignedBy(secret, request))).toBe(true);
});
