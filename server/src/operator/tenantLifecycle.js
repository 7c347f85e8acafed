import { setTimeout } from 'node:timers/promises';
import { offlineTime } from '../kiosks/health.js';
import { OPERATOR, audit } from '../platform/audit.js';

const DEADLOCK = '40P01';
const JOB_GRACE = 5000;

export const listTenants = sql => sql`
  select id, slug, name, timezone, created_at, suspended_at,
    (select count(*)::int from rooms where tenant_id = t.id) as rooms,
    (select count(*)::int from kiosks where tenant_id = t.id) as kiosks
  from tenants t order by slug`;

/** Doing either twice changes nothing. A trigger closes the tenant's sockets. */
export const setSuspended = (sql, tenant, isSuspended) =>
  sql.begin(async tx => {
    const changed = await tx`
      update tenants set suspended_at = case when ${isSuspended} then now() end
      where id = ${tenant.id} and (suspended_at is null) = ${isSuspended}
      returning set_config('sidelight.tenant_id', id::text, true)`;
    if (changed.length > 0) {
      const action = isSuspended ? 'tenant.suspended' : 'tenant.resumed';
      await audit(tx, OPERATOR, action, tenant.slug);
    }
    if (changed.length > 0 && !isSuspended) {
      // The heartbeats that were refused meanwhile are no outage of the kiosks.
      const offlineAt = offlineTime(Date.now());
      await tx`
        update kiosks set online_since = now(),
          offline_at = greatest(offline_at, ${offlineAt})
        where tenant_id = ${tenant.id} and online`;
    }
  });

// Every table cascades from this one. A write still under way can deadlock with it.
const deleteRows = (sql, id) =>
  sql`delete from tenants where id = ${id}`.catch(error =>
    error.code === DEADLOCK ? deleteRows(sql, id) : Promise.reject(error),
  );

// A running job may yet queue its successor. That of a dead process never ends.
const letJobsEnd = async (sql, id) => {
  const deadline = Date.now() + JOB_GRACE;
  const running = () => sql`
    select from graphile_worker.jobs
    where locked_at is not null and starts_with(queue_name, ${id})`;
  while (Date.now() < deadline && (await running()).length > 0) {
    await setTimeout(50);
  }
};

export const deleteTenant = async (sql, tenant) => {
  await setSuspended(sql, tenant, true);
  await deleteRows(sql, tenant.id);
  await letJobsEnd(sql, tenant.id);
  // The queue's own functions pass over locked jobs, and cannot remove one queue.
  await sql`
    with queues as (
      delete from graphile_worker._private_job_queues
      where starts_with(queue_name, ${tenant.id}) returning id)
    delete from graphile_worker._private_jobs
    where job_queue_id in (select id from queues)`;
};
