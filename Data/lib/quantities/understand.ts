import { i18n } from '../language/i18n';
import type { Quantity } from '../model/quantity';
import { toEnteredLine } from '../text';
import { namesUnit, unitSymbol } from './units';

type Unit = string | null | undefined;

const PLAIN = /^[+-]?(\d+|\d*[.,]\d+)$/;
// 1,250.5 or 1.250,5 or 1 250: the decimal mark must differ from the one between the thousands.
const GROUPED = /^[+-]?\d{1,3}([ ,.'])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;
// 28.310 or 28,310. Nobody writes thousands after a zero, as in 0.500.
const EITHER_WAY = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** JavaScript's numbers hold no more exactly. */
export const MOST_DIGITS = 15;

/** The form in which a number is stored. It stays text, so 007 stays 007. */
export function normaliseNumberText(text: string): string {
  // Word processors and phone keyboards put in their own dashes and apostrophes.
  return toEnteredLine(text.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replaceAll('\u2019', "'")
    .replace(/^([+-]) +/, '$1');
}

/** The number in a text and whatever follows it, or null if it does not start with a well-formed number. */
export function splitNumberText(
  text: string,
): { figures: string; suffix: string } | null {
  const line = normaliseNumberText(text);
  const figures = /^[+-]?[\d ,.']*/.exec(line)?.[0].trimEnd() ?? '';
  return PLAIN.test(figures) || GROUPED.test(figures)
    ? { figures, suffix: line.slice(figures.length).trim() }
    : null;
}

function amountsOf(figures: string, unit: string | null): number[] {
  const toAmount = (plain: string): number =>
    // Adding zero turns -0, which JSON cannot hold, into 0.
    Number(plain.replace(',', '.')) + 0;
  const ungrouped = figures.replaceAll(GROUPED.exec(figures)?.[1] ?? ' ', '');
  if (!EITHER_WAY.test(figures))
    return [toAmount(PLAIN.test(figures) ? figures : ungrouped)];
  const both = [toAmount(figures), toAmount(ungrouped)];
  return unit === 'kg' || unit === 'lb' ? both.reverse() : both;
}

/**
 * All that a text can mean on a tag with this unit, the likelier first. `28.310` has two meanings. What is no number,
 * or names another unit, has none.
 */
export function meaningsOf(text: string, tagUnit: Unit): Quantity[] {
  const unit = unitSymbol(tagUnit);
  const parts = splitNumberText(text);
  if (!parts || parts.figures.replace(/\D/g, '').length > MOST_DIGITS)
    return [];
  if (parts.suffix && !namesUnit(parts.suffix, unit)) return [];
  return amountsOf(parts.figures, unit).map(amount => ({ amount, unit }));
}

/** What a text means unless somebody says otherwise. */
export function understand(text: string, unit: Unit): Quantity | null {
  return meaningsOf(text, unit)[0] ?? null;
}

const UNGROUPED = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: MOST_DIGITS,
});

/** Figures with one meaning in every country: no thousands are marked, and three decimals get a fourth. */
export function writeAmount(amount: number): string {
  const figures = UNGROUPED.format(amount);
  return EITHER_WAY.test(figures) ? `${figures}0` : figures;
}

/** For people: the same figures with their language's decimal mark. Typed in again, they mean the same. */
export function showAmount(amount: number): string {
  return writeAmount(amount).replace('.', () => i18n.number(0.5).charAt(1));
}

/** "28310 kg", and in Polish "-18,5 °C". */
export function showQuantity({ amount, unit }: Quantity): string {
  return unit ? `${showAmount(amount)} ${unit}` : showAmount(amount);
}

/** The same in every language, for what is stored, compared or sent. */
export function writeQuantity({ amount, unit }: Quantity): string {
  return unit ? `${writeAmount(amount)} ${unit}` : writeAmount(amount);
}

/**
 * A tag's value with its meaning written out, so that two differ whenever their quantities do. A number without a unit
 * may be a code such as 007, and stays as typed unless its author chose the other meaning.
 */
export function statedValue(
  { value, quantity }: { value: string; quantity?: Quantity },
  write = writeQuantity,
): string {
  const isAsTyped =
    !quantity ||
    (!quantity.unit && understand(value, null)?.amount === quantity.amount);
  return isAsTyped ? value : write(quantity);
}
