import { randomUUID } from 'node:crypto';

import { ProblemError } from '@stowshot/data';

import type { Context } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import { recordHistory } from '../history/record';
import { lockShipment } from '../shipments/queries';
import { findLink, insertLink, markRevoked, type StoredLink } from './queries';
import { newSelector } from './tokens';

/** A link changes nothing of its shipment, so a closed one can have it too. */
export async function createLink(
  context: Context<'createLink'>,
): Promise<StoredLink> {
  const { db, user, input } = context;
  const { id = randomUUID(), shipmentId, email = null } = input;
  await lockShipment(db, shipmentId);

  const repeated = await findLink(db, id);
  if (repeated) {
    // Its token would show the recipient another shipment than the sender meant.
    if (repeated.shipmentId !== shipmentId) throw new ProblemError('id_taken');
    if (repeated.revokedAt) throw new ProblemError('already_deleted');
    return repeated;
  }

  const link = await insertLink(
    db,
    { id, shipmentId, email, selector: newSelector(), createdBy: user.id },
    input.expiresInDays,
  );
  await recordHistory(context, [
    { shipmentId, action: 'link_created', subject: email },
  ]);
  if (email) await addJob(db, 'mailLink', { orgId: user.orgId, linkId: id });
  return link;
}

export async function revokeLink(
  context: Context<'revokeLink'>,
): Promise<void> {
  const { shipmentId, email } = await markRevoked(context.db, context.input.id);
  await recordHistory(context, [
    { shipmentId, action: 'link_revoked', subject: email },
  ]);
}
