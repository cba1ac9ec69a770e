import { ProblemError } from '../problems';

/** A row of the user's sheet, under the number that their spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

const LIST_COLUMNS = ['reference', 'container', 'booking', 'seal'] as const;
export type ListColumn = (typeof LIST_COLUMNS)[number];

/** Where each column stands, counting from 0. */
export type ColumnPlaces = Partial<Record<ListColumn, number>>;

const NO = '(n|no|nr|num|nbr|number|id)s?';
const REF = '(ref|reference)';
const CONTAINER = '(container|cntr|ctnr|cont)';
const ORDER = '(order|salesorder|purchaseorder|po|job|file|load|delivery)';

const heading = (words: string): RegExp =>
  new RegExp(`^(${NO})?(${words})(${NO})?$`);

/** Plainest first: beside "Reference", a column "Order No." is just one more column. */
const WORDINGS: Record<ListColumn, RegExp[]> = {
  reference: [
    REF,
    `(shipment|consignment)${REF}?|our${REF}`,
    `${ORDER}${REF}?|(your|customer|shippers?|export)${REF}`,
  ].map(heading),
  container: [CONTAINER, `${CONTAINER}(${NO})?\\d|equipment${NO}`].map(heading),
  booking: [`(carrier)?(booking|bkg)${REF}?`].map(heading),
  seal: [
    'seal',
    `(carrier|line|container|bolt)seal|seal(${NO})?1`,
    '(shippers?|customs)seal',
  ].map(heading),
};

/** Only the letters and digits count, so "CONTAINER #" and "container_no" are plain wordings too. */
function keyOf(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\((optional|required)\)|[^\p{L}\p{N}]/gu, '');
}

/** For each column, the places of the cells that name it in the plainest wording that this row has. */
function candidatesIn({ cells }: SheetRow): [ListColumn, number[]][] {
  const named = cells.flatMap((cell, place) =>
    cell ? { place, key: keyOf(cell) } : [],
  );
  return LIST_COLUMNS.map(column => [
    column,
    WORDINGS[column]
      .map(wording => named.filter(({ key }) => wording.test(key)))
      .find(found => found.length > 0)
      ?.map(({ place }) => place) ?? [],
  ]);
}

/** The first row that names the most columns. A title above it, such as "Booking No:", names fewer. */
export function findHeader<Row extends SheetRow>(rows: readonly Row[]): Row {
  const counts = rows.map(
    row => candidatesIn(row).filter(([, places]) => places.length > 0).length,
  );
  const header = rows[counts.indexOf(Math.max(1, ...counts))];
  if (header) return header;
  throw new ProblemError('invalid', {
    detail:
      'No header row was found. Above the shipments, put a row that names the columns: Reference, Container, Booking and Seal.',
  });
}

/** Refuses a header that leaves any doubt. */
export function placeColumns(header: SheetRow): ColumnPlaces {
  const places: ColumnPlaces = {};
  for (const [column, [place, rival]] of candidatesIn(header)) {
    if (place !== undefined && rival !== undefined) {
      throw new ProblemError('invalid', {
        detail: `In row ${header.number}, both “${header.cells[place]}” and “${header.cells[rival]}” could be the ${column} column. Rename or remove one of them.`,
      });
    }
    places[column] = place;
  }
  if (places.reference !== undefined) return places;
  throw new ProblemError('invalid', {
    detail: `The header in row ${header.number} has no Reference column. Give that name to the column with your order or job numbers.`,
  });
}
