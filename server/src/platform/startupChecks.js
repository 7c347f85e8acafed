import { TENANT_ROLE } from './database.js';
import { SetupError } from './settings.js';

/** Asks the pool that serves requests what it could reach. */
export const checkIsolation = async pool => {
  const faults = await pool`
    select 'connections run as ' || current_user as fault
    where current_user <> ${TENANT_ROLE}
    union all
    select 'the role ' || rolname || ' can bypass row-level security'
    from pg_roles
    where rolname = current_user
      and (rolsuper or rolbypassrls or pg_has_role('pg_database_owner', 'usage'))
    union all
    select c.relname || ' is not limited to one tenant'
    from pg_class c
    where c.relnamespace = 'public'::regnamespace
      and c.relkind in ('r', 'p', 'v', 'm')
      and has_any_column_privilege(c.oid, 'select, insert, update')
      and not exists (
        select from pg_depend where objid = c.oid and deptype = 'e')
      and not coalesce(c.reloptions && '{security_invoker=true,security_invoker=on}', false)
      and not (c.relrowsecurity and c.relforcerowsecurity and coalesce((
        select bool_and(
          qual ~ '^[(](tenant_)?id = current_tenant[(][)][)]$' is true
          and with_check is null)
        from pg_policies
        where schemaname = 'public' and tablename = c.relname
          and permissive = 'PERMISSIVE' and roles <> '{pg_database_owner}'), false))`;
  if (faults.length > 0) {
    throw new SetupError(
      faults
        .map(({ fault }) => `Tenant isolation is not in force: ${fault}.`)
        .join('\n'),
    );
  }
};

export const checkSecretKey = async (ownerSql, { fingerprint }) => {
  await ownerSql`
    insert into secret_key_check (fingerprint) values (${fingerprint})
    on conflict do nothing`;
  const [stored] = await ownerSql`select fingerprint from secret_key_check`;
  if (stored.fingerprint !== fingerprint) {
    throw new SetupError(
      'SECRET_KEY is not the key that this database was set up with, so its stored secrets cannot be read.',
    );
  }
};
