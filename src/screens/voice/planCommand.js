import {
  BOOKING_ACTIONS,
  EXTEND_MINUTES,
  LONGEST_MINUTES,
  ONE_TAP_MINUTES,
  SHORTEST_MINUTES,
  nextFreeSlot,
  roomStatus,
} from '@sidelight/rules';

/** The meeting that someone at the door means by "check in", "extend" or "end". */
export const meetingMeant = (intent, { bookings, known }, at) => {
  const { current, next, awaitingCheckIn } = roomStatus(bookings, at, known);
  if (intent === 'checkIn') {
    return awaitingCheckIn[0] ?? current ?? next;
  }
  return current ?? (next?.status === 'checkedIn' ? next : null);
};

const planBooking = (minutes, { bookings, known, at }, state) => {
  if (minutes < SHORTEST_MINUTES || minutes > LONGEST_MINUTES) {
    return { refusal: 'booking_length' };
  }
  return (
    nextFreeSlot(bookings, at, minutes, known) ?? {
      refusal: state === 'busy' ? 'room_taken' : 'gap_too_short',
    }
  );
};

const planChange = ({ intent, durationMin, meeting }, tap) => {
  const minutes = durationMin ?? EXTEND_MINUTES[0];
  if (!meeting) {
    return { refusal: 'no_meeting' };
  }
  if (intent === 'checkIn' && meeting.status === 'checkedIn') {
    return { refusal: 'already_checked_in' };
  }
  if (!EXTEND_MINUTES.includes(minutes)) {
    return { refusal: 'extension_length' };
  }
  const stored = tap.bookings.find(({ id }) => id === meeting.id);
  if (!stored) {
    return { refusal: 'changed' };
  }
  const { booking, refusal } = BOOKING_ACTIONS[intent](stored, {
    ...tap,
    minutes,
    seen: meeting,
  });
  return refusal ? { refusal } : { meeting: stored, minutes, end: booking.end };
};

/**
 * What a spoken command would do at `tap.at`, by the rules a tap follows, or its
 * `refusal`. tap: { at, bookings, known, timezone }
 */
export const planCommand = (command, tap) => {
  if (command.intent === 'findRoom') {
    return {};
  }
  const { state } = roomStatus(tap.bookings, tap.at, tap.known);
  if (state === 'unknown') {
    return { refusal: 'schedule_unknown' };
  }
  return command.intent === 'bookNow'
    ? planBooking(command.durationMin ?? ONE_TAP_MINUTES, tap, state)
    : planChange(command, tap);
};
