// A column is { field, headings, required?, read(text) }. The first heading is
// its name in messages; `read` answers { value } or { expected }.
import { MAX_LENGTH, RANGE } from '@sidelight/rules';

const DAMAGED = /[\uFFFD\p{Cc}]/u;
const FORMULA_ERROR = /^(#(N\/A|NV|[\p{Lu}/0]+[!?])|(Err|Fehler):\d{3})$/u;

// Spreadsheets turn room numbers such as 3.10 and 3-10 into dates.
const ENGLISH_MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const GERMAN_MONTH = '(Jan|Feb|Mrz|Mär|Apr|Mai|Jun|Jul|Aug|Sep|Okt|Nov|Dez)';
const DATES = [
  new RegExp(`^(\\d\\d?-${ENGLISH_MONTH}|${ENGLISH_MONTH}-\\d\\d)$`),
  new RegExp(`^(\\d\\d\\. ${GERMAN_MONTH}|${GERMAN_MONTH} \\d\\d)$`),
  /^\d\d?[./]\d\d?[./]20\d\d$/,
];

export const text = max => cell => {
  if (DAMAGED.test(cell)) {
    return { expected: 'typed again, as a character in it is damaged' };
  }
  if (FORMULA_ERROR.test(cell)) {
    return { expected: "text, not a formula's error" };
  }
  if (DATES.some(date => date.test(cell))) {
    return {
      expected: 'text, not a date. Format the column as text and type it again',
    };
  }
  return [...cell].length > max
    ? { expected: `${max} characters or fewer` }
    : { value: cell };
};

// 8,00 is 8 and 1.200 is 1200. But 1.000 is whole either way, so it is refused.
const THOUSANDS = /^([1-9]\d?)(?:[ '’]|[.,](?!000))(\d{3})$/;
const WHOLE_NUMBER = /^([+-]?\d+)(?:[.,]00?)?$/;

export const wholeNumber =
  ({ minimum, maximum }) =>
  cell => {
    const plain = cell
      .normalize('NFKC')
      .replace(/^[−–]/, '-')
      .replace(THOUSANDS, '$1$2');
    const value = Number(WHOLE_NUMBER.exec(plain)?.[1]);
    return value >= minimum && value <= maximum
      ? { value }
      : {
          expected: `a whole number from ${minimum} to ${maximum}, in digits only`,
        };
  };

// Spreadsheets write TRUE and FALSE in the language of whoever saved them.
const YES = /^(yes|y|true|1|x|on|ja|wahr|oui|vrai|s[ií]|verdadero)$/i;
const NO = /^(no|n|false|0|off|nein|falsch|non|faux|falso)$/i;

export const yesOrNo = cell =>
  YES.test(cell) || NO.test(cell)
    ? { value: YES.test(cell) }
    : { expected: 'yes or no' };

/** Name, site, floor and zone. `nouns` are what the thing may be called. */
export const placeColumns = (...nouns) => [
  {
    field: 'name',
    headings: [
      'Name',
      ...nouns.map(noun => `${noun} name`),
      'Display name',
      ...nouns,
    ],
    required: true,
    read: text(MAX_LENGTH.name),
  },
  {
    field: 'site',
    headings: ['Site', 'Site name', 'Standort'],
    read: text(MAX_LENGTH.name),
  },
  {
    field: 'floor',
    headings: ['Floor', 'Level', 'Etage', 'Stockwerk'],
    required: true,
    read: wholeNumber(RANGE.floor),
  },
  { field: 'zone', headings: ['Zone', 'Wing'], read: text(MAX_LENGTH.zone) },
];
