// The judge of a run. It shares no code with the rules that it checks.

const holds = booking => ['scheduled', 'checkedIn'].includes(booking?.status);

// The time that a change newly takes. ISO times in UTC sort as text.
const timeTaken = (before, after) =>
  holds(after) && {
    roomId: after.roomId,
    start: holds(before) ? before.end : after.start,
    end: after.end,
  };

const isOverlap = (range, other) =>
  range.roomId === other.roomId &&
  range.start < range.end &&
  range.start < other.end &&
  other.start < range.end;

const IS_DONE = {
  checkIn: ({ status }) => status === 'checkedIn',
  extend: ({ end }, { seen, minutes }) =>
    Date.parse(end) - Date.parse(seen.end) === minutes * 60_000,
  end: ({ status }) => status === 'ended',
};

/** Records what tablets stored and what the server did, and finds the faults. */
export const createLedger = timeline => {
  const bookings = new Map();
  const history = [];
  const actions = new Map();
  const noticeIds = new Set();
  const counts = {};
  const trace = [];
  const faults = [];
  let sending = null;

  const note = (what, detail = '') => {
    counts[what] = (counts[what] ?? 0) + 1;
    trace.push(`${new Date(timeline.now()).toISOString()} ${what} ${detail}`);
  };

  const fault = (what, detail) =>
    faults.push(`${what}: ${JSON.stringify(detail)}`);

  // Someone did the same thing at the room's other kiosk.
  const isMoot = ({ kind, payload }) =>
    history.some(
      each => each.id === payload.bookingId && IS_DONE[kind](each, payload),
    );

  // A dependent action is covered by the notice of its create.
  const hasNotice = ({ localId, payload }) =>
    noticeIds.has(localId) ||
    [...noticeIds].some(
      id =>
        payload.bookingId && actions.get(id).payload.id === payload.bookingId,
    );

  return {
    counts,
    trace,
    faults,
    note,
    fault,
    bookings,

    stored({ queue, notices }) {
      queue
        .filter(({ localId }) => !actions.has(localId))
        .forEach(each => actions.set(each.localId, { ...each, effects: 0 }));
      notices.forEach(({ id }) => noticeIds.add(id));
    },

    /** Whatever the server changes during `request` is this action's doing. */
    async during(localId, request) {
      if (localId && !actions.has(localId)) {
        fault('sent before it was stored', localId);
      }
      sending = actions.get(localId);
      const response = await request();
      if (sending) {
        note('sent', `${sending.kind} ${localId} ${response.status}`);
      }
      if (response.status >= 500) {
        fault('server error', response.data);
      }
      sending = null;
      return response;
    },

    changed({ data: after, origin }) {
      const before = bookings.get(after.id);
      bookings.set(after.id, after);
      history.push(after);
      if (['status', 'start', 'end'].every(f => before?.[f] === after[f])) {
        return;
      }
      note(
        `${before?.status ?? 'new'} to ${after.status}`,
        `${after.id} ${after.start} ${after.end}`,
      );
      if (origin === 'calendar') {
        return;
      }
      const taken = timeTaken(before, after);
      const clash = [...bookings.values()].find(
        other =>
          taken && other !== after && holds(other) && isOverlap(taken, other),
      );
      if (clash) {
        fault('overlap', [after, clash]);
      }
      const target = sending?.payload.bookingId ?? sending?.payload.id;
      if (after.id === target && after.status !== 'released') {
        sending.effects += 1;
      }
    },

    /** `reports` are the diagnostic events that reached the server. */
    judgeActions(reports) {
      for (const action of actions.values()) {
        const report = reports.find(({ id }) => id === action.localId);
        note(report?.type ?? 'action_confirmed', action.localId);
        if (action.effects > 1) {
          fault('took effect more than once', action);
        } else if (report?.type === 'action_rejected' && action.effects > 0) {
          fault('took effect but was called rejected', action);
        } else if (!report && action.effects === 0 && !isMoot(action)) {
          fault('vanished', action);
        } else if (report && !hasNotice(action)) {
          fault('was dropped without a notice', action);
        }
      }
    },
  };
};
