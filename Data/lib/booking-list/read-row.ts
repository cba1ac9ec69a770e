import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { lookUp } from '../look-up';
import type { DateOrder } from '../model/booking-list';
import { optionalLineSchema } from '../model/fields';
import { shipmentFieldsSchema } from '../model/shipment';
import type { TagItem } from '../model/step';
import { mendedNumber, type NumberField } from '../numbers';
import { invalidExpectation } from '../rules/expected-values';
import {
  normaliseTagValue,
  tagStorageError,
  tagValueError,
} from '../rules/tag-values';
import { charactersOf, toPlainLine } from '../text';
import { isTimeZone } from '../time';
import { instantOfClock } from '../wall-clock';
import {
  cellError,
  hasStrayDash,
  isBlank,
  numberCellError,
  readCell,
} from './cells';
import { readDue, readTimeOfDay } from './due';
import {
  LIST_FIELDS,
  type ListValues,
  NAMED_FIELDS,
  nameFinder,
  type Office,
} from './fields';
import { isNote } from './notes';
import { isFilled, type SheetRow } from './sheet';

const QUOTED_CHARACTERS = 45;

export const NOT_FOUND: Record<keyof typeof NAMED_FIELDS, Words> = {
  customerId: () => i18n.t('No customer has this name'),
  siteId: () => i18n.t('No site has this name'),
  masterId: () => i18n.t('No kind of job has this name'),
};

interface Fault {
  field: string;
  message: string;
  /** A name that the organisation lacks. */
  missing?: string;
}

export interface ListRow {
  row: number;
  title: string;
  values: ListValues;
  /** Its reference cell, if that holds no reference, so that a number stands in for it. */
  blankReference?: string;
  faults: Fault[];
  remarks: string[];
  isNote: boolean;
  leftOut: boolean;
}

interface RowFormat {
  fields: readonly string[];
  /** Null while nobody has said, and then no due time is read. */
  dateOrder: DateOrder | null;
  /** As the due column's heading names it. */
  timeZone: string | undefined;
  /** Whether a row looks like a heading without saying so. */
  isStray: (row: SheetRow) => boolean;
}

type Read = { value?: string | null; error?: string | null; missing?: string };
type Reader = (text: string, earlier: ListValues) => Read;

export function shortened(cell: string): string {
  const characters = charactersOf(toPlainLine(cell));
  const cut = characters.length > QUOTED_CHARACTERS ? '…' : '';
  return characters.slice(0, QUOTED_CHARACTERS).join('') + cut;
}

const EXPECTED_VALUE: Words = () => i18n.t('An expected value');
const expectedSchema = optionalLineSchema(
  EXPECTED_VALUE,
  LIMITS.expectedValueLength,
);

export function readExpected(item: TagItem, text: string): Read {
  const value = normaliseTagValue(item, text);
  const error =
    expectedSchema.safeParse(value).error?.issues[0]?.message ??
    tagStorageError(item, value) ??
    tagValueError(item, value);
  return { value, error };
}

/** A row's due time, at its own site or else at this one. */
export function dueAtOf(
  { dueClock, timeZone, siteId }: ListValues,
  fallbackSiteId: string | null,
  office: Office,
): string | undefined {
  if (!dueClock) return undefined;
  if (/T.*[Z+-]/.test(dueClock)) return new Date(dueClock).toISOString();
  const site = office.sites.find(({ id }) => id === (siteId ?? fallbackSiteId));
  return instantOfClock(dueClock, timeZone ?? (site ?? office).timeZone);
}

/** In the order in which they are read, since some need the value of another. */
function ownReaders(
  office: Office,
  dateOrder: DateOrder | null,
): Record<keyof typeof LIST_FIELDS, Reader> {
  /** Checks a cell as the Shipment Editor checks what is typed. */
  function typed(field: 'reference' | NumberField, text: string): Read {
    const { data, error } = shipmentFieldsSchema.shape[field].safeParse(text);
    return { value: data, error: error?.issues[0]?.message };
  }
  function number(field: NumberField): Reader {
    return text => {
      const error = numberCellError(field, text);
      const mended = hasStrayDash(field, text) && mendedNumber('booking', text);
      return error ? { error } : typed(field, mended || text);
    };
  }
  function named(field: keyof typeof NAMED_FIELDS): Reader {
    const find = nameFinder(office[NAMED_FIELDS[field]]);
    return text => {
      const value = find(text)?.id;
      return value
        ? { value }
        : { error: NOT_FOUND[field](), missing: toPlainLine(text) };
    };
  }
  const orElse = (value: string | null, error: string): Read =>
    value ? { value } : { error };
  // Asking whether a zone exists is slow.
  const zones = new Map<string, string | null>();

  return {
    reference: text => typed('reference', text),
    containerNo: number('containerNo'),
    bookingNo: number('bookingNo'),
    sealNo: number('sealNo'),
    customerId: named('customerId'),
    siteId: named('siteId'),
    masterId: named('masterId'),
    timeZone(text) {
      if (!zones.has(text)) zones.set(text, isTimeZone(text) ? text : null);
      return orElse(
        zones.get(text) ?? null,
        i18n.t('Time zone must be a name such as Europe/Rome'),
      );
    },
    dueTime: text =>
      orElse(
        readTimeOfDay(text),
        i18n.t('The due time must be a time such as 14:30'),
      ),
    dueAt: (text, { dueTime }) =>
      dateOrder
        ? orElse(
            readDue(text, dateOrder, office.today, dueTime),
            /^\d{5}([.,]\d+)?$/.test(text)
              ? i18n.t(
                  'Due is a count of days, as a spreadsheet stores dates. Format the column as dates',
                )
              : i18n.t(
                  'Due must be a date such as 2027-01-31 14:30, with day and month in the same order in every row',
                ),
          )
        : {},
  };
}

