import { audit } from '../platform/audit.js';
import { Problem } from '../platform/problems.js';

// Anyone can be refused, and the log cannot be trimmed.
const MAX_UNNAMED_PER_ADDRESS = 100;

/** Audits a refusal. `person` is who was refused, if the provider vouched for them. */
export const recordRefusal = (request, refusal, { client, person } = {}) =>
  request.db.transact(async tx => {
    const [{ count }] = await tx`
      select count(*)::int from audit_events
      where at > now() - interval '10 minutes' and address = ${request.ip}
        and action = 'signIn.refused' and actor is null`;
    if (person || count < MAX_UNNAMED_PER_ADDRESS) {
      await audit(
        tx,
        { caller: person, ip: request.ip },
        'signIn.refused',
        null,
        {
          client,
          code: refusal.code,
          reason: refusal.message,
        },
      );
    }
  });

export const refusalProblem = ({ code, message }) =>
  new Problem(400, code, message);

/** Audits a refusal and answers it as a problem. */
export const refuseRequest = async (request, refusal, about) => {
  await recordRefusal(request, refusal, about);
  throw refusalProblem(refusal);
};
