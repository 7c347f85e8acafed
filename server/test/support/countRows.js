import { connect } from '../../src/platform/database.js';

/** How many rows each of our tables has, by its name. */
export const countRows = async ({ url }) => {
  const sql = connect(url, { max: 1 });
  const tables = await sql`
    select tablename from pg_tables where schemaname = 'public'`;
  const counts = {};
  for (const { tablename } of tables) {
    counts[tablename] = (await sql`select from ${sql(tablename)}`).length;
  }
  await sql.end();
  return counts;
};
