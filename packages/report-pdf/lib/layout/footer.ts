import { i18n, STATUS_LABELS, zoneOf } from '@stowshot/data';

import { COLOUR, FOOTER_HEIGHT, GUTTER, MARGIN, TEXT } from '../style';
import { brandMark, type Canvas, stack } from './boxes';

const MARK_SIZE = 11;
const MARK_WIDTH = MARK_SIZE + 5;
/** The most of the width that the time zone and page number take from the reference. */
const PLACE_SHARE = 0.5;

/** Lets a page that is printed or forwarded alone say what it belongs to. */
export function drawFooter(
  canvas: Canvas,
  pageNumber: number,
  pageCount: number,
): void {
  const { type, body, content } = canvas;
  const { shipment } = content;
  const top = body.height + FOOTER_HEIGHT + 4;
  const notes = [
    i18n.t('Times in {timeZone}', { timeZone: zoneOf(content) }),
    i18n.t('page {pageNumber} of {pageCount}', { pageNumber, pageCount }),
  ];
  const place = type.shrunkLine(
    notes.join(' · '),
    TEXT.small,
    PLACE_SHARE * body.width,
  );
  const draft = type.line(
    shipment.status === 'draft' ? STATUS_LABELS.draft() : '',
    {
      ...TEXT.smallStrong,
      colour: COLOUR.warning,
    },
  );
  const room = body.width - MARK_WIDTH - draft.width - place.width - 2 * GUTTER;
  const reference = type.paragraph(shipment.reference, TEXT.smallStrong, room);
  const referenceWidth = Math.max(...reference.map(line => line.width));

  brandMark(canvas, MARK_SIZE).draw(MARGIN, top);
  stack(reference).draw(MARGIN + MARK_WIDTH, top);
  draft.draw(MARGIN + MARK_WIDTH + referenceWidth + GUTTER, top);
  place.draw(MARGIN + body.width - place.width, top);
}
