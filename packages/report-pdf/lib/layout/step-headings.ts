import { type Chapter, type Figure, i18n } from '@stowshot/data';

import { groupNeighbours } from '../lists';
import { COLOUR, TEXT } from '../style';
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
import type { Card } from './card';

/** `opened` is the chapter that begins here, if one does. */
function stepHeading(
  canvas: Canvas,
  { step }: Figure,
  opened: Chapter | undefined,
  width: number,
): Box {
  const { doc, type } = canvas;
  const note = type.line(
    opened
      ? i18n.t('{count, plural, one {# photo} other {# photos}}', {
          count: opened.figures.length,
        })
      : i18n.t({
          id: 'continued [beside a step’s name, from the page before]',
          message: 'continued',
        }),
    TEXT.label,
  );
  const room = width - note.width - 3;
  // The note gives way to a word that would otherwise be cut.
  const fitsBeside = step.name
    .split(' ')
    .every(word => type.line(word, TEXT.heading).width <= room);
  const name = stack(
    fitsBeside
      ? type.paragraph(step.name, TEXT.heading, room)
      : [...type.paragraph(step.name, TEXT.heading, width), gap(note.height)],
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
      if (opened) doc.outline.addItem(step.name);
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
  cards: readonly Card[],
  chapterOpenedBy: ReadonlyMap<Figure | undefined, Chapter>,
): Box {
  const headings = groupNeighbours(
    cards,
    ({ figure }, [first]) => figure.step === first.figure.step,
  ).map(span => {
    const [{ figure, left }] = span;
    const width = Math.max(...span.map(card => card.left + card.width)) - left;
    return shifted(
      stepHeading(canvas, figure, chapterOpenedBy.get(figure), width),
      left,
    );
  });
  return abreast(
    headings.map(heading =>
      shifted(heading, 0, tallest(headings) - heading.height),
    ),
  );
}
