import { CHANNEL } from '../platform/channel.js';

const LIVE_TYPES = /^(booking\.|config\.changed|kiosk\.(changed|removed))/;
const MAX_NOTIFY_BYTES = 7999;

/** Tells every process of an event when, and only if, its transaction commits. */
export const notify = (tx, { type, data }) => {
  if (!LIVE_TYPES.test(type)) {
    return null;
  }
  const { tenantId } = tx;
  const whole = JSON.stringify({ tenantId, type, data });
  // A booking too large to carry makes its room's listeners read it instead.
  const payload =
    Buffer.byteLength(whole) <= MAX_NOTIFY_BYTES
      ? whole
      : JSON.stringify({
          tenantId,
          type: 'resync',
          data: { roomId: data.roomId },
        });
  return tx`select pg_notify(${CHANNEL}, ${payload})`;
};
