import { pipeline, Readable } from 'node:stream';

import { stringify } from 'csv-stringify';

import { keepLanguageOfItems } from '../language';

export type CsvRow = readonly (string | number | null | undefined)[];

/** A table for spreadsheets. A cell that would run as a formula gets an apostrophe in front. */
export function toCsv(
  header: readonly string[],
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
): Readable {
  const table = stringify({
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    header: true,
    columns: header,
    record_delimiter: 'windows',
    escape_formulas: true,
    // The minus of a southern latitude is no formula.
    cast: {
      number: number => ({ value: String(number), escape_formulas: false }),
    },
    // A spreadsheet may also split at these, which would put the rest of a cell at the start of a new one.
    quoted_match: /[;\t\r\n]/,
  });
  // A failure reaches whoever reads the table.
  return pipeline(
    Readable.from(keepLanguageOfItems(rows)),
    table,
    () => undefined,
  );
}
