import { STATUS_LABELS } from '@stowshot/data';

import { BODY, COLOUR, GUTTER, PAGE, TEXT } from '../style';
import { brandMark, type Canvas, stack } from './boxes';

const TOP = PAGE.height - PAGE.margin + 4;
const MARK_SIZE = 11;
const MARK_WIDTH = MARK_SIZE + 5;

/** Lets a page that is printed or forwarded alone say what it belongs to. */
export function drawFooter(
  canvas: Canvas,
  pageNumber: number,
  pageCount: number,
): void {
  const {
    type,
    content: { shipment, organisation },
  } = canvas;
  const place = type.line(
    `Times in ${organisation.timeZone} · page ${pageNumber} of ${pageCount}`,
    TEXT.small,
  );
  const draft = type.line(
    shipment.status === 'draft' ? STATUS_LABELS.draft : '',
    {
      ...TEXT.smallStrong,
      colour: COLOUR.warning,
    },
  );
  const room = BODY.width - MARK_WIDTH - draft.width - place.width - 2 * GUTTER;
  const reference = type.paragraph(shipment.reference, TEXT.smallStrong, room);
  const referenceWidth = Math.max(...reference.map(line => line.width));

  brandMark(canvas, MARK_SIZE).draw(PAGE.margin, TOP);
  stack(reference).draw(PAGE.margin + MARK_WIDTH, TOP);
  draft.draw(PAGE.margin + MARK_WIDTH + referenceWidth + GUTTER, TOP);
  place.draw(PAGE.margin + BODY.width - place.width, TOP);
}
