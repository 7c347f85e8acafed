import pLimit from 'p-limit';
import postgres from 'postgres';
import { accessRefused } from './problems.js';
import { openReadLanes } from './readLanes.js';

export const TENANT_ROLE = 'sidelight_tenant';

/** For the libraries that connect through pg, which reads sslmode unlike psql. */
export const forPg = databaseUrl =>
  databaseUrl.replace(/[?&]sslmode=[^&]*/, '$&&uselibpqcompat=true');

export const connect = (databaseUrl, options) =>
  postgres(databaseUrl, {
    onnotice: false,
    connect_timeout: 5,
    transform: { ...postgres.camel, json: false, undefined: null },
    // A date has no zone, so it stays YYYY-MM-DD.
    types: {
      day: { to: 1082, from: [1082], serialize: String, parse: String },
    },
    ...options,
  });

const READS_PER_CONNECTION = 8;

const perTenantLimit = size => {
  const limits = new Map();
  return tenantId =>
    limits.get(tenantId) ?? limits.set(tenantId, pLimit(size)).get(tenantId);
};

const explainRefusal = error => {
  throw error.code === 'SL001' ? accessRefused(error.message) : error;
};

/**
 * The one way into tenant data. Its connections hold the restricted role
 * for life, so a query outside `read` and `transact` sees no row.
 */
export const openDatabase = (settings, listeners) => {
  const openPool = options =>
    connect(settings.databaseUrl, {
      ...options,
      connection: {
        role: TENANT_ROLE,
        application_name: 'sidelight',
        jit: 'off',
        statement_timeout: '30s',
        idle_in_transaction_session_timeout: '30s',
      },
    });
  // Reads share a few connections of their own: they wait for no transaction,
  // and several travel in one packet.
  const readerCount = Math.ceil(settings.databasePoolSize / 4);
  const writerCount = settings.databasePoolSize - readerCount;
  const readers = openReadLanes(readerCount, openPool);
  const pool = openPool({ max: writerCount });

  // A busy tenant queues behind its own share, not in front of the others.
  const writeShare = perTenantLimit(Math.ceil(writerCount / 2));
  const readShare = perTenantLimit(readerCount * READS_PER_CONNECTION);

  const asTenant = (tenantId, credentialId = null) => {
    const enter = sql => sql`select enter_tenant(${tenantId}, ${credentialId})`;

    const begin = work =>
      pool.begin(async tx => {
        tx.tenantId = tenantId;
        tx.publish = event =>
          Promise.all(listeners.map(listener => listener(tx, event)));
        const entering = enter(tx).execute();
        const working = (async () => work(tx))();
        return (await Promise.all([entering, working]))[1];
      });

    return {
      tenantId,

      /** One round trip. `build(sql)` returns a query, or an array of them. */
      read: build =>
        readShare(tenantId)(readers.run, tenantId, async sql => {
          const queries = build(sql);
          const [, ...results] = await sql.batch([enter(sql)].concat(queries));
          // Rows left in a batch outlive minor collections and triple their pauses.
          const rows = results.map(result => result.splice(0));
          return Array.isArray(queries) ? rows : rows[0];
        }).catch(explainRefusal),

      /** `tx.publish({ type, data })` runs every listener in the transaction. */
      transact: work => writeShare(tenantId)(begin, work).catch(explainRefusal),
    };
  };

  return { pool, pools: [pool, ...readers.connections], asTenant };
};
