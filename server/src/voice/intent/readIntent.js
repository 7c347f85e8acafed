import { tokenise } from './tokenise.js';

export const COMMANDS = ['bookNow', 'checkIn', 'extend', 'end', 'findRoom'];

export const LONGEST_TRANSCRIPT = 500;

const UNKNOWN = { intent: 'unknown', durationMin: null };
const TIMED = ['bookNow', 'extend', 'findRoom'];
// French "pour 15 heures" is a time of day, not a length.
const LONGEST_MINUTES = 240;

/** Minutes; null if no length was spoken; NaN if the numbers are something else. */
const readDuration = (tokens, intent) => {
  const [first, second, third] = tokens.map(token => token.value);
  switch (tokens.map(token => token.kind).join(' ')) {
    case '':
      return null;
    case 'unit':
      return first > 1 ? first : NaN;
    case 'number':
      // "Book for ten" may be a time of day or a head count.
      return intent === 'extend' || [30, 45, 60].includes(first) ? first : NaN;
    case 'number unit':
      return first * second;
    case 'unit number':
    case 'unit number unit':
      return first === 60 && (third ?? 1) === 1 ? 60 + second : NaN;
    case 'number unit number':
    case 'number unit number unit':
      return (first - 1) * 60 + readDuration(tokens.slice(1), intent);
    default:
      return NaN;
  }
};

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
  const amounts = tokens.filter(({ kind }) =>
    ['number', 'unit'].includes(kind),
  );
  const intent = readCommand(kinds, amounts.length > 0);
  if (!intent || kinds.has('lookalikes')) {
    return UNKNOWN;
  }
  const durationMin = readDuration(amounts, intent);
  const fits =
    durationMin === null ||
    (TIMED.includes(intent) &&
      durationMin > 0 &&
      durationMin <= LONGEST_MINUTES);
  return fits ? { intent, durationMin } : UNKNOWN;
};
