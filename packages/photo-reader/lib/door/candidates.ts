import { orderBy, sumBy, uniqBy } from 'es-toolkit';

import { lettersAndDigits, oddsWithTwin } from '../models/glyphs';
import type { Line } from '../page/line';
import type { Sighting } from '../sighting';

export interface Candidate extends Sighting {
  /** Each reading adds the odds of that spelling, and so at most one vote. */
  votes: number;
}

/** With lower odds than this, the recogniser cannot be said to have seen it. */
const SEEN = 0.05;

/** Each way in which the recogniser saw a word, given the symbols that may stand at each place. */
export function candidatesIn(
  { glyphs, box }: Line,
  symbolsAt: (place: number) => string,
): Candidate[] {
  return lettersAndDigits(glyphs).reduce<Candidate[]>(
    (starts, glyph, place) =>
      starts
        .flatMap(start =>
          [...symbolsAt(place)].map(symbol => ({
            ...start,
            value: start.value + symbol,
            votes: start.votes * oddsWithTwin(glyph, symbol),
          })),
        )
        .filter(({ votes }) => votes >= SEEN),
    [{ value: '', votes: 1, box, size: box.height }],
  );
}

/** Adds up each value's votes, and keeps the place of its clearest reading. The most voted comes first. */
export function tally(candidates: Candidate[]): Candidate[] {
  const clearest = uniqBy(
    orderBy(candidates, ['votes'], ['desc']),
    ({ value }) => value,
  );
  const summed = clearest.map(candidate => ({
    ...candidate,
    votes: sumBy(
      candidates.filter(({ value }) => value === candidate.value),
      ({ votes }) => votes,
    ),
  }));
  return orderBy(summed, ['votes'], ['desc']);
}
