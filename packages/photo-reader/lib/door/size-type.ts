import { describeSizeType } from '@stowshot/data';

import { DIGITS, LETTERS } from '../models/alphabet';
import { lettersAndDigits } from '../models/glyphs';
import type { Line } from '../page/line';
import { type Candidate, candidatesIn, tally } from './candidates';

/** Nothing on the door repeats the code, so it takes more than one reading. */
const ENOUGH_VOTES = 1.2;
const TYPE_PLACE = 2;

/** Loose enough for a G that was read as a 6, or a 1 that was lost. */
export function mayBeSizeType({ compact, text }: Line): boolean {
  return (
    /^[1-4LM]\w{2,4}$/.test(compact) && /\d/.test(text) && !/[.,]/.test(text)
  );
}

function codesIn(line: Line): Candidate[] {
  if (lettersAndDigits(line.glyphs).length !== 4) return [];
  return candidatesIn(line, place =>
    place === TYPE_PLACE ? LETTERS : `${DIGITS}ELMN`,
  ).filter(({ value }) => describeSizeType(value));
}

/** The size and type on which the readings agree. */
export function chooseSizeType(lines: Line[]): Candidate | undefined {
  const [best, second] = tally(lines.flatMap(codesIn));
  const needed = Math.max(ENOUGH_VOTES, 3 * (second?.votes ?? 0));
  return best && best.votes >= needed ? best : undefined;
}
