export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** How far the picture is enlarged, and how far its centre lies from the frame's. */
export interface Pose extends Point {
  scale: number;
}

/** The frame, and the size of the whole picture inside it. */
export interface Fit {
  frame: Size;
  picture: Size;
}

export const WHOLE: Pose = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 10;

export function fitInto(frame: Size, pixels: Size | undefined): Fit {
  if (!pixels) return { frame, picture: frame };
  const { width, height } = pixels;
  const ratio = Math.min(frame.width / width, frame.height / height);
  return { frame, picture: { width: width * ratio, height: height * ratio } };
}

function within(offset: number, overhang: number): number {
  'worklet';
  if (overhang <= 0) return 0;
  return Math.min(Math.max(offset, -overhang / 2), overhang / 2);
}

/** Moves the picture, but never an edge of it into the frame. */
export function moved(
  { scale, x, y }: Pose,
  by: Point,
  { frame, picture }: Fit,
): Pose {
  'worklet';
  return {
    scale,
    x: within(x + by.x, picture.width * scale - frame.width),
    y: within(y + by.y, picture.height * scale - frame.height),
  };
}

/** Zooms so that what lies under `focus`, measured from the frame's top left corner, stays there. */
export function zoomed(
  pose: Pose,
  factor: number,
  focus: Point,
  fit: Fit,
): Pose {
  'worklet';
  const scale = Math.min(Math.max(pose.scale * factor, 1), MOST_SCALE);
  const growth = scale / pose.scale - 1;
  const by = {
    x: (fit.frame.width / 2 + pose.x - focus.x) * growth,
    y: (fit.frame.height / 2 + pose.y - focus.y) * growth,
  };
  return moved({ ...pose, scale }, by, fit);
}
