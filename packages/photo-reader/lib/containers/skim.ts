import { sortBy } from 'es-toolkit';

import { boxesUnder, nextInRow } from '../page/layout';
import type { Line } from '../page/line';
import { isTall, lookAt, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { type Box, contains, grow, pad, turn } from '../picture/box';
import type { Sighting } from '../sighting';
import type { Ballot } from './ballot';
import { OWNER_CODE, PIECE_REACH, readFromOwnerCode } from './in-lines';
import { columnLeads, readStacked } from './stacked';

/** Only this many of the largest pieces of text are looked at. Smaller text is not what the photo was taken for. */
const MOST_PEEKS = 24;

const WEIGHT =
  /^\d{1,2}[.,] ?\d{3}|\d ?(KG|LB|CU)|^(MAX|TARE|NET\b|PAYL|M\.?G\.?W|CU\.? ?CA)/;
const SIZE_CODE_ALONE = /^[24L][025][GRUPT]\d$/;
const SERIAL_START = /^\d{3} ?\d{2}|^\d{3}$/;

/** How far a door's table of weights may reach from any one of its entries, in that entry's heights. */
const WEIGHTS_TABLE = { left: 7, right: 7, top: 6, bottom: 9 };
const UNDER_SIZE_CODE = { left: 2, right: 2, bottom: 8 };
/** No entry in that table is longer than this, in heights. A label with its value is. */
const WEIGHT_LENGTH = 5;
/** The least lengths, in heights, of anything worth a peek, of an owner code and of a whole number. */
const LENGTH = { word: 0.9, owner: 1.2, number: 3.6 };
/** A number under this share of the largest one's size belongs to a box far behind. */
const FAR_BEHIND = 0.5;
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

/** Whether a piece is large enough beside the number already read, and long enough or followed, to start another. */
function mayStartAnother(box: Box, boxes: Box[], [first]: Sighting[]): boolean {
  const length = box.width / box.height;
  if (length < LENGTH.owner || box.height < FAR_BEHIND * (first?.size ?? 0))
    return false;
  const followers = [
    nextInRow(box, boxes, PIECE_REACH),
    ...boxesUnder(pad(box, 1, 0), boxes, 1.2),
  ];
  return (
    length >= LENGTH.number ||
    followers.some(next => next && next.width > 0.7 * box.width)
  );
}

/** Where a line shows a door's table of weights to be, if it does. */
function weightsNear({ text, compact, box }: Line): Box[] {
  if (WEIGHT.test(text)) return [grow(box, WEIGHTS_TABLE)];
  return SIZE_CODE_ALONE.test(compact) ? [grow(box, UNDER_SIZE_CODE)] : [];
}

/** Peeks at a page's text, largest first, and reads the number wherever an owner code shows. */
export async function skim(
  scanner: Scanner,
  ballot: Ballot,
  page: Page,
): Promise<Line[]> {
  const boxes = page.boxes.filter(box => !isTall(box));
  const peeks: Line[] = [];
  const lines = boxes.filter(box => box.width > LENGTH.word * box.height);
  const stubbyLast = sortBy(lines.slice(0, MOST_PEEKS), [
    box => box.width < LENGTH.owner * box.height,
  ]);
  for (const box of stubbyLast) {
    // Most of a door's text is its weights, which are of no use once its number is known.
    const isWeight =
      box.width < WEIGHT_LENGTH * box.height &&
      scanner
        .linesRead()
        .flatMap(weightsNear)
        .some(table => contains(table, box));
    if (
      ballot.isSettled() &&
      (isWeight ||
        ballot.isSettled(box) ||
        !mayStartAnother(box, boxes, ballot.winners()))
    )
      continue;
    const peek = await scanner.peek(box);
    peeks.push(peek);
    if (!OWNER_CODE.test(peek.compact)) continue;
    // The start of a word such as COLOUR passes for an owner code.
    const line = await scanner.readQuickly(box);
    if (!/^[A-Z]{8}/.test(line.compact))
      await readFromOwnerCode(scanner, ballot, line, boxes);
  }
  await followMisreadOwners(scanner, ballot, peeks, boxes);
  return peeks;
}

export function showsDoorMarkings(scanner: Scanner, { boxes }: Page): boolean {
  return scanner
    .linesRead()
    .some(
      line =>
        weightsNear(line).length > 0 &&
        boxes.some(box => contains(box, line.box)),
    );
}

/** Whether a serial is the rest of a container's number: one that was read, or one whose owner code or size code is beside it. */
export async function belongsToContainer(
  scanner: Scanner,
  ballot: Ballot,
  { compact, box }: Line,
  pixels: number,
): Promise<boolean> {
  const digits = /^[A-Z]{0,4}(\d{5})\d{0,3}$/.exec(compact)?.[1];
  if (!digits) return false;
  const isKnown = (): boolean =>
    ballot.winners().some(({ value }) => value.includes(digits));
  if (isKnown()) return true;
  if (!/^([A-Z]{0,3}U)?\d{5,7}$/.test(compact)) return false;
  const followsOwnerCode = scanner
    .linesRead()
    .some(
      line => OWNER_CODE.test(line.compact) && line.compact.includes(digits),
    );
  if (followsOwnerCode) return true;
  // A stacked number can be read as a line on its side.
  for (const lead of columnLeads([turn(box, -1)]))
    await readStacked(scanner, ballot, lead, pixels);
  const around = await lookAt(scanner, grow(box, AROUND_SERIAL), pixels);
  const peeks = await skim(scanner, ballot, around);
  return (
    isKnown() ||
    peeks.some(
      peek =>
        OWNER_CODE.test(peek.compact) || SIZE_CODE_ALONE.test(peek.compact),
    )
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
