// Google's token exchange, Directory resources and Calendar v3 events, as their
// references describe them.
import { generateKeyPairSync } from 'node:crypto';
import { localDate } from '@sidelight/rules';
import { formatInTimeZone } from 'date-fns-tz';
import { jwtVerify } from 'jose';
import { applyConditions } from './conditions.js';
import { eventsBetween, pageOf } from './store.js';

const EVENTS = '/calendar/v3/calendars/:resourceId/events';

const ERRORS = {
  400: ['invalid', 'Invalid value.'],
  401: ['authError', 'Invalid Credentials'],
  403: ['forbidden', 'Forbidden'],
  404: ['notFound', 'Not Found'],
  409: ['duplicate', 'The requested identifier already exists.'],
  410: ['deleted', 'Resource has been deleted'],
  412: ['conditionNotMet', 'Precondition Failed'],
  429: ['rateLimitExceeded', 'Rate Limit Exceeded', 'usageLimits'],
  500: ['backendError', 'Backend Error'],
};

let keys;

export const googleAccount = () => {
  keys ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    provider: 'google',
    clientEmail: 'sidelight@project.example',
    userEmail: 'admin@rooms.example',
    privateKey: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
};

const refuse = (reply, code, error = ERRORS[code] ?? ERRORS[500]) => {
  const [reason, message, domain = 'global'] = error;
  const errors = [{ domain, reason, message }];
  return reply.code(code).send({ error: { code, message, errors } });
};

const toGoogle = (event, room) => {
  const time = value =>
    event.isAllDay
      ? { date: localDate(value, room.timezone) }
      : value && {
          dateTime: formatInTimeZone(
            value,
            room.timezone,
            "yyyy-MM-dd'T'HH:mm:ssXXX",
          ),
        };
  const self = { email: room.resourceId, displayName: room.name, self: true };
  const responseStatus = event.state === 'declined' ? 'declined' : 'accepted';
  const attendees = [
    ...event.guests.map(email => ({ email, responseStatus: 'accepted' })),
    ...(event.byRoom ? [] : [{ ...self, resource: true, responseStatus }]),
  ];
  return {
    kind: 'calendar#event',
    etag: `"${event.version}"`,
    id: event.id,
    recurringEventId: event.seriesId,
    status: 'confirmed',
    summary: event.title,
    description: event.description,
    location: event.location,
    start: time(event.start),
    end: time(event.end),
    organizer: event.byRoom
      ? self
      : { email: 'organiser@people.example', displayName: event.organiserName },
    ...(attendees.length > 0 && { attendees }),
    ...(event.state === 'free' && { transparency: 'transparent' }),
    ...(event.isPrivate && { visibility: 'private' }),
    ...(event.joinUrl && {
      conferenceData: {
        entryPoints: [
          { entryPointType: 'phone', uri: 'tel:+1-555-0100' },
          { entryPointType: 'video', uri: event.joinUrl },
        ],
      },
    }),
  };
};

const fromGoogle = body => {
  const answer = body.attendees?.[0];
  return {
    ...('summary' in body && { title: body.summary }),
    ...(body.start && { start: body.start.dateTime }),
    ...(body.end && { end: body.end.dateTime }),
    ...(body.end?.date === null && { isAllDay: false }),
    ...(body.visibility && { isPrivate: body.visibility === 'private' }),
    ...(body.location && { location: body.location }),
    ...(body.status === 'confirmed' && { state: 'busy' }),
    ...(body.transparency === 'transparent' && { state: 'free' }),
    ...(answer?.responseStatus === 'declined' && {
      state: 'declined',
      comment: answer.comment,
    }),
    // Without this flag, a patch replaces the whole list.
    ...(answer && !body.attendeesOmitted && { guests: [] }),
  };
};

const isGone = ({ state }) => ['cancelled', 'deleted'].includes(state);

const apis = async (api, { store, conditions }) => {
  applyConditions(api, { store, conditions }, refuse);

  const used = new Map();
  api.addHook('preHandler', async ({ query: { quotaUser } }, reply) => {
    used.set(quotaUser, (used.get(quotaUser) ?? 0) + 1);
    if (used.get(quotaUser) > conditions.quota) {
      return refuse(reply, 403, ERRORS[429]);
    }
  });

  const listing = (kind, all, { pageToken = 0, maxResults = 250 }, show) => {
    const page = pageOf(all, Number(pageToken), maxResults, conditions);
    return {
      kind,
      items: page.items.map(show),
      nextPageToken: page.next?.toString(),
    };
  };

  api.get(
    '/admin/directory/v1/customer/my_customer/resources/calendars',
    async ({ query }) =>
      listing(
        'admin#directory#resources#calendars#calendarResourcesList',
        [...store.rooms.values()],
        query,
        room => ({
          resourceEmail: room.resourceId,
          resourceName: room.name,
          resourceCategory: 'CONFERENCE_ROOM',
          floorName: String(room.floor),
          capacity: room.capacity,
        }),
      ),
  );

  api.get(EVENTS, async ({ room, query }) =>
    listing(
      'calendar#events',
      eventsBetween(room, query.timeMin, query.timeMax).filter(
        event =>
          !isGone(event) && (query.singleEvents === 'true' || !event.seriesId),
      ),
      query,
      event => toGoogle(event, room),
    ),
  );

  api.post(EVENTS, async ({ room, body }, reply) => {
    const { id } = body;
    if (!/^[a-v0-9]{5,1024}$/.test(id)) {
      return refuse(reply, 400);
    }
    if (room.events.has(id)) {
      return refuse(reply, 409);
    }
    store.addEvent(room.resourceId, { ...fromGoogle(body), id, byRoom: true });
    return toGoogle(room.events.get(id), room);
  });

  api.route({
    method: ['PATCH', 'DELETE'],
    url: `${EVENTS}/:id`,
    handler: async ({ method, room, params, headers, body }, reply) => {
      const event = room.events.get(params.id);
      if (!event || (isGone(event) && method === 'DELETE')) {
        return refuse(reply, event ? 410 : 404);
      }
      if (headers['if-match'] && headers['if-match'] !== `"${event.version}"`) {
        return refuse(reply, 412);
      }
      if (method === 'DELETE') {
        store.removeEvent(room.resourceId, event.id);
        return reply.code(204).send();
      }
      store.changeEvent(room.resourceId, event.id, fromGoogle(body));
      return toGoogle(event, room);
    },
  });
};

export const googleRoutes = async (app, { store, conditions }) => {
  app.post('/token', async (request, reply) => {
    const { clientEmail, userEmail } = googleAccount();
    const { grant_type: grant, assertion } = request.body;
    const verified = await jwtVerify(assertion, keys.publicKey, {
      issuer: clientEmail,
      subject: userEmail,
      audience: `http://${request.host}${request.url}`,
      requiredClaims: ['scope', 'iat', 'exp'],
    }).catch(() => null);
    return verified && grant === 'urn:ietf:params:oauth:grant-type:jwt-bearer'
      ? conditions.issueToken()
      : reply.code(400).send({
          error: 'invalid_grant',
          error_description: 'Invalid JWT Signature.',
        });
  });
  app.register(apis, { store, conditions });
};
