import { DAY } from '@sidelight/rules';
import { eventually } from '../support/eventually.js';
import { at } from '../support/office.js';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const world = setUpCalendars();

describe.each(['microsoft', 'google'])('%s', provider => {
  test('a booking is pushed unasked, and never comes back as a second', async () => {
    const door = await linkRoom(world, { provider });
    await door.book('09:00', '09:30');
    await eventually(() => expect(door.events()).toHaveLength(1));
    await door.tap('extend', { minutes: 15 });
    expect(await door.sides()).toEqual({
      door: ['09:00-09:45 checkedIn'],
      calendar: ['09:00-09:45'],
    });

    world.moveTo('09:20:40');
    await door.tap('end');
    expect((await door.sides()).calendar).toEqual(['09:00-09:20']);
    expect(await door.bookings()).toMatchObject([
      { source: 'kiosk', calendarEventId: door.events()[0].id },
    ]);
  });

  test('lost replies make one event with the last end', async () => {
    const { fail, book, tap, sync, sides } = await linkRoom(world, {
      provider,
    });
    fail({ on: 'write', loseReply: true });
    await book('09:00', '09:15');
    for (const minutes of [15, 30]) {
      await sync();
      await tap('extend', { minutes });
    }
    await sync();
    expect(await sides()).toEqual({
      door: ['09:00-10:00 checkedIn'],
      calendar: ['09:00-10:00'],
    });
    expect(await sync()).toMatchObject({ pushError: null });
  });

  test('a booking months ahead is created and cancelled', async () => {
    const { tenant, room, api, sides } = await linkRoom(world, { provider });
    const start = world.clock.now() + 90 * DAY + 123;
    const { id } = await tenant.book(room, start, start + DAY / 24);
    expect((await sides()).calendar).toHaveLength(1);
    await api.delete(`/bookings/${id}`);
    expect((await sides()).calendar).toEqual([]);
  });
});

test('our event follows an edit in the calendar, and its deletion', async () => {
  const { book, change, events, sides } = await linkRoom(world);
  await book('09:00', '09:30');
  await sides();
  const [{ id }] = events();
  change(id, { end: at('09:20') });
  expect((await sides()).door).toEqual(['09:00-09:20 checkedIn']);
  change(id, { state: 'deleted' });
  expect(await sides()).toEqual({ door: [], calendar: [] });
});

test('a listing that lags behind our create cancels nothing', async () => {
  const { book, change, events, sides } = await linkRoom(world);
  await book('09:00', '09:30');
  await eventually(() => change(events()[0].id, { state: 'deleted' }));
  expect((await sides()).door).toEqual(['09:00-09:30 checkedIn']);
  world.moveTo('09:01');
  expect((await sides()).door).toEqual([]);
});

test.each([
  ['extend', { minutes: 15 }, '10:00-11:15', 'checkedIn'],
  ['end', {}, '10:00-10:20', 'ended'],
])('no pull undoes an %s', async (action, body, times, status) => {
  const { add, change, fail, tap, sides } = await linkRoom(world);
  const id = add('10:00', '11:00');
  await sides();
  world.moveTo('10:20');
  const door = [`${times} ${status}`];

  fail({ on: 'write', status: 503 });
  await tap(action, body);
  expect(await sides()).toEqual({ door, calendar: ['10:00-11:00'] });
  world.calendar.conditions.recover();
  expect(await sides()).toEqual({ door, calendar: [times] });

  change(id, { title: "The organiser's update", end: at('11:00') });
  expect(await sides()).toEqual({ door, calendar: [times] });
});

test('a waiting extension does not shorten a meeting made longer', async () => {
  const { add, change, fail, tap, sides } = await linkRoom(world);
  const id = add('09:00', '10:00');
  await sides();
  fail({ status: 503 });
  await tap('extend', { minutes: 15 });
  change(id, { end: at('12:00') });
  world.calendar.conditions.recover();
  expect(await sides()).toEqual({
    door: ['09:00-12:00 checkedIn'],
    calendar: ['09:00-12:00'],
  });
});

test('a waiting extension does not stretch a meeting moved to earlier', async () => {
  const { add, change, fail, tap, sides } = await linkRoom(world);
  const id = add('09:00', '10:00');
  await sides();
  fail({ status: 503 });
  await tap('extend', { minutes: 15 });
  change(id, { start: at('07:00'), end: at('08:00') });
  world.calendar.conditions.recover();
  expect((await sides()).calendar).toEqual(['07:00-08:00']);
});

test('a cancelled meeting that books the room again is shown again', async () => {
  const { add, change, api, bookings, sides } = await linkRoom(world);
  const id = add('10:00', '11:00');
  await sides();
  await api.delete(`/bookings/${(await bookings())[0].id}`);
  expect(await sides()).toEqual({ door: [], calendar: [] });

  // At first this cannot be told from a listing that lags behind the decline.
  change(id, { state: 'busy' });
  expect((await sides()).door).toEqual([]);
  world.moveTo('09:01');
  expect(await sides()).toEqual({
    door: ['10:00-11:00 scheduled'],
    calendar: ['10:00-11:00'],
  });
});

test('our event is known when it is listed under another id', async () => {
  const door = await linkRoom(world);
  const { id } = await door.book('09:00', '09:30');
  await eventually(async () =>
    expect((await door.bookings())[0].calendarEventId).not.toBeNull(),
  );
  door.events()[0].id = 'renamed';
  await door.sync();
  expect(await door.bookings()).toMatchObject([
    { id, status: 'checkedIn', calendarEventId: 'renamed' },
  ]);
});

test('changes to several occurrences of a series report no fault', async () => {
  const { resourceId, api, fail, bookings, sync, events } = await linkRoom(
    world,
  );
  const first = {
    start: at('10:00'),
    end: at('11:00'),
    byRoom: true,
    guests: ['employee@people.example'],
  };
  world.calendar.addDailySeries(resourceId, first, 4);
  await sync();
  fail({ on: 'read', status: 503 });
  for (const { id } of await bookings('?days=3')) {
    await api.delete(`/bookings/${id}`);
  }
  world.calendar.conditions.recover();
  expect(await sync()).toMatchObject({ pushError: null });
  await eventually(async () => {
    await world.server.sweep();
    expect(events()).toHaveLength(1);
  });
});

test('a waiting cancel spares a meeting that was moved meanwhile', async () => {
  const { add, change, fail, api, bookings, sides } = await linkRoom(world);
  const id = add('10:00', '11:00');
  await sides();
  fail({ status: 503 });
  await api.delete(`/bookings/${(await bookings())[0].id}`);
  change(id, { start: at('13:00'), end: at('14:00') });
  world.calendar.conditions.recover();
  expect((await sides()).calendar).toEqual(['13:00-14:00']);
});

test('Retry-After is honoured, even when asked to sync', async () => {
  const { fail, book, sides, events } = await linkRoom(world);
  fail({ on: 'write', status: 429, retryAfter: 120, times: 1 });
  await book('09:00', '09:30');
  await sides();
  world.moveTo('09:01:59');
  expect((await sides()).calendar).toEqual([]);

  world.moveTo('09:02');
  await world.server.sweep();
  await eventually(() => expect(events()).toHaveLength(1));
});
