import type { Verdict } from '@stowshot/data';

import { COLOUR, TEXT } from '../style';
import { abreast, type Box, type Canvas, gap, shifted, stack } from './boxes';
import type { Block } from './paginate';

const PADDING = { x: 12, y: 10 };
const EMBLEM_SIZE = 20;
const INDENT = PADDING.x + EMBLEM_SIZE + 9;

/** Each sign is a stroke in the emblem's square, so that a verdict shows without colour too. */
const TONES = {
  done: {
    ink: COLOUR.done,
    wash: COLOUR.doneWash,
    sign: 'M5.6 10.4 L8.6 13.4 L14.4 7',
  },
  waiting: {
    ink: COLOUR.warning,
    wash: COLOUR.warningWash,
    sign: 'M10 5.5 L10 5.6 M10 9.2 L10 14.6',
  },
  wrong: {
    ink: COLOUR.wrong,
    wash: COLOUR.wrongWash,
    sign: 'M10 5.4 L10 10.8 M10 14.4 L10 14.5',
  },
} satisfies Record<Verdict['tone'], object>;

function emblem({ doc }: Canvas, tone: Verdict['tone']): Box {
  const { ink, sign } = TONES[tone];
  const radius = EMBLEM_SIZE / 2;
  return {
    height: EMBLEM_SIZE,
    draw(x, top) {
      doc.save().translate(x, top).circle(radius, radius, radius).fill(ink);
      doc.lineWidth(2).lineCap('round').lineJoin('round');
      doc.path(sign).stroke(COLOUR.paper).restore();
    },
  };
}

/** A block for each line, since nothing limits how often an expectation is corrected. */
export function verdictPanel(canvas: Canvas, verdict: Verdict): Block[] {
  const { doc, type, body } = canvas;
  const { ink, wash } = TONES[verdict.tone];
  const width = body.width - INDENT - PADDING.x;
  const headline = stack(
    type.paragraph(verdict.headline, { ...TEXT.longTitle, colour: ink }, width),
  );
  const lines = [
    ...type.paragraph(verdict.detail, TEXT.body, width),
    ...verdict.reservations.flatMap(words => [
      gap(1.5),
      ...type.paragraph(words, { ...TEXT.body, colour: COLOUR.warning }, width),
    ]),
  ];
  const bands = [
    gap(PADDING.y),
    abreast([
      shifted(emblem(canvas, verdict.tone), PADDING.x),
      shifted(headline, INDENT, 1),
    ]),
    ...lines.map(line => shifted(line, INDENT)),
    gap(PADDING.y),
  ];
  return bands.map(band => ({
    height: band.height,
    draw(x, top) {
      // Bands overlap, or viewers would show a seam between them.
      doc.rect(x, top, body.width, band.height + 1.5).fill(wash);
      band.draw(x, top);
    },
  }));
}
