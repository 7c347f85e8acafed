import { revokeCredentials } from '../platform/credentials.js';

/** Kiosks in their API shape, from the rows that `source` selects or returns. */
export const selectKiosks = (sql, source) => sql`
  with k as (${source})
  select k.id, k.tenant_id, k.room_id, r.name as room_name, s.name as site_name,
    k.language, k.large_text, k.voice_enabled, k.config_version, k.paired_at,
    k.last_heartbeat_at, k.online, k.battery_pct, k.app_version, k.queue_size,
    k.last_diagnostic_at
  from k join rooms r on r.id = k.room_id join sites s on s.id = r.site_id`;

/** Runs an insert or update of kiosks, and tells admins of each changed one. */
export const writeKiosks = async (tx, statement) => {
  const kiosks = await selectKiosks(tx, tx`${statement} returning *`);
  await Promise.all(
    kiosks.map(data => tx.publish({ type: 'kiosk.changed', data })),
  );
  return kiosks;
};

/**
 * Raises the configVersion of the kiosks that match `condition`, with any
 * changes to their settings, and tells them to reload. A new room needs `now`.
 */
export const reconfigureKiosks = async (tx, condition, changes, now) => {
  const roomId = changes?.roomId;
  const kiosks = await writeKiosks(
    tx,
    tx`
      ${changes ? tx`update kiosks set ${tx(changes)},` : tx`update kiosks set`}
        config_version = config_version + 1,
        online_since = case when room_id <> ${roomId}
          then ${now && new Date(now)} else online_since end,
        former_room_ids = case when room_id <> ${roomId}
          then array_remove(former_room_ids, room_id) || room_id
          else former_room_ids end
      where id in (
        select id from kiosks where ${condition} order by id for no key update)`,
  );
  await Promise.all(
    kiosks.map(kiosk =>
      tx.publish({
        type: 'config.changed',
        data: {
          kioskId: kiosk.id,
          roomId: kiosk.roomId,
          configVersion: kiosk.configVersion,
        },
      }),
    ),
  );
  return kiosks;
};

export const unpairKiosks = async (tx, condition) => {
  const locked = await tx`
    select id from kiosks where ${condition} order by id for update`;
  const ids = locked.map(({ id }) => id);
  await revokeCredentials(tx, tx`kiosk_id = any(${ids})`);
  const kiosks = await selectKiosks(
    tx,
    tx`delete from kiosks where id = any(${ids}) returning *`,
  );
  await Promise.all(
    kiosks.map(({ id }) => tx.publish({ type: 'kiosk.removed', data: { id } })),
  );
  return kiosks;
};
