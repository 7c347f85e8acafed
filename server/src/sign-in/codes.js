import * as is from '../platform/schemas.js';
import { randomToken, sha256 } from '../platform/secrets.js';
import { codeVerifier } from './pkce.js';
import { refuseRequest } from './recordRefusal.js';
import { expired, failed } from './refusal.js';
import { bearerSession, openSession, toPerson } from './sessions.js';

/** The single-use code that a deep link carries in place of a session. */
export const issueCode = async (tx, attempt, kind, identity) => {
  const code = randomToken();
  const { settingsId, verifierHash, kioskId } = attempt;
  const person = tx.json(toPerson(identity));
  await tx`
    insert into sign_in_codes
      (code_hash, settings_id, verifier_hash, kind, person, kiosk_id, expires_at)
    values (${sha256(code)}, ${settingsId}, ${verifierHash}, ${kind},
      ${person}, ${kioskId}, now() + interval '60 seconds')`;
  return code;
};

// A refusal is returned, not thrown, so that the code stays deleted.
const redeem = async (tx, request) => {
  const { body } = request;
  const [code] = await tx`
    delete from sign_in_codes where code_hash = ${sha256(body.code)}
    returning *, expires_at > now() as in_time`;
  const { kind, person, kioskId, inTime } = code ?? {};
  if (!inTime) {
    return {
      person,
      refusal: expired('The code is unknown, used or expired.'),
    };
  }
  if (sha256(body.codeVerifier) !== code.verifierHash) {
    return {
      person,
      refusal: failed('The code reached an app that did not ask for it.'),
    };
  }
  return {
    session: await openSession(tx, request, {
      kind,
      person,
      kioskId,
      via: 'provider',
    }),
  };
};

export const addTokenRoute = app =>
  app.post('/auth/token', {
    config: { access: ['public'] },
    schema: {
      tags: ['Sign-in'],
      summary: "Redeem a deep link's code for a session",
      body: is.object({ code: is.text(200), codeVerifier }),
      response: { 200: bearerSession },
    },
    async handler(request) {
      const { session, refusal, person } = await request.db.transact(tx =>
        redeem(tx, request),
      );
      return session ?? refuseRequest(request, refusal, { person });
    },
  });
