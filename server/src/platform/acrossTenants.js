import { connect } from './database.js';

/**
 * The database as its owner, who sees every tenant. Only the platform and the
 * operator's commands may import this.
 */
export const openAcrossTenants = settings => {
  const sql = connect(settings.databaseUrl, {
    max: 3,
    connection: { application_name: 'sidelight-owner' },
  });

  return {
    sql,

    async findTenant(slug) {
      const [tenant] = await sql`
        select id, slug, suspended_at from tenants where slug = ${slug}`;
      return tenant;
    },

    /** The active tenants that have a row whose `column` is at or before `time`. */
    async tenantsDue({ table, column, where = 'true' }, time) {
      const rows = await sql`
        select id from tenants
        where suspended_at is null and id = any(array(
          select distinct tenant_id from ${sql(table)}
          where ${sql(column)} <= ${new Date(time)} and ${sql.unsafe(where)}))`;
      return rows.map(row => row.id);
    },

    /**
     * Left alone, a killed process's jobs stay locked for four hours. A live
     * worker pool shows its id as a connection's name, and no task runs long.
     */
    unlockAbandonedJobs: () => sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < now() - interval '2 minutes'
        or (locked_at < now() - interval '2 seconds' and not exists (
          select from pg_stat_activity where application_name = locked_by))
      having count(*) > 0`,
  };
};
