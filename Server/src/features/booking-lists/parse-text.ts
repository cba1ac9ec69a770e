import { CsvError, parse } from 'csv-parse/sync';

import {
  HEADER_WITHIN_ROWS,
  i18n,
  isFilled,
  likeliestTable,
  LIMITS,
  MOST_FILLED_ROWS,
  type Office,
  ProblemError,
  type SheetRow,
  tooManyRows,
} from '@stowshot/data';

// Where they read a header equally well, the first wins: a list of one column may have commas in its cells.
const SEPARATORS = ['\t', ';', ','];
// Excel obeys this line and hides it, so it has no row number.
const SEPARATOR_LINE = /^"?sep=([\t;,|])"?(\r\n|\r|\n)/i;
// Leaves room for the formatted but empty rows that a spreadsheet saves too.
const MOST_ROWS = LIMITS.importRows * 10;
// As many as a spreadsheet has.
const MOST_COLUMNS = 16_384;

interface Sheet {
  /** Only those with a letter or digit in them. */
  rows: SheetRow[];
  /** The row at which the quotation marks stop making sense. */
  brokenAt?: number;
}

function readSheet(text: string, separator: string, upToRow?: number): Sheet {
  const sheet: Sheet = { rows: [] };
  // A quotation mark that was never closed, up to the next one in some later row.
  const swallowsRows = (cell: string): boolean =>
    cell.startsWith('"') && /[\r\n]/.test(cell) && cell.includes(separator);
  try {
    parse(text, {
      delimiter: separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // As in: 40" high cube
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      to: upToRow,
      ignore_last_delimiters: MOST_COLUMNS,
      on_record(cells, { records, empty_lines }) {
        const number = records + empty_lines;
        if (cells.some(swallowsRows)) sheet.brokenAt ??= number;
        if (cells.some(isFilled))
          sheet.rows.push({ number, cells: cells.map(cell => cell.trim()) });
        if (records > MOST_ROWS || sheet.rows.length > MOST_FILLED_ROWS)
          throw tooManyRows();
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    sheet.brokenAt ??= Number(error.records) + Number(error.empty_lines) + 1;
  }
  return sheet;
}

/** Reads a CSV file, or rows copied from a spreadsheet. The separator is the one under which it looks most like a list. */
export function parseText(csv: string, office: Office): SheetRow[] {
  const [firstLine = '', declared] = SEPARATOR_LINE.exec(csv) ?? [];
  const text = csv.slice(firstLine.length);
  const likeliest = likeliestTable(
    (declared ? [declared] : SEPARATORS).map(separator => ({
      separator,
      ...readSheet(text, separator, HEADER_WITHIN_ROWS),
    })),
    office,
  );
  const sheet = readSheet(text, likeliest?.separator ?? ',');
  if (sheet.brokenAt) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'Row {row} has a quotation mark that is not closed, or has text after it. Remove the mark.',
        { row: sheet.brokenAt },
      ),
    });
  }
  return sheet.rows;
}
