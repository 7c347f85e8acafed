import { randomUUID } from 'node:crypto';
import { WEBHOOK_EVENTS, withoutPrivateDetails } from '@sidelight/rules';

export const DELIVER_TASK = 'deliver_webhook';
export const TEST_EVENT = 'webhook.test';

/** The SQL call that queues one attempt. Its arguments may be SQL fragments. */
export const enqueueAttempt = (tx, { deliveryId, attempt, lane, runAt }) => tx`
  enqueue_job(${DELIVER_TASK},
    jsonb_build_object('deliveryId', ${deliveryId}::uuid, 'attempt', ${attempt}::int),
    run_at => ${runAt}, lane => ${lane}::int::text)`;

/** Logs and queues the event for each webhook that matches `condition`. */
export const enqueueEvent = (tx, condition, { type, data }, now) => {
  const id = randomUUID();
  const createdAt = new Date(now);
  const { tenantId } = tx;
  const body = JSON.stringify({ id, type, createdAt, tenantId, data });
  const firstAttempt = enqueueAttempt(tx, {
    deliveryId: tx`logged.id`,
    attempt: 1,
    lane: tx`chosen.lane`,
    runAt: tx`clock_timestamp()`,
  });
  // The lock passes over a webhook that is being deleted, which would otherwise
  // fail the booking on a foreign key.
  return tx`
    with chosen as (
      select id, lane from webhooks where ${condition} for key share
    ), logged as (
      insert into webhook_deliveries (webhook_id, event_id, type, body, created_at)
      select id, ${id}, ${type}, ${body}, ${createdAt} from chosen returning *)
    select logged.*, ${firstAttempt}
    from logged join chosen on chosen.id = logged.webhook_id`;
};

export const createWebhookListener =
  ({ clock }) =>
  (tx, { type, data }) =>
    WEBHOOK_EVENTS.includes(type) &&
    enqueueEvent(
      tx,
      tx`active and ${type} = any(events)`,
      { type, data: withoutPrivateDetails(data) },
      clock.now(),
    );
