import { DAY, MINUTE } from '@sidelight/rules';
import { eventually } from '../support/eventually.js';
import { at } from '../support/office.js';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const world = setUpCalendars();

const withMeeting = async fields => {
  const door = await linkRoom(world, fields);
  const id = door.add('10:00', '11:00', { title: 'Review' });
  await door.sync();
  return { ...door, edit: changes => door.change(id, changes) };
};

test('a room is read within a minute without being asked', async () => {
  const { add, bookings } = await linkRoom(world);
  const joinUrl = 'https://zoom.us/j/1';
  const id = add('10:00', '11:00', { description: `Agenda: pay ${joinUrl}` });
  world.clock.advance(MINUTE - 5000);
  await world.server.sweep();
  await eventually(async () =>
    expect(await bookings()).toMatchObject([
      { calendarEventId: id, source: 'calendar', joinUrl },
    ]),
  );
  const stored = await world.server.ownerSql`
    select * from bookings, calendar_links, calendar_rooms`;
  expect(JSON.stringify(stored)).not.toMatch(/Agenda|people\.example/);
});

test('an unchanged room writes no booking and no link', async () => {
  const { sync, book, tap, tenant } = await withMeeting();
  await book('09:00', '09:15', { title: 'Two  spaces' });
  await tap('extend', { minutes: 15 });
  await sync();
  await sync();
  const versions = () => world.server.ownerSql`
    select b.xmin::text as booking, l.xmin::text as link
    from bookings b join calendar_links l on l.booking_id = b.id
    where b.tenant_id = ${tenant.id} order by b.id`;
  const before = await versions();
  await sync();
  expect(before).toHaveLength(2);
  expect([...(await versions())]).toEqual([...before]);
});

test('a check-in outlasts a new title, a new end and a new id', async () => {
  const { edit, add, tap, sides, bookings } = await withMeeting();
  world.moveTo('10:02');
  const { id } = await tap('checkin');
  edit({ title: 'Renamed', end: at('10:45') });
  expect((await sides()).door).toEqual(['10:00-10:45 checkedIn']);

  edit({ state: 'deleted' });
  const calendarEventId = add('10:00', '10:45', { title: 'Split off' });
  expect((await sides()).door).toEqual(['10:00-10:45 checkedIn']);
  expect(await bookings()).toMatchObject([{ id, calendarEventId }]);
});

test('a meeting that goes and comes back is the same booking', async () => {
  const { edit, tap, book, sides } = await withMeeting();
  world.moveTo('10:02');
  await tap('extend', { minutes: 15 });
  await sides();
  edit({ state: 'free' });
  expect((await sides()).door).toEqual([]);

  await book('10:02', '10:17');
  edit({ state: 'busy' });
  expect((await sides()).door).toEqual([
    '10:00-11:15 checkedIn',
    '10:02-10:17 checkedIn',
  ]);
});

test.each([
  ['checked in', '10:05', 'checkin'],
  ['ended', '10:05', 'end'],
  ['released', '10:11', null],
])(
  'a meeting %s and then moved is scheduled again',
  async (_, time, action) => {
    const { edit, tap, sides } = await withMeeting({ checkInRequired: true });
    world.moveTo(time);
    await (action ? tap(action) : world.releaseAt(time));
    await sides();
    edit({ start: at('14:00'), end: at('15:00') });
    expect(await sides()).toEqual({
      door: ['14:00-15:00 scheduled'],
      calendar: ['14:00-15:00'],
    });
  },
);

test('a released meeting moved to a moment ago is scheduled again', async () => {
  const { edit, sides } = await withMeeting({ checkInRequired: true });
  await world.releaseAt('14:00:20');
  edit({ start: at('14:00'), end: at('15:00') });
  expect((await sides()).door).toEqual(['14:00-15:00 scheduled']);
});

test('a meeting moved beyond the window returns when its time nears', async () => {
  const { edit, sides } = await withMeeting();
  const later = time => Date.parse(at(time)) + 16 * DAY;
  edit({ start: later('10:00'), end: later('11:00') });
  expect((await sides()).door).toEqual([]);
  world.clock.advance(16 * DAY);
  expect((await sides()).door).toEqual(['10:00-11:00 scheduled']);
});

test('overlapping events are both shown, over our own booking too', async () => {
  const { add, tenant, room, sides } = await withMeeting();
  await tenant.book(room, at('11:00'), at('12:00'));
  add('10:30', '11:30');
  const times = ['10:00-11:00', '10:30-11:30', '11:00-12:00'];
  expect(await sides()).toEqual({
    door: times.map(time => `${time} scheduled`),
    calendar: times,
  });
});

test('an event that turns unreadable keeps its booking and is reported', async () => {
  const { edit, sync, bookings } = await withMeeting();
  edit({ end: at('09:30') });
  expect((await sync()).problems).toHaveLength(1);
  expect(await bookings()).toMatchObject([{ end: at('11:00') }]);
});

test('a meeting first read at 10:30 gets its ten minutes', async () => {
  world.moveTo('10:30');
  const { bookings } = await withMeeting({ checkInRequired: true });
  expect(await bookings()).toMatchObject([{ releaseAt: at('10:40') }]);
});

test('an event of ours that has no booking is imported', async () => {
  const { book, sides, bookings } = await linkRoom(world);
  const { id } = await book('09:00', '09:30');
  await sides();
  await world.server.ownerSql`delete from bookings where id = ${id}`;
  expect((await sides()).calendar).toEqual(['09:00-09:30']);
  expect(await bookings()).toMatchObject([{ id, status: 'scheduled' }]);
});

test("one tenant's hanging calendar holds up no other", async () => {
  const stuck = await linkRoom(world);
  const { add, bookings } = await linkRoom(world);
  const rooms = Array.from({ length: 30 }, (_, index) => {
    const fields = { name: `Stuck ${index}`, floor: 1, capacity: 4 };
    const resourceId = world.calendar.addRoom(fields);
    world.calendar.conditions.fail({ resourceId, hang: true });
    return { resourceId, ...fields };
  });
  const path = `/calendar-connections/${stuck.connection.id}/rooms`;
  await stuck.api.post(path, { rooms });
  await world.server.sweep();

  add('10:00', '11:00');
  world.clock.advance(MINUTE);
  await world.server.sweep();
  await eventually(async () => expect(await bookings()).toHaveLength(1));
  const { items } = await stuck.api.get('/calendar-rooms?search=stuck');
  expect(items).toMatchObject(
    rooms.map(() => ({ lastSyncAt: null, readError: null })),
  );
});
