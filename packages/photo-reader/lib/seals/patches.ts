import { clamp, maxBy, range } from 'es-toolkit';

import { areaOf, type Box, distance } from '../picture/box';
import type { Picture } from '../picture/picture';

/** A small square of the photo: its colour without any print, each from -1 to 1, and how much print darkens it. */
interface Cell {
  blue: number;
  green: number;
  red: number;
  ink: number;
}

type Grid = (column: number, row: number) => Cell;

/** A photo has about so many cells, each sampled on a square of this side. */
const CELLS = 30 * 30;
const SAMPLES = 8;
/** The sides that a seal's face may have, in cells. */
const SIDES = [2, 3, 4, 6];
/** More ink than this is an edge or a shadow, and counts no further. */
const MOST_INK = 0.08;
/** Plastic is of one colour, which ends at its outline. */
const MOST_UNEVEN = 0.2;
const LEAST_CONTRAST = 0.1;
/** This share of a seal's outline may have its colour: its bolt, or a glint. */
const JOINED_OUTLINE = 0.25;

/** What each trait counts towards a patch being a seal, fitted to photos of seals on doors. */
const WEIGHTS = {
  contrast: 6,
  unevenness: -29,
  ink: 58,
  colourfulness: 2.8,
  lightness: 4.4,
  size: 6.7,
  offCentre: -2.6,
};
/** Every seal in those photos weighed more than this. */
const LIKELY = 14;
const MOST_PATCHES = 2;

function gridOf(picture: Picture, columns: number, rows: number): Grid {
  const width = columns * SAMPLES;
  const size = width * rows * SAMPLES;
  const { planes } = picture.cut(picture.whole, width, rows * SAMPLES);
  const offsets = range(SAMPLES ** 2).map(
    at => Math.floor(at / SAMPLES) * width + (at % SAMPLES),
  );
  const cellAt = (column: number, row: number): Cell => {
    const start = (row * width + column) * SAMPLES;
    // In the green plane white, yellow and light blue all stand out from their print.
    let mean = 0;
    for (const at of offsets) mean += planes[size + start + at] ?? 0;
    mean /= offsets.length;
    let [blue, green, red, count] = [0, 0, 0, 0];
    for (const at of offsets) {
      const level = planes[size + start + at] ?? 0;
      if (level < mean) continue;
      blue += planes[start + at] ?? 0;
      green += level;
      red += planes[2 * size + start + at] ?? 0;
      count++;
    }
    return {
      blue: blue / count,
      green: green / count,
      red: red / count,
      ink: Math.min(MOST_INK, green / count - mean),
    };
  };
  const cells = new Array<Cell | undefined>(columns * rows);
  return (column, row) => {
    const x = clamp(column, 0, columns - 1);
    const y = clamp(row, 0, rows - 1);
    return (cells[y * columns + x] ??= cellAt(x, y));
  };
}

const differenceOf = (one: Cell, other: Cell): number =>
  (Math.abs(one.blue - other.blue) +
    Math.abs(one.green - other.green) +
    Math.abs(one.red - other.red)) /
  3;

/** How much a square of cells looks like a seal's face, wherever it lies. */
function weigh(grid: Grid, left: number, top: number, side: number): number {
  const face: Cell[] = [];
  const mean = { blue: 0, green: 0, red: 0, ink: 0 };
  const count = side * side;
  for (let at = 0; at < count; at++) {
    const cell = grid(left + (at % side), top + Math.floor(at / side));
    face.push(cell);
    mean.blue += cell.blue / count;
    mean.green += cell.green / count;
    mean.red += cell.red / count;
    mean.ink += cell.ink / count;
  }
  let unevenness = 0;
  for (const cell of face) unevenness += differenceOf(cell, mean) / count;
  if (unevenness > MOST_UNEVEN) return 0;

  const { blue, green, red, ink } = mean;
  const ofFace =
    WEIGHTS.unevenness * unevenness +
    WEIGHTS.ink * ink +
    WEIGHTS.colourfulness *
      (Math.max(blue, green, red) - Math.min(blue, green, red)) +
    WEIGHTS.lightness * green +
    WEIGHTS.size * Math.log(side);
  // Too weak for even the best outline to make it a seal, so the outline is not measured.
  if (ofFace + WEIGHTS.contrast < LIKELY) return 0;

  const outline: number[] = [];
  for (let step = -1; step <= side; step++)
    for (const edge of [-2, side + 1])
      outline.push(
        differenceOf(grid(left + step, top + edge), mean),
        differenceOf(grid(left + edge, top + step), mean),
      );
  const contrast =
    new Float32Array(outline).sort().at(JOINED_OUTLINE * outline.length) ?? 0;
  return contrast < LEAST_CONTRAST ? 0 : ofFace + WEIGHTS.contrast * contrast;
}

/** The compact, light or colourful things with fine print, likeliest first. Such print escapes the detector. */
export function findPatches(picture: Picture): Box[] {
  const { whole } = picture;
  const scale = Math.sqrt(areaOf(whole) / CELLS);
  const columns = Math.max(1, Math.round(whole.width / scale));
  const rows = Math.max(1, Math.round(whole.height / scale));
  const grid = gridOf(picture, columns, rows);

  let likely: { box: Box; weight: number }[] = [];
  for (const side of SIDES)
    for (let top = 1; top < rows - side; top++)
      for (let left = 1; left < columns - side; left++) {
        const anywhere = weigh(grid, left, top, side);
        if (anywhere < LIKELY) continue;
        const box = {
          x: ((left + side / 2) / columns) * whole.width,
          y: ((top + side / 2) / rows) * whole.height,
          angle: 0,
          width: (side + 1) * scale,
          height: (side + 1) * scale,
        };
        const offCentre = (2 * distance(box, whole)) / Math.sqrt(areaOf(whole));
        const weight = anywhere + WEIGHTS.offCentre * offCentre;
        if (weight >= LIKELY) likely.push({ box, weight });
      }

  const patches: Box[] = [];
  while (patches.length < MOST_PATCHES) {
    const best = maxBy(likely, ({ weight }) => weight)?.box;
    if (!best) break;
    patches.push(best);
    likely = likely.filter(({ box }) => distance(box, best) > best.width);
  }
  return patches;
}
