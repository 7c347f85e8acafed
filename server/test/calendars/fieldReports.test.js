// Faults that other room displays have shipped.
import { DAY } from '@sidelight/rules';
import { listenAs } from '../support/liveSocket.js';
import { at } from '../support/office.js';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const world = setUpCalendars();

describe.each(['microsoft', 'google'])('%s', provider => {
  let door;
  beforeEach(async () => {
    door = await linkRoom(world, { provider });
  });

  const shown = async (fields, query) => {
    door.add('10:00', '11:00', fields);
    await door.sync();
    return door.bookings(query);
  };

  const addSeries = async () => {
    const first = { title: 'Stand-up', start: at('09:00'), end: at('10:00') };
    const ids = world.calendar.addDailySeries(door.resourceId, first, 3);
    await door.sync();
    return ids;
  };

  test('an all-day event runs from local midnight to midnight', async () => {
    const day = { start: at('00:00'), end: at('24:00'), isAllDay: true };
    expect(await shown(day)).toMatchObject([day]);
  });

  test("the window follows the room's date, not UTC's", async () => {
    world.moveTo('00:30');
    const start = Date.parse(at('23:00')) + 14 * DAY;
    const last = { start, end: start + DAY / 48 };
    expect(await shown(last, '?date=2027-03-24')).toHaveLength(1);
  });

  test('booking and ending at once leaves both sides free', async () => {
    world.moveTo('09:00:20');
    await door.book('09:00', '09:30');
    await door.sync();
    await door.tap('end');
    expect((await door.sides()).calendar).toEqual([]);
    await door.book('09:00', '09:15');
    expect((await door.sides()).calendar).toEqual(['09:00-09:15']);
  });

  test('ending one occurrence leaves the others', async () => {
    await addSeries();
    world.moveTo('09:10');
    await door.tap('end');
    expect((await door.sides()).calendar).toEqual([
      '09:00-09:10',
      '09:00-10:00',
      '09:00-10:00',
    ]);
  });

  test('renaming a series brings back no removed occurrence', async () => {
    const ids = await addSeries();
    await door.api.delete(`/bookings/${(await door.bookings())[0].id}`);
    await door.sync();
    world.moveTo('09:01');
    ids.forEach(id => door.change(id, { title: 'Renamed', state: 'busy' }));
    expect((await door.sides()).door).toEqual([]);
    expect(await door.bookings('?days=3')).toMatchObject([
      { title: 'Renamed' },
      { title: 'Renamed' },
    ]);
  });

  test('an invitation the room declined is not shown', async () => {
    expect(await shown({ state: 'declined' })).toEqual([]);
  });

  test("the organiser's name in the subject appears once", async () => {
    expect(await shown({ title: 'Design team ' })).toMatchObject([
      { title: 'Design team', organiserName: '' },
    ]);
  });

  test("the room's own address is not shown as a name", async () => {
    expect(await shown({ byRoom: true })).toMatchObject([
      { organiserName: '' },
    ]);
  });

  test('a refused write keeps the booking, says why, and is retried', async () => {
    door.fail({ on: 'write', status: 403 });
    await door.book('09:00', '09:30');
    expect((await door.sync()).pushError).toMatch(/refused permission/);
    expect((await door.sides()).door).toEqual(['09:00-09:30 checkedIn']);

    world.calendar.conditions.recover();
    expect((await door.sync()).pushError).toBeNull();
    expect(door.events()).toHaveLength(1);
  });

  test('a refused read keeps the schedule, marked after five minutes', async () => {
    const before = await shown();
    door.fail({ on: 'read', status: 403 });
    world.moveTo('09:04:59');
    expect(await door.sync()).toMatchObject({
      isStale: false,
      lastSyncAt: at('09:00'),
      readError: expect.stringMatching(/refused permission/),
    });
    world.moveTo('09:05');
    expect(await door.heartbeat()).toMatchObject({ calendarStale: true });
    expect(await door.bookings()).toEqual(before);

    world.calendar.conditions.recover();
    expect(await door.sync()).toMatchObject({
      isStale: false,
      readError: null,
    });
    expect(await door.heartbeat()).toMatchObject({ calendarStale: false });
  });

  test('a change reaches an open screen, without private details', async () => {
    const [{ id, calendarEventId }] = await shown();
    const live = await listenAs(door.kiosk.api);
    door.change(calendarEventId, { isPrivate: true });
    await door.sync();
    const { data } = await live.next('booking.updated');
    live.close();
    expect(data).toMatchObject({ id, isPrivate: true, title: null });
  });
});
