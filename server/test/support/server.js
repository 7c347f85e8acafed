import { createMovableClock } from '../../../dev/clock.js';
import { createDatabase } from '../../../dev/database.js';
import { freePort } from '../../../dev/freePort.js';
import { buildServer } from '../../src/buildServer.js';
import { readSettings } from '../../src/platform/settings.js';
import { addTenant } from './tenant.js';

/** The settings of a server on a free loopback port, as variables. */
export const serverEnv = async (database, env) => {
  const port = env?.PORT ?? String(await freePort());
  return {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'a key that is only ever used by tests',
    OUTBOUND_ALLOW: '127.0.0.1/32',
    ...env,
  };
};

/**
 * The real server in this process, on a movable clock. Without `database` it
 * makes its own and drops it on close. `prepare(app)` runs before it listens,
 * and other options go to buildServer.
 */
export const startServer = async ({
  database: given,
  plainOwner,
  env,
  clock = createMovableClock(),
  prepare,
  ...options
} = {}) => {
  const database = given ?? (await createDatabase({ plainOwner }));
  const variables = await serverEnv(database, env);
  const settings = readSettings(variables);
  const app = await buildServer({
    settings,
    clock,
    logger: { level: 'error' },
    ...options,
  });
  await prepare?.(app);
  const url = await app.listen({ host: settings.host, port: settings.port });

  return {
    app,
    url,
    clock,
    database,
    env: variables,
    context: app.platform.context,
    ownerSql: app.platform.acrossTenants.sql,
    /** Runs every sweep now: call it after moving the clock. */
    sweep: app.sweep,
    addTenant: fields => addTenant(app.platform, fields),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      if (!given) {
        await database.drop();
      }
    },
  };
};
