/* eslint-disable lingui/no-unlocalized-strings -- SVG */
// How a drawing looks. The app, the link's page, the PDF and the exports all stroke this one path.
import type { Drawing, DrawnPoint, Stroke } from './drawing';

/** Each colour with its width in thousandths of the frame's longer side, from the bottom layer up. */
const PENS = {
  /** On a photo. Where the yellow is lost against the picture, its dark edge shows. */
  marker: [
    ['#111416', 15],
    ['#FFD60A', 8],
  ],
  /** On white. */
  ballpoint: [['#14224F', 7]],
} as const;
export type Pen = keyof typeof PENS;

const BARB = { share: 0.055, radians: 0.5 };

function arrowPath(tail: DrawnPoint, tip: DrawnPoint, side: number): string {
  const [dx, dy] = [tail[0] - tip[0], tail[1] - tip[1]];
  const length = Math.min(BARB.share * side, Math.hypot(dx, dy) / 2);
  const barb = (turn: number): string => {
    const angle = Math.atan2(dy, dx) + turn;
    const x = tip[0] + length * Math.cos(angle);
    const y = tip[1] + length * Math.sin(angle);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  };
  const point = tip.join();
  return `M${tail.join()} L${point} M${barb(BARB.radians)} L${point} L${barb(-BARB.radians)}`;
}

function ringPath([x1, y1]: DrawnPoint, [x2, y2]: DrawnPoint): string {
  const y = (y1 + y2) / 2;
  // A PDF cannot draw an arc whose radius is 0.
  const radii = [x2 - x1, y2 - y1].map(span => Math.abs(span) / 2 || 1);
  const halfTo = (x: number): string => `A${radii.join()} 0 0 1 ${x},${y}`;
  return `M${x1},${y} ${halfTo(x2 === x1 ? x1 + 2 : x2)} ${halfTo(x1)}`;
}

function pathOf({ shape, points }: Stroke, side: number): string {
  const [first = [0, 0], second = first] = points;
  if (shape === 'arrow') return arrowPath(first, second, side);
  if (shape === 'ring') return ringPath(first, second);
  // Not every renderer draws a line of no length, so a dot is given a little.
  return `M${points.join(' L')}${points.length === 1 ? ' l0.1,0' : ''}`;
}

const LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Ink {
  /** An SVG path in the drawing's frame, to be stroked once for each layer. */
  path: string;
  /** The path's SVG attributes, as React names them. */
  layers: (typeof LINE & { stroke: string; strokeWidth: number })[];
}

export function inkOf({ width, height, strokes }: Drawing, pen: Pen): Ink {
  const side = Math.max(width, height);
  return {
    path: strokes.map(stroke => pathOf(stroke, side)).join(' '),
    layers: PENS[pen].map(([stroke, thousandths]) => ({
      ...LINE,
      stroke,
      strokeWidth: (thousandths * side) / 1000,
    })),
  };
}
