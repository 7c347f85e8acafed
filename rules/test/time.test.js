import { HOUR, dayRange, localDate, toMs, zoneName } from '../src/index.js';
import { AWKWARD_DAYS } from './support.js';

test.each(AWKWARD_DAYS)(
  'in %s, %s starts at %s and lasts %d hours',
  (timezone, date, first, hours) => {
    const { start, end } = dayRange(date, timezone);
    expect([start, (end - start) / HOUR]).toEqual([toMs(first), hours]);
    expect(localDate(end - 1, timezone)).toBe(date);
  },
);

test.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  ['europe/berlin', 'Europe/Berlin'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['UTC', 'UTC'],
  ['Mars/Olympus', null],
  ['+01:00', null],
  ['BST', null],
  ['EST', null],
  ['', null],
])('the zone typed as "%s" is %s', (typed, name) => {
  expect(zoneName(typed)).toBe(name);
});
