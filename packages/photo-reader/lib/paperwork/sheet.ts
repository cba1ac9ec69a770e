import { medianBy } from 'es-toolkit';

import { rowsOf } from '../page/layout';
import type { Line } from '../page/line';
import { isTall, lookAt, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { areaOf } from '../picture/box';

/** A line this many times longer than high is a phrase. Doors and seals carry few. */
const PHRASE_LENGTH = 7.5;
const FEWEST_PHRASES = 3;
/** How the words of shipping papers start, as far as a peek shows. */
const PAPER_WORDS =
  /B[O0]{2}K|^BKN?G|SEAL(?!E)|^(CONT|CNTR|VESS|VOY|SHIPP|CONSI|CARRI|DATE|B\/L)|[订封箱]/;

/** The detector parts lines and cells well when they are this many pixels high. */
const GOOD_LINE_HEIGHT = 19;
/** Detection takes about 170 bytes of memory for each pixel. */
const MOST_PIXELS = 1280 * 900;
/** Looking again pays only at this many times the pixels. */
const WORTHWHILE_GAIN = 1.4;
/** Longer lines are the small print of terms and conditions. */
const SMALL_PRINT_LENGTH = 55;

export function isPaperwork({ boxes }: Page, peeks: Line[]): boolean {
  const phrases = boxes.filter(box => box.width > PHRASE_LENGTH * box.height);
  return (
    phrases.length >= FEWEST_PHRASES ||
    peeks.some(({ text }) => PAPER_WORDS.test(text))
  );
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
    lines.push(await scanner.read(box));
  return lines;
}
