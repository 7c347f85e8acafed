import rateLimit from '@fastify/rate-limit';
import { cookieOptions } from '../platform/credentials.js';
import { randomToken, sha256 } from '../platform/secrets.js';
import { tenantUrl } from '../platform/settings.js';
import { CLIENTS, needsFreshSignIn } from './clients.js';
import { protocols } from './protocols/index.js';
import { ATTEMPT_LIFETIME_MS } from './protocols/times.js';
import { expired, failed } from './refusal.js';
import { readSamlKey } from './settings/samlKey.js';
import { SECRET_PURPOSE, refreshProvider } from './settings/settingsStore.js';

const CHECKS_PURPOSE = 'sign-in checks';
const BROWSER_COOKIE = 'sidelight_sign_in';

const connect = (context, { tenant, db, ip }, settings) => ({
  outbound: context.outbound,
  offThread: (...task) =>
    context.xmlThread.run(rateLimit.normalizeIP(ip ?? ''), ...task),
  serverUrl: tenantUrl(context.settings, tenant.slug),
  provider: settings.provider,
  adminClaim: settings.adminClaim,
  clientSecret:
    settings.sealedSecret &&
    context.secrets.open(tenant.id, SECRET_PURPOSE, settings.sealedSecret),
  signingKey: () => readSamlKey(context, db),
});

// Ties the attempt to this browser, so that nobody can finish their own sign-in in
// someone else's. A SAML answer is a cross-site POST, which a Lax cookie would miss.
const markBrowser = (request, reply) => {
  const mark = request.cookies[BROWSER_COOKIE] || randomToken();
  reply.setCookie(BROWSER_COOKIE, mark, {
    ...cookieOptions(request.tenant),
    sameSite: 'none',
    maxAge: ATTEMPT_LIFETIME_MS / 1000,
  });
  return sha256(mark);
};

/** Stores an attempt and returns the provider's address to send the browser to. */
export const beginAttempt = async (context, reply, settings, fields) => {
  const { request } = reply;
  const startedAt = new Date();
  const state = randomToken();
  const connection = connect(context, request, settings);
  const provider = await refreshProvider(request.db, settings, connection);
  const { url, checks } = await protocols[settings.protocol].begin(
    { ...connection, provider },
    { state, fresh: needsFreshSignIn(fields.client, settings) },
  );
  const attempt = {
    ...fields,
    startedAt,
    settingsId: settings.id,
    stateHash: sha256(state),
    // An app's verifier does the same job.
    browserHash: CLIENTS[fields.client].link
      ? null
      : markBrowser(request, reply),
    sealedChecks: context.secrets.seal(
      request.tenant.id,
      CHECKS_PURPOSE,
      JSON.stringify(checks),
    ),
  };
  await request.db.transact(
    tx => tx`insert into sign_in_attempts ${tx(attempt)}`,
  );
  return url;
};

/** Counts an answer to the attempt that `state` names, and returns it with its settings. */
export const claimAttempt = (db, state) =>
  db.transact(async tx => {
    const [attempt] = await tx`
      update sign_in_attempts set answers = answers + 1
      where state_hash = ${sha256(state)} returning *`;
    const [settings] = await tx`
      select * from sign_on_settings where id = ${attempt?.settingsId}`;
    return settings && { ...attempt, settings };
  });

/** The identity that the provider's answer proves, or a Refusal. */
export const verifyAnswer = async (
  context,
  request,
  attempt,
  { protocol, answer },
) => {
  const { settings, browserHash } = attempt;
  if (attempt.answers > 1) {
    throw expired('This sign-in has already been answered.');
  }
  if (Date.now() - attempt.startedAt > ATTEMPT_LIFETIME_MS) {
    throw expired('The sign-in took longer than 15 minutes.');
  }
  if (protocol !== settings.protocol) {
    throw failed('The answer came by another protocol than the request.');
  }
  if (
    browserHash &&
    browserHash !== sha256(request.cookies[BROWSER_COOKIE] ?? '')
  ) {
    throw failed(
      'The sign-in was started in another browser, or cookies are blocked.',
    );
  }
  const checks = context.secrets.open(
    request.tenant.id,
    CHECKS_PURPOSE,
    attempt.sealedChecks,
  );
  return protocols[protocol].finish(
    connect(context, request, settings),
    answer,
    JSON.parse(checks),
  );
};
