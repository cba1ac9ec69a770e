import { lruMemoize } from '@reduxjs/toolkit';

import { dayInZone } from '@stowshot/data';

import type { ListedPhoto } from '@app/data';

export interface GridLayout {
  columns: number;
  headingHeight: number;
  rowHeight: number;
}

/** A row knows where it lies, so that the list never has to measure one. */
export interface GridRow {
  key: string;
  day: string;
  /** Its slice of the photos. */
  start: number;
  end: number;
  offset: number;
  length: number;
}

export function isHeading({ start, end }: GridRow): boolean {
  return start === end;
}

// Time zones are slow on a phone, and every new page lays out all the photos before it again.
const calendarOf = lruMemoize((timeZone: string) => {
  const days = new WeakMap<ListedPhoto, string>();
  const names: Record<string, string> = {};
  return (photo: ListedPhoto): string => {
    const day = days.get(photo) ?? dayInZone(photo.takenAt, timeZone);
    days.set(photo, (names[day] ??= day));
    return day;
  };
});

export function gridRows(
  photos: readonly ListedPhoto[],
  timeZone: string,
  { columns, headingHeight, rowHeight }: GridLayout,
): GridRow[] {
  const dayOf = calendarOf(timeZone);
  const rows: GridRow[] = [];
  let offset = 0;
  const add = (
    key: string,
    day: string,
    start: number,
    length: number,
  ): void => {
    rows.push({ key, day, start, end: start, offset, length });
    offset += length;
  };

  let inDay = 0;
  photos.forEach((photo, index) => {
    const day = dayOf(photo);
    if (day !== rows.at(-1)?.day) {
      add(day, day, index, headingHeight);
      inDay = 0;
    }
    if (inDay % columns === 0) add(`${day} ${inDay}`, day, index, rowHeight);
    const row = rows.at(-1);
    if (row) row.end++;
    inDay++;
  });
  return rows;
}
