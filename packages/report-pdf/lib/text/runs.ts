import bidiFactory from 'bidi-js';

import { type Group, groupNeighbours } from '../lists';
import { type Face, fontChooser, type FontFile, mainFont } from './fonts';

/** A stretch of text in one font and one direction. */
export interface Run {
  text: string;
  font: FontFile;
  /** The Unicode bidirectional level: odd runs go from right to left. */
  level: number;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const wordSegments = new Intl.Segmenter('en', { granularity: 'word' });

/** Characters that are not printed. A joiner in Bengali or Tamil stays, since it chooses between two spellings. */
const UNPRINTED =
  /(?!(?<=[\p{sc=Bengali}\p{sc=Tamil}])\p{Join_Control})[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;
/** No line may begin with these. That matters in Chinese, which can otherwise break anywhere. */
export const CLOSING_MARK = /^[\p{Pe}\p{Pf}\p{Terminal_Punctuation}…％]/u;
const SPACE_OR_DASH = /^[\s\p{Pd}]/u;
const NEVER_ENDS_A_LINE = /[\p{Ps}\p{Pi}\u00A0]/u;
/** As in 14:05 and SL-884213. */
const INSIDE_A_NUMBER = /^[!-~–]\d/;

function isRightToLeft({ level }: Pick<Run, 'level'>): boolean {
  return level % 2 === 1;
}

/** Most text is in letters that the house font has, and needs no segmenting, reordering or search for a font. */
export function isPlain(text: string): boolean {
  return /^[ -~±·–¡¿À-ÿĂ-ćĐđĘęĨĩŁ-ńŚśŨũŹ-żƠơƯưẠ-ỹ]*$/.test(text);
}

/** Where a line may begin. Thai and Chinese have no spaces, so this asks the dictionary behind Intl. */
function lineStarts(text: string): Set<number> {
  const starts = new Set<number>();
  for (const { segment, index } of wordSegments.segment(text)) {
    if (
      !SPACE_OR_DASH.test(segment) &&
      !CLOSING_MARK.test(segment) &&
      !INSIDE_A_NUMBER.test(text.charAt(index - 1) + segment) &&
      !NEVER_ENDS_A_LINE.test(text.charAt(index - 1))
    )
      starts.add(index);
  }
  return starts;
}

/** Splits text into words, in reading order, with one run for each grapheme. */
export function splitIntoWords(
  text: string,
  face: Face,
): { words: Run[][]; rightToLeft: boolean } {
  if (isPlain(text)) {
    const font = mainFont(face);
    const runsOf = (word: string): Run[] =>
      Array.from(word, letter => ({ text: letter, font, level: 0 }));
    // A double name may break after its hyphen, and a number such as SL-884213 may not.
    const words = text.split(/(?<= |\p{Ll}-(?=\p{L}))/u).map(runsOf);
    return { words, rightToLeft: false };
  }

  const { levels, paragraphs } = bidi.getEmbeddingLevels(text);
  const chooseFont = fontChooser(text, face);
  const starts = lineStarts(text);

  const toRun = ({ segment, index }: Intl.SegmentData): Run => {
    const level = levels[index] ?? 0;
    const mirrored =
      isRightToLeft({ level }) && bidi.getMirroredCharacter(segment);
    const printed =
      mirrored || segment.replace(/\s/g, ' ').replace(UNPRINTED, '');
    const font = chooseFont(printed);
    return font
      ? { text: printed, font, level }
      : { text: '\uFFFD', font: chooseFont('\uFFFD') ?? mainFont(face), level };
  };

  return {
    words: groupNeighbours(
      graphemes.segment(text),
      ({ index }) => !starts.has(index),
    ).map(word => word.map(toRun)),
    rightToLeft: paragraphs.some(isRightToLeft),
  };
}

/**
 * fontkit reverses Hebrew and Arabic script, its digits included, and nothing else. Whatever should go the other
 * way stays in runs of one grapheme, which `fromLeftToRight` puts right.
 */
function goesTheWayOfItsScript(run: Run): boolean {
  return (
    /\p{sc=Arabic}|\p{sc=Hebrew}|\u0640/u.test(run.text) === isRightToLeft(run)
  );
}

function canJoin(run: Run, [first]: Group<Run>): boolean {
  if (run.level !== first.level || !goesTheWayOfItsScript(first)) return false;
  // Right-to-left words share a run with the spaces between them, or a search would find them in reverse order.
  if (run.text === ' ' && isRightToLeft(run)) return true;
  return run.font === first.font && goesTheWayOfItsScript(run);
}

/** Joins neighbours that can be shaped as one. */
export function mergeRuns(runs: readonly Run[]): Run[] {
  return groupNeighbours(runs, canJoin).map(group => ({
    ...group[0],
    text: group.map(run => run.text).join(''),
  }));
}

/** One line's runs from left to right: each level reverses whatever lies deeper than it (UAX #9, L2). */
export function fromLeftToRight(runs: readonly Run[], level = 0): Run[] {
  return groupNeighbours(
    runs,
    (run, [first]) => run.level > level && first.level > level,
  ).flatMap(group =>
    group[0].level > level
      ? fromLeftToRight(group, level + 1).reverse()
      : group,
  );
}
