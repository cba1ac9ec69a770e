import { chunk, sumBy } from 'es-toolkit';

import { type Chapter, type Figure, photosAbreast } from '@stowshot/data';

import { GUTTER } from '../style';
import { abreast, type Box, type Canvas, gap, rowByRow, stack } from './boxes';
import type { Card, UnderPhotos } from './card';
import { type Block, fitsOnePage } from './paginate';
import { photoFrames, shapeOf } from './photo-frames';
import { stepHeadings } from './step-headings';

/** A checklist's cards have no borders to hold them apart. */
function gutterOf({ content }: Canvas): number {
  return content.template.layout === 'checklist' ? 1.5 * GUTTER : GUTTER;
}

/**
 * The Columns layout gives all cards one width. In a checklist, widths vary so that the photos of a row have one
 * height.
 */
function cardsOf(canvas: Canvas, row: readonly Figure[]): Card[] {
  const { template } = canvas.content;
  const gutter = gutterOf(canvas);
  const pitch = (canvas.body.width + gutter) / photosAbreast(template);
  const room = row.length * (pitch - gutter);
  const weightOf = ({ photo }: Figure): number =>
    template.layout === 'checklist' ? 1 / shapeOf(photo) : 1;
  let next = 0;
  return row.map(figure => {
    const width = (room * weightOf(figure)) / sumBy(row, weightOf);
    const left = next;
    next += width + gutter;
    return { figure, left, width };
  });
}

/** The body of a report, a row of photos at a time, each with its headings and what the layout sets under it. */
export function* photoRows(
  canvas: Canvas,
  chapters: readonly Chapter[],
  layOutUnder: (cards: readonly Card[]) => UnderPhotos,
): Generator<Block[]> {
  const figures = chapters.flatMap(chapter => chapter.figures);
  const opened = new Map(chapters.map(each => [each.figures[0], each]));
  let above: Figure | undefined;

  for (const row of chunk(figures, photosAbreast(canvas.content.template))) {
    const cards = cardsOf(canvas, row);
    const headings = stepHeadings(canvas, cards, opened);
    const needsHeadings = row.some(({ step }) => step !== above?.step);
    const resumption = (): Box => headings;
    const frames = photoFrames(canvas, cards);
    const { tables, overflow } = layOutUnder(cards);
    const space = gap(gutterOf(canvas));

    // Tables stay whole under their photos, unless they would make the row taller than a page.
    const whole = stack([abreast(tables.map(stack)), space]);
    const parts = fitsOnePage(canvas, [headings, frames, whole])
      ? [whole]
      : [...rowByRow(tables), space];

    yield [
      ...(needsHeadings
        ? [{ ...headings, spaceAbove: above ? 0 : GUTTER, keepWithNext: true }]
        : []),
      { ...frames, resumption, keepWithNext: true },
      ...parts.map(part => ({ ...part, resumption })),
      ...overflow,
    ];
    above = row[0];
  }
}
