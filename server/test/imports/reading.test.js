import { IMPORT_LIMITS } from '@sidelight/rules';
import fc from 'fast-check';
import Papa from 'papaparse';
import { planImport } from '../../src/imports/planImport.js';
import { readTable, tidy } from '../../src/imports/readTable.js';
import { Problem } from '../../src/platform/problems.js';
import { roomColumns as columns } from '../../src/rooms/roomColumns.js';

const read = (file, existing = []) => {
  const table = readTable(Buffer.from(file), columns);
  const sites = [{ id: 'hq', name: 'Head office' }];
  return {
    ...table,
    ...planImport({ ...table, columns, sites, existing }),
  };
};

const HEAD = 'Name,Floor,Capacity';
const PLAIN = `${HEAD}\nZürich,-1,8\nHarbour,3,12\n`;

test.each([
  ['commas', PLAIN],
  ['semicolons', PLAIN.replaceAll(',', ';')],
  ['tabs', PLAIN.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${PLAIN}`],
  [
    'quoted cells after a byte-order mark',
    `\uFEFF${PLAIN.replace(/[^,\n]+/g, '"$&"')}`,
  ],
  ['Windows line ends', PLAIN.replaceAll('\n', '\r\n')],
  ['mixed line ends', PLAIN.replace('\n', '\r\n').replace('8\n', '8\r')],
  ['other letter case', PLAIN.replace(HEAD, 'NAME,floor,cApAcItY')],
  ['other headings', PLAIN.replace(HEAD, 'room_name,Level,Seats')],
  [
    'German headings',
    PLAIN.replace(HEAD, 'Raum,Etage,Plätze'.normalize('NFD')),
  ],
  ['spaces around cells', PLAIN.replaceAll(',', '\u00A0, ')],
  ['empty rows', `\n,,\n${PLAIN.replaceAll('\n', '\n\n , ,\n')}`],
  ['empty columns', PLAIN.replace(/.+/g, ',$&,,')],
  ['a title', `Rooms, by floor, 2027;;\n;;\n${PLAIN.replaceAll(',', ';')}`],
  ['a sep= line', `sep=;\n${PLAIN.replaceAll(',', ';')}`],
  ['repeated headings', PLAIN.replace('Harbour', `${HEAD}\nHarbour`)],
  ['formatted numbers', 'Name;Floor;Capacity\nZürich;−1;8,00\nHarbour;03;12.0'],
  ['decomposed letters', PLAIN.normalize('NFD')],
])('reads a file with %s', (_, file) => {
  expect(read(file).rows.map(row => row.values)).toEqual([
    { name: 'Zürich', floor: -1, capacity: 8, siteId: 'hq' },
    { name: 'Harbour', floor: 3, capacity: 12, siteId: 'hq' },
  ]);
});

test('reads what LibreOffice saves with German formats', () => {
  const file = `"Räume, Stand ""2027""; alle";;;;
;;;;
Name;Floor;Capacity;Check-in;"Release after
(minutes)"
"Säntis; 55"" TV, Süd";-1,00;1.200;WAHR;5
3.10;3;8,00;FALSCH;
`;
  expect(read(file).rows.map(row => Object.values(row.values))).toEqual([
    ['Säntis; 55" TV, Süd', -1, 1200, true, 5, 'hq'],
    ['3.10', 3, 8, false, 'hq'],
  ]);
});

test.each([
  ['Windows-1252', Buffer.from(PLAIN, 'latin1'), /not UTF-8/],
  ['UTF-16', Buffer.from(`\uFEFF${PLAIN}`, 'utf16le'), /not UTF-8/],
  ['UTF-16 without a mark', Buffer.from(HEAD, 'utf16le'), /not UTF-8/],
  ['nothing', '\n \n', /empty/],
  ['only headings', HEAD, /no rows/],
  ['no headings', 'Harbour,3,12', /"Name", "Floor" and "Capacity"/],
  ['a missing column', 'Name;Floor\nHarbour;3', /includes "Capacity"\./],
  ['a column twice', `${HEAD},floor\nHarbour,3,12,4`, /headed "Floor"/],
  ['an open quote', `${HEAD}\nA,1,2\n"B,1,2\nC,1,2`, /Row 3 has a stray/],
  [
    'too many rows',
    HEAD + '\nA,1,2'.repeat(IMPORT_LIMITS.rows + 1),
    /more than/,
  ],
])('refuses a file of %s', (_, file, message) => {
  expect(() => read(file)).toThrow(message);
});

test.each([
  [',3,8', 'Name is empty.'],
  ['A,3', 'Capacity is empty.'],
  ['A,ground,8', 'Floor "ground" must be a whole number from -20 to 200'],
  ['A,2.5,8', 'Floor "2.5" must be a whole number'],
  ['A,3,0', 'Capacity "0" must be a whole number from 1'],
  ['A,3,1.000', 'Capacity "1.000" must be a whole number'],
  ['A,3,8,maybe', 'Check-in "maybe" must be yes or no.'],
  ['A,3,8,,Annex', 'There is no site named "Annex".'],
  ['A,3,8,,,east', 'more cells than there are headings'],
  ['Z\uFFFDrich,3,8', 'a character in it is damaged'],
  ['\u001B[32mA,3,8', 'a character in it is damaged'],
  ...['#REF!', '#N/A', '#NV', '#ÜBERLAUF!', 'Err:502', 'Fehler:502'].map(
    name => [`${name},3,8`, "not a formula's error"],
  ),
  ...['03. Okt', 'Mrz 15', '10-Mar', 'Mar-15', '03.10.2027', '3/10/2027'].map(
    name => [`${name},3,8`, 'not a date'],
  ),
  [`${'A'.repeat(101)},3,8`, 'must be 100 characters or fewer.'],
  ['HARBOUR,3,8', 'Row 3 has the same name and site.'],
])('names the problem in %s by its row', (line, problem) => {
  const { rows } = read(
    `Title\n${HEAD},Check-in,Site\n"Harbour\n",3,8\n\n${line}`,
  );
  expect(rows).toMatchObject([
    { row: 3, outcome: 'create' },
    {
      row: 5,
      outcome: 'invalid',
      problems: [expect.stringContaining(problem)],
    },
  ]);
});

test.each(['1,200', '1.200', '1\u202F200', '1’200', '１２００'])(
  'reads %s as 1200',
  cell => {
    expect(read(`${HEAD}\nHall,0,"${cell}"`).rows[0].values.capacity).toBe(
      1200,
    );
  },
);

test.each(['3.10', '1.02.10', '3-10', '#4', 'Mar 12', 'May'])(
  'takes %s for a name',
  name => {
    expect(read(`${HEAD}\n${name},0,4`).rows[0].values.name).toBe(name);
  },
);

test('lists each unknown site once', () => {
  const rows = ['Annex', 'head OFFICE', 'ANNEX', '#REF!', 'Dock'].map(
    (site, index) => `Room ${index},1,2,${site}`,
  );
  expect(read([`${HEAD},Site`, ...rows].join('\n')).unknownSites).toEqual([
    'Annex',
    'Dock',
  ]);
});

test('a name with autocorrected punctuation is the same room', () => {
  const room = { siteId: 'hq', name: "Chef's table - rear" };
  expect(read(`${HEAD}\nChef’s table – rear,1,2`, [room]).rows).toMatchObject([
    { outcome: 'update', current: room },
  ]);
});

test('prefers the plainest heading, and lists the columns it leaves out', () => {
  expect(read(`Room,${HEAD},Notes\n3.01,Harbour,3,8,New`)).toMatchObject({
    rows: [{ name: 'Harbour' }],
    ignoredColumns: ['Room', 'Notes'],
  });
});

test('any name comes back as it was saved, whatever the delimiter', () => {
  const names = fc
    .string({ unit: fc.constantFrom(...'aÉ会😀 ,;|"\'=\\'), maxLength: 20 })
    .map(tidy)
    .filter(Boolean);
  fc.assert(
    fc.property(names, fc.constantFrom(...',;\t|'), (name, delimiter) => {
      const file = Papa.unparse([{ name, floor: 1, capacity: 2 }], {
        delimiter,
      });
      expect(read(file).rows[0].values.name).toBe(name);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any damaged file is read or refused in words', () => {
  const outcomeOf = file => {
    try {
      return read(file).counts ? 'read' : 'lost';
    } catch (error) {
      return error instanceof Problem ? 'refused' : error;
    }
  };
  fc.assert(
    fc.property(fc.nat(PLAIN.length), fc.string(), (at, junk) => {
      const file = PLAIN.slice(0, at) + junk + PLAIN.slice(at);
      expect(['read', 'refused']).toContain(outcomeOf(file));
    }),
    { seed: 1, numRuns: 500 },
  );
});
