import { DAY, toIso } from '@sidelight/rules';
import { fetchHomeUrl, fetchPrincipalUrl, propfind } from 'tsdav';
import { CalendarError } from '../CalendarError.js';
import { markFor } from '../events.js';
import { newCalendar } from '../ical/writeCalendar.js';
import { notUnderstood, tolerate } from './http.js';

const MAX_LISTING_BYTES = 1024 * 1024;

const stamp = instant => toIso(instant).replace(/[-:]|\.\d+/g, '');

// The server places floating and all-day events in a zone of its own.
const eventsQuery = ({ from, to }) => `<?xml version="1.0" encoding="utf-8"?>
<c:calendar-query xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">
  <d:prop><d:getetag/><c:calendar-data/></d:prop>
  <c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT">
    <c:time-range start="${stamp(from - DAY)}" end="${stamp(to + DAY)}"/>
  </c:comp-filter></c:comp-filter></c:filter>
</c:calendar-query>`;

export const caldav = (account, { fetch, onThread }) => {
  const login = Buffer.from(`${account.username}:${account.password}`);
  const headers = { authorization: `Basic ${login.toString('base64')}` };

  // The password goes only to the server that it was given for.
  const folderAt = address => {
    const { origin } = new URL(account.url);
    const url = URL.parse(address);
    if (url?.origin !== origin) {
      throw new CalendarError(
        `The calendars must be on ${origin}, not ${url?.origin ?? address}.`,
      );
    }
    return origin + url.pathname.replace(/\/?$/, '/');
  };

  const placeOf = ({ resourceId, timezone }) => ({
    url: folderAt(resourceId),
    timezone,
  });

  const send = (room, method, name, body, ownHeaders) =>
    fetch(folderAt(room.resourceId) + name, {
      method,
      body,
      signal: room.signal,
      headers: { ...headers, ...ownHeaders },
    });

  /** Stores `body` as the file, or deletes the file if there is none. */
  const write = (room, name, body, condition) =>
    send(room, body ? 'PUT' : 'DELETE', name, body, {
      ...condition,
      'content-type': 'text/calendar; charset=utf-8',
    });

  const edit = async (room, event, change) =>
    write(
      room,
      event.raw.name,
      await onThread('edit', { ...placeOf(room), event, ...change }),
      { 'if-match': event.raw.etag },
    );

  const listing = {
    headers,
    fetch: (url, init) => fetch(url, { ...init, maxBytes: MAX_LISTING_BYTES }),
  };

  const calendarsAt = async (url, depth, signal) => {
    const props = { 'd:displayname': {}, 'd:resourcetype': {} };
    const fetchOptions = { signal };
    const entries = await propfind({
      ...listing,
      url,
      props,
      depth,
      fetchOptions,
    });
    return entries.filter(entry => entry.props?.resourcetype?.calendar);
  };

  // Any other folder answers as an empty calendar does, and would show Free.
  const knownCalendars = new Set();
  const checkIsCalendar = async ({ resourceId, signal }) => {
    const url = folderAt(resourceId);
    if (
      !knownCalendars.has(url) &&
      !(await calendarsAt(url, '0', signal)).length
    ) {
      throw new CalendarError(`${url} is not a calendar. Check the address.`);
    }
    knownCalendars.add(url);
  };

  const findPrincipal = rootUrl =>
    fetchPrincipalUrl({ ...listing, account: { rootUrl } });

  const findCalendars = async () => {
    const rootUrl = account.url;
    // RFC 6764: a server's bare name leads to its calendars through this path.
    const wellKnown = new URL('/.well-known/caldav', rootUrl).href;
    const principalUrl = folderAt(
      await findPrincipal(rootUrl).catch(error =>
        findPrincipal(wellKnown).catch(() => Promise.reject(error)),
      ),
    );
    const found = { accountType: 'caldav', rootUrl, principalUrl };
    const url = folderAt(await fetchHomeUrl({ ...listing, account: found }));
    return (await calendarsAt(url, '1')).map(
      ({ href, props: { displayname: name } }) => ({
        resourceId: new URL(href, url).href,
        name: typeof name === 'object' ? name._cdata : name,
      }),
    );
  };

  return {
    listRooms: () =>
      findCalendars().catch(error => Promise.reject(notUnderstood(error))),

    async read(room, window) {
      const report = await send(room, 'REPORT', '', eventsQuery(window), {
        depth: '1',
        'content-type': 'application/xml; charset=utf-8',
      });
      const xml = await report.text();
      const read = await onThread('read', { ...placeOf(room), ...window, xml });
      if (read.events.length === 0) {
        await checkIsCalendar(room);
      }
      return read;
    },

    async create(room, event) {
      const name = `${markFor(event.bookingId)}.ics`;
      await write(room, name, newCalendar(event, Date.now()), {
        'if-none-match': '*',
      }).catch(tolerate(412));
      return name;
    },

    setEnd: (room, event, end) => edit(room, event, { end }),

    free: (room, event) =>
      edit(room, event)
        // Radicale refuses an EXDATE in a zone that it cannot resolve.
        .catch(error =>
          error.status === 400
            ? edit(room, event, { isKept: true })
            : Promise.reject(error),
        )
        .catch(tolerate(404)),
  };
};
