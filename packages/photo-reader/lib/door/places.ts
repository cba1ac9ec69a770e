// Where to look for a door's markings.

import type { Line } from '../page/line';
import type { Page } from '../page/page';
import { type Box, enclose, grow, offsetOf, pointAt } from '../picture/box';
import type { Place } from '../sighting';
import { figuresIn, weightNamedBy } from './weights';

/** The length of a container's number on one line, in heights. */
const NUMBER_LENGTH = 6;

/** How far each view reaches from the middle of the number, in lengths of that number. */
const REACHES = {
  door: { side: 0.95, above: 0.5, below: 2.1 },
  sizeType: { side: 0.6, above: 0.1, below: 0.5 },
};

/** What to cut off a box of two lines to leave one, in heights: on its far side, and on its near side. */
const HALVING = { far: -0.48, near: -0.08 };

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

/** The boxes that may hold weights: all that are level with the figures and labels read, except plain words. */
export function tableOf({ view, boxes }: Page, lines: Line[]): Box[] {
  const entries = lines
    .filter(line => figuresIn(line).length > 0 || weightNamedBy(line))
    .map(({ box }) => box);
  if (entries.length === 0) return [];
  const rows = enclose(entries, view.angle);
  const words = lines.filter(({ compact }) => /^[A-Z]{3,}$/.test(compact));
  return boxes.filter(
    box =>
      Math.abs(offsetOf(rows, box).down) <= rows.height / 2 &&
      !words.some(word => word.box === box),
  );
}

/** Kilograms are painted so close above their pounds that the detector may take both for one line. */
export function halvesOf(box: Box): Box[] {
  const { far, near } = HALVING;
  return [
    grow(box, { top: near, bottom: far }),
    grow(box, { top: far, bottom: near }),
  ];
}
