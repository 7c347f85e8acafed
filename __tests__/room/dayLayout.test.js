import fc from 'fast-check';
import { byStart, dayRange, MINUTE, overlaps } from '@sidelight/rules';
import { createI18n } from '../../src/i18n';
import { createFormat } from '../../src/i18n/format';
import {
  dayEntries,
  hourMarks,
  inLanes,
} from '../../src/screens/room/dayLayout';
import { at } from '../support/world';

const ZONE = 'Europe/Berlin';
const day = dayRange('2027-03-09', ZONE);

const meeting = (id, start, end, status = 'scheduled') => ({
  id,
  status,
  start: at(start),
  end: at(end),
});

test.each([
  ['2027-03-28', 23, '00:00 01:00 03:00 04:00'],
  ['2027-03-29', 24, '00:00 01:00 02:00 03:00'],
  ['2027-10-31', 25, '00:00 01:00 02:00 02:00'],
])('%s has %i hours', (date, hours, first) => {
  const labels = hourMarks(dayRange(date, ZONE)).map(
    createFormat(createI18n('en'), ZONE).time,
  );
  expect(labels).toHaveLength(hours + 1);
  expect(labels.slice(0, 4).join(' ')).toBe(first);
});

test('an overnight meeting is cut to the day', () => {
  const night = {
    ...meeting('a', '00:00', '02:00'),
    start: day.start - 90 * MINUTE,
  };
  expect(dayEntries([night], day, at('01:00'))).toMatchObject([
    { start: day.start, end: at('02:00'), phase: 'running' },
  ]);
});

test('released and ended meetings give way to the one that took their place', () => {
  const bookings = [
    meeting('unused', '08:00', '09:00', 'released'),
    meeting('ended', '09:30', '10:20:40', 'ended'),
    meeting('ended at once', '10:20', '10:20:50', 'ended'),
    meeting('new', '10:20', '10:50', 'checkedIn'),
    meeting('replaced', '10:21', '11:00', 'released'),
  ];
  const blocks = inLanes(dayEntries(bookings, day, at('10:40')));
  expect(blocks.map(({ booking, lanes }) => [booking.id, lanes])).toEqual([
    ['unused', 1],
    ['ended', 1],
    ['new', 1],
  ]);
});

test('no block ever covers another', () => {
  const entry = fc
    .tuple(fc.nat(300), fc.integer({ min: 1, max: 120 }))
    .map(([start, length]) => ({
      start: start * MINUTE,
      end: (start + length) * MINUTE,
    }));
  const across = ({ lane, lanes }) => ({
    start: (lane / lanes) * 1e6,
    end: ((lane + 1) / lanes) * 1e6,
  });

  fc.assert(
    fc.property(fc.array(entry, { maxLength: 12 }), entries => {
      const blocks = inLanes(entries.sort(byStart));
      expect(blocks).toHaveLength(entries.length);
      for (const a of blocks) {
        expect(
          blocks.filter(b => overlaps(a, b) && overlaps(across(a), across(b))),
        ).toEqual([a]);
      }
    }),
    { seed: 7 },
  );
});
