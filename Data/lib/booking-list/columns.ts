// Finds a list's header, and the field of each column. Where a person sees a preview (`asking`), it guesses more boldly.
import { i18n } from '../language/i18n';
import { numberError } from '../numbers';
import { ProblemError } from '../problems';
import { isBlank } from './cells';
import {
  IDENTITY,
  LIST_FIELDS,
  type ListLayout,
  NAMED_FIELDS,
  nameFinder,
  type Office,
} from './fields';
import {
  headingKey,
  refuseRivalHeadings,
  tagFieldsOf,
  wordedPlaces,
} from './headings';
import { filledCount, HEADER_WITHIN_ROWS, type SheetRow } from './sheet';

/** What a layout is remembered by. Without a header, that is only the number of columns. */
function headingsOf({ number, cells }: SheetRow): string[] {
  const keys = cells.map(headingKey);
  while (number > 0 && keys.at(-1) === '') keys.pop();
  return keys;
}

export function layoutOf(
  header: SheetRow,
  { layouts }: Office,
): ListLayout | undefined {
  const headings = headingsOf(header).join();
  return layouts.find(layout => layout.headings.join() === headings);
}

function unusedFields({ customers, sites }: Office): string[] {
  return [
    ...(customers.length === 0 ? ['customerId'] : []),
    ...(sites.length === 0 ? ['siteId'] : []),
  ];
}

/** What to remember of a choice. A Customer or Site column that had nothing to name is read once there are some. */
export function layoutFor(
  header: SheetRow,
  chosen: readonly string[],
  office: Office,
): Omit<ListLayout, 'dateOrder'> {
  const fields = [...chosen];
  for (const field of unusedFields(office)) {
    const [at = -1] = wordedPlaces(header).get(field) ?? [];
    if (fields[at] === '') fields[at] = field;
  }
  return { headings: headingsOf(header), fields };
}

/** What each heading was last chosen as, in any list. */
function rememberedFields(header: SheetRow, { layouts }: Office): string[] {
  return headingsOf(header).map(key => {
    const layout = layouts.find(
      ({ headings }) => key && headings.includes(key),
    );
    return layout?.fields[layout.headings.indexOf(key)] ?? '';
  });
}

function fieldsNamedBy(row: SheetRow, office: Office): Set<string> {
  return new Set(
    [...wordedPlaces(row).keys(), ...rememberedFields(row, office)].filter(
      Boolean,
    ),
  );
}

/** How many fields a row names. A title above the header, such as "Booking No:", names fewer. */
function headerScore(row: SheetRow, office: Office): number {
  const fields = fieldsNamedBy(row, office);
  return IDENTITY.some(field => fields.has(field)) ? fields.size : 0;
}

/**
 * As `headerScore`, for an import without a preview. Only the reference and numbers count, since a title above the
 * header may well name a customer and a day.
 */
function cautiousScore(row: SheetRow, office: Office): number {
  const fields = fieldsNamedBy(row, office);
  return IDENTITY.filter(field => fields.has(field)).length;
}

/** The first of those that score highest, if any scores at all. */
function best<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(1, ...scores))];
}

/** Of a workbook's sheets, or of a text under each separator, the one whose first rows look most like a list. */
export function likeliestTable<Table extends { rows: readonly SheetRow[] }>(
  tables: readonly Table[],
  office: Office,
): Table | undefined {
  const score = (row: SheetRow): number => {
    const fields = headerScore(row, office);
    // "Bookings" alone may be a title.
    return fields > 1 || wordedPlaces(row).has('reference') ? fields : 0;
  };
  return (
    best(tables, ({ rows }) => Math.max(0, ...rows.map(score))) ??
    best(
      tables,
      ({ rows }) => rows.filter(row => filledCount(row) > 1).length,
    ) ??
    best(tables, ({ rows }) => rows.length)
  );
}

/** Undefined for a list that starts with its shipments. */
export function findHeader(
  rows: readonly SheetRow[],
  office: Office,
  asking: boolean,
): SheetRow | undefined {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const score = asking ? headerScore : cautiousScore;
  const named = best(top, row => score(row, office));
  if (!named && !asking) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'No header row was found. Above the shipments, put a row that names the columns: Reference, Container, Booking and Seal.',
      ),
    });
  }
  const widest = Math.max(0, ...top.map(filledCount));
  const isWide = (row: SheetRow): boolean => filledCount(row) > widest / 2;
  if (named && (!asking || isWide(named) || headerScore(named, office) > 1))
    return named;
  // In any language, a header is the first full row, and has no long numbers.
  const first = top.find(isWide);
  return first?.cells.some(cell => /\d{3}/.test(cell)) ? undefined : first;
}

/** The fields that a column can be known as by its cells alone. */
function fieldsByContent(
  office: Office,
): [string, (cell: string) => unknown][] {
  return [
    ['containerNo', cell => !numberError('container', cell)],
    ...Object.entries(NAMED_FIELDS).map(
      ([field, among]): [string, (cell: string) => unknown] => [
        field,
        nameFinder(office[among]),
      ],
    ),
  ];
}

/** The field of each column, or '' for one that is left out. No field has two columns. */
export function chooseFields(
  header: SheetRow,
  body: readonly SheetRow[],
  office: Office,
  { asking, columns }: { asking: boolean; columns?: readonly string[] },
): string[] {
  const fields = header.cells.map(() => '');
  function place(field: string, at: number): void {
    const exists = Object.hasOwn(LIST_FIELDS, field) || office.tags.has(field);
    if (exists && fields[at] === '' && !fields.includes(field))
      fields[at] = field;
  }
  function placeWhereMost(
    field: string,
    fits: (cell: string) => unknown,
  ): void {
    const sample = body.slice(0, HEADER_WITHIN_ROWS);
    fields.forEach((_, at) => {
      const cells = sample
        .map(row => row.cells[at] ?? '')
        .filter(cell => !isBlank(cell));
      if (cells.filter(fits).length > cells.length / 2) place(field, at);
    });
  }

  const unused = unusedFields(office);
  const chosen =
    columns ??
    layoutOf(header, office)?.fields.map(field =>
      unused.includes(field) ? '' : field,
    );
  if (chosen) {
    chosen.forEach(place);
    return fields;
  }

  if (!asking) refuseRivalHeadings(header);
  for (const [field, [at = -1, rival]] of wordedPlaces(header))
    if (!unused.includes(field) && (asking || !rival)) place(field, at);
  // What a heading meant in another list is only a guess.
  rememberedFields(header, office).forEach((field, at) => {
    if (asking && !unused.includes(field)) place(field, at);
  });
  tagFieldsOf(header, office, asking).forEach(place);
  if (!asking) return fields;

  const isUnderstood =
    fields.includes('reference') || fields.includes('bookingNo');
  for (const [field, fits] of fieldsByContent(office))
    placeWhereMost(field, fits);
  if (!isUnderstood)
    placeWhereMost('reference', cell => /^\p{L}+\W?\d/u.test(cell));
  return fields;
}
