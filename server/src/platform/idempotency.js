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

const asAnswer = working =>
  working.then(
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

// A repeat does the work again, and the key's uniqueness then rolls it back.
const answerOnce = async ({ db, caller, method, url, body }, key, work) => {
  const requestHash = sha256(JSON.stringify([method, url, body], sortKeys));
  try {
    return await db.transact(async tx => {
      const answer = await asAnswer(work(tx));
      await tx`
        insert into idempotency_keys (credential_id, key, request_hash, answer)
        values (${caller.id}, ${key}, ${requestHash}, ${tx.json(answer)})`;
      return answer;
    });
  } catch (error) {
    if (error.constraint_name !== 'idempotency_keys_pkey') {
      throw error;
    }
  }
  const [first] = await db.read(
    sql => sql`
      select request_hash, answer from idempotency_keys
      where credential_id = ${caller.id} and key = ${key}`,
  );
  if (first.requestHash !== requestHash) {
    throw new Problem(
      422,
      'idempotency_mismatch',
      'This Idempotency-Key was used for a different request.',
    );
  }
  return first.answer;
};

/**
 * Commits the async `work(tx)` at most once for the request's Idempotency-Key.
 * `work` changes nothing outside the database. A Problem is an answer too and is
 * committed, so it refuses before it writes.
 */
export const transactOnce = async (request, work) => {
  const key = request.headers['idempotency-key'];
  if (!key) {
    return request.db.transact(work);
  }
  const { result, refusal } = await answerOnce(request, key, work);
  if (refusal) {
    throw new Problem(...refusal);
  }
  return result;
};
