import { jest } from '@jest/globals';
import { DAY, HOUR, MINUTE, WEBHOOK_EVENTS } from '@sidelight/rules';
import { OutboundError } from '../../src/platform/outbound.js';
import { eventually } from '../support/eventually.js';
import { isSignedBy, startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';

let server, tenant, room, receiver, now;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  now = Date.parse('2027-03-10T09:00Z');
  server.clock.freeze(now);
  await server.sweep();
  tenant = await server.addTenant();
  room = await tenant.addRoom({ checkInRequired: true });
  receiver = await startReceiver();
});
afterEach(() => receiver.close());

const logOf = async ({ id }) =>
  (await tenant.api.ok.get(`/webhooks/${id}/deliveries`)).items;

const latest = (webhook, expected) =>
  eventually(async () => {
    const [delivery] = await logOf(webhook);
    expect(delivery).toMatchObject(expected);
    return delivery;
  });

const skipTheWait = () => server.ownerSql`
  select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
    pg_notify('jobs:insert', '{"count":1}')
  from graphile_worker.jobs where starts_with(queue_name, ${tenant.id})`;

test('a receiver verifies the signature of all six events', async () => {
  const { secret } = await receiver.subscribe(tenant);
  const kiosk = await tenant.pair(room);
  const title = 'Süd “review” \\ 🎉';
  const held = await tenant.book(room, now, now + HOUR, { title });
  await kiosk.api.ok.post(`/bookings/${held.id}/checkin`);
  await kiosk.api.ok.post(`/bookings/${held.id}/extend`, { minutes: 15 });
  await kiosk.api.ok.post(`/bookings/${held.id}/end`);
  const missed = await tenant.book(room, now, now + HOUR);
  server.clock.advance(10 * MINUTE);
  await server.sweep();

  const requests = await receiver.received(7);
  const events = requests.map(({ event }) => event);
  const dataOf = type => events.find(event => event.type === type).data;
  expect(events.map(({ type }) => type).sort()).toEqual(
    [...WEBHOOK_EVENTS, 'booking.created'].sort(),
  );
  expect(requests.filter(sent => !isSignedBy(secret, sent))).toEqual([]);
  expect(new Set(events.map(({ id }) => id)).size).toBe(7);
  expect(events[0]).toEqual({
    id: expect.any(String),
    type: 'booking.created',
    createdAt: '2027-03-10T09:00:00.000Z',
    tenantId: tenant.id,
    data: held,
  });
  expect(dataOf('booking.released').id).toBe(missed.id);
  expect(dataOf('kiosk.offline')).toMatchObject({
    id: kiosk.id,
    roomName: room.name,
    online: false,
  });
});

test('a private meeting goes without its title and link', async () => {
  await receiver.subscribe(tenant);
  await tenant.book(room, now, now + HOUR, {
    isPrivate: true,
    title: 'Merger',
    joinUrl: 'https://meet.example/merger',
  });
  const [{ event, body }] = await receiver.received(1);
  expect(event.data).toMatchObject({ title: null, joinUrl: null });
  expect(body).not.toMatch(/merger/i);
});

test('only chosen events of committed changes reach active webhooks', async () => {
  const chosen = await receiver.subscribe(tenant, ['booking.updated']);
  const off = await receiver.subscribe(tenant);
  await tenant.api.ok.patch(`/webhooks/${off.id}`, { active: false });
  const undone = tenant.db.transact(async tx => {
    await tx.publish({ type: 'booking.updated', data: {}, before: {}, room });
    throw new Error('undone');
  });
  await expect(undone).rejects.toThrow('undone');
  const booking = await tenant.book(room, now, now + HOUR);
  await tenant.api.ok.delete(`/bookings/${booking.id}`);

  await latest(chosen, { status: 'delivered', responseStatus: 200 });
  expect(await logOf(chosen)).toHaveLength(1);
  expect(await logOf(off)).toEqual([]);
  expect(receiver.requests).toMatchObject([
    { event: { data: { id: booking.id, status: 'cancelled' } } },
  ]);
});

