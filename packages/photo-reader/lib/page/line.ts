import { type Glyph, lettersAndDigits, textOf } from '../models/glyphs';
import { type Box, pad, slice } from '../picture/box';

/** A piece of text, read. */
export interface Line {
  box: Box;
  glyphs: Glyph[];
  /** One character for each glyph. */
  text: string;
  /** Its letters and digits alone. */
  compact: string;
}

/** From a character's centre to just past its edge, in line heights. */
const HALF_CHARACTER = 0.4;

export function lineOf(box: Box, glyphs: Glyph[]): Line {
  return {
    box,
    glyphs,
    text: textOf(glyphs),
    compact: textOf(lettersAndDigits(glyphs)),
  };
}

/** The characters of a line from `start` up to `end`, in a box of their own. */
export function partOf(line: Line, start: number, end?: number): Line {
  const glyphs = line.glyphs.slice(start, end);
  const from = glyphs.at(0)?.at ?? 1;
  const to = glyphs.at(-1)?.at ?? 1;
  const box = pad(slice(line.box, from, to), HALF_CHARACTER, 0);
  const scale = line.box.width / box.width;
  return lineOf(
    box,
    glyphs.map(glyph => ({
      ...glyph,
      at: 0.5 + (glyph.at - (from + to) / 2) * scale,
    })),
  );
}
