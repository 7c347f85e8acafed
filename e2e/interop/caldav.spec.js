import { randomUUID } from 'node:crypto';
import { MINUTE } from '@sidelight/rules';
import { formatInTimeZone } from 'date-fns-tz';
import { createConditions } from '../../dev/calendar/conditions.js';
import { createCaldavThreads } from '../../server/src/calendars/providers/caldavThreads.js';
import { createProvider } from '../../server/src/calendars/providers/index.js';
import { createOutbound } from '../../server/src/platform/outbound.js';
import { providerContract } from '../../server/test/calendars/support/providerContract.js';
import {
  bookHalfHour,
  expectBanner,
  openLinkedDoor,
} from '../support/linkedDoor.js';
import { at, expect, test } from '../support/test.js';
import { startRadicale } from './radicale.js';

test.describe.configure({ mode: 'default' });

let radicale;
let outbound;
let threads;
test.beforeAll(async () => {
  outbound = createOutbound({ allow: ['127.0.0.1/32'] });
  threads = createCaldavThreads();
  radicale = await startRadicale();
});
test.afterAll(() =>
  Promise.all([outbound.close(), threads.close(), radicale.close()]),
);

const STATES = {
  free: 'TRANSP:TRANSPARENT',
  cancelled: 'STATUS:CANCELLED',
  declined: 'ATTENDEE;CUTYPE=ROOM;PARTSTAT=DECLINED:mailto:atlas@rooms.example',
};

const linesOf = (event, days) => {
  const form = event.isAllDay
    ? "'VALUE=DATE:'yyyyMMdd"
    : "'TZID=Europe/Berlin:'yyyyMMdd'T'HHmmss";
  return [
    `DTSTART;${formatInTimeZone(event.start, 'Europe/Berlin', form)}`,
    `DTEND;${formatInTimeZone(event.end, 'Europe/Berlin', form)}`,
    `SUMMARY:${event.title ?? 'Meeting'}`,
    'ORGANIZER;CN=Design team:mailto:design@people.example',
    days && `RRULE:FREQ=DAILY;COUNT=${days}`,
    event.isPrivate && 'CLASS:PRIVATE',
    event.joinUrl && `CONFERENCE;VALUE=URI:${event.joinUrl}`,
    STATES[event.state],
  ].filter(Boolean);
};

// Radicale has no faults to order, so they happen on the way to it.
const through = conditions => async (url, init) => {
  const {
    status,
    retryAfter = '',
    loseReply,
  } = conditions.faultFor(init.method);
  if (status) {
    return new Response('', { status, headers: { 'retry-after': retryAfter } });
  }
  const response = await outbound.fetch(url, init);
  return loseReply ? Promise.reject(new Error('No reply.')) : response;
};

const open = async () => {
  const { url, put } = await radicale.addCalendar();
  const conditions = createConditions();
  const connect = account =>
    createProvider(account, {
      outbound: { fetch: through(conditions) },
      onThread: threads.forTenant('one'),
    });
  return {
    provider: connect(radicale.account),
    stranger: connect({ ...radicale.account, password: 'wrong' }),
    room: { resourceId: url, timezone: 'Europe/Berlin' },
    conditions,
    async add(event, days) {
      const uid = randomUUID();
      await put(uid, linesOf(event, days));
      return { uid, event };
    },
    change: ({ uid, event }, fields) =>
      put(uid, linesOf({ ...event, ...fields })),
    put,
  };
};

providerContract({ test, expect }, open);

const WEEK = { from: Date.parse('2027-03-01'), to: Date.parse('2027-03-08') };

test('an occurrence is freed in a zone that Radicale does not know', async () => {
  const { provider, room, put } = await open();
  await put('daily', [
    'DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin":20270302T100000',
    'DURATION:PT1H',
    'RRULE:FREQ=DAILY;COUNT=2',
  ]);
  const [first, { id }] = (await provider.read(room, WEEK)).events;
  await provider.free(room, first);
  expect((await provider.read(room, WEEK)).events).toMatchObject([{ id }]);
});

