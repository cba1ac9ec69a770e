import { cellRows, type Figure, type FigureTag, type PrintedColumn } from '@stowshot/data';

import { COLOUR, TEXT } from '../style';
import { abreast, bordered, type Box, type Canvas, filled, gap, padded, shifted, stack, tallest } from './boxes';
import { caption } from './caption';
import type { Card, UnderPhotos } from './card';
import { cell, DENSITIES, type Density, valueFitter, wideCell } from './cells';
import type { Block } from './paginate';

/** In a narrow table, a value of more characters than this needs both halves of its row. */
const LONGEST_IN_HALF = 10;

/** Without a title it is a thin band, which ends the section above. */
function sectionHeader(canvas: Canvas, { label, padding }: Density, title: string, width: number): Box {
  const style = { ...TEXT.section, size: label };
  const lines = canvas.type.label(title, style, width - 2 * padding.x);
  const band = title ? padded(stack(lines), { ...padding, y: padding.y / 2 }) : gap(1.5);
  return filled(canvas, band, width, COLOUR.accentWash);
}

function tagsIn({ tags }: Figure, { itemIds }: PrintedColumn): FigureTag[] {
  return tags.filter(tag => itemIds.includes(tag.tagItemId));
}

/**
 * The Columns layout: the same cells under every photo. Neighbours line up, and a row of cells that is blank
 * under them all is no higher than its labels.
 */
export function columnTables(
  canvas: Canvas,
  cards: readonly Card[],
  columns: readonly PrintedColumn[],
): UnderPhotos {
  const { photosPerRow } = canvas.content.template;
  const isNarrow = photosPerRow > 2;
  const density = isNarrow ? DENSITIES.narrowTable : DENSITIES.table;
  const isWide = (column: PrintedColumn): boolean =>
    isNarrow &&
    cards
      .flatMap(({ figure }) => tagsIn(figure, column))
      .some(tag => tag.value.length > LONGEST_IN_HALF);
  const plan = cellRows(columns, photosPerRow, isWide);
  const overflow: Block[] = [];

  const tableOf = ({ figure, width }: Card): Box[][] => {
    const fit = valueFitter(canvas, density);
    const cellOf = (column: PrintedColumn, cellWidth: number): Box => {
      const value = tagsIn(figure, column).flatMap(tag => {
        const lines = fit(tag, cellWidth);
        if (lines) return lines;
        overflow.push(...wideCell(canvas, figure, column.label, tag));
        return canvas.type.label('Given in full below', TEXT.pointer, cellWidth - 2 * density.padding.x);
      });
      return cell(canvas, density, column.label, value, cellWidth);
    };
    return [
      [caption(canvas, density, figure, width)],
      ...plan.flatMap(row => {
        const cells = row.columns.map(column => cellOf(column, width / row.columns.length));
        return row.header === null
          ? [cells]
          : [[sectionHeader(canvas, density, row.header, width)], cells];
      }),
    ];
  };

  const tables = cards.map(card => ({ ...card, rows: tableOf(card) }));
  const bands = (tables[0]?.rows ?? []).map((_, rowIndex) => {
    const cells = tables.flatMap(({ left, width, rows }) =>
      (rows[rowIndex] ?? []).map((box, index, { length }) => ({
        ...box,
        left: left + (index * width) / length,
        width: width / length,
      })),
    );
    const height = tallest(cells);
    return abreast(cells.map(box => shifted(bordered(canvas, box, box.width, height), box.left)));
  });
  return { bands, overflow };
}
