// A column is { field, headings, required?, read(text) }. The first heading is
// its name in messages; `read` answers { value } or { expected }.
import { MAX_LENGTH, RANGE } from '@sidelight/rules';

export const text = max => cell => {
  if (cell.includes('\uFFFD')) {
    return { expected: 'typed again, as a character was lost in saving' };
  }
  return [...cell].length > max
    ? { expected: `${max} characters or fewer` }
    : { value: cell };
};

// 8.0 and 8,00 are 8. But 1.000 is one or a thousand, so it is not guessed.
const WHOLE_NUMBER = /^([+-]?\d+)(?:[.,]00?)?$/;

export const wholeNumber =
  ({ minimum, maximum }) =>
  cell => {
    const digits = WHOLE_NUMBER.exec(cell.replace(/^[−–]/, '-'))?.[1];
    const value = Number(digits) + 0;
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

/** Name, site, floor and zone: what every `thing` in a site has. */
export const placeColumns = thing => [
  {
    field: 'name',
    headings: ['Name', `${thing} name`, 'Display name', thing],
    required: true,
    read: text(MAX_LENGTH.name),
  },
  {
    field: 'site',
    headings: ['Site', 'Site name'],
    read: text(MAX_LENGTH.name),
  },
  {
    field: 'floor',
    headings: ['Floor', 'Level'],
    required: true,
    read: wholeNumber(RANGE.floor),
  },
  { field: 'zone', headings: ['Zone', 'Wing'], read: text(MAX_LENGTH.zone) },
];
