import { type Exception, i18n } from '@stowshot/data';

import { COLOUR, GUTTER, TEXT } from '../style';
import type { Canvas } from './boxes';
import { citation, indented, listing, listRow } from './listing';
import type { Block } from './paginate';

const TITLE = { ...TEXT.bodyStrong, colour: COLOUR.wrong };
/** The column of titles is as wide as its longest, within these bounds. */
const TITLE_WIDTH = { least: 70, most: 140 };
const PLACE_WIDTH = 125;

function* rowsOf(
  canvas: Canvas,
  exceptions: readonly Exception[],
): Generator<Block[]> {
  const { type, body } = canvas;
  const titles = [...new Set(exceptions.map(({ title }) => title))];
  const needed = titles.map(title => type.line(title, TITLE).width + GUTTER);
  const left = Math.min(
    Math.max(TITLE_WIDTH.least, ...needed),
    TITLE_WIDTH.most,
  );
  const width = body.width - left - PLACE_WIDTH - GUTTER;
  const place = { right: body.width, width: PLACE_WIDTH };
  for (const { title, detail, photoNumbers, stepName } of exceptions)
    yield listRow(canvas, [
      type.label(title, TITLE, TITLE_WIDTH.most - GUTTER),
      indented(type.paragraph(detail, TEXT.body, width), left),
      citation(canvas, photoNumbers, place, stepName),
    ]);
}

/** Every exception with the photo that shows it, whatever the template's columns. */
export function exceptionList(
  canvas: Canvas,
  exceptions: readonly Exception[],
): Generator<Block[]> {
  return listing(canvas, i18n.t('Exceptions'), rowsOf(canvas, exceptions));
}
