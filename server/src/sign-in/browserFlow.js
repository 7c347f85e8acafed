import { invalid } from '../platform/problems.js';
import { tenantUrl } from '../platform/settings.js';
import {
  adminRefusal,
  freshnessRefusal,
  outsiderRefusal,
} from './admission.js';
import { beginAttempt, claimAttempt, verifyAnswer } from './attempts.js';
import { CLIENTS, needsAdmin, needsFreshSignIn } from './clients.js';
import { issueCode } from './codes.js';
import { recordRefusal } from './recordRefusal.js';
import { expired, failed, onRefusal } from './refusal.js';
import { openBrowserSession, setSessionCookie } from './sessions.js';
import { requireLiveSettings } from './settings/settingsStore.js';
import { saveTestResult } from './settings/testResult.js';

const withParams = (address, params) => {
  const url = new URL(address);
  Object.entries(params).forEach(param => url.searchParams.set(...param));
  return url.href;
};

// For a refusal that has no trusted address to go back to.
const deadEnd = async (context, request, refusal) => {
  await recordRefusal(request, refusal);
  const serverUrl = tenantUrl(context.settings, request.tenant.slug);
  return withParams(`${serverUrl}/console/sign-in-problem`, {
    error: refusal.code,
  });
};

const appFields = ({ link }, { client, state, code_challenge, kiosk_id }) => {
  if (!state || !code_challenge) {
    throw invalid(`The ${client} client needs state and code_challenge.`);
  }
  return {
    returnUrl: withParams(link, { state }),
    verifierHash: code_challenge,
    kioskId: client === 'kiosk' ? kiosk_id : null,
  };
};

const pageFields = ({ page }, query, serverUrl) => {
  const returnUrl = URL.parse(query.return_to || page, `${serverUrl}/`)?.href;
  return returnUrl?.startsWith(`${serverUrl}/`) && { returnUrl };
};

const checkTablet = async (db, settings, kioskId) => {
  if (settings.phoneOnly) {
    throw failed('With this provider a tablet is signed in only from a phone.');
  }
  const isGone =
    kioskId &&
    (await db.read(sql => sql`select from kiosks where id = ${kioskId}`))
      .length === 0;
  if (isGone) {
    throw failed('The tablet that asked is not paired.');
  }
};

/** Where the browser goes first: to the provider, or back with an error. */
export const startSignIn = async (context, request, reply) => {
  const { query, db, tenant } = request;
  const { client } = query;
  const read = CLIENTS[client].link ? appFields : pageFields;
  const fields = read(
    CLIENTS[client],
    query,
    tenantUrl(context.settings, tenant.slug),
  );
  if (!fields) {
    return deadEnd(
      context,
      request,
      failed('The return address is not one of this organisation’s pages.'),
    );
  }
  const begin = async () => {
    const settings = await requireLiveSettings(db);
    if (client === 'kiosk') {
      await checkTablet(db, settings, fields.kioskId);
    }
    return beginAttempt(context, reply, settings, { client, ...fields });
  };
  return begin().catch(
    onRefusal(async refusal => {
      await recordRefusal(request, refusal, { client });
      return withParams(fields.returnUrl, { error: refusal.code });
    }),
  );
};

const whyNotAdmitted = ({ client, settings, startedAt }, identity) =>
  outsiderRefusal(settings, identity) ||
  (needsFreshSignIn(client, settings) &&
    freshnessRefusal(identity, startedAt)) ||
  (needsAdmin(client) && adminRefusal(settings, identity));

const admit = async (request, reply, attempt, identity) => {
  const refusal = whyNotAdmitted(attempt, identity);
  if (refusal) {
    throw refusal;
  }
  const { kind, link } = CLIENTS[attempt.client];
  const { code, session } = await request.db.transact(async tx => {
    // The lock makes a change of settings wait, and then end this session with the others.
    const stillLive = await tx`
      select from sign_on_settings where id = ${attempt.settingsId} for key share`;
    if (stillLive.length === 0) {
      throw expired('The sign-on settings changed meanwhile.');
    }
    return link
      ? { code: await issueCode(tx, attempt, kind, identity) }
      : {
          session: await openBrowserSession(tx, request, {
            kind,
            person: identity,
            via: 'provider',
          }),
        };
  });
  if (code) {
    return withParams(attempt.returnUrl, { code });
  }
  setSessionCookie(reply, session);
  return attempt.returnUrl;
};

/** Where the browser goes once the provider has answered. */
export const finishSignIn = async (
  context,
  request,
  reply,
  { state = '', ...sent },
) => {
  const attempt = await claimAttempt(request.db, state);
  if (!attempt) {
    return deadEnd(
      context,
      request,
      failed('The answer belongs to no sign-in that was started here.'),
    );
  }
  const { client, returnUrl } = attempt;
  const outcome = await verifyAnswer(context, request, attempt, sent).then(
    identity => ({ identity }),
    onRefusal(refusal => ({ refusal })),
  );
  if (client === 'test') {
    await saveTestResult(request, attempt, outcome);
    return returnUrl;
  }
  const refuse = async refusal => {
    await recordRefusal(request, refusal, { client, person: outcome.identity });
    return withParams(returnUrl, { error: refusal.code });
  };
  return outcome.refusal
    ? refuse(outcome.refusal)
    : admit(request, reply, attempt, outcome.identity).catch(onRefusal(refuse));
};
