import {
  byDistanceFrom,
  clashingIds,
  durationChips,
  freeGap,
  nearestMeeting,
  nextFreeSlot,
  releaseTime,
  roomStatus,
  toIso,
} from '../src/index.js';
import { at, meeting } from './support.js';

describe('roomStatus', () => {
  const day = [
    meeting('11:00', '12:00'),
    meeting('12:00', '12:30'),
    meeting('14:00', '15:00', { releaseAt: toIso(at('14:10')) }),
  ];

  test.each([
    ['10:49:59', 'free', '11:00'],
    ['10:50', 'startingSoon', '11:00'],
    ['11:00', 'busy', '12:30'],
    ['11:55', 'busy', '12:30'],
    ['12:30', 'free', '14:00'],
    ['14:09:59', 'busy', '15:00'],
    ['14:10', 'free', null],
  ])('at %s the room is %s until %s', (now, state, until) => {
    expect(roomStatus(day, at(now))).toMatchObject({
      state,
      until: until && at(until),
    });
  });

  test('check-in opens while the previous meeting runs', () => {
    expect(roomStatus(day, at('11:55')).awaitingCheckIn).toEqual([day[1]]);
  });

  test('beyond what is known the room is never free', () => {
    const known = { start: at('00:00'), end: at('10:00') };
    expect(roomStatus(day, at('10:00'), known).state).toBe('unknown');
    expect(nextFreeSlot(day, at('10:00'), 30, known)).toBeNull();
    expect(nextFreeSlot(day, at('09:40'), 30, known).minutes).toBe(20);
  });
});

describe('the next free slot', () => {
  const day = [meeting('10:00', '10:20:30'), meeting('11:00', '12:00')];

  test.each([
    ['10:21:40', '10:21', '10:51'],
    ['10:20:40', '10:20:30', '10:50:30'],
    ['10:45:59', '10:45', '11:00'],
  ])('30 minutes at %s run from %s to %s', (now, start, end) => {
    expect(nextFreeSlot(day, at(now), 30)).toMatchObject({
      start: at(start),
      end: at(end),
    });
  });

  test.each(['10:10', '10:46'])('there is none at %s', now => {
    expect(nextFreeSlot(day, at(now), 30)).toBeNull();
  });

  test('40 free minutes enable the 15 and 30 chips', () => {
    const chips = durationChips(freeGap([day[1]], at('10:20')));
    expect(chips.map(chip => chip.enabled)).toEqual([true, true, false, false]);
  });
});

describe('releaseTime', () => {
  const room = { checkInRequired: true, autoReleaseMinutes: 10 };

  test.each([
    ['the start', {}, {}, '08:00', '10:10'],
    ['a late arrival', {}, {}, '10:30', '10:40'],
    ['a new rule', {}, { checkInRequiredSince: at('10:15') }, '08:00', '10:25'],
    ['a meeting that is over first', {}, {}, '10:55', null],
    ['an all-day event', { isAllDay: true }, {}, '08:00', null],
    ['a room without check-in', {}, { checkInRequired: false }, '08:00', null],
  ])('%s', (_, booking, settings, knownSince, due) => {
    expect(
      releaseTime(
        meeting('10:00', '11:00', booking),
        { ...room, ...settings },
        at(knownSince),
      ),
    ).toBe(due && toIso(at(due)));
  });
});

test('meetings inside a long one clash with it', () => {
  const day = [
    meeting('09:00', '12:00'),
    meeting('09:30', '10:00'),
    meeting('11:00', '11:30'),
    meeting('12:00', '13:00'),
  ];
  expect([...clashingIds(day, at('08:00'))]).toEqual(
    day.slice(0, 3).map(({ id }) => id),
  );
});

test('a tap between meetings picks the nearer one', () => {
  const day = [meeting('09:00', '10:00'), meeting('11:00', '11:15')];
  expect(nearestMeeting(day, at('10:20'))).toBe(day[0]);
  expect(nearestMeeting(day, at('10:40'))).toBe(day[1]);
});

test('rooms sort by floor difference, zone and name', () => {
  const sorted = [
    { floor: 3, zone: 'east', name: 'Room 9' },
    { floor: 3, zone: 'east', name: 'Room 10' },
    { floor: 3, zone: 'west', name: 'Atrium' },
    { floor: 4, zone: 'east', name: 'Summit' },
    { floor: 1, zone: 'east', name: 'Cellar' },
  ];
  const compare = byDistanceFrom({ floor: 3, zone: 'east' });
  expect([...sorted].reverse().sort(compare)).toEqual(sorted);
});
