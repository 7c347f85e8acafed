// Microsoft Graph v1.0 as its reference describes it: places, calendarView, and
// an event's create, get, update, decline and delete.
import { localDate } from '@sidelight/rules';
import { applyConditions } from './conditions.js';
import { eventsBetween, pageOf } from './store.js';

export const MICROSOFT_ACCOUNT = {
  provider: 'microsoft',
  directoryId: 'rooms.example',
  clientId: '00000000-0000-4000-8000-000000000001',
  clientSecret: 'stand-in-secret',
};

const ERRORS = {
  400: ['ErrorInvalidRequest', 'The request is not valid.'],
  401: ['InvalidAuthenticationToken', 'The token has expired.'],
  403: ['ErrorAccessDenied', 'Access is denied.'],
  404: ['ErrorItemNotFound', 'The object was not found in the store.'],
  412: ['ErrorIrresolvableConflict', 'The change key does not match.'],
  429: ['TooManyRequests', 'Please retry again later.'],
};

const refuse = (reply, status) => {
  const [code, message] = ERRORS[status] ?? ['UnknownError', ''];
  return reply.code(status).send({ error: { code, message } });
};

// Occurrences are stored in their series, so a change to one changes them all.
const etagOf = ({ seriesId, version }, room) => {
  const versions = seriesId
    ? [...room.events.values()]
        .filter(event => event.seriesId === seriesId)
        .map(event => event.version)
    : [version];
  return `W/"${versions.join('.')}"`;
};

const toGraph = (event, room) => {
  const time = value => ({
    dateTime: event.isAllDay
      ? `${localDate(value, room.timezone)}T00:00:00.0000000`
      : `${value?.slice(0, 19)}.0000000`,
    timeZone: 'UTC',
  });
  const answer = event.state === 'declined' ? 'declined' : 'accepted';
  return {
    '@odata.etag': etagOf(event, room),
    id: event.id,
    type: event.seriesId ? 'occurrence' : 'singleInstance',
    seriesMasterId: event.seriesId ?? null,
    transactionId: event.transactionId ?? null,
    subject: event.title,
    start: time(event.start),
    end: time(event.end),
    isAllDay: Boolean(event.isAllDay),
    isCancelled: event.state === 'cancelled',
    isOrganizer: Boolean(event.byRoom),
    showAs: event.state === 'free' ? 'free' : 'busy',
    sensitivity: event.isPrivate ? 'private' : 'normal',
    responseStatus: { response: event.byRoom ? 'organizer' : answer },
    responseRequested: !event.wantsNoAnswer,
    organizer: {
      emailAddress: event.byRoom
        ? { name: room.resourceId, address: room.resourceId }
        : { name: event.organiserName, address: 'organiser@people.example' },
    },
    attendees: event.guests.map(address => ({ emailAddress: { address } })),
    onlineMeeting: event.joinUrl ? { joinUrl: event.joinUrl } : null,
    location: { displayName: event.location ?? '' },
    body: { contentType: 'html', content: event.description ?? '' },
  };
};

const selected = (item, { $select }) => {
  const names = ['@odata.etag', 'id', ...($select?.split(',') ?? [])];
  return $select
    ? Object.fromEntries(names.map(name => [name, item[name]]))
    : item;
};

const fromGraph = body => ({
  ...('subject' in body && { title: body.subject }),
  ...('isAllDay' in body && { isAllDay: body.isAllDay }),
  ...(body.start && { start: `${body.start.dateTime}Z` }),
  ...(body.end && { end: `${body.end.dateTime}Z` }),
  ...(body.sensitivity && { isPrivate: body.sensitivity !== 'normal' }),
  ...(body.showAs && { state: body.showAs }),
  ...(body.location && { location: body.location.displayName }),
});

const graph = async (api, { store, conditions }) => {
  applyConditions(api, { store, conditions }, refuse);

  api.get('/places/microsoft.graph.room', async ({ query }) => ({
    value: [...store.rooms.values()]
      .slice(query.$skip)
      .slice(0, query.$top ?? 100)
      .map(room => ({
        emailAddress: room.resourceId,
        displayName: room.name,
        floorNumber: room.floor,
        capacity: room.capacity,
      })),
  }));

  api.get('/users/:resourceId/calendarView', async request => {
    const { room, query } = request;
    const { items, next } = pageOf(
      eventsBetween(room, query.startDateTime, query.endDateTime).filter(
        ({ state }) => state !== 'deleted',
      ),
      Number(query.$skiptoken ?? 0),
      query.$top ?? 10,
      conditions,
    );
    const link = new URL(request.url, `http://${request.host}`);
    link.searchParams.set('$skiptoken', next);
    return {
      value: items.map(event => selected(toGraph(event, room), query)),
      '@odata.nextLink': next && link.href,
    };
  });

  api.post('/users/:resourceId/events', async ({ room, body }, reply) => {
    const { transactionId } = body;
    const madeFrom = JSON.stringify(body);
    const earlier = [...room.events.values()].find(
      event =>
        transactionId &&
        event.transactionId === transactionId &&
        event.state !== 'deleted',
    );
    // Only an exact repeat gets the first answer.
    if (earlier && earlier.madeFrom !== madeFrom) {
      return refuse(reply, 400);
    }
    const fields = { ...fromGraph(body), transactionId, madeFrom };
    const id =
      earlier?.id ??
      store.addEvent(room.resourceId, { ...fields, byRoom: true });
    return reply.code(201).send(toGraph(room.events.get(id), room));
  });

  const onEvent = (method, tail, handle) =>
    api[method](`/users/:resourceId/events/:id${tail}`, (request, reply) => {
      const { room, params, headers, body, query } = request;
      const event = room.events.get(params.id);
      if (!event || event.state === 'deleted') {
        return refuse(reply, 404);
      }
      if (headers['if-match'] && headers['if-match'] !== etagOf(event, room)) {
        return refuse(reply, 412);
      }
      const change = fields =>
        store.changeEvent(room.resourceId, event.id, fields);
      return handle({ event, room, body, query, change }, reply);
    });

  onEvent('get', '', ({ event, room, query }) =>
    selected(toGraph(event, room), query),
  );
  onEvent('patch', '', ({ room, body, change }) =>
    toGraph(change(fromGraph(body)), room),
  );
  onEvent('delete', '', ({ change }, reply) => {
    change({ state: 'deleted' });
    return reply.code(204).send();
  });
  onEvent('post', '/decline', ({ event, body, change }, reply) => {
    const isAllowed = body.sendResponse ? !event.wantsNoAnswer : !body.comment;
    if (event.byRoom || !isAllowed) {
      return refuse(reply, 400);
    }
    change({ state: 'declined', comment: body.comment });
    return reply.code(202).send();
  });
};

export const microsoftRoutes = async (app, { store, conditions }) => {
  app.post('/:directoryId/oauth2/v2.0/token', ({ params, body }, reply) =>
    params.directoryId === MICROSOFT_ACCOUNT.directoryId &&
    body.grant_type === 'client_credentials' &&
    body.scope === 'https://graph.microsoft.com/.default' &&
    body.client_id === MICROSOFT_ACCOUNT.clientId &&
    body.client_secret === MICROSOFT_ACCOUNT.clientSecret
      ? conditions.issueToken()
      : reply.code(401).send({
          error: 'invalid_client',
          error_description: 'AADSTS7000215: Invalid client secret provided.',
        }),
  );
  app.register(graph, { prefix: '/v1.0', store, conditions });
};
