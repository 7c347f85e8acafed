import { MAX_TAP_AGE, DAY } from '@sidelight/rules';
import { Problem } from './problems.js';
import { sha256 } from './secrets.js';

export const idempotencyHeaders = {
  type: 'object',
  properties: {
    'idempotency-key': {
      type: 'string',
      minLength: 1,
      maxLength: 200,
      description: 'A repeat with the same key gets the first answer.',
    },
  },
};

// A key outlives the oldest tap that a kiosk may replay.
export const idempotencyRetention = {
  table: 'idempotency_keys',
  column: 'created_at',
  days: MAX_TAP_AGE / DAY + 1,
  realTime: true,
};

const sortKeys = (key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

const answerOnce = async (tx, request, key, work) => {
  const credentialId = request.caller.id;
  const requestHash = sha256(
    JSON.stringify([request.method, request.url, request.body], sortKeys),
  );
  const [, [first]] = await tx.batch([
    tx`select pg_advisory_xact_lock(hashtextextended(${
      credentialId + key
    }, 0))`,
    tx`select request_hash, answer from idempotency_keys
       where credential_id = ${credentialId} and key = ${key}`,
  ]);
  if (first && first.requestHash !== requestHash) {
    throw new Problem(
      422,
      'idempotency_mismatch',
      'This Idempotency-Key was used for a different request.',
    );
  }
  if (first) {
    return first.answer;
  }
  const answer = await work(tx).then(
    result => ({ result }),
    error => {
      if (!(error instanceof Problem) || error.status >= 429) {
        throw error;
      }
      return {
        refusal: [error.status, error.code, error.message, error.extra],
      };
    },
  );
  await tx`
    insert into idempotency_keys (credential_id, key, request_hash, answer)
    values (${credentialId}, ${key}, ${requestHash}, ${tx.json(answer)})`;
  return answer;
};

/**
 * Runs the async `work(tx)` at most once for the request's Idempotency-Key. A
 * Problem is an answer too and is committed, so `work` refuses before it writes.
 */
export const transactOnce = async (request, work) => {
  const key = request.headers['idempotency-key'];
  if (!key) {
    return request.db.transact(work);
  }
  const { result, refusal } = await request.db.transact(tx =>
    answerOnce(tx, request, key, work),
  );
  if (refusal) {
    throw new Problem(...refusal);
  }
  return result;
};
