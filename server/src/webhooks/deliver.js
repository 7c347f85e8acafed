import { createHmac } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@sidelight/rules';
import { TEST_EVENT, enqueueAttempt } from './enqueue.js';

export const SECRET_PURPOSE = 'webhook';

/** The wait after each failed attempt. Together they last just over a day. */
const RETRY_DELAYS = [
  5000,
  30_000,
  ...[2, 10, 30].map(count => count * MINUTE),
  ...[1, 2, 4, 8, 9].map(count => count * HOUR),
];

const SWITCHED_OFF = { error: 'The webhook was switched off.' };
const PASSED_OVER = {
  error: 'Not sent, because the receiver had just failed to answer in time.',
};

// The spread keeps an event from always being due behind the same hanging one.
const retryTime = ({ type, isWanted, attempts, createdAt }, now) => {
  const mayRetry = isWanted && type !== TEST_EVENT && now - createdAt < DAY;
  const delay = mayRetry && RETRY_DELAYS[attempts];
  // The job queue runs on real time.
  return delay ? new Date(Date.now() + delay * (1 + Math.random() / 25)) : null;
};

const complaint = ({ ok, status, headers }) => {
  if (ok) {
    return null;
  }
  return status < 400 && headers.has('location')
    ? `The receiver answered ${status}, and redirects are not followed.`
    : `The receiver answered ${status}.`;
};

const record = async (tx, delivery, { responseStatus, error, code }, now) => {
  const { id, webhookId, lane, attempts, isWanted } = delivery;
  const runAt = error && retryTime(delivery, now);
  const final = error ? 'failed' : 'delivered';
  if (code === 'timeout') {
    await tx`update webhooks set timed_out_at = now() where id = ${webhookId}`;
  }
  await tx`
    update webhook_deliveries set
      status = ${runAt ? 'pending' : final}, next_attempt_at = ${runAt},
      response_status = ${responseStatus}, error = ${error}
      ${
        isWanted
          ? tx`, attempts = ${attempts + 1}, last_attempt_at = now()`
          : tx``
      }
    where id = ${id}`;
  if (runAt) {
    const next = { deliveryId: id, attempt: attempts + 2, lane, runAt };
    await tx`select ${enqueueAttempt(tx, next)}`;
  }
};

export const createDeliverTask = ({ clock, outbound, secrets }) => {
  const send = ({ tenantId, url, sealedSecret, body }) => {
    const secret = secrets.open(tenantId, SECRET_PURPOSE, sealedSecret);
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    return outbound
      .fetch(url, {
        method: 'POST',
        body,
        headers: {
          'Content-Type': 'application/json',
          'Sidelight-Signature': `sha256=${signature}`,
          'User-Agent': 'Sidelight',
        },
        redirect: 'manual',
        discardBody: true,
      })
      .then(
        answer => ({ responseStatus: answer.status, error: complaint(answer) }),
        ({ message, code }) => ({ error: message, code }),
      );
  };

  // What waited behind a timeout fails with it, so a dead receiver builds no backlog.
  const outcomeOf = (delivery, dueAt) => {
    if (!delivery.isWanted) {
      return SWITCHED_OFF;
    }
    return dueAt < delivery.timedOutAt ? PASSED_OVER : send(delivery);
  };

  // No database connection is held while the receiver takes its time.
  return async (db, { deliveryId, attempt }, job) => {
    const [delivery] = await db.read(
      sql => sql`
        select d.*, w.url, w.sealed_secret, w.lane, w.timed_out_at,
          w.active or d.type = ${TEST_EVENT} as is_wanted
        from webhook_deliveries d join webhooks w on w.id = d.webhook_id
        where d.id = ${deliveryId} and d.status = 'pending'
          and d.attempts = ${attempt - 1}`,
    );
    if (delivery) {
      const outcome = await outcomeOf(delivery, job.run_at);
      await db.transact(tx => record(tx, delivery, outcome, clock.now()));
    }
  };
};
