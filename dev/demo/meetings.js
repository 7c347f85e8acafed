import { DAY, MINUTE } from '@sidelight/rules';

const HALF_HOUR = 30 * MINUTE;
const link = name => ({ joinUrl: `https://meet.example/${name}` });

// Minutes from the last half hour, and length.
const MEETINGS = [
  [-180, 30, 'Daily stand-up', 'Platform team'],
  [-60, 60, 'Weekly planning', 'Product team'],
  [60, 60, 'Design review', 'Design team', link('design-review')],
  [180, 60, 'Salary review', 'People team', { isPrivate: true }],
  [270, 60, 'Supplier call', 'Finance team', link('supplier-call')],
  [330, 30, 'Release retrospective', 'Platform team'],
];

// Each room's day is shifted, so that some rooms are busy now and some free.
const SHIFTS = [0, -360, -60, -270, -120, 240, 30];

/** Today's and tomorrow's meetings for a tenant's nth room. */
export const meetingsAround = (now, roomIndex) => {
  const base =
    now - (now % HALF_HOUR) + SHIFTS[roomIndex % SHIFTS.length] * MINUTE;
  return [base, base + DAY].flatMap(day =>
    MEETINGS.map(([from, minutes, title, organiserName, rest]) => ({
      title,
      organiserName,
      start: day + from * MINUTE,
      end: day + (from + minutes) * MINUTE,
      ...rest,
    })),
  );
};
