import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import {
  BRAND,
  formatDay,
  i18n,
  type Language,
  languageTag,
} from '@stowshot/data';

import { type Box, gap, padded, stack, tallest } from './layout/boxes';
import { COLOUR, MARGIN, PAPERS, RULE, TEXT } from './style';
import { type TextStyle, Typesetter } from './text/typesetter';

interface Slip {
  displayName: string;
  pin: string;
  lastDay: string | null;
  language: Language;
}

export interface SlipsContent {
  organisationName: string;
  slips: Slip[];
}

const COLUMNS = 2;
const WIDTH = (PAPERS.a4[0] - 2 * MARGIN) / COLUMNS;
// Letter is the shorter paper, so the sheet prints whole on either.
const FOOT = PAPERS.letter[1] - MARGIN;
const PADDING = { x: 16, y: 13 };
const PIN: TextStyle = { ...TEXT.factNumber, size: 24 };

function slipBox(
  type: Typesetter,
  organisationName: string,
  { displayName, pin, lastDay }: Slip,
): Box {
  const text = (words: string, style: TextStyle): Box =>
    stack(type.paragraph(words, style, WIDTH - 2 * PADDING.x));
  const day = lastDay && formatDay(lastDay, 'longDay');
  return padded(
    stack([
      text(`${BRAND.name} · ${organisationName}`, TEXT.pointer),
      text(displayName, TEXT.longTitle),
      gap(4),
      text(i18n.t('First PIN'), TEXT.label),
      type.line(pin, PIN),
      text(
        i18n.t(
          'On a shared device, tap your name and enter this PIN. Then choose your own, and tell it to nobody.',
        ),
        TEXT.small,
      ),
      text(
        day ? i18n.t('Your last day is {day}.', { day }) : '',
        TEXT.smallStrong,
      ),
    ]),
    PADDING,
  );
}

/** Unlike a rectangle's, opposite edges run the same way, so the dashes of two neighbours fall on each other. */
function drawCuts(
  doc: PDFKit.PDFDocument,
  left: number,
  top: number,
  bottom: number,
): void {
  const right = left + WIDTH;
  doc.save().lineWidth(RULE).dash(3, {}).strokeColor(COLOUR.secondary);
  for (const y of [top, bottom]) doc.moveTo(left, y).lineTo(right, y);
  for (const x of [left, right]) doc.moveTo(x, top).lineTo(x, bottom);
  doc.stroke().restore();
}

/** First PINs, each in its owner's language, with dashed lines along which to cut them apart. */
export function renderSlips(
  { organisationName, slips }: SlipsContent,
  inLanguage: (language: Language, layOut: () => Box) => Box,
): Promise<Buffer> {
  const doc = new PDFDocument({
    size: PAPERS.a4,
    lang: languageTag(i18n.language),
    info: { Title: i18n.t('First PINs'), Creator: BRAND.name },
  });
  const type = new Typesetter(doc);
  const boxes = slips.map(slip =>
    inLanguage(slip.language, () => slipBox(type, organisationName, slip)),
  );

  let top = MARGIN;
  while (boxes.length > 0) {
    const row = boxes.splice(0, COLUMNS);
    const height = tallest(row);
    if (top + height > FOOT) {
      doc.addPage();
      top = MARGIN;
    }
    for (const [column, box] of row.entries()) {
      const left = MARGIN + column * WIDTH;
      box.draw(left, top);
      drawCuts(doc, left, top, top + height);
    }
    top += height;
  }
  doc.end();
  return buffer(doc);
}
