import ICAL from 'ical.js';
import { CalendarError } from '../CalendarError.js';

// ICAL.parse gives up on a whole file at its first bad line. So a file is cut
// into blocks of raw lines here, and ical.js parses a line when it is needed.
// That also lets a write return every line it did not mean to change.

const MAX_DEPTH = 8;
const BOUNDARY = /^(BEGIN|END):([\w-]+)\s*$/i;

const nameOf = line => /^[\w-]*/.exec(line)[0].toUpperCase();

/** The file's VCALENDAR blocks, each `{ name, lines, blocks }`. */
export const parseCalendars = text => {
  const root = { lines: [], blocks: [] };
  const open = [root];
  for (const line of text.replace(/(\r\n?|\n)[ \t]/g, '').split(/[\r\n]+/)) {
    const [, edge, name] =
      BOUNDARY.exec(line)?.map(part => part.toUpperCase()) ?? [];
    if (!edge) {
      open.at(-1).lines.push(line);
      continue;
    }
    // A BEGIN also closes a block of its kind whose END is missing.
    const depth = open.findIndex(block => block.name === name);
    if (depth > 0) {
      open.length = depth;
    }
    if (edge === 'BEGIN') {
      const block = { name, lines: [], blocks: [] };
      open.at(-1).blocks.push(block);
      if (open.push(block) > MAX_DEPTH) {
        throw new CalendarError('The iCalendar data is nested too deeply.');
      }
    }
  }
  const calendars = blocksIn(root, 'VCALENDAR');
  if (calendars.length === 0 || open.length > 1) {
    throw new CalendarError(
      'This is not complete UTF-8 iCalendar data, from BEGIN:VCALENDAR to END:VCALENDAR.',
    );
  }
  return calendars;
};

export const blocksIn = (block, name) =>
  block.blocks.filter(child => child.name === name);

const parseLine = line => {
  try {
    const [, params, , ...values] = ICAL.parse.property(line.trimEnd());
    return { name: nameOf(line), params, values, line };
  } catch {
    return null;
  }
};

/** Each property of that name, with null for one that cannot be read. */
export const parseAll = (block, name) =>
  block.lines.filter(line => nameOf(line) === name).map(parseLine);

/** For properties that decide when: a bad one spoils the event. */
export const required = (block, name) => {
  const found = parseAll(block, name);
  if (found.includes(null)) {
    throw new Error(`its ${name} cannot be read.`);
  }
  return found;
};

/** For the rest: a garbled attendee must not make the room look free. */
export const readable = (block, name) => parseAll(block, name).filter(Boolean);

export const textOf = (block, name) =>
  readable(block, name)[0]?.values.join(',');

export const without = (block, ...names) => ({
  ...block,
  lines: block.lines.filter(line => !names.includes(nameOf(line))),
});

/** Adds properties given as jCal: `[name, params, type, value]`. */
export const adding = (block, ...properties) => ({
  ...block,
  lines: [
    ...block.lines,
    ...properties.map(property =>
      ICAL.stringify.property(property, ICAL.design.icalendar, true),
    ),
  ],
});

export const serialise = ({ name, lines, blocks }) =>
  [
    `BEGIN:${name}\r\n`,
    ...lines.map(line => `${ICAL.helpers.foldline(line)}\r\n`),
    ...blocks.map(serialise),
    `END:${name}\r\n`,
  ].join('');
