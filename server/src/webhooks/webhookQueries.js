import { Problem, found } from '../platform/problems.js';

const MAX_WEBHOOKS = 20;
// However many slow receivers a tenant has, they hold this many workers at most.
const LANES = 4;

export const selectWebhooks = sql => sql`
  select w.*, latest.last_attempt_at, latest.error as last_error
  from webhooks w left join lateral (
    select last_attempt_at, error from webhook_deliveries
    where webhook_id = w.id and attempts > 0
    order by created_at desc limit 1) latest on true`;

export const selectWebhook = (sql, id) =>
  sql`${selectWebhooks(sql)} where w.id = ${id}`;

export const readWebhook = async ({ db, params }) =>
  found(await db.read(sql => selectWebhook(sql, params.id)), 'webhook');

/** Adds a webhook to the tenant's emptiest lane. */
export const insertWebhook = async (tx, fields) => {
  await tx`select from tenants for no key update`;
  const others = await tx`select lane from webhooks`;
  if (others.length >= MAX_WEBHOOKS) {
    const detail = `An organisation can have ${MAX_WEBHOOKS} webhooks. Delete one first.`;
    throw new Problem(409, 'limit_reached', detail);
  }
  const loads = Array.from(
    { length: LANES },
    (_, lane) => others.filter(other => other.lane === lane).length,
  );
  const row = { ...fields, lane: loads.indexOf(Math.min(...loads)) };
  return tx`insert into webhooks ${tx(row)} returning *`;
};
