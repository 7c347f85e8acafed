import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@sidelight/rules';
import fc from 'fast-check';
import { COMMANDS, readIntent } from '../../src/voice/intent/readIntent.js';

const load = file =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .trim()
    .split('\n\n')
    .slice(1)
    .flatMap(section => {
      const [heading, ...lines] = section.split('\n');
      const [language, intent] = heading.slice(1, -1).split(' ');
      return lines.map(line => {
        const [text, minutes] = line.split(' = ');
        const durationMin = minutes ? Number(minutes) : null;
        return { language, text, intent, durationMin };
      });
    });
const phrases = load('phrases.txt');
const commands = phrases.filter(({ intent }) => intent !== 'unknown');
const unknown = { intent: 'unknown', durationMin: null };
const read = ({ language, text }) => ({
  language,
  text,
  ...readIntent(text, language),
});
const seeded = { seed: 11, numRuns: 1000 };

describe.each(LANGUAGES)('%s', language => {
  test('the phrases that the kiosk suggests are understood', () => {
    const file = `../../../src/i18n/locales/${language}/voice.json`;
    const { examples } = JSON.parse(
      readFileSync(new URL(file, import.meta.url)),
    );
    expect(
      COMMANDS.map(name => readIntent(examples[name], language).intent),
    ).toEqual(COMMANDS);
  });

  test.each([...COMMANDS, 'unknown'])('%s', intent => {
    const expected = phrases.filter(
      phrase => phrase.language === language && phrase.intent === intent,
    );
    expect(expected.length).toBeGreaterThan(4);
    expect(expected.map(read)).toEqual(expected);
  });
});

test('held-out phrases are never misread, and three commands in four are understood', () => {
  const heldOut = load('heldOutPhrases.txt');
  const understood = heldOut.filter(
    ({ text, language }) => readIntent(text, language).intent !== 'unknown',
  );
  expect(understood.map(read)).toEqual(understood);
  expect(understood.length).toBeGreaterThanOrEqual(
    0.75 * heldOut.filter(({ intent }) => intent !== 'unknown').length,
  );
});

test('a negation or another day, anywhere in a command, makes it unknown', () => {
  const spoilers = {
    en: [
      'not',
      "don't",
      'no',
      'never',
      "can't",
      'cannot',
      'tomorrow',
      'Friday',
    ],
    de: ['nicht', 'kein', 'keinen', 'nein', 'nie', 'morgen', 'später'],
    fr: ['ne', 'pas', 'non', 'jamais', 'aucune', 'demain', 'lundi'],
    es: ['no', 'nunca', 'ni', 'tampoco', 'ninguna', 'mañana', 'luego'],
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...commands),
      fc.nat(),
      fc.nat(),
      ({ language, text }, place, choice) => {
        const words = text.split(' ');
        const spoiler = spoilers[language][choice % spoilers[language].length];
        words.splice(place % (words.length + 1), 0, spoiler);
        expect(readIntent(words.join(' '), language)).toEqual(unknown);
      },
    ),
    seeded,
  );
});

test('generated noise is unknown', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.lorem(), fc.json()),
      fc.constantFrom(...LANGUAGES),
      (text, language) => expect(readIntent(text, language)).toEqual(unknown),
    ),
    seeded,
  );
});

test('shuffled command words never give a length that is not whole minutes', () => {
  const jumble = fc.constantFrom(...LANGUAGES).chain(language => {
    const words = commands
      .filter(phrase => phrase.language === language)
      .flatMap(({ text }) => text.split(' '));
    const word = fc.oneof(fc.constantFrom(...words), fc.nat(99), fc.double());
    return fc.tuple(fc.constant(language), fc.array(word, { maxLength: 4 }));
  });
  fc.assert(
    fc.property(jumble, ([language, words]) => {
      const verb = language === 'de' ? 'buche' : 'reserve';
      const { durationMin } = readIntent([verb, ...words].join(' '), language);
      expect(String(durationMin)).toMatch(/^(null|[1-9]\d{0,2})$/);
    }),
    seeded,
  );
});
