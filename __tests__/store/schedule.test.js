import { DAY, HOUR, MINUTE, toIso } from '@sidelight/rules';
import {
  isAction,
  isHeartbeat,
  isScheduleRead,
  loseReply,
  pass,
  problem,
  reply,
  startKiosk,
} from '../support/startKiosk';
import { at } from '../support/world';

const standUp = { start: '10:00', end: '11:00' };

const slowReply = ms => async (request, forward) => {
  const response = await forward();
  await new Promise(resolve => setTimeout(resolve, ms));
  return response;
};

const resync = tablet => tablet.tenant.publish('resync', null, () => true);

describe('time', () => {
  test('a wrong clock is corrected, and stays so after an offline restart', async () => {
    const tablet = await startKiosk({
      before: ({ device }) => (device.test.clockError = -20 * MINUTE),
    });
    await tablet.setNetwork(false);
    await tablet.restart();
    tablet.book(30);
    await tablet.setNetwork(true);
    expect(tablet.saved()).toMatchObject([{ start: toIso(at('10:00')) }]);
  });

  test('a clock that is set while the app runs is corrected within a second', async () => {
    const tablet = await startKiosk();
    tablet.device.test.clockError = 3 * HOUR;
    await pass(1000);
    expect(tablet.kiosk.clock.now()).toBe(Date.now());
  });

  test('a slow reply does not move a right clock', async () => {
    const tablet = await startKiosk();
    tablet.intercept(isHeartbeat, slowReply(9000));
    await pass(2 * MINUTE);
    expect(tablet.kiosk.clock.now()).toBe(Date.now());
  });

  test("today is the room's date, and a week with a short day is an hour shorter", async () => {
    const tablet = await startKiosk({
      now: '2027-03-10T02:00:00Z',
      room: { timezone: 'America/Los_Angeles' },
    });
    expect(tablet.kiosk.view.getSchedule().known).toEqual({
      start: Date.parse('2027-03-09T00:00-08:00'),
      end: Date.parse('2027-03-16T00:00-07:00'),
    });
  });

  test('offline the door releases on time, rolls past midnight, and never guesses beyond seven days', async () => {
    const lastDay = {
      start: at('10:00') + 6 * DAY,
      end: at('11:00') + 6 * DAY,
    };
    const tablet = await startKiosk({
      room: { checkInRequired: true },
      bookings: [standUp, lastDay],
    });
    await tablet.setNetwork(false);
    const stateAt = async time => {
      await tablet.restart(() => jest.setSystemTime(time));
      return tablet.status().state;
    };
    expect(await stateAt(at('10:09:59'))).toBe('busy');
    expect(await stateAt(at('10:10'))).toBe('free');
    expect(await stateAt(lastDay.start)).toBe('busy');
    expect(await stateAt(at('23:59') + 6 * DAY)).toBe('free');
    expect(await stateAt(at('00:00') + 7 * DAY)).toBe('unknown');
    expect(await stateAt(0)).toBe('unknown');
  });

  test('online the stored week moves on at midnight', async () => {
    const tablet = await startKiosk({ now: '23:59' });
    await pass(2 * MINUTE);
    expect(tablet.kiosk.view.getSchedule().known.end).toBe(
      at('00:00') + 8 * DAY,
    );
  });

  test('an idle hour changes the view once a minute, and at a release in between', async () => {
    const tablet = await startKiosk({
      now: '10:00:30',
      room: { checkInRequired: true },
      bookings: [standUp],
    });
    tablet.tenant.releaseDue = () => {};
    const { view } = tablet.kiosk;
    const schedules = tablet.watch(view.getSchedule);
    const times = tablet.watch(view.getNow);
    const settings = tablet.watch(() => tablet.state().pairing);
    await pass(30 * MINUTE);
    resync(tablet);
    await pass(30 * MINUTE);
    expect(schedules).toHaveLength(1);
    expect(settings).toHaveLength(1);
    expect(times).toHaveLength(62);
    expect(times).toContain(at('10:10:30'));
  });
});

describe('replies, events and reads in any order', () => {
  test('a slow read does not undo what happened while it was under way', async () => {
    const tablet = await startKiosk({
      bookings: [
        { start: '12:00', end: '13:00' },
        { start: '14:00', end: '15:00' },
      ],
    });
    const [moved, cancelled] = tablet.bookings;
    tablet.intercept(isScheduleRead, slowReply(5000));
    resync(tablet);
    await pass();
    tablet.tenant.saveBooking({ ...moved, end: at('12:30') });
    tablet.tenant.saveBooking({ ...cancelled, status: 'cancelled' });
    await tablet.book(15);

    const views = tablet.watch(tablet.shown);
    await pass(10_000);
    expect(views).toMatchObject([
      [{ title: 'Huddle' }, { id: moved.id, end: toIso(at('12:30')) }],
    ]);
  });

  test('a late reply does not bring back a booking cancelled since', async () => {
    const tablet = await startKiosk();
    const states = tablet.watch(() => tablet.status().state);
    tablet.intercept(isAction, slowReply(3000));
    tablet.book(30);
    await pass();
    tablet.tenant.saveBooking({ ...tablet.saved()[0], status: 'cancelled' });
    await pass(3000);
    expect(states).toEqual(['free', 'busy', 'free']);
  });

  test('nor does the repeated first answer to an action sent before an outage', async () => {
    const tablet = await startKiosk();
    tablet.intercept(isAction, loseReply, 1);
    tablet.book(30);
    await pass();
    await tablet.setNetwork(false);
    tablet.tenant.saveBooking({ ...tablet.saved()[0], status: 'cancelled' });
    await pass(MINUTE);
    tablet.intercept(isAction, slowReply(500));
    await tablet.setNetwork(true);
    await pass(500);
    expect(tablet.shown()).toEqual([]);
  });

  test('a meeting moved out of the stored week is no longer shown', async () => {
    const tablet = await startKiosk({ bookings: [standUp] });
    const [start, end] = [at('10:00') - DAY, at('11:00') - DAY];
    tablet.tenant.saveBooking({ ...tablet.bookings[0], start, end });
    await pass();
    expect(tablet.shown()).toEqual([]);
  });

  test("a restored backup's older versions win", async () => {
    const tablet = await startKiosk({ bookings: [standUp] });
    const [backup] = tablet.bookings;
    await tablet.extend(15);
    await pass();
    tablet.tenant.bookings.set(backup.id, backup);
    resync(tablet);
    await pass();
    expect(tablet.shown()).toEqual([backup]);
  });
});

test('a long schedule is read page by page, and half of one replaces nothing', async () => {
  const tablet = await startKiosk({ bookings: [standUp] });
  const later = { ...tablet.bookings[0], id: 'z' };
  const page = (items, nextCursor) =>
    reply(200, 'application/json', JSON.stringify({ items, nextCursor }));
  const isSecondPage = request => request.params?.cursor === 'more';
  const recover = tablet.intercept(isSecondPage, problem(500, 'internal'));
  tablet.intercept(isSecondPage, page(tablet.bookings, null));
  tablet.intercept(isScheduleRead, page([later], 'more'));

  resync(tablet);
  await pass(MINUTE);
  expect(tablet.shown()).toEqual(tablet.bookings);
  expect(tablet.state()).toMatchObject({
    connection: { status: 'online', isRefreshFailing: true },
    sync: { lastSyncAt: at('10:00') },
  });

  recover();
  await pass(15_000);
  expect(tablet.shown()).toEqual([...tablet.bookings, later]);
  expect(tablet.state().connection.isRefreshFailing).toBe(false);
});
