import { sumBy } from 'es-toolkit';

import { drawRun, ON_BASELINE, shapingOf } from './draw-run';
import { type Face, mainFont } from './fonts';
import {
  fromLeftToRight,
  isPlain,
  mergeRuns,
  type Run,
  splitIntoWords,
} from './runs';
import { wrapWords } from './wrap';

export interface TextStyle {
  face: Face;
  size: number;
  colour: string;
}

export interface Line {
  width: number;
  height: number;
  draw(x: number, top: number): void;
}

// As multiples of the type size, with room for stacked Thai and Vietnamese marks.
const LINE_HEIGHT = 1.38;
const BASELINE = 1.04;

/** Sets text in any of our scripts. pdfkit alone has no font fallback, no right-to-left order and no Thai line breaks. */
export class Typesetter {
  /** In ems, by font and text. */
  private readonly runWidths = new Map<string, number>();

  private readonly labels = new Map<string, Line[]>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** Wraps text to a width. Empty text has no lines. */
  paragraph(text: string, style: TextStyle, width: number): Line[] {
    if (text === '') return [];
    // Few letters are narrower than a third of an em.
    const mayFit = (text.length * style.size) / 3 <= width;
    const onlyLine = mayFit && isPlain(text) && this.line(text, style);
    if (onlyLine && onlyLine.width <= width) return [onlyLine];

    const { words, rightToLeft } = splitIntoWords(
      text.normalize('NFC'),
      style.face,
    );
    const measure = (runs: readonly Run[]): number =>
      this.widthOf(mergeRuns(runs), style);
    const lines = wrapWords(words, width, measure).map(runs =>
      this.lineOfRuns(mergeRuns(runs), style),
    );
    if (!rightToLeft || lines.length === 1) return lines;
    return lines.map(line => ({
      ...line,
      draw: (x, top) => line.draw(x + width - line.width, top),
    }));
  }

  /** A paragraph that recurs under many photos, and so is set only once. */
  label(text: string, style: TextStyle, width: number): Line[] {
    const key = `${style.face} ${style.size} ${style.colour} ${width} ${text}`;
    const lines = this.labels.get(key) ?? this.paragraph(text, style, width);
    this.labels.set(key, lines);
    return lines;
  }

  /** One unwrapped line. pdfkit sets plain text by itself. */
  line(text: string, style: TextStyle): Line {
    if (!isPlain(text)) {
      const { words } = splitIntoWords(text.normalize('NFC'), style.face);
      return this.lineOfRuns(mergeRuns(words.flat()), style);
    }
    const inFont = (): PDFKit.PDFDocument =>
      this.doc.font(mainFont(style.face).glyphs, style.size);
    return this.lineOf(inFont().widthOfString(text), style, (x, baseline) =>
      inFont().text(text, x, baseline, ON_BASELINE),
    );
  }

  /** One line, in smaller type if it would be wider than this. It is for a few words that must not be cut. */
  shrunkLine(text: string, style: TextStyle, width: number): Line {
    const line = this.line(text, style);
    if (line.width <= width) return line;
    return this.line(text, {
      ...style,
      size: (style.size * width) / line.width,
    });
  }

  /** A number that is shown in groups, and is searched and copied without their spaces. */
  groupedNumber(text: string, style: TextStyle): Line {
    const run = { text, font: mainFont(style.face), level: 0 };
    return this.lineOf(this.widthOf([run], style), style, (x, baseline) =>
      drawRun(this.doc, run, style.size, x, baseline, text.replaceAll(' ', '')),
    );
  }

  private widthOf(runs: readonly Run[], { face, size }: TextStyle): number {
    return sumBy(runs, ({ text, font: { family, glyphs } }) => {
      const key = `${family} ${face} ${text}`;
      const ems =
        this.runWidths.get(key) ??
        glyphs.layout(text, shapingOf(text).features).advanceWidth /
          glyphs.unitsPerEm;
      this.runWidths.set(key, ems);
      return ems * size;
    });
  }

  private lineOfRuns(runs: readonly Run[], style: TextStyle): Line {
    const offsets = new Map<Run, number>();
    let width = 0;
    for (const run of fromLeftToRight(runs)) {
      offsets.set(run, width);
      width += this.widthOf([run], style);
    }
    return this.lineOf(width, style, (x, baseline) => {
      // In reading order, which is the order in which text is copied.
      for (const run of runs)
        drawRun(
          this.doc,
          run,
          style.size,
          x + (offsets.get(run) ?? 0),
          baseline,
        );
    });
  }

  private lineOf(
    width: number,
    { size, colour }: TextStyle,
    drawAt: (x: number, baseline: number) => void,
  ): Line {
    return {
      width,
      height: size * LINE_HEIGHT,
      draw: (x, top) => {
        this.doc.fillColor(colour);
        drawAt(x, top + size * BASELINE);
      },
    };
  }
}
