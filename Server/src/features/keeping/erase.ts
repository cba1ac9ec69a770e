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
import { withinShare } from '../../http/transactions';
import { dropJobsAbout } from '../../jobs/jobs';
import { findEnding } from '../history/queries';
import { type HistoryEvent, recordHistory } from '../history/record';
import { lockOrganisation } from '../organisations/queries';
import { lockShipments } from '../shipments/queries';
import { FATES } from './fates';
import { orderPurge, statesOfFiles } from './files';
import { findTraces, shipmentsIn } from './traces';

/** A reply waits so long for the files to go, so that it can mostly say that they have. */
const PATIENCE_MS = 3000;
const LOOK_EVERY_MS = 50;

/**
 * Takes every record of a shipment, or of what its deletion has left, and orders the purge of its files. `db` must be a
 * transaction that has locked the organisation. A repeat only orders the purge again.
 */
export async function erase(
  context: MemberContext,
  shipmentId: string,
  why: Pick<HistoryEvent, 'action' | 'changes'>,
): Promise<void> {
  const { db, user } = context;
  const { orgId } = user;
  const [shipment] = await lockShipments(db, [shipmentId]);
  const ending = shipment ? undefined : await findEnding(context, shipmentId);
  const reference = shipment?.reference ?? ending?.subject;
  if (!reference) throw notFound();
  if (ending && isErasure(ending)) return orderPurge(db, { orgId, shipmentId });
  if (shipment) refuseIf(holdRefusal(shipment));

  const found = await findTraces(db, shipmentId);
  const neighbourIds = shipmentsIn([...found.quotes, ...found.namings]);
  const neighbours = await lockShipments(db, neighbourIds);
  const held = neighbours.find(({ hold }) => hold);
  if (held) {
    throw new ProblemError('on_hold', {
      detail: i18n.t(
        'A photo was moved between this shipment and {reference}, which is on hold. Lift that hold first.',
        { reference: held.reference },
      ),
    });
  }

  const traces = { ...found, orgId, shipmentId, neighbours };
  for (const fate of Object.values(FATES))
    if (typeof fate === 'function') await fate(db, traces);
  await dropJobsAbout(db, orgId, [shipmentId, ...traces.photoIds]);
  await recordHistory(context, [
    {
      ...why,
      shipmentId,
      subject: reference,
      searchText: toSearchText([reference]),
    },
    ...neighbourIds.map(
      id => ({ shipmentId: id, action: 'traces_erased' }) as const,
    ),
  ]);
  await orderPurge(db, { orgId, shipmentId });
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
    ...{ shipmentId, by, byName, at },
    reference: subject ?? '',
    reason: changes.find(({ field }) => field === 'reason')?.to ?? null,
    files: stateOf(shipmentId),
  };
}

export async function eraseShipment(
  context: Context<'eraseShipment'>,
): Promise<Erasure> {
  const { db, user, input } = context;
  await withinShare(user.orgId, () =>
    db.transaction().execute(async trx => {
      await lockOrganisation(trx);
      await erase({ db: trx, user }, input.id, {
        action: 'shipment_erased',
        changes: valueChange(ownField('reason'), null, input.reason),
      });
    }),
  );

  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const erasure = await requireErasure(context, input.id);
    if (erasure.files !== 'removing' || Date.now() > deadline) return erasure;
    await setTimeout(LOOK_EVERY_MS);
  }
}
