import type { Quantity } from '../model/quantity';

interface KnownUnit {
  symbol: string;
  spellings: RegExp;
  measures: 'mass' | 'temperature';
  /** `(amount - zero) * size` is in kilograms or degrees Celsius. */
  size: number;
  zero: number;
}

const MASS = { measures: 'mass', zero: 0 } as const;

// Keyboards without a degree sign offer º or ˚, which Unicode folds to "o" and to a combining ring.
const KNOWN_UNITS: readonly KnownUnit[] = [
  { ...MASS, symbol: 'kg', spellings: /^(kg|kilo|kilogram)s?$/, size: 1 },
  { ...MASS, symbol: 'lb', spellings: /^(lb|pound)s?$/, size: 0.45359237 },
  { ...MASS, symbol: 't', spellings: /^(t|tonnes?)$/, size: 1000 },
  {
    symbol: '°C',
    spellings: /^(°|o|\u030a|deg)?c(elsius)?$/,
    measures: 'temperature',
    size: 1,
    zero: 0,
  },
  {
    symbol: '°F',
    spellings: /^(°|o|\u030a|deg)?f(ahrenheit)?$/,
    measures: 'temperature',
    size: 5 / 9,
    zero: 32,
  },
];

function fold(unit: string): string {
  return unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\.$/g, '');
}

function knownUnit(unit: string | null): KnownUnit | undefined {
  const folded = fold(unit ?? '');
  return KNOWN_UNITS.find(({ spellings }) => spellings.test(folded));
}

/** "KGS" gives kg. Any other unit, such as "pallets", stays as the admin wrote it. */
export function unitSymbol(unit: string | null | undefined): string | null {
  return unit ? (knownUnit(unit)?.symbol ?? unit) : null;
}

function isSameUnit(a: string | null, b: string | null): boolean {
  return fold(unitSymbol(a) ?? '') === fold(unitSymbol(b) ?? '');
}

/** Whether what follows a number stands for this unit. A degree sign alone does for either scale. */
export function namesUnit(suffix: string, unit: string | null): boolean {
  return (
    isSameUnit(suffix, unit) ||
    (suffix === '°' && knownUnit(unit)?.measures === 'temperature')
  );
}

/** The quantity's amount in another unit, or null if the two do not measure the same thing. */
export function amountIn(
  quantity: Quantity,
  unit: string | null,
): number | null {
  if (isSameUnit(quantity.unit, unit)) return quantity.amount;
  const [from, to] = [knownUnit(quantity.unit), knownUnit(unit)];
  if (!from || from.measures !== to?.measures) return null;
  const amount =
    ((quantity.amount - from.zero) * from.size) / to.size + to.zero;
  // Binary fractions would otherwise put 28.31 t a hair away from 28310 kg.
  return Number(amount.toFixed(6));
}

export function measureAlike(
  a: string | undefined,
  b: string | undefined,
): boolean {
  return amountIn({ amount: 0, unit: a ?? null }, b ?? null) !== null;
}
