import { DAY, MAX_TAP_AGE, toMs } from '@sidelight/rules';
import { invalid } from './problems.js';

/** The time at which an action is judged: a kiosk's tap, otherwise now. */
export const tapTime = ({ caller, body }, now) => {
  if (caller.kind !== 'kiosk' || !body.at) {
    return now;
  }
  if (toMs(body.at) < now - MAX_TAP_AGE) {
    throw invalid(`at is more than ${MAX_TAP_AGE / DAY} days ago.`);
  }
  return Math.min(toMs(body.at), now);
};
