import { tenantTables } from './catalogue.js';

/** Every row of a tenant by table, read as the owner. */
export const snapshot = async (sql, { id }) => {
  const names = ['tenants', ...(await tenantTables(sql))];
  const results = await sql.batch(
    names.map(
      name => sql`
        select to_jsonb(t) as row from ${sql(name)} t
        where ${sql(
          name === 'tenants' ? 'id' : 'tenant_id',
        )} = ${id} order by 1`,
    ),
  );
  return Object.fromEntries(
    names.map((name, at) => [name, results[at].map(({ row }) => row)]),
  );
};

/** Answers a function that puts the tenant's rows back as they are now. */
export const checkpoint = async (sql, tenant) => {
  const rows = await snapshot(sql, tenant);
  const [{ inserts }] = await sql`
    select string_agg(format(
      '%1$s as (insert into %1$s (%2$s) select %2$s from jsonb_populate_recordset(null::%1$s, $1::jsonb -> %1$L))',
      table_name, columns), ', ') as inserts
    from (
      select table_name, string_agg(quote_ident(column_name), ', ') as columns
      from information_schema.columns
      where table_schema = 'public' and is_generated = 'NEVER'
        and table_name = any(${Object.keys(rows)}::text[])
      group by table_name) tables`;
  return () =>
    sql.batch([
      sql`delete from tenants where id = ${tenant.id}`,
      sql.unsafe(`with ${inserts} select`, [sql.json(rows)], { prepare: true }),
    ]);
};
