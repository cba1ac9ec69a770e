import { maxBy, orderBy } from 'es-toolkit';

import { lettersAndDigits, oddsWithTwin, textOf } from '../models/glyphs';
import type { Line } from '../page/line';
import { LINE_HEIGHT, type Scanner } from '../page/scanner';
import { pad } from '../picture/box';
import { findSerials } from './serials';

/** Ways to cut out a serial again: margins in heights, and pixels for each character. */
const RECROPS = [
  { ends: 0.1, sides: 0, pitch: 26 },
  { ends: 0.25, sides: -0.1, pitch: 22 },
  { ends: 0.15, sides: 0.1, pitch: 32 },
  { ends: 0.05, sides: -0.16, pitch: 28 },
  { ends: 0.3, sides: 0.18, pitch: 24 },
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
): Promise<string | null> {
  const tally = new Map<string, number>();
  const cast = (line: Line): void => {
    // A crop's margins may catch a neighbour's characters.
    const glyphs = line.glyphs.filter(
      ({ at }) => Math.abs(at - 0.5) * line.box.width <= first.box.width / 2,
    );
    const text = textOf(glyphs);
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
  for (const { ends, sides, pitch } of RECROPS) {
    const crop = pad(first.box, ends, sides);
    const naturalPitch =
      (LINE_HEIGHT * first.box.width) / crop.height / first.glyphs.length;
    cast(await scanner.read(crop, pitch / naturalPitch));
    const { votes, against } = standing();
    if (votes - 2 * against >= VOTES.settled) break;
  }
  const { value, votes, against } = standing();
  return votes >= VOTES.enough && votes >= 2 * against ? value : null;
}
