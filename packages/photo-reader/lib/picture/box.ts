import { sumBy } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle at any angle, in the photo's pixels. `x` and `y` are its centre. */
export interface Box extends Point {
  /** The direction in which its text runs, in radians clockwise from rightwards. */
  angle: number;
  width: number;
  height: number;
}

/** A place seen from a box's centre: along its text, and down from it. */
interface Offset {
  along: number;
  down: number;
}

type Margins = Partial<Record<'left' | 'right' | 'top' | 'bottom', number>>;

export const QUARTER_TURN = Math.PI / 2;
export const DEGREE = Math.PI / 180;

export function pointAt(box: Box, along: number, down: number): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    x: box.x + along * cos - down * sin,
    y: box.y + along * sin + down * cos,
  };
}

export function offsetOf(box: Box, { x, y }: Point): Offset {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    along: (x - box.x) * cos + (y - box.y) * sin,
    down: (y - box.y) * cos - (x - box.x) * sin,
  };
}

/** Margins are counted in the box's own height, the natural unit of a line of text. */
export function grow(
  box: Box,
  { left = 0, right = 0, top = 0, bottom = 0 }: Margins,
): Box {
  const unit = box.height;
  return {
    ...pointAt(box, ((right - left) * unit) / 2, ((bottom - top) * unit) / 2),
    angle: box.angle,
    width: box.width + (left + right) * unit,
    height: box.height + (top + bottom) * unit,
  };
}

/** Grows both ends alike, and top and bottom alike. */
export function pad(box: Box, ends: number, sides: number): Box {
  return grow(box, { left: ends, right: ends, top: sides, bottom: sides });
}

/** The same rectangle, read in a direction so many quarter turns further clockwise. */
export function turn(box: Box, quarters: number): Box {
  const angle = box.angle + quarters * QUARTER_TURN;
  return quarters % 2 === 0
    ? { ...box, angle }
    : { ...box, angle, width: box.height, height: box.width };
}

/** The same rectangle, read in whichever of its four directions is nearest to `angle`. */
export function turnTowards(box: Box, angle: number): Box {
  const quarters = Math.round((angle - box.angle) / QUARTER_TURN);
  return quarters === 0 ? box : turn(box, quarters);
}

/** The same rectangle, read along its longer side. */
export function lengthwise(box: Box): Box {
  return box.height > box.width ? turn(box, 1) : box;
}

/** The stretch of a box between two fractions of its width. */
export function slice(box: Box, from: number, to: number): Box {
  return {
    ...box,
    ...pointAt(box, ((from + to - 1) / 2) * box.width, 0),
    width: (to - from) * box.width,
  };
}

/** One box from the start of the first to the end of the last, for pieces of one line. */
export function span(first: Box, ...rest: Box[]): Box {
  const last = rest.at(-1);
  if (!last) return first;
  const start = pointAt(first, -first.width / 2, 0);
  const end = pointAt(last, last.width / 2, 0);
  const pieces = [first, ...rest];
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    angle: Math.atan2(end.y - start.y, end.x - start.x),
    width: distance(start, end),
    height: sumBy(pieces, areaOf) / sumBy(pieces, piece => piece.width),
  };
}

/** The smallest box at the given angle that holds all the points. */
export function boxAround(points: Point[], angle: number): Box {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  }
  const box = { x: 0, y: 0, angle, width: right - left, height: bottom - top };
  return { ...box, ...pointAt(box, (left + right) / 2, (top + bottom) / 2) };
}

/** The smallest box at the given angle that holds all the boxes. */
export function enclose(boxes: Box[], angle: number): Box {
  const corners = boxes.flatMap(box =>
    [-0.5, 0.5].flatMap(along =>
      [-0.5, 0.5].map(down =>
        pointAt(box, along * box.width, down * box.height),
      ),
    ),
  );
  return boxAround(corners, angle);
}

export function contains(box: Box, point: Point): boolean {
  const { along, down } = offsetOf(box, point);
  return Math.abs(along) <= box.width / 2 && Math.abs(down) <= box.height / 2;
}

/** Whether either box holds the other's centre. */
export function coincide(one: Box, other: Box): boolean {
  return contains(one, other) || contains(other, one);
}

export function areaOf({ width, height }: Box): number {
  return width * height;
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
