import { range, sumBy } from 'es-toolkit';

import { type Box, pointAt } from './box';
import type { Picture } from './picture';

const ROWS = 64;
const MOST_COLUMNS = 320;
/** A band with less than this share of the busiest row's strokes is only grain. */
const FAINTEST = 0.2;

/** How much each row of a view changes along its length: much in print, little between lines. */
function strokesPerRow(picture: Picture, view: Box): number[] {
  const width = Math.min(MOST_COLUMNS, Math.ceil(view.width) + 1);
  const brightness = picture.cutBrightness(view, width, ROWS).values;
  const strokes = range(ROWS).map(row =>
    sumBy(range(row * width + 1, (row + 1) * width), at =>
      Math.abs((brightness[at] ?? 0) - (brightness[at - 1] ?? 0)),
    ),
  );
  const grain = Math.min(...strokes);
  return strokes.map(amount => amount - grain);
}

/**
 * The lines of print that run along a view, busiest first, found without the detector. A band ends
 * where its strokes fall to the share `edge` of its busiest row's.
 */
export function findBands(picture: Picture, view: Box, edge: number): Box[] {
  const strokes = strokesPerRow(picture, view);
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
