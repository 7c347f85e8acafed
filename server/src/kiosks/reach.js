// Which rooms a caller reaches, as SQL conditions. Only kiosks are limited.
import { forbidden } from '../platform/problems.js';

const forKiosk = condition => (sql, caller, roomId) =>
  caller.kind === 'kiosk'
    ? sql`exists (
        select from kiosks k
        where k.id = ${caller.kioskId} and ${condition(sql, roomId)})`
    : sql`true`;

export const mayRead = forKiosk((sql, roomId) => sql`k.room_id = ${roomId}`);

/** Its own room, and those for which it may still have queued actions. */
export const mayAct = forKiosk(
  (sql, roomId) => sql`${roomId} = any(k.former_room_ids || k.room_id)`,
);

/** Any room at the site of a room it may act in. */
export const mayBook = forKiosk(
  (sql, roomId) => sql`(select site_id from rooms where id = ${roomId}) in (
    select site_id from rooms where id = any(k.former_room_ids || k.room_id))`,
);

/** Takes a row that selected one of the conditions `as in_reach`. */
export const requireReach = row => {
  if (!row.inReach) {
    throw forbidden('This tablet may not use that room.');
  }
  return row;
};
