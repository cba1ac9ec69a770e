import {
  DAMAGE_PHOTOS_HEADING,
  exportFileName,
  FIELD_LABELS,
  i18n,
  LIST_FIELDS,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  type ParsedInput,
  PLATE_LABEL,
  platesOf,
  statusLabel,
  WORKBOOK_TYPE,
  writeCell,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context, StreamReply } from '../../http/handler';
import { toCsv } from '../../utils/csv';
import {
  toWorkbook,
  type WorkbookCell,
  type WorkbookColumn,
} from '../../workbooks/write-workbook';
import { customers, sites } from '../directory/directory';
import { allMasters } from '../masters/queries';
import { currentOrganisation } from '../organisations/queries';
import { everyShipment, type ShipmentOutline } from '../shipments/search';
import { usesDueTimes, usesPlates } from './queries';

interface Column extends WorkbookColumn {
  cell: (shipment: ShipmentOutline) => WorkbookCell;
}

function text(heading: string, cell: Column['cell'], width = 20): Column {
  return { heading, cell, width, isText: true };
}

function count(heading: string, cell: Column['cell']): Column {
  return { heading, cell, width: 0 };
}

function name(
  heading: string,
  field: 'masterId' | 'customerId' | 'siteId',
  choices: readonly { id: string; name: string }[],
): Column {
  const names = new Map(choices.map(({ id, name }) => [id, name]));
  return text(heading, shipment => names.get(shipment[field] ?? '') ?? null);
}

async function columnsOf(db: OrgDatabase, orgZone: string): Promise<Column[]> {
  const everyCustomer = await customers.all(db);
  const everySite = await sites.all(db);
  const hasSites = everySite.length > 0;
  const zones = new Map(everySite.map(site => [site.id, site.timeZone]));
  const zoneOf = ({ siteId }: ShipmentOutline): string =>
    zones.get(siteId ?? '') ?? orgZone;
  const clocks = new Map(
    [...new Set([orgZone, ...zones.values()])].map(timeZone => [
      timeZone,
      // Sweden writes 2027-01-31 09:30, which spreadsheets read alike in every country.
      new Intl.DateTimeFormat('sv-SE', {
        dateStyle: 'short',
        timeStyle: 'short',
        timeZone,
      }),
    ]),
  );
  const time = (
    label: string,
    field: 'createdAt' | 'submittedAt' | 'closedAt' | 'dueAt',
  ): Column => ({
    heading: `${label} (${hasSites ? i18n.t({ id: 'site time [in brackets after a column’s heading]', message: 'site time' }) : orgZone})`,
    width: 28,
    cell(shipment) {
      const instant = shipment[field];
      const clock = clocks.get(zoneOf(shipment));
      return instant && clock
        ? { clock: clock.format(new Date(instant)) }
        : null;
    },
  });

  return [
    text(LIST_FIELDS.reference(), ({ reference }) => reference, 28),
    ...NUMBER_KINDS.map(kind =>
      text(NUMBER_LABELS[kind](), shipment => shipment[NUMBER_FIELDS[kind]]),
    ),
    text(FIELD_LABELS.status(), ({ status }) => statusLabel(status), 12),
    name(LIST_FIELDS.masterId(), 'masterId', await allMasters(db)),
    count(FIELD_LABELS.photoCount(), ({ photoCount }) => photoCount),
    count(DAMAGE_PHOTOS_HEADING(), ({ damageCount }) => damageCount),
    count(i18n.t('Failed checks'), ({ failedCheckCount }) => failedCheckCount),
    time(
      i18n.t({ id: 'Created [a shipment, at a time]', message: 'Created' }),
      'createdAt',
    ),
    time(
      i18n.t({ id: 'Submitted [a shipment, at a time]', message: 'Submitted' }),
      'submittedAt',
    ),
    time(
      i18n.t({ id: 'Closed [a shipment, at a time]', message: 'Closed' }),
      'closedAt',
    ),
    // A new column goes last, for programs that read the others by position.
    count(i18n.t('Mismatches'), ({ mismatchCount }) => mismatchCount),
    everyCustomer.length > 0 &&
      name(LIST_FIELDS.customerId(), 'customerId', everyCustomer),
    hasSites && name(LIST_FIELDS.siteId(), 'siteId', everySite),
    hasSites && text(LIST_FIELDS.timeZone(), zoneOf),
    (await usesDueTimes(db)) && time(LIST_FIELDS.dueAt(), 'dueAt'),
    (await usesPlates(db)) &&
      text(
        PLATE_LABEL(),
        shipment =>
          platesOf(shipment).join(', ') || shipment.expectedPlates.join(', '),
      ),
  ].filter(column => column !== false);
}

async function* rowsOf<Cell>(
  db: OrgDatabase,
  filter: ParsedInput<'exportWorkbook'>,
  columns: readonly Column[],
  write: (cell: WorkbookCell) => Cell,
): AsyncGenerator<Cell[]> {
  for await (const shipment of everyShipment(db, filter))
    yield columns.map(({ cell }) => write(cell(shipment)));
}

export async function exportShipments({
  db,
  input: { keepDigits, ...filter },
}: Context<'exportShipments'>): Promise<StreamReply> {
  const { timeZone } = await currentOrganisation(db);
  const columns = await columnsOf(db, timeZone);
  const rows = rowsOf(db, filter, columns, cell => {
    if (typeof cell === 'string') return writeCell(cell, keepDigits);
    return typeof cell === 'number' ? cell : cell?.clock;
  });
  return {
    stream: toCsv(
      columns.map(({ heading }) => heading),
      rows,
    ),
    mediaType: 'text/csv',
    fileName: exportFileName(new Date().toISOString(), timeZone, 'csv'),
  };
}

export async function exportWorkbook({
  db,
  input,
}: Context<'exportWorkbook'>): Promise<StreamReply> {
  const { timeZone } = await currentOrganisation(db);
  const columns = await columnsOf(db, timeZone);
  return {
    stream: toWorkbook(
      i18n.t({
        id: 'Shipments [the name of a sheet: at most 31 characters, no / or :]',
        message: 'Shipments',
      }),
      columns,
      rowsOf(db, input, columns, cell => cell),
    ),
    mediaType: WORKBOOK_TYPE,
    fileName: exportFileName(new Date().toISOString(), timeZone, 'xlsx'),
  };
}
