import { median, orderBy, sumBy } from 'es-toolkit';

import { lettersAndDigits } from '../models/glyphs';
import {
  type Box,
  enclose,
  offsetOf,
  QUARTER_TURN,
  turn,
  turnTowards,
} from '../picture/box';
import type { Scanner } from './scanner';

/** The text found in a view of the photo, turned so that it reads from left to right. */
export interface Page {
  view: Box;
  /** Large and high up first, as a container's number is. */
  boxes: Box[];
  /** The size at which the view was seen. */
  pixels: number;
}

export interface RatedPage extends Page {
  /** How many clear characters its first few lines gave. */
  legibility: number;
}

/** Only a box this oblong tells which way its text runs. */
const OBLONG = 1.6;
/** A box this much taller than wide holds stacked or sideways characters. */
const TALL = 2.2;
/** How many boxes are asked which way is up. */
const WITNESSES = 6;
/** Characters that are upside down or on their side are seldom read with this certainty. */
const CLEAR = 0.95;
/** So many clear characters settle the matter without trying other ways. */
const CONVINCING = 8;
/** Most photos are upright: another way must read better by this many characters. */
const UPRIGHT_HEAD_START = 2;

export function isTall(box: Box): boolean {
  return box.height > TALL * box.width;
}

function byPromise(view: Box, boxes: Box[]): Box[] {
  const promise = (box: Box): number =>
    Math.sqrt(Math.min(box.width, box.height)) *
    (0.8 - offsetOf(view, box).down / view.height);
  return orderBy(boxes, [promise], ['desc']);
}

/** Turns a page by quarters, and then its view by the tilt of its lines. */
function turnPage({ view, boxes, pixels }: Page, quarters: number): Page {
  const angle = view.angle + quarters * QUARTER_TURN;
  const turned = boxes.map(box => turnTowards(box, angle));
  const lines = turned.filter(box => box.width > OBLONG * box.height);
  const tilt = lines.length > 0 ? median(lines.map(box => box.angle)) : angle;
  const upright = enclose([view], tilt);
  return { view: upright, boxes: byPromise(upright, turned), pixels };
}

/** The page as the photo was taken, if it had been turned from that. */
export function turnedBack(page: Page): Page | undefined {
  const quarters = Math.round(page.view.angle / QUARTER_TURN);
  return quarters % 4 === 0 ? undefined : turnPage(page, -quarters);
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

async function legibilityOf(scanner: Scanner, lines: Box[]): Promise<number> {
  let score = 0;
  for (const box of lines.slice(0, WITNESSES)) {
    if (score >= CONVINCING) break;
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
): Promise<RatedPage> {
  const boxes = await scanner.detect(view, pixels);
  const level = boxes.filter(box => box.width > OBLONG * box.height);
  const standing = boxes.filter(box => box.height > OBLONG * box.width);
  let best = { quarters: 0, score: -1 };
  for (const quarters of standing.length > level.length ? [1, 3, 0] : [0, 2]) {
    const lines = (quarters % 2 ? standing : level).map(box =>
      turn(box, quarters),
    );
    const score = await legibilityOf(
      scanner,
      byPromise(turn(view, quarters), lines),
    );
    const lead = quarters === 0 ? UPRIGHT_HEAD_START : 0;
    if (score >= CONVINCING || score + lead > best.score)
      best = { quarters, score: score + lead };
    if (score >= CONVINCING) break;
  }
  const { quarters, score } = best;
  return { ...turnPage({ view, boxes, pixels }, quarters), legibility: score };
}

/** Whether to look again with the photo turned. The detector runs lines together that lie on their side. */
export function mayLieSideways({ view, legibility }: RatedPage): boolean {
  return (
    legibility < CONVINCING || Math.round(view.angle / QUARTER_TURN) % 2 !== 0
  );
}
