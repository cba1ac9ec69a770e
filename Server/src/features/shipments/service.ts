import { randomUUID } from 'node:crypto';

import {
  currentSteps,
  newShipment,
  ProblemError,
  refuseIf,
  type Shipment,
  type ShipmentAction,
  shipmentRefusal,
  submitRefusal,
} from '@stowshot/data';

import type { Context, MemberContext } from '../../http/handler';
import { keysOfPhoto } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';
import { clearLateMarks, haveAllArrived } from '../photos/queries';
import { allSteps, takeSnapshot } from '../steps/queries';
import {
  eraseShipment,
  insertShipment,
  lockShipment,
  requireShipment,
  saveShipment,
} from './queries';
import { requireMaster } from '../masters/queries';

async function lockFor(
  action: ShipmentAction,
  { db, user, input }: MemberContext & { input: { id: string } },
): Promise<Shipment> {
  const shipment = await lockShipment(db, input.id);
  refuseIf(shipmentRefusal(user, action, shipment));
  return shipment;
}

export async function createShipment({
  db,
  user,
  input,
}: Context<'createShipment'>): Promise<Shipment> {
  const identity = {
    id: input.id ?? randomUUID(),
    orgId: user.orgId,
    masterId: (await requireMaster(db, input.masterId)).id,
    createdBy: user.id,
    createdAt: new Date().toISOString(),
  };
  await insertShipment(db, newShipment(identity, input));
  return requireShipment(db, identity.id);
}

export async function updateShipment(
  context: Context<'updateShipment'>,
): Promise<Shipment> {
  const { id, ...changes } = context.input;
  if (changes.masterId) await requireMaster(context.db, changes.masterId);
  return saveShipment(context.db, await lockFor('edit', context), changes);
}

/** The files go by a job that commits with the deletion, so a crash cannot leave them behind. */
export async function deleteShipment(
  context: Context<'deleteShipment'>,
): Promise<void> {
  const { id } = await lockFor('delete', context);
  const { photoPaths, reportPaths } = await eraseShipment(context.db, id);
  await addJob(context.db, 'removeFiles', {
    keys: [...photoPaths.flatMap(keysOfPhoto), ...reportPaths],
  });
}

export async function submitShipment(
  context: Context<'submitShipment'>,
): Promise<Shipment> {
  const { db, user, input } = context;
  const shipment = await lockFor('submit', context);
  if (!(await haveAllArrived(db, input.photoIds)))
    throw new ProblemError('photos_due');
  const steps = currentSteps(await allSteps(db), shipment.masterId);
  refuseIf(submitRefusal(steps, shipment));

  return saveShipment(db, shipment, {
    status: 'submitted',
    stepSnapshotId: await takeSnapshot(db, steps),
    submittedBy: user.id,
    submittedAt: new Date().toISOString(),
  });
}

export async function closeShipment(
  context: Context<'closeShipment'>,
): Promise<Shipment> {
  return saveShipment(context.db, await lockFor('close', context), {
    status: 'closed',
    closedAt: new Date().toISOString(),
  });
}

export async function reopenShipment(
  context: Context<'reopenShipment'>,
): Promise<Shipment> {
  const shipment = await lockFor('reopen', context);
  // The next submission covers, and freezes, the photos that came after this one.
  await clearLateMarks(context.db, shipment.id);
  return saveShipment(context.db, shipment, {
    status: 'draft',
    stepSnapshotId: null,
    submittedBy: null,
    submittedAt: null,
  });
}
