import { HOUR, toIso } from '@sidelight/rules';
import { COOKIE_NAMES } from '../../src/platform/credentials.js';
import { TOMORROW } from '../support/desks.js';
import { NOW, PKCE } from './furnish.js';

const { codeChallenge, codeVerifier } = PKCE;
const CONSOLE = 'consoleAdmin';
const WRITE = `${CONSOLE} apiKey`;
const READ = `${WRITE} readOnlyKey`;
const SIGN_ON = `${CONSOLE} setup`;

const NEW_ID = '00000000-0000-4000-8000-000000000001';
const RESOURCE = 'new@rooms.example';
const PLACE = { name: 'New', floor: 1 };
export const CSV = 'Name,Site,Floor,Capacity\nNew,Annex,1,4\n';

const the = (thing, rest) => tenant => ({ id: tenant[thing].id, ...rest });
const atSite = ({ room }) => ({ query: { siteId: room.siteId } });
const ownTest = ({ signOnTests }, kind) => ({
  id: (signOnTests[kind] ?? signOnTests.setup).id,
});
const roomFields = ({ emptySite, connection }) => ({
  ...PLACE,
  capacity: 4,
  siteId: emptySite.id,
  calendarConnectionId: connection.id,
  calendarResourceId: RESOURCE,
});
const deskFields = ({ emptySite }) => ({ ...PLACE, siteId: emptySite.id });
const webhookFields = ({ webhook: { url, events } }) => ({ url, events });

/**
 * Every route under a tenant's address: who may call it, stated apart from the
 * server's own declaration, and a request that succeeds for a furnished tenant.
 * A request names every id that the route takes.
 */
