import { MINUTE, toMs } from '@sidelight/rules';
import { meansWait } from '../../services/apiError';
import { toDiagnostic } from '../slices/diagnosticsSlice';
import { withDependents } from '../slices/queueSlice';

const MAX_ATTEMPTS = 5;

/** What a failed send means for its action: wait, retry, rejected or abandoned. */
export const judgeFailure = (action, error) => {
  // A refused token says nothing of the action; the heartbeat deals with it.
  if (meansWait(error) || (error.status === 401 && !error.isOffline)) {
    return 'wait';
  }
  if (!error.isOffline && error.status < 500) {
    return 'rejected';
  }
  return action.attempts + 1 < MAX_ATTEMPTS ? 'retry' : 'abandoned';
};

const SHOWS_EFFECT = {
  create: () => true,
  checkIn: booking => Boolean(booking.checkedInAt),
  extend: (booking, { seen, minutes }) =>
    toMs(booking.end) === toMs(seen.end) + minutes * MINUTE &&
    booking.status === 'checkedIn',
  end: booking => booking.status === 'ended',
};

/** The server's booking, if the action arrived though every reply was lost. */
export const findEffect = ({ kind, payload }, bookings = []) =>
  bookings.find(
    booking =>
      booking.id === (payload.bookingId ?? payload.id) &&
      SHOWS_EFFECT[kind](booking, payload),
  );

// Titles and desk codes are left out: admins need only find the booking.
const describe = ({ kind, payload, createdAt }) => {
  const { start, end } = payload.seen ?? payload;
  const subject = start ? `${start} to ${end}` : payload.deskBookingId;
  return `${kind} (${subject}), tapped at ${createdAt}`;
};

/** What leaves the queue with an action, and how people and admins hear of it. */
export const reportOfDrop = ({ queue, action, type, error, now }) => {
  const dropped = withDependents(queue, action);
  const { code, detail } = error;
  return {
    localIds: dropped.map(each => each.localId),
    notice: {
      id: action.localId,
      type,
      kind: action.kind,
      tappedAt: action.createdAt,
      code,
      detail,
    },
    diagnostics: dropped.map(each =>
      toDiagnostic({
        id: each.localId,
        type: `action_${type}`,
        message: `${describe(each)}: ${code}: ${detail}`,
        at: now,
      }),
    ),
  };
};
