import { cellRows, type ReportColumn } from '@stowshot/data';

import { inGroupsOf } from '../lists';
import { BODY, GUTTER } from '../style';
import {
  abreast,
  bordered,
  type Box,
  type Canvas,
  gap,
  shifted,
  stack,
  tallest,
} from './boxes';
import { type Card, layOutCard } from './card';
import { type Figure, opensChapter } from './chapters';
import { type Block, fitsOnePage } from './paginate';
import { photoFrames } from './photo-frames';
import { stepHeadings } from './step-headings';

/** Some rows of the cards' tables, side by side. Each is as tall as the tallest of its neighbours. */
function tables(
  canvas: Canvas,
  cards: readonly Card[],
  rowIndexes: readonly number[],
  width: number,
): Box {
  const rowOf = (card: Card, rowIndex: number): Box => {
    const height = tallest(cards.flatMap(({ rows }) => rows[rowIndex] ?? []));
    const cells = card.rows[rowIndex] ?? [];
    const cellWidth = width / cells.length;
    const row = abreast(
      cells.map((cell, index) =>
        shifted(bordered(canvas, cell, cellWidth, height), index * cellWidth),
      ),
    );
    return cells === card.rows.at(-1) ? stack([row, gap(GUTTER)]) : row;
  };
  return abreast(
    cards.map((card, index) =>
      shifted(
        stack(rowIndexes.map(rowIndex => rowOf(card, rowIndex))),
        index * (width + GUTTER),
      ),
    ),
  );
}

/** The body of a report, a row of photos at a time, each with its headings, tables and long values. */
export function* photoRows(
  canvas: Canvas,
  figures: readonly Figure[],
  columns: readonly ReportColumn[],
): Generator<Block[]> {
  const { photosPerRow } = canvas.content.template;
  const width = (BODY.width + GUTTER) / photosPerRow - GUTTER;
  const cellPlan = cellRows(columns, photosPerRow);
  let above: Figure | undefined;

  for (const row of inGroupsOf(photosPerRow, figures)) {
    const headings = stepHeadings(canvas, row, width);
    const needsHeadings =
      row.some(opensChapter) || above?.chapter !== row[0].chapter;
    const resumption = (): Box => headings;
    const frames = photoFrames(
      canvas,
      row.map(figure => figure.photo),
      width,
    );
    const cards = row.map(figure =>
      layOutCard(canvas, figure, cellPlan, width),
    );

    // Tables stay whole under their photos, unless very long labels make them taller than a page.
    const rowIndexes = [...(cards[0]?.rows.keys() ?? [])];
    const whole = tables(canvas, cards, rowIndexes, width);
    const parts = fitsOnePage([headings, frames, whole])
      ? [whole]
      : rowIndexes.map(index => tables(canvas, cards, [index], width));

    yield [
      ...(needsHeadings ? [{ ...headings, keepWithNext: true }] : []),
      { ...frames, resumption, keepWithNext: true },
      ...parts.map(part => ({ ...part, resumption })),
      ...cards.flatMap(card => card.overflow),
    ];
    above = row[0];
  }
}
