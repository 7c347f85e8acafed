import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { TENANT_ROLE, forPg } from './database.js';
import { SetupError } from './settings.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = () => {};

// Roles belong to the cluster, where another database may be making this one.
const unlessDone = error => {
  if (!['42710', '23505'].includes(error.code)) {
    throw new SetupError(
      `The account in DATABASE_URL needs CREATEROLE, or membership of the role ${TENANT_ROLE}: ${error.message}.`,
    );
  }
};

export const joinTenantRole = async sql => {
  const [account] = await sql`
    select pg_has_role('pg_database_owner', 'usage') as is_owner,
      pg_has_role(to_regrole(${TENANT_ROLE})::oid, 'usage') as is_member`;
  if (!account.isOwner) {
    throw new SetupError('The account in DATABASE_URL must own its database.');
  }
  if (account.isMember === null) {
    await sql`create role ${sql(TENANT_ROLE)} nologin`.catch(unlessDone);
  }
  if (!account.isMember) {
    await sql`grant ${sql(TENANT_ROLE)} to current_user`.catch(unlessDone);
  }
};

/** Brings the database up to date. Processes that start together take turns. */
export const migrate = async (ownerSql, databaseUrl) => {
  const sql = await ownerSql.reserve().catch(error => {
    throw new SetupError(
      `PostgreSQL cannot be reached at DATABASE_URL: ${
        error.message || error.code
      }.`,
    );
  });
  try {
    await sql`select pg_advisory_lock(hashtext('sidelight.migrate'))`;
    await joinTenantRole(sql);
    await runMigrations({
      connectionString: forPg(databaseUrl),
      logger: new Logger(() => quiet),
    });
    await runner({
      databaseUrl: forPg(databaseUrl),
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    await sql`select pg_advisory_unlock_all()`;
    sql.release();
  }
};
