import { setTimeout } from 'node:timers/promises';

import {
  type Erasure,
  holdRefusal,
  i18n,
  isErasure,
  ownField,
  ProblemError,
  refuseIf,
  toSearchText,
  valueChange,
} from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { Context, MemberContext } from '../../http/handler';
import { transact } from '../../http/transactions';
import { dropJobsAbout } from '../../jobs/jobs';
import { findEnding } from '../history/queries';
import { type HistoryEvent, recordHistory } from '../history/record';
import { lockOrganisation } from '../organisations/queries';
import { lockShipments } from '../shipments/queries';
import { FATES } from './fates';
import { orderPurge, statesOfFiles } from './files';
import { findTraces, shipmentsIn, type Traces } from './traces';

/** A reply waits so long for the files to go, so that it can mostly say that they have. */
const PATIENCE_MS = 3000;
const LOOK_EVERY_MS = 50;

/**
 * Takes these traces, records why, and orders the purge of the files. `db` must be a transaction that has locked the
 * organisation, the shipment and its neighbours.
 */
export async function eraseTraces(
  context: MemberContext,
  traces: Traces,
  entry: Pick<HistoryEvent, 'action' | 'changes'> & { subject: string },
): Promise<void> {
  const { db } = context;
  const { orgId, shipmentId, photoIds, quotes, namings } = traces;
  for (const fate of Object.values(FATES))
    if (typeof fate === 'function') await fate(db, traces);
  await dropJobsAbout(db, orgId, [shipmentId, ...photoIds]);
  await recordHistory(context, [
    { ...entry, shipmentId, searchText: toSearchText([entry.subject]) },
    ...shipmentsIn([...quotes, ...namings]).map(
      id => ({ shipmentId: id, action: 'traces_erased' }) as const,
    ),
  ]);
  await orderPurge(db, { orgId, shipmentId });
}

/** Erases a shipment, or what its deletion has left, wherever it has left traces. A repeat only orders the purge again. */
async function erase(
  context: MemberContext,
  { id: shipmentId, reason }: Context<'eraseShipment'>['input'],
): Promise<void> {
  const { db } = context;
  const { id: orgId } = await lockOrganisation(db);
  const [shipment] = await lockShipments(db, [shipmentId]);
  const ending = shipment ? undefined : await findEnding(context, shipmentId);
  const reference = shipment?.reference ?? ending?.subject;
  if (!reference) throw notFound();
  if (ending && isErasure(ending)) return orderPurge(db, { orgId, shipmentId });
  if (shipment) refuseIf(holdRefusal(shipment));

  const found = await findTraces(db, shipmentId);
  const neighbours = await lockShipments(
    db,
    shipmentsIn([...found.quotes, ...found.namings]),
  );
  const held = neighbours.find(({ hold }) => hold);
  if (held) {
    throw new ProblemError('on_hold', {
      detail: i18n.t(
        'A photo was moved between this shipment and {reference}, which is on hold. Lift that hold first.',
        { reference: held.reference },
      ),
    });
  }

  await eraseTraces(
    context,
    { ...found, orgId, neighbours },
    {
      action: 'shipment_erased',
      subject: reference,
      changes: valueChange(ownField('reason'), null, reason),
    },
  );
}

export async function requireErasure(
  context: MemberContext,
  shipmentId: string,
): Promise<Erasure> {
  const entry = await findEnding(context, shipmentId);
  if (!entry || !isErasure(entry)) throw notFound();
  const { subject, by, byName, at, changes } = entry;
  const stateOf = await statesOfFiles(context.db, [shipmentId]);
  return {
    shipmentId,
    by,
    byName,
    at,
    reference: subject ?? '',
    reason: changes.find(({ field }) => field === 'reason')?.to ?? null,
    files: stateOf(shipmentId),
  };
}

export async function eraseShipment(
  context: Context<'eraseShipment'>,
): Promise<Erasure> {
  const { user, input } = context;
  await transact(context, db => erase({ db, user }, input));

  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const erasure = await requireErasure(context, input.id);
    if (erasure.files !== 'removing' || Date.now() > deadline) return erasure;
    await setTimeout(LOOK_EVERY_MS);
  }
}
