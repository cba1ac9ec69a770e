import { maxBy, range } from 'es-toolkit';

import { areaOf, type Box, distance } from '../picture/box';
import type { Picture } from '../picture/picture';

/** At this size a seal is a plain patch of a few pixels, and its print has gone. */
const THUMBNAIL_PIXELS = 28 * 28;
/** The sides that such a patch may have. */
const SIDES = [2, 3, 4];
/** The share of a seal's outline that is darker than it. The rest may be its bolt or a glint. */
const FREE_OUTLINE = 0.7;
/** How much lighter than that it must be, where black to white is 2. */
const STANDS_OUT = 0.15;

/** The light, compact thing near the middle of the photo. Small print on it escapes the detector. */
export function findLightPatch(picture: Picture): Box | undefined {
  const { whole } = picture;
  const scale = Math.sqrt(areaOf(whole) / THUMBNAIL_PIXELS);
  const width = Math.ceil(whole.width / scale);
  const height = Math.ceil(whole.height / scale);
  const { planes } = picture.cut(whole, width, height);
  // In the green plane white, yellow and light blue all stand out from paint and rust.
  const lightness = (x: number, y: number): number =>
    planes[(height + y) * width + x] ?? 0;

  function weigh(
    left: number,
    top: number,
    side: number,
  ): { box: Box; weight: number } {
    const inside = range(side).flatMap(x =>
      range(side).map(y => lightness(left + x, top + y)),
    );
    const outline = range(-1, side + 1)
      .flatMap(step =>
        [-2, side + 1].flatMap(edge => [
          lightness(left + step, top + edge),
          lightness(left + edge, top + step),
        ]),
      )
      .sort((a, b) => a - b);
    const box = {
      x: ((left + side / 2) / width) * whole.width,
      y: ((top + side / 2) / height) * whole.height,
      angle: 0,
      width: (side + 1) * scale,
      height: (side + 1) * scale,
    };
    const contrast =
      Math.min(...inside) -
      (outline[Math.floor(FREE_OUTLINE * outline.length)] ?? 0);
    return {
      box,
      weight:
        contrast *
        (1 - distance(box, whole) / Math.hypot(whole.width, whole.height)),
    };
  }

  const patches = SIDES.flatMap(side =>
    range(2, width - side - 1).flatMap(left =>
      range(2, height - side - 1).map(top => weigh(left, top, side)),
    ),
  );
  return maxBy(
    patches.filter(({ weight }) => weight > STANDS_OUT),
    ({ weight }) => weight,
  )?.box;
}
