import { minBy, range, sumBy } from 'es-toolkit';

import { type Blob, type Field, findBlobs } from '../picture/blobs';
import {
  areaOf,
  type Box,
  boxAround,
  DEGREE,
  type Point,
  pointAt,
} from '../picture/box';
import type { Picture } from '../picture/picture';
import type { Network } from './network';

/** The network takes only sides that are multiples of this. */
const SIDE_STEP = 32;
/** A pixel at least this likely to be text belongs to a line. */
const TEXT_PIXEL = 0.25;
/** Patches that are less likely on average, or have fewer pixels, are rust and rivets. */
const TEXT_PATCH = 0.45;
const FEWEST_PIXELS = 8;
/** A patch less oblong than this, such as a lone digit, has no direction of its own. */
const OBLONG = 1.6;
/** The network marks only the core of a line. This grows it back to the whole, with a margin. */
const REGROWTH = 1.6;

function meanOf({ values, width }: Field, { runs, area }: Blob): number {
  const total = sumBy(runs(), ({ row, left, right }) =>
    values
      .subarray(row * width + left, row * width + right)
      .reduce((sum, value) => sum + value, 0),
  );
  return total / area;
}

/** The smallest box round an outline, within an eighth of a turn of `angle`. */
function fitBox(outline: Point[], angle: number): Box {
  const improve = (box: Box, degrees: number[]): Box =>
    minBy(
      degrees.map(tilt => boxAround(outline, box.angle + tilt * DEGREE)),
      areaOf,
    ) ?? box;
  const level = boxAround(outline, angle);
  const best = improve(
    improve(level, range(-40, 46, 5)),
    range(-6, 7).map(halves => halves / 2),
  );
  const aspect = best.width / best.height;
  return Math.max(aspect, 1 / aspect) > OBLONG ? best : level;
}

function regrow(box: Box): Box {
  const margin = (REGROWTH * areaOf(box)) / (box.width + box.height);
  return { ...box, width: box.width + margin, height: box.height + margin };
}

/** Finds the pieces of text in a view. Time grows with `pixels`, the size at which it is seen. */
export async function detectText(
  network: Network,
  picture: Picture,
  view: Box,
  pixels: number,
  subject?: Box,
): Promise<Box[]> {
  const scale = Math.sqrt(pixels / areaOf(view));
  const side = (length: number): number =>
    Math.max(1, Math.round((length * scale) / SIDE_STEP)) * SIDE_STEP;
  const map = await network(
    picture.cutClear(view, side(view.width), side(view.height), subject),
  );

  const inPhoto = (x: number, y: number): Point =>
    pointAt(
      view,
      (x / map.width - 0.5) * view.width,
      (y / map.height - 0.5) * view.height,
    );
  const outlineOf = ({ runs }: Blob): Point[] =>
    runs().flatMap(({ row, left, right }) => [
      inPhoto(left, row),
      inPhoto(right, row),
      inPhoto(left, row + 1),
      inPhoto(right, row + 1),
    ]);
  return findBlobs(map, TEXT_PIXEL, FEWEST_PIXELS)
    .filter(blob => meanOf(map, blob) >= TEXT_PATCH)
    .map(blob => regrow(fitBox(outlineOf(blob), view.angle)));
}
