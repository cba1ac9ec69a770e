import { CLOSING_MARK, type Run } from './runs';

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
  let rest = word;
  while (rest.length > 0) {
    let used = 0;
    const firstOver = rest.findIndex(run => (used += measure([run])) > width);
    let count = firstOver < 0 ? rest.length : Math.max(firstOver, 1);
    // Kerning and joining can make letters wider together than apart.
    while (count > 1 && measure(rest.slice(0, count)) > width) count--;
    if (count > 1 && CLOSING_MARK.test(rest[count]?.text ?? '')) count--;
    pieces.push(rest.slice(0, count));
    rest = rest.slice(count);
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
