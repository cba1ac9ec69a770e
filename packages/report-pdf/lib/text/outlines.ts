import type { Glyph, PathCommand } from 'fontkit';

import type { Run } from './runs';

const OPERATORS: Record<PathCommand['command'], string> = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'c',
  bezierCurveTo: 'c',
  closePath: 'h',
};

/** PDF has only cubic curves, and pdfkit's own conversion visibly flattens letters. */
function toCubic(
  [fromX = 0, fromY = 0]: number[],
  [pullX = 0, pullY = 0, toX = 0, toY = 0]: number[],
): number[] {
  const pulled = (end: number, pull: number): number => (end + 2 * pull) / 3;
  return [
    pulled(fromX, pullX),
    pulled(fromY, pullY),
    pulled(toX, pullX),
    pulled(toY, pullY),
    toX,
    toY,
  ];
}

const paths = new WeakMap<Glyph, string>();

function pathOf(glyph: Glyph): string {
  let path = paths.get(glyph);
  if (path === undefined) {
    path = '';
    let pen: number[] = [];
    for (const { command, args } of glyph.path.commands) {
      const points = command === 'quadraticCurveTo' ? toCubic(pen, args) : args;
      path += `${points.map(Math.round).join(' ')} ${OPERATORS[command]} `;
      pen = args.slice(-2);
    }
    paths.set(glyph, path);
  }
  return path;
}

/** Draws a run as shapes, in the current fill colour, and gives its width. It cannot be searched or copied. */
export function drawOutlines(
  doc: PDFKit.PDFDocument,
  { text, font }: Run,
  features: string[],
  size: number,
  x: number,
  baseline: number,
): number {
  const { glyphs, positions } = font.glyphs.layout(text, features);
  const scale = size / font.glyphs.unitsPerEm;
  doc.save().transform(scale, 0, 0, -scale, x, baseline);
  let advance = 0;
  for (const [index, { xOffset, yOffset, xAdvance }] of positions.entries()) {
    const path = glyphs[index] && pathOf(glyphs[index]);
    if (path)
      doc.addContent(`q 1 0 0 1 ${advance + xOffset} ${yOffset} cm ${path}f Q`);
    advance += xAdvance;
  }
  doc.restore();
  return advance * scale;
}
