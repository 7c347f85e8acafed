import { setImmediate as breathe } from 'node:timers/promises';
import { DAY, toIso } from '@sidelight/rules';
import {
  fetchCalendarObjects,
  fetchHomeUrl,
  fetchPrincipalUrl,
  propfind,
} from 'tsdav';
import { CalendarError } from '../CalendarError.js';
import { checkCount, markFor, problemWith } from '../events.js';
import { readCalendar } from '../ical/readCalendar.js';
import { createBudget } from '../ical/rule.js';
import { newCalendar, withEnd, withRoomFreed } from '../ical/writeCalendar.js';
import { notUnderstood, tolerate } from './http.js';

const fileName = url => new URL(url).pathname.split('/').at(-1);

const explain = error => {
  throw notUnderstood(error);
};

/** A room's calendar lives under its mail address, or the name in it. */
const isRoomAt = url => {
  const path = url.toLowerCase().replaceAll('%40', '@').split('/').slice(3);
  return address =>
    [address, address.split('@')[0]].some(name => name && path.includes(name));
};

export const caldav = (account, { fetch }) => {
  const login = Buffer.from(`${account.username}:${account.password}`);
  const headers = { authorization: `Basic ${login.toString('base64')}` };

  // The password goes only to the server that it was given for.
  const folderOf = ({ resourceId }) => {
    const { origin } = new URL(account.url);
    const url = URL.parse(resourceId);
    if (url?.origin !== origin) {
      throw new CalendarError(`The room's calendar must be on ${origin}.`);
    }
    return origin + url.pathname.replace(/\/?$/, '/');
  };

  /** Stores `body` as the file, or deletes the file if there is none. */
  const write = (room, name, body, condition) =>
    fetch(folderOf(room) + name, {
      method: body ? 'PUT' : 'DELETE',
      body,
      signal: room.signal,
      headers: {
        ...headers,
        ...condition,
        'content-type': 'text/calendar; charset=utf-8',
      },
    });

  const replace = (room, { file }, body) =>
    write(room, fileName(file.url), body, { 'if-match': file.etag });

  const findCalendars = async () => {
    const found = { accountType: 'caldav', rootUrl: account.url };
    const request = { account: found, headers, fetch };
    found.principalUrl = await fetchPrincipalUrl(request);
    folderOf({ resourceId: found.principalUrl });
    const url = folderOf({ resourceId: await fetchHomeUrl(request) });
    const props = { 'd:displayname': {}, 'd:resourcetype': {} };
    const entries = await propfind({ url, props, depth: '1', headers, fetch });
    return entries
      .filter(entry => entry.props?.resourcetype?.calendar)
      .map(({ href, props: { displayname } }) => ({
        resourceId: new URL(href, url).href,
        name:
          typeof displayname === 'object' ? displayname._cdata : displayname,
      }));
  };

  return {
    listRooms: () => findCalendars().catch(explain),

    async read(room, { from, to }) {
      const files = await fetchCalendarObjects({
        calendar: { url: folderOf(room) },
        // The server places floating and all-day events in a zone of its own.
        timeRange: { start: toIso(from - DAY), end: toIso(to + DAY) },
        useMultiGet: false,
        urlFilter: url => !url.endsWith('/'),
        fetchOptions: { signal: room.signal },
        headers,
        fetch,
      }).catch(explain);
      const options = {
        from,
        to,
        timezone: room.timezone,
        isRoom: isRoomAt(room.resourceId),
        budget: createBudget(),
      };
      const events = [];
      const problems = [];
      for (const file of files) {
        const id = fileName(file.url);
        try {
          const read = readCalendar(file.data, { ...options, idFor: () => id });
          events.push(...read.events.map(event => ({ ...event, file })));
          problems.push(...read.problems);
        } catch (error) {
          problems.push(problemWith(id, id, error.message));
        }
        checkCount(events.length);
        await breathe();
      }
      return { events, problems };
    },

    async create(room, event) {
      const name = `${markFor(event.bookingId)}.ics`;
      await write(room, name, newCalendar(event, Date.now()), {
        'if-none-match': '*',
      }).catch(tolerate(412));
      return name;
    },

    setEnd: async (room, event, end) =>
      replace(room, event, withEnd(event.raw, end)),

    free: async (room, event) =>
      replace(
        room,
        event,
        withRoomFreed(event.raw, isRoomAt(room.resourceId)),
      ).catch(tolerate(404)),
  };
};
