import { toPlainLine } from '@stowshot/data';

import { barcode, type CodeFormat } from '../drawing/barcode';
import { createChance } from '../drawing/chance';
import { fitted, text } from '../drawing/lettering';
import {
  type Area,
  gradient,
  outline,
  rect,
  repeat,
  scene,
  stroke,
  transformed,
  wash,
} from '../drawing/svg';
import { scratches, stains } from '../drawing/weathering';

const VIEW: Area = [0, 0, 1600, 1200];
const INK = '#1a1a1a';

export interface CartonLabel {
  /** What the code holds. It is also printed under the code. */
  content: string;
  format?: CodeFormat;
  destination?: string;
  goods?: string;
  seed?: number;
}

/** A shipping label on a carton, with a code that really scans. */
export async function drawCartonLabel({
  content,
  format = 'QRCode',
  destination = 'Singapore',
  goods = 'Machine parts',
  seed = 1,
}: CartonLabel): Promise<string> {
  const chance = createChance(seed);
  const isSquare = format === 'QRCode' || format === 'DataMatrix';
  const caption = toPlainLine(content);
  const field = (label: string, value: string, x: number): string =>
    text(label, [x, 305], { size: 26 }) +
    text(value, [x, 375], fitted(value, 410, { size: 62, face: 'narrowBold' }));
  const arrow = 'v-170m-40 56l40 -62l40 62';
  return scene(
    VIEW,
    rect(VIEW, chance.pick(['#bd915c', '#c69d69', '#b58a58'])),
    repeat(80, flute => wash([flute * 20, 0, 9, 1200], '#000', 0.03)),
    stains(chance, VIEW, 12),
    scratches(chance, VIEW, 30, 200),
    wash([0, 112, 1600, 6], '#000', 0.55),
    wash([0, 40, 1600, 150], '#8a5a24', 0.5),
    repeat(7, () =>
      wash(
        [chance.between(-200, 1400), chance.between(40, 140), 500, 50],
        gradient('glow'),
        0.25,
      ),
    ),
    stroke(`M165 880${arrow}M275 880${arrow}M115 915h210`, '#2b2219', 20, 0.8),
    transformed(
      `rotate(${chance.between(-2, 2)} 900 650)`,
      rect([403, 234, 1020, 850], '#000', { rx: 20, 'fill-opacity': 0.25 }),
      rect([400, 230, 1020, 850], '#f6f5f0', { rx: 18 }),
      outline([428, 258, 964, 794], INK, 4),
      stroke('M428 410h964M910 258v152', INK, 4),
      field('SHIP TO', destination.toUpperCase(), 456),
      field('CONTENTS', goods.toUpperCase(), 938),
      await barcode(
        content,
        format,
        isSquare ? [685, 470, 450, 450] : [500, 520, 820, 360],
      ),
      text(
        caption,
        [910, 1010],
        fitted(caption, 880, {
          size: 50,
          face: 'bold',
          align: 'centre',
          spacing: 0.04,
        }),
      ),
    ),
    wash(VIEW, gradient('shadeUp'), 0.14),
  );
}
