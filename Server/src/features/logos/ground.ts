// A logo is stored opaque. These rules choose the colour behind its clear parts, so that none of its ink vanishes.

interface Colour {
  r: number;
  g: number;
  b: number;
}

/** A pixel's colour, or null where it is clear. */
type Ink = Colour | null;

/** A row or a column. */
interface Line {
  inks: Ink[];
  /** The pixels on either side of one of its own, a fringe's width away. */
  beside: (place: number) => Ink[];
}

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
/** A badge has at least this share of its outline in white. */
const RIM = 0.8;
const MOST_LINES = 200;

/** Each channel counts as it does for brightness. */
function distance(a: Colour, b: Colour): number {
  return Math.sqrt(
    0.3 * (a.r - b.r) ** 2 + 0.59 * (a.g - b.g) ** 2 + 0.11 * (a.b - b.b) ** 2,
  );
}

const isWhite = (ink: Colour): boolean => distance(ink, PAPER) < SHOWS_ON_PAPER;

/** Some of the rows and some of the columns. Rows alone would miss a rule under the name. */
function sampleLines(rgba: Buffer, width: number): Line[] {
  const height = rgba.length / 4 / width;
  function inkAt(x: number, y: number): Ink {
    if (x < 0 || x >= width || y < 0 || y >= height) return null;
    const channel = (offset: number): number =>
      rgba.readUInt8(4 * (y * width + x) + offset);
    return channel(3) < 128
      ? null
      : { r: channel(0), g: channel(1), b: channel(2) };
  }
  function sample(all: number, length: number, at: typeof inkAt): Line[] {
    const count = Math.min(all, MOST_LINES);
    return Array.from({ length: count }, (_, index) => {
      const line = Math.floor((index * all) / count);
      return {
        inks: Array.from({ length }, (_, place) => at(place, line)),
        beside: place => [at(place, line - FRINGE), at(place, line + FRINGE)],
      };
    });
  }
  return [
    ...sample(height, width, inkAt),
    ...sample(width, height, (y, x) => inkAt(x, y)),
  ];
}

/** The ink at both ends of each stroke. Only this meets the ground: white letters on a navy badge show on anything. */
function outlineOf({ inks, beside }: Line): Colour[] {
  let start = 0;
  return inks.flatMap((last, end) => {
    if (!last) start = end + 1;
    if (!last || inks[end + 1]) return [];
    const inset = Math.min(FRINGE, Math.floor((end - start) / 2));
    return [start + inset, end - inset].map(place => {
      const ink = inks[place] ?? last;
      if (!isWhite(ink)) return ink;
      // The line may run along a fringe.
      return beside(place).find(other => other && !isWhite(other)) ?? ink;
    });
  });
}

/** Whether its ink stands on a white ground of its own, as on a badge with rounded corners, or it has no clear part at all. */
function hasOwnGround(pixels: Ink[], outline: Colour[]): boolean {
  const inks = pixels.filter(ink => ink !== null);
  const clear = pixels.length - inks.length;
  const white = inks.filter(isWhite).length;
  const isRimWhite = outline.filter(isWhite).length >= RIM * outline.length;
  return (
    clear === 0 || (clear <= white / 2 && white < inks.length && isRimWhite)
  );
}

/** Paper if all of the logo shows on that, or else the plate on which its faintest part shows best. */
export function groundFor(rgba: Buffer, width: number): Colour {
  const lines = sampleLines(rgba, width);
  const pixels = lines.flatMap(({ inks }) => inks);
  const outline = lines.flatMap(outlineOf);
  const faintestOn = (ground: Colour): number =>
    Uint8Array.from(outline, ink => distance(ink, ground))
      .sort()
      .at(SPECKS * outline.length) ?? Infinity;

  if (hasOwnGround(pixels, outline) || faintestOn(PAPER) >= SHOWS_ON_PAPER)
    return PAPER;
  return PLATES.reduce((best, plate) =>
    faintestOn(best) < Math.min(faintestOn(plate), SHOWS_ON_PLATE)
      ? plate
      : best,
  );
}
