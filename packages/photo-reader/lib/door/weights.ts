import { maxBy, minBy, sumBy } from 'es-toolkit';

import { DOOR_WEIGHTS, type DoorWeight } from '@stowshot/data';

import { DIGITS } from '../models/alphabet';
import { type Line, partOf } from '../page/line';
import { offsetOf } from '../picture/box';
import { type Candidate, candidatesIn, tally } from './candidates';

interface Weight extends Candidate {
  kg: number;
  /** The votes of the figures that say the same in pounds. */
  inPounds: number;
}

type Weights = Record<DoorWeight, Weight>;

/** 30,480 or 3 900. The separator is often too small to be seen. */
const FIGURE = /(?<!\d)[1-9][\dOI]?[-.,: ]{0,3}[\dOI] ?[\dOI] ?[\dOI](?!\d)/g;

const POUNDS_PER_KG = 2.20462;
/** Pounds are rounded to tens, and the payload's may be the difference of two such figures. */
const POUNDS_ROUNDING = 10;

/** From a 10-foot box to a heavy flat rack. */
const KG_RANGES: Record<DoorWeight, [least: number, most: number]> = {
  maxGrossKg: [10_000, 61_000],
  tareKg: [1_000, 10_000],
  payloadKg: [8_000, 56_000],
};

/** "MAX. CARGO" and "MAX. C.W." are the payload, and "MAX. WT." is the gross. */
const LABELS: Record<DoorWeight, RegExp> = {
  maxGrossKg: /GROSS|^MGW|^MAX[GW]/,
  tareKg: /^TARE/,
  payloadKg: /^NET|PAYL|CARGO|^MAXCW|^CAPW/,
};
/** A label stands level with its kilograms, or between them and the pounds. In heights. */
const LABEL_REACH = 1.2;

const CLEAR_VOTES = 0.8;
/** Without the sum to check it, a weight needs more than one reading. */
const VOTES_ALONE = { kg: 1.5, pounds: 0.5 };

export function figuresIn(line: Line): Line[] {
  return [...line.text.matchAll(FIGURE)].map(({ index, 0: figure }) =>
    partOf(line, index, index + figure.length),
  );
}

function weightsIn(lines: Line[]): Weight[] {
  const figures = tally(
    lines.flatMap(figuresIn).flatMap(part => candidatesIn(part, () => DIGITS)),
  );
  return figures.map(figure => {
    const kg = Number(figure.value);
    const repeats = figures.filter(
      ({ value }) =>
        Math.abs(Number(value) - kg * POUNDS_PER_KG) <= POUNDS_ROUNDING,
    );
    return { ...figure, kg, inPounds: sumBy(repeats, ({ votes }) => votes) };
  });
}

function fitting(field: DoorWeight, weights: Weight[]): Weight[] {
  const [least, most] = KG_RANGES[field];
  return weights.filter(({ kg }) => kg >= least && kg <= most);
}

/**
 * A sum alone proves little: the pounds add up too, as do a weighbridge ticket and, by chance, doubtful readings.
 * So its tare or payload must be repeated in pounds, and a second weight too unless all three are clear.
 */
function isConfirmed(sum: Weights): boolean {
  const weights = Object.values(sum);
  const areClear = weights.every(({ votes }) => votes >= CLEAR_VOTES);
  const repeated = weights.filter(({ inPounds }) => inPounds > 0);
  return (
    repeated.some(weight => weight !== sum.maxGrossKg) &&
    (areClear || repeated.length > 1)
  );
}

/** Three weights that were each read, and add up. */
export function weightsThatAddUp(lines: Line[]): Weights | undefined {
  const weights = weightsIn(lines);
  const sums = fitting('maxGrossKg', weights).flatMap(maxGrossKg =>
    fitting('tareKg', weights).flatMap(tareKg =>
      fitting('payloadKg', weights)
        .filter(({ kg }) => kg > tareKg.kg && kg + tareKg.kg === maxGrossKg.kg)
        .map(payloadKg => ({ maxGrossKg, tareKg, payloadKg })),
    ),
  );
  return maxBy(sums.filter(isConfirmed), sum =>
    sumBy(Object.values(sum), ({ votes, inPounds }) => votes + inPounds),
  );
}

export function weightNamedBy({ compact }: Line): DoorWeight | undefined {
  return DOOR_WEIGHTS.find(field => LABELS[field].test(compact));
}

function labelOf({ box }: Weight, lines: Line[]): DoorWeight | undefined {
  const away = (line: Line): number => Math.abs(offsetOf(box, line.box).down);
  // Any word counts, or a misread label would hand its weight to the next one.
  const words = lines.filter(
    line => /^[A-Z]{2}/.test(line.compact) && offsetOf(box, line.box).along < 0,
  );
  const label = minBy(words, away);
  return label && away(label) <= LABEL_REACH * box.height
    ? weightNamedBy(label)
    : undefined;
}

/** For a door whose sum cannot be checked: each weight that stands by its label, and is repeated in pounds. */
export function labelledWeights(lines: Line[]): Partial<Weights> {
  const repeated = weightsIn(lines).filter(
    ({ kg, votes, inPounds }) =>
      votes >= VOTES_ALONE.kg &&
      inPounds >= VOTES_ALONE.pounds &&
      // Rounded pounds cannot vouch for the last digit.
      kg % 5 === 0,
  );
  return Object.fromEntries(
    DOOR_WEIGHTS.map(field => {
      const [weight, rival] = fitting(field, repeated).filter(
        each => labelOf(each, lines) === field,
      );
      return [field, rival ? undefined : weight];
    }),
  );
}
