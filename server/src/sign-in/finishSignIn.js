import { adminRefusal, outsiderRefusal } from './admission.js';
import { claimAttempt, verifyAnswer } from './attempts.js';
import { CLIENTS, needsAdmin, needsFreshSignIn } from './clients.js';
import { issueCode } from './codes.js';
import { requireFreshSignIn } from './freshness.js';
import { recordRefusal } from './recordRefusal.js';
import { expired, failed, onRefusal } from './refusal.js';
import { deadEnd, withParams } from './returnAddress.js';
import { openBrowserSession, setSessionCookie } from './sessions.js';
import { saveTestResult } from './settings/testResult.js';

const admit = async (request, reply, attempt, identity) => {
  const { client, settings } = attempt;
  if (needsFreshSignIn(client, settings)) {
    await requireFreshSignIn(request.db, attempt, identity);
  }
  const refusal =
    outsiderRefusal(settings, identity) ||
    (needsAdmin(client) && adminRefusal(settings, identity));
  if (refusal) {
    throw refusal;
  }
  const { kind, link } = CLIENTS[client];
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
