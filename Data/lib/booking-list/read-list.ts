import { i18n } from '../language/i18n';
import { joinSentences } from '../language/joining';
import type { DateOrder, ListPreview } from '../model/booking-list';
import { ProblemError } from '../problems';
import { isTimeZone } from '../time';
import { readCell } from './cells';
import { chooseFields, findHeader, layoutOf } from './columns';
import { judgeDates } from './due';
import type { Office } from './fields';
import { splitHeading } from './headings';
import { strayFinder } from './notes';
import { type ListRow, rowReader } from './read-row';
import type { SheetRow } from './sheet';

const ROWS_IN_SUMMARY = 5;

/** The filled rows of a text, or of one of a workbook's sheets. */
export interface Table {
  rows: SheetRow[];
  sheet: string | null;
  sheets: string[];
}

/** What is left open here is remembered or guessed. */
export interface ListChoices {
  /** A person sees a preview, and can be asked. */
  asking: boolean;
  headerRow?: number;
  columns?: readonly string[];
  dateOrder?: DateOrder;
}

export interface OpenList {
  /** Row 0, of empty cells, if the list has none. */
  header: SheetRow;
  fields: string[];
  dateOrder: DateOrder | null;
  ambiguousDate: ListPreview['ambiguousDate'];
  body: SheetRow[];
  read: (row: SheetRow) => ListRow;
}

function headerOf(
  { rows, sheet }: Table,
  office: Office,
  { headerRow, asking }: ListChoices,
): SheetRow {
  const found =
    headerRow === undefined
      ? findHeader(rows, office, asking)
      : rows.find(({ number }) => number === headerRow);
  if (found && sheet === null) return found;
  // In a text, cells beyond the header mean a stray separator. In a workbook they do not, so there a column may simply
  // lack a heading.
  const length = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const cells = Array.from({ length }, (_, at) => found?.cells[at] ?? '');
  return { number: found?.number ?? 0, cells };
}

/** Settles how a table is read. Its rows are then read one by one, so that a server can do other work in between. */
export function openList(
  table: Table,
  office: Office,
  choices: ListChoices,
): OpenList {
  if (table.rows.length === 0)
    throw new ProblemError('invalid', { detail: i18n.t('This list is empty') });
  const header = headerOf(table, office, choices);
  const below = table.rows.filter(({ number }) => number > header.number);
  const fields = chooseFields(header, below, office, choices);
  // A report of several pages repeats its header on each.
  const places = fields.flatMap((field, at) => (field ? at : []));
  const isHeader = ({ cells }: SheetRow): boolean =>
    header.number > 0 &&
    places.length > 0 &&
    places.every(at => (cells[at] ?? '') === header.cells[at]);
  const body = below.filter(row => !isHeader(row));

  const dueAt = fields.indexOf('dueAt');
  const { order, ambiguous } = judgeDates(
    dueAt < 0 ? [] : body.map(({ cells }) => readCell(cells[dueAt] ?? '')),
    office.today,
  );
  // A person's answer counts only while its question is shown. A program's always does.
  const stated = choices.asking && order ? undefined : choices.dateOrder;
  const dateOrder =
    stated ?? order ?? layoutOf(header, office)?.dateOrder ?? null;
  // Only a full name: "BST" and "IST" each stand for several zones.
  const [, aside] = splitHeading(header.cells[dueAt] ?? '');
  const namesZone = /^(UTC|GMT)$|\//.test(aside) && isTimeZone(aside);
  const read = rowReader(office, {
    fields,
    dateOrder,
    timeZone: namesZone ? aside : undefined,
    isStray: choices.asking ? strayFinder(body) : () => false,
  });
  return { header, fields, dateOrder, ambiguousDate: ambiguous, body, read };
}

/** For a program, one bad row refuses them all. `fields` names each, with a line for each fault, and `detail` the first few. */
export function refuseBadRows(
  rows: readonly { row: number; faults: string[] }[],
): void {
  const bad = rows.filter(({ faults }) => faults.length > 0);
  if (bad.length === 0) return;
  const named = bad
    .slice(0, ROWS_IN_SUMMARY)
    .map(({ row, faults }) =>
      i18n.t('Row {row}: {faults}', { row, faults: joinSentences(faults) }),
    );
  const others = bad.length - named.length;
  throw new ProblemError('invalid', {
    detail: joinSentences([
      i18n.t('Nothing was imported.'),
      ...named,
      others > 0 &&
        i18n.t(
          {
            id: 'And {count} more. [rows with a fault]',
            message: 'And {count} more.',
          },
          { count: others },
        ),
    ]),
    fields: Object.fromEntries(
      // eslint-disable-next-line lingui/no-unlocalized-strings -- programs read these keys
      bad.map(({ row, faults }) => [`Row ${row}`, faults.join('\n')]),
    ),
  });
}
