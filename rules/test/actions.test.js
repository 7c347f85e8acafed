import { checkIn, endNow, extend, toIso } from '../src/index.js';
import { at, meeting } from './support.js';

const tap = (time, rest) => ({
  at: at(time),
  bookings: [],
  minutes: 15,
  timezone: 'Europe/Berlin',
  ...rest,
});
const outcome = ({ booking, refusal }) => refusal ?? booking.status;

describe('checkIn', () => {
  test.each([
    ['09:49:59', null, 'check_in_not_open'],
    ['09:50', null, 'checkedIn'],
    ['10:09:59', null, 'checkedIn'],
    ['10:10', null, 'check_in_closed'],
    ['10:19', '10:20', 'checkedIn'],
    ['10:06', '10:05', 'check_in_closed'],
  ])('at %s with a release at %s: %s', (time, release, expected) => {
    const releaseAt = release && toIso(at(release));
    const booking = meeting('10:00', '11:00', { releaseAt });
    expect(outcome(checkIn(booking, tap(time)))).toBe(expected);
  });

  test('a tap in time restores a released meeting while its slot is free', () => {
    const released = meeting('10:00', '11:00', {
      status: 'released',
      releaseAt: toIso(at('10:10')),
    });
    const bookings = [meeting('10:15', '10:45')];
    expect(outcome(checkIn(released, tap('10:08')))).toBe('checkedIn');
    expect(outcome(checkIn(released, tap('10:08', { bookings })))).toBe(
      'conflict',
    );
    expect(outcome(extend(released, tap('10:08', { bookings })))).toBe(
      'conflict',
    );
    expect(outcome(checkIn(released, tap('10:10')))).toBe('check_in_closed');
  });
});

describe('extend', () => {
  test.each([
    ['23:44', 'checkedIn'],
    ['23:45', 'past_midnight'],
  ])('a meeting that ends at %s: %s', (end, expected) => {
    expect(outcome(extend(meeting('23:00', end), tap('23:10')))).toBe(expected);
  });

  test('only the added minutes must be free', () => {
    const booking = meeting('10:00', '11:00');
    const beside = other =>
      extend(booking, tap('10:30', { bookings: [other] }));
    expect(beside(meeting('10:30', '11:00')).booking.end).toBe(
      toIso(at('11:15')),
    );
    expect(beside(meeting('11:14', '12:00')).refusal).toBe('conflict');
  });
});

describe('endNow', () => {
  test('before its start, a checked-in meeting gives up its whole slot', () => {
    const booking = meeting('10:00', '11:00', { status: 'checkedIn' });
    expect(endNow(booking, tap('09:55')).booking.end).toBe(booking.start);
  });

  test.each(['09:55', '11:00'])('a meeting is not running at %s', time => {
    expect(endNow(meeting('10:00', '11:00'), tap(time)).refusal).toBe(
      'not_running',
    );
  });
});
