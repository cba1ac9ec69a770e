import { medianBy } from 'es-toolkit';

import { lettersAndDigits, textOf } from '../models/glyphs';
import { LINE_HEIGHT, type Scanner } from '../page/scanner';
import { type Box, enclose, pad, turn } from '../picture/box';
import { joinTiles } from '../picture/tile';
import type { Ballot } from './ballot';
import { findColumns } from './columns';
import { NUMBER_LENGTH } from './spellings';

/** Ways to cut out each character: how much wider and taller than itself, and into how many pixels. */
const CUTS = [
  { wider: 1.5, taller: 1.28, pixels: 28, unframe: false },
  { wider: 1.35, taller: 1.18, pixels: 24, unframe: true },
] as const;
/** The part of a framed check digit that lies inside its frame. */
const INSIDE_FRAME = { width: 0.7, height: 0.85 };
/** The margin that the detector leaves round a line, so that sizes compare between layouts. */
const LINE_MARGIN = 0.25;

/** Lays a column's characters side by side, reads them as a line and casts that. */
async function readColumn(
  scanner: Scanner,
  ballot: Ballot,
  column: Box[],
  cut: (typeof CUTS)[number],
): Promise<string> {
  const usualWidth = medianBy(column, box => box.width);
  const tiles = column.map((box, place) => {
    const size =
      cut.unframe && place === NUMBER_LENGTH - 1
        ? {
            width: box.width * INSIDE_FRAME.width,
            height: box.height * INSIDE_FRAME.height,
          }
        : {
            width: Math.max(1.2 * box.width, cut.wider * usualWidth),
            height: box.height * cut.taller,
          };
    return scanner.picture.cut({ ...box, ...size }, cut.pixels, LINE_HEIGHT);
  });
  const glyphs = await scanner.readTile(joinTiles(tiles));
  const boxes = column.map(box => pad(box, LINE_MARGIN, LINE_MARGIN));
  ballot.cast(glyphs, {
    box: enclose(
      boxes,
      medianBy(boxes, box => box.angle),
    ),
    size: medianBy(boxes, box => box.height),
  });
  return textOf(lettersAndDigits(glyphs));
}

/** Reads numbers painted with one character under another, until the ballot is sure of one. */
export async function readStacked(
  scanner: Scanner,
  ballot: Ballot,
  view: Box,
  pixels: number,
): Promise<void> {
  for (const found of findColumns(scanner.picture, view, pixels)) {
    const isSettled = (): boolean => found.some(box => ballot.isSettled(box));
    for (const column of [found, found.map(box => turn(box, 2)).reverse()]) {
      const text = await readColumn(scanner, ballot, column, CUTS[0]);
      if (isSettled()) return;
      if (!/[A-Z]{2}\w*\d{4}/.test(text)) continue;
      await readColumn(scanner, ballot, column, CUTS[1]);
      if (isSettled()) return;
      if (/U\d{4}/.test(text)) break;
    }
  }
}
