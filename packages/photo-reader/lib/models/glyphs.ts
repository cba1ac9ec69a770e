import { range } from 'es-toolkit';

import type { Field } from '../picture/blobs';
import { type Alphabet, BLANK, SYMBOLS } from './alphabet';

/** One character that the recogniser saw. */
export interface Glyph {
  symbol: string;
  /** Its probability among every character of every script. */
  certainty: number;
  /** Where it stands, as a fraction of the line's width. */
  at: number;
  /** The probability of each of SYMBOLS here, given that it is one of them. */
  odds: Float32Array;
}

/** The network learnt mostly Chinese and is shy of spaces, so a faint one counts. */
const FAINT_SPACE = 0.1;
const SPACE = SYMBOLS.indexOf(' ');

/** The recogniser answers with one frame of probabilities for each narrow slice of a line. */
function framesOf({ values, width, height }: Field): Float32Array[] {
  return range(height).map(row =>
    values.subarray(row * width, (row + 1) * width),
  );
}

function strongest(odds: Float32Array): number {
  let best = 0;
  for (let index = 1; index < odds.length; index++) {
    if ((odds[index] ?? 0) > (odds[best] ?? 0)) best = index;
  }
  return best;
}

function glyphOf(frame: Float32Array, at: number, { folds }: Alphabet): Glyph {
  const folded = new Float32Array(SYMBOLS.length);
  let total = Number.EPSILON;
  for (const { output, symbol } of folds) {
    const probability = frame[output] ?? 0;
    folded[symbol] = (folded[symbol] ?? 0) + probability;
    total += probability;
  }
  let best = strongest(folded);
  if (SYMBOLS[best] === BLANK && (folded[SPACE] ?? 0) >= FAINT_SPACE)
    best = SPACE;
  return {
    symbol: SYMBOLS.charAt(best),
    certainty: folded[best] ?? 0,
    at,
    odds: folded.map(probability => probability / total),
  };
}

/** Reads frames in SYMBOLS. Neighbouring frames that agree are one character, at its clearest. */
export function decodeGlyphs(output: Field, alphabet: Alphabet): Glyph[] {
  const glyphs: Glyph[] = [];
  framesOf(output).forEach((frame, index) => {
    const glyph = glyphOf(frame, (index + 0.5) / output.height, alphabet);
    const last = glyphs.at(-1);
    if (last?.symbol !== glyph.symbol) glyphs.push(glyph);
    else if (glyph.certainty > last.certainty) glyphs.splice(-1, 1, glyph);
  });
  return glyphs.filter(({ symbol }) => symbol !== BLANK);
}

/** Reads frames as printed, in the whole alphabet. */
export function decodePrint(
  output: Field,
  { characters }: Alphabet,
): Pick<Glyph, 'symbol' | 'certainty'>[] {
  return framesOf(output)
    .map(frame => {
      const best = strongest(frame);
      return { symbol: characters[best] ?? '', certainty: frame[best] ?? 0 };
    })
    .filter(
      ({ symbol }, index, all) =>
        symbol !== '' && symbol !== all[index - 1]?.symbol,
    );
}

export function oddsOf({ odds }: Glyph, symbol: string): number {
  return odds[SYMBOLS.indexOf(symbol)] ?? 0;
}

/** Stencils and many typefaces draw these alike, so only their place in a number tells them apart. */
const TWINS: Record<string, string> = { O: '0', I: '1', 0: 'O', 1: 'I' };

export function oddsWithTwin(glyph: Glyph, symbol: string): number {
  const twin = TWINS[symbol];
  return oddsOf(glyph, symbol) + (twin ? oddsOf(glyph, twin) : 0);
}

export function takenFor(
  glyph: Glyph,
  symbol: string,
  certainty: number,
): Glyph {
  const odds = glyph.odds.map((_, index) =>
    SYMBOLS[index] === symbol ? certainty : 0,
  );
  return { ...glyph, symbol, certainty, odds };
}

export function textOf(glyphs: Pick<Glyph, 'symbol'>[]): string {
  return glyphs.map(({ symbol }) => symbol).join('');
}

export function lettersAndDigits(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter(({ symbol }) => /[A-Z\d]/.test(symbol));
}
