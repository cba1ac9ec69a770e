import type { Field } from './blobs';

/** The surroundings of a pixel are this wide: wider than a stroke, narrower than a shadow. */
const SURROUNDINGS = 36;

function addRow(
  sums: Float64Array,
  { values, width }: Field,
  row: number,
  sign: number,
): void {
  for (let x = 0, at = row * width; x < width; x++, at++)
    sums[x] = (sums[x] ?? 0) + sign * (values[at] ?? 0);
}

/** How much lighter or darker each pixel is than its surroundings. Uneven light drops out. */
export function reliefOf(
  brightness: Field,
  across = SURROUNDINGS,
  down = across,
): Field {
  const { values, width, height } = brightness;
  const relief = new Float32Array(values.length);
  // The surroundings slide over the field. This holds the sum of each of their columns.
  const sums = new Float64Array(width);
  for (let y = 0, top = 0, bottom = 0, at = 0; y < height; y++) {
    while (bottom < height && bottom < y + ((down + 1) >> 1))
      addRow(sums, brightness, bottom++, 1);
    if (top < y - (down >> 1)) addRow(sums, brightness, top++, -1);
    for (let x = 0, left = 0, right = 0, sum = 0; x < width; x++, at++) {
      while (right < width && right < x + ((across + 1) >> 1))
        sum += sums[right++] ?? 0;
      if (left < x - (across >> 1)) sum -= sums[left++] ?? 0;
      relief[at] = (values[at] ?? 0) - sum / ((right - left) * (bottom - top));
    }
  }
  return { values: relief, width, height };
}
