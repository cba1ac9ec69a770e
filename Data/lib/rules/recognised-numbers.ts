import type { Finding, Reading } from '../model/reading';
import { numberError } from '../numbers';

/** A word that a phone's text recogniser saw. `x` and `y` are its centre, in pixels of the upright photo. */
export interface RecognisedWord {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}
type Word = RecognisedWord;
type Lines = readonly (readonly Word[])[];

/** In heights of a word. A locking bar often stands between the owner code and the serial. */
const REACH = { right: 6, down: 2 };
const BEFORE_CHECK_DIGIT = 10;
const START_OF_NUMBER = /^([A-Z]{1,3}|[A-Z]{3}[UJZ]\d{0,7})$/;

const leftOf = ({ x, width }: Word): number => x - width / 2;
const rightOf = ({ x, width }: Word): number => x + width / 2;
const topOf = ({ y, height }: Word): number => y - height / 2;
const bottomOf = ({ y, height }: Word): number => y + height / 2;
const areLevel = (a: Word, b: Word): boolean =>
  Math.abs(a.y - b.y) < 0.7 * Math.max(a.height, b.height);

/** The frame round a check digit comes back as brackets or bars, and O and 0 are told apart only by their place. */
function spell(words: readonly Word[]): string {
  const text = words
    .map(word => word.text.toUpperCase().replace(/[^A-Z\d]/g, ''))
    .join('');
  return (
    text.slice(0, 4).replaceAll('0', 'O') + text.slice(4).replaceAll('O', '0')
  );
}

function least(
  words: readonly Word[],
  measure: (word: Word) => number,
): Word | undefined {
  return [...words].sort((a, b) => measure(a) - measure(b))[0];
}

function wordAfter(word: Word, lines: Lines): Word | undefined {
  const line = lines.find(each => each.includes(word)) ?? [];
  const beside = (other: Word): boolean =>
    other.x > rightOf(word) &&
    areLevel(word, other) &&
    leftOf(other) - rightOf(word) < REACH.right * word.height;
  return (
    line[line.indexOf(word) + 1] ?? least(lines.flat().filter(beside), leftOf)
  );
}

/** The first word of the next row, for a number that is painted in rows or as a column. */
function wordUnder(word: Word, lines: Lines): Word | undefined {
  const under = lines
    .flat()
    .filter(
      other =>
        other.y > bottomOf(word) &&
        topOf(other) - bottomOf(word) < REACH.down * word.height &&
        leftOf(other) < rightOf(word) &&
        rightOf(other) > leftOf(word),
    );
  const nearest = least(under, topOf);
  return least(
    under.filter(other => nearest && areLevel(nearest, other)),
    leftOf,
  );
}

/** Every run of neighbours that goes on with `word`, and spells a container number or the start of one. */
function runsOf(
  before: Word[],
  word: Word | undefined,
  lines: Lines,
): Word[][] {
  if (!word) return [];
  const run = [...before, word];
  if (!START_OF_NUMBER.test(spell(run))) return [];
  return [
    ...runsOf(run, wordAfter(word, lines), lines),
    ...runsOf(run, wordUnder(word, lines), lines),
    run,
  ];
}

/** A number whose check digit is wrong or unread stays as it was read, so that a neighbour's is not taken for it. */
function numberFrom(word: Word, lines: Lines): Word[] | undefined {
  const runs = runsOf([], word, lines);
  return (
    runs.find(run => !numberError('container', spell(run))) ??
    runs.find(run => spell(run).length >= BEFORE_CHECK_DIGIT)
  );
}

/** The container numbers among recognised lines, which often hold one in several pieces. The largest comes first. */
export function readRecognisedLines(
  recognised: Lines,
  photo: { width: number; height: number },
): Reading {
  const lines = recognised.map(line => line.filter(word => spell([word])));
  const sizeOf = (words: Word[]): number =>
    Math.min(...words.map(({ height }) => height));

  function toFinding(words: Word[]): Finding {
    const x = Math.min(...words.map(leftOf)) / photo.width;
    const y = Math.min(...words.map(topOf)) / photo.height;
    const width = Math.max(...words.map(rightOf)) / photo.width - x;
    const height = Math.max(...words.map(bottomOf)) / photo.height - y;
    const region = { x, y, width, height };
    return { kind: 'container', value: spell(words), region, turns: 0 };
  }

  const findings = lines
    .flat()
    .map(word => numberFrom(word, lines))
    .filter(words => words !== undefined)
    .sort((a, b) => sizeOf(b) - sizeOf(a))
    .map(toFinding)
    .filter(
      ({ value }, index, all) =>
        all.findIndex(other => other.value === value) === index,
    );
  return {
    containerNo: findings[0]?.value ?? null,
    bookingNo: null,
    sealNo: null,
    findings,
    aspectRatio: photo.width / photo.height,
  };
}
