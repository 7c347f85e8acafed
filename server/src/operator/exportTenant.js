const SECRET_COLUMN = 'secret|sealed|hash|nonce|verifier|token|password';
// Stored answers repeat what other tables hold, with no columns to judge by.
const LEFT_OUT = ['idempotency_keys'];
const ROWS_AT_ONCE = 1000;

// Read from the catalogue, so that a new table cannot be forgotten.
const listTables = sql => sql`
  select c.relname as name, array_agg(a.attname::text order by a.attnum)
    filter (where a.attname !~ ${SECRET_COLUMN} and a.atttypid <> 'bytea'::regtype) as columns
  from pg_class c join pg_attribute a on a.attrelid = c.oid
  where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
    and a.attnum > 0 and not a.attisdropped and c.relname <> all(${LEFT_OUT}::text[])
  group by c.relname having bool_or(a.attname = 'tenant_id')
  order by c.relname`;

/** One JSON document, { tenant, tables: { name: [row] } }, piece by piece. */
export async function* exportTenant(sql, tenantId) {
  const [tenant] = await sql`select * from tenants where id = ${tenantId}`;
  yield `{"tenant":${JSON.stringify(tenant)},\n"tables":{`;
  for (const [index, { name, columns }] of (await listTables(sql)).entries()) {
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(name)}:[`;
    const batches = sql`
      select ${sql(columns)} from ${sql(name)}
      where tenant_id = ${tenantId}`.cursor(ROWS_AT_ONCE);
    let separator = '\n';
    for await (const rows of batches) {
      yield separator + rows.map(row => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '\n}}\n';
}
