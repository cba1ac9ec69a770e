import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random choices that repeat for the same seed. */
export interface Chance {
  between(low: number, high: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function createChance(seed: number): Chance {
  const generator = mersenne(seed);
  const between = (low: number, high: number): number =>
    low + uniformFloat64(generator) * (high - low);
  return {
    between,
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(between(0, items.length))] as Item,
  };
}
