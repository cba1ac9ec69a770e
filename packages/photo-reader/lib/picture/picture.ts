import type { Field } from './blobs';
import { type Box, type Point, pointAt } from './box';
import { inGrey, type Mix, raiseContrast, type Tile } from './tile';

/** An upright photo, four bytes a pixel in RGBA order. A browser's ImageData fits. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

interface Level {
  /** One number for each pixel, with red in its lowest byte. */
  pixels: Int32Array;
  width: number;
  height: number;
}

/** Shrinking by more than this skips pixels and breaks thin strokes, so a halved copy is used. */
const MOST_SHRINKING = 1.75;

/** At this size a subject's fine print keeps its contrast. */
const SUBJECT_SIDE = 64;

/** Paint of any colour stands out in this mix. */
const EVEN: Mix = { blue: 0.3, green: 0.5, red: 0.2 };

/** Mixes two pixels; `share` is the second's part in 256. Red and blue lie two bytes apart, so one sum works on both. */
function blend(first: number, second: number, share: number): number {
  const rest = 256 - share;
  const redBlue =
    Math.imul(first & 0xff00ff, rest) + Math.imul(second & 0xff00ff, share);
  const green =
    Math.imul(first & 0xff00, rest) + Math.imul(second & 0xff00, share);
  return (
    (((redBlue + 0x800080) >>> 8) & 0xff00ff) |
    (((green + 0x8000) >>> 8) & 0xff00)
  );
}

/** Mixes two pixels evenly, all bytes at once. */
function average(first: number, second: number): number {
  return ((first | second) - (((first ^ second) >> 1) & 0x7f7f7f)) & 0xffffff;
}

/** Fills `row` with the colours at even steps from a point, each mixed from four pixels. Beyond the edge, the edge goes on. */
function sampleRow(
  { pixels, width, height }: Level,
  { x, y }: Point,
  { x: stepX, y: stepY }: Point,
  row: Int32Array,
): void {
  const lastColumn = (width - 1) << 8;
  const lastLine = (height - 1) << 8;
  for (let at = 0; at < row.length; at++) {
    const column = Math.max(
      0,
      Math.min(((x + at * stepX) * 256) | 0, lastColumn),
    );
    const line = Math.max(0, Math.min(((y + at * stepY) * 256) | 0, lastLine));
    const across = column & 255;
    const down = line & 255;
    const upper = Math.imul(line >> 8, width) + (column >> 8);
    const lower = down ? upper + width : upper;
    const next = across ? 1 : 0;
    row[at] = blend(
      blend(pixels[upper] ?? 0, pixels[upper + next] ?? 0, across),
      blend(pixels[lower] ?? 0, pixels[lower + next] ?? 0, across),
      down,
    );
  }
}

function halve(level: Level): Level {
  const width = Math.ceil(level.width / 2);
  const height = Math.ceil(level.height / 2);
  const pixels = new Int32Array(width * height);
  const source = level.pixels;
  for (let y = 0; y < height; y++) {
    const upper = 2 * y * level.width;
    const lower = Math.min(2 * y + 1, level.height - 1) * level.width;
    for (let x = 0; x < width; x++) {
      const left = 2 * x;
      const right = Math.min(left + 1, level.width - 1);
      pixels[y * width + x] = average(
        average(source[upper + left] ?? 0, source[upper + right] ?? 0),
        average(source[lower + left] ?? 0, source[lower + right] ?? 0),
      );
    }
  }
  return { pixels, width, height };
}

function toTile({ pixels, width, height }: Level): Tile {
  const size = pixels.length;
  const planes = new Float32Array(3 * size);
  for (let at = 0; at < size; at++) {
    const colour = pixels[at] ?? 0;
    planes[at] = (colour >> 16) * (2 / 255) - 1;
    planes[size + at] = ((colour >> 8) & 255) * (2 / 255) - 1;
    planes[2 * size + at] = (colour & 255) * (2 / 255) - 1;
  }
  return { planes, width, height };
}

function toBrightness(
  { pixels, width, height }: Level,
  { blue, green, red }: Mix,
): Field {
  const values = new Float32Array(pixels.length);
  for (let at = 0; at < values.length; at++) {
    const colour = pixels[at] ?? 0;
    const byte =
      blue * (colour >> 16) +
      green * ((colour >> 8) & 255) +
      red * (colour & 255);
    values[at] = byte * (2 / 255) - 1;
  }
  return { values, width, height };
}

/** A photo from which any rectangle can be cut at any size. */
export class Picture {
  readonly whole: Box;
  private readonly original: Level;
  private readonly halvings: Level[] = [];

  constructor({ data, width, height }: Pixels) {
    if (data.length === 0 || data.length !== width * height * 4)
      throw new RangeError('Pixels must be RGBA, four bytes each');
    const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
    const pixels = new Int32Array(
      aligned.buffer,
      aligned.byteOffset,
      width * height,
    );
    this.original = { pixels, width, height };
    this.whole = { x: width / 2, y: height / 2, angle: 0, width, height };
  }

  /** Cuts with all the contrast there is. Faint print shows best if `subject` says what it is printed on. */
  cutClear(box: Box, width: number, height: number, subject?: Box): Tile {
    const tile = this.cut(box, width, height);
    return subject
      ? raiseContrast(
          inGrey(tile),
          inGrey(this.cut(subject, SUBJECT_SIDE, SUBJECT_SIDE)),
        )
      : raiseContrast(tile);
  }

  cut(box: Box, width: number, height: number): Tile {
    return toTile(this.sample(box, width, height));
  }

  /** Each pixel's brightness, from -1 to 1. */
  cutBrightness(box: Box, width: number, height: number, mix = EVEN): Field {
    return toBrightness(this.sample(box, width, height), mix);
  }

  private sample(box: Box, width: number, height: number): Level {
    const shrinking = Math.min(box.width / width, box.height / height);
    let level = this.original;
    let scale = 1;
    for (let step = 0; shrinking * scale >= MOST_SHRINKING; step++) {
      level = this.halvings[step] ??= halve(level);
      scale /= 2;
    }

    const pitch = box.width / width;
    const step = {
      x: Math.cos(box.angle) * pitch * scale,
      y: Math.sin(box.angle) * pitch * scale,
    };
    const pixels = new Int32Array(width * height);
    for (let row = 0; row < height; row++) {
      const down = ((row + 0.5) / height - 0.5) * box.height;
      const { x, y } = pointAt(box, (pitch - box.width) / 2, down);
      sampleRow(
        level,
        { x: x * scale - 0.5, y: y * scale - 0.5 },
        step,
        pixels.subarray(row * width, (row + 1) * width),
      );
    }
    return { pixels, width, height };
  }
}
