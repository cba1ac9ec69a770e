// A logo is stored opaque. These rules choose the colour behind its clear parts, so that none of its ink vanishes.

interface Colour {
  r: number;
  g: number;
  b: number;
}

/** A pixel's colour, or null where it is clear. */
type Row = (Colour | null)[];

export const PAPER: Colour = { r: 255, g: 255, b: 255 };
/** In order of preference: dark for white ink, then greys for white and dark ink together. */
const PLATES: Colour[] = [
  { r: 17, g: 20, b: 22 },
  { r: 138, g: 144, b: 153 },
  { r: 176, g: 181, b: 188 },
];

/** Distances between ink and ground, out of 255. Paper needs less, since a logo's pale tints are meant for it. */
const SHOWS_ON_PAPER = 35;
const SHOWS_ON_PLATE = 70;
/** So small a share of the outline is stray pixels, and may vanish. */
const SPECKS = 0.02;
/** Pixels. A logo that was cut out of a white page keeps a white fringe, which is no part of it. */
const FRINGE = 3;
const MOST_ROWS = 200;

/** Each channel counts as it does for brightness. */
function distance(a: Colour, b: Colour): number {
  return Math.sqrt(
    0.3 * (a.r - b.r) ** 2 + 0.59 * (a.g - b.g) ** 2 + 0.11 * (a.b - b.b) ** 2,
  );
}

function sampleRows(rgba: Buffer, width: number): Row[] {
  const height = rgba.length / 4 / width;
  const count = Math.min(height, MOST_ROWS);
  return Array.from({ length: count }, (_, index) => {
    const first = Math.floor((index * height) / count) * width;
    return Array.from({ length: width }, (_, x) => {
      const channel = (offset: number): number =>
        rgba.readUInt8(4 * (first + x) + offset);
      return channel(3) < 128
        ? null
        : { r: channel(0), g: channel(1), b: channel(2) };
    });
  });
}

/** The ink at both ends of each stroke. Only this meets the ground: white letters on a navy badge show on anything. */
function outlineOf(row: Row): Colour[] {
  let start = 0;
  return row.flatMap((ink, x) => {
    if (!ink) start = x + 1;
    if (!ink || row[x + 1]) return [];
    const inset = Math.min(FRINGE, Math.floor((x - start) / 2));
    return [row[start + inset] ?? ink, row[x - inset] ?? ink];
  });
}

/** Whether it brings a white ground of its own, as a badge with rounded corners does, or has no clear part at all. */
function hasOwnGround(pixels: Row): boolean {
  const clear = pixels.filter(ink => !ink);
  const white = pixels.filter(
    ink => ink && distance(ink, PAPER) < SHOWS_ON_PAPER,
  );
  return clear.length <= white.length / 2;
}

/** Paper if all of the logo shows on that, or else the plate on which its faintest part shows best. */
export function groundFor(rgba: Buffer, width: number): Colour {
  const rows = sampleRows(rgba, width);
  const outline = rows.flatMap(outlineOf);
  const faintestOn = (ground: Colour): number =>
    Uint8Array.from(outline, ink => distance(ink, ground))
      .sort()
      .at(SPECKS * outline.length) ?? Infinity;

  if (hasOwnGround(rows.flat()) || faintestOn(PAPER) >= SHOWS_ON_PAPER)
    return PAPER;
  return PLATES.reduce((best, plate) =>
    faintestOn(best) < Math.min(faintestOn(plate), SHOWS_ON_PLATE)
      ? plate
      : best,
  );
}
