import sharp from 'sharp';

import { createChance } from './drawing/chance';
import { mottleAt } from './drawing/mottle';

/** How the camera was held. What is left out is chosen by the seed, as a steady hand would. */
export interface Shot {
  seed?: number;
  /** The longest side, in pixels. */
  size?: number;
  /** Degrees clockwise. */
  tilt?: number;
  /** How much smaller the right edge looks than the middle; about -0.2 to 0.2. */
  yaw?: number;
  /** The same for the top edge. */
  pitch?: number;
}

interface Frame {
  width: number;
  height: number;
  channels: 3;
}

// Closing in a little keeps the drawing's edges out of a tilted frame.
const ZOOM = 0.92;
const VIGNETTE = 0.13;
const MOTTLE = 0.05;

/** Gives flat pixels a lens's perspective and dark corners, and a real surface's unevenness. */
function throughLens(
  flat: Buffer,
  { width, height }: Frame,
  shot: Shot,
): Uint8ClampedArray {
  const chance = createChance(shot.seed ?? 1);
  const tilt = ((shot.tilt ?? chance.between(-1.5, 1.5)) * Math.PI) / 180;
  const yaw = shot.yaw ?? chance.between(-0.045, 0.045);
  const pitch = shot.pitch ?? chance.between(0.01, 0.04);
  const shift = Math.floor(chance.between(0, 1000));
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const radius = Math.max(width, height) / 2;
  const stride = width * 3;
  const seen = new Uint8ClampedArray(flat.length);

  for (let y = 0, to = 0; y < height; y++) {
    const v = (y - height / 2) / radius;
    for (let x = 0; x < width; x++) {
      const u = (x - width / 2) / radius;
      const reach = (ZOOM * radius) / (1 - yaw * u + pitch * v);
      const fromX = Math.max(
        1,
        Math.min(width - 3, width / 2 + (u * cos + v * sin) * reach),
      );
      const fromY = Math.max(
        1,
        Math.min(height - 3, height / 2 + (v * cos - u * sin) * reach),
      );
      const across = fromX - (fromX | 0);
      const down = fromY - (fromY | 0);
      const light =
        1.03 -
        VIGNETTE * (u * u + v * v) +
        MOTTLE * mottleAt(x + shift, y + shift);
      const first = (fromY | 0) * stride + (fromX | 0) * 3;
      for (let from = first; from < first + 3; from++) {
        const upper =
          (flat[from] ?? 0) * (1 - across) + (flat[from + 3] ?? 0) * across;
        const lower =
          (flat[from + stride] ?? 0) * (1 - across) +
          (flat[from + stride + 3] ?? 0) * across;
        seen[to++] = (upper * (1 - down) + lower * down) * light;
      }
    }
  }
  return seen;
}

/** Turns a scene into a JPEG. */
export async function photograph(
  svg: string,
  shot: Shot = {},
): Promise<Buffer<ArrayBuffer>> {
  const size = shot.size ?? 1600;
  const { data, info } = await sharp(Buffer.from(svg))
    .resize(size, size, { fit: 'inside' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const frame: Frame = { width: info.width, height: info.height, channels: 3 };
  return sharp(throughLens(data, frame, shot), { raw: frame })
    .jpeg({ quality: 86 })
    .toBuffer();
}
