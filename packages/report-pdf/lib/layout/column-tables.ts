import { sumBy } from 'es-toolkit';

import {
  cellRows,
  type Figure,
  type FigureTag,
  i18n,
  type PrintedColumn,
} from '@stowshot/data';

import { COLOUR, TEXT } from '../style';
import {
  abreast,
  bordered,
  type Box,
  type Canvas,
  filled,
  gap,
  padded,
  shifted,
  stack,
  tallest,
} from './boxes';
import { caption } from './caption';
import type { Card, UnderPhotos } from './card';
import { cell, DENSITIES, type Density, valueFitter, wideCell } from './cells';
import type { Block } from './paginate';

/** In a narrow table, a value of more characters than this needs both halves of its row. */
const LONGEST_IN_HALF = 10;

/** Without a title it is a thin band, which ends the section above. */
function sectionHeader(
  canvas: Canvas,
  { label, padding }: Density,
  title: string,
  width: number,
): Box {
  const style = { ...TEXT.section, size: label };
  const lines = canvas.type.label(title, style, width - 2 * padding.x);
  const band = title
    ? padded(stack(lines), { ...padding, y: padding.y / 2 })
    : gap(1.5);
  return filled(canvas, band, width, COLOUR.accentWash);
}

function tagsIn({ tags }: Figure, { itemIds }: PrintedColumn): FigureTag[] {
  return tags.filter(tag => itemIds.includes(tag.tagItemId));
}

/** One card's caption and cells, row by row, and the values that were too long for them. */
function cellsOf(
  canvas: Canvas,
  density: Density,
  { figure, width }: Card,
  columns: readonly PrintedColumn[],
): { rows: Box[][]; overflow: Block[] } {
  const fit = valueFitter(canvas, density);
  const overflow: Block[] = [];
  const cellOf = (column: PrintedColumn, cellWidth: number): Box => {
    const value = tagsIn(figure, column).flatMap(tag => {
      const lines = fit(tag, cellWidth);
      if (lines) return lines;
      overflow.push(...wideCell(canvas, figure, column.label, tag));
      return canvas.type.label(
        i18n.t('Given in full below'),
        TEXT.pointer,
        cellWidth - 2 * density.padding.x,
      );
    });
    return cell(canvas, density, column.label, value, cellWidth);
  };
  const isWide = (column: PrintedColumn): boolean =>
    density === DENSITIES.narrowTable &&
    tagsIn(figure, column).some(tag => tag.value.length > LONGEST_IN_HALF);

  const plan = cellRows(columns, canvas.content.template.photosPerRow, isWide);
  const rows = plan.flatMap(row => {
    const cells = row.columns.map(column =>
      cellOf(column, width / row.columns.length),
    );
    return row.header === null
      ? [cells]
      : [[sectionHeader(canvas, density, row.header, width)], cells];
  });
  return {
    rows: [[caption(canvas, density, figure, width)], ...rows],
    overflow,
  };
}

/**
 * The Columns layout: the same cells under every photo. Wide tables line up row by row. Narrow ones only end level,
 * since each would otherwise take room for all its neighbours' values and dwarf its photo.
 */
export function columnTables(
  canvas: Canvas,
  cards: readonly Card[],
  columns: readonly PrintedColumn[],
): UnderPhotos {
  const isNarrow = canvas.content.template.photosPerRow > 2;
  const density = isNarrow ? DENSITIES.narrowTable : DENSITIES.table;
  const measured = cards.map(card => ({
    ...card,
    ...cellsOf(canvas, density, card, columns),
  }));
  const fullHeight = Math.max(
    ...measured.map(({ rows }) => sumBy(rows, tallest)),
  );

  const tables = measured.map(({ left, width, rows }) => {
    const spare = (fullHeight - sumBy(rows, tallest)) / rows.length;
    return rows.map((cells, rowIndex) => {
      const height = isNarrow
        ? tallest(cells) + spare
        : tallest(measured.flatMap(other => other.rows[rowIndex] ?? []));
      const cellWidth = width / cells.length;
      return abreast(
        cells.map((box, index) =>
          shifted(
            bordered(canvas, box, cellWidth, height),
            left + index * cellWidth,
          ),
        ),
      );
    });
  });
  return { tables, overflow: measured.flatMap(card => card.overflow) };
}
