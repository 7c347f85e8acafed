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

  const edit = async (room, event, end) =>
    write(
      room,
      event.raw.name,
      await onThread('edit', { ...placeOf(room), event, end }),
      { 'if-match': event.raw.etag },
    );

  const findCalendars = async () => {
    const found = { accountType: 'caldav', rootUrl: account.url };
    const fetchOptions = { maxBytes: MAX_LISTING_BYTES };
    const request = { account: found, headers, fetch, fetchOptions };
    found.principalUrl = folderAt(await fetchPrincipalUrl(request));
    const url = folderAt(await fetchHomeUrl(request));
    const props = { 'd:displayname': {}, 'd:resourcetype': {} };
    return (await propfind({ ...request, url, props, depth: '1' }))
      .filter(entry => entry.props?.resourcetype?.calendar)
      .map(({ href, props: { displayname: name } }) => ({
        resourceId: new URL(href, url).href,
        name: typeof name === 'object' ? name._cdata : name,
      }));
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
      return onThread('read', { ...placeOf(room), ...window, xml });
    },

    async create(room, event) {
      const name = `${markFor(event.bookingId)}.ics`;
      await write(room, name, newCalendar(event, Date.now()), {
        'if-none-match': '*',
      }).catch(tolerate(412));
      return name;
    },

    setEnd: edit,
    free: (room, event) => edit(room, event).catch(tolerate(404)),
  };
};
