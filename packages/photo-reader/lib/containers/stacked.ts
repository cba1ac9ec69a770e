import { median, medianBy, orderBy } from 'es-toolkit';

import { lettersAndDigits, textOf } from '../models/glyphs';
import { LINE_HEIGHT, type Scanner } from '../page/scanner';
import {
  type Box,
  contains,
  distance,
  enclose,
  pad,
  pointAt,
  turn,
} from '../picture/box';
import { joinTiles } from '../picture/tile';
import type { Ballot } from './ballot';
import { findColumns } from './columns';
import { NUMBER_LENGTH } from './spellings';

/** How much wider and taller than itself each character is cut out, and into how many pixels. */
interface Cut {
  wider: number;
  taller: number;
  pixels: number;
}

const CUTS = {
  usual: { wider: 1.5, taller: 1.28, pixels: 28 },
  tight: { wider: 1.35, taller: 1.18, pixels: 24 },
  wide: { wider: 1.8, taller: 1.35, pixels: 36 },
} satisfies Record<string, Cut>;

/** The part of a framed check digit that lies inside its frame. The tight cut keeps only that. */
const INSIDE_FRAME = { width: 0.7, height: 0.85 };
/** The margin that the detector leaves round a line, so that sizes compare between layouts. */
const LINE_MARGIN = 0.25;
/** A step this many times the column's usual one has room for another character. */
const ROOM_FOR_ONE = 1.8;

/** What a first reading shows if the column is worth more, and if it is surely the right way up. */
const PROMISING = /[A-Z]\w*\d{4}|\d{6}/;
const RIGHT_WAY_UP = /U\d{4}/;
/** A name painted down a wall. It shows at several levels, and is read only once. */
const WORD = /^[A-Z]{9,}$/;
/** A piece of text this much taller than wide may be two characters of a column. */
const TWO_STACKED = 1.3;

/** Lays a column's characters side by side, reads them as a line, and gives that reading to the ballot. */
async function readColumn(
  scanner: Scanner,
  ballot: Ballot,
  column: Box[],
  cut: Cut,
): Promise<string> {
  const usualWidth = medianBy(column, box => box.width);
  const tiles = column.map((box, place) => {
    const size =
      cut === CUTS.tight && place === NUMBER_LENGTH - 1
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

/**
 * A worn character breaks up and drops out of its column, or leaves only a half. This cuts cells
 * where such characters would stand, so that the recogniser can see what is there.
 */
function withMissingCells(column: Box[], text: string): Box[] {
  const steps = column.map((box, index) =>
    distance(box, column[index - 1] ?? box),
  );
  const pitch = median(steps.slice(1));
  const size = {
    width: medianBy(column, box => box.width),
    height: medianBy(column, box => box.height),
  };
  const cellFrom = (box: Box, down: number): Box => ({
    ...box,
    ...size,
    ...pointAt(box, 0, down),
  });
  return column.flatMap((box, index) => {
    const step = steps[index] ?? 0;
    const cells = [box];
    if (step > ROOM_FOR_ONE * pitch && text.length < NUMBER_LENGTH)
      cells.unshift(cellFrom(box, -step / 2));
    if (index === 0 && !/\w{3}U/.test(text))
      cells.unshift(cellFrom(box, -2 * pitch), cellFrom(box, -pitch));
    if (index === column.length - 1 && !/\d{7}/.test(text))
      cells.push(cellFrom(box, 1.25 * pitch));
    return cells;
  });
}

/** Reads numbers painted with one character under another, until the ballot is sure of one. */
export async function readStacked(
  scanner: Scanner,
  ballot: Ballot,
  view: Box,
  pixels: number,
): Promise<void> {
  const letters: Box[] = [];
  for (const found of findColumns(scanner.picture, view, pixels)) {
    if (found.every(box => letters.some(letter => contains(letter, box))))
      continue;
    const isSettled = (): boolean => found.some(box => ballot.isSettled(box));
    const texts: string[] = [];
    for (const column of [found, found.map(box => turn(box, 2)).reverse()]) {
      const text = await readColumn(scanner, ballot, column, CUTS.usual);
      if (
        !isSettled() &&
        PROMISING.test(text) &&
        column.length >= NUMBER_LENGTH
      )
        await readColumn(scanner, ballot, column, CUTS.tight);
      if (!isSettled() && PROMISING.test(text))
        await readColumn(
          scanner,
          ballot,
          withMissingCells(column, text),
          CUTS.wide,
        );
      if (isSettled()) return;
      texts.push(text);
      if (RIGHT_WAY_UP.test(text)) break;
    }
    if (texts.some(text => WORD.test(text)) && !PROMISING.test(texts.join()))
      letters.push(...found);
  }
}

/** Views round the tallest pieces of text, each high enough for a whole column of which it is part. */
export function columnLeads(boxes: Box[]): Box[] {
  const tall = boxes.filter(box => box.height > TWO_STACKED * box.width);
  return orderBy(tall, ['height'], ['desc']).map(box => ({
    ...box,
    width: 5 * box.width,
    height: Math.max(box.height + 4 * box.width, 26 * box.width - box.height),
  }));
}
