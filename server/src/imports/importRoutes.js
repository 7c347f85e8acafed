import { IMPORT_LIMITS } from '@sidelight/rules';
import { MANAGERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { counted } from '../platform/counted.js';
import { invalid } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { OUTCOMES, planImport } from './planImport.js';
import { readTable } from './readTable.js';

const planSchema = is.object({
  counts: is.object(Object.fromEntries(OUTCOMES.map(one => [one, is.integer]))),
  ignoredColumns: is.listOf(is.string),
  unknownSites: is.listOf(is.string),
  rows: is.listOf(
    is.object({
      row: is.integer,
      name: is.string,
      site: is.orNull(is.string),
      outcome: is.oneOf(OUTCOMES),
      problems: is.listOf(is.string),
      changes: is.listOf(
        is.object({ column: is.string, from: is.string, to: is.string }),
      ),
    }),
  ),
});

const requireNoProblem = ({ rows, counts }) => {
  const first = rows.find(({ outcome }) => outcome === 'invalid');
  if (first) {
    const all = counted(counts.invalid, 'row');
    const why = first.problems.join(' ');
    throw invalid(
      `Nothing was imported, as ${all} cannot be. Row ${first.row}: ${why}`,
    );
  }
};

/**
 * Adds POST `path` and `path`/preview, for things that have a name in a site.
 *
 * thing                      'room', for the reference and the audit log
 * table                      where they are kept
 * columns                    see columns.js
 * save(tx, values, before)   writes one; `before` is its locked row, if any
 */
export const addImportRoutes = (
  root,
  { path, thing, tags, table, columns, save },
) => {
  const readFile = ({ body }) =>
    readTable(Buffer.isBuffer(body) ? body : Buffer.alloc(0), columns);

  const plan = (file, [sites, existing]) => ({
    ...file,
    ...planImport({ rows: file.rows, columns, sites, existing }),
  });

  const preview = async request =>
    plan(
      readFile(request),
      await request.db.read(sql => [
        sql`select id, name from sites`,
        sql`select * from ${sql(table)}`,
      ]),
    );

  // Locking the sites makes imports take turns. Of the rest only what changes is
  // locked, so that people can go on booking the other rooms.
  const planUnderLock = async (tx, file) => {
    const sites = await tx`
      select id, name from sites order by id for no key update`;
    const all = await tx`select * from ${tx(table)}`;
    const changing = new Set(
      plan(file, [sites, all])
        .rows.filter(({ outcome }) => outcome === 'update')
        .map(({ current }) => current.id),
    );
    const locked = await tx`
      select * from ${tx(table)} where id = any(${[...changing]})
      order by id for no key update`;
    const others = all.filter(({ id }) => !changing.has(id));
    return plan(file, [sites, [...others, ...locked]]);
  };

  const confirm = request => {
    const file = readFile(request);
    return request.db.transact(async tx => {
      const result = await planUnderLock(tx, file);
      if (!request.query.skipInvalid) {
        requireNoProblem(result);
      }
      for (const { outcome, values, current } of result.rows) {
        if (outcome === 'create' || outcome === 'update') {
          await save(tx, values, current);
        }
      }
      const { counts } = result;
      const target = counted(counts.create + counts.update, thing);
      await audit(tx, request, `${thing}.imported`, target, counts);
      return result;
    });
  };

  const headings = columns.map(column => column.headings[0]).join(', ');
  const options = schema => ({
    config: { access: MANAGERS },
    bodyLimit: IMPORT_LIMITS.bytes,
    schema: {
      tags,
      description: `The body is a UTF-8 file, sent as text/csv. Its columns: ${headings}.`,
      body: {
        content: { 'text/csv': { schema: { description: 'The file' } } },
      },
      response: { 200: planSchema },
      ...schema,
    },
  });

  return root.register(async app => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser(
      'text/csv',
      { parseAs: 'buffer' },
      async (request, bytes) => bytes,
    );
    app.post(
      `${path}/preview`,
      options({
        summary: `See what importing a CSV file of ${thing}s would do`,
      }),
      preview,
    );
    app.post(
      path,
      options({
        summary: `Add and update ${thing}s from a CSV file`,
        querystring: is.object({}, { skipInvalid: is.boolean }),
      }),
      confirm,
    );
  });
};
