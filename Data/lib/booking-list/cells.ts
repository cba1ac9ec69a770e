import { i18n } from '../language/i18n';
import type { NumberField } from '../numbers';
import { LIST_FIELDS } from './fields';

/** Stands for a workbook's formula that no spreadsheet has calculated. */
export const UNCALCULATED = '#FORMULA';

/** An apostrophe that only keeps a spreadsheet from taking the cell for a formula or a number. */
const GUARDED = /^'+[\d#=+\-@＝＋－＠]/;
/** How other programs keep leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const EXPONENT = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|#{2,})$/;
/** A number or date, other than the short whole numbers that a spreadsheet shows as they are. */
const REWRITTEN = /^(?![1-9]\d{0,10}$)\d[\d .,:/E+%-]*$/i;
const NOT_YET_KNOWN =
  /^(\p{Pd}{1,3}|\?+|n[/.]?a\.?|t\.?b\.?[acdn]\.?|to be (advised|confirmed)|pending|unknown|none|nil|null)$/iu;
/** Matches a cell with two numbers. Normalising removes spaces, and would join them into one that looks valid. */
const TWO_NUMBERS = /[\r\n]|\S{6}\s+\S{6}|\d{5}\s+\d{5}/;
/** Matches a cell with a word in it, which normalising would join to the number, or turn into a number by itself. */
const REMARK = /(^|\s)([A-Z]*[a-z][A-Za-z]*|TB[ACDN])(\s|$)/;
/** A range of two numbers, or a date, which a spreadsheet may have made of a number. */
const DASH_MATTERS =
  /\d{5}\s*\p{Pd}\s*[a-z]*\d{5}|^\d{4}-\d\d-\d\d$|^\d\d?-[a-z]{3}\b/iu;

export function isBlank(cell: string): boolean {
  return cell === '' || NOT_YET_KNOWN.test(cell);
}

/** What happened to this cell in the spreadsheet, if it no longer holds its true value. */
export function cellError(label: string, cell: string): string | null {
  if (EXPONENT.test(cell))
    return i18n.t(
      '{label} was turned into scientific notation by a spreadsheet, which loses digits. Format the column as text and type the number again',
      { label },
    );
  if (cell === UNCALCULATED)
    return i18n.t(
      '{label} is a formula without a result. Open the workbook in a spreadsheet and save it again',
      { label },
    );
  return FORMULA_ERROR.test(cell)
    ? i18n.t('{label} is a spreadsheet error', { label })
    : null;
}

/** Why this is not one number, although it might pass for one once its spaces are gone. */
export function numberCellError(
  field: NumberField,
  cell: string,
): string | null {
  const label = LIST_FIELDS[field]();
  if (TWO_NUMBERS.test(cell))
    return i18n.t('{label} must be one number, on one line', { label });
  // A container number needs no check for words, since its strict format refuses them.
  if (field !== 'containerNo' && REMARK.test(cell))
    return i18n.t(
      '{label} has a word in it. Remove the word, or write it in capitals if it is part of the number',
      { label },
    );
  return null;
}

/** Carriers print a booking as HAM-100200, and a booking number holds no dash. */
export function hasStrayDash(field: NumberField, cell: string): boolean {
  return (
    field === 'bookingNo' && /\p{Pd}/u.test(cell) && !DASH_MATTERS.test(cell)
  );
}

/** The value that a cell stands for. */
export function readCell(cell: string): string {
  const value = GUARDED.test(cell)
    ? cell.slice(1)
    : cell.replace(TEXT_FORMULA, '$1');
  return value.normalize().replaceAll('\u00a0', ' ');
}

/**
 * The cell that `readCell` reads back as this value, once the CSV writer has guarded formulas.
 * With `keepDigits`, a spreadsheet cannot turn 00123 into 123 either.
 */
export function writeCell(value: string, keepDigits: boolean): string {
  const needsGuard =
    [GUARDED, EXPONENT, FORMULA_ERROR].some(kind => kind.test(value)) ||
    (keepDigits && REWRITTEN.test(value));
  return needsGuard ? `'${value}` : value;
}
