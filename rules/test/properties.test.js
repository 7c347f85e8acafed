import fc from 'fast-check';
import {
  BOOKING_ACTIONS,
  BOOKING_MINUTES,
  MINUTE,
  bookNow,
  clashingIds,
  extend,
  nextChange,
  nextFreeSlot,
  roomStatus,
  toMs,
} from '../src/index.js';
import { situation } from './support.js';

const always = (...args) => fc.assert(fc.property(situation, ...args));
const wallDate = (time, timeZone) =>
  new Date(time).toLocaleDateString('sv', { timeZone });

test('a slot that is offered is accepted, and makes a free room busy', () => {
  always(fc.constantFrom(...BOOKING_MINUTES), ({ bookings, now }, minutes) => {
    const slot = nextFreeSlot(bookings, now, minutes);
    fc.pre(slot !== null);
    const { booking } = bookNow({ ...slot, id: 'new' }, { at: now, bookings });
    const after = [...bookings, booking];
    expect(slot.minutes).toBeGreaterThanOrEqual(15);
    expect(slot.minutes).toBeLessThanOrEqual(minutes);
    expect(roomStatus(bookings, now).state).toBe('free');
    expect(roomStatus(after, now).current).toBe(booking);
    expect(clashingIds(after, now).has('new')).toBe(false);
  });
});

test('an extension adds real minutes, and only within the local day', () => {
  always(fc.integer({ min: 1, max: 120 }), ({ now, timezone }, left) => {
    const end = now - (now % MINUTE) + left * MINUTE;
    const { booking, refusal } = extend(
      { status: 'checkedIn', start: now, end },
      { at: now, bookings: [], minutes: 30, timezone },
    );
    const wanted = end + 30 * MINUTE;
    const isSameDay = wallDate(wanted, timezone) === wallDate(now, timezone);
    expect(refusal ?? toMs(booking.end)).toBe(
      isSameDay ? wanted : 'past_midnight',
    );
  });
});

test('no action makes a new clash or a backward range, or applies twice', () => {
  const rules = fc.constantFrom(...Object.values(BOOKING_ACTIONS));
  always(rules, ({ bookings, now, timezone }, rule) => {
    const { awaitingCheckIn, current } = roomStatus(bookings, now);
    const seen = awaitingCheckIn[0] ?? current;
    const tap = { at: now, bookings, minutes: 30, timezone, seen };
    const booking = seen && rule(seen, tap).booking;
    fc.pre(Boolean(booking));
    const after = bookings.map(other => (other === seen ? booking : other));
    expect([...clashingIds(bookings, now)]).toEqual(
      expect.arrayContaining([...clashingIds(after, now)]),
    );
    expect(toMs(booking.end)).toBeGreaterThanOrEqual(toMs(booking.start));
    expect(rule(booking, tap).booking ?? booking).toEqual(booking);
  });
});

test('the status holds until nextChange', () => {
  always(({ bookings, now }) => {
    expect(roomStatus(bookings, nextChange(bookings, now) - 1)).toEqual(
      roomStatus(bookings, now),
    );
  });
});
