import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@sidelight/rules';
import { createI18n, languages, resources } from '../src/i18n';
import { createFormat } from '../src/i18n/format';

const SOURCE = join(__dirname, '../src');

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const placeholdersByKey = language =>
  Object.fromEntries(
    flatten(resources[language])
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [
        key,
        (text.match(/{{\w+}}/g) ?? [])
          .filter(name => name !== '{{count}}')
          .sort(),
      ]),
  );

test.each(LANGUAGES)(
  '%s has every key, with the same placeholders',
  language => {
    expect(languages[language]).toBeDefined();
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  },
);

test('every key that the source spells out exists', () => {
  const i18n = createI18n('en');
  const keys = readdirSync(SOURCE, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file => [
      ...readFileSync(join(SOURCE, file), 'utf8').matchAll(
        /\bt\(\s*'([^']+)'/g,
      ),
    ])
    .map(([, key]) => key);

  expect(keys.length).toBeGreaterThan(100);
  expect(
    keys.filter(
      key => !i18n.exists(key, { ns: Object.keys(resources.en), count: 1 }),
    ),
  ).toEqual([]);
});

test("an unknown language falls back to the tenant's, then to English", () => {
  expect(createI18n('it', 'es').t('back')).toBe('Atrás');
  expect(createI18n(null, undefined).t('back')).toBe('Back');
});

test.each([
  ['en', 'Floor 3 · 1 seat', 'Floor 0, Nord · 8 seats', '1 h 5 min'],
  ['de', 'Etage 3 · 1 Platz', 'Etage 0, Nord · 8 Plätze', '1 Std. 5 Min.'],
  ['fr', 'Étage 3 · 1 place', 'Étage 0, Nord · 8 places', '1 h 5 min'],
  ['es', 'Planta 3 · 1 plaza', 'Planta 0, Nord · 8 plazas', '1 h 5 min'],
])('%s words rooms and lengths', (language, one, many, length) => {
  const format = createFormat(createI18n(language), 'UTC');
  expect(format.roomFacts({ floor: 3, capacity: 1 })).toBe(one);
  expect(format.roomFacts({ floor: 0, zone: 'Nord', capacity: 8 })).toBe(many);
  expect(format.duration(65)).toBe(length);
});

test("times and dates are the room's, whatever the tablet's zone", () => {
  const format = createFormat(createI18n('en'), 'Asia/Kolkata');
  expect(format.time('2027-03-09T18:35Z')).toBe('00:05');
  expect(format.moment('2027-03-09T18:35Z', '2027-03-09T18:00Z')).toBe(
    '10 Mar, 00:05',
  );
});

test("a person's words are never read as a template", () => {
  const title = '{{name}} $t(back) $&';
  expect(
    createI18n('en').t('room:end.consequence', { title, name: 'Aurora' }),
  ).toContain(`“${title}”`);
});
