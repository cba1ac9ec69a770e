import { describeFlags, type Flag } from '@stowshot/data';

import { BODY, COLOUR, GUTTER, TEXT } from '../style';
import {
  abreast,
  bordered,
  type Box,
  type Canvas,
  filled,
  gap,
  padded,
  shifted,
  stack,
} from './boxes';
import type { Figure } from './chapters';
import type { Block } from './paginate';

const PADDING = { x: 9, y: 3.5 };
const WIDTH = BODY.width - 2 * PADDING.x;
const DETAIL_LEFT = 66;
const PLACE_LEFT = 0.7 * WIDTH;
const TITLE = { ...TEXT.body, face: 'strong', colour: COLOUR.wrong } as const;

function heading(canvas: Canvas, suffix: string): Box {
  const words = describeFlags(canvas.content.shipment) + suffix;
  const line = canvas.type.line(words, {
    ...TEXT.heading,
    colour: COLOUR.wrong,
  });
  const band = filled(
    canvas,
    padded(line, PADDING),
    BODY.width,
    COLOUR.wrongWash,
  );
  return bordered(canvas, band, BODY.width);
}

function flagRow(canvas: Canvas, { number, chapter }: Figure, flag: Flag): Box {
  const { type } = canvas;
  const detail = type.paragraph(
    flag.detail,
    TEXT.body,
    PLACE_LEFT - DETAIL_LEFT - GUTTER,
  );
  const place = type.paragraph(
    `Photo ${number} · ${chapter.name}`,
    TEXT.pointer,
    WIDTH - PLACE_LEFT,
  );
  const row = abreast([
    type.line(flag.title, TITLE),
    shifted(stack(detail), DETAIL_LEFT),
    shifted(stack(place), PLACE_LEFT),
  ]);
  return bordered(canvas, padded(row, PADDING), BODY.width);
}

/** Every damage note and failed check, with the photo that shows it, whatever the template's columns. */
export function* flagList(
  canvas: Canvas,
  figures: readonly Figure[],
): Generator<Block[]> {
  const flagged = figures.filter(({ flags }) => flags.length > 0);
  if (flagged.length === 0) return;

  const resumption = (): Box => heading(canvas, ', continued');
  yield [{ ...heading(canvas, ''), keepWithNext: true }];
  for (const figure of flagged)
    yield figure.flags.map(flag => ({
      ...flagRow(canvas, figure, flag),
      resumption,
    }));
  yield [gap(GUTTER)];
}
