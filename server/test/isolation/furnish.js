import { randomUUID } from 'node:crypto';
import { HOUR } from '@sidelight/rules';
import { logins } from '../../../dev/identity/logins.js';
import { createSetupLink } from '../../src/sign-in/operator.js';
import { createBrowser } from '../sign-in/support/browser.js';
import { newVerifier } from '../sign-in/support/world.js';
import { officeOf } from '../support/desks.js';
import { send } from './send.js';

export const NOW = Date.parse('2027-03-10T09:00Z');
export const PKCE = newVerifier();
export const PRIVATE_WORD = 'merger';

const addRooms = async (tenant, { receiver }) => {
  const webhook = await receiver.subscribe(tenant, ['booking.created']);
  const room = await tenant.addRoom();
  const spareRoom = await tenant.addRoom();
  const booking = await tenant.book(room, NOW, NOW + HOUR, {
    isPrivate: true,
    title: `The ${PRIVATE_WORD}`,
    joinUrl: `${receiver.url}/${PRIVATE_WORD}`,
  });
  const emptySite = await tenant.api.ok.post('/sites', {
    name: 'Annex',
    timezone: 'UTC',
  });
  return { webhook, room, spareRoom, booking, emptySite };
};

const addKiosk = async (tenant, { server }) => {
  const kiosk = await tenant.pair(tenant.room);
  const at = new Date(NOW).toISOString();
  const heartbeat = {
    appVersion: '1.0.0',
    queueSize: 0,
    diagnostics: [{ id: randomUUID(), type: 'crash', message: 'Oops', at }],
  };
  await kiosk.api.ok.post(`/kiosks/${kiosk.id}/heartbeat`, heartbeat);
  await kiosk.api.ok.post(
    `/bookings/${tenant.booking.id}/checkin`,
    {},
    { 'idempotency-key': 'tap' },
  );
  const token = kiosk.deviceToken;
  await send(server, tenant, 'POST /voice', { token, audio: 'sound' });
  return { kiosk, heartbeat };
};

const addCalendar = async ({ api, room }, { calendar }) => {
  const account = calendar.account();
  const connection = await api.ok.post('/calendar-connections', account);
  await api.ok.patch(`/rooms/${room.id}`, {
    calendarConnectionId: connection.id,
    calendarResourceId: calendar.addRoom(room),
  });
  await api.ok.post(`/rooms/${room.id}/calendar-sync`);
  return { account, connection };
};

const addDesks = async tenant => {
  const { employee, desk, freshCode } = await officeOf(tenant).bookDesk();
  return { employee, desk, deskCode: await freshCode() };
};

const addCallers = async tenant => ({
  pairingAdmin: await tenant.as('tabletAdmin'),
  callers: {
    public: tenant.anonymous,
    kiosk: tenant.kiosk.api,
    tabletAdmin: await tenant.as('tabletAdmin', { kioskId: tenant.kiosk.id }),
    consoleAdmin: await tenant.as('consoleAdmin'),
    employee: tenant.employee,
    setup: await tenant.as('setup'),
    apiKey: tenant.api,
    readOnlyKey: await tenant.as('readOnlyKey'),
  },
});

// One sign-in stopped at each stage.
const addSignIns = async (tenant, { server }) => {
  const { codeChallenge } = PKCE;
  const signOn = tenant.settingsFor('oidc');
  await tenant.configure(signOn);
  await tenant.anonymous.ok.get('/auth/saml/certificate');
  const { setupUrl } = await createSetupLink(server.context, tenant);
  const start = tenant.startApp({ code_challenge: codeChallenge });
  const atProvider = new URL((await createBrowser().next(start)).url);
  const deepLink = await createBrowser().toEnd(start, logins.admin);
  return {
    signOn,
    setupCode: new URL(setupUrl).hash.slice(1),
    state: atProvider.searchParams.get('state'),
    signInCode: deepLink.searchParams.get('code'),
    approval: await tenant.kiosk.api.ok.post('/auth/phone', { codeChallenge }),
  };
};

const addPassedTests = async ({ callers, signOn, db }) => {
  const signOnTests = {};
  for (const kind of ['consoleAdmin', 'setup']) {
    signOnTests[kind] = await callers[kind].ok.post('/sign-on/tests', signOn);
  }
  const result = { passed: true, findings: [], claims: {}, person: {} };
  await db.transact(
    tx => tx`
      update sign_on_settings set test_result = ${tx.json(result)}
      where tester_id is not null`,
  );
  return { signOnTests };
};

/** Gives a tenant a row in every table and a credential of every kind. */
export const furnish = async (tenant, world) => {
  for (const add of [
    addRooms,
    addKiosk,
    addCalendar,
    addSignIns,
    addDesks,
    addCallers,
    addPassedTests,
  ]) {
    Object.assign(tenant, await add(tenant, world));
  }
  return tenant;
};

/** Everything that was handed out once, or typed in, and must never come back. */
export const secretsOf = tenant => [
  ...Object.values(tenant.callers).flatMap(({ token }) => token ?? []),
  tenant.webhook.secret,
  tenant.signOn.clientSecret,
  tenant.account.clientSecret,
  tenant.setupCode,
  tenant.signInCode,
];
