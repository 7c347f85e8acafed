import { OPERATOR, audit } from '../audit/audit.js';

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
  });

/**
 * Every table cascades from `tenants`. The job queue's own functions pass over
 * running jobs and cannot remove one queue, so its tables are cleared directly.
 */
export const deleteTenant = (sql, { id }) =>
  sql.batch([
    sql`delete from tenants where id = ${id}`,
    sql`
      with queues as (
        delete from graphile_worker._private_job_queues
        where starts_with(queue_name, ${id}) returning id)
      delete from graphile_worker._private_jobs
      where job_queue_id in (select id from queues)`,
  ]);
