import {
  BOOKING_ACTIONS,
  BOOKING_MINUTES,
  EXTEND_MINUTES,
  HOUR,
  MINUTE,
  floorToMinute,
  nextFreeSlot,
} from '@sidelight/rules';

// Only what the screen would offer, given what this tablet believes.
const possibleTaps = ({ actions, clock, store, view }, dice) => {
  const { bookings, known } = view.getSchedule();
  const { timezone } = store.getState().pairing.config.room;
  const at = clock.now();
  const minutes = dice.pick(EXTEND_MINUTES);
  const slot = nextFreeSlot(bookings, at, dice.pick(BOOKING_MINUTES), known);
  const onBookings = Object.entries(BOOKING_ACTIONS).flatMap(([kind, rule]) =>
    bookings
      .filter(each => kind !== 'checkIn' || each.status === 'scheduled')
      .filter(each => rule(each, { at, bookings, minutes, timezone }).booking)
      .map(each => [kind, kind === 'extend' ? [each, minutes] : [each]]),
  );
  return [...(slot ? [['create', [slot]]] : []), ...onBookings].map(
    ([kind, args]) => ({ kind, run: () => actions[kind](...args) }),
  );
};

const someMeeting = ({ dice, timeline }) => {
  const start =
    floorToMinute(timeline.now()) +
    dice.between(-3, dice.pick([2, 25])) * MINUTE;
  return { start, end: start + dice.between(5, 30) * MINUTE };
};

/** Each step that a run is made of: how often it comes, and what it does. */
export const STEPS = {
  tap: [
    18,
    ({ dice, ledger }, { kiosk }) => {
      const tap = kiosk && dice.pick(possibleTaps(kiosk, dice));
      if (tap) {
        ledger.note(`tapped ${tap.kind}`);
        tap.run();
      }
    },
  ],

  'booking from Find Room': [
    1,
    ({ dice, rooms }, { kiosk }) => {
      const roomId = dice.pick(rooms).id;
      kiosk?.actions.create({
        roomId,
        ...nextFreeSlot([], kiosk.clock.now(), 15),
      });
    },
  ],

  outage: [
    4,
    ({ dice, timeline }, { network }) => {
      network.setState(dice.pick(['off', 'silent', 'portal']));
      const length = dice.between(1000, 8 * MINUTE);
      timeline.timers.setTimeout(() => network.setState('up'), length);
    },
  ],

  restart: [1, (run, tablet) => tablet.cutPower()],

  'power cut during a write': [
    2,
    ({ dice }, tablet) => (tablet.writesLeft = dice.between(1, 8)),
  ],

  'wrong clock': [
    1,
    ({ dice }, tablet) => {
      const most = dice.pick([5000, 20 * MINUTE, 30 * HOUR]);
      tablet.clockError = dice.between(-most, most);
    },
  ],

  reassignment: [
    1,
    ({ dice, tenant, rooms }, { record }) =>
      tenant.api.ok.patch(`/kiosks/${record.id}`, {
        roomId: dice.pick(rooms).id,
      }),
  ],

  'API booking': [
    2,
    run => {
      const { start, end } = someMeeting(run);
      return run.tenant.api.post('/bookings', {
        roomId: run.dice.pick(run.rooms).id,
        start: new Date(start),
        end: new Date(end),
        isPrivate: run.dice.chance(0.3),
      });
    },
  ],

  'API cancellation': [
    1,
    ({ dice, tenant, ledger }) => {
      const id = dice.pick([...ledger.bookings.keys()]);
      return id && tenant.api.delete(`/bookings/${id}`);
    },
  ],

  'calendar edit': [
    4,
    async run => {
      const { dice, calendar, tenant } = run;
      const { id, calendarResourceId, eventIds } = dice.pick(run.rooms);
      const meeting = { title: 'Planning', ...someMeeting(run) };
      const edit = dice.weighted({ add: 2, move: 2, remove: 1 });
      if (edit === 'add' || eventIds.length === 0) {
        eventIds.push(calendar.addEvent(calendarResourceId, meeting));
      } else if (edit === 'move') {
        calendar.changeEvent(calendarResourceId, dice.pick(eventIds), meeting);
      } else {
        calendar.removeEvent(calendarResourceId, eventIds.shift());
      }
      await tenant.api.ok.post(`/rooms/${id}/calendar-sync`);
    },
  ],
};
