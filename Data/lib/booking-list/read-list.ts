import { LIMITS } from '../limits';
import { type ListedShipment, shipmentFieldsSchema } from '../model/shipment';
import { NUMBER_FIELDS, NUMBER_KINDS } from '../numbers';
import { type Problem, problem, ProblemError } from '../problems';
import { charactersOf, toPlainLine } from '../text';
import { cellError, readCell } from './cells';
import {
  type ColumnPlaces,
  type ListColumn,
  placeColumns,
  type SheetRow,
} from './columns';

const FIELDS = { reference: 'reference', ...NUMBER_FIELDS } as const;
const TOTAL = /^(sub|grand)?[ -]?totals?(:.*)?$/i;
const QUOTED_CHARACTERS = 45;
const ROWS_IN_SUMMARY = 5;

export interface BookingList {
  shipments: (ListedShipment & { row: number })[];
  /** The headings, as the user wrote them. */
  columnsRead: string[];
  columnsIgnored: string[];
}

export function listSizeRefusal(bytes: number): Problem | null {
  return bytes > LIMITS.importBytes
    ? problem('too_large', {
        detail: `A list may be at most ${LIMITS.importBytes / 2 ** 20} MB. Import it in parts.`,
      })
    : null;
}

export function tooManyRows(): ProblemError {
  return new ProblemError('limit_reached', {
    detail: `A list may have at most ${LIMITS.importRows.toLocaleString('en')} rows. Import it in parts.`,
  });
}

function cellAt({ cells }: SheetRow, place = -1): string {
  return cells[place] ?? '';
}

function isTotal(row: SheetRow, places: ColumnPlaces): boolean {
  const reference = cellAt(row, places.reference);
  return (
    (reference ? [reference] : row.cells).some(cell => TOTAL.test(cell)) &&
    // Under the numbers it has nothing, or sums.
    NUMBER_KINDS.map(kind => cellAt(row, places[kind])).every(
      cell => TOTAL.test(cell) || !/\p{L}/u.test(cell),
    )
  );
}

function quoting(cell: string, error: string): string {
  const characters = charactersOf(toPlainLine(cell));
  const shown = characters.slice(0, QUOTED_CHARACTERS).join('');
  const cut = characters.length > QUOTED_CHARACTERS ? '…' : '';
  return shown ? `“${shown}${cut}”: ${error}.` : `${error}.`;
}

/** Checks a row as the Shipment Editor checks what is typed. */
function readRow(
  row: SheetRow,
  places: ColumnPlaces,
  width: number,
): { shipment: ListedShipment; errors: string[] } {
  const errors: string[] = [];
  function valueOf(column: ListColumn): string | null {
    const cell = cellAt(row, places[column]);
    const schema = shipmentFieldsSchema.shape[FIELDS[column]];
    const checked = schema.safeParse(readCell(column, cell));
    const error = cellError(column, cell) ?? checked.error?.issues[0]?.message;
    if (error) errors.push(quoting(cell, error));
    return checked.data ?? null;
  }

  // A separator in an unquoted cell moves every later value into its neighbour's column.
  if (row.cells.slice(width).some(Boolean))
    errors.push('This row has more cells than the header.');
  const shipment = {
    reference: valueOf('reference') ?? '',
    containerNo: valueOf('container'),
    bookingNo: valueOf('booking'),
    sealNo: valueOf('seal'),
  };
  return { shipment, errors };
}

/** `fields` names every bad row, with a line for each fault, and `detail` the first few. */
function badRows(faults: [row: string, errors: string[]][]): ProblemError {
  const named = faults
    .slice(0, ROWS_IN_SUMMARY)
    .map(([row, errors]) => `${row}: ${errors.join(' ')}`);
  const others = faults.length - named.length;
  return new ProblemError('invalid', {
    detail: [
      'Nothing was imported.',
      ...named,
      ...(others > 0 ? [`And ${others} more.`] : []),
    ].join(' '),
    fields: Object.fromEntries(
      faults.map(([row, errors]) => [row, errors.join('\n')]),
    ),
  });
}

/** The shipments under a sheet's header. One bad row refuses them all. */
export function readBookingList(
  header: SheetRow,
  sheet: readonly SheetRow[],
): BookingList {
  const places = placeColumns(header);
  // A report of several pages repeats its header on each.
  const headings = header.cells.join();
  const rows = sheet.filter(
    row =>
      row.number > header.number &&
      row.cells.join() !== headings &&
      !isTotal(row, places),
  );
  if (rows.length > LIMITS.importRows) throw tooManyRows();

  const faults: [string, string[]][] = [];
  const shipments = rows.map(row => {
    const { shipment, errors } = readRow(row, places, header.cells.length);
    if (errors.length > 0) faults.push([`Row ${row.number}`, errors]);
    return { row: row.number, ...shipment };
  });
  if (faults.length > 0) throw badRows(faults);

  const columns = (read: boolean): string[] =>
    header.cells.filter(
      (cell, place) => cell && Object.values(places).includes(place) === read,
    );
  return {
    shipments,
    columnsRead: columns(true),
    columnsIgnored: columns(false),
  };
}
