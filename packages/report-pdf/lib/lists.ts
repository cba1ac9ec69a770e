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
