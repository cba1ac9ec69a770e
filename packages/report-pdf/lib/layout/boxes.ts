import { sumBy } from 'es-toolkit';

import { BRAND, MARK } from '@stowshot/data';

import type { ReportContent } from '../content';
import { COLOUR, RULE } from '../style';
import type { Typesetter } from '../text/typesetter';

/** What every part of the layout works with. */
export interface Canvas {
  doc: PDFKit.PDFDocument;
  type: Typesetter;
  content: ReportContent;
  /** A page less its margins. */
  body: { width: number; height: number };
}

/** Something measured now and drawn later, once its page and place are known. */
export interface Box {
  height: number;
  draw(x: number, top: number): void;
}

export function gap(height: number): Box {
  return { height, draw: () => undefined };
}

export function stack(boxes: readonly Box[]): Box {
  return {
    height: sumBy(boxes, box => box.height),
    draw(x, top) {
      let y = top;
      for (const box of boxes) {
        box.draw(x, y);
        y += box.height;
      }
    },
  };
}

export function tallest(boxes: readonly Box[]): number {
  return Math.max(...boxes.map(box => box.height));
}

/** Boxes that share one top edge; `shifted` gives each its place. */
export function abreast(boxes: readonly Box[]): Box {
  return {
    height: tallest(boxes),
    draw: (x, top) => boxes.forEach(box => box.draw(x, top)),
  };
}

/** Lists that stand side by side, as one box for each of their rows, so that a page can break between two. */
export function rowByRow(lists: readonly Box[][]): Box[] {
  const length = Math.max(...lists.map(rows => rows.length));
  return Array.from({ length }, (_, index) =>
    abreast(lists.flatMap(rows => rows[index] ?? [])),
  );
}

export function shifted(box: Box, right: number, down = 0): Box {
  return {
    height: box.height + down,
    draw: (x, top) => box.draw(x + right, top + down),
  };
}

export function padded(box: Box, padding: { x: number; y: number }): Box {
  return {
    ...shifted(box, padding.x, padding.y),
    height: box.height + 2 * padding.y,
  };
}

/** With a line along its foot. */
export function ruled(canvas: Canvas, box: Box, width: number): Box {
  return stack([box, filled(canvas, gap(RULE), width, COLOUR.rule)]);
}

export function bordered(
  { doc }: Canvas,
  box: Box,
  width: number,
  height = box.height,
): Box {
  return {
    height,
    draw(x, top) {
      box.draw(x, top);
      doc.rect(x, top, width, height).lineWidth(RULE).stroke(COLOUR.rule);
    },
  };
}

export function filled(
  { doc }: Canvas,
  box: Box,
  width: number,
  colour: string,
): Box {
  return {
    height: box.height,
    draw(x, top) {
      doc.rect(x, top, width, box.height).fill(colour);
      box.draw(x, top);
    },
  };
}

export function brandMark({ doc }: Canvas, size: number): Box {
  return {
    height: size,
    draw(x, top) {
      doc
        .save()
        .translate(x, top)
        .scale(size / MARK.size);
      doc.path(MARK.tile).fill(BRAND.colour);
      doc.path(MARK.glyph).fill(BRAND.onColour);
      doc.restore();
    },
  };
}
