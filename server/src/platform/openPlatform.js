import { openAcrossTenants } from './acrossTenants.js';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { createOutbound } from './outbound.js';
import { createSecrets } from './secrets.js';
import { checkIsolation, checkSecretKey } from './startupChecks.js';

/**
 * Migrates and checks the database, for the server and the operator's commands.
 * `context` is the part that features may hold.
 */
export const openPlatform = async ({ settings, clock, ...handedIn }) => {
  const listeners = [];
  const acrossTenants = openAcrossTenants(settings);
  const { pool, pools, asTenant } = openDatabase(settings, listeners);
  const secrets = createSecrets(settings.secretKey);
  const outbound = createOutbound({ allow: settings.outboundAllow });
  const close = () =>
    Promise.all([
      outbound.close(),
      ...[...pools, acrossTenants.sql].map(sql => sql.end({ timeout: 5 })),
    ]);

  try {
    await migrate(acrossTenants.sql, settings.databaseUrl);
    await Promise.all(pools.map(checkIsolation));
    await checkSecretKey(acrossTenants.sql, secrets);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    context: { ...handedIn, settings, clock, asTenant, secrets, outbound },
    acrossTenants,
    pool,
    pools,
    listeners,
    close,
  };
};
