import { HEARTBEAT_INTERVAL, MISSED_HEARTBEATS } from '@sidelight/rules';
import { writeKiosks } from './kiosks.js';

// The last heartbeat gets a moment to arrive before it counts as missed.
const SILENCE = MISSED_HEARTBEATS * HEARTBEAT_INTERVAL + 5000;

/** When a kiosk last heard at `time` goes offline. */
export const offlineTime = time => new Date(time + SILENCE);

export const offlineSweep = {
  due: { table: 'kiosks', column: 'offline_at', where: 'online' },

  async run(db, now, { upSince }) {
    // Heartbeats that came while the server was down are not the kiosk's fault.
    if (offlineTime(upSince) > now) {
      return;
    }
    await db.transact(async tx => {
      const kiosks = await writeKiosks(
        tx,
        tx`
          update kiosks set online = false where id in (
            select id from kiosks where online
              and offline_at <= ${new Date(now)}
            for no key update skip locked)`,
      );
      await Promise.all(
        kiosks.map(data => tx.publish({ type: 'kiosk.offline', data })),
      );
    });
  },
};
