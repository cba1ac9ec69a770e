import {
  type CellRow,
  describeFlag,
  type Flag,
  type ReportColumn,
} from '@stowshot/data';

import { nameIn, timeIn } from '../content';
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
import { cell, CELL_PADDING, valueLines, wideCell } from './cells';
import type { Figure } from './chapters';
import type { Block } from './paginate';

/** How many lines one photo's values may take beyond their first, before they would dwarf its row. */
const SPARE_LINES = 9;
/** Wrapping is slow, so a value of more characters than this is not even tried under its photo. */
const LONGEST_IN_PLACE = 500;
/** Past this many characters a caption only names its flags. The list on page one has them in full. */
const LONGEST_FLAGS = 120;

/** The table under one photo. Every card of a report has the same rows, so neighbours line up. */
export interface Card {
  rows: Box[][];
  /** The values that were too long for it, to follow its row of photos. */
  overflow: Block[];
}

function flagWords(flags: readonly Flag[]): string[] {
  const inFull = flags.map(describeFlag);
  return inFull.join('').length <= LONGEST_FLAGS
    ? inFull
    : [...new Set(flags.map(flag => flag.title))];
}

function caption(
  { type, content }: Canvas,
  { number, photo, flags }: Figure,
  cardWidth: number,
): Box {
  const width = cardWidth - 2 * CELL_PADDING.x;
  const index = type.line(String(number), {
    ...TEXT.smallStrong,
    colour: COLOUR.accent,
  });
  const indent = index.width + CELL_PADDING.x;
  const name = type.paragraph(
    nameIn(content, photo.takenBy),
    TEXT.smallStrong,
    width - indent,
  );
  const who = abreast([index, shifted(stack(name), indent)]);
  const when = type.line(
    `${photo.imported ? 'Imported' : 'Taken'} ${timeIn(content, photo.takenAt)}`,
    TEXT.small,
  );
  const fitsOneLine = name.every(
    line => indent + line.width + GUTTER + when.width <= width,
  );

  const warnings = [
    photo.imported ? 'Capture time unknown' : '',
    photo.addedAfterSubmission
      ? `Added after submission, ${timeIn(content, photo.receivedAt)}`
      : '',
  ];
  return padded(
    stack([
      fitsOneLine
        ? abreast([who, shifted(when, width - when.width)])
        : stack([who, when]),
      ...flagWords(flags).flatMap(words =>
        type.paragraph(words, TEXT.wrong, width),
      ),
      ...warnings.flatMap(warning =>
        type.paragraph(warning, TEXT.warning, width),
      ),
    ]),
    CELL_PADDING,
  );
}

/** Without a title it is a thin band, which ends the section above. */
function sectionHeader(canvas: Canvas, title: string, width: number): Box {
  const lines = canvas.type.paragraph(
    title,
    TEXT.section,
    width - 2 * CELL_PADDING.x,
  );
  const band = title
    ? padded(stack(lines), { ...CELL_PADDING, y: 1.5 })
    : gap(2.5);
  return filled(canvas, band, width, COLOUR.accentWash);
}

export function layOutCard(
  canvas: Canvas,
  figure: Figure,
  cellPlan: readonly CellRow[],
  width: number,
): Card {
  const overflow: Block[] = [];
  let spareLines = SPARE_LINES;

  const valueOf = (column: ReportColumn, cellWidth: number): Line[] => {
    const tag = figure.photo.tags.find(
      ({ tagItemId }) => tagItemId === column.item.id,
    );
    if (!tag) return [];
    const lines =
      tag.value.length <= LONGEST_IN_PLACE &&
      valueLines(canvas, column.item.kind, tag, cellWidth);
    if (lines && lines.length - 1 <= spareLines) {
      spareLines -= lines.length - 1;
      return lines;
    }
    overflow.push(...wideCell(canvas, figure, column, tag));
    return [canvas.type.line('Given in full below', TEXT.pointer)];
  };

  const rows = cellPlan.flatMap(row => {
    const cellWidth = width / row.columns.length;
    const cells = row.columns.map(column =>
      cell(canvas, column.label, valueOf(column, cellWidth), cellWidth),
    );
    return row.header === null
      ? [cells]
      : [[sectionHeader(canvas, row.header, width)], cells];
  });
  return { rows: [[caption(canvas, figure, width)], ...rows], overflow };
}
