import { minBy, sortBy } from 'es-toolkit';

import { type Box, offsetOf, span } from '../picture/box';

/** How far off a line a piece of it may lie, in heights, and how much more for each height of gap. */
const ROW_TOLERANCE = 0.6;
const ROW_DRIFT = 0.06;
/** Pieces of one line differ in height by no more than this factor. */
const HEIGHT_RATIO = 2.2;

/** The clear space from the end of one box to the start of another, in heights of the first. */
export function gapBetween(box: Box, next: Box): number {
  return (
    (offsetOf(box, next).along - (box.width + next.width) / 2) / box.height
  );
}

/** How far `other` lies off the line of `box`, in heights. A long box knows that line best. */
function offLine(box: Box, other: Box): number {
  const seen = Math.abs(offsetOf(box, other).down);
  const seenBack =
    other.width > 2 * other.height ? Math.abs(offsetOf(other, box).down) : seen;
  return Math.min(seen, seenBack) / box.height;
}

/** The piece that carries a line on, within `reach` heights of its end. */
export function nextInRow(
  box: Box,
  boxes: Box[],
  reach: number,
): Box | undefined {
  const followers = boxes.filter(other => {
    const gap = gapBetween(box, other);
    const ratio = other.height / box.height;
    return (
      offsetOf(box, other).along > box.width / 2 - 0.2 * box.height &&
      gap <= reach &&
      Math.max(ratio, 1 / ratio) <= HEIGHT_RATIO &&
      offLine(box, other) <= ROW_TOLERANCE + ROW_DRIFT * Math.max(0, gap)
    );
  });
  return minBy(
    followers,
    other => gapBetween(box, other) + 3 * offLine(box, other),
  );
}

/** The pieces that follow a box along its line, nearest first. */
export function restOfRow(first: Box, boxes: Box[], reach: number): Box[] {
  const rest: Box[] = [];
  for (;;) {
    const others = boxes.filter(box => box !== first && !rest.includes(box));
    const next = nextInRow(span(first, ...rest), others, reach);
    if (!next) return rest;
    rest.push(next);
  }
}

/** The boxes that lie at least partly under a box, within `reach` heights, nearest first. */
export function boxesUnder(box: Box, boxes: Box[], reach: number): Box[] {
  const under = boxes.filter(other => {
    const { along, down } = offsetOf(box, other);
    return (
      down > 0.45 * box.height &&
      down - other.height / 2 < (reach + 0.5) * box.height &&
      Math.abs(along) < (box.width + other.width) / 2
    );
  });
  return sortBy(under, [other => offsetOf(box, other).down]);
}

/** Boxes in reading order: rows from the top of the view, each from its left. */
export function rowsOf(view: Box, boxes: Box[], reach: number): Box[][] {
  let waiting = sortBy(boxes, [
    box => offsetOf(view, box).along - box.width / 2,
  ]);
  const rows: [Box, ...Box[]][] = [];
  for (let first = waiting[0]; first; first = waiting[0]) {
    const row: [Box, ...Box[]] = [first, ...restOfRow(first, waiting, reach)];
    waiting = waiting.filter(box => !row.includes(box));
    rows.push(row);
  }
  // Rows come leftmost first, so each goes after all that are not clearly below it.
  const ordered: typeof rows = [];
  for (const row of rows) {
    const bottom = offsetOf(view, row[0]).down + row[0].height / 2;
    const below = ordered.findIndex(
      ([box]) => offsetOf(view, box).down > bottom,
    );
    ordered.splice(below < 0 ? ordered.length : below, 0, row);
  }
  return ordered;
}
