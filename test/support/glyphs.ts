import { SYMBOLS } from '../../packages/photo-reader/lib/models/alphabet';
import { lineOf } from '../../packages/photo-reader/lib/page/line';

/** Glyphs as the recogniser gives them: sure of each character, but for the doubts given by place. */
export function glyphsOf(
  text: string,
  doubts: Record<number, Record<string, number>> = {},
) {
  return [...text].map((symbol, place) => {
    const odds = doubts[place] ?? { [symbol]: 1 };
    return {
      symbol,
      certainty: odds[symbol],
      at: (place + 0.5) / text.length,
      odds: Float32Array.from([...SYMBOLS], other => odds[other] ?? 0),
    };
  });
}

/** The lines of a sheet typed in fixed-width text. Three spaces part one piece from the next. */
export function linesOf(sheet: string) {
  return sheet.split('\n').flatMap((row, number) =>
    [...row.matchAll(/\S+( {1,2}\S+)*/g)].map(({ 0: text, index }) =>
      lineOf(
        {
          x: (index + text.length / 2) * 10,
          y: number * 26,
          width: text.length * 10,
          height: 20,
          angle: 0,
        },
        glyphsOf(text.toUpperCase()),
      ),
    ),
  );
}
