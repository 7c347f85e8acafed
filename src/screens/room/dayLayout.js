import {
  clashingIds,
  covers,
  holding,
  HOUR,
  MINUTE,
  overlaps,
  statusAt,
  toMs,
} from '@sidelight/rules';

// A block is never drawn shorter than this, so that its title always fits.
const SHORTEST_BLOCK = 10 * MINUTE;

/** released, past, running or upcoming. */
export const phaseOf = (booking, now) => {
  const status = statusAt(booking, now);
  if (status === 'released') {
    return status;
  }
  if (status === 'ended' || toMs(booking.end) <= now) {
    return 'past';
  }
  return covers(booking, now) ? 'running' : 'upcoming';
};

/** The meetings worth drawing for a day, by start, cut to the day. */
export const dayEntries = (bookings, day, now) => {
  const ofDay = bookings.filter(booking => overlaps(booking, day));
  const held = holding(ofDay, now);
  const clashing = clashingIds(ofDay, now);

  return ofDay
    .map(booking => ({
      booking,
      start: Math.max(toMs(booking.start), day.start),
      end: Math.min(toMs(booking.end), day.end),
      phase: phaseOf(booking, now),
      clashes: clashing.has(booking.id),
    }))
    .filter(entry =>
      entry.phase === 'released'
        ? !held.some(booking => overlaps(booking, entry))
        : entry.booking.status !== 'ended' ||
          entry.end - entry.start >= SHORTEST_BLOCK,
    );
};

export const isAhead = ({ phase }) =>
  phase === 'running' || phase === 'upcoming';

/** Every hour from midnight to midnight: 24 to 26 marks, as the clocks change. */
export const hourMarks = day =>
  Array.from(
    { length: Math.ceil((day.end - day.start) / HOUR) + 1 },
    (_, hour) => Math.min(day.start + hour * HOUR, day.end),
  );

/** Sets entries that would cover each other side by side: each gets `lane` of `lanes`. */
export const inLanes = entries => {
  const groups = [];
  for (const entry of entries) {
    // A meeting ended at 10:20:40 does not push aside the one booked from 10:20.
    const end = Math.max(
      entry.end - (entry.end % MINUTE),
      entry.start + SHORTEST_BLOCK,
    );
    const isFree = laneEnd => laneEnd <= entry.start;
    if (
      groups.length === 0 ||
      groups[groups.length - 1].laneEnds.every(isFree)
    ) {
      groups.push({ laneEnds: [], blocks: [] });
    }
    const { laneEnds, blocks } = groups[groups.length - 1];
    const lane = laneEnds.some(isFree)
      ? laneEnds.findIndex(isFree)
      : laneEnds.length;
    laneEnds[lane] = end;
    blocks.push({ ...entry, end, lane });
  }
  return groups.flatMap(({ blocks, laneEnds }) =>
    blocks.map(block => ({ ...block, lanes: laneEnds.length })),
  );
};

/** The height of an hour: `usual`, or more when the shortest block needs it for one line. */
export const hourHeightFor = (blocks, usual, lineHeight) =>
  Math.max(
    usual,
    ...blocks.map(({ start, end }) =>
      Math.ceil((lineHeight * HOUR) / (end - start)),
    ),
  );
