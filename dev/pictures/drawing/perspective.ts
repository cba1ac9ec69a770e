import { type Point, polygon, transformed } from './svg';

/** Where the viewer stands, before the picture's plane. y runs down, and z away from the viewer. */
export interface Eye {
  x: number;
  y: number;
  distance: number;
}
type Spot = readonly [x: number, y: number, z: number];
type Span = readonly [from: number, to: number];

function scaleAt(eye: Eye, z: number): number {
  return eye.distance / (eye.distance + z);
}

function project(eye: Eye, [x, y, z]: Spot): Point {
  const scale = scaleAt(eye, z);
  return [eye.x + (x - eye.x) * scale, eye.y + (y - eye.y) * scale];
}

export function surface(
  eye: Eye,
  corners: Spot[],
  fill: string,
  strength = 1,
): string {
  return polygon(
    corners.map(corner => project(eye, corner)),
    fill,
    strength,
  );
}

/** A rectangle that lies flat, such as a floor. */
export function level(
  eye: Eye,
  { x: [left, right], y, z: [near, far] }: { x: Span; y: number; z: Span },
  fill: string,
  strength = 1,
): string {
  return surface(
    eye,
    [
      [left, y, near],
      [right, y, near],
      [right, y, far],
      [left, y, far],
    ],
    fill,
    strength,
  );
}

/** An upright rectangle that runs away from the viewer, such as a side wall. */
export function flank(
  eye: Eye,
  { x, y: [top, bottom], z: [near, far] }: { x: number; y: Span; z: Span },
  fill: string,
  strength = 1,
): string {
  return surface(
    eye,
    [
      [x, top, near],
      [x, top, far],
      [x, bottom, far],
      [x, bottom, near],
    ],
    fill,
    strength,
  );
}

/** A flat drawing that faces the viewer from this far behind the picture's plane. */
export function facing(eye: Eye, z: number, ...children: string[]): string {
  const [x, y] = project(eye, [0, 0, z]);
  return transformed(
    `translate(${x} ${y}) scale(${scaleAt(eye, z)})`,
    ...children,
  );
}
