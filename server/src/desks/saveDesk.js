import { explainTakenName } from '../platform/takenNames.js';
import { findSite } from '../rooms/siteQueries.js';

/** Creates a desk, or changes `before`. A new desk without a siteId joins the first site. */
export const saveDesk = async (tx, { before, changes }) => {
  const { name, floor, zone = '', siteId } = { ...before, ...changes };
  const site = await findSite(tx, siteId);
  const row = { name: name.trim(), floor, zone: zone.trim(), siteId: site.id };
  const [saved] = await (before
    ? tx`update desks set ${tx(row)} where id = ${before.id} returning *`
    : tx`insert into desks ${tx(row)} returning *`
  ).catch(explainTakenName);
  return { ...saved, siteName: site.name, timezone: site.timezone };
};
