import { HOUR } from '@sidelight/rules';
import { startCalendar } from '../../../dev/calendar/index.js';
import { createProvider } from '../../src/calendars/providers/index.js';
import { createOutbound } from '../../src/platform/outbound.js';
import { providerContract } from './support/providerContract.js';

const outbound = createOutbound({ allow: ['127.0.0.0/8'] });
const start = Date.parse('2027-03-02T09:00Z');
const MEETING = { start, end: start + HOUR };
const WINDOW = { from: start, to: start + HOUR };
let calendar;

beforeEach(async () => {
  calendar = await startCalendar();
});
afterEach(() => calendar.close());
afterAll(() => outbound.close());

const connect = account =>
  createProvider(account, { outbound, calendarEndpoints: calendar.endpoints });

const openRoom = name => {
  const account = calendar.account(name);
  const resourceId = calendar.addRoom({ name: 'Atlas' });
  return {
    provider: connect(account),
    stranger: connect({ ...account, clientSecret: 'x', clientEmail: 'x' }),
    room: { resourceId, timezone: 'Europe/Berlin' },
    conditions: calendar.conditions,
    add: (event, days) =>
      days
        ? calendar.addDailySeries(resourceId, event, days)
        : calendar.addEvent(resourceId, event),
    change: (id, fields) => calendar.changeEvent(resourceId, id, fields),
  };
};

describe.each(['microsoft', 'google'])('%s', name => {
  const open = () => openRoom(name);

  providerContract({ test, expect }, open);

  test('a read fails whole when a later page does', async () => {
    const { provider, room, conditions, add } = open();
    [1, 2, 3].forEach(() => add(MEETING));
    conditions.pageSize = 2;
    conditions.fail({ status: 500, after: 1 });
    await expect(provider.read(room, WINDOW)).rejects.toThrow(/500/);
  });

  test('a malformed event is reported and loses no other', async () => {
    const { provider, room, add } = open();
    const bad = add({ start: start + HOUR, end: start });
    const good = add(MEETING);
    expect(await provider.read(room, WINDOW)).toMatchObject({
      events: [{ id: good }],
      problems: [{ id: bad }],
    });
  });

  test.each([
    [false, 'declined'],
    [true, 'free'],
  ])(
    'the guests keep their meeting (room organises: %s)',
    async (byRoom, state) => {
      const { provider, room, add } = open();
      const guests = ['employee@people.example'];
      const id = add({ ...MEETING, byRoom, guests });
      const [event] = (await provider.read(room, WINDOW)).events;
      await provider.free(room, event, 'Nobody checked in');
      const { events } = calendar.rooms.get(room.resourceId);
      expect(events.get(id)).toMatchObject({ state, guests });
    },
  );

  test('lists more rooms than fit a page', async () => {
    for (let number = 0; number < 600; number += 1) {
      calendar.addRoom({ name: `Room ${number}`, floor: 3, capacity: 8 });
    }
    const rooms = await connect(calendar.account(name)).listRooms();
    expect(new Set(rooms.map(room => room.resourceId)).size).toBe(600);
    expect(rooms[599]).toMatchObject({ floor: 3, capacity: 8 });
  });
});

test('microsoft declines an invitation that asks for no responses', async () => {
  const { provider, room, add } = openRoom('microsoft');
  add({ ...MEETING, wantsNoAnswer: true });
  const [event] = (await provider.read(room, WINDOW)).events;
  await provider.free(room, event, 'Nobody checked in');
  expect(calendar.eventsOf(room.resourceId)).toEqual([]);
});

test("google's quota for one user is counted for each room", async () => {
  const [one, other] = [openRoom('google'), openRoom('google')];
  calendar.conditions.quota = 1;
  await one.provider.read(one.room, WINDOW);
  await one.provider.read(other.room, WINDOW);
  await expect(one.provider.read(one.room, WINDOW)).rejects.toMatchObject({
    status: 429,
    message: expect.stringMatching(/fewer requests/),
  });
});
