import { drawOutlines } from './outlines';
import type { Run } from './runs';

export const ON_BASELINE = {
  lineBreak: false,
  baseline: 'alphabetic',
} as const;

interface Shaping {
  features: PDFKit.Mixins.OpenTypeFeatures[];
}

/** fontkit takes features as switches too, which pdfkit's types leave out. */
function without(features: string): Shaping {
  const switches = features.split(' ').map(name => [name, false] as const);
  return {
    features: Object.fromEntries(switches) as unknown as Shaping['features'],
  };
}

/** One glyph for each character. */
const UNSHAPED = without(
  'ccmp locl isol init medi fina rlig liga calt mark mkmk curs kern',
);

/** Naming features, even none, keeps long text out of pdfkit's layout cache, which takes hundreds of bytes a letter. */
const UNCACHED = { features: [] };

export function shapingOf(text: string): Shaping {
  // fontkit would give Bengali vowels their word-opening form in the middle of a word too.
  if (/\p{sc=Bengali}/u.test(text)) return without('init');
  // A long code, as from a QR label, has no use for kerning or ligatures, and finding them takes most of its time.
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
  doc.font(run.font.embedded, size);
  if (meaning === run.text && !losesTextWhenShaped(run)) {
    doc.text(run.text, x, baseline, { ...ON_BASELINE, ...shapingOf(run.text) });
    return;
  }
  const width = drawOutlines(
    doc,
    run,
    shapingOf(run.text).features,
    size,
    x,
    baseline,
  );

  // fontkit would split the Thai vowel AM and move half of it. Split beforehand, it stays in place.
  const hidden = meaning.replaceAll('\u0E33', '\u0E4D\u0E32');
  const stretch = width / (doc.widthOfString(hidden, UNSHAPED) || 1);
  const options = {
    ...ON_BASELINE,
    ...UNSHAPED,
    horizontalScaling: 100 * stretch,
  };
  doc.markContent('Span', hidden === meaning ? {} : { actual: meaning });
  doc.save().fillOpacity(0).text(hidden, x, baseline, options).restore();
  doc.endMarkedContent();
}
