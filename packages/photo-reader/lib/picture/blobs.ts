/** Touching pixels in one row, from `left` up to but not including `right`. */
interface Run {
  row: number;
  left: number;
  right: number;
}

/** A patch of touching pixels. `right` and `bottom` lie just outside it. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  runs: () => Run[];
}

/** One number for each pixel. */
export interface Field {
  values: Float32Array;
  width: number;
  height: number;
}

/** Where each run starts and ends among a field's values. Gravel gives too many for an object each. */
interface Runs {
  starts: number[];
  ends: number[];
}

function findRuns({ values, width }: Field, level: number): Runs {
  const sign = Math.sign(level);
  const least = Math.abs(level);
  const starts: number[] = [];
  const ends: number[] = [];
  for (let rowEnd = width; rowEnd <= values.length; rowEnd += width) {
    for (let at = rowEnd - width; at < rowEnd; at++) {
      if (sign * (values[at] ?? 0) <= least) continue;
      starts.push(at);
      while (at < rowEnd && sign * (values[at] ?? 0) > least) at++;
      ends.push(at);
    }
  }
  return { starts, ends };
}

/** For each run, the first run of its blob. */
function linkRuns({ starts, ends }: Runs, width: number): Int32Array {
  const roots = new Int32Array(starts.length);
  const rootOf = (run: number): number => {
    let root = run;
    while (roots[root] !== root) root = roots[root] ?? 0;
    return (roots[run] = root);
  };
  for (let run = 0, first = 0; run < roots.length; run++) {
    roots[run] = run;
    const from = (starts[run] ?? 0) - width;
    const to = (ends[run] ?? 0) - width;
    while ((ends[first] ?? 0) <= from) first++;
    for (let above = first; (starts[above] ?? 0) < to; above++) {
      const one = rootOf(above);
      const other = rootOf(run);
      roots[Math.max(one, other)] = Math.min(one, other);
    }
  }
  for (let run = 0; run < roots.length; run++) rootOf(run);
  return roots;
}

/** The patches above a positive `level`, or below a negative one, topmost first. */
export function findBlobs(field: Field, level: number, leastArea = 1): Blob[] {
  const { width } = field;
  const { starts, ends } = findRuns(field, level);
  const roots = linkRuns({ starts, ends }, width);

  // The runs of a blob form a chain from its first, which 0 ends.
  const next = new Int32Array(roots.length);
  const areas = new Int32Array(roots.length);
  for (let run = roots.length - 1; run >= 0; run--) {
    const root = roots[run] ?? 0;
    areas[root] = (areas[root] ?? 0) + (ends[run] ?? 0) - (starts[run] ?? 0);
    if (run === root) continue;
    next[run] = next[root] ?? 0;
    next[root] = run;
  }
  const runsFrom = (root: number): Run[] => {
    const runs: Run[] = [];
    let run = root;
    do {
      const start = starts[run] ?? 0;
      const row = (start / width) | 0;
      const right = (ends[run] ?? 0) - row * width;
      runs.push({ row, left: start - row * width, right });
      run = next[run] ?? 0;
    } while (run > 0);
    return runs;
  };

  const blobs: Blob[] = [];
  for (let root = 0; root < roots.length; root++) {
    const area = areas[root] ?? 0;
    if (area < leastArea) continue;
    const runs = (): Run[] => runsFrom(root);
    const top = ((starts[root] ?? 0) / width) | 0;
    const blob = { left: width, right: 0, top, bottom: 0, area, runs };
    for (const { row, left, right } of runs()) {
      blob.left = Math.min(blob.left, left);
      blob.right = Math.max(blob.right, right);
      blob.bottom = row + 1;
    }
    blobs.push(blob);
  }
  return blobs;
}
