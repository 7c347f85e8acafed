import { isDeepStrictEqual } from 'node:util';
import { MINUTE, localDate } from '@sidelight/rules';
import { createDice } from './dice.js';
import { createLedger } from './ledger.js';
import { STEPS } from './steps.js';
import { createTablet } from './tablet.js';
import { createTimeline } from './timeline.js';

const STEP_COUNT = 36;
const WEIGHTS = Object.fromEntries(
  Object.entries(STEPS).map(([name, [weight]]) => [name, weight]),
);

// An ordinary morning, two midnights, and both daylight-saving changes.
const STARTS = [
  ['Europe/Berlin', '2027-03-09T10:00+01:00'],
  ['Asia/Kolkata', '2027-03-09T23:52+05:30'],
  ['America/Los_Angeles', '2027-03-09T15:55-08:00'],
  ['Europe/Berlin', '2027-03-28T01:55+01:00'],
  ['America/New_York', '2027-11-07T01:55-04:00'],
];

const furnish = async ({ dice, tenant, calendar }) => {
  const account = calendar.account(dice.pick(['microsoft', 'google']));
  const connection = await tenant.api.ok.post('/calendar-connections', account);
  const rooms = [];
  for (const name of ['Aurora', 'Borealis']) {
    const room = await tenant.addRoom({
      name,
      checkInRequired: dice.chance(0.8),
      autoReleaseMinutes: dice.pick([1, 2, 5, 10]),
      calendarConnectionId: connection.id,
      calendarResourceId: calendar.addRoom({
        name: `${name} ${tenant.slug}`,
        timezone: tenant.timezone,
      }),
    });
    rooms.push({ ...room, eventIds: [] });
  }
  return rooms;
};

const recover = async ({ timeline, tablets, tenant, rooms }, stack) => {
  for (const tablet of tablets) {
    tablet.writesLeft = Infinity;
    tablet.network.link.faultRate = 0;
    tablet.network.setState('up');
  }
  await timeline.pass(2 * MINUTE);
  await stack.sweep();
  for (const { id } of rooms) {
    await tenant.api.ok.post(`/rooms/${id}/calendar-sync`);
  }
};

const without = (items, others) =>
  items.filter(item => !others.some(other => isDeepStrictEqual(item, other)));

const differenceFromServer = async ({ name, kiosk, record }, now) => {
  const { room } = await record.api.ok.get(`/kiosks/${record.id}`);
  const { items } = await record.api.ok.get(
    `/rooms/${room.id}/bookings?date=${localDate(now, room.timezone)}&days=7`,
  );
  const { pairing, queue, diagnostics } = kiosk.store.getState();
  const { bookings } = kiosk.view.getSchedule();
  const differences = {
    onlyShown: without(bookings, items),
    onlySaved: without(items, bookings),
    wrongRoom: without([pairing.config.room], [room]),
    waiting: [...queue, ...diagnostics],
    clockError: [kiosk.clock.now() - now].filter(ms => Math.abs(ms) > 1000),
  };
  return Object.values(differences).flat().length > 0
    ? { name, ...differences }
    : null;
};

const judge = async ({ timeline, ledger, tablets, tenant }) => {
  const reports = [];
  for (const tablet of tablets) {
    // An event may still be on its way; a pong comes only after it.
    let difference;
    for (let looks = 0; looks < 4 && difference !== null; looks++) {
      await timeline.pass(looks === 0 ? 2000 : 30_000);
      difference = await differenceFromServer(tablet, timeline.now());
    }
    if (difference) {
      ledger.fault('differs from the server', difference);
    }
    const path = `/kiosks/${tablet.record.id}/diagnostics`;
    reports.push(...(await tenant.api.ok.get(path)).items);
  }
  ledger.judgeActions(reports);
};

/**
 * Three kiosks on two rooms live through a bad quarter of an hour, and then a
 * calm. Gives { faults, counts, trace }. `withoutKeys` takes idempotency out.
 */
export const simulate = async (stack, { seed, withoutKeys }) => {
  const dice = createDice(seed);
  const [timezone, start] = dice.pick(STARTS);
  const timeline = createTimeline(stack.clock, Date.parse(start));
  const ledger = createLedger(timeline);
  const tenant = await stack.addTenant({ timezone });
  const { calendar } = stack;
  const run = { dice, timeline, ledger, tenant, calendar, tablets: [] };

  const { listeners } = stack.app.platform;
  const listener = ({ tenantId }, event) => {
    if (tenantId === tenant.id && event.type.startsWith('booking.')) {
      ledger.changed(event);
      // The server's own sweep comes each real second, which is too rarely here.
      const wait = Date.parse(event.data.releaseAt) - timeline.now();
      if (wait > 0) {
        const sweep = () => timeline.standStillFor(stack.sweep());
        timeline.timers.setTimeout(sweep, wait + 500);
      }
    }
  };
  listeners.push(listener);

  try {
    run.rooms = await furnish(run);
    for (const [index, room] of [...run.rooms, run.rooms[0]].entries()) {
      const tablet = await createTablet({
        name: `${seed}.${index}`,
        serverUrl: tenant.serverUrl,
        record: await tenant.pair(room),
        timeline,
        ledger,
        withoutKeys,
      });
      tablet.network.link.faultRate = dice.pick([0.03, 0.1, 0.25]);
      run.tablets.push(tablet);
    }
    for (let step = 0; step < STEP_COUNT; step++) {
      const name = dice.weighted(WEIGHTS);
      const tablet = dice.pick(run.tablets);
      await timeline.pass(dice.between(0, dice.pick([500, 10_000, 120_000])));
      ledger.note(name, tablet.name);
      // Dice of its own, so that what one step finds does not shift the next.
      const stepDice = createDice(`${seed} step ${step}`);
      await STEPS[name][1]({ ...run, dice: stepDice }, tablet);
    }
    await recover(run, stack);
    await judge(run);
    return ledger;
  } finally {
    run.tablets.forEach(({ kiosk }) => kiosk?.stop());
    listeners.splice(listeners.indexOf(listener), 1);
    await stack.ownerSql`delete from tenants where id = ${tenant.id}`;
  }
};
