import fc from 'fast-check';

// BAD_INPUT_SEED=2 BAD_INPUT_SCALE=20 makes another, longer run.
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);

/** The same values on every run for one `label`, and others for the next. */
export const draw = (arbitrary, count, label) =>
  fc.sample(arbitrary, {
    seed: fc.hash(`${SEED} ${label}`),
    numRuns: count * SCALE,
  });

// prettier-ignore
const AWKWARD_TEXT = [
  '', ' ', '\0', 'a\0b', '\ud800', '\udc00\ud800', '\u202e', '\ufeff', '\u200b', '\u0085',
  'a\r\nSet-Cookie: a=b', "'); --", '"', '\\', '%', '%00', '%ff', '_', '{a,b}', '$1', '=1+1',
  '<b>', '<!DOCTYPE a><a/>', '__proto__', 'constructor', 'null', 'NaN', '1e999', '-0', '{}',
  '[]', '.', '..', '//', 'İß', '👩‍👩‍👧', '+01:00', 'Etc/GMT-14', 'Factory',
];

// prettier-ignore
const BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['2000-01-01', '2199-12-31', '2027-02-29', '2027-13-01', '0000-00-00', '9999-12-31'],
  'date-time': [
    '2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '2027-02-30T09:00:00Z',
    '2027-03-10T24:00:00Z', '2027-06-30T23:59:60Z', '2027-03-10T09:00:00+99:99',
    '2027-03-10T09:00:00.0001Z', '2027-03-10T09:00:00', '+275760-09-13T00:00:00Z',
  ],
};

export const anyText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...Object.values(BY_FORMAT).flat()),
);

export const anyJson = fc.oneof(anyText, fc.jsonValue({ maxDepth: 2 }));

export const anyBytes = fc.uint8Array({ minLength: 1 }).map(Buffer.from);

const anyCursor = fc
  .array(anyText, { minLength: 1, maxLength: 3 })
  .map(keys => Buffer.from(keys.join('\0')).toString('base64url'));

/** Values at a field's edges, which the server may take or refuse. */
export const oddValues = ({ schema, path }, usual) => {
  const { minimum, maximum, maxLength, maxItems, format } = schema;
  const longest = letter => letter.repeat(Math.min(maxLength, 5000));
  const edges = [
    ...[null, undefined, minimum ?? true, maximum ?? false],
    ...(BY_FORMAT[format] ?? schema.enum ?? []),
    ...(maxLength ? ['🎉', '\u0001', 'a'].map(longest) : []),
    ...(maxItems && usual ? [[], Array(maxItems).fill(usual[0])] : []),
  ];
  const start = typeof usual === 'string' ? usual : '';
  return fc.oneof(
    fc.constantFrom(start.toUpperCase(), ...edges),
    path.at(-1) === 'cursor' ? anyCursor : anyText.map(end => start + end),
    anyJson,
  );
};

/** Values that a field's schema rules out, which the server must refuse. */
export const wrongValues = ({ schema, path: [part] }, usual) => {
  const { type, minimum, maximum, maxLength, maxItems, format } = schema;
  const types = [type].flat();
  // Outside a JSON body every value is text.
  const ofOtherTypes = Object.entries(
    part === 'body' ? { string: '1', number: 0.5, array: [], null: null } : {},
  ).flatMap(([name, value]) => (types.includes(name) ? [] : [value]));
  return [
    ...ofOtherTypes,
    ...(format || schema.enum || !types.includes('string') ? ['wrong'] : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(maxLength ? ['a'.repeat(maxLength + 1)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(usual?.[0])] : []),
  ];
};
