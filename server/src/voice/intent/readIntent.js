import { isAmount, readLength } from './readLength.js';
import { tokenise } from './tokenise.js';

export const COMMANDS = ['bookNow', 'checkIn', 'extend', 'end', 'findRoom'];

export const LONGEST_TRANSCRIPT = 500;

const UNKNOWN = { intent: 'unknown', durationMin: null };
const TIMED = ['bookNow', 'extend', 'findRoom'];
// French "pour 15 heures" is a time of day, not a length.
const LONGEST_MINUTES = 240;

const readCommand = (kinds, isTimed) => {
  const said = COMMANDS.filter(command => kinds.has(command));
  // "Book another room" and "book it for longer" are not about booking this one now.
  const specific = said.filter(command => command !== 'bookNow');
  if (specific.length === 0 && kinds.has('more')) {
    return isTimed ? 'extend' : null;
  }
  if (specific.length === 1 && TIMED.includes(specific[0])) {
    return specific[0];
  }
  return said.length === 1 ? said[0] : null;
};

/**
 * An intent runs by itself after a countdown, so a wrong reading costs more than
 * none. Every word must therefore be in the vocabulary, which has no negation, no
 * date and no time of day.
 */
export const readIntent = (transcript, language) => {
  if (transcript.length > LONGEST_TRANSCRIPT) {
    return UNKNOWN;
  }
  const tokens = tokenise(transcript, language) ?? [];
  const kinds = new Set(tokens.map(token => token.kind));
  const intent = readCommand(kinds, tokens.some(isAmount));
  if (!intent || kinds.has('lookalikes')) {
    return UNKNOWN;
  }
  const durationMin = readLength(tokens, intent);
  const fits =
    durationMin === null ||
    (TIMED.includes(intent) &&
      durationMin > 0 &&
      durationMin <= LONGEST_MINUTES);
  return fits ? { intent, durationMin } : UNKNOWN;
};
