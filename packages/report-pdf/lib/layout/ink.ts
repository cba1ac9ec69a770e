import { type Drawing, inkOf, type Pen } from '@stowshot/data';

import type { Box, Canvas } from './boxes';

/** A drawing at this width, as vectors. */
export function ink(
  { doc }: Canvas,
  drawing: Drawing,
  pen: Pen,
  width: number,
): Box {
  const { path, layers } = inkOf(drawing, pen);
  const scale = width / drawing.width;
  return {
    height: drawing.height * scale,
    draw(x, top) {
      doc.save().translate(x, top).scale(scale);
      // An arrow at the edge would otherwise strike through the caption.
      doc.rect(0, 0, drawing.width, drawing.height).clip();
      for (const {
        stroke,
        strokeWidth,
        strokeLinecap,
        strokeLinejoin,
      } of layers)
        doc
          .lineCap(strokeLinecap)
          .lineJoin(strokeLinejoin)
          .lineWidth(strokeWidth)
          .path(path)
          .stroke(stroke);
      doc.restore();
    },
  };
}
