import { type Glyph, lettersAndDigits } from '../models/glyphs';
import { boxesUnder, restOfRow } from '../page/layout';
import type { Line } from '../page/line';
import type { Scanner } from '../page/scanner';
import { type Box, enclose, grow, pad, span } from '../picture/box';
import type { Ballot } from './ballot';
import { NUMBER_LENGTH, SIZE_CODE } from './spellings';

/** Pieces that may make up one number: those of one row, and any owner code read apart from them. */
interface Draft {
  owner: Line[];
  row: [Line, ...Line[]];
}

/** Four letters that end in U, allowing for a lock rod read as a character on either side. */
export const OWNER_CODE = /^\w?[A-Z01]{3}U(\w?$|\w?\d)|^[A-Z]{3}[JZ]($|\d)/;
/** Lock rods part an owner code from its serial by up to this many heights. */
export const PIECE_REACH = 6;
/** With fewer characters than this, a wider crop will not bring the rest. */
const FEWEST_CHARACTERS = 7;

/** Ways to read a row again as one crop. The detector often drops the framed check digit at its end. */
const RECROPS = [
  { longer: 1.3, tighter: 0, stretch: 1.2 },
  { longer: 2.4, tighter: 0.1, stretch: 1 },
  { longer: 0.8, tighter: 0.14, stretch: 1.4 },
];

/** A 1 this near the end of its crop, in heights, may be the side of a frame that the crop cut through. */
const CUT_EDGE = 0.45;

function glyphsOf(lines: Line[]): Glyph[] {
  return lines.flatMap(({ glyphs, box }, index) => {
    const read = lettersAndDigits(glyphs);
    const last = read.at(-1);
    const mayBeFrame =
      index === lines.length - 1 &&
      last?.symbol === '1' &&
      (1 - last.at) * box.width < CUT_EDGE * box.height;
    return mayBeFrame ? read.slice(0, -1) : read;
  });
}

const lengthOf = (lines: Line[]): number => glyphsOf(lines).length;

async function readRow(
  scanner: Scanner,
  first: Line,
  boxes: Box[],
  length: number,
): Promise<Draft['row']> {
  const row: Draft['row'] = [first];
  for (const box of restOfRow(first.box, boxes, PIECE_REACH)) {
    if (lengthOf(row) >= length) break;
    row.push(await scanner.readQuickly(box));
  }
  return row;
}

async function draftsUnder(
  scanner: Scanner,
  owner: Line,
  boxes: Box[],
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const box of boxesUnder(pad(owner.box, 1, 0), boxes, 1.2).slice(0, 2)) {
    const line = await scanner.readQuickly(box);
    const isSizeCode =
      line.compact.length === 4 && SIZE_CODE.test(line.compact);
    if (/\d\d/.test(line.compact) && !isSizeCode)
      drafts.push({
        owner: [owner],
        row: await readRow(scanner, line, boxes, 7),
      });
  }
  return drafts;
}

/** Reads the number that starts with an owner code, on one line or two, until the ballot is sure. */
export async function readFromOwnerCode(
  scanner: Scanner,
  ballot: Ballot,
  owner: Line,
  boxes: Box[],
): Promise<void> {
  const cast = (lines: Line[]): boolean => {
    ballot.cast(glyphsOf(lines), {
      box: enclose(
        lines.map(line => line.box),
        owner.box.angle,
      ),
      size: owner.box.height,
    });
    return ballot.isSettled(owner.box);
  };

  const row = await readRow(scanner, owner, boxes, NUMBER_LENGTH);
  if (cast(row)) return;
  const drafts: Draft[] = [{ owner: [], row }];
  const [, serial, ...rest] = row;
  if (serial) drafts.unshift({ owner: [owner], row: [serial, ...rest] });
  if (owner.compact.length <= 5 && lengthOf(row) < NUMBER_LENGTH - 1) {
    for (const draft of await draftsUnder(scanner, owner, boxes)) {
      if (cast([owner, ...draft.row])) return;
      drafts.push(draft);
    }
  }

  for (const { longer, tighter, stretch } of RECROPS) {
    for (const draft of drafts) {
      const length = lengthOf([...draft.owner, ...draft.row]);
      if (length < FEWEST_CHARACTERS) continue;
      const [first, ...others] = draft.row;
      const crop = grow(span(first.box, ...others.map(line => line.box)), {
        left: 0.1,
        right: length < NUMBER_LENGTH ? longer : longer / 5,
        top: -tighter,
        bottom: -tighter,
      });
      if (cast([...draft.owner, await scanner.read(crop, stretch)])) return;
    }
  }
}
