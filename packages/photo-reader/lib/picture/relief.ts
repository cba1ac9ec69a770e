import type { Field } from './blobs';
import { brightnessOf, type Tile } from './tile';

/** The surroundings of a pixel are this wide: wider than a stroke, narrower than a shadow. */
const SURROUNDINGS = 36;

/** How much lighter or darker each pixel is than its surroundings. Uneven light drops out. */
export function reliefOf(
  tile: Tile,
  across = SURROUNDINGS,
  down = across,
): Field {
  const { width, height } = tile;
  const values = brightnessOf(tile);

  // Each entry is the sum of all pixels above it and to its left.
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    for (let x = 0, rowSum = 0; x < width; x++) {
      rowSum += values[y * width + x] ?? 0;
      sums[(y + 1) * stride + x + 1] = (sums[y * stride + x + 1] ?? 0) + rowSum;
    }
  }

  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - (down >> 1));
    const bottom = Math.min(height, y + ((down + 1) >> 1));
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - (across >> 1));
      const right = Math.min(width, x + ((across + 1) >> 1));
      const sum =
        (sums[bottom * stride + right] ?? 0) -
        (sums[bottom * stride + left] ?? 0) -
        (sums[top * stride + right] ?? 0) +
        (sums[top * stride + left] ?? 0);
      const mean = sum / ((right - left) * (bottom - top));
      values[y * width + x] = (values[y * width + x] ?? 0) - mean;
    }
  }
  return { values, width, height };
}
