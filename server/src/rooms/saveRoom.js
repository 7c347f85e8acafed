import { DEFAULT_RELEASE_MINUTES } from '@sidelight/rules';
import { retimeReleases } from '../bookings/release.js';
import { reconfigureKiosks } from '../kiosks/kiosks.js';
import { invalid } from '../platform/problems.js';
import { explainTakenName } from '../platform/takenNames.js';
import { findSite } from './siteQueries.js';

// Stricter settings count from now, so that they release no running meeting.
const isStricter = (before, after) =>
  after.checkInRequired &&
  (!before?.checkInRequired ||
    after.autoReleaseMinutes < before.autoReleaseMinutes);

/**
 * Creates a room, or changes `before`, which the caller got from lockRoom. A new
 * room without a siteId joins the tenant's first site.
 */
export const saveRoom = async (tx, { before, changes, now }) => {
  const wanted = { ...before, ...changes };
  if (wanted.calendarConnectionId && !wanted.calendarResourceId) {
    throw invalid('A calendarConnectionId needs a calendarResourceId.');
  }
  const site = await findSite(tx, wanted.siteId);
  const row = {
    ...changes,
    siteId: site.id,
    name: wanted.name.trim(),
    zone: wanted.zone?.trim() ?? '',
    autoReleaseMinutes: wanted.autoReleaseMinutes ?? DEFAULT_RELEASE_MINUTES,
    ...(isStricter(before, wanted) && { checkInRequiredSince: new Date(now) }),
  };
  const [saved] = await (before
    ? tx`update rooms set ${tx(row)} where id = ${before.id} returning *`
    : tx`insert into rooms ${tx(row)} returning *`
  ).catch(explainTakenName);
  const room = { ...saved, siteName: site.name, timezone: site.timezone };

  if (before) {
    await retimeReleases(tx, room, now);
    await reconfigureKiosks(tx, tx`room_id = ${room.id}`);
  }
  await tx.publish({ type: 'room.saved', data: room, before });
  return room;
};
