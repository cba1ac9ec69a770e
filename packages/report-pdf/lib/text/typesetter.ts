import { sumOf } from '../lists';
import { drawRun, widthOfRun } from './draw-run';
import { type Face, mainFont } from './fonts';
import {
  fromLeftToRight,
  mergeRuns,
  plainRun,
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
  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** Wraps text to a width. Empty text has no lines. */
  paragraph(text: string, style: TextStyle, width: number): Line[] {
    if (text === '') return [];
    const plain = plainRun(text, style.face);
    const onlyLine = plain && this.lineOf([plain], style);
    if (onlyLine && onlyLine.width <= width) return [onlyLine];

    const { words, rightToLeft } = splitIntoWords(
      text.normalize('NFC'),
      style.face,
    );
    const lines = wrapWords(words, width, runs =>
      this.widthOf(mergeRuns(runs), style),
    ).map(runs => this.lineOf(mergeRuns(runs), style));
    if (!rightToLeft || lines.length === 1) return lines;
    return lines.map(line => ({
      ...line,
      draw: (x, top) => line.draw(x + width - line.width, top),
    }));
  }

  /** One unwrapped line of our own Latin text. Searching and copying give `meaning`, such as a number without its spaces. */
  line(text: string, style: TextStyle, meaning = text): Line {
    return this.lineOf(
      [{ text, font: mainFont(style.face), level: 0 }],
      style,
      meaning,
    );
  }

  private widthOf(runs: readonly Run[], { size }: TextStyle): number {
    return sumOf(runs, run => widthOfRun(this.doc, run, size));
  }

  private lineOf(
    runs: readonly Run[],
    style: TextStyle,
    meaning?: string,
  ): Line {
    const { doc } = this;
    const { size, colour } = style;
    return {
      width: this.widthOf(runs, style),
      height: size * LINE_HEIGHT,
      draw(left, top) {
        const places = new Map<Run, number>();
        let x = left;
        for (const run of fromLeftToRight(runs)) {
          places.set(run, x);
          x += widthOfRun(doc, run, size);
        }
        doc.fillColor(colour);
        // In reading order, which is the order in which text is copied.
        for (const run of runs) {
          drawRun(
            doc,
            run,
            size,
            places.get(run) ?? left,
            top + size * BASELINE,
            meaning,
          );
        }
      },
    };
  }
}
