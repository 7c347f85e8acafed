import { openPlatform } from '../platform/openPlatform.js';
import { SetupError, readSettings } from '../platform/settings.js';

/** Migrates the database, runs `work(platform)`, and disconnects. */
export const withPlatform = async work => {
  const settings = readSettings(process.env);
  const { context, acrossTenants, close } = await openPlatform({
    settings,
    clock: Date,
  });
  try {
    return await work({ context, ...acrossTenants });
  } finally {
    await close();
  }
};

export const withTenant = (slug, work) =>
  withPlatform(async platform => {
    const tenant = await platform.findTenant(slug);
    if (!tenant) {
      throw new SetupError(`There is no tenant ${JSON.stringify(slug)}.`);
    }
    const db = platform.context.asTenant(tenant.id);
    return work({ ...platform, tenant, db });
  });
