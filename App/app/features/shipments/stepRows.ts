// Where there is room, a shipment's steps stand side by side in their order, each as wide as its photos deserve.

export interface Place<Item> {
  step: Item;
  /** Counted from 1. */
  position: number;
  /** How many columns it takes. */
  span: number;
}

/** The first photo widens nothing, so most cards stay where they are while a draft is worked. */
function spanOf(photoCount: number): number {
  return Math.max(1, Math.ceil((photoCount * 2) / 3));
}

/** Columns that a row has left over go, one by one, to the step whose photos are the most crowded. */
export function stepRows<Item>(
  steps: readonly Item[],
  photoCountOf: (step: Item) => number,
  columns: number,
): Place<Item>[][] {
  const roomIn = (row: readonly Place<Item>[]): number =>
    row.reduce((room, { span }) => room - span, columns);
  const crowding = ({ step, span }: Place<Item>): number =>
    photoCountOf(step) / span;

  const rows: Place<Item>[][] = [];
  steps.forEach((step, index) => {
    const wanted = spanOf(photoCountOf(step));
    const position = index + 1;
    const row = rows.at(-1);
    // It may take a second line of photos rather than leave a gap.
    if (row && roomIn(row) * 2 >= wanted)
      row.push({ step, position, span: Math.min(wanted, roomIn(row)) });
    else rows.push([{ step, position, span: Math.min(wanted, columns) }]);
  });

  for (const row of rows.slice(0, -1))
    while (roomIn(row) > 0)
      row.reduce((most, each) =>
        crowding(each) > crowding(most) ? each : most,
      ).span++;
  return rows;
}
