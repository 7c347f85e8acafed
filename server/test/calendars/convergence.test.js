import { MINUTE, floorToMinute, toIso, toMs } from '@sidelight/rules';
import fc from 'fast-check';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const QUARTER = 15 * MINUTE;
const world = setUpCalendars();

const pick = (list, n) => list[n % list.length];
const held = async door =>
  (await door.bookings()).filter(({ status }) => status !== 'ended');

const isOver = ({ end }) => toMs(end) <= world.clock.now();

const slot = (n, first = (n % 6) - 1) => {
  const start = floorToMinute(world.clock.now()) + first * QUARTER;
  return { start: toIso(start), end: toIso(start + (1 + (n % 4)) * QUARTER) };
};

const onBooking = act => async (door, n) => {
  const booking = pick(await held(door), n);
  await (booking && act(door.tenant.api, `/bookings/${booking.id}`));
};

const onEvent = fields => (door, n) => {
  const event = pick(door.events(), n);
  return event && door.change(event.id, fields(event, n));
};

const STEPS = {
  book: ({ kiosk, room }, n) =>
    kiosk.api.post('/bookings', { roomId: room.id, ...slot(n, 0) }),
  extend: onBooking((api, path) => api.post(`${path}/extend`, { minutes: 15 })),
  end: onBooking((api, path) => api.post(`${path}/end`)),
  cancel: onBooking((api, path) => api.delete(path)),
  invite: (door, n) =>
    world.calendar.addEvent(door.resourceId, { ...slot(n), title: String(n) }),
  move: onEvent((_, n) => slot(n)),
  resize: onEvent(({ start }, n) => ({
    end: toMs(start) + (1 + (n % 5)) * QUARTER,
  })),
  remove: onEvent(() => ({ state: 'deleted' })),
  refuse: (door, n) =>
    door.fail({ on: pick(['read', 'write'], n), status: 503, times: 3 }),
  loseReply: door => door.fail({ on: 'write', loseReply: true, times: 2 }),
  wait: (_, n) => world.clock.advance(n * 7000),
};

test('whatever happens on either side, the calendar ends up with just what holds the room', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.nat(60),
    fc.boolean(),
  );
  const runs = fc.sample(fc.array(step, { minLength: 25, maxLength: 25 }), {
    seed: 6,
    numRuns: Number(process.env.CALENDAR_RUNS ?? 8),
  });
  for (const steps of runs) {
    world.moveTo('09:00');
    const door = await linkRoom(world, {
      provider: pick(['microsoft', 'google'], steps[0][1]),
    });
    for (const [name, n, thenSync] of steps) {
      await STEPS[name](door, n);
      await (thenSync && door.sync());
    }
    world.calendar.conditions.recover();
    await door.sync();
    world.clock.advance(MINUTE);
    await door.sync();

    // An event may stay if it was edited after the room was given up.
    const givenUp = await world.server.ownerSql`
      select calendar_event_id as id from bookings
      where room_id = ${door.room.id} and status in ('ended', 'cancelled')`;
    const events = door
      .events()
      .filter(
        event =>
          !(event.version > 1 && givenUp.some(({ id }) => id === event.id)) &&
          !isOver(event),
      )
      .map(({ id, start, end }) => [id, start, end]);
    const bookings = (await held(door))
      .filter(each => !isOver(each))
      .map(each => [each.calendarEventId, each.start, each.end]);
    expect([String(steps), bookings.sort()]).toEqual([
      String(steps),
      events.sort(),
    ]);
  }
});
