import { createDatabase } from '../../../dev/database.js';
import { openPlatform } from '../../src/platform/openPlatform.js';
import { readSettings } from '../../src/platform/settings.js';
import { apiClient } from './apiClient.js';
import { spawnServer } from './serverProcess.js';
import { addTenant } from './tenant.js';

/**
 * Server processes that start together on an empty database, and one tenant.
 * This process runs no sweep and no job, so whatever happens is their doing.
 */
export const startCluster = async ({ size = 2, env, nodeArgs } = {}) => {
  const database = await createDatabase({ plainOwner: true });
  const spawn = variables => spawnServer(database, variables, nodeArgs);
  const servers = await Promise.all(
    Array.from({ length: size }, () => spawn(env)),
  );
  const platform = await openPlatform({
    settings: readSettings(servers[0].env),
    clock: Date,
  });
  const tenant = await addTenant(platform);

  return {
    database,
    servers,
    tenant,
    ownerSql: platform.acrossTenants.sql,

    /** A client's credential, used at the process of that index. */
    via: (index, { token } = tenant.api) =>
      apiClient(`${servers[index % size].url}/t/${tenant.slug}`, token),

    async restart(index) {
      await servers[index].stop();
      servers[index] = await spawn(servers[index].env);
    },

    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await platform.close();
      await database.drop();
    },
  };
};
