import { DAY, HOUR, MINUTE } from '@sidelight/rules';
import { audit } from '../platform/audit.js';
import {
  COOKIE_NAMES,
  cookieOptions,
  issueCredential,
  revokeCredentials,
} from '../platform/credentials.js';
import * as is from '../platform/schemas.js';
import { sha256 } from '../platform/secrets.js';

const LIFETIMES = {
  tabletAdmin: { total: 10 * MINUTE },
  consoleAdmin: { total: 8 * HOUR, idle: 30 * MINUTE },
  setup: { total: 4 * HOUR },
  employee: { total: 7 * DAY },
};

export const SESSION_KINDS = Object.keys(LIFETIMES);

export const bearerSession = is.object({
  token: is.string,
  expiresAt: is.time,
});

/** The part of an identity that a session keeps. */
export const toPerson = ({ issuer, subject, name, email }) => ({
  issuer,
  subject,
  email,
  name: name ?? email ?? subject,
});

/** Issues and audits a session. `via` says how the person proved who they are. */
export const openSession = async (
  tx,
  request,
  { kind, person, via, ...scope },
) => {
  const { total, idle } = LIFETIMES[kind];
  const session = await issueCredential(tx, {
    kind,
    ...toPerson(person),
    ...scope,
    address: request.ip,
    userAgent: request.headers['user-agent']?.slice(0, 300),
    idleSeconds: idle && idle / 1000,
    expiresAt: new Date(Date.now() + total),
  });
  await audit(
    tx,
    { caller: session, ip: request.ip },
    'signIn.succeeded',
    null,
    {
      via,
      issuer: person.issuer,
      subject: person.subject,
      kioskId: scope.kioskId ?? undefined,
    },
  );
  return session;
};

/** Opens a session for this browser, and ends the one whose cookie it will replace. */
export const openBrowserSession = async (tx, request, fields) => {
  const replaced = request.cookies[COOKIE_NAMES[fields.kind]];
  if (replaced) {
    await revokeCredentials(
      tx,
      tx`token_hash = ${sha256(replaced)} and kind = ${fields.kind}`,
    );
  }
  return openSession(tx, request, fields);
};

// An admin's cookie has no date, so that it also goes when the browser closes.
export const setSessionCookie = (reply, { kind, token, expiresAt }) =>
  reply.setCookie(COOKIE_NAMES[kind], token, {
    ...cookieOptions(reply.request.tenant),
    ...(kind === 'employee' && { expires: expiresAt }),
  });
