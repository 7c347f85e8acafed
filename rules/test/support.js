import fc from 'fast-check';
import { HOUR, MINUTE, toIso, toMs } from '../src/index.js';

fc.configureGlobal({ seed: 20270310, numRuns: 300 });

export const at = time => toMs(`2027-03-10T${time}+01:00`);

export const meeting = (start, end, rest) => ({
  id: `${start}-${end}`,
  start: toIso(at(start)),
  end: toIso(at(end)),
  status: 'scheduled',
  releaseAt: null,
  ...rest,
});

/** Days that catch time arithmetic out: [zone, date, first instant, hours]. */
export const AWKWARD_DAYS = [
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00Z', 23],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00Z', 25],
  ['America/St_Johns', '2027-03-14', '2027-03-14T03:30:00Z', 23],
  ['America/St_Johns', '2027-11-07', '2027-11-07T02:30:00Z', 25],
  ['Australia/Lord_Howe', '2027-04-04', '2027-04-03T13:00:00Z', 24.5],
  ['Asia/Kolkata', '2027-01-01', '2026-12-31T18:30:00Z', 24],
  ['Asia/Kathmandu', '2027-06-01', '2027-05-31T18:15:00Z', 24],
  ['Pacific/Kiritimati', '2027-06-01', '2027-05-31T10:00:00Z', 24],
  ['America/Havana', '2024-03-10', '2024-03-10T05:00:00Z', 23],
  ['America/Havana', '2024-11-03', '2024-11-03T04:00:00Z', 25],
  ['America/Santiago', '2024-04-06', '2024-04-06T03:00:00Z', 25],
  ['Africa/Cairo', '2024-04-26', '2024-04-25T22:00:00Z', 23],
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));

/** A moment near an awkward day's midnights or clock change, with meetings around it. */
export const situation = fc
  .record({
    day: fc.constantFrom(...AWKWARD_DAYS),
    nearEnd: fc.boolean(),
    offset: between(-2 * HOUR, 4 * HOUR),
    drafts: fc.array(
      fc.record({
        from: between(-120 * 60, 120 * 60),
        minutes: between(5, 90),
        status: fc.constantFrom('scheduled', 'checkedIn', 'ended', 'cancelled'),
        releases: fc.boolean(),
      }),
      { maxLength: 5 },
    ),
  })
  .map(({ day: [timezone, , first, hours], nearEnd, offset, drafts }) => {
    const now = toMs(first) + (nearEnd ? hours * HOUR : 0) + offset;
    const bookings = drafts.map(({ from, minutes, status, releases }, id) => {
      const start = now + from * 1000;
      return {
        id: String(id),
        status,
        start: toIso(start),
        end: toIso(start + minutes * MINUTE),
        releaseAt: releases ? toIso(start + 10 * MINUTE) : null,
      };
    });
    return { timezone, now, bookings };
  });
