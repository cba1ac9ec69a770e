import { maxBy, range, sumBy } from 'es-toolkit';

import { type Box, DEGREE, pointAt } from './box';
import type { Picture } from './picture';

const ROWS = 64;
const MOST_COLUMNS = { bands: 320, tilt: 80 };
/** The edge of a line fades over so many rows. */
const EDGE_ROWS = 3;
/** A band with less than this share of the busiest row's strokes is only grain. */
const FAINTEST = 0.2;

/** How much each row of a view changes along its length: much in print, little between lines. */
function strokesPerRow(picture: Picture, view: Box, columns: number): number[] {
  const width = Math.min(columns, Math.ceil(view.width) + 1);
  const brightness = picture.cutBrightness(view, width, ROWS).values;
  const strokes = range(ROWS).map(row => {
    let sum = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++)
      sum += Math.abs((brightness[at] ?? 0) - (brightness[at - 1] ?? 0));
    return sum;
  });
  const grain = Math.min(...strokes);
  return strokes.map(amount => amount - grain);
}

/** Turns a view by up to so many degrees, until its print runs along it. Lines and gaps then part most sharply. */
export function alongPrint(picture: Picture, view: Box, degrees: number): Box {
  const sharpness = (turned: Box): number => {
    const strokes = strokesPerRow(picture, turned, MOST_COLUMNS.tilt);
    return sumBy(
      range(EDGE_ROWS, ROWS),
      row => ((strokes[row] ?? 0) - (strokes[row - EDGE_ROWS] ?? 0)) ** 2,
    );
  };
  const improve = (from: Box, tilts: number[]): Box =>
    maxBy(
      tilts.map(tilt => ({ ...from, angle: from.angle + tilt * DEGREE })),
      sharpness,
    ) ?? from;
  return improve(
    improve(view, range(-degrees, degrees + 1, 6)),
    [0, -1.5, 1.5, -3, 3],
  );
}

/**
 * The lines of print that run along a view, busiest first, found without the detector. A band ends
 * where its strokes fall to the share `edge` of its busiest row's.
 */
export function findBands(picture: Picture, view: Box, edge: number): Box[] {
  const strokes = strokesPerRow(picture, view, MOST_COLUMNS.bands);
  const at = (row: number): number => strokes[row] ?? 0;
  const faintest = FAINTEST * Math.max(...strokes);
  const bands: Box[] = [];
  for (
    let peak = Math.max(...strokes);
    peak > faintest;
    peak = Math.max(...strokes)
  ) {
    let top = strokes.indexOf(peak);
    let bottom = top + 1;
    while (at(top - 1) > edge * peak) top--;
    while (at(bottom) > edge * peak) bottom++;
    bands.push({
      ...view,
      ...pointAt(view, 0, ((top + bottom) / 2 / ROWS - 0.5) * view.height),
      height: ((bottom - top) / ROWS) * view.height,
    });
    // Its fading edges are no bands of their own.
    while (at(top - 1) > 0 && at(top - 1) < at(top)) top--;
    while (at(bottom) > 0 && at(bottom) < at(bottom - 1)) bottom++;
    strokes.fill(0, top, bottom);
  }
  return bands;
}