export function rowReader(
  office: Office,
  { fields, dateOrder, timeZone, isStray }: RowFormat,
): (row: SheetRow) => ListRow {
  const readers = new Map<string, Reader>(
    Object.entries(ownReaders(office, dateOrder)),
  );
  for (const field of fields) {
    const [first, ...others] = office.tags.get(field) ?? [];
    if (!first) continue;
    readers.set(field, (text, { masterId = office.masterId }) => {
      const tag =
        others.find(({ step }) => step.masterId === masterId) ?? first;
      const { value, error } = readExpected(tag.item, text);
      return {
        value,
        error: error && invalidExpectation(tag.label, error),
      };
    });
  }

  function readCells(
    cellOf: (field: string) => string,
  ): Pick<ListRow, 'values' | 'faults'> {
    const values: ListValues = {};
    const faults: Fault[] = [];
    for (const [field, reader] of readers) {
      const cell = cellOf(field);
      const text = readCell(cell);
      if (field === 'reference' ? !text : isBlank(text)) continue;
      const label = (
        lookUp<string, Words>(LIST_FIELDS, field) ?? EXPECTED_VALUE
      )();
      const damage = cellError(label, cell);
      const { value, error, missing }: Read = damage
        ? { error: damage }
        : reader(text, values);
      if (error) {
        const message = i18n.t('“{cell}”: {fault}.', {
          cell: shortened(cell),
          fault: error.replace(/[.。]$/, ''),
        });
        faults.push({ field, message, missing });
      } else if (value) values[field] = value;
    }
    return { values, faults };
  }

  return row => {
    const cellOf = (field: string): string =>
      row.cells[fields.indexOf(field)] ?? '';
    const { values: read, faults } = readCells(cellOf);
    const { dueAt: dueClock, dueTime, timeZone: rowZone, ...values } = read;
    const { bookingNo, containerNo } = values;
    const note = isNote(row, read) || (!containerNo && isStray(row));
    const remarks = [
      note && i18n.t('This looks like a heading, a total or a footer.'),
      row.hidden && i18n.t('This row is hidden in the workbook.'),
      bookingNo &&
        hasStrayDash('bookingNo', cellOf('bookingNo')) &&
        i18n.t('Booking {cell} is imported without its dash, as {bookingNo}.', {
          cell: shortened(cellOf('bookingNo')),
          bookingNo,
        }),
    ].flatMap(remark => remark || []);

    if (dueClock) {
      values.dueClock = dueClock;
      if (rowZone ?? timeZone) values.timeZone = rowZone ?? timeZone;
      values.dueAt = dueAtOf(values, office.siteId, office);
    }
    const referenceCell = readCell(cellOf('reference'));
    const standIn = isBlank(referenceCell) && (bookingNo ?? containerNo);
    if (standIn) values.reference = standIn;
    if (!values.reference && faults.length === 0) {
      const message = i18n.t(
        'A row needs a reference, a booking or a container.',
      );
      faults.push({ field: 'reference', message });
    }
    // A separator in an unquoted cell moves every later value into its neighbour's column.
    if (row.cells.slice(fields.length).some(Boolean)) {
      const message = i18n.t('This row has more cells than the header.');
      faults.unshift({ field: 'reference', message });
    }

    return {
      row: row.number,
      title:
        (!note && values.reference) ||
        shortened(row.cells.find(isFilled) ?? ''),
      values,
      blankReference: standIn ? referenceCell : undefined,
      faults,
      remarks,
      isNote: note,
      leftOut: note || !!row.hidden,
    };
  };
}
