import { countOf } from '@stowshot/data';

import { groupNeighbours } from '../lists';
import { COLOUR, GUTTER, TEXT } from '../style';
import {
  abreast,
  type Box,
  type Canvas,
  filled,
  gap,
  shifted,
  stack,
  tallest,
} from './boxes';
import { type Figure, opensChapter } from './chapters';

function stepHeading(canvas: Canvas, first: Figure, width: number): Box {
  const { doc, type } = canvas;
  const { chapter } = first;
  const note = type.line(
    opensChapter(first) ? countOf(chapter.photos.length, 'photo') : 'continued',
    TEXT.label,
  );
  const name = stack(
    type.paragraph(chapter.name, TEXT.heading, width - note.width - 3),
  );
  const heading = stack([
    gap(3),
    abreast([
      name,
      shifted(note, width - note.width, name.height - note.height - 1.2),
    ]),
    gap(2),
    filled(canvas, gap(1.2), width, COLOUR.accent),
    gap(5),
  ]);
  return {
    height: heading.height,
    draw(x, top) {
      if (opensChapter(first)) doc.outline.addItem(chapter.name);
      heading.draw(x, top);
    },
  };
}

/**
 * The names of the steps in one row of photos, each over its own photos. Steps share rows because most have
 * only a photo or two, and a row for each would leave the page half empty.
 */
export function stepHeadings(
  canvas: Canvas,
  row: readonly Figure[],
  cardWidth: number,
): Box {
  const pitch = cardWidth + GUTTER;
  const headings = groupNeighbours(
    row,
    (figure, [first]) => figure.chapter === first.chapter,
  ).map(span =>
    shifted(
      stepHeading(canvas, span[0], span.length * pitch - GUTTER),
      row.indexOf(span[0]) * pitch,
    ),
  );
  return abreast(
    headings.map(heading =>
      shifted(heading, 0, tallest(headings) - heading.height),
    ),
  );
}
