import type { Run } from './runs';

type Measure = (runs: readonly Run[]) => number;

function withoutTrailingSpace(runs: readonly Run[]): Run[] {
  return runs.slice(0, runs.findLastIndex(run => run.text !== ' ') + 1);
}

/** Cuts a word that is wider than a line between its graphemes. */
function cutWord(
  word: readonly Run[],
  width: number,
  measure: Measure,
): Run[][] {
  const pieces: Run[][] = [];
  for (let start = 0, end = 1; start < word.length; start = end++) {
    let used = measure(word.slice(start, end));
    while (
      end < word.length &&
      (used += measure(word.slice(end, end + 1))) <= width
    )
      end++;
    // Kerning and joining can make letters wider together than apart.
    while (end > start + 1 && measure(word.slice(start, end)) > width) end--;
    pieces.push(word.slice(start, end));
  }
  return pieces;
}

/** Fills lines with as many words as fit. Words and lines hold one run for each grapheme. */
export function wrapWords(
  words: readonly Run[][],
  width: number,
  measure: Measure,
): Run[][] {
  const inkWidth: Measure = runs => measure(withoutTrailingSpace(runs));
  const pieces = words.flatMap(word =>
    inkWidth(word) > width ? cutWord(word, width, measure) : [word],
  );

  const lines: Run[][] = [];
  let used = 0;
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line && used + inkWidth(piece) <= width) {
      line.push(...piece);
      used += measure(piece);
    } else {
      lines.push([...piece]);
      used = measure(piece);
    }
  }
  return lines.map(withoutTrailingSpace);
}
