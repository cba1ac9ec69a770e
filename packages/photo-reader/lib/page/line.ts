import { median } from 'es-toolkit';

import { type Glyph, lettersAndDigits, textOf } from '../models/glyphs';
import { type Box, slice } from '../picture/box';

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
/** A step between characters this many times the line's usual one is a space. */
const WORD_STEP = 2.1;
/** A step of this many line heights leads to another column. */
const COLUMN_STEP = 1.3;

const isInked = ({ symbol }: Glyph): boolean => symbol !== ' ';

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
  // The margins stop halfway to the neighbouring characters.
  const margin = (HALF_CHARACTER * line.box.height) / line.box.width;
  const before =
    line.glyphs.slice(0, start).filter(isInked).pop()?.at ?? -Infinity;
  const after =
    line.glyphs.slice(start + glyphs.length).find(isInked)?.at ?? Infinity;
  const left = Math.max(from - margin, (before + from) / 2);
  const right = Math.min(to + margin, (to + after) / 2);
  return lineOf(
    slice(line.box, left, right),
    glyphs.map(glyph => ({ ...glyph, at: (glyph.at - left) / (right - left) })),
  );
}

/** Adds the spaces that the recogniser left out: one between words, two between columns. */
export function withSpaces(box: Box, glyphs: Glyph[]): Glyph[] {
  const inked = glyphs.filter(isInked);
  const steps = inked.map(({ at }, index) => at - (inked[index - 1]?.at ?? at));
  const wordStep = WORD_STEP * median(steps.slice(1));
  const columnStep = Math.max(wordStep, (COLUMN_STEP * box.height) / box.width);
  return inked.flatMap((glyph, index) => {
    const step = steps[index] ?? 0;
    const space = { ...glyph, symbol: ' ', at: glyph.at - step / 2 };
    if (step > columnStep) return [space, space, glyph];
    const wasRead =
      index > 0 && glyphs[glyphs.indexOf(glyph) - 1]?.symbol === ' ';
    return wasRead || step > wordStep ? [space, glyph] : [glyph];
  });
}
