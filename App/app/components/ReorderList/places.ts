/** The list with one entry taken out and put back at another place. */
export function moved<Item>(
  list: readonly Item[],
  from: number,
  to: number,
): Item[] {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

export interface Drag {
  from: number;
  /** Where the row would land if it were dropped now. */
  to: number;
  /** How far each row stands from its own place. */
  shifts: number[];
}

const sum = (numbers: readonly number[]): number =>
  numbers.reduce((total, number) => total + number, 0);

/** How rows of these heights make way for one that is dragged. Each gives way once it is half covered. */
export function dragBy(
  heights: readonly number[],
  from: number,
  distance: number,
): Drag {
  const direction = distance < 0 ? -1 : 1;
  const ahead =
    direction < 0 ? heights.slice(0, from).reverse() : heights.slice(from + 1);
  const reach = Math.min(Math.abs(distance), sum(ahead));

  const shifts = heights.map(() => 0);
  shifts[from] = direction * reach;
  let to = from;
  let passed = 0;
  for (const height of ahead) {
    if (reach <= passed + height / 2) break;
    passed += height;
    to += direction;
    shifts[to] = -direction * (heights[from] ?? 0);
  }
  return { from, to, shifts };
}
