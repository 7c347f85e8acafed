const tables = sql => sql`
  select oid, relname::text as name, relrowsecurity and relforcerowsecurity as is_forced,
    (select attnum from pg_attribute
     where attrelid = c.oid and attname = 'tenant_id' and attnotnull) as tenant_column
  from pg_class c
  where relkind in ('r', 'p', 'm') and relnamespace::regnamespace::text
    !~ '^(pg_|information_schema$|graphile_worker$)'`;

/** Every way in which a table falls short of isolation, as { name, fault }. */
export const findFaults = sql => sql`
  with t as (${tables(sql)})
  select name, 'no tenant_id' as fault from t where tenant_column is null
  union
  select name, 'no forced policy' from t
  where not is_forced or array(
    select roles::text || coalesce(qual, '') || coalesce(with_check, '')
    from pg_policies where tablename = name and permissive = 'PERMISSIVE' order by 1
  ) <> array['{pg_database_owner}true', '{sidelight_tenant}(tenant_id = current_tenant())']
  union
  select name, 'a key across tenants' from t join pg_index on indrelid = t.oid
  where (indisunique or indisexclusion) and indkey[0] is distinct from tenant_column
  union
  select t.name, 'a reference across tenants'
  from t join pg_constraint on conrelid = t.oid and contype = 'f'
    join t target on target.oid = confrelid
  where conkey[1] is distinct from t.tenant_column
    or (target.name <> 'tenants' and confkey[1] is distinct from target.tenant_column)
  union
  select name, 'outlives its tenant' from t where not exists (
    select from pg_constraint
    where conrelid = t.oid and confdeltype = 'c' and not exists (
      select from pg_attribute
      where attrelid = conrelid and attnum = any(conkey) and not attnotnull))
  union
  select name || '.' || attname, 'an id without a reference'
  from t join pg_attribute on attrelid = t.oid
  where atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname <> 'id'
    and not exists (
      select from pg_constraint
      where conrelid = t.oid and contype = 'f' and attnum = any(conkey))`;

export const tenantTables = async sql =>
  (await tables(sql)).filter(row => row.tenantColumn).map(row => row.name);
