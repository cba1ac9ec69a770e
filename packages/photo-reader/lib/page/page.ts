import { maxBy, median, orderBy, partition, sumBy } from 'es-toolkit';

import { lettersAndDigits } from '../models/glyphs';
import {
  areaOf,
  type Box,
  enclose,
  QUARTER_TURN,
  turn,
  turnTowards,
} from '../picture/box';
import type { Scanner } from './scanner';

/** The text found in a view of the photo, turned so that it reads from left to right. */
export interface Page {
  view: Box;
  /** Largest characters first. */
  boxes: Box[];
  /** The size at which the view was seen. */
  pixels: number;
}

/** Only a box this oblong tells which way its text runs. */
const OBLONG = 1.6;
/** A box this much taller than wide holds stacked or sideways characters. */
const TALL = 2.2;
/** How many boxes are asked which way is up. */
const WITNESSES = 4;
/** Characters that are upside down or on their side are seldom read with this certainty. */
const CLEAR = 0.95;
/** So many clear characters, net of unclear ones, settle the matter without trying other ways. */
const CONVINCING = 8;
/** Most photos are upright: another way must read better by this many characters. */
const UPRIGHT_HEAD_START = 2;

export function isTall(box: Box): boolean {
  return box.height > TALL * box.width;
}

/** Turns a page by quarters, and then its view by the tilt of its lines. */
export function turnPage(
  { view, boxes, pixels }: Page,
  quarters: number,
): Page {
  const angle = view.angle + quarters * QUARTER_TURN;
  const turned = boxes.map(box => turnTowards(box, angle));
  const [lines, others] = partition(
    turned,
    box => box.width > OBLONG * box.height,
  );
  const tilt = lines.length > 0 ? median(lines.map(box => box.angle)) : angle;
  return {
    pixels,
    view: enclose([view], tilt),
    boxes: orderBy(
      [...lines, ...others],
      [box => Math.min(box.width, box.height)],
      ['desc'],
    ),
  };
}

/** Looks at a view whose text is known to run its way. */
export async function lookAt(
  scanner: Scanner,
  view: Box,
  pixels: number,
): Promise<Page> {
  return turnPage(
    { view, boxes: await scanner.detect(view, pixels), pixels },
    0,
  );
}

async function legibility(scanner: Scanner, lines: Box[]): Promise<number> {
  let score = 0;
  for (const box of orderBy(lines, [areaOf], ['desc']).slice(0, WITNESSES)) {
    const glyphs = lettersAndDigits((await scanner.peek(box)).glyphs);
    score += sumBy(glyphs, ({ certainty }) => (certainty >= CLEAR ? 1 : 0));
  }
  return score;
}

/** Looks at a view and works out which way is up, by reading a few of its lines each way. */
export async function lookAnyWayUp(
  scanner: Scanner,
  view: Box,
  pixels: number,
): Promise<Page> {
  const boxes = await scanner.detect(view, pixels);
  const level = boxes.filter(box => box.width > OBLONG * box.height);
  const standing = boxes.filter(box => box.height > OBLONG * box.width);
  const ways = [
    {
      quarters: 0,
      score: (await legibility(scanner, level)) + UPRIGHT_HEAD_START,
    },
  ];
  const mostlyStanding = standing.length > level.length;
  if (
    mostlyStanding ||
    ways.every(({ score }) => score < CONVINCING + UPRIGHT_HEAD_START)
  ) {
    for (const quarters of mostlyStanding ? [1, 3] : [2]) {
      const lines = (mostlyStanding ? standing : level).map(box =>
        turn(box, quarters),
      );
      ways.push({ quarters, score: await legibility(scanner, lines) });
    }
  }
  const quarters = maxBy(ways, ({ score }) => score)?.quarters ?? 0;
  return turnPage({ view, boxes, pixels }, quarters);
}
