import { median, medianBy, minBy, sortBy, sumBy } from 'es-toolkit';

import { type Blob, type Field, findBlobs } from '../picture/blobs';
import { areaOf, type Box, pointAt, QUARTER_TURN } from '../picture/box';
import type { Picture } from '../picture/picture';
import { reliefOf } from '../picture/relief';
import { NUMBER_LENGTH } from './spellings';

/** A blob's bounds, in a frame where its column runs downwards. */
type Mark = Omit<Box, 'angle'>;

/** How far paint may stand out from its surroundings, lighter or darker; commonest first. */
const LEVELS = [0.2, -0.18, 0.38, 0.1, -0.09, -0.32, 0.05];
/** In pixels. Smaller characters cannot be read. */
const LEAST_HEIGHT = 9;
/** A character is no wider than this for its height, and fills at least this share of its bounds. */
const WIDEST = 1.3;
const LEAST_FILL = 0.18;
/** The typical width for height in a column. Narrower marks are a dashed edge; wider, a line on its side. */
const COLUMN_SHAPE = { from: 0.22, to: 1.05 };
/** The widest gap, between owner code and serial, in character heights. */
const WIDEST_GAP = 2.2;
/** How far a painted column's marks typically stray in height and sideways, in heights. */
const UNEVENNESS = 0.14;
/** A number and its size code. */
const MOST_MARKS = 16;
/** Two characters may be too worn to hold together. */
const FEWEST_MARKS = NUMBER_LENGTH - 2;

/** Of each level, only the largest so many are read. */
const MOST_COLUMNS = 2;

function marksOf(blobs: Blob[], isSideways: boolean): Mark[] {
  const marks: Mark[] = [];
  for (const { left, top, right, bottom, area } of blobs) {
    const width = isSideways ? bottom - top : right - left;
    const height = isSideways ? right - left : bottom - top;
    if (height < LEAST_HEIGHT || width < 2 || width > WIDEST * height) continue;
    if (area < LEAST_FILL * width * height) continue;
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    marks.push(
      isSideways ? { x: y, y: x, width, height } : { x, y, width, height },
    );
  }
  return sortBy(marks, ['y']);
}

/** Follows marks of like height straight down from the one at `start`. */
function chainFrom(start: number, marks: Mark[]): Mark[] {
  const chain: Mark[] = [];
  for (let index = start, last = marks[index]; last; last = marks[index]) {
    chain.push(last);
    const height = medianBy(chain.slice(-3), mark => mark.height);
    const steps: { index: number; length: number }[] = [];
    for (
      let next = marks[++index];
      next && next.y - last.y < 4 * height;
      next = marks[++index]
    ) {
      const gap = next.y - last.y - (next.height + last.height) / 2;
      const sway = Math.abs(next.x - last.x);
      const isInLine =
        gap > -0.1 * height &&
        gap < WIDEST_GAP * height &&
        sway < 0.35 * height + 0.2 * gap;
      const isAlike =
        next.height > 0.68 * height && next.height < 1.55 * height;
      if (isInLine && isAlike) steps.push({ index, length: gap + 2 * sway });
    }
    index = minBy(steps, step => step.length)?.index ?? marks.length;
  }
  return chain;
}

/** Gravel and rust make chains too, but not even ones. */
function looksPainted(chain: Mark[]): boolean {
  const height = medianBy(chain, mark => mark.height);
  const shape = medianBy(chain, mark => mark.width / mark.height);
  const sways = chain
    .slice(1)
    .map((mark, index) => mark.x - (chain[index]?.x ?? 0));
  const lean = median(sways);
  return (
    shape > COLUMN_SHAPE.from &&
    shape < COLUMN_SHAPE.to &&
    medianBy(chain, mark => Math.abs(mark.height - height)) <=
      UNEVENNESS * height &&
    medianBy(sways, sway => Math.abs(sway - lean)) <= UNEVENNESS * height * 0.7
  );
}

function chainsOf(marks: Mark[]): Mark[][] {
  const chains: Mark[][] = [];
  const used = new Set<Mark>();
  marks.forEach((first, index) => {
    if (used.has(first)) return;
    const chain = chainFrom(index, marks);
    if (chain.length < FEWEST_MARKS) return;
    chain.forEach(mark => used.add(mark));
    if (looksPainted(chain)) chains.push(chain.slice(0, MOST_MARKS));
  });
  return sortBy(chains, [chain => -medianBy(chain, mark => mark.height)]).slice(
    0,
    MOST_COLUMNS,
  );
}

function toBoxes(
  chain: Mark[],
  isSideways: boolean,
  view: Box,
  field: Field,
): Box[] {
  const scale = view.width / field.width;
  const boxes = chain.map(({ x, y, width, height }) => ({
    ...pointAt(
      view,
      ((isSideways ? y : x) - field.width / 2) * scale,
      ((isSideways ? x : y) - field.height / 2) * scale,
    ),
    width: width * scale,
    height: height * scale,
  }));
  const [first = view] = boxes;
  const last = boxes[FEWEST_MARKS - 1] ?? view;
  const angle = Math.atan2(last.y - first.y, last.x - first.x) - QUARTER_TURN;
  return boxes.map(box => ({ ...box, angle }));
}

/**
 * Finds columns of stacked characters, as a box for each character. The detector was trained on
 * lines and misses most columns, so this works on the pixels. A column may come upside down.
 */
export function* findColumns(
  picture: Picture,
  view: Box,
  pixels: number,
): Generator<Box[]> {
  const scale = Math.sqrt(pixels / areaOf(view));
  const relief = reliefOf(
    picture.cutBrightness(
      view,
      Math.ceil(view.width * scale),
      Math.ceil(view.height * scale),
    ),
  );
  const incomplete: Box[][] = [];
  for (const level of LEVELS) {
    const blobs = findBlobs(relief, level, LEAST_HEIGHT);
    for (const isSideways of [false, true]) {
      for (const chain of chainsOf(marksOf(blobs, isSideways))) {
        const column = toBoxes(chain, isSideways, view, relief);
        if (column.length >= NUMBER_LENGTH) yield column;
        else incomplete.push(column);
      }
    }
  }
  yield* sortBy(incomplete, [
    column => -sumBy(column, box => box.height),
  ]).slice(0, MOST_COLUMNS);
}
