/**
 * Makes a function that groups items by key, and hands back the same array as last time for each group
 * that has not changed. One new photo then redraws one shipment, however many others wait.
 */
export function groupStably<Item>(
  keyOf: (item: Item) => string,
): (items: Iterable<Item>) => Map<string, Item[]> {
  let previous = new Map<string, Item[]>();
  return items => {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
      const group = groups.get(keyOf(item));
      if (group) group.push(item);
      else groups.set(keyOf(item), [item]);
    }
    for (const [key, group] of groups) {
      const old = previous.get(key);
      if (
        old?.length === group.length &&
        old.every((item, index) => item === group[index])
      )
        groups.set(key, old);
    }
    previous = groups;
    return groups;
  };
}
