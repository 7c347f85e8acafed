import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { MINUTE } from '@sidelight/rules';
import { startCalendar } from '../../dev/calendar/index.js';
import { createMovableClock } from '../../dev/clock.js';
import { countRows } from '../../server/test/support/countRows.js';
import { eventually } from '../../server/test/support/eventually.js';
import { refusal } from '../../server/test/support/office.js';
import { startServer } from '../../server/test/support/server.js';
import { at, expect, test } from '../support/test.js';
import { startFreshCluster } from './freshCluster.js';

const manual = readFileSync(
  new URL('../../docs/backup.md', import.meta.url),
  'utf8',
);

const followManual = (heading, { url }) => {
  const cwd = test.info().outputDir;
  mkdirSync(cwd, { recursive: true });
  const [, commands] = manual.split(`## ${heading}`)[1].split(/```(?:sh)?/);
  execSync(`set -e${commands}`, {
    cwd,
    env: { ...process.env, DATABASE_URL: url },
  });
};

const heartbeat = ({ id, api }) =>
  api.post(`/kiosks/${id}/heartbeat`, { appVersion: '1.0.0', queueSize: 0 });

let calendar;
let cluster;
let server;
test.afterEach(async () => {
  await server?.close();
  await calendar?.close();
  cluster?.close();
});

test("the manual's dump restores whole, and then declines no meeting and wipes no tablet", async () => {
  const clock = createMovableClock();
  clock.freeze(at('10:15'));
  calendar = await startCalendar({ clock });
  cluster = await startFreshCluster();
  const handedIn = { clock, calendarEndpoints: calendar.endpoints };
  server = await startServer({ ...handedIn, plainOwner: true });
  const { api, addRoom, book, pair } = await server.addTenant({
    timezone: 'Europe/Berlin',
  });
  const resourceId = calendar.addRoom({ name: 'Harbour' });
  calendar.addEvent(resourceId, {
    title: 'Attended',
    start: at('10:30'),
    end: at('11:30'),
  });
  const room = await addRoom({
    checkInRequired: true,
    calendarConnectionId: (
      await api.ok.post('/calendar-connections', calendar.account())
    ).id,
    calendarResourceId: resourceId,
  });
  const kiosk = await pair(room);
  const day = async () =>
    (await kiosk.api.ok.get(`/rooms/${room.id}/bookings`)).items;
  const inCalendar = () =>
    calendar.eventsOf(resourceId).map(({ title }) => title);
  const runUntil = async time => {
    while (clock.now() < Date.parse(at(time))) {
      clock.advance(MINUTE);
      await server.sweep();
      expect((await heartbeat(kiosk)).status).toBe(200);
      await api.ok.post(`/rooms/${room.id}/calendar-sync`);
    }
  };

  await runUntil('10:30');
  followManual('Dump', server.database);
  const dumped = await countRows(server.database);

  await kiosk.api.ok.post(`/bookings/${(await day())[0].id}/checkin`);
  await book(room, at('13:00'), at('14:00'), { title: 'Booked later' });
  const pairedLater = await pair(room);
  await eventually(() => expect(inCalendar()).toHaveLength(2));
  const { PORT } = server.env;
  await server.close();
  server = null;

  followManual('Restore', cluster);
  expect(dumped).toMatchObject({ tenants: 1, kiosks: 1, bookings: 1 });
  expect(await countRows(cluster)).toEqual(dumped);

  // So quick a restore that the kiosk misses no heartbeat.
  server = await startServer({ ...handedIn, database: cluster, env: { PORT } });
  await runUntil('10:50');
  expect(inCalendar()).toEqual(['Attended', 'Booked later']);
  expect((await day()).map(({ title }) => title)).toEqual(inCalendar());
  expect(refusal(await heartbeat(pairedLater))).toBe('401 unauthorized');
});
