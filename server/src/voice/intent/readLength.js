// Smaller numbers alone may be a time of day or a head count: "book for ten".
const PLAIN_MINUTES = [30, 45, 60];

export const isAmount = ({ kind }) => kind === 'number' || kind === 'unit';

// Nobody counts half hours, so in "sala 2 media hora" the number names a room.
const times = (count, unit) =>
  [1, 60].includes(unit) || count === 1 || (count === 3 && unit === 15)
    ? count * unit
    : NaN;

const addUp = words => {
  const [first, second, third] = words.map(word => word.value);
  switch (words.map(word => word.kind).join(' ')) {
    case 'unit':
      return first > 1 ? first : NaN;
    case 'number unit':
      return times(first, second);
    case 'unit number':
    case 'unit number unit':
      return first === 60 && (third ?? 1) === 1 ? 60 + second : NaN;
    case 'number unit number':
    case 'number unit number unit':
      return (first - 1) * 60 + addUp(words.slice(1));
    default:
      return NaN;
  }
};

/**
 * Minutes; null if no length was spoken; NaN if a number is something else. A length
 * is one unbroken run of words, which "room 1 for an hour" is not.
 */
export const readLength = (tokens, intent) => {
  const start = tokens.findIndex(isAmount);
  if (start === -1) {
    return null;
  }
  const words = tokens
    .slice(start, tokens.findLastIndex(isAmount) + 1)
    .filter(({ kind }) => kind !== 'more' && kind !== 'and');
  const [{ kind, value }] = words;
  if (words.length > 1 || kind === 'unit') {
    return addUp(words);
  }
  const isMinutes =
    intent === 'extend' ||
    (tokens[start - 1]?.kind === 'for' && PLAIN_MINUTES.includes(value));
  return isMinutes ? value : NaN;
};
