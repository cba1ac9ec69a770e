import type { Exception } from '@stowshot/data';

import { COLOUR, GUTTER, TEXT } from '../style';
import type { Canvas } from './boxes';
import { citation, indented, listing, listRow } from './listing';
import type { Block } from './paginate';

const TITLE = { ...TEXT.bodyStrong, colour: COLOUR.wrong };
const TITLE_WIDTH = 70;
const PLACE_WIDTH = 125;

function* rowsOf(
  canvas: Canvas,
  exceptions: readonly Exception[],
): Generator<Block[]> {
  const { type, body } = canvas;
  const width = body.width - TITLE_WIDTH - PLACE_WIDTH - GUTTER;
  const place = { right: body.width, width: PLACE_WIDTH };
  for (const { title, detail, photoNumbers, stepName } of exceptions)
    yield listRow(canvas, [
      [type.line(title, TITLE)],
      indented(type.paragraph(detail, TEXT.body, width), TITLE_WIDTH),
      citation(canvas, photoNumbers, place, stepName),
    ]);
}

/** Every exception with the photo that shows it, whatever the template's columns. */
export function exceptionList(
  canvas: Canvas,
  exceptions: readonly Exception[],
): Generator<Block[]> {
  return listing(canvas, 'Exceptions', rowsOf(canvas, exceptions));
}
