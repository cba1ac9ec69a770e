import type { Bound, Quantity } from '../model/quantity';
import { amountIn, unitSymbol } from './units';

/** Below zero if `a` is the smaller, zero if they are equal, and null if they do not measure the same thing. */
export function compareQuantities(a: Quantity, b: Quantity): number | null {
  const other = amountIn(b, a.unit);
  return other === null ? null : Math.sign(a.amount - other);
}

export const SIDES = ['min', 'max'] as const;
export type Side = (typeof SIDES)[number];

interface Range {
  unit?: string | null;
  min?: Bound | null;
  max?: Bound | null;
}

export interface RangeFault {
  side: Side;
  limit: Quantity;
  /** The tag that gave the limit, or null for a fixed one. */
  tagItemId: string | null;
}

/**
 * The limit that a quantity breaks, or null. `quantitiesOf` gives what the shipment's photos hold for another tag. Each of
 * those is a limit, so a tag that nobody has filled sets none.
 */
export function rangeFault(
  item: Range,
  quantity: Quantity,
  quantitiesOf: (tagItemId: string) => readonly Quantity[],
): RangeFault | null {
  for (const side of SIDES) {
    const bound = item[side];
    if (bound === undefined || bound === null) continue;
    const isFixed = typeof bound === 'number';
    const limits = isFixed
      ? [{ amount: bound, unit: unitSymbol(item.unit) }]
      : quantitiesOf(bound.tagItemId);
    const beyond = side === 'min' ? -1 : 1;
    const limit = limits.find(
      each => compareQuantities(quantity, each) === beyond,
    );
    if (limit)
      return { side, limit, tagItemId: isFixed ? null : bound.tagItemId };
  }
  return null;
}
