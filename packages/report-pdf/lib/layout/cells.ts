import { sumBy } from 'es-toolkit';

import { citePhotos, type Figure, type FigureTag } from '@stowshot/data';

import { COLOUR, GUTTER, TEXT } from '../style';
import type { Line } from '../text/typesetter';
import {
  abreast,
  type Box,
  type Canvas,
  filled,
  gap,
  padded,
  shifted,
  stack,
} from './boxes';
import { type Block, continued } from './paginate';
import { valueLines } from './values';

/** The type sizes and the padding of what stands under a photo. */
export interface Density {
  label: number;
  value: number;
  caption: number;
  /** The room above a label that has no value beside it, which keeps it level with its neighbours. */
  labelTop: number;
  padding: { x: number; y: number };
}

export const DENSITIES = {
  /** In a checklist, whose cells have no sides. */
  open: {
    label: 8,
    value: 9,
    caption: 8,
    labelTop: 1,
    padding: { x: 0, y: 3 },
  },
  table: {
    label: 7,
    value: 9,
    caption: 8,
    labelTop: 2,
    padding: { x: 5, y: 1.5 },
  },
  /** At three or four photos to a row. */
  narrowTable: {
    label: 6,
    value: 7.5,
    caption: 7,
    labelTop: 0,
    padding: { x: 3, y: 0.75 },
  },
} satisfies Record<string, Density>;

/** How many lines one photo's values may take beyond their first, before they would dwarf its row. */
const SPARE_LINES = 9;
/** Wrapping is slow, so a value of more characters than this is not even tried under its photo. */
const LONGEST_IN_PLACE = 500;
const CLEARANCE = 5;

/** Wraps one photo's values to their cells. It gives null for one that is too long to stand there. */
export function valueFitter(
  canvas: Canvas,
  { value, padding }: Density,
): (tag: FigureTag, cellWidth: number) => Line[] | null {
  let spareLines = SPARE_LINES;
  return (tag, cellWidth) => {
    if (tag.shown.text.length > LONGEST_IN_PLACE) return null;
    const width = cellWidth - 2 * padding.x;
    const lines = valueLines(canvas, tag.column.item.kind, tag, width, value);
    if (lines.length - 1 > spareLines) return null;
    spareLines -= lines.length - 1;
    return lines;
  };
}

/** A label with its value: at the end of the same line where both fit, else below. Without a value it stays blank. */
export function cell(
  { type }: Canvas,
  density: Density,
  label: string,
  value: readonly Line[],
  cellWidth: number,
): Box {
  const width = cellWidth - 2 * density.padding.x;
  const labelLines = type.label(
    label,
    { ...TEXT.label, size: density.label },
    width,
  );
  const heading = stack(labelLines);
  const lines = [...labelLines, ...value];
  const [beside] = value;
  const fitsOneLine =
    beside &&
    lines.length === 2 &&
    sumBy(lines, line => line.width) + CLEARANCE <= width;
  return padded(
    fitsOneLine
      ? abreast([
          // Sets the label's baseline level with the value's.
          shifted(heading, 0, density.value - density.label),
          shifted(beside, width - beside.width),
        ])
      : shifted(stack(lines), 0, density.labelTop),
    density.padding,
  );
}

/** A value too long to stand under its photo, as a cell across the page that may run on to the next. */
export function wideCell(
  canvas: Canvas,
  figure: Figure,
  label: string,
  tag: FigureTag,
): Block[] {
  const width = canvas.body.width - 2 * CLEARANCE;
  const band = (...boxes: Box[]): Box =>
    filled(canvas, shifted(stack(boxes), CLEARANCE), 1.5, COLOUR.rule);
  const heading = (words: string): Box =>
    band(...canvas.type.paragraph(words, TEXT.section, width));
  const title = `${citePhotos([figure.number])} · ${label}`;
  const resumption = (): Box => heading(continued(title));
  const lines = valueLines(canvas, tag.column.item.kind, tag, width);
  return [
    { ...heading(title), keepWithNext: true },
    ...lines.map((line, index) => ({
      ...band(line),
      resumption,
      // Neither the first line nor the last stands alone on a page.
      keepWithNext: index === 0 || index >= lines.length - 2,
    })),
    gap(GUTTER),
  ];
}
