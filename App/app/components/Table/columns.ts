import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { IconName } from '@app/components/Icon';
import { size, space } from '@app/theme';

export interface Column<Row, Key extends string = string> {
  key: Key;
  label: string;
  /** The least that it needs. */
  width: number;
  /** Where room is short, this stands in for the label, over a narrow column. */
  icon?: IconName;
  /** It holds free text, and so takes most of any spare room. */
  grows?: boolean;
  numeric?: boolean;
  render: (row: Row) => ReactNode;
}

/** For the ticks and a scrollbar. */
const RESERVED = size.touch + space.md;

/** The columns that fit a table of this width, in their own order. `ranking` says which to keep first. */
export function fittingColumns<Row, Key extends string>(
  columns: readonly Column<Row, Key>[],
  ranking: readonly Key[],
  width: number,
): Column<Row, Key>[] {
  let room = width - RESERVED;
  if (columns.reduce((sum, column) => sum + column.width, 0) <= room)
    return columns.map(column => ({ ...column, icon: undefined }));

  const narrowed = columns.map(column =>
    column.icon ? { ...column, width: size.row } : column,
  );
  const kept = [...narrowed]
    .sort((a, b) => ranking.indexOf(a.key) - ranking.indexOf(b.key))
    .filter(column => {
      const fits = column.width <= room;
      if (fits) room -= column.width;
      return fits;
    });
  return narrowed.filter(column => kept.includes(column));
}

/** A heading and the cells under it share this, so that they line up. */
export function placeOf({
  width,
  grows,
  numeric,
}: Omit<Column<unknown>, 'render'>): ViewStyle {
  return {
    width,
    flexGrow: grows ? 4 : 1,
    justifyContent: numeric ? 'flex-end' : 'flex-start',
  };
}
