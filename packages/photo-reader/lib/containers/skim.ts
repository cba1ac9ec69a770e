import { nextInRow } from '../page/layout';
import type { Line } from '../page/line';
import { isTall, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { type Box, contains, grow } from '../picture/box';
import type { Ballot } from './ballot';
import { OWNER_CODE, PIECE_REACH, readFromOwnerCode } from './in-lines';

/** Smaller text than the largest so many pieces is not what the photo was taken for. */
const MOST_PEEKS = 24;

const WEIGHT =
  /^\d{1,2}[.,] ?\d{3}|\d ?(KG|LB|CU)|^(MAX|TARE|NET\b|PAYL|M\.?G\.?W|CU\.? ?CA)/;
const SIZE_CODE_ALONE = /^[24L][025][GRUPT]\d$/;
const SERIAL_START = /^\d{3} ?\d{2}|^\d{3}$/;

/** How far a door's table of weights may reach from any one of its entries, in that entry's heights. */
const WEIGHTS_TABLE = { left: 7, right: 7, top: 6, bottom: 9 };
/** No entry in that table is longer than this, in heights. A label with its value is. */
const WEIGHT_LENGTH = 5;
/** Where the whole number must lie, seen from its owner code or its serial. */
const AROUND_OWNER = { left: 1.5, right: 10, top: 2, bottom: 3 };
const AROUND_SERIAL = { left: 7, right: 4.5, top: 2.5, bottom: 2 };

/** An owner code that was misread still stands just before its serial. */
async function followMisreadOwners(
  scanner: Scanner,
  ballot: Ballot,
  peeks: Line[],
  boxes: Box[],
): Promise<void> {
  for (const peek of peeks) {
    if (ballot.isSettled()) return;
    if (!/^[A-Z]\w{2,4}$/.test(peek.compact) || OWNER_CODE.test(peek.compact))
      continue;
    const next = nextInRow(peek.box, boxes, PIECE_REACH);
    if (next && SERIAL_START.test((await scanner.peek(next)).text))
      await readFromOwnerCode(scanner, ballot, peek, boxes);
  }
}

/** Peeks at a page's text, largest first, and reads the number wherever an owner code shows. */
export async function skim(
  scanner: Scanner,
  ballot: Ballot,
  page: Page,
): Promise<Line[]> {
  const boxes = page.boxes.filter(box => !isTall(box));
  const peeks: Line[] = [];
  const tables: Box[] = [];
  for (const box of boxes.slice(0, MOST_PEEKS)) {
    // Most of a door's text is its weights, which are of no use once its number is known.
    const isWeight =
      ballot.isSettled() &&
      box.width < WEIGHT_LENGTH * box.height &&
      tables.some(table => contains(table, box));
    if (isWeight || ballot.isSettled(box)) continue;
    const peek = await scanner.peek(box);
    peeks.push(peek);
    if (WEIGHT.test(peek.text)) tables.push(grow(box, WEIGHTS_TABLE));
    if (OWNER_CODE.test(peek.compact))
      await readFromOwnerCode(scanner, ballot, await scanner.read(box), boxes);
  }
  await followMisreadOwners(scanner, ballot, peeks, boxes);
  return peeks;
}

export function showsDoorMarkings(peeks: Line[]): boolean {
  return peeks.some(
    ({ text, compact }) => WEIGHT.test(text) || SIZE_CODE_ALONE.test(compact),
  );
}

/** Views round the pieces that look like part of a number, for a closer look. */
export function leadsAmong(peeks: Line[]): Box[] {
  const owners = peeks.filter(({ compact }) => OWNER_CODE.test(compact));
  const serials = peeks.filter(
    ({ text }) => SERIAL_START.test(text) && !WEIGHT.test(text),
  );
  // The size code is painted just under the serial.
  const sizeCodes = peeks.filter(({ compact }) =>
    SIZE_CODE_ALONE.test(compact),
  );
  return [
    ...owners.map(({ box }) => grow(box, AROUND_OWNER)),
    ...[...serials, ...sizeCodes].map(({ box }) => grow(box, AROUND_SERIAL)),
  ];
}
