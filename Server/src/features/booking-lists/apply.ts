import { isDeepStrictEqual } from 'node:util';

import { v7 as risingId } from 'uuid';

import {
  editOf,
  expectedChanges,
  expectedRefusal,
  filingChanges,
  followExpected,
  indexItems,
  type ListValues,
  newShipment,
  refuseIf,
  type RowDecision,
  settleChanges,
  shipmentChanges,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { recordHistory } from '../history/record';
import { updateShipment } from '../shipments/service';
import { mapInTurns, type OfficeWithSteps } from './open';
import type { Target } from './plan';
import { insertImported, saveImportedValues } from './queries';

export type ChosenTarget = Target & Pick<RowDecision, 'answers'>;

async function createDrafts(
  context: MemberContext,
  rows: readonly ListValues[],
  office: OfficeWithSteps,
): Promise<void> {
  const { db, user } = context;
  const shared = {
    orgId: user.orgId,
    createdBy: user.id,
    createdAt: new Date().toISOString(),
  };
  const items = indexItems(office.steps);
  // Lists put the highest id first among equal times, so they show these in the order of the sheet.
  const drafts = await mapInTurns(rows.toReversed(), values => {
    const {
      masterId = office.masterId,
      reference = '',
      expected = [],
      ...fields
    } = editOf(values, office);
    refuseIf(expectedRefusal([], expected, items));
    const shipment = {
      ...newShipment(
        { ...shared, id: risingId(), masterId },
        { ...fields, reference, expected },
      ),
      ...followExpected({}, expected, items),
    };
    const steps =
      expected.length > 0
        ? office.steps.filter(step => step.masterId === masterId)
        : [];
    const changes = [
      ...shipmentChanges({}, shipment),
      ...filingChanges({}, shipment, office),
      ...expectedChanges([], expected, steps),
    ];
    return { shipment, values, changes };
  });
  await insertImported(db, drafts);
  await recordHistory(
    context,
    drafts.map(({ shipment, changes }) => ({
      shipmentId: shipment.id,
      action: 'shipment_imported',
      changes,
    })),
  );
}

/** Creates the new drafts, and edits the others as a person would. */
export async function applyTargets(
  context: MemberContext,
  targets: readonly ChosenTarget[],
  office: OfficeWithSteps,
): Promise<{ created: number; updated: number }> {
  const fresh: ListValues[] = [];
  const lastImports = new Map<string, ListValues>();
  let updated = 0;
  for (const { shipment, answers, ...effect } of targets) {
    if (!shipment) fresh.push(effect.values);
    if (shipment?.status !== 'draft') continue;
    const { made, imported } = settleChanges(shipment, effect, answers);
    if (!isDeepStrictEqual(imported, shipment.importedValues))
      lastImports.set(shipment.id, imported);
    if (Object.keys(made).length === 0) continue;
    const input = { id: shipment.id, ...editOf(made, office, shipment) };
    await updateShipment({ ...context, input });
    updated++;
  }
  await createDrafts(context, fresh, office);
  await saveImportedValues(context.db, lastImports);
  return { created: fresh.length, updated };
}
