import {
  i18n,
  ProblemError,
  type Reply,
  type Shipment,
  shipmentRefusal,
} from '@stowshot/data';

import type { Context, MemberContext } from '../../http/handler';
import { statusEvent } from '../history/events';
import { recordHistory } from '../history/record';
import {
  findShipments,
  lockEvery,
  markClosed,
  requireShipment,
} from './queries';
import { lockFor } from './service';

async function close(
  context: MemberContext,
  locked: readonly Shipment[],
): Promise<void> {
  await markClosed(
    context.db,
    locked.map(({ id }) => id),
  );
  await recordHistory(
    context,
    locked.map(shipment => statusEvent(shipment, 'closed')),
  );
}

export async function closeShipment(
  context: Context<'closeShipment'>,
): Promise<Shipment> {
  await close(context, [await lockFor('close', context)]);
  return requireShipment(context.db, context.input.id);
}

/** All or none. One that a colleague has closed meanwhile is left as it is. */
export async function closeShipments(
  context: Context<'closeShipments'>,
): Promise<Reply<'closeShipments'>> {
  const { db, user, input } = context;
  const shipments = await lockEvery(db, input.ids);
  const open = shipments.filter(({ status }) => status !== 'closed');
  for (const shipment of open) {
    const refusal = shipmentRefusal(user, 'close', shipment);
    if (refusal) {
      throw new ProblemError(refusal.code, {
        detail: i18n.t('{reference} is not submitted, so nothing was closed', {
          reference: shipment.reference,
        }),
      });
    }
  }
  await close(context, open);
  return { items: await findShipments(db, input.ids) };
}
