import { meanBy } from 'es-toolkit';

import { textOf } from './models/glyphs';
import { rowsOf } from './page/layout';
import { isTall, lookAnyWayUp, mayLieSideways, type Page } from './page/page';
import { OutOfTimeError, type Scanner } from './page/scanner';
import { type Box, turn } from './picture/box';

/** Enough to find ordinary print on a whole sheet of paper. */
const DETECTION_PIXELS = 1024 * 768;
/** Pieces this near, in heights, are one line: an owner code and its serial, a label and its value. */
const WORD_REACH = 3;
/** Below this mean certainty, a "line" is a grille, a barcode or a row of rivets. */
const LEGIBLE = 0.7;

async function findText(scanner: Scanner): Promise<Page> {
  const { whole } = scanner.picture;
  const page = await lookAnyWayUp(scanner, whole, DETECTION_PIXELS);
  if (page.boxes.length === 0 || !mayLieSideways(page)) return page;
  const turned = await lookAnyWayUp(scanner, turn(whole, 1), DETECTION_PIXELS);
  return turned.legibility > page.legibility ? turned : page;
}

async function readRow(scanner: Scanner, row: Box[]): Promise<string> {
  const pieces: string[] = [];
  for (const box of row) {
    const print = await scanner.readPrint(box);
    if (meanBy(print, ({ certainty }) => certainty) >= LEGIBLE)
      pieces.push(textOf(print).normalize('NFKC').trim());
  }
  return pieces.join(' ');
}

export async function readText(
  scanner: Scanner,
  onTimeUp?: () => void,
): Promise<string[]> {
  const lines: string[] = [];
  try {
    const { view, boxes } = await findText(scanner);
    for (const row of rowsOf(
      view,
      boxes.filter(box => !isTall(box)),
      WORD_REACH,
    )) {
      const line = await readRow(scanner, row);
      if (/[\p{L}\p{N}]/u.test(line)) lines.push(line);
    }
  } catch (error) {
    if (!(error instanceof OutOfTimeError)) throw error;
    if (onTimeUp) onTimeUp();
    else if (lines.length === 0) throw error;
  }
  return lines;
}
