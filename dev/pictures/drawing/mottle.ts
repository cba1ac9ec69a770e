import { createChance } from './chance';

const SIDE = 1024;

function smoothStep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise, coarse and fine together, that tiles without a seam. */
function makeTile(): Float32Array {
  const chance = createChance(1);
  const tile = new Float32Array(SIDE * SIDE);
  for (const cell of [128, 32, 8, 2]) {
    const count = SIDE / cell;
    const knots = Float32Array.from({ length: count * count }, () =>
      chance.between(-0.4, 0.4),
    );
    const knot = (column: number, row: number): number =>
      knots[(row % count) * count + (column % count)] ?? 0;
    for (let y = 0; y < SIDE; y++) {
      const row = Math.floor(y / cell);
      const down = smoothStep(y / cell - row);
      for (let x = 0; x < SIDE; x++) {
        const column = Math.floor(x / cell);
        const across = smoothStep(x / cell - column);
        const upper =
          knot(column, row) * (1 - across) + knot(column + 1, row) * across;
        const lower =
          knot(column, row + 1) * (1 - across) +
          knot(column + 1, row + 1) * across;
        tile[y * SIDE + x] =
          (tile[y * SIDE + x] ?? 0) + upper * (1 - down) + lower * down;
      }
    }
  }
  return tile;
}

let tile: Float32Array | undefined;

/** The unevenness of a real surface at a pixel, from about -1 to 1. */
export function mottleAt(x: number, y: number): number {
  tile ??= makeTile();
  return tile[(y & (SIDE - 1)) * SIDE + (x & (SIDE - 1))] ?? 0;
}
