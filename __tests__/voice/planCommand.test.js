import { toIso } from '@sidelight/rules';
import { meetingMeant, planCommand } from '../../src/screens/voice/planCommand';
import { at } from '../support/world';

const meeting = (start, end, status = 'scheduled') => ({
  id: start,
  start: toIso(at(start)),
  end: toIso(at(end)),
  status,
});
const running = meeting('09:30', '10:05', 'checkedIn');
const next = meeting('10:05', '11:00');

const planAtTen = (intent, durationMin, bookings, knownUntil = '23:59') => {
  const tap = {
    at: at('10:00'),
    bookings,
    known: { start: at('00:00'), end: at(knownUntil) },
    timezone: 'Europe/Berlin',
  };
  return planCommand(
    { intent, durationMin, meeting: meetingMeant(intent, tap, tap.at) },
    tap,
  );
};

test.each([
  ['booking_length', 'bookNow', 90, []],
  ['booking_length', 'bookNow', 5, []],
  ['room_taken', 'bookNow', 30, [running]],
  ['gap_too_short', 'bookNow', 30, [next]],
  ['no_meeting', 'checkIn', null, []],
  ['already_checked_in', 'checkIn', null, [running]],
  ['check_in_not_open', 'checkIn', null, [meeting('10:11', '11:00')]],
  ['check_in_closed', 'checkIn', null, [meeting('09:30', '11:00')]],
  ['extension_length', 'extend', 45, [running]],
  ['conflict', 'extend', 15, [running, next]],
  ['no_meeting', 'end', null, [next]],
])('%s refuses %s for %s minutes', (refusal, ...command) => {
  expect(planAtTen(...command)).toEqual({ refusal });
});

test('without a length, a booking is 30 minutes and an extension 15', () => {
  expect(planAtTen('bookNow', null, []).minutes).toBe(30);
  expect(planAtTen('extend', null, [running]).minutes).toBe(15);
});

test('between two meetings, "check in" means the next and "end" the running one', () => {
  expect(planAtTen('checkIn', null, [running, next]).meeting).toBe(next);
  expect(planAtTen('end', null, [running, next]).meeting).toBe(running);
});

test('nothing is booked beyond the stored schedule', () => {
  expect(planAtTen('bookNow', 30, [], '09:00')).toEqual({
    refusal: 'schedule_unknown',
  });
});
