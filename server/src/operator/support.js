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

/** An action that prints its result: as JSON, or through `show` for people. */
export const printing =
  (action, show) =>
  async (...args) => {
    const result = await action(...args);
    if (args.at(-1).optsWithGlobals().json) {
      console.log(JSON.stringify(result));
    } else {
      show(result);
    }
  };

export const showTable = (rows, ifEmpty, columns) =>
  rows.length > 0 ? console.table(rows, columns) : console.log(ifEmpty);
