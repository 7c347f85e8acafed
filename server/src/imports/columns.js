// A column is { field, headings, required?, read(text) }. The first heading is
// its name in messages; `read` answers { value } or { expected }.
import { MAX_LENGTH, RANGE } from '@sidelight/rules';

const DAMAGED = /[\uFFFD\p{Cc}]/u;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

export const text = max => cell => {
  if (DAMAGED.test(cell)) {
    return { expected: 'typed again, as a character in it is damaged' };
  }
  if (FORMULA_ERROR.test(cell)) {
    return { expected: "text, not a formula's error" };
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
