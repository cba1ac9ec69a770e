import sharp from 'sharp';

import { fieldProblem, i18n, ProblemError } from '@stowshot/data';
import type { Logo } from '@stowshot/report-pdf';

import { openWithAlpha } from '../../images/upright';
import { groundFor, PAPER } from './ground';

const INSIDE = { fit: 'inside', withoutEnlargement: true } as const;
const WORKING_EDGE = 2000;
const SHORTEST_EDGE = 16;
/** Over 300 dots to the inch in a report. */
const STORED = { width: 720, height: 270 };
const PLATE_MARGIN = 28;
/** Out of 255. Anything lighter cannot be told from paper. */
const BLANK = 250;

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
      i18n.t('This picture is too small or narrow for a logo'),
    );

  const background = groundFor(data, width);
  const margin = background === PAPER ? 0 : PLATE_MARGIN;
  // In two passes, because sharp would trim before it flattens.
  const opaque = await sharp(data, { raw: { width, height, channels } })
    .flatten({ background })
    .toBuffer();
  if (!opaque.some(channel => channel < BLANK))
    throw fieldProblem('image', i18n.t('This picture is blank'));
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
