import { weakMapMemoize } from '@reduxjs/toolkit';

import { dayInZone } from '@stowshot/data';

import type { LocalPhoto } from '@app/data';

export interface GridLayout {
  columns: number;
  headingHeight: number;
  rowHeight: number;
}

/** A row knows where it lies, so that the list never has to measure one. */
export interface GridRow {
  key: string;
  day: string;
  /** Null for the day's heading. */
  photos: LocalPhoto[] | null;
  offset: number;
  length: number;
}

// Time zones are slow on a phone, and every new page lays out all the photos before it again.
const dayOf = weakMapMemoize((photo: LocalPhoto, timeZone: string) =>
  dayInZone(photo.takenAt, timeZone),
);

export function gridRows(
  photos: readonly LocalPhoto[],
  timeZone: string,
  { columns, headingHeight, rowHeight }: GridLayout,
): GridRow[] {
  const rows: GridRow[] = [];
  let offset = 0;
  const add = (row: Omit<GridRow, 'offset'>): void => {
    rows.push({ ...row, offset });
    offset += row.length;
  };

  let inDay = 0;
  for (const photo of photos) {
    const day = dayOf(photo, timeZone);
    if (day !== rows.at(-1)?.day) {
      add({ key: day, day, photos: null, length: headingHeight });
      inDay = 0;
    }
    if (inDay % columns === 0)
      add({ key: `${day} ${inDay}`, day, photos: [], length: rowHeight });
    rows.at(-1)?.photos?.push(photo);
    inDay++;
  }
  return rows;
}
