import { inRange, maxBy } from 'es-toolkit';

import { type Glyph, lettersAndDigits, oddsWithTwin } from '../models/glyphs';
import { type Line, lineOf, partOf } from '../page/line';
import { LINE_HEIGHT, type Scanner } from '../page/scanner';
import { alongPrint, findBands } from '../picture/bands';
import {
  contains,
  DEGREE,
  grow,
  offsetOf,
  pad,
  pointAt,
  slice,
} from '../picture/box';
import type { Picture } from '../picture/picture';
import { findSerials } from '../serials/serials';
import { clarityOf } from './print';

/** One reading of a seal's serial. */
export interface Serial extends Line {
  value: string;
  /** The odds of each letter and digit. */
  odds: number[];
  /** All that its crop showed. */
  context: string;
}

/** Readings of one serial. The first shows all of it. */
export type Readings = [Serial, ...Serial[]];

/** A way to cut out a serial: characters beyond each end, heights above and below, and pixels for each character. */
export interface Crop {
  ends: number;
  top: number;
  bottom: number;
  pitch: number;
  isNegative?: boolean;
}

/** The edge of a seal reads as a further character, with less certainty than this. */
const EDGE = 0.55;
/** The share of a box's height that its print fills. */
const INK = 0.7;
const WIDE: Crop = { ends: 3, top: 0.04, bottom: 0.04, pitch: 22 };
/** A box may lie this many degrees off its print. Up to the first, it does no harm. */
const TILT = { slight: 4, most: 24 };
/** A line's ink ends at this share of its strokes, is so many character widths high, and reads best with this margin. */
const BAND = { edge: 0.4, from: 0.8, to: 3.5, margin: 0.3 };
/** A box fits its print if it has the best height within these factors. */
const GOOD_FIT = { from: 0.8, to: 1.35 };
/** Enough to grow from three characters to the longest serial. */
const MOST_WIDENINGS = 5;
/** A series and a year may stand apart from the running number, as in "A4 24 1061521". */
const SERIES = /^[A-Z]{1,3}\d{1,3}( \d{1,2})? (?=\d{5})/;

const oddsOf = (glyph: Glyph): number => oddsWithTwin(glyph, glyph.symbol);

function withoutEdges(line: Line): Line {
  const isClear = line.glyphs.map(
    glyph => /\w/.test(glyph.symbol) && oddsOf(glyph) >= EDGE,
  );
  return partOf(
    line,
    Math.max(0, isClear.indexOf(true)),
    isClear.lastIndexOf(true) + 1,
  );
}

function withSeriesJoined(line: Line): Line {
  const end = SERIES.exec(line.text)?.[0].length ?? 0;
  return lineOf(
    line.box,
    line.glyphs.filter(({ symbol }, at) => symbol !== ' ' || at >= end),
  );
}

/** The longest serial in a line. */
export function serialIn(read: Line): Serial | undefined {
  const line = withSeriesJoined(withoutEdges(read));
  const found = maxBy(findSerials(line.text), ({ value }) => value.length);
  if (!found) return undefined;
  const part = partOf(line, found.start, found.end);
  const odds = lettersAndDigits(part.glyphs).map(oddsOf);
  return { ...part, value: found.value, odds, context: read.text };
}

/** Where a serial's first and last characters stand, and the step from one to the next, as fractions of its box. */
function spacingOf(glyphs: Glyph[]): Record<'first' | 'last' | 'step', number> {
  const first = glyphs.at(0)?.at ?? 0;
  const last = glyphs.at(-1)?.at ?? 1;
  return { first, last, step: (last - first) / (glyphs.length - 1) };
}

/** Reads a serial again from another crop. The box of the result keeps to the same line. */
export async function readAgain(
  scanner: Scanner,
  { box, glyphs }: Serial,
  { ends, top, bottom, pitch, isNegative }: Crop,
): Promise<Serial | undefined> {
  const { first, last, step } = spacingOf(glyphs);
  const reach = (ends + 0.5) * step;
  const crop = grow(slice(box, first - reach, last + reach), { top, bottom });
  const naturalPitch = (LINE_HEIGHT * step * box.width) / crop.height;
  const ink = { ...slice(box, first, last), height: INK * box.height };
  const again = serialIn(
    await scanner.read(crop, pitch / naturalPitch, {
      subject: ink,
      isNegative,
    }),
  );
  return (
    again && {
      ...again,
      box: {
        ...box,
        ...pointAt(box, offsetOf(box, again.box).along, 0),
        width: again.box.width,
      },
    }
  );
}

/**
 * The detector's box may lie askew, or take in the barcode above. The letters at its start then
 * run out of every crop alike, and all readings would agree without them.
 */
async function refit(scanner: Scanner, part: Serial): Promise<Serial> {
  const { picture } = scanner;
  const view = alongPrint(picture, pad(part.box, 0, 0.25), TILT.most);
  const pitch = part.box.width / part.glyphs.length;
  const boxes = findBands(picture, view, BAND.edge)
    .filter(
      band =>
        contains(part.box, band) &&
        inRange(band.height / pitch, BAND.from, BAND.to),
    )
    .slice(0, 2)
    .map(band => pad(band, 0, BAND.margin));
  const fits = boxes.some(
    ({ angle, height }) =>
      Math.abs(angle - part.box.angle) < TILT.slight * DEGREE &&
      inRange(height / part.box.height, GOOD_FIT.from, GOOD_FIT.to),
  );
  let best = part;
  for (const box of fits ? [] : boxes) {
    const again = await readAgain(scanner, { ...part, box }, WIDE);
    // The fitted box is the better start, unless it loses a character.
    const toBeat = clarityOf(best) - (best === part ? 0.5 : 0);
    if (again && clarityOf(again) > toBeat) best = again;
  }
  return best;
}

/** The detector often finds only part of a serial. Widens the crop until it shows no further character. */
export async function widen(scanner: Scanner, part: Serial): Promise<Readings> {
  let whole = await refit(scanner, part);
  for (let round = 0; round < MOST_WIDENINGS; round++) {
    const wider = await readAgain(scanner, whole, WIDE);
    if (!wider) break;
    if (wider.compact.length <= whole.compact.length) return [whole, wider];
    // A box that cut off the serial's ends is usually too low as well.
    whole = { ...wider, box: grow(wider.box, WIDE) };
  }
  return [whole];
}

/** Whether the photo ends before it could show one more character. */
export function runsOffPhoto(
  { whole }: Picture,
  { box, glyphs }: Serial,
): boolean {
  const { first, last, step } = spacingOf(glyphs);
  return [first - step, last + step].some(
    at => !contains(whole, pointAt(box, (at - 0.5) * box.width, 0)),
  );
}
