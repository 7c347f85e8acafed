import de from './vocabulary/de.js';
import en from './vocabulary/en.js';
import es from './vocabulary/es.js';
import fr from './vocabulary/fr.js';

// A vocabulary lists comma-separated regular expressions over simplified text.
const entries = (patterns, token) =>
  patterns.split(/,\s*/).map(pattern => ({
    matcher: new RegExp(`(?:${pattern}) `, 'y'),
    token,
  }));

const numberEntries = ({ small, tens, join }) => {
  const number = (pattern, value) =>
    entries(pattern, { kind: 'number', value });
  const smallWords = small.split(/\s+/);
  return [
    ...smallWords.flatMap((word, index) => number(word, index + 1)),
    ...tens.split(/\s+/).flatMap((ten, index) => {
      const compounds = smallWords.slice(0, 9).map(unit => join(ten, unit));
      return [ten, ...compounds].flatMap((words, units) =>
        number(words, 20 + index * 10 + units),
      );
    }),
  ];
};

const compile = ({ units, numbers, ...kinds }) => [
  ...Object.entries(kinds).flatMap(([kind, list]) => entries(list, { kind })),
  ...Object.entries(units).flatMap(([minutes, list]) =>
    entries(list, { kind: 'unit', value: Number(minutes) }),
  ),
  ...numberEntries(numbers),
  ...entries('\\d+', { kind: 'number' }),
];

const lexicons = {
  en: compile(en),
  de: compile(de),
  fr: compile(fr),
  es: compile(es),
};

/** Unaccented lower-case words, each followed by one space. */
const simplify = transcript =>
  (
    transcript
      .toLowerCase()
      .replaceAll('ß', 'ss')
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/\p{L}+|\p{N}+/gu) ?? []
  )
    .map(word => `${word} `)
    .join('');

const longestMatch = (lexicon, text, from) => {
  let best = null;
  for (const { matcher, token } of lexicon) {
    matcher.lastIndex = from;
    if (matcher.test(text) && matcher.lastIndex > (best?.end ?? from)) {
      best = { token, end: matcher.lastIndex };
    }
  }
  return best;
};

/** The transcript as `{ kind, value }` tokens, or null if a word is not in the vocabulary. */
export const tokenise = (transcript, language) => {
  const text = simplify(transcript);
  const tokens = [];
  for (let from = 0; from < text.length; ) {
    const match = longestMatch(lexicons[language], text, from);
    if (!match) {
      return null;
    }
    tokens.push({ value: Number(text.slice(from, match.end)), ...match.token });
    from = match.end;
  }
  return tokens;
};
