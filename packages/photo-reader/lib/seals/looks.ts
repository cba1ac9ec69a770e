import { inRange, maxBy, orderBy } from 'es-toolkit';

import type { Scanner } from '../page/scanner';
import { alongPrint, findBands } from '../picture/bands';
import {
  areaOf,
  type Box,
  contains,
  distance,
  lengthwise,
  pad,
  QUARTER_TURN,
  turn,
} from '../picture/box';
import type { Picture } from '../picture/picture';
import { bodyUnder } from './body';
import { postureOf, type Setting, SPREAD } from './evidence';

const ZOOM_PIXELS = 256 * 256;
const DIAGONAL_PIXELS = 416 * 416;
const MOST_SPOTS = 2;
const MOST_BANDS = 2;
/** High enough to find the thin gap between a barcode and its serial. */
const BAND_EDGE = 0.55;
/** A photo with more pieces of text than this is no close-up of a seal that went unseen. */
const FEW_PIECES = 8;

/** A view that holds a whole seal, in lengths of a line on it. */
const VIEW_PER_LINE = 2;
/** Views of a patch: in its widths, and the size at which each is seen. */
const PATCH_VIEWS = {
  whole: { reach: 1.4, pixels: 224 * 224 },
  close: { reach: 1.1, pixels: 256 * 256 },
};
/** How words and weights start, and serials do not. */
const DOOR_TEXT = /^[A-Z .]{5}|\d[.,]\d/;
/** How far across a seal its lines are sought, and how long for its height a serial is. */
const FACE_PER_LINE = 1.5;
const SERIAL_LENGTH = { from: 2, to: 11 };
/** How many degrees a seal's print may lie off a line found on it, and off a logo or a patch. */
const TILT = { ofLine: 12, any: 90 };
/** What the detector would have left round a band, in its heights. */
const BAND_MARGIN = { ends: 0.6, sides: 0.25 };

/** A short piece is taken for part of a line three times as long as it is high. */
const lineLength = ({ width, height }: Box): number =>
  Math.max(width, 3 * height);

const couldBeSerial = ({ width, height }: Box): boolean =>
  inRange(width / height, SERIAL_LENGTH.from, SERIAL_LENGTH.to);

export function squareAround(box: Box, side: number): Box {
  return { ...box, width: side, height: side };
}

function bandsOn(picture: Picture, face: Box): Box[] {
  return findBands(picture, face, BAND_EDGE)
    .filter(couldBeSerial)
    .slice(0, MOST_BANDS)
    .map(band => pad(band, BAND_MARGIN.ends, BAND_MARGIN.sides));
}

/** The lines on whatever small thing some text is on. The detector takes a serial just under a barcode for part of it. */
function bandsBeside(picture: Picture, boxes: Box[]): Box[] {
  const longest = maxBy(boxes.map(lengthwise), box => box.width);
  if (!longest) return [];
  const { spread, isPlastic } = bodyUnder(picture, longest);
  if (!isPlastic || spread > SPREAD.bounded) return [];
  const face = { ...longest, height: FACE_PER_LINE * lineLength(longest) };
  const tilt = couldBeSerial(longest) ? TILT.ofLine : TILT.any;
  return bandsOn(picture, alongPrint(picture, face, tilt));
}

/** The text in a view that holds the whole of the seal that a line is on. */
export function textAround(scanner: Scanner, line: Box): Promise<Box[]> {
  return scanner.detect(
    squareAround(line, VIEW_PER_LINE * lineLength(line)),
    ZOOM_PIXELS,
  );
}

