import type { Shipment } from '@stowshot/data';

import { NEXT_REVISION } from '../../db/rows';
import type { Context } from '../../http/handler';
import { recordHistory } from '../history/record';
import { COLUMNS } from '../shipments/queries';
import { lockFor } from '../shipments/service';

/** A repeat changes nothing. `updatedAt` stays, and with it the shipment's place in every list. */
export async function setHold(
  context: Context<'holdShipment'>,
  isWanted: boolean,
): Promise<Shipment> {
  const { db, user } = context;
  const shipment = await lockFor('hold', context);
  if (!!shipment.hold === isWanted) return shipment;

  const saved = await db
    .updateTable('shipments')
    .set(eb => ({
      hold: isWanted ? { by: user.id, at: new Date().toISOString() } : null,
      revision: NEXT_REVISION,
      holdRevisions: eb('holdRevisions', '+', 1),
    }))
    .where('id', '=', shipment.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await recordHistory(context, [
    { shipmentId: shipment.id, action: isWanted ? 'hold_set' : 'hold_lifted' },
  ]);
  return saved;
}
