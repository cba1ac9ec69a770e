import { meanBy, orderBy, sumBy, uniq } from 'es-toolkit';

import type { Scanner } from '../page/scanner';
import { type Crop, readAgain, type Readings, type Serial } from './serial';

type Ballot = Pick<Serial, 'value' | 'odds'>;

/** Each has room for a whole further character, or for none. In half the room, a seal's edge reads as a 0 or a 1. */
const CROPS: Crop[] = [
  { ends: 0.3, top: -0.06, bottom: -0.06, pitch: 20, isNegative: true },
  { ends: 1.2, top: 0, bottom: 0, pitch: 26 },
  { ends: 0.3, top: -0.16, bottom: 0.04, pitch: 22 },
  { ends: 0.3, top: 0.04, bottom: -0.16, pitch: 22 },
  { ends: 1.2, top: -0.06, bottom: -0.06, pitch: 17 },
];
/** The first readings can agree and yet all lack one of a doubled letter. */
const FEWEST_CROPS = 2;

/** A reading is worth the square of the odds of its least certain character. */
const VOTES = {
  /** With this lead, stop reading. */
  settled: 2.6,
  /** Report it, if it has twice the votes of any other reading. */
  enough: 1.7,
};
/** The network drops characters more often than it invents them, so a reading that lacks one of a clear other is worth less. */
const WITH_GAP = 0.4;
/** Over all readings of a number, each of its characters needs these odds. */
const CLEAR = 0.7;
/** A reading with worse odds than this disputes nothing. */
const LEGIBLE = 0.4;
/** In pixels for each character. Below the first, E and F blur together, and below the second, O and Q. */
const PITCH = { tiny: 6, small: 12 };
/** A code with more characters unlike the print's holds something else. */
const MOST_DIFFERENCES = 2;

const plain = (value: string): string => value.replaceAll('-', '');

function isPartOf(part: string, whole: string): boolean {
  return (
    part.length < whole.length &&
    new RegExp([...plain(part)].join('.*')).test(whole)
  );
}

/** The number that readings agree on, if any, and whether further readings could still change that. */
export function tally(
  readings: Ballot[],
): { value: string; isSettled: boolean } | undefined {
  const worthOf = ({ value, odds }: Ballot): number => {
    const hasGap = readings.some(
      other => isPartOf(value, other.value) && Math.min(...other.odds) >= CLEAR,
    );
    return Math.min(...odds) ** 2 * (hasGap ? WITH_GAP : 1);
  };
  const [best, second] = orderBy(
    uniq(readings.map(({ value }) => value)).map(value => {
      const voters = readings.filter(reading => reading.value === value);
      return { value, voters, votes: sumBy(voters, worthOf) };
    }),
    ['votes'],
    ['desc'],
  );
  const against = 2 * (second?.votes ?? 0);
  if (!best || best.votes < Math.max(VOTES.enough, against)) return undefined;
  const { value, voters, votes } = best;
  const isClear = [...plain(value)].every(
    (_, at) => meanBy(voters, ({ odds }) => odds[at] ?? 0) >= CLEAR,
  );
  return isClear
    ? { value, isSettled: votes - against >= VOTES.settled }
    : undefined;
}

/**
 * Corrects a reading by the seal's code. The print keeps its dashes, and any letters before the
 * number that the code leaves out. A code may also hold a web address or a maker's own number.
 */
export function byCode(printed: string, code: string): string | undefined {
  const read = plain(printed);
  const coded = plain(code);
  if (!/^[A-Z\d]{4,20}$/.test(coded)) return undefined;
  const prefix = read.slice(0, -coded.length);
  if (read.length >= coded.length && !/\d/.test(prefix)) {
    const right = [...(prefix + coded)];
    const differences = right.filter((symbol, at) => symbol !== read[at]);
    if (differences.length <= MOST_DIFFERENCES)
      return printed.replace(/[^-]/g, () => right.shift() ?? '');
  }
  // A doubled character is often read as one.
  const single = (text: string): string => text.replace(/(.)\1+/g, '$1');
  return isPartOf(read, coded) && single(read) === single(coded)
    ? code
    : undefined;
}

function differsByADigit(one: string, other: string): boolean {
  const pairs = [...one].flatMap((symbol, at) =>
    symbol === other[at] ? [] : symbol + other.charAt(at),
  );
  return one.length === other.length && /^\d\d$/.test(pairs.join(''));
}

/** Blur and wear mislead most crops in the same way, so a majority is not always enough. */
function isDoubtful(
  value: string,
  isSettled: boolean,
  readings: Readings,
): boolean {
  const pitch = readings[0].box.width / value.length;
  if (pitch < PITCH.tiny && !isSettled) return true;
  const isDisputed = readings.some(
    other =>
      differsByADigit(value, other.value) && Math.min(...other.odds) >= LEGIBLE,
  );
  return isDisputed || (pitch < PITCH.small && /O\d/.test(value));
}

/**
 * A seal's number has no check digit, so its code or several crops must agree. Gives null if they
 * do not. The further readings are added to `readings`.
 */
export async function vote(
  scanner: Scanner,
  readings: Readings,
  codes: string[],
): Promise<string | null> {
  const [whole] = readings;
  const [coded] = codes.flatMap(code => byCode(whole.value, code) ?? []);
  if (coded && codes.some(code => plain(code) === plain(coded))) return coded;

  for (const [done, crop] of CROPS.entries()) {
    if (done >= FEWEST_CROPS && tally(readings)?.isSettled) break;
    const again = await readAgain(scanner, whole, crop);
    if (again) readings.push(again);
  }
  const { value, isSettled = false } = tally(readings) ?? {};
  // Some codes add a check digit, so a longer one counts only where the print is in doubt.
  if (!value)
    return (
      codes.find(
        code =>
          isPartOf(whole.value, code) &&
          code.length - whole.value.length <= MOST_DIFFERENCES,
      ) ?? null
    );
  const [corrected] = codes.flatMap(code => byCode(value, code) ?? []);
  return corrected ?? (isDoubtful(value, isSettled, readings) ? null : value);
}
