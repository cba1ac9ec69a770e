import { inRange, maxBy, orderBy } from 'es-toolkit';

import type { Scanner } from '../page/scanner';
import { findBands } from '../picture/bands';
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
import type { Sighting } from '../sighting';
import { bodyUnder } from './body';
import { type Setting, SPREAD } from './evidence';
import { findLightPatch } from './patches';
import { readSealPrint } from './print';

const ZOOM_PIXELS = 256 * 256;
const DIAGONAL_PIXELS = 416 * 416;
const MOST_SPOTS = 2;
/** High enough to find the thin gap between a barcode and its serial. */
const BAND_EDGE = 0.55;
/** A photo with more pieces of text than this is no close-up of a seal that went unseen. */
const FEW_PIECES = 8;

/** A view that holds a whole seal, in lengths of a line on it or in widths of its light patch. */
const VIEW = { perLine: 2, perPatch: 1.7 };
/** How far across a seal its lines are sought, and how long for its height a serial is. */
const FACE_PER_LINE = 1.5;
const SERIAL_LENGTH = { from: 2, to: 11 };
/** What the detector would have left round a band, in its heights. */
const BAND_MARGIN = { ends: 0.6, sides: 0.25 };

/** A short piece is taken for part of a line three times as long as it is high. */
const lineLength = ({ width, height }: Box): number =>
  Math.max(width, 3 * height);

const couldBeSerial = ({ width, height }: Box): boolean =>
  inRange(width / height, SERIAL_LENGTH.from, SERIAL_LENGTH.to);

function squareAround(box: Box, side: number): Box {
  return { ...box, width: side, height: side };
}

/** Gives the text in a view, and then the other lines of whatever small thing that text is on. */
async function* lookInto(
  scanner: Scanner,
  view: Box,
  known: Box[] = [],
): AsyncGenerator<Box[]> {
  const { picture } = scanner;
  const boxes = [...(await scanner.detect(view, ZOOM_PIXELS)), ...known].map(
    lengthwise,
  );
  yield boxes;

  // The detector takes a serial just under a barcode for part of it.
  const longest = maxBy(boxes, box => box.width);
  if (!longest) return;
  const { spread, isPlastic } = bodyUnder(picture, longest);
  if (!isPlastic || spread > SPREAD.bounded) return;
  const face = {
    ...longest,
    height: FACE_PER_LINE * lineLength(longest),
  };
  yield findBands(picture, face, BAND_EDGE)
    .filter(couldBeSerial)

    .map(band => pad(band, BAND_MARGIN.ends, BAND_MARGIN.sides));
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
    boxes.map(lengthwise).map(spot => ({ spot, rank: promise(spot) })),
    ['rank'],
    ['desc'],
  );
  const seen: Box[] = [];
  for (const { spot } of ranked) {
    if (seen.length === MOST_SPOTS) return;
    if (seen.some(middle => contains(middle, spot))) continue;
    const side = VIEW.perLine * lineLength(spot);
    const middle = squareAround(spot, side / 2);
    seen.push(middle);
    yield* lookInto(scanner, squareAround(spot, side), [spot]);
  }
}

/** Ever more searching looks for a seal's print. Each gives the pieces of text that it found. */
async function* looks(
  scanner: Scanner,
  boxes: Box[],
  setting: Setting,
): AsyncGenerator<Box[]> {
  const { picture } = scanner;
  if (setting.isCrowded && !setting.isSealStep) {
    yield boxes.map(lengthwise).filter(box => {
      if (!couldBeSerial(box)) return false;
      const { spread, isVivid } = bodyUnder(picture, box);
      return isVivid && spread < SPREAD.small;
    });
    return;
  }

  yield* zoomOn(scanner, boxes);
  if (boxes.length > FEW_PIECES && !setting.isSealStep) return;

  // The detector sees level text best, so the rest is tried at other angles too.
  const patch = findLightPatch(picture);
  if (patch) {
    const view = squareAround(patch, VIEW.perPatch * patch.width);
    yield* lookInto(scanner, turn(view, 1));
    yield* lookInto(scanner, view);
  }
  const whole = squareAround(picture.whole, Math.sqrt(areaOf(picture.whole)));
  const diagonal = await scanner.detect(
    { ...whole, angle: QUARTER_TURN / 2 },
    DIAGONAL_PIXELS,
  );
  yield* zoomOn(
    scanner,
    diagonal.filter(box => !boxes.some(known => contains(known, box))),
  );
}

/** Finds a seal by the print on it, at any angle. */
export async function readSeals(
  scanner: Scanner,
  seen: Box[],
  setting: Setting,
): Promise<Sighting[]> {
  for await (const boxes of looks(scanner, seen, setting)) {
    const seals = await readSealPrint(scanner, boxes, setting);
    if (seals.length > 0) return seals;
  }
  return [];
}
