// Where to look for a door's markings.

import { range } from 'es-toolkit';

import type { Line } from '../page/line';
import type { Page } from '../page/page';
import {
  type Box,
  enclose,
  grow,
  offsetOf,
  pad,
  pointAt,
  slice,
} from '../picture/box';
import type { Place } from '../sighting';
import { figuresIn, weightNamedBy } from './weights';

/** The length of a container's number on one line, in heights. */
const NUMBER_LENGTH = 6;

/** How far each view reaches from the middle of the number, in lengths of that number. */
const REACHES = {
  door: { side: 0.95, above: 0.5, below: 2.1 },
  sizeType: { side: 0.6, above: 0.1, below: 0.5 },
};

/** Three weights take six lines. The margin is a share of their height. */
const TABLE = { lines: 6, margin: 0.12 };

/** What to cut off a box of two lines to leave one, in heights: on its far side, and on its near side. */
const HALVING = { far: -0.48, near: -0.08 };
/** In heights: the ends allow for a longer figure and a leaning column. */
const STRIPS = { ends: 1.2, step: 0.35, most: 32 };

export function aroundNumber(
  { box, size }: Place,
  view: keyof typeof REACHES,
): Box {
  const length = Math.max(box.width, box.height, NUMBER_LENGTH * size);
  const { side, above, below } = REACHES[view];
  return {
    ...pointAt(box, 0, (length * (below - above)) / 2),
    angle: box.angle,
    width: length * 2 * side,
    height: length * (above + below),
  };
}

export function isWord({ compact }: Line): boolean {
  return /^[A-Z]{3,}$/.test(compact);
}

/** The column of weights: as high as the figures and labels that were read, and as wide as all beside them but words. */
export function tableOf({ view, boxes }: Page, lines: Line[]): Box | undefined {
  const entries = lines
    .filter(line => figuresIn(line).length > 0 || weightNamedBy(line))
    .map(({ box }) => box);
  if (entries.length === 0) return undefined;
  const rows = enclose(entries, view.angle);
  const words = lines.filter(isWord).map(({ box }) => box);
  const figures = boxes.filter(
    box =>
      Math.abs(offsetOf(rows, box).down) <= rows.height / 2 &&
      !words.includes(box),
  );
  // The detector can miss a tightly set table altogether.
  const column = enclose(
    figures.length > 0 ? figures : [slice(rows, 1, 2.5)],
    view.angle,
  );
  const lineHeight = Math.min(...entries.map(({ height }) => height));
  const beside = {
    ...column,
    ...pointAt(rows, offsetOf(rows, column).along, 0),
    height: Math.max(rows.height, TABLE.lines * lineHeight),
  };
  return pad(enclose([column, beside], view.angle), TABLE.margin, TABLE.margin);
}

/** Kilograms are painted so close above their pounds that the detector may take both for one line. */
export function halvesOf(box: Box): Box[] {
  const { far, near } = HALVING;
  return [
    grow(box, { top: near, bottom: far }),
    grow(box, { top: far, bottom: near }),
  ];
}

/** Overlapping strips all down a table, each as high as a figure that was read in it. Some will fall on its lines. */
export function stripsOf(table: Box, figure: Box): Box[] {
  const strip = pad(figure, STRIPS.ends, 0);
  const { down } = offsetOf(figure, table);
  const reach = (table.height - strip.height) / 2;
  const count = Math.min(
    STRIPS.most,
    Math.ceil(table.height / (STRIPS.step * strip.height)),
  );
  return range(count).map(index => ({
    ...strip,
    ...pointAt(figure, 0, down + reach * ((2 * index) / count - 1)),
  }));
}
