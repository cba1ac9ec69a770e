import { orderBy, sumBy } from 'es-toolkit';

import { lettersAndDigits } from '../models/glyphs';
import { boxesUnder, nextInRow } from '../page/layout';
import type { Line } from '../page/line';
import type { Scanner } from '../page/scanner';
import {
  type Box,
  contains,
  distance,
  lengthwise,
  offsetOf,
  turn,
  turnTowards,
} from '../picture/box';
import { isWording } from './evidence';

const MOST_LINES = 5;
/** Seals are printed narrow, and doubled characters run together unless they are widened. */
const STRETCH = 1.25;
/** So many clear characters are not upside down, so the other way need not be tried. */
const PLAINLY_UPRIGHT = /\w{8}|[A-Z]{4}|([23457].*){3}/;
const CERTAIN = 0.8;
/** In heights. Letters further from a serial are a brand name. */
const PREFIX_REACH = { before: 1.5, above: 0.35 };
/** Smaller print, in pixels, cannot be read. A piece that is shorter for its height is a logo or a QR code. */
const LEAST = { width: 24, height: 7, length: 1.6 };

export const clarityOf = ({ glyphs }: Line): number =>
  sumBy(lettersAndDigits(glyphs), ({ certainty }) => certainty ** 4);

const isCertain = ({ glyphs }: Line): boolean =>
  lettersAndDigits(glyphs).every(({ certainty }) => certainty >= CERTAIN);

const isPlain = (line: Line): boolean =>
  PLAINLY_UPRIGHT.test(line.compact) && isCertain(line);

/** Whether a box shows nothing but a line that was read before. An unclear one is worth reading from another crop. */
function repeats(box: Box, line: Line): boolean {
  const { along, down } = offsetOf(line.box, box);
  return (
    Math.abs(down) < line.box.height / 4 &&
    Math.abs(along) + box.width / 2 < (line.box.width + line.box.height) / 2 &&
    isPlain(line)
  );
}

/** Tries first the way that the nearest plain print runs. */
async function readEitherWayUp(scanner: Scanner, box: Box): Promise<Line> {
  const neighbour = scanner
    .linesRead()
    .find(
      line => isPlain(line) && distance(line.box, box) < line.box.width / 2,
    );
  const agreement = neighbour ? Math.cos(neighbour.box.angle - box.angle) : 0;
  const likelier = agreement < 0 ? turn(box, 2) : box;
  const line = await scanner.read(likelier, STRETCH);
  if (isPlain(line) || (Math.abs(agreement) > 0.9 && !/\d\d/.test(line.text)))
    return line;
  const turned = await scanner.read(turn(likelier, 2), STRETCH);
  return clarityOf(turned) > clarityOf(line) ? turned : line;
}

/** Reads the longest of some pieces of text that may lie any way up, and gives the clearest first. */
export async function readPrint(
  scanner: Scanner,
  boxes: Box[],
): Promise<Line[]> {
  const legible = boxes
    .map(lengthwise)
    .filter(
      box =>
        box.height >= LEAST.height &&
        box.width >= Math.max(LEAST.width, LEAST.length * box.height) &&
        contains(scanner.picture.whole, box),
    );
  const lines = new Set<Line>();
  for (const box of orderBy(legible, ['width'], ['desc'])) {
    if (lines.size === MOST_LINES) break;
    lines.add(
      scanner.linesRead().find(line => repeats(box, line)) ??
        (await readEitherWayUp(scanner, box)),
    );
  }
  return orderBy([...lines], [clarityOf], ['desc']);
}

/** Letters that stand apart from a serial of digits, before it or above it. They fill their box, unlike a scrap of a logo. */
export async function prefixOf(
  scanner: Scanner,
  serial: Line,
  boxes: Box[],
): Promise<Line | undefined> {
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
      line.box.width < (line.compact.length + 1) * line.box.height &&
      isCertain(line) &&
      !isWording(line)
    )
      return line;
  }
  return undefined;
}
