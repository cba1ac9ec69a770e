import { ProblemError, type Reply, shipmentRefusal } from '@stowshot/data';

import type { Context } from '../../http/handler';
import { statusEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { findShipments, lockShipments, markClosed } from './queries';

/** All or none. One that a colleague has closed meanwhile is left as it is. */
export async function closeShipments(
  context: Context<'closeShipments'>,
): Promise<Reply<'closeShipments'>> {
  const { db, user, input } = context;
  const shipments = await lockShipments(db, input.ids);
  if (shipments.length < new Set(input.ids).size)
    throw new ProblemError('not_found');

  const open = shipments.filter(({ status }) => status !== 'closed');
  for (const shipment of open) {
    const refusal = shipmentRefusal(user, 'close', shipment);
    if (refusal) {
      throw new ProblemError(refusal.code, {
        detail: `${shipment.reference} is not submitted, so nothing was closed`,
      });
    }
  }
  await markClosed(
    db,
    open.map(({ id }) => id),
  );
  await recordHistory(
    context,
    open.map(shipment => statusEvent(shipment, 'closed')),
  );
  return { items: await findShipments(db, input.ids) };
}
