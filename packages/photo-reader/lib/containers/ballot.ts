import { orderBy } from 'es-toolkit';

import { numberError } from '@stowshot/data';

import type { Glyph } from '../models/glyphs';
import { areaOf, type Box, coincide } from '../picture/box';
import type { Place, Sighting } from '../sighting';
import { type Spelling, spellingsOf } from './spellings';

interface Candidate extends Sighting {
  isValid: boolean;
  votes: number;
  /** Everywhere it was read. A container carries its number on every side. */
  seenAt: Box[];
}

/** Up to this cost a spelling is what was read, not a correction of it. */
const AS_READ = 0.35;
/** A valid spelling that costs more than this was made to fit. */
const HIGHEST_COST = 2.5;
/** Two valid spellings nearer in cost than this cancel each other. */
const CLEAR_LEAD = 1;
/** A valid number whose every character has these odds needs no second reading. */
const SURE_ODDS = 0.9;
/** A number that fails its check digit gets a vote only if every character has these odds. */
const CLEAR_ODDS = 0.7;

/**
 * A reading is worth one vote, less for each doubt. A number is reported with `enough` votes and
 * twice those of any rival, and is read no more once it is `settled`.
 */
const VOTES = {
  valid: { enough: 0.6, settled: 1.9 },
  misprinted: { enough: 2.7, settled: 3.2 },
};

const isValid = ({ value }: Spelling): boolean =>
  numberError('container', value) === null;

/**
 * Weighs the readings of container numbers in one photo. One misreading in ten passes the check
 * digit and every retry is another chance, so a clear reading that fails it has a vote too.
 */
export class Ballot {
  private readonly candidates = new Map<string, Candidate>();

  cast(glyphs: Glyph[], place: Place): void {
    const spellings = spellingsOf(glyphs);
    const [plainest] = spellings;
    if (!plainest) return;
    if (
      !isValid(plainest) &&
      plainest.cost < AS_READ &&
      plainest.weakest >= CLEAR_ODDS
    )
      this.add(plainest, place, plainest.weakest);

    const [best, second] = spellings.filter(isValid);
    if (!best || best.cost > HIGHEST_COST) return;
    if (second && second.cost - best.cost < CLEAR_LEAD) return;
    const isSure = best.cost < AS_READ && best.weakest >= SURE_ODDS;
    this.add(best, place, isSure ? VOTES.valid.settled : Math.exp(-best.cost));
  }

  /** Whether more reading is a waste of time: at one place, or else anywhere. */
  isSettled(at?: Box): boolean {
    return this.elected().some(
      ({ isValid, votes, seenAt }) =>
        votes >= (isValid ? VOTES.valid : VOTES.misprinted).settled &&
        (!at || seenAt.some(box => coincide(box, at))),
    );
  }

  /** The numbers to report, largest characters first. */
  winners(): Sighting[] {
    return orderBy(this.elected(), ['size'], ['desc']);
  }

  private elected(): Candidate[] {
    const all = [...this.candidates.values()];
    return all
      .filter(canStand)
      .filter(candidate =>
        all.every(
          other =>
            other === candidate ||
            !areRivals(candidate, other) ||
            beats(candidate, other),
        ),
      );
  }

  private add(spelling: Spelling, place: Place, votes: number): void {
    const { value } = spelling;
    const candidate: Candidate = this.candidates.get(value) ?? {
      ...place,
      value,
      isValid: isValid(spelling),
      votes: 0,
      seenAt: [],
    };
    candidate.votes += votes;
    candidate.seenAt.push(place.box);
    // The closest crop of a place is the one to show.
    if (
      coincide(place.box, candidate.box) &&
      areaOf(place.box) < areaOf(candidate.box)
    )
      candidate.box = place.box;
    this.candidates.set(value, candidate);
  }
}

function canStand({ isValid, votes, value }: Candidate): boolean {
  // With neither a U nor a right check digit, it is some other serial.
  return isValid
    ? votes >= VOTES.valid.enough
    : votes >= VOTES.misprinted.enough && value[3] === 'U';
}

/** Readings of one place are rivals. So is a near miss of a number painted on another wall. */
function areRivals(one: Candidate, other: Candidate): boolean {
  const differences = [...one.value].filter(
    (symbol, place) => symbol !== other.value[place],
  ).length;
  return (
    coincide(one.box, other.box) ||
    (differences <= 2 && one.isValid !== other.isValid)
  );
}

function beats(candidate: Candidate, rival: Candidate): boolean {
  const lead = candidate.isValid && !rival.isValid ? 1 : 2;
  return candidate.votes > lead * rival.votes;
}
