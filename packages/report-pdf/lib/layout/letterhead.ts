import { BRAND, reportTitle } from '@stowshot/data';

import type { Logo } from '../content';
import { TEXT } from '../style';
import {
  abreast,
  type Box,
  brandMark,
  type Canvas,
  gap,
  shifted,
  stack,
} from './boxes';

/** As high as the name and title beside it, so that it costs page one no room. */
const LOGO_FRAME = { width: 150, height: 54 };
const CLEARANCE = 24;
const MARK_SIZE = 18;
const MARK_WIDTH = MARK_SIZE + 6;

type Emblem = Box & { width: number };

function ownLogo({ doc }: Canvas, logo: Logo): Emblem {
  const scale = Math.min(
    LOGO_FRAME.width / logo.width,
    LOGO_FRAME.height / logo.height,
  );
  const size = { width: logo.width * scale, height: logo.height * scale };
  return { ...size, draw: (x, top) => doc.image(logo.png, x, top, size) };
}

function brandName(canvas: Canvas): Emblem {
  const name = canvas.type.line(BRAND.name, TEXT.heading);
  return {
    ...abreast([brandMark(canvas, MARK_SIZE), shifted(name, MARK_WIDTH, 2)]),
    width: MARK_WIDTH + name.width,
  };
}

function title({ type, content }: Canvas, width: number): Box {
  const header = reportTitle(content.template.header);
  const large = type.paragraph(header, TEXT.title, width);
  return stack(
    large.length > 2 ? type.paragraph(header, TEXT.longTitle, width) : large,
  );
}

/** The organisation's name and the report's title, beside its logo or else our mark. */
export function letterhead(canvas: Canvas): Box {
  const { organisation, logo } = canvas.content;
  const emblem = logo ? ownLogo(canvas, logo) : brandName(canvas);
  const beside = canvas.body.width - emblem.width - CLEARANCE;
  return abreast([
    stack([
      gap(1.5),
      ...canvas.type.paragraph(organisation.name, TEXT.organisation, beside),
      gap(11),
      title(canvas, logo ? beside : canvas.body.width),
    ]),
    shifted(emblem, canvas.body.width - emblem.width),
  ]);
}
