import { DAY, startOfDate, toIso } from '@sidelight/rules';
import { SignJWT, importPKCS8 } from 'jose';
import { CalendarError } from '../CalendarError.js';
import { bookingIdIn, markFor, readEach, wording } from '../events.js';
import { findJoinLink } from '../joinLink.js';
import { tolerate } from './http.js';
import { allPages, createJsonApi } from './jsonApi.js';

const ownAnswer = item => item.attendees?.find(attendee => attendee.self);

const toEvent = (item, room) => {
  if (
    item.status === 'cancelled' ||
    item.transparency === 'transparent' ||
    ownAnswer(item)?.responseStatus === 'declined'
  ) {
    return null;
  }
  const instant = ({ date, dateTime }) =>
    date ? startOfDate(date, room.timezone) : Date.parse(dateTime);
  const video = item.conferenceData?.entryPoints?.find(
    ({ entryPointType }) => entryPointType === 'video',
  );
  return {
    id: item.id,
    bookingId: bookingIdIn(item.id),
    start: instant(item.start),
    end: instant(item.end),
    isAllDay: Boolean(item.start.date),
    isRecurring: Boolean(item.recurringEventId),
    ...wording({
      title: item.summary,
      organiserName: item.organizer?.self ? '' : item.organizer?.displayName,
      isPrivate: ['private', 'confidential'].includes(item.visibility),
    }),
    joinUrl: findJoinLink({
      fields: [video?.uri, item.hangoutLink],
      texts: [item.location, item.description],
    }),
    raw: item,
  };
};

const readKey = pem =>
  // A key copied out of the JSON file brings its quotes, and \n for line breaks.
  importPKCS8(pem.replace(/\\n|[",]/g, '').trim(), 'RS256').catch(cause => {
    throw new CalendarError(
      "The private key is not the one in a service account's key file.",
      { cause },
    );
  });

export const google = (account, { fetch, endpoints }) => {
  const tokenUrl = `${endpoints.googleLogin}/token`;
  const apiFor = scope =>
    createJsonApi({
      fetch,
      tokenUrl,
      grant: async () => ({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: await new SignJWT({
          scope: `https://www.googleapis.com/auth/${scope}`,
        })
          .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
          .setIssuer(account.clientEmail)
          .setSubject(account.userEmail)
          .setAudience(tokenUrl)
          .setIssuedAt()
          .setExpirationTime('30m')
          .sign(await readKey(account.privateKey)),
      }),
    });
  const calendar = apiFor('calendar.events');
  const directory = apiFor('admin.directory.resource.calendar.readonly');

  const list = (call, url, query, signal) =>
    allPages(async pageToken => {
      const search = new URLSearchParams({
        ...query,
        ...(pageToken && { pageToken }),
      });
      const page = await call(`${url}?${search}`, { signal });
      // Google may leave out an empty list.
      return {
        items: page.kind && (page.items ?? []),
        next: page.nextPageToken,
      };
    });
  const events = ({ resourceId }) =>
    `${endpoints.googleCalendar}/calendar/v3/calendars/` +
    `${encodeURIComponent(resourceId)}/events`;
  const onEvent = (room, event, method, json) =>
    calendar(`${events(room)}/${encodeURIComponent(event.id)}`, {
      method,
      json,
      etag: event.raw?.etag,
      signal: room.signal,
    });

  return {
    async listRooms() {
      const resources = await list(
        directory,
        `${endpoints.googleAdmin}/admin/directory/v1/customer/my_customer/resources/calendars`,
        { maxResults: 500 },
      );
      return resources
        .filter(({ resourceCategory }) => resourceCategory !== 'OTHER')
        .map(resource => ({
          resourceId: resource.resourceEmail,
          name: resource.resourceName,
          floor: parseInt(resource.floorName, 10),
          capacity: resource.capacity,
        }));
    },

    async read(room, window) {
      const query = {
        // Otherwise all rooms share the service account's quota for one user.
        quotaUser: room.resourceId.slice(0, 40),
        singleEvents: true,
        maxResults: 250,
        timeMin: toIso(window.from - DAY),
        timeMax: toIso(window.to + DAY),
      };
      const items = await list(calendar, events(room), query, room.signal);
      return readEach(items, window, 'summary', item => toEvent(item, room));
    },

    async create(room, event) {
      const id = markFor(event.bookingId);
      const json = {
        id,
        status: 'confirmed',
        summary: event.title,
        start: { dateTime: toIso(event.start) },
        end: { dateTime: toIso(event.end) },
        visibility: event.isPrivate ? 'private' : 'default',
        ...(event.joinUrl && { location: event.joinUrl }),
      };
      const created = await calendar(events(room), {
        method: 'POST',
        signal: room.signal,
        json,
      }).catch(tolerate(409));
      // An id stays taken after its event is deleted; a patch brings it back.
      if (!created) {
        await onEvent(room, { id }, 'PATCH', json);
      }
      return id;
    },

    setEnd: (room, event, end) =>
      onEvent(room, event, 'PATCH', {
        start: { date: null, dateTime: toIso(event.start) },
        end: { date: null, dateTime: toIso(end) },
      }),

    free(room, event, comment) {
      const { organizer, attendees } = event.raw;
      const answer = !organizer?.self && ownAnswer(event.raw);
      if (answer) {
        return onEvent(room, event, 'PATCH', {
          attendeesOmitted: true,
          attendees: [
            { email: answer.email, responseStatus: 'declined', comment },
          ],
        });
      }
      // Deleting an organiser's copy would cancel it for its attendees.
      return attendees?.length
        ? onEvent(room, event, 'PATCH', { transparency: 'transparent' })
        : onEvent(room, event, 'DELETE').catch(tolerate(404, 410));
    },
  };
};
