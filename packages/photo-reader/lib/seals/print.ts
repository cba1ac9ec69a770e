import { orderBy, sumBy } from 'es-toolkit';

import { lettersAndDigits } from '../models/glyphs';
import { boxesUnder, nextInRow } from '../page/layout';
import { type Line, partOf } from '../page/line';
import type { Scanner } from '../page/scanner';
import {
  type Box,
  coincide,
  distance,
  enclose,
  lengthwise,
  pad,
  turn,
  turnTowards,
} from '../picture/box';
import { confirmSerial } from '../serials/confirm';
import { findSerials } from '../serials/serials';
import type { Sighting } from '../sighting';
import { bodyUnder } from './body';
import {
  hasSealShape,
  isSealNumber,
  isWording,
  type Setting,
} from './evidence';

const MOST_LINES = 5;
/** Seals are printed narrow, and doubled characters run together unless they are widened. */
const STRETCH = 1.25;
/** So many clear characters are not upside down, so the other way need not be tried. */
const PLAINLY_UPRIGHT = /\w{8}|[A-Z]{4}/;
/** The detector often misses a serial's first or last characters. Look this many heights further. */
const LOOK_FURTHER = 1.8;
const CERTAIN = 0.8;
/** How retail barcodes are printed, and seals are not. */
const DIGIT_GROUPS = /\d{2} +\d{5}|\d{5} +\d{3}/;
/** In heights. Letters further from a serial are a brand name. */
const PREFIX_REACH = { before: 1.5, above: 0.35 };

const clarityOf = ({ glyphs }: Line): number =>
  sumBy(lettersAndDigits(glyphs), ({ certainty }) => certainty ** 4);

const isCertain = ({ glyphs }: Line): boolean =>
  lettersAndDigits(glyphs).every(({ certainty }) => certainty >= CERTAIN);

async function readEitherWayUp(scanner: Scanner, box: Box): Promise<Line> {
  const line = await scanner.read(box, STRETCH);
  if (PLAINLY_UPRIGHT.test(line.compact) && isCertain(line)) return line;
  const turned = await scanner.read(turn(box, 2), STRETCH);
  return clarityOf(turned) > clarityOf(line) ? turned : line;
}

/** A line's serial, if it has just one. */
function serialIn(line: Line): Line | undefined {
  const [only, other] = findSerials(line.text);
  return only && !other ? partOf(line, only.start, only.end) : undefined;
}

async function wholeSerial(
  scanner: Scanner,
  serial: Line,
): Promise<Line | undefined> {
  const wider = await scanner.read(
    pad(serial.box, LOOK_FURTHER, 0.05),
    STRETCH,
  );
  if (DIGIT_GROUPS.test(wider.text)) return undefined;
  const longer = serialIn(wider);
  return longer && clarityOf(longer) > clarityOf(serial) + 0.5
    ? wholeSerial(scanner, longer)
    : serial;
}

/** Letters that stand apart from a serial of digits, before it or above it. */
async function prefixOf(
  scanner: Scanner,
  serial: Line,
  boxes: Box[],
): Promise<Line | undefined> {
  if (!/^\d/.test(serial.compact)) return undefined;
  for (const found of boxes) {
    const box = turnTowards(found, serial.box.angle);
    if (
      !nextInRow(box, [serial.box], PREFIX_REACH.before) &&
      boxesUnder(box, [serial.box], PREFIX_REACH.above).length === 0
    )
      continue;
    const line = await scanner.read(
      { ...box, angle: serial.box.angle },
      STRETCH,
    );
    if (
      /^[A-Z]{1,5}(-[A-Z]{0,3})?$/.test(line.text.replaceAll(' ', '')) &&
      isCertain(line) &&
      !isWording(line)
    )
      return line;
  }
  return undefined;
}

/** Reads the seal numbers among some pieces of text that may lie any way up. */
export async function readSealPrint(
  scanner: Scanner,
  boxes: Box[],
  setting: Setting,
): Promise<Sighting[]> {
  const lines: Line[] = [];
  for (const box of orderBy(boxes.map(lengthwise), ['width'], ['desc']).slice(
    0,
    MOST_LINES,
  ))
    lines.push(await readEitherWayUp(scanner, box));

  const seals: Sighting[] = [];
  for (const part of orderBy(
    lines.flatMap(line => serialIn(line) ?? []),
    [clarityOf],
    ['desc'],
  )) {
    if (
      seals.some(({ box }) => coincide(box, part.box)) ||
      !/\d{3}/.test(part.compact)
    )
      continue;
    const serial = await wholeSerial(scanner, part);
    if (!serial) continue;
    const { box } = serial;
    const print = lines.filter(line => distance(line.box, box) < box.width);
    const body = bodyUnder(scanner.picture, box);
    const isSeal = (value: string): boolean =>
      hasSealShape(value) && isSealNumber(value, body, print, setting);
    if (!findSerials(serial.text).some(({ value }) => isSeal(value))) continue;
    const confirmed = await confirmSerial(scanner, serial);
    if (!confirmed || !isSeal(confirmed)) continue;
    const prefix = await prefixOf(scanner, serial, boxes);
    const value = (prefix?.text.replaceAll(' ', '') ?? '') + confirmed;
    if (hasSealShape(value))
      seals.push({
        value,
        box: enclose([box, prefix?.box ?? box], box.angle),
        size: box.height,
      });
  }
  return orderBy(seals, ['size'], ['desc']);
}