test('a failing receiver gets the same bytes, ever more slowly, for a day', async () => {
  const webhook = await receiver.subscribe(tenant);
  receiver.status = 500;
  await tenant.book(room, now, now + HOUR);

  const waits = [];
  let delivery = await latest(webhook, { attempts: 1 });
  while (delivery.status === 'pending') {
    const { nextAttemptAt, lastAttemptAt, attempts } = delivery;
    waits.push(Date.parse(nextAttemptAt) - Date.parse(lastAttemptAt));
    await skipTheWait();
    delivery = await latest(webhook, { attempts: attempts + 1 });
  }
  const hours = waits.reduce((sum, wait) => sum + wait) / HOUR;
  expect([24, 25]).toContain(Math.floor(hours));
  expect(waits).toEqual(waits.toSorted((a, b) => a - b));
  expect(delivery).toMatchObject({ status: 'failed', nextAttemptAt: null });
  expect(receiver.requests).toHaveLength(delivery.attempts);
  expect(new Set(receiver.requests.map(({ body }) => body)).size).toBe(1);
});

test('a retry goes to the corrected address, and none once switched off', async () => {
  const moved = await receiver.subscribe(tenant);
  const stopped = await receiver.subscribe(tenant);
  receiver.status = 302;
  await tenant.book(room, now, now + HOUR);
  await latest(moved, { error: expect.stringMatching('not followed') });
  await latest(stopped, { attempts: 1 });

  receiver.status = 204;
  const url = `${receiver.url}/new`;
  await tenant.api.ok.patch(`/webhooks/${moved.id}`, { url });
  await tenant.api.ok.patch(`/webhooks/${stopped.id}`, { active: false });
  await skipTheWait();
  await latest(moved, { status: 'delivered', attempts: 2, error: null });
  await latest(stopped, { status: 'failed', attempts: 1 });
  expect(receiver.requests.map(request => request.url)).toEqual([
    '/events',
    '/events',
    '/events/new',
  ]);
});

test('events that waited behind a timeout are retried with it', async () => {
  const webhook = await receiver.subscribe(tenant);
  let timeOut;
  const hanging = new Promise((_, reject) => (timeOut = reject));
  jest.spyOn(server.context.outbound, 'fetch').mockReturnValueOnce(hanging);
  for (const hour of [0, 1, 2]) {
    await tenant.book(room, now + hour * HOUR, now + (hour + 1) * HOUR);
  }
  await eventually(() =>
    expect(server.context.outbound.fetch).toHaveBeenCalled(),
  );
  timeOut(new OutboundError('timeout', 'It did not answer in time.'));
  await eventually(async () =>
    expect(await logOf(webhook)).toMatchObject(
      Array(3).fill({ status: 'pending', attempts: 1 }),
    ),
  );
  expect(receiver.requests).toEqual([]);

  await skipTheWait();
  await receiver.received(3);
});

test('an event that is a day old is not retried again', async () => {
  const webhook = await receiver.subscribe(tenant, ['booking.created']);
  receiver.status = 500;
  await tenant.book(room, now, now + HOUR);
  await latest(webhook, { status: 'pending', attempts: 1 });
  server.clock.advance(DAY);
  await skipTheWait();
  await latest(webhook, { status: 'failed', attempts: 2 });
});

test('a test event is tried once, says why it failed, and expires', async () => {
  const webhook = await receiver.subscribe(tenant, ['kiosk.offline']);
  receiver.status = 401;
  await tenant.api.ok.post(`/webhooks/${webhook.id}/test`);
  await latest(webhook, { type: 'webhook.test', status: 'failed' });
  expect(await tenant.api.ok.get(`/webhooks/${webhook.id}`)).toMatchObject({
    lastError: 'The receiver answered 401.',
  });

  server.clock.advance(14 * DAY);
  await server.sweep();
  expect(await logOf(webhook)).toEqual([]);
});

test('a burst arrives whole and in order', async () => {
  await receiver.subscribe(tenant);
  const ids = [];
  for (let start = now; ids.length < 20; start += HOUR) {
    ids.push((await tenant.book(room, start, start + HOUR)).id);
  }
  const requests = await receiver.received(ids.length);
  expect(requests.map(({ event }) => event.data.id)).toEqual(ids);
});

test('a booking succeeds while its webhook is being deleted', async () => {
  await receiver.subscribe(tenant);
  let booking;
  await tenant.db.transact(async tx => {
    await tx`delete from webhooks`;
    booking = tenant.book(room, now, now + HOUR);
    await eventually(async () =>
      expect(
        await server.ownerSql`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`,
      ).toHaveLength(1),
    );
  });
  expect((await booking).status).toBe('scheduled');
});
