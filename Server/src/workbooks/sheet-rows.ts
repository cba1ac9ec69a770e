// Turns a workbook's cells into the text that a CSV file would hold, if that kept every digit and wrote dates one way.
import { type CellObject, SSF, type WorkSheet } from '@e965/xlsx';

import {
  isFilled,
  LIMITS,
  listSizeRefusal,
  MOST_DIGITS,
  MOST_FILLED_ROWS,
  refuseIf,
  type SheetRow,
  tooManyRows,
  UNCALCULATED,
  writeAmount,
} from '@stowshot/data';

import { clockOfSerial } from './serial-dates';

const formats = SSF as { is_date: (format: string) => boolean };

/** Longer than any value may be, so that cutting a cell never makes it valid. */
const CELL_LENGTH = LIMITS.expectedValueLength * 4;

function dateText(serial: number, format: string, is1904: boolean): string {
  const clock = clockOfSerial(serial, is1904);
  if (!clock) return String(serial);
  if (serial < 1) return clock.slice(11);
  const showsTime = /h/i.test(format.replace(/"[^"]*"|\[[^\]]*\]/g, ''));
  return showsTime || !Number.isInteger(serial) ? clock : clock.slice(0, 10);
}

/** Every digit of the value, with whatever its format adds: leading zeros, a prefix or a unit. */
function numberText(value: number, format: string, shown: string): string {
  // A spreadsheet has replaced the further digits by zeros.
  if (Math.abs(value) >= 10 ** MOST_DIGITS)
    return value.toExponential().toUpperCase();
  const isCode =
    Number.isInteger(value) && /00/.test(format) && !/[#?0][,.E]/i.test(format);
  if (isCode) return shown;
  const amount = format.includes('%') ? value * 100 : value;
  const figures = writeAmount(Number(amount.toPrecision(MOST_DIGITS)));
  const [, prefix = '', unit = ''] =
    /^(\p{L}\D*)?.*\d(\D*?)[\s)]*$/u.exec(shown) ?? [];
  return value < 0 ? figures + unit : prefix + figures + unit;
}

function textOf({ t, v, w, z, f }: CellObject, is1904: boolean): string {
  if (t === 'z' || v === undefined) return w ?? (f ? UNCALCULATED : '');
  if (t === 'e' || t === 'b') return w ?? '#VALUE!';
  if (typeof v !== 'number') return String(v).trim().slice(0, CELL_LENGTH);
  const format = String(z ?? '');
  return formats.is_date(format)
    ? dateText(v, format, is1904)
    : numberText(v, format, w ?? String(v)).trim();
}

/** A cell that is merged over several rows, such as a booking beside its containers, belongs to each of them. */
function fillMerged(sheet: WorkSheet, rows: readonly SheetRow[]): void {
  const byIndex = new Map(rows.map(row => [row.number - 1, row.cells]));
  const end = rows.at(-1)?.number ?? 0;
  for (const { s: from, e: to } of sheet['!merges'] ?? []) {
    const text = byIndex.get(from.r)?.[from.c];
    if (!text) continue;
    for (let index = from.r + 1; index <= Math.min(to.r, end); index++) {
      const cells = byIndex.get(index);
      while (cells && cells.length < from.c) cells.push('');
      if (cells) cells[from.c] = text;
    }
  }
}

export function rowsOf(sheet: WorkSheet, is1904: boolean): SheetRow[] {
  const rows: SheetRow[] = [];
  // The arrays have holes, which forEach skips.
  sheet['!data']?.forEach((stored, index) => {
    const texts: string[] = [];
    stored.forEach((cell, place) => {
      const text = textOf(cell, is1904);
      // One column too many is enough to refuse the sheet.
      if (text) texts[Math.min(place, LIMITS.importColumns)] = text;
    });
    if (!texts.some(isFilled)) return;
    const cells = Array.from(texts, (text?: string) => text ?? '');
    const { hidden } = sheet['!rows']?.[index] ?? {};
    if (rows.push({ number: index + 1, cells, hidden }) > MOST_FILLED_ROWS)
      throw tooManyRows();
  });
  fillMerged(sheet, rows);
  // A workbook stores a repeated text only once, so a small file can still hold too much text.
  const length = rows.reduce((sum, row) => sum + row.cells.join().length, 0);
  refuseIf(listSizeRefusal(length));
  return rows;
}
