import { MAX_PAGE_SIZE } from '@sidelight/rules';
import { invalid } from './problems.js';
import { integer, listOf, object, orNull, string, text } from './schemas.js';

/** The query of a list route, with any filters of its own. */
export const pageQuery = (filters, defaultSize = 200) =>
  object(
    {},
    {
      ...filters,
      cursor: text(2000),
      limit: {
        ...integer,
        minimum: 1,
        maximum: MAX_PAGE_SIZE,
        default: defaultSize,
      },
    },
  );

export const pageOf = (item, extra) =>
  object({
    items: listOf(item),
    nextCursor: orNull(string),
    ...extra,
  });

/**
 * The `length` sort keys of the previous page's last row, as text, or null on
 * the first page. Cast them in SQL: `${after[0]}::text::timestamptz`.
 */
export const readCursor = ({ cursor }, length) => {
  if (!cursor) {
    return null;
  }
  const keys = Buffer.from(cursor, 'base64url').toString().split('\0');
  if (keys.length !== length) {
    throw invalid('cursor must be the nextCursor of an earlier page.');
  }
  return keys;
};

/** Makes a page of up to `limit + 1` rows. `keysOf(row)` gives the sort keys. */
export const toPage = (rows, { limit }, keysOf) => {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const keys = keysOf(rows[limit - 1]).map(key => key.toJSON?.() ?? key);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(keys.join('\0')).toString('base64url'),
  };
};

/** A page of the rows of `source(sql)`, in the order of their `name`. */
export const pageByName = async ({ db, query }, source) => {
  const after = readCursor(query, 2);
  const rows = await db.read(
    sql => sql`
      select * from (${source(sql)}) listed
      where ${!after}
        or (name_order(name), id) > (name_order(${after?.[0]}), ${
      after?.[1]
    }::uuid)
      order by name_order(name), id limit ${query.limit + 1}`,
  );
  return toPage(rows, query, row => [row.name, row.id]);
};

/** A page of the rows of `source(sql)`, with the latest `field` first. */
export const pageByNewest = async ({ db, query }, field, source) => {
  const after = readCursor(query, 2);
  const rows = await db.read(
    sql => sql`
      select * from (${source(sql)}) listed
      where ${!after} or (${sql(field)}, id)
        < (${after?.[0]}::text::timestamptz, ${after?.[1]}::uuid)
      order by ${sql(field)} desc, id desc limit ${query.limit + 1}`,
  );
  return toPage(rows, query, row => [row[field], row.id]);
};