/** Looks squarely and closely at the likeliest pieces of text, which parts a serial from its barcode. */
async function* zoomOn(scanner: Scanner, boxes: Box[]): AsyncGenerator<Box[]> {
  const promise = (box: Box): number => {
    const { spread, isPlastic } = bodyUnder(scanner.picture, box);
    // Cameras stamp their name and the time in the corners.
    const { whole } = scanner.picture;
    const centrality = 1 - distance(box, whole) / Math.hypot(whole.x, whole.y);
    return (
      Math.sqrt(areaOf(box)) *
      centrality *
      (1.1 - spread) *
      (isPlastic ? 1 : 0.3)
    );
  };
  const ranked = orderBy(
    boxes
      .map(lengthwise)
      .filter(
        spot => lineLength(spot) < Math.sqrt(areaOf(scanner.picture.whole)),
      )
      .map(spot => ({ spot, rank: promise(spot) })),
    ['rank'],
    ['desc'],
  );
  const seen: Box[] = [];
  for (const { spot } of ranked) {
    if (seen.length === MOST_SPOTS) return;
    if (seen.some(middle => contains(middle, spot))) continue;
    const middle = squareAround(spot, lineLength(spot));
    seen.push(middle);
    const found = [
      ...(await textAround(scanner, spot)),
      ...boxes.filter(box => contains(middle, box)),
    ];
    yield found;
    yield bandsBeside(scanner.picture, found);
  }
}

/** The detector sees level text best. A seal mostly hangs, so its print is first taken to run down it. */
async function* lookAtPatch(
  scanner: Scanner,
  patch: Box,
  known: Box[],
): AsyncGenerator<Box[]> {
  const { reach, pixels } = PATCH_VIEWS.whole;
  const view = squareAround(patch, reach * patch.width);
  const face = squareAround(patch, patch.width / 2);
  const boxes = known
    .map(lengthwise)
    .filter(box => contains(patch, box) && couldBeSerial(box));
  const isLevel = boxes.some(
    box => Math.abs(Math.cos(box.angle)) > Math.SQRT1_2,
  );
  const all: Box[] = [];
  for (const quarters of isLevel ? [0, 1] : [1, 0]) {
    const found = await scanner.detect(turn(view, quarters), pixels, face);
    all.push(...found);
    yield [...found, ...boxes];
  }
  yield bandsBeside(scanner.picture, all);
}

/** A seal that hangs askew is seen best from the direction of its own print. */
async function* lookAlongPrint(
  scanner: Scanner,
  patch: Box,
): AsyncGenerator<Box[]> {
  const { reach, pixels } = PATCH_VIEWS.close;
  const face = alongPrint(scanner.picture, patch, TILT.any);
  yield await scanner.detect(
    squareAround(face, reach * face.width),
    pixels,
    squareAround(face, face.width / 2),
  );
  yield bandsOn(scanner.picture, face);
}

/** The looks that find most seals. Each gives the pieces of text that it found. */
export async function* firstLooks(
  scanner: Scanner,
  boxes: Box[],
  [patch]: Box[],
  setting: Setting,
): AsyncGenerator<Box[]> {
  const { picture } = scanner;
  if (setting.isCrowded && !setting.isSealStep) {
    const words = scanner
      .linesRead()
      .filter(({ text }) => DOOR_TEXT.test(text));
    yield boxes.map(lengthwise).filter(box => {
      const { isLevel, isSmall } = postureOf(picture, box);
      if (!couldBeSerial(box)) return false;
      if ((isLevel && isSmall) || words.some(word => contains(box, word.box)))
        return false;
      const { spread, isVivid } = bodyUnder(picture, box);
      return isVivid && spread < SPREAD.small;
    });
    return;
  }
  if (patch) yield* lookAtPatch(scanner, patch, boxes);
  yield* zoomOn(scanner, boxes);
}

/** What the detector misses at one size or angle, it often finds at another. */
export async function* lastLooks(
  scanner: Scanner,
  boxes: Box[],
  [patch, nextPatch]: Box[],
  { isSealStep, isCrowded }: Setting,
): AsyncGenerator<Box[]> {
  const isFullOfText = boxes.length > FEW_PIECES;
  if (isSealStep ? isCrowded && isFullOfText : isCrowded || isFullOfText)
    return;
  if (patch) yield* lookAlongPrint(scanner, patch);
  if (nextPatch) yield* lookAtPatch(scanner, nextPatch, boxes);
  const { whole } = scanner.picture;
  const diagonal = await scanner.detect(
    {
      ...squareAround(whole, Math.sqrt(areaOf(whole))),
      angle: QUARTER_TURN / 2,
    },
    DIAGONAL_PIXELS,
  );
  yield* zoomOn(
    scanner,
    diagonal.filter(box => !boxes.some(known => contains(known, box))),
  );
}
