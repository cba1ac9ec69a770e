import { read, utils, write } from '@e965/xlsx';

/** A real date cell, from YYYY-MM-DD with or without HH:mm. */
export function dateCell(clock: string) {
  const hasTime = clock.length > 10;
  const days = Date.parse(hasTime ? `${clock}Z` : clock) / 86_400_000 + 25_569;
  return { t: 'n', v: days, z: hasTime ? 'dd/mm/yyyy hh:mm' : 'dd/mm/yyyy' };
}

/**
 * An .xlsx file of these rows, or of these sheets by name. A cell is text, a number or a SheetJS cell. A sheet is its
 * rows, or `{ rows, merges: ['A2:A3'], hiddenRows: [4], hidden }`.
 */
export function workbookOf(content, { date1904 = false } = {}): Buffer {
  const book = utils.book_new();
  book.Workbook = { WBProps: { date1904 }, Sheets: [] };
  const sheets = Array.isArray(content) ? { Bookings: content } : content;
  for (const [name, sheet] of Object.entries(sheets)) {
    const {
      rows,
      merges,
      hiddenRows = [],
      hidden,
    } = Array.isArray(sheet) ? { rows: sheet } : sheet;
    const cells = utils.aoa_to_sheet(rows);
    cells['!merges'] = merges?.map(utils.decode_range);
    cells['!rows'] = rows.map((_, at) => ({
      hidden: hiddenRows.includes(at + 1),
    }));
    utils.book_append_sheet(book, cells, name);
    book.Workbook.Sheets!.push({ Hidden: hidden ? 1 : 0 });
  }
  return write(book, { type: 'buffer', bookSST: true, compression: true });
}

/** The first sheet of an .xlsx file, as a spreadsheet shows it: an object for each row, by heading. */
export function rowsOfWorkbook(file: Uint8Array): Record<string, string>[] {
  const [sheet] = Object.values(read(file).Sheets);
  return utils.sheet_to_json(sheet!, { raw: false });
}
