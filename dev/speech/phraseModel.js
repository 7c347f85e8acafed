const LENGTHS = [
  'fifteen minutes',
  'thirty minutes',
  'forty five minutes',
  'sixty minutes',
  'half an hour',
  'an hour',
  'one hour',
];

const each = (openings, endings) =>
  openings.flatMap(opening => endings.map(ending => `${opening} ${ending}`));

const PHRASES = [
  ...each(['book for', 'book this room for', 'book the room for'], LENGTHS),
  ...each(
    ['extend by', 'extend the meeting by'],
    ['fifteen minutes', 'thirty minutes', 'half an hour'],
  ),
  ...each(['book'], ['this room', 'the room']),
  ...each(['check'], ['in', 'me in', 'us in']),
  ...each(['end', 'extend'], ['the meeting', 'this meeting']),
  ...each(['find'], ['a room', 'a free room', 'another room']),
];

const PHRASE_LOG_PROBABILITY = -2.3;
const SOUND_LOG_PROBABILITY = -3;

/**
 * A dictionary and a unigram model in which each whole phrase is one word. Single
 * sounds are words too, so that other speech is not forced into a phrase.
 */
export const buildPhraseModel = pronunciations => {
  const sounds = new Map(
    pronunciations.split('\n').map(line => {
      const [word, ...phonemes] = line.split(' ');
      return [word, phonemes];
    }),
  );
  const words = [
    ...PHRASES.map(phrase => ({
      name: phrase.replaceAll(' ', '_'),
      phonemes: phrase.split(' ').flatMap(word => sounds.get(word)),
      weight: PHRASE_LOG_PROBABILITY,
    })),
    ...[...new Set([...sounds.values()].flat())].map(phoneme => ({
      name: phoneme,
      phonemes: [phoneme],
      weight: SOUND_LOG_PROBABILITY,
    })),
  ];
  return {
    dictionary: words
      .map(({ name, phonemes }) => `${name} ${phonemes.join(' ')}\n`)
      .join(''),
    languageModel: [
      '\\data\\',
      `ngram 1=${words.length + 2}\n`,
      '\\1-grams:',
      '-99 <s>',
      '-1 </s>',
      ...words.map(({ name, weight }) => `${weight} ${name}`),
      '\n\\end\\\n',
    ].join('\n'),
  };
};

/** A stray sound beside a phrase is breath; a run of them is words it does not know. */
export const toTranscript = output =>
  output
    .replace(/([A-Z]+\s+){3,}/g, '(unclear) ')
    .replace(/[A-Z]+\s+/g, '')
    .replaceAll('_', ' ')
    .trim();
