import { audit } from '../../platform/audit.js';
import { found } from '../../platform/problems.js';
import * as is from '../../platform/schemas.js';
import { refuseRequest } from '../recordRefusal.js';
import { expired, Refusal } from '../refusal.js';
import { hashUserCode } from './userCode.js';

const MAX_GUESSES = 5;
const tags = ['Sign-in'];
const config = { access: ['consoleAdmin'] };

const lockApproval = async (tx, id) =>
  found(
    await tx`
      select a.*, r.name as room_name, s.name as site_name,
        case when a.status = 'redeemed' then 'approved'
          when a.status = 'pending' and a.expires_at <= now() then 'expired'
          else a.status end as standing
      from phone_approvals a
        left join kiosks k on k.id = a.kiosk_id
        left join rooms r on r.id = k.room_id
        left join sites s on s.id = r.site_id
      where a.id = ${id} for update of a`,
    'request',
  );

const settle = async (tx, request, approval, status) => {
  await tx`
    update phone_approvals set status = ${status}, approver_id = ${request.caller.id},
      expires_at = now() + interval '60 seconds'
    where id = ${approval.id}`;
  await audit(tx, request, `tablet.${status}`, approval.roomName, {
    tabletAddress: approval.address,
  });
};

// A refusal is returned, not thrown, so that a wrong guess stays counted.
const approve = async (context, tx, request) => {
  const approval = await lockApproval(tx, request.params.id);
  if (approval.standing !== 'pending') {
    return expired('The request has expired or has been answered.');
  }
  const typed = hashUserCode(
    context,
    tx.tenantId,
    approval.id,
    request.body.userCode,
  );
  if (typed === approval.userCodeHash) {
    await settle(tx, request, approval, 'approved');
    return null;
  }
  await tx`update phone_approvals set wrong_guesses = wrong_guesses + 1 where id = ${approval.id}`;
  const left = MAX_GUESSES - approval.wrongGuesses - 1;
  if (left === 0) {
    await settle(tx, request, approval, 'refused');
  }
  return new Refusal(
    'wrong_code',
    `That is not the code on the tablet. Tries left: ${left}.`,
  );
};

export const addApproverRoutes = (app, context) => {
  app.get('/auth/phone/:id', {
    config,
    schema: {
      tags,
      summary: 'See which tablet is asking, and from where',
      params: is.idParams,
      response: {
        200: is.object({
          status: is.oneOf(['pending', 'approved', 'refused', 'expired']),
          kiosk: is.orNull(
            is.object({ roomName: is.string, siteName: is.string }),
          ),
          address: is.string,
          sameAddress: is.boolean,
        }),
      },
    },
    async handler({ db, params, ip }) {
      const { standing, kioskId, roomName, siteName, address } =
        await db.transact(tx => lockApproval(tx, params.id));
      return {
        status: standing,
        kiosk: kioskId && { roomName, siteName },
        address,
        sameAddress: address === ip,
      };
    },
  });

  app.post('/auth/phone/:id/approve', {
    config,
    schema: {
      tags,
      summary: 'Approve a tablet with the code on its screen',
      params: is.idParams,
      body: is.object({
        userCode: is.matching(/^\d{6}$/, 'be six digits', {
          maxLength: 6,
          examples: ['480213'],
        }),
        inFront: {
          ...is.boolean,
          enum: [true],
          description: 'The admin stands in front of the tablet',
        },
      }),
      response: is.noContent,
    },
    async handler(request, reply) {
      const refusal = await request.db.transact(tx =>
        approve(context, tx, request),
      );
      if (refusal) {
        await refuseRequest(request, refusal, {
          client: 'phone',
          person: request.caller,
        });
      }
      reply.code(204);
    },
  });

  app.delete('/auth/phone/:id', {
    config,
    schema: {
      tags,
      summary: 'Refuse a tablet',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      await request.db.transact(async tx => {
        const approval = await lockApproval(tx, request.params.id);
        if (approval.standing === 'pending') {
          await settle(tx, request, approval, 'refused');
        }
      });
      reply.code(204);
    },
  });
};
