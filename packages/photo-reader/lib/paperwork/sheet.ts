import { clamp, medianBy, orderBy } from 'es-toolkit';

import { showsDoorMarkings } from '../containers/skim';
import { rowsOf } from '../page/layout';
import type { Line } from '../page/line';
import { isTall, lookAt, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { findBands } from '../picture/bands';
import { areaOf, type Box, contains } from '../picture/box';
import type { Picture } from '../picture/picture';
import { findLabels } from './labels';

/** A line this many times longer than high is a phrase. Doors and seals carry few. */
const PHRASE_LENGTH = 6.5;
const FEWEST_PHRASES = { anywhere: 4, onDoor: 8 };
/** How our labels start, and other words of shipping papers, as far as a peek shows. */
const LABEL_START = /B[O0]{2}K|^BKN?G|SEAL(?!E)|订舱|[封箱][条号]|铅封/;
const PAPER_WORD =
  /^(CONT|CNTR|VESS|VOY|SHIPP|CONSI|CARRI|DATE|B\/L|PORT|ORDER|TRUCK|DRIVE)/;
const FEWEST_PAPER_WORDS = 2;

/** Ascenders and descenders hold this share of the strokes of a line's busiest row. */
const INK_EDGE = 0.15;
/** The recogniser reads best when a line's box is this much higher than its ink. */
const INK_MARGIN = 1.55;

/** The detector parts lines and cells well when they are this many pixels high. */
const GOOD_LINE_HEIGHT = 28;
/** Detection takes about 170 bytes of memory for each pixel. */
const MOST_PIXELS = 1152 * 864;
/** Looking again pays only at this many times the pixels. */
const WORTHWHILE_GAIN = 1.4;
/** Longer lines are the small print of terms and conditions. */
const SMALL_PRINT_LENGTH = 55;

export async function isPaperwork(
  scanner: Scanner,
  page: Page,
  peeks: Line[],
): Promise<boolean> {
  const { boxes } = page;
  const isDoor = showsDoorMarkings(scanner, page);
  const phrases = boxes.filter(box => box.width > PHRASE_LENGTH * box.height);
  if (
    phrases.length >= (isDoor ? FEWEST_PHRASES.onDoor : FEWEST_PHRASES.anywhere)
  )
    return true;
  if (peeks.some(({ text }) => LABEL_START.test(text))) return true;
  if (
    new Set(peeks.flatMap(({ text }) => PAPER_WORD.exec(text)?.[0] ?? []))
      .size >= FEWEST_PAPER_WORDS
  )
    return true;
  if (isDoor) return false;

  // A short note may have its label or number in the middle of a line.
  const lines = boxes.filter(box => box.width > box.height);
  for (const box of orderBy(lines, ['width'], ['desc']).slice(
    0,
    FEWEST_PHRASES.anywhere,
  )) {
    const { text, compact } = await scanner.readQuickly(box);
    const kinds = findLabels(text).flatMap(label => label.kinds);
    if (
      kinds.includes('booking') ||
      kinds.includes('seal') ||
      /\w[A-Z]{3}U\d{7}/.test(compact)
    )
      return true;
  }
  return false;
}

/** The detector's box round a long line is so loose that its print comes out too small. */
function tighten(picture: Picture, box: Box): Box {
  const ink = findBands(picture, box, INK_EDGE).find(band =>
    contains(band, box),
  );
  return ink
    ? {
        ...ink,
        height: clamp(INK_MARGIN * ink.height, box.height / 2, box.height),
      }
    : box;
}

/** Reads a whole sheet in reading order, looking again squarely and closer if its print is small. */
export async function readSheet(scanner: Scanner, seen: Page): Promise<Line[]> {
  const lineHeight = medianBy(seen.boxes, box => box.height);
  const pixels = Math.min(
    MOST_PIXELS,
    areaOf(seen.view) * (GOOD_LINE_HEIGHT / lineHeight) ** 2,
  );
  const { view, boxes } =
    pixels > WORTHWHILE_GAIN * seen.pixels
      ? await lookAt(scanner, seen.view, pixels)
      : seen;
  const legible = boxes.filter(
    box => !isTall(box) && box.width < SMALL_PRINT_LENGTH * box.height,
  );
  const lines: Line[] = [];
  for (const box of rowsOf(view, legible, 0).flat())
    lines.push(await scanner.read(tighten(scanner.picture, box)));
  return lines;
}
