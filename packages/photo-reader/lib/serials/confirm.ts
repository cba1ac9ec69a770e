import { maxBy, orderBy } from 'es-toolkit';

import { lettersAndDigits, oddsWithTwin } from '../models/glyphs';
import type { Line } from '../page/line';
import type { Scanner } from '../page/scanner';
import { pad } from '../picture/box';
import { findSerials } from './serials';

/** Ways to cut out a serial again: margins in heights, and how much it is widened. */
const RECROPS = [
  { ends: 0.1, sides: 0, stretch: 1.3 },
  { ends: 0.25, sides: -0.1, stretch: 1.1 },
  { ends: 0.15, sides: 0.08, stretch: 1.6 },
  { ends: 0.05, sides: -0.16, stretch: 1 },
  { ends: 0.3, sides: -0.05, stretch: 1.45 },
];

/** A reading is worth the odds of its least certain character. */
const VOTES = {
  /** With this lead, stop reading. */
  settled: 1.7,
  /** Report it, if it has twice the votes of any other reading. */
  enough: 1.2,
};

/**
 * A booking or seal number has no check digit, so it is read from several crops, which must agree.
 * `first` is the serial alone, as first read.
 */
export async function confirmSerial(
  scanner: Scanner,
  first: Line,
): Promise<{ value: string; votes: number } | null> {
  const tally = new Map<string, number>();
  const cast = ({ text, glyphs }: Line): void => {
    const serial = maxBy(findSerials(text), ({ value }) => value.length);
    if (!serial) return;
    const odds = lettersAndDigits(glyphs.slice(serial.start, serial.end)).map(
      glyph => oddsWithTwin(glyph, glyph.symbol),
    );
    tally.set(serial.value, (tally.get(serial.value) ?? 0) + Math.min(...odds));
  };
  const standing = (): { value: string; votes: number; against: number } => {
    const [best, second] = orderBy(
      [...tally],
      [([, votes]) => votes],
      ['desc'],
    );
    return {
      value: best?.[0] ?? '',
      votes: best?.[1] ?? 0,
      against: second?.[1] ?? 0,
    };
  };

  cast(first);
  for (const { ends, sides, stretch } of RECROPS) {
    cast(await scanner.readStretched(pad(first.box, ends, sides), stretch));
    const { votes, against } = standing();
    if (votes - 2 * against >= VOTES.settled) break;
  }
  const { value, votes, against } = standing();
  return votes >= VOTES.enough && votes >= 2 * against
    ? { value, votes }
    : null;
}
