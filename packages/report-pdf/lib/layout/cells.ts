import {
  displayTagValue,
  isFailedCheck,
  isMonospaced,
  isNumberKind,
  NUMBER_LABELS,
  type PhotoTag,
  type ReportColumn,
  type TagKind,
} from '@stowshot/data';

import { sumOf } from '../lists';
import { BODY, COLOUR, GUTTER, TEXT } from '../style';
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
import type { Figure } from './chapters';
import type { Block } from './paginate';

export const CELL_PADDING = { x: 5, y: 2.25 };

/** A tag's value, wrapped for a cell this wide. An invalid one says so in words, for reports printed without colour. */
export function valueLines(
  { type }: Canvas,
  kind: TagKind,
  { value, valid }: PhotoTag,
  cellWidth: number,
): Line[] {
  const width = cellWidth - 2 * CELL_PADDING.x;
  const style = isMonospaced(kind) ? TEXT.number : TEXT.body;
  if (valid && kind === 'container')
    return [type.groupedNumber(displayTagValue(kind, value), style)];
  const colour = isFailedCheck(kind, value) ? COLOUR.wrong : style.colour;
  if (valid)
    return type.paragraph(
      displayTagValue(kind, value),
      { ...style, colour },
      width,
    );
  const expected = isNumberKind(kind)
    ? NUMBER_LABELS[kind].toLowerCase()
    : kind;
  return [
    ...type.paragraph(value, { ...style, colour: COLOUR.wrong }, width),
    type.line(`Invalid ${expected}`, TEXT.wrong),
  ];
}

/** A label with its value: at the end of the same line where both fit, else below. Without a value it stays blank. */
export function cell(
  { type }: Canvas,
  label: string,
  value: readonly Line[],
  cellWidth: number,
): Box {
  const width = cellWidth - 2 * CELL_PADDING.x;
  const labelLines = type.paragraph(label, TEXT.label, width);
  // Sets the label's baseline level with the value's.
  const heading = shifted(
    stack(labelLines),
    0,
    TEXT.body.size - TEXT.label.size,
  );
  const lines = [...labelLines, ...value];
  const [beside = type.line('', TEXT.body)] = value;
  const fitsOneLine =
    value.length === 0 ||
    (lines.length === 2 &&
      sumOf(lines, line => line.width) + CELL_PADDING.x <= width);
  return padded(
    fitsOneLine
      ? abreast([heading, shifted(beside, width - beside.width)])
      : stack([heading, ...value]),
    CELL_PADDING,
  );
}

/** A value too long to stand under its photo, as a cell across the page that may run on to the next. */
export function wideCell(
  canvas: Canvas,
  figure: Figure,
  column: ReportColumn,
  tag: PhotoTag,
): Block[] {
  const band = (...boxes: Box[]): Box =>
    filled(canvas, shifted(stack(boxes), CELL_PADDING.x), 1.5, COLOUR.rule);
  const heading = (suffix: string): Box =>
    band(
      ...canvas.type.paragraph(
        `Photo ${figure.number} · ${column.label}${suffix}`,
        TEXT.section,
        BODY.width - 2 * CELL_PADDING.x,
      ),
    );
  const resumption = (): Box => heading(', continued');
  const lines = valueLines(canvas, column.item.kind, tag, BODY.width);
  return [
    { ...heading(''), keepWithNext: true },
    ...lines.map((line, index) => ({
      ...band(line),
      resumption,
      // Neither the first line nor the last stands alone on a page.
      keepWithNext: index === 0 || index >= lines.length - 2,
    })),
    gap(GUTTER),
  ];
}
