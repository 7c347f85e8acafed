import { found } from '../platform/problems.js';

/** The site with that id, or without one the tenant's first. */
export const findSite = async (tx, siteId) =>
  found(
    await tx`
      select id, name, timezone from sites
      where ${!siteId} or id = ${siteId} order by created_at limit 1`,
    'site',
  );
