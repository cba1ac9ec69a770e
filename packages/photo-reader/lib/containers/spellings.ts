import { sortBy, uniqBy } from 'es-toolkit';

import { NUMBER_LENGTHS } from '@stowshot/data';

import { BLANK, DIGITS, LETTERS } from '../models/alphabet';
import {
  type Glyph,
  lettersAndDigits,
  oddsOf,
  oddsWithTwin,
  takenFor,
  textOf,
} from '../models/glyphs';

/** One way to take some glyphs as a container number, whatever its check digit says. */
export interface Spelling {
  value: string;
  /** How much less likely it is than the glyphs as read, as a natural logarithm. */
  cost: number;
  /** The odds of its least certain character. */
  weakest: number;
}

export const NUMBER_LENGTH = NUMBER_LENGTHS.container.most;

/** A symbol with lower odds was not seen at all. */
const FAINTEST = 0.02;
/** The check digit is never chosen to fit: it must be its glyph's first choice, with these odds. */
const CHECK_DIGIT_ODDS = 0.6;
const HIGHEST_COST = 4;
const BEAM_WIDTH = 48;
/** J and Z mark generators and chassis, which are photographed far less than containers. */
const RARE_CATEGORY_COST = 1.5;
/** A stray digit after the number leaves open which of them is the check digit. */
const TRAILING_DIGIT_COST = 1;

/** Low enough that only the check digit can confirm it. */
const SPLIT_U_ODDS = 0.5;

/** An empty frame can read as a faint 1, so such a check digit needs three readings. */
const DOUBTFUL_ONE = { certainty: 0.9, cost: 1.3 };

export const SIZE_CODE = /^[24L][0-9][A-Z6][A-Z\d]/;

function symbolsAt(place: number): string {
  if (place < 3) return LETTERS;
  return place === 3 ? 'UJZ' : DIGITS;
}

/** A glyph may be taken for another symbol, or for dirt. Nothing is ever added between glyphs. */
function extend({ value, cost, weakest }: Spelling, glyph: Glyph): Spelling[] {
  const best = oddsWithTwin(glyph, glyph.symbol);
  return [...symbolsAt(value.length), BLANK].flatMap(symbol => {
    const odds = oddsWithTwin(glyph, symbol);
    if (odds < FAINTEST) return [];
    const total = cost + Math.max(0, Math.log(best / odds));
    if (symbol === BLANK) return value ? [{ value, cost: total, weakest }] : [];
    const isRare =
      value.length === 3 && symbol !== 'U' && symbol !== glyph.symbol;
    return [
      {
        value: value + symbol,
        cost: total + (isRare ? RARE_CATEGORY_COST : 0),
        weakest: Math.min(weakest, odds),
      },
    ];
  });
}

function finish(
  { value, cost, weakest }: Spelling,
  glyph: Glyph,
  rest: string,
): Spelling[] {
  const odds = oddsOf(glyph, glyph.symbol);
  if (!DIGITS.includes(glyph.symbol) || odds < CHECK_DIGIT_ODDS) return [];
  const mayBeFrame =
    glyph.symbol === '1' && glyph.certainty < DOUBTFUL_ONE.certainty;
  const runsOn = /^\d/.test(rest) && !SIZE_CODE.test(rest);
  return [
    {
      value: value + glyph.symbol,
      cost:
        cost +
        (runsOn ? TRAILING_DIGIT_COST : 0) +
        (mayBeFrame ? DOUBTFUL_ONE.cost : 0),
      weakest: Math.min(weakest, odds),
    },
  ];
}

/** A stencilled U is open at the bottom, and under glare reads as two strokes. */
function mendSplitU(glyphs: Glyph[]): Glyph[] {
  const at = textOf(glyphs).search(/(?<=^[A-Z]{3})[I1L][I1J]\d{7}$/);
  return glyphs.flatMap((glyph, index) => {
    if (index === at) return [takenFor(glyph, 'U', SPLIT_U_ODDS)];
    return at >= 0 && index === at + 1 ? [] : [glyph];
  });
}

/** The ways to find four letters and seven digits in a run of glyphs, likeliest first. */
export function spellingsOf(read: Glyph[]): Spelling[] {
  const glyphs = mendSplitU(lettersAndDigits(read));
  const text = textOf(glyphs);
  const finished: Spelling[] = [];
  let beam: Spelling[] = [];
  const likeliest = (spellings: Spelling[]): Spelling[] =>
    uniqBy(sortBy(spellings, ['cost']), ({ value }) => value)
      .filter(({ cost }) => cost <= HIGHEST_COST)
      .slice(0, BEAM_WIDTH);

  glyphs.forEach((glyph, index) => {
    const longer: Spelling[] = [];
    for (const start of [...beam, { value: '', cost: 0, weakest: 1 }]) {
      if (start.value.length < NUMBER_LENGTH - 1)
        longer.push(...extend(start, glyph));
      else finished.push(...finish(start, glyph, text.slice(index + 1)));
    }
    beam = likeliest(longer);
  });
  return likeliest(finished);
}
