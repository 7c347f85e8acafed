import { isUtf8 } from 'node:buffer';
import { IMPORT_LIMITS } from '@sidelight/rules';
import Papa from 'papaparse';
import { Problem, invalid } from '../platform/problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 20;
const MAX_COLUMNS = 200;

/** Text as it looks on screen: no invisible characters, single spaces. */
export const tidy = cell =>
  cell
    .replace(/[\u00AD\u200B\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

const spelling = heading =>
  heading
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\d#]/gu, '');

const quoted = columns =>
  new Intl.ListFormat('en-GB').format(
    columns.map(({ headings }) => `"${headings[0]}"`),
  );

/** For each column, the cells that bear the best of its headings. */
const matchHeadings = (cells, columns) => {
  const found = cells.slice(0, MAX_COLUMNS).map(spelling);
  return columns.map(column => {
    const best = column.headings.map(spelling).find(one => found.includes(one));
    return {
      ...column,
      at: found.indexOf(best),
      isRepeated: found.indexOf(best) !== found.lastIndexOf(best),
    };
  });
};

// A title above the table misleads a guess from the shape of the first rows, so
// the delimiter is the one that yields the headings.
const findHeadings = (csv, columns) =>
  DELIMITERS.flatMap(delimiter =>
    Papa.parse(csv, { delimiter, preview: ROWS_ABOVE_HEADINGS + 1 }).data.map(
      (cells, index) => {
        const matches = matchHeadings(cells, columns);
        return {
          delimiter,
          index,
          headings: cells.slice(0, MAX_COLUMNS).map(tidy),
          present: matches.filter(({ at }) => at >= 0),
          missing: matches.filter(({ at, required }) => required && at < 0),
        };
      },
    ),
  ).sort((a, b) => a.missing.length - b.missing.length)[0];

const parseRows = (csv, { delimiter, index, headings, present }) => {
  const rows = [];
  let row = 0;
  const step = ({ data, errors }) => {
    row += 1;
    if (errors.length > 0) {
      throw invalid(
        `Row ${row} has a stray quotation mark. Remove it, or save the file again from a spreadsheet.`,
      );
    }
    const cells = data.map(cell => cell && tidy(cell));
    const isHeadings = present.every(({ at }) => cells[at] === headings[at]);
    if (row > index && !isHeadings && cells.some(Boolean)) {
      rows.push({
        row,
        cells: Object.fromEntries(
          present.map(({ field, at }) => [field, cells[at]]),
        ),
        overflows: cells.slice(headings.length).some(Boolean),
      });
    }
    if (rows.length > IMPORT_LIMITS.rows) {
      throw new Problem(
        413,
        'too_large',
        `The file has more than ${IMPORT_LIMITS.rows} rows. Split it and import each part.`,
      );
    }
  };
  Papa.parse(csv, { delimiter, step });
  return rows;
};

/**
 * The rows under a CSV file's headings, numbered as a spreadsheet shows them,
 * with their cells by field. Throws if the file as a whole cannot be read.
 */
export const readTable = (bytes, columns) => {
  // UTF-16 without a byte-order mark can pass for UTF-8, but for its zeros.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw invalid(
      'The file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" and try again.',
    );
  }
  const csv = bytes.toString().replace(/\r\n?/g, '\n');
  if (!csv.trim()) {
    throw invalid('The file is empty.');
  }

  const table = findHeadings(csv, columns);
  if (table.missing.length > 0) {
    throw invalid(
      `The file needs a row of headings that includes ${quoted(
        table.missing,
      )}.`,
    );
  }
  const repeated = table.present.filter(({ isRepeated }) => isRepeated);
  if (repeated.length > 0) {
    throw invalid(`More than one column is headed ${quoted(repeated)}.`);
  }

  const rows = parseRows(csv, table);
  if (rows.length === 0) {
    throw invalid('The file has headings but no rows under them.');
  }
  return {
    rows,
    ignoredColumns: table.headings.filter(
      (heading, at) => heading && !table.present.some(one => one.at === at),
    ),
  };
};
