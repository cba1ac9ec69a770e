// The parts of the two lists on page one: exceptions and answers.
import { citePhotos } from '@stowshot/data';

import { COLOUR, TEXT } from '../style';
import type { Line } from '../text/typesetter';
import {
  abreast,
  type Box,
  type Canvas,
  filled,
  gap,
  rowByRow,
  ruled,
  shifted,
  stack,
} from './boxes';
import { type Block, continued } from './paginate';
import { destinationOf } from './photo-frames';

const PADDING = 3.25;
/** A row of up to this many lines stays on one page. */
const LONGEST_UNBROKEN = 12;

/** Sets a smaller line's baseline level with the body text beside it. */
export function levelled(line: Box, right: number): Box {
  return shifted(line, right, TEXT.body.size - TEXT.pointer.size);
}

export function indented(lines: readonly Box[], left: number): Box[] {
  return lines.map(line => shifted(line, left));
}

/** "Photo 3", flush with the given edge, which leads to that photo when it is clicked. */
export function citation(
  { doc, type }: Canvas,
  numbers: readonly number[],
  place: { width: number } & ({ left: number } | { right: number }),
  stepName?: string,
): Box[] {
  const [first] = numbers;
  if (first === undefined) return [];
  const cited = citePhotos(numbers);
  const linked = (line: Line): Box => ({
    height: line.height,
    draw(x, top) {
      line.draw(x, top);
      doc.goTo(x, top, line.width, line.height, destinationOf(first));
    },
  });
  return type
    .paragraph(
      stepName ? `${cited} · ${stepName}` : cited,
      TEXT.pointer,
      place.width,
    )
    .map(line =>
      levelled(
        linked(line),
        'left' in place ? place.left : place.right - line.width,
      ),
    );
}

/**
 * One row, from the lines of each of its cells, with a rule under it that starts `ruleFrom` the left. A long one
 * can run on to the next page.
 */
export function listRow(
  canvas: Canvas,
  cells: readonly Box[][],
  ruleFrom: number | null = 0,
): Block[] {
  const count = Math.max(...cells.map(lines => lines.length));
  const foot =
    ruleFrom === null
      ? gap(0)
      : shifted(
          ruled(canvas, gap(PADDING), canvas.body.width - ruleFrom),
          ruleFrom,
        );
  // A short row is drawn cell by cell, which is the order in which it is read out and copied.
  const bands =
    count <= LONGEST_UNBROKEN ? [abreast(cells.map(stack))] : rowByRow(cells);
  return bands.map((band, index) =>
    stack([
      gap(index === 0 ? PADDING : 0),
      band,
      index === bands.length - 1 ? foot : gap(0),
    ]),
  );
}

/** Rows under a heading, which is repeated on each page that they run on to. Without rows it is nothing. */
export function* listing(
  canvas: Canvas,
  title: string,
  rows: Iterable<Block[]>,
): Generator<Block[]> {
  const heading = (words: string): Box =>
    stack([
      canvas.type.line(words, TEXT.heading),
      gap(2),
      filled(canvas, gap(1.2), canvas.body.width, COLOUR.accent),
    ]);
  const resumption = (): Box => heading(continued(title));
  let opening: Block[] = [
    { ...heading(title), spaceAbove: 14, keepWithNext: true },
  ];
  for (const row of rows) {
    yield [...opening, ...row.map(block => ({ ...block, resumption }))];
    opening = [];
  }
}
