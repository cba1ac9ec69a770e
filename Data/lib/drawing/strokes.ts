// Turns the trail of a finger, pen or mouse into a stroke.
import { clamp } from 'es-toolkit';

import { LIMITS } from '../limits';
import {
  type Drawing,
  type DrawingFrame,
  type DrawnPoint,
  type Stroke,
  type StrokeShape,
  writeDrawing,
} from './drawing';

/** The longer side of a frame that the app makes. */
const SIDE = 1000;
// These three are shares of the frame's longer side.
/** How far a stored line may stray from the trail. */
const TOLERANCE = 0.0015;
/** A gloved tap slides up to this far. */
const TAP_SLIDE = 0.03;
/** The width of a ring or an arrow that is placed by a tap. */
const TAPPED_SIZE = 0.16;
/** A trail that encloses this share of the box round it has circled something. A drag encloses next to nothing. */
const CIRCLED = 0.4;

/** The frame for drawing on a picture of this size, as it is shown upright. */
export function frameFor({ width, height }: DrawingFrame): DrawingFrame {
  const scaled = (side: number): number =>
    Math.max(1, Math.round((side * SIDE) / Math.max(width, height)));
  return { width: scaled(width), height: scaled(height) };
}

function distanceToSegment(
  [x, y]: DrawnPoint,
  [fromX, fromY]: DrawnPoint,
  [toX, toY]: DrawnPoint,
): number {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const along = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy);
  const share = clamp(along || 0, 0, 1);
  return Math.hypot(fromX + share * dx - x, fromY + share * dy - y);
}

/** Ramer, Douglas and Peucker's way to drop the points that a line does not need. */
function thinned(points: DrawnPoint[], tolerance: number): DrawnPoint[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 3) return points;
  const distances = points.map(each => distanceToSegment(each, first, last));
  const furthest = Math.max(...distances);
  if (furthest <= tolerance) return [first, last];
  const corner = distances.indexOf(furthest);
  return [
    ...thinned(points.slice(0, corner + 1), tolerance),
    ...thinned(points.slice(corner), tolerance).slice(1),
  ];
}

function segmentsOf(points: readonly DrawnPoint[]): [DrawnPoint, DrawnPoint][] {
  return points.slice(1).map((to, index) => [points[index] ?? to, to]);
}

function boxRound(points: readonly DrawnPoint[]): [DrawnPoint, DrawnPoint] {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return [
    [Math.min(...xs), Math.min(...ys)],
    [Math.max(...xs), Math.max(...ys)],
  ];
}

function circles(points: readonly DrawnPoint[], side: number): boolean {
  const [[left, top], [right, bottom]] = boxRound(points);
  const [across, down] = [right - left, bottom - top];
  // The shoelace formula.
  const area = segmentsOf([...points, ...points.slice(0, 1)]).reduce(
    (sum, [[x1, y1], [x2, y2]]) => sum + (x1 * y2 - x2 * y1) / 2,
    0,
  );
  return (
    Math.min(across, down) > TAP_SLIDE * side &&
    Math.abs(area) > CIRCLED * across * down
  );
}

/** False if every stroke could be a tap, or a finger that tried to scroll the form: such a stroke hardly goes sideways. */
export function hasWriting({ width, height, strokes }: Drawing): boolean {
  return strokes.some(({ points }) => {
    const [[, top], [, bottom]] = boxRound(points);
    const sideways = segmentsOf(points)
      // Along these edges, the finger had left the frame.
      .filter(([[, y1], [, y2]]) => y1 !== y2 || (y1 > 0 && y1 < height))
      .reduce((sum, [[x1], [x2]]) => sum + Math.abs(x2 - x1), 0);
    return sideways > Math.max(2 * TAP_SLIDE * width, (bottom - top) / 2);
  });
}

/** The trail is in the frame's units, and may leave it. A tap rings its spot, or points at it from the middle. */
export function strokeOf(
  shape: StrokeShape,
  trail: readonly DrawnPoint[],
  { width, height }: DrawingFrame,
): Stroke {
  const side = Math.max(width, height);
  const inside = ([x, y]: DrawnPoint): DrawnPoint => [
    Math.round(clamp(x, 0, width)),
    Math.round(clamp(y, 0, height)),
  ];
  const points = trail.map(inside);
  if (shape === 'line')
    return { shape, points: thinned(points, TOLERANCE * side) };
  if (shape === 'ring' && circles(points, side))
    return { shape, points: boxRound(points) };

  const [start = [0, 0]] = points;
  const end = points.at(-1) ?? start;
  const [x, y] = start;
  if (Math.hypot(end[0] - x, end[1] - y) > TAP_SLIDE * side)
    return { shape, points: [start, end] };
  const offset = (right: number, down: number): DrawnPoint =>
    inside([x + right * TAPPED_SIZE * side, y + down * TAPPED_SIZE * side]);
  if (shape === 'ring')
    return { shape, points: [offset(-0.5, -0.5), offset(0.5, 0.5)] };
  const tail = offset(x < width / 2 ? 1 : -1, y < height / 2 ? 1 : -1);
  return { shape, points: [tail, start] };
}

/** Null if the drawing has no room for the stroke. */
export function withStroke(drawing: Drawing, stroke: Stroke): Drawing | null {
  const next = { ...drawing, strokes: [...drawing.strokes, stroke] };
  return (writeDrawing(next) ?? '').length > LIMITS.drawingLength ? null : next;
}

export function withoutLastStroke(drawing: Drawing): Drawing {
  return { ...drawing, strokes: drawing.strokes.slice(0, -1) };
}
