import { accessRefused } from '../platform/problems.js';

const recheckTenant = async (audience, db, members) => {
  const rows = await db.read(
    sql => sql`
      select c.id, is_live(c), k.room_id, k.config_version
      from credentials c left join kiosks k on k.id = c.kiosk_id
      where c.id = any(${members.map(member => member.caller.id)})`,
  );
  const byId = new Map(rows.map(row => [row.id, row]));
  for (const member of members) {
    const row = byId.get(member.caller.id);
    if (row?.isLive) {
      audience.assignRoom(member, row);
    } else {
      const isUnpaired = row && member.caller.kind === 'kiosk';
      member.refuse(
        accessRefused(isUnpaired ? 'device_revoked' : 'unauthorized'),
      );
    }
  }
};

/**
 * Asks the database whether members may still listen, and in which room. Those
 * it cannot vouch for are closed.
 */
export const createRecheck = (audience, asTenant) => members => {
  const byTenant = new Map();
  for (const member of members) {
    const own = byTenant.get(member.tenantId) ?? [];
    own.push(member);
    byTenant.set(member.tenantId, own);
  }
  return Promise.all(
    [...byTenant].map(([tenantId, own]) =>
      recheckTenant(audience, asTenant(tenantId), own).catch(error =>
        own.forEach(member => member.refuse(error)),
      ),
    ),
  );
};
