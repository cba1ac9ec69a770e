export interface Place<Item> {
  step: Item;
  /** Of its row's width. */
  share: number;
}

/**
 * Sets steps side by side in their order, each as wide as its photos need to come out about as high as its neighbours'.
 * `room` is how many of the narrowest cards a row could hold, and need not be whole.
 */
export function stepRows<Item>(
  steps: readonly Item[],
  photoCountOf: (step: Item) => number,
  room: number,
): Place<Item>[][] {
  // The first photo widens nothing, so most cards stay where they are while a draft is worked.
  const needOf = (step: Item): number =>
    Math.max(1, (photoCountOf(step) * 2) / 3);
  const needOfAll = (row: readonly Item[]): number =>
    row.reduce((sum, step) => sum + needOf(step), 0);

  const rows: Item[][] = [];
  for (const step of steps) {
    const row = rows.at(-1);
    if (row && needOfAll([...row, step]) <= room) row.push(step);
    else rows.push([step]);
  }
  return rows.map(row => {
    // Like the last line of a paragraph, the last row is not stretched.
    const whole = Math.max(
      needOfAll(row),
      row === rows.at(-1) ? Math.floor(room) : 0,
    );
    return row.map(step => ({ step, share: needOf(step) / whole }));
  });
}