test("the account's own folder is not read as an empty calendar", async () => {
  const { provider, room } = await open();
  const resourceId = new URL('..', room.resourceId).href;
  await expect(provider.read({ ...room, resourceId }, WEEK)).rejects.toThrow(
    /is not a calendar/,
  );
});

test('acceptance check 3: a booking reaches Radicale, and changes there reach the door', async ({
  page,
  tenant,
  time,
}) => {
  const { url, put, files, remove } = await radicale.addCalendar();
  await put('review', linesOf({ start: at('11:00'), end: at('12:00') }));
  await openLinkedDoor(page, tenant, radicale.account, url);

  await bookHalfHour(page);
  const ours = async () =>
    (await files()).find(({ data }) => data.includes('SUMMARY:Ad-hoc meeting'));
  await expect
    .poll(async () => (await ours())?.data.match(/^DT(START|END).*/gm))
    .toEqual(['DTSTART:20270310T092000Z', 'DTEND:20270310T095000Z']);

  await remove(await ours());
  await put('review', linesOf({ start: at('13:00'), end: at('14:00') }));
  await time.advance(MINUTE);
  await expectBanner(page, 'Free');
  await expect(page.getByText('until 13:00').first()).toBeVisible();
});

const linkRoom = async (tenant, url, fields) => {
  const api = tenant.api.ok;
  const { id } = await api.post(
    '/calendar-connections?test=true',
    radicale.account,
  );
  const room = await tenant.addRoom({
    calendarConnectionId: id,
    calendarResourceId: url,
    ...fields,
  });
  const sync = async () => {
    await api.post(`/rooms/${room.id}/calendar-sync`);
    return (await api.get(`/rooms/${room.id}/bookings?days=3`)).items;
  };
  return { api, room, sync };
};

test('ending and cancelling change single occurrences of a series in Radicale', async ({
  tenant,
}) => {
  const { url, put, files } = await radicale.addCalendar();
  await put('daily', linesOf({ start: at('10:00'), end: at('11:00') }, 3));
  const { api, sync } = await linkRoom(tenant, url);

  const [first, second, third] = await sync();
  await api.post(`/bookings/${first.id}/end`);
  await api.delete(`/bookings/${second.id}`);
  await sync();
  expect(await sync()).toMatchObject([
    { id: first.id, status: 'ended' },
    third,
  ]);

  const [{ data }] = await files();
  expect(data.split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      'RRULE:FREQ=DAILY;COUNT=3',
      'DTEND;TZID=Europe/Berlin:20270310T110000',
      'EXDATE;TZID=Europe/Berlin:20270311T100000',
      'RECURRENCE-ID;TZID=Europe/Berlin:20270310T100000',
      'DTEND;TZID=Europe/Berlin:20270310T102000',
    ]),
  );
});

test('a released meeting is declined in Radicale, and returns when it is moved', async ({
  tenant,
  time,
}) => {
  const { url, put, files } = await radicale.addCalendar();
  const attendee = 'ATTENDEE;PARTSTAT=ACCEPTED:mailto:rooms@rooms.example';
  const times = { start: at('10:30'), end: at('11:30') };
  await put('review', [...linesOf(times), attendee]);
  const { api, room, sync } = await linkRoom(tenant, url, {
    checkInRequired: true,
  });
  const [{ id }] = await sync();

  await time.advanceTo('10:45');
  await tenant.book(room, at('11:00'), at('11:15'));
  await sync();
  const { data } = (await files()).find(file => file.url.endsWith('review'));
  expect(data).toContain(attendee.replace('ACCEPTED', 'DECLINED'));
  expect((await sync())[0]).toMatchObject({ id, status: 'released' });

  await put('review', [
    ...linesOf({ start: at('14:00'), end: at('15:00') }),
    ...data.match(/^(ATTENDEE|TRANSP|X-).*/gm),
  ]);
  await sync();
  expect(await api.get(`/bookings/${id}`)).toMatchObject({
    status: 'scheduled',
    start: at('14:00'),
  });
});
