import { randomUUID } from 'node:crypto';

import {
  asTyped,
  correctionsAfter,
  crossedExpected,
  crossedFields,
  expectedAfter,
  expectedChanges,
  expectedRefusal,
  filingChanges,
  followExpected,
  indexItems,
  isFiling,
  newShipment,
  normaliseExpected,
  ownField,
  type ParsedInput,
  ProblemError,
  refuseIf,
  type Shipment,
  type ShipmentAction,
  shipmentChanges,
  shipmentRefusal,
  shipmentSearchText,
  submitRefusal,
  type ValueChange,
  valueChange,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context, MemberContext } from '../../http/handler';
import { keysOfPhoto } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';
import { refuseCrossedShipment } from '../history/crossings';
import { ifChanged, statusEvent } from '../history/events';
import { wasSubmitted } from '../history/queries';
import { recordHistory } from '../history/record';
import { requireMaster } from '../masters/queries';
import { takeSnapshot } from '../masters/snapshot-queries';
import { stepsOfMasters } from '../masters/step-queries';
import { stepsInUse } from '../masters/steps';
import {
  fileLocked,
  holdChoices,
  requireChoices,
  revokeFormerCustomersLinks,
  startingFiling,
} from './filing';
import {
  clearLateMarks,
  eraseShipment,
  haveAllArrived,
  insertShipment,
  lockShipment,
  requireShipment,
  saveShipment,
} from './queries';

/** A request to create or edit. Only one that comes by a job number gives the shipment that number. */
type Writing<Name extends 'createShipment' | 'updateShipment'> =
  MemberContext & {
    input: ParsedInput<Name> & { jobNo?: string };
  };

export async function lockFor(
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
}: Writing<'createShipment'>): Promise<Shipment> {
  const identity = {
    id: input.id ?? randomUUID(),
    orgId: user.orgId,
    masterId: (await requireMaster(db, input.masterId)).id,
    createdBy: user.id,
    creationSentBy: user.sentBy?.id ?? null,
    createdAt: new Date().toISOString(),
    creationDoneAt: user.doneAt ?? null,
  };
  const steps = input.expected?.length
    ? await stepsOfMasters(db, [identity.masterId])
    : [];
  const items = indexItems(steps);
  const expected = normaliseExpected(input.expected ?? [], items);
  const start = await startingFiling({ db, user }, input);
  const shipment = {
    ...newShipment(identity, { ...input, ...start.filing, expected }),
    ...followExpected({}, expected, items),
  };
  if (await insertShipment(db, shipment)) {
    // Checked only for a new shipment, so that a repeated request succeeds although the master has changed since.
    refuseIf(expectedRefusal([], expected, items));
    const changes = [
      ...shipmentChanges({}, input),
      ...start.changes,
      ...expectedChanges([], expected, steps),
    ];
    await recordHistory({ db, user }, [
      { shipmentId: identity.id, action: 'shipment_created', changes },
      ...start.leftOut.map(action => ({ shipmentId: identity.id, action })),
    ]);
  }
  return requireShipment(db, identity.id);
}

async function masterChange(
  db: OrgDatabase,
  shipment: Shipment,
  masterId: string | undefined,
): Promise<ValueChange[]> {
  if (!masterId) return [];
  const before = await requireMaster(db, shipment.masterId);
  const after = await requireMaster(db, masterId);
  return valueChange(ownField('masterId'), before.name, after.name);
}

export async function updateShipment(
  context: Writing<'updateShipment'>,
): Promise<Shipment> {
  const { id, was, mismatched, ...sent } = context.input;
  const { expected: sentExpected, ...fields } = sent;
  const before = await lockShipment(context.db, id);
  if (isFiling(context.user, before, sent)) {
    await refuseCrossedShipment(
      context,
      id,
      crossedFields(before, was, fields),
    );
    await fileLocked(context, [before], fields);
    return requireShipment(context.db, id);
  }

  refuseIf(shipmentRefusal(context.user, 'edit', before));
  const { masterId = before.masterId } = fields;
  const isExpecting = before.expected.length > 0 || !!sentExpected?.length;
  const steps = isExpecting
    ? await stepsOfMasters(context.db, [before.masterId, masterId])
    : [];
  const items = indexItems(steps.filter(step => step.masterId === masterId));
  await refuseCrossedShipment(context, id, [
    ...crossedFields(before, was, fields),
    ...crossedExpected(before, sent, was?.expected, items),
  ]);
  const ofMaster = await masterChange(context.db, before, fields.masterId);
  const choices = await requireChoices(context.db, [before], fields);
  const expected = expectedAfter(before, sent, was?.expected, items);
  refuseIf(
    expectedRefusal(
      masterId === before.masterId ? before.expected : [],
      expected,
      items,
    ),
  );

  const edit = { ...fields, expected };
  const after = await saveShipment(context.db, before, {
    ...asTyped(before, edit),
    ...followExpected(before, expected, items),
    corrections: correctionsAfter(
      before,
      edit,
      {
        by: context.user.id,
        at: new Date().toISOString(),
        doneAt: context.user.doneAt ?? null,
      },
      mismatched,
      steps,
    ),
  });
  const changes = [
    ...shipmentChanges(before, after),
    ...filingChanges(before, after, choices),
    ...ofMaster,
    ...expectedChanges(before.expected, expected, steps),
  ];
  await recordHistory(
    context,
    ifChanged({ shipmentId: id, action: 'shipment_edited', changes }),
  );
  await revokeFormerCustomersLinks(context, [before], after);
  return after;
}

/** The files go by a job that commits with the deletion, so a crash cannot leave them behind. */
export async function deleteShipment(
  context: Context<'deleteShipment'>,
): Promise<void> {
  const shipment = await lockFor('delete', context);
  const { id, reference, photoCount, submittedAt } = shipment;
  if (
    context.input.unlessSubmitted &&
    (await wasSubmitted(context.db, id, submittedAt))
  )
    throw new ProblemError('changed_meanwhile');
  const choices = await holdChoices(context.db, [shipment]);
  const { photoPaths, reportPaths } = await eraseShipment(context.db, id);
  await recordHistory(context, [
    {
      shipmentId: id,
      action: 'shipment_deleted',
      subject: reference,
      changes: [
        ...shipmentChanges(shipment, { reference }),
        ...filingChanges(shipment, { customerId: null, siteId: null }, choices),
        ...valueChange(ownField('photoCount'), String(photoCount), null),
      ],
      searchText: shipmentSearchText(shipment),
      shipment,
    },
  ]);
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
  const steps = await stepsInUse(db, shipment.masterId);
  refuseIf(submitRefusal(steps, shipment));

  const submitted = await saveShipment(db, shipment, {
    status: 'submitted',
    stepSnapshotId: await takeSnapshot(db, steps),
    submittedBy: user.id,
    submissionSentBy: user.sentBy?.id ?? null,
    submittedAt: new Date().toISOString(),
    submissionDoneAt: user.doneAt ?? null,
  });
  await recordHistory(context, [statusEvent(shipment, 'submitted')]);
  return submitted;
}

export async function reopenShipment(
  context: Context<'reopenShipment'>,
): Promise<Shipment> {
  const shipment = await lockFor('reopen', context);
  // The next submission covers, and freezes, the photos that came after this one.
  await clearLateMarks(context.db, shipment.id);
  const reopened = await saveShipment(context.db, shipment, {
    status: 'draft',
    stepSnapshotId: null,
    submittedBy: null,
    submissionSentBy: null,
    submittedAt: null,
    submissionDoneAt: null,
  });
  await recordHistory(context, [statusEvent(shipment, 'draft')]);
  return reopened;
}
