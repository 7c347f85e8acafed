import { DAY, startOfDate, toIso } from '@sidelight/rules';
import { bookingIdIn, markFor, readEach, wording } from '../events.js';
import { findJoinLink } from '../joinLink.js';
import { notUnderstood, refusal, tolerate } from './http.js';
import { allPages, createJsonApi } from './jsonApi.js';

const ROOMS_PER_PAGE = 100;
const FIELDS =
  'subject,start,end,isAllDay,isCancelled,isOrganizer,showAs,sensitivity,' +
  'responseStatus,organizer,onlineMeeting,location,body,transactionId,seriesMasterId';

const utc = instant => ({
  dateTime: toIso(instant).slice(0, 19),
  timeZone: 'UTC',
});

const toEvent = (item, room) => {
  if (
    item.isCancelled ||
    item.showAs === 'free' ||
    item.responseStatus?.response === 'declined'
  ) {
    return null;
  }
  // An all-day event reads midnight to midnight whatever its zone label says.
  const instant = ({ dateTime }) =>
    item.isAllDay
      ? startOfDate(dateTime.slice(0, 10), room.timezone)
      : Date.parse(`${dateTime.slice(0, 19)}Z`);
  return {
    id: item.id,
    bookingId: bookingIdIn(item.transactionId),
    start: instant(item.start),
    end: instant(item.end),
    isAllDay: Boolean(item.isAllDay),
    isRecurring: Boolean(item.seriesMasterId),
    ...wording({
      title: item.subject,
      organiserName: item.isOrganizer ? '' : item.organizer?.emailAddress?.name,
      isPrivate: item.sensitivity !== 'normal',
    }),
    joinUrl: findJoinLink({
      fields: [item.onlineMeeting?.joinUrl],
      texts: [item.location?.displayName, item.body?.content],
    }),
    raw: item,
  };
};

export const microsoft = (account, { fetch, endpoints }) => {
  const call = createJsonApi({
    fetch,
    tokenUrl: `${endpoints.microsoftLogin}/${account.directoryId}/oauth2/v2.0/token`,
    grant: () => ({
      grant_type: 'client_credentials',
      client_id: account.clientId,
      client_secret: account.clientSecret,
      scope: 'https://graph.microsoft.com/.default',
    }),
    headers: { prefer: 'IdType="ImmutableId"' },
  });
  const graph = `${endpoints.microsoftGraph}/v1.0`;
  const mailbox = room =>
    `${graph}/users/${encodeURIComponent(room.resourceId)}`;
  const onEvent = (room, event, tail, request) =>
    call(`${mailbox(room)}/events/${encodeURIComponent(event.id)}${tail}`, {
      ...request,
      signal: room.signal,
    });
  const patch = (room, event, json) =>
    onEvent(room, event, '', {
      method: 'PATCH',
      etag: event.raw['@odata.etag'],
      json,
    });

  return {
    async listRooms() {
      const places = await allPages(async (skip = 0) => {
        const { value } = await call(
          `${graph}/places/microsoft.graph.room?$top=${ROOMS_PER_PAGE}&$skip=${skip}`,
          {},
        );
        const isFull = value?.length === ROOMS_PER_PAGE;
        return { items: value, next: isFull && skip + ROOMS_PER_PAGE };
      });
      return places.map(place => ({
        resourceId: place.emailAddress,
        name: place.displayName,
        floor: place.floorNumber,
        capacity: place.capacity,
      }));
    },

    async read(room, window) {
      const first =
        `${mailbox(room)}/calendarView?$top=250&$select=${FIELDS}` +
        `&startDateTime=${toIso(window.from - DAY)}` +
        `&endDateTime=${toIso(window.to + DAY)}`;
      const items = await allPages(async (url = first) => {
        if (!url.startsWith(`${graph}/`)) {
          throw notUnderstood();
        }
        const page = await call(url, { signal: room.signal });
        return { items: page.value, next: page['@odata.nextLink'] };
      });
      return readEach(items, window, 'subject', item => toEvent(item, room));
    },

    async create(room, event) {
      const { id } = await call(`${mailbox(room)}/events`, {
        method: 'POST',
        signal: room.signal,
        json: {
          transactionId: markFor(event.bookingId),
          subject: event.title,
          start: utc(event.start),
          end: utc(event.end),
          sensitivity: event.isPrivate ? 'private' : 'normal',
          showAs: 'busy',
          isReminderOn: false,
          ...(event.joinUrl && { location: { displayName: event.joinUrl } }),
        },
      });
      if (!id) {
        throw notUnderstood();
      }
      return id;
    },

    setEnd: (room, event, end) =>
      patch(room, event, {
        isAllDay: false,
        start: utc(event.start),
        end: utc(end),
      }),

    async free(room, event, comment) {
      // Decline and delete take no If-Match, so the event is looked at again.
      const latest = await onEvent(
        room,
        event,
        '?$select=start,attendees,responseRequested',
      ).catch(tolerate(404));
      if (!latest) {
        return;
      }
      if (latest.start.dateTime !== event.raw.start.dateTime) {
        throw refusal(412);
      }
      if (!event.raw.isOrganizer) {
        // Graph refuses a response nobody asked for, and a comment without one.
        const json =
          latest.responseRequested === false
            ? { sendResponse: false }
            : { sendResponse: true, comment };
        await onEvent(room, event, '/decline', { method: 'POST', json });
      } else if (latest.attendees.length > 0) {
        // Deleting an organiser's copy would cancel it for its attendees.
        await patch(room, event, { showAs: 'free' });
      } else {
        await onEvent(room, event, '', { method: 'DELETE' });
      }
    },
  };
};
