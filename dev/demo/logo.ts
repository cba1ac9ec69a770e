import sharp from 'sharp';

import { text } from '../pictures/drawing/lettering';
import { element, polygon } from '../pictures/drawing/svg';

const NAVY = '#14315C';
const ORANGE = '#E8641B';

function chevron(left: number, colour: string): string {
  return polygon(
    [
      [left, 20],
      [left + 60, 20],
      [left + 130, 110],
      [left + 60, 200],
      [left, 200],
      [left + 70, 110],
    ],
    colour,
  );
}

/** The demo organisation's logo, as a transparent PNG. */
export function drawLogo(): Promise<Buffer<ArrayBuffer>> {
  const svg = element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width: 720, height: 220 },
    chevron(10, ORANGE),
    chevron(95, NAVY),
    text('DEMO', [250, 124], { size: 145, face: 'italic', colour: NAVY }),
    text('FREIGHT', [250, 200], {
      size: 72,
      face: 'italic',
      colour: ORANGE,
      spacing: 0.24,
    }),
  );
  return sharp(Buffer.from(svg)).png().toBuffer();
}
