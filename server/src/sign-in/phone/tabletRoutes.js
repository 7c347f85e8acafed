import { randomUUID } from 'node:crypto';
import * as is from '../../platform/schemas.js';
import { sha256 } from '../../platform/secrets.js';
import { tenantUrl } from '../../platform/settings.js';
import { codeChallenge, codeVerifier } from '../pkce.js';
import { refuseRequest, refusalProblem } from '../recordRefusal.js';
import { expired, failed, onRefusal } from '../refusal.js';
import { bearerSession, openSession } from '../sessions.js';
import { requireLiveSettings } from '../settings/settingsStore.js';
import { hashUserCode, newUserCode } from './userCode.js';

const tags = ['Sign-in'];
const about = { client: 'phone' };

// Null while the admin has not answered. The ordinary endings are not audited again.
const redeem = async (tx, request) => {
  const { body } = request;
  const [approval] = await tx`
    select * from phone_approvals
    where id = ${body.id} and expires_at > now() for update`;
  if (!approval) {
    throw refusalProblem(expired('The request has expired.'));
  }
  const { status, kioskId } = approval;
  if (sha256(body.codeVerifier) !== approval.verifierHash) {
    throw failed(
      'Another device than the tablet that asked tried to use the approval.',
    );
  }
  if (status === 'pending') {
    return null;
  }
  if (status === 'refused') {
    throw refusalProblem(failed('The request was refused.'));
  }
  const [approver] = await tx`
    select * from credentials c where id = ${approval.approverId} and is_live(c)`;
  if (status === 'redeemed' || !approver) {
    throw expired('The approval has been used, or its admin is signed out.');
  }
  await tx`update phone_approvals set status = 'redeemed' where id = ${body.id}`;
  return openSession(tx, request, {
    kind: 'tabletAdmin',
    person: approver,
    via: 'phone',
    kioskId,
    pairingOnly: !kioskId,
  });
};

export const addTabletRoutes = (app, context) => {
  app.post('/auth/phone', {
    config: { access: ['public', 'kiosk'] },
    schema: {
      tags,
      summary: "Ask for an admin's approval from their phone",
      body: is.object({ codeChallenge }),
      response: {
        201: is.object({
          id: is.uuid,
          url: is.string,
          userCode: is.string,
          expiresAt: is.time,
        }),
      },
    },
    async handler(request, reply) {
      const { body, caller, db, ip, tenant } = request;
      const settings = await requireLiveSettings(db).catch(
        onRefusal(refusal => refuseRequest(request, refusal, about)),
      );
      const id = randomUUID();
      const userCode = newUserCode();
      const codeHash = hashUserCode(context, tenant.id, id, userCode);
      // As long as a tablet waits, so that no phone approves one that has given up.
      const [{ expiresAt }] = await db.transact(
        tx => tx`
          insert into phone_approvals
            (id, settings_id, kiosk_id, address, verifier_hash, user_code_hash, expires_at)
          values (${id}, ${settings.id}, ${caller?.kioskId}, ${ip},
            ${body.codeChallenge}, ${codeHash}, now() + interval '3 minutes')
          returning expires_at`,
      );
      const serverUrl = tenantUrl(context.settings, tenant.slug);
      const url = `${serverUrl}/console/approve/${id}`;
      reply.code(201);
      return { id, url, userCode, expiresAt };
    },
  });

  app.post('/auth/phone/token', {
    config: { access: ['public'] },
    schema: {
      tags,
      summary:
        'Redeem an approval for a session; 202 until the admin has answered',
      body: is.object({ id: is.uuid, codeVerifier }),
      response: {
        200: bearerSession,
        202: is.object({ status: is.oneOf(['pending']) }),
      },
    },
    async handler(request, reply) {
      const session = await request.db
        .transact(tx => redeem(tx, request))
        .catch(onRefusal(refusal => refuseRequest(request, refusal, about)));
      reply.code(session ? 200 : 202);
      return session ?? { status: 'pending' };
    },
  });
};