// prettier-ignore
export const CALLS = {
  'GET /tenant': ['public'],
  'PATCH /tenant': [CONSOLE, () => ({ body: { name: 'New' } })],
  'GET /audit-events': [CONSOLE],
  'GET /api-keys': [CONSOLE],
  'POST /api-keys': [CONSOLE, () => ({ body: { name: 'New' } })],
  'DELETE /api-keys/:id': [CONSOLE, t => ({ id: t.api.credential.id })],

  'GET /auth/start': ['public', t => ({ query: { client: 'kiosk', state: 'a', code_challenge: codeChallenge, kiosk_id: t.kiosk.id } })],
  'GET /auth/oidc/callback': ['public', t => ({ query: { state: t.state, code: 'a' } })],
  'POST /auth/saml/acs': ['public', t => ({ form: { RelayState: t.state, SAMLResponse: 'a' } })],
  'GET /auth/saml/metadata': ['public'],
  'GET /auth/saml/certificate': ['public'],
  'POST /auth/token': ['public', t => ({ body: { code: t.signInCode, codeVerifier } })],
  'POST /auth/setup': ['public', t => ({ body: { code: t.setupCode } })],
  'POST /auth/phone': ['public kiosk', () => ({ body: { codeChallenge } })],
  'POST /auth/phone/token': ['public', t => ({ body: { id: t.approval.id, codeVerifier } })],
  'GET /auth/phone/:id': [CONSOLE, the('approval')],
  'POST /auth/phone/:id/approve': [CONSOLE, t => ({ id: t.approval.id, body: { userCode: t.approval.userCode, inFront: true } })],
  'DELETE /auth/phone/:id': [CONSOLE, the('approval')],
  'GET /auth/session': [`${CONSOLE} tabletAdmin`],
  'DELETE /auth/session': [`${CONSOLE} tabletAdmin`],
  'GET /auth/employee-session': ['employee'],
  'DELETE /auth/employee-session': ['employee'],
  'GET /sessions': [CONSOLE],
  'DELETE /sessions/:id': [CONSOLE, t => ({ id: t.employee.credential.id })],
  'GET /sign-on': [SIGN_ON],
  'POST /sign-on/tests': [SIGN_ON, t => ({ body: { ...t.signOn, clientId: 'a', clientSecret: 'b' } })],
  'POST /sign-on/tests/:id/activate': [SIGN_ON, ownTest],
  'DELETE /sign-on/tests/:id': [SIGN_ON, ownTest],

  'GET /sites': [READ],
  'POST /sites': [WRITE, () => ({ body: { name: 'New', timezone: 'UTC' } })],
  'PATCH /sites/:id': [WRITE, the('emptySite', { body: { name: 'New' } })],
  'DELETE /sites/:id': [WRITE, the('emptySite')],
  'GET /rooms': [`${READ} tabletAdmin`, atSite],
  'POST /rooms': [WRITE, t => ({ body: roomFields(t) })],
  'GET /rooms/:id': [`${READ} kiosk`, the('room')],
  'PATCH /rooms/:id': [WRITE, t => ({ id: t.room.id, body: roomFields(t) })],
  'DELETE /rooms/:id': [WRITE, the('room', { query: { force: true } })],
  'GET /rooms/:id/nearby': [`${READ} kiosk`, the('room')],
  'POST /rooms/import/preview': [WRITE, () => ({ csv: CSV })],
  'POST /rooms/import': [WRITE, () => ({ csv: CSV })],

  'GET /rooms/:id/bookings': [`${READ} kiosk`, the('room')],
  'POST /bookings': [`${WRITE} kiosk`, t => ({ body: { id: NEW_ID, roomId: t.spareRoom.id, start: toIso(NOW), end: toIso(NOW + HOUR) } })],
  'GET /bookings/:id': [`${READ} kiosk`, the('booking')],
  'POST /bookings/:id/checkin': [`${WRITE} kiosk`, the('booking')],
  'POST /bookings/:id/extend': [`${WRITE} kiosk`, the('booking', { body: { minutes: 15 } })],
  'POST /bookings/:id/end': [`${WRITE} kiosk`, the('booking')],
  'DELETE /bookings/:id': [WRITE, the('booking')],

  'GET /kiosks': [`${READ} tabletAdmin`],
  'POST /kiosks': [`${WRITE} tabletAdmin`, (t, kind) => ({ body: { roomId: t.room.id }, ...(kind === 'tabletAdmin' && { token: t.pairingAdmin.token }) })],
  'PATCH /kiosks': [WRITE, t => ({ body: { ids: [t.kiosk.id], largeText: true } })],
  'GET /kiosks/:id': [`${READ} tabletAdmin kiosk`, the('kiosk')],
  'PATCH /kiosks/:id': [`${WRITE} tabletAdmin`, t => ({ id: t.kiosk.id, body: { roomId: t.spareRoom.id } })],
  'DELETE /kiosks/:id': [`${WRITE} tabletAdmin`, the('kiosk')],
  'GET /kiosks/:id/diagnostics': [READ, the('kiosk')],
  'POST /kiosks/:id/heartbeat': ['kiosk', t => ({ id: t.kiosk.id, body: t.heartbeat })],
  'POST /voice': ['kiosk', () => ({ audio: 'sound' })],

  'GET /desks': [READ, atSite],
  'POST /desks': [WRITE, t => ({ body: deskFields(t) })],
  'GET /desks/:id': [READ, the('desk')],
  'PATCH /desks/:id': [WRITE, t => ({ id: t.desk.id, body: deskFields(t) })],
  'DELETE /desks/:id': [WRITE, the('desk', { query: { force: true } })],
  'POST /desks/import/preview': [WRITE, () => ({ csv: CSV })],
  'POST /desks/import': [WRITE, () => ({ csv: CSV })],
  'GET /desk-sites': ['employee'],
  'GET /free-desks': ['employee', t => ({ query: { date: TOMORROW, siteId: t.desk.siteId } })],
  'GET /desk-bookings': ['employee'],
  'POST /desk-bookings': ['employee', t => ({ body: { deskId: t.desk.id, date: TOMORROW } })],
  'GET /desk-bookings/:id/code': ['employee', t => ({ id: t.deskCode.deskBookingId })],
  'DELETE /desk-bookings/:id': ['employee', t => ({ id: t.deskCode.deskBookingId })],
  'POST /desk-bookings/confirm': ['kiosk apiKey', t => ({ body: t.deskCode })],

  'GET /calendar-connections': [READ],
  'POST /calendar-connections': [WRITE, t => ({ query: { test: true }, body: t.account })],
  'PATCH /calendar-connections/:id': [WRITE, t => ({ id: t.connection.id, body: t.account })],
  'DELETE /calendar-connections/:id': [WRITE, the('connection')],
  'GET /calendar-connections/:id/rooms': [WRITE, the('connection')],
  'POST /calendar-connections/:id/rooms': [WRITE, t => ({ id: t.connection.id, body: { siteId: t.emptySite.id, rooms: [{ ...PLACE, capacity: 4, resourceId: RESOURCE, roomId: t.spareRoom.id }] } })],
  'GET /calendar-rooms': [READ],
  'POST /rooms/:id/calendar-sync': [WRITE, the('room')],

  'GET /webhooks': [READ],
  'POST /webhooks': [WRITE, t => ({ body: webhookFields(t) })],
  'GET /webhooks/:id': [READ, the('webhook')],
  'PATCH /webhooks/:id': [WRITE, t => ({ id: t.webhook.id, body: webhookFields(t) })],
  'DELETE /webhooks/:id': [WRITE, the('webhook')],
  'GET /webhooks/:id/deliveries': [READ, the('webhook')],
  'POST /webhooks/:id/test': [WRITE, the('webhook')],
};

export const callersOf = route => CALLS[route][0].split(' ');

/** The route's request, with the tenant's ids and its credential of that kind. */
export const requestFor = (route, tenant, kind) => ({
  kind,
  token: tenant.callers[kind].token,
  // A route ignores cookies that are not meant for it, so those go as bearers.
  cookie: callersOf(route).includes(kind) && COOKIE_NAMES[kind],
  ...CALLS[route][1]?.(tenant, kind),
});
