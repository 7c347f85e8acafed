import { LONGEST_MINUTES, TAP_TOLERANCE_MINUTES } from '@sidelight/rules';
import { Problem } from '../platform/problems.js';

const DETAILS = {
  conflict: 'The room is taken for part of that time.',
  changed: 'The meeting has changed since it was shown.',
  check_in_not_open: 'Check-in for this meeting has not opened yet.',
  check_in_closed: 'Check-in for this meeting has closed.',
  not_running: 'The meeting is not running.',
  past_midnight: 'A meeting cannot be extended past 23:59.',
  invalid: `A tablet's booking starts within ${TAP_TOLERANCE_MINUTES} minutes of the tap and lasts ${LONGEST_MINUTES} minutes at most.`,
};

/** The booking from a rule's answer, or its refusal thrown as a Problem. */
export const allowed = ({ booking, refusal }) => {
  if (refusal) {
    const status = refusal === 'invalid' ? 400 : 409;
    throw new Problem(status, refusal, DETAILS[refusal]);
  }
  return booking;
};
