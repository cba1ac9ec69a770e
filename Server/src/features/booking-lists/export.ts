import {
  exportFileName,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  statusLabel,
  writeCell,
} from '@stowshot/data';

import type { Context, StreamReply } from '../../http/handler';
import { type CsvRow, toCsv } from '../../utils/csv';
import { allMasters } from '../masters/queries';
import { currentOrganisation } from '../organisations/queries';
import { everyShipment, type ShipmentOutline } from '../shipments/search';

type Column = [
  heading: string,
  cell: (shipment: ShipmentOutline) => CsvRow[number],
];

export async function exportShipments({
  db,
  input: { keepDigits, ...filter },
}: Context<'exportShipments'>): Promise<StreamReply> {
  const { timeZone } = await currentOrganisation(db);
  const masters = await allMasters(db);
  const masterNames = new Map(masters.map(({ id, name }) => [id, name]));
  const text = (value: string | null): string =>
    writeCell(value ?? '', keepDigits);
  // Sweden writes 2027-01-31 09:30, which spreadsheets read alike in every country.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });
  const time = (instant: string | null): string | null =>
    instant && clock.format(new Date(instant));

  const columns: Column[] = [
    ['Reference', ({ reference }) => text(reference)],
    ...NUMBER_KINDS.map((kind): Column => [
      NUMBER_LABELS[kind],
      shipment => text(shipment[NUMBER_FIELDS[kind]]),
    ]),
    ['Status', ({ status }) => statusLabel(status)],
    ['Kind of job', ({ masterId }) => masterNames.get(masterId)],
    ['Photos', ({ photoCount }) => photoCount],
    ['Photos of damage', ({ damageCount }) => damageCount],
    ['Failed checks', ({ failedCheckCount }) => failedCheckCount],
    [`Created (${timeZone})`, ({ createdAt }) => time(createdAt)],
    [`Submitted (${timeZone})`, ({ submittedAt }) => time(submittedAt)],
    [`Closed (${timeZone})`, ({ closedAt }) => time(closedAt)],
    // A new column goes last, for programs that read the others by position.
    ['Mismatches', ({ mismatchCount }) => mismatchCount],
  ];

  async function* rows(): AsyncGenerator<CsvRow> {
    for await (const shipment of everyShipment(db, filter))
      yield columns.map(([, cell]) => cell(shipment));
  }

  return {
    stream: toCsv(
      columns.map(([heading]) => heading),
      rows(),
    ),
    mediaType: 'text/csv',
    fileName: exportFileName(new Date().toISOString(), timeZone),
  };
}
