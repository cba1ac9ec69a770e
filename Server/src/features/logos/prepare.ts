import sharp from 'sharp';

import { ProblemError } from '@stowshot/data';
import type { Logo } from '@stowshot/report-pdf';

import { openWithAlpha } from '../../images/upright';
import { fieldProblem } from '../../utils/field-problem';

const INSIDE = { fit: 'inside', withoutEnlargement: true } as const;
const WORKING_EDGE = 2000;
const SHORTEST_EDGE = 16;
/** Over 300 dots to the inch in a report. */
const STORED = { width: 720, height: 270 };

const PAPER = { background: '#FFFFFF', margin: 0 };
const DARK_PLATE = { background: '#111416', margin: 28 };

/** Whether RGBA pixels are mostly white ink on a clear ground: a logo's variant for dark surfaces. */
function vanishesOnPaper(pixels: Buffer): boolean {
  const count = { clear: 0, pale: 0, dark: 0 };
  for (let at = 0; at < pixels.length; at += 4) {
    const channel = (offset: number): number => pixels.readUInt8(at + offset);
    if (channel(3) < 128) count.clear++;
    else if (Math.min(channel(0), channel(1), channel(2)) > 220) count.pale++;
    else count.dark++;
  }
  // A white badge with rounded corners is pale too, but hardly clear.
  return count.pale > count.dark && count.clear > count.pale / 2;
}

/** Makes a lightened image small and opaque, without its empty margins or its metadata. */
export async function prepareLogo(file: string | Buffer): Promise<Logo> {
  const { data, info } = await openWithAlpha(file)
    .resize(WORKING_EDGE, WORKING_EDGE, INSIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new ProblemError('damaged_image');
    });
  const { width, height, channels } = info;
  if (Math.min(width, height) < SHORTEST_EDGE)
    throw fieldProblem(
      'image',
      'This picture is too small or narrow for a logo',
    );

  const { background, margin } = vanishesOnPaper(data) ? DARK_PLATE : PAPER;
  // In two passes, because sharp would trim before it flattens.
  const opaque = await sharp(data, { raw: { width, height, channels } })
    .flatten({ background })
    .toBuffer();
  const logo = await sharp(opaque, { raw: { width, height, channels: 3 } })
    .trim({ background, lineArt: true })
    .resize({ ...STORED, ...INSIDE })
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background,
    })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: logo.data, width: logo.info.width, height: logo.info.height };
}
