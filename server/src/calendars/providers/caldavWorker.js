import { fetchCalendarObjects } from 'tsdav';
import { checkCount, problemWith } from '../events.js';
import { readCalendar } from '../ical/readCalendar.js';
import { createBudget } from '../ical/rule.js';
import {
  withEnd,
  withMarkedFree,
  withRoomFreed,
} from '../ical/writeCalendar.js';
import { notUnderstood } from './http.js';

/** A room's calendar lives under its mail address, or the name in it. */
const isRoomAt = url => {
  const path = url.toLowerCase().replaceAll('%40', '@').split('/').slice(3);
  return address =>
    [address, address.split('@')[0]].some(name => name && path.includes(name));
};

const readFile = ({ name, data }, { url, ...options }) =>
  readCalendar(data, { ...options, isRoom: isRoomAt(url), idFor: () => name });

const TASKS = {
  async read({ xml, ...options }) {
    // The XML parser would take an answer that breaks off between two events.
    if (
      !/multistatus\s*>\s*$|multistatus[^<>]*\/>\s*$/.test(xml.slice(-2000))
    ) {
      throw notUnderstood();
    }
    const objects = await fetchCalendarObjects({
      calendar: { url: options.url },
      useMultiGet: false,
      urlFilter: url => !url.endsWith('/'),
      // The answer is here already; tsdav reads it and checks each status.
      fetch: async () =>
        new Response(xml, { headers: { 'content-type': 'text/xml' } }),
    });
    const budget = createBudget();
    const events = [];
    const problems = [];
    for (const { url, etag, data } of objects) {
      const name = new URL(url).pathname.split('/').at(-1);
      const raw = { name, etag, data };
      try {
        const read = readFile(raw, { ...options, budget });
        events.push(...read.events.map(event => ({ ...event, raw })));
        problems.push(...read.problems);
      } catch (error) {
        problems.push(problemWith(name, name, error.message));
      }
      checkCount(events.length + problems.length);
    }
    return { events, problems };
  },

  /** The event's file with its end changed, or without `end` the room freed. */
  edit({ event, end, isKept, ...options }) {
    const period = { from: event.start, to: event.end };
    const { raw } = readFile(event.raw, { ...options, ...period }).events.find(
      ({ id, start }) => id === event.id && start === event.start,
    );
    const free = isKept ? withMarkedFree : withRoomFreed;
    return end ? withEnd(raw, end) : free(raw, isRoomAt(options.url));
  },
};

export default async ([task, input]) => {
  try {
    return { value: await TASKS[task](input) };
  } catch (error) {
    return { refusal: notUnderstood(error).message };
  }
};
