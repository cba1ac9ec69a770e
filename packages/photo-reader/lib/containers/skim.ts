import { boxesUnder, nextInRow } from '../page/layout';
import type { Line } from '../page/line';
import { isTall, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { type Box, grow } from '../picture/box';
import type { Ballot } from './ballot';
import { OWNER_CODE, readFromOwnerCode } from './in-lines';

/** Smaller text than the largest so many pieces is not what the photo was taken for. */
const MOST_PEEKS = 30;
const WEIGHT_FIGURE = /^\d{1,2}[.,] ?\d{2,3}|\d ?(KG|LB|CU)/;

/** Peeks at a page's text, largest first, and reads the number wherever an owner code shows. */
export async function skim(
  scanner: Scanner,
  ballot: Ballot,
  page: Page,
): Promise<Line[]> {
  const boxes = page.boxes.filter(box => !isTall(box));
  const peeks: Line[] = [];
  const weights = new Set<Box>();
  for (const box of boxes.slice(0, MOST_PEEKS)) {
    if (ballot.isSettled(box) || (weights.has(box) && ballot.isSettled()))
      continue;
    const peek = await scanner.peek(box);
    peeks.push(peek);
    if (OWNER_CODE.test(peek.compact))
      await readFromOwnerCode(scanner, ballot, await scanner.read(box), boxes);
    // Half of a door's text is its column of weights.
    if (WEIGHT_FIGURE.test(peek.text))
      for (const other of boxesUnder(
        grow(box, { top: 8, bottom: -8 }),
        boxes,
        16,
      ))
        weights.add(other);
  }

  // An owner code that was misread still stands just before its serial.
  for (const { box, compact } of peeks) {
    if (
      !/^[A-Z]\w{2,4}$/.test(compact) ||
      OWNER_CODE.test(compact) ||
      ballot.isSettled(box)
    )
      continue;
    const next = nextInRow(box, boxes, 6);
    if (
      next &&
      /^\d{5}/.test((await scanner.peek(next)).text.replaceAll(' ', '')) &&
      !ballot.isSettled()
    )
      await readFromOwnerCode(scanner, ballot, await scanner.read(box), boxes);
  }
  return peeks;
}

/** Views round the pieces that look like part of a number, for a closer look. */
export function leadsAmong(peeks: Line[]): Box[] {
  const owners = peeks.filter(({ compact }) => OWNER_CODE.test(compact));
  const serials = peeks.filter(
    ({ text }) =>
      /^\d{3} ?\d{2}|^\d{3}$/.test(text) && !WEIGHT_FIGURE.test(text),
  );
  return [
    ...owners.map(({ box }) =>
      grow(box, { left: 1.5, right: 10, top: 2, bottom: 3 }),
    ),
    ...serials.map(({ box }) =>
      grow(box, { left: 7, right: 4.5, top: 2.5, bottom: 2 }),
    ),
  ];
}
