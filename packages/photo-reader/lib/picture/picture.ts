import { type Box, pointAt } from './box';
import { emptyTile, type Tile } from './tile';

/** An upright photo, four bytes a pixel in RGBA order. A browser's ImageData fits. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

interface Level {
  pixels: DataView;
  width: number;
  height: number;
}

/** Shrinking by more than this skips pixels and breaks thin strokes, so a halved copy is used. */
const MOST_SHRINKING = 1.75;

// Red and blue lie two bytes apart in a pixel, so one sum works on both at once.
const RED_BLUE = 0xff00ff;
const GREEN = 0x00ff00;

/** Mixes two pixels; `share` is the second's part in 256. */
function mix(first: number, second: number, share: number): number {
  const rest = 256 - share;
  const redBlue =
    Math.imul(first & RED_BLUE, rest) + Math.imul(second & RED_BLUE, share);
  const green = (first & GREEN) * rest + (second & GREEN) * share;
  return (
    (((redBlue + 0x800080) >>> 8) & RED_BLUE) |
    (((green + 0x8000) >>> 8) & GREEN)
  );
}

/** The colour between four pixels. Beyond the edge, the edge goes on. */
function colourAt(
  { pixels, width, height }: Level,
  x: number,
  y: number,
): number {
  const column = Math.max(0, Math.min((x * 256) | 0, (width - 1) << 8));
  const row = Math.max(0, Math.min((y * 256) | 0, (height - 1) << 8));
  const across = column & 255;
  const down = row & 255;
  const upper = ((row >> 8) * width + (column >> 8)) * 4;
  const lower = down ? upper + width * 4 : upper;
  const next = across ? 4 : 0;
  return mix(
    mix(
      pixels.getInt32(upper, true),
      pixels.getInt32(upper + next, true),
      across,
    ),
    mix(
      pixels.getInt32(lower, true),
      pixels.getInt32(lower + next, true),
      across,
    ),
    down,
  );
}

function halve(level: Level): Level {
  const width = Math.ceil(level.width / 2);
  const height = Math.ceil(level.height / 2);
  const pixels = new DataView(new ArrayBuffer(width * height * 4));
  const source = level.pixels;
  for (let y = 0; y < height; y++) {
    const upper = 2 * y * level.width * 4;
    const lower = Math.min(2 * y + 1, level.height - 1) * level.width * 4;
    for (let x = 0; x < width; x++) {
      const left = 2 * x * 4;
      const right = Math.min(2 * x + 1, level.width - 1) * 4;
      const colour = mix(
        mix(
          source.getInt32(upper + left, true),
          source.getInt32(upper + right, true),
          128,
        ),
        mix(
          source.getInt32(lower + left, true),
          source.getInt32(lower + right, true),
          128,
        ),
        128,
      );
      pixels.setInt32((y * width + x) * 4, colour, true);
    }
  }
  return { pixels, width, height };
}

/** A photo from which any rectangle can be cut at any size. */
export class Picture {
  readonly whole: Box;
  private readonly original: Level;
  private readonly halvings: Level[] = [];

  constructor({ data, width, height }: Pixels) {
    if (data.length === 0 || data.length !== width * height * 4)
      throw new RangeError('Pixels must be RGBA, four bytes each');
    const pixels = new DataView(data.buffer, data.byteOffset, data.length);
    this.original = { pixels, width, height };
    this.whole = { x: width / 2, y: height / 2, angle: 0, width, height };
  }

  cut(box: Box, width: number, height: number): Tile {
    const shrinking = Math.min(box.width / width, box.height / height);
    let level = this.original;
    let scale = 1;
    for (let step = 0; shrinking * scale >= MOST_SHRINKING; step++) {
      level = this.halvings[step] ??= halve(level);
      scale /= 2;
    }

    const tile = emptyTile(width, height);
    const { planes } = tile;
    const size = width * height;
    const pitch = box.width / width;
    const stepX = Math.cos(box.angle) * pitch * scale;
    const stepY = Math.sin(box.angle) * pitch * scale;
    for (let row = 0, at = 0; row < height; row++) {
      const down = ((row + 0.5) / height - 0.5) * box.height;
      const start = pointAt(box, (pitch - box.width) / 2, down);
      const x = start.x * scale - 0.5;
      const y = start.y * scale - 0.5;
      for (let column = 0; column < width; column++, at++) {
        const colour = colourAt(level, x + column * stepX, y + column * stepY);
        planes[at] = (colour >> 16) / 127.5 - 1;
        planes[size + at] = ((colour >> 8) & 255) / 127.5 - 1;
        planes[2 * size + at] = (colour & 255) / 127.5 - 1;
      }
    }
    return tile;
  }
}
