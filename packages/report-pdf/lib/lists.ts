export type Group<Item> = [Item, ...Item[]];

/** Cuts a list into groups of neighbours. Each item joins the group before it if `joins` says so. */
export function groupNeighbours<Item>(
  items: Iterable<Item>,
  joins: (item: Item, group: Group<Item>) => boolean,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && joins(item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

export function inGroupsOf<Item>(
  size: number,
  items: Iterable<Item>,
): Group<Item>[] {
  return groupNeighbours(items, (_item, group) => group.length < size);
}

export function sumOf<Item>(
  items: readonly Item[],
  amount: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}
