import { v7 as risingId } from 'uuid';

import {
  type ImportOutcome,
  LIMITS,
  type ListedShipment,
  newRows,
  newShipment,
  shipmentChanges,
} from '@stowshot/data';

import type { Context, MemberContext } from '../../http/handler';
import { recordHistory } from '../history/record';
import { requireMaster } from '../masters/queries';
import { lockOrganisation } from '../organisations/queries';
import { parseBookingList } from './parse-list';
import { findKnownShipments, insertImported } from './queries';

async function createDrafts(
  { db, user }: MemberContext,
  rows: readonly ListedShipment[],
  masterId: string,
): Promise<void> {
  const shared = {
    orgId: user.orgId,
    masterId,
    createdBy: user.id,
    createdAt: new Date().toISOString(),
  };
  // Lists put the highest id first among equal times, so they show these in the order of the sheet.
  const drafts = rows
    .toReversed()
    .map(row => newShipment({ ...shared, id: risingId() }, row));
  await insertImported(db, drafts);
  await recordHistory(
    { db, user },
    drafts.map(draft => ({
      shipmentId: draft.id,
      action: 'shipment_imported',
      changes: shipmentChanges({}, draft),
    })),
  );
}

export async function importShipments(
  context: Context<'importShipments'>,
): Promise<ImportOutcome> {
  const { db, input } = context;
  const { shipments, ...columns } = parseBookingList(input.csv);
  const master = await requireMaster(db, input.masterId);

  // Or two imports of one list would each find all of its rows new.
  if (!input.dryRun) await lockOrganisation(db);
  const fresh = newRows(shipments, await findKnownShipments(db, shipments));
  if (!input.dryRun) {
    const inSheetOrder = shipments.filter(row => fresh.has(row));
    await createDrafts(context, inSheetOrder, master.id);
  }

  return {
    created: fresh.size,
    skipped: shipments.length - fresh.size,
    ...columns,
    rows: shipments
      .slice(0, LIMITS.importPreviewRows)
      .map(row => ({ ...row, skipped: !fresh.has(row) })),
  };
}
