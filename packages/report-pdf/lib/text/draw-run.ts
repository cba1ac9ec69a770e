import { drawOutlines } from './outlines';
import type { Run } from './runs';

export const ON_BASELINE = {
  lineBreak: false,
  baseline: 'alphabetic',
} as const;

/** One glyph for each character. fontkit takes features as switches too, which pdfkit's types leave out. */
const UNSHAPED = {
  features: Object.fromEntries(
    'ccmp locl isol init medi fina rlig liga calt mark mkmk curs kern'
      .split(' ')
      .map(feature => [feature, false]),
  ) as unknown as PDFKit.Mixins.OpenTypeFeatures[],
};

/** Naming features, even none, keeps long text out of pdfkit's layout cache, which takes hundreds of bytes a letter. */
const UNCACHED = { features: [] };

/** A long code, as from a QR label, has no use for kerning or ligatures, and finding them takes most of its time. */
export function shapingOf(text: string): typeof UNSHAPED {
  return /^[!-~]{40,}$/.test(text) ? UNSHAPED : UNCACHED;
}

/** Shaping splits, joins and reorders the letters of these scripts, and a reader cannot tell the characters from the glyphs. */
function losesTextWhenShaped({ font, text }: Run): boolean {
  return /Arabic|Bengali|Tamil|Thai/.test(font.family) || /\p{M}/u.test(text);
}

/**
 * Draws a run so that searching and copying give `meaning`. Where the glyphs would not say that, they are drawn
 * as shapes over invisible text, as in a scanned page. PDF's ActualText alone would not do: pdf.js ignores it.
 */
export function drawRun(
  doc: PDFKit.PDFDocument,
  run: Run,
  size: number,
  x: number,
  baseline: number,
  meaning = run.text,
): void {
  doc.font(run.font.glyphs, size);
  if (meaning === run.text && !losesTextWhenShaped(run)) {
    doc.text(run.text, x, baseline, { ...ON_BASELINE, ...shapingOf(run.text) });
    return;
  }
  drawOutlines(doc, run, size, x, baseline);

  // fontkit would split the Thai vowel AM and move half of it. Split beforehand, it stays in place.
  const hidden = meaning.replaceAll('\u0E33', '\u0E4D\u0E32');
  const stretch =
    doc.widthOfString(run.text, UNCACHED) /
    (doc.widthOfString(hidden, UNSHAPED) || 1);
  const options = {
    ...ON_BASELINE,
    ...UNSHAPED,
    horizontalScaling: 100 * stretch,
  };
  doc.markContent('Span', hidden === meaning ? {} : { actual: meaning });
  doc.save().fillOpacity(0).text(hidden, x, baseline, options).restore();
  doc.endMarkedContent();
}
