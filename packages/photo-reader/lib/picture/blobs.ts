/** Touching pixels in one row, from `left` up to but not including `right`. */
interface Run {
  row: number;
  left: number;
  right: number;
  /** An earlier run of the same blob. */
  parent: Run | null;
  blob: Blob | null;
}

/** A patch of touching pixels. `right` and `bottom` lie just outside it. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  runs: Run[];
}

/** One number for each pixel. */
export interface Field {
  values: Float32Array;
  width: number;
  height: number;
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function runsInRow(
  { values, width }: Field,
  row: number,
  level: number,
): Run[] {
  const sign = Math.sign(level);
  const least = Math.abs(level);
  const start = row * width;
  const runs: Run[] = [];
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && sign * (values[start + x] ?? 0) > least) x++;
    if (x > left) runs.push({ row, left, right: x, parent: null, blob: null });
  }
  return runs;
}

function linkRows(upper: Run[], lower: Run[]): void {
  for (let above = 0, below = 0; ;) {
    const one = upper[above];
    const other = lower[below];
    if (!one || !other) return;
    if (one.left < other.right && other.left < one.right) {
      const kept = rootOf(one);
      const merged = rootOf(other);
      if (kept !== merged) merged.parent = kept;
    }
    if (one.right < other.right) above++;
    else below++;
  }
}

/** The patches above a positive `level`, or below a negative one, topmost first. */
export function findBlobs(field: Field, level: number): Blob[] {
  const rows: Run[][] = [];
  for (let row = 0; row < field.height; row++) {
    const runs = runsInRow(field, row, level);
    linkRows(rows.at(-1) ?? [], runs);
    rows.push(runs);
  }

  const blobs: Blob[] = [];
  for (const runs of rows) {
    for (const run of runs) {
      const { row, left, right } = run;
      const root = rootOf(run);
      if (!root.blob) {
        root.blob = { left, right, top: row, bottom: row, area: 0, runs: [] };
        blobs.push(root.blob);
      }
      const { blob } = root;
      blob.left = Math.min(blob.left, left);
      blob.right = Math.max(blob.right, right);
      blob.bottom = row + 1;
      blob.area += right - left;
      blob.runs.push(run);
    }
  }
  return blobs;
}
