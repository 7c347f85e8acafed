import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { HOUR } from '@sidelight/rules';
import { startCalendar } from '../../../dev/calendar/index.js';
import { startCluster } from '../support/cluster.js';
import { eventually } from '../support/eventually.js';
import { listenAs } from '../support/liveSocket.js';
import { startReceiver } from '../support/receiver.js';

const ENTRY = fileURLToPath(new URL('withStandInCalendar.js', import.meta.url));
const WRITERS = 8;
const WRITES_EACH = 12;

let calendar;
let receiver;
let cluster;
let rooms;

beforeEach(async () => {
  [calendar, receiver] = await Promise.all([startCalendar(), startReceiver()]);
  cluster = await startCluster({
    nodeArgs: [ENTRY, JSON.stringify(calendar.endpoints)],
  });
  const { tenant } = cluster;
  const { id } = await tenant.api.ok.post(
    '/calendar-connections',
    calendar.account(),
  );
  await receiver.subscribe(tenant, ['booking.created']);
  rooms = await Promise.all(
    Array.from({ length: WRITERS }, () =>
      tenant.addRoom({
        calendarConnectionId: id,
        calendarResourceId: calendar.addRoom({ name: 'Room' }),
      }),
    ),
  );
});

afterEach(async () => {
  await cluster.close();
  await calendar.close();
  receiver.close();
});

// As a client behind a load balancer would: the same key, at whichever process answers.
const bookUntilAnswered = (room, index) => {
  const id = randomUUID();
  const start = Date.now() + (index + 1) * HOUR;
  const body = {
    id,
    roomId: room.id,
    title: id,
    start: new Date(start),
    end: new Date(start + HOUR / 2),
  };
  let attempt = index;
  return eventually(() =>
    cluster
      .via(attempt++)
      .ok.post('/bookings', body, { 'idempotency-key': id }),
  );
};

const writeThrough = async fault => {
  const ids = [];
  await Promise.all(
    rooms.map(async room => {
      for (let index = 0; index < WRITES_EACH; index++) {
        const { id } = await bookUntilAnswered(room, index);
        if (ids.push(id) % 40 === 0) {
          await fault();
        }
      }
    }),
  );
  return ids.sort();
};

const FAULTS = {
  'a process is killed': () => cluster.servers[0].stop('SIGKILL'),
  'the database connections are cut': () => cluster.ownerSql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where usename = current_user and datname = current_database()
      and pid <> pg_backend_pid()`,
};

test.each(Object.keys(FAULTS))(
  'when %s under load, no write is lost and all work resumes',
  async name => {
    const kiosk = await cluster.tenant.pair(rooms[0]);
    const live = await listenAs(cluster.via(1, kiosk.api));
    const acknowledged = await writeThrough(FAULTS[name]);

    await eventually(async () => {
      const stored = await cluster.ownerSql`
        select id from bookings where status = 'scheduled'`;
      const pushed = rooms.flatMap(room =>
        calendar.eventsOf(room.calendarResourceId),
      );
      const delivered = receiver.requests.flatMap(
        ({ event }) => event?.data.id ?? [],
      );
      expect(stored.map(row => row.id).sort()).toEqual(acknowledged);
      expect(pushed.map(event => event.title).sort()).toEqual(acknowledged);
      expect([...new Set(delivered)].sort()).toEqual(acknowledged);

      // The socket either missed nothing or was told to read again.
      const heard = live.messages.map(({ type }) => type);
      const creates = heard.filter(type => type === 'booking.created');
      expect(creates.length === WRITES_EACH || heard.includes('resync')).toBe(
        true,
      );
    });

    await cluster.ownerSql`
      update bookings set release_at = now() where room_id = ${rooms[0].id}`;
    expect((await live.next('booking.released')).data.status).toBe('released');
  },
);
