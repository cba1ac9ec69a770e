import type { Role, Step } from '@stowshot/data';

import type { Member } from './enrol-team';
import { itemIdOf } from './master';
import { demoPhotos } from './photos';
import { DEMO_SHIPMENTS } from './shipments';

/** Gives the history something to tell: a count that was corrected, and a shipment that was entered twice. */
export async function recordMishaps(
  { admin, operator }: Record<Role, Member>,
  steps: Step[],
): Promise<void> {
  const miscounted = DEMO_SHIPMENTS.filter(({ status }) => status === 'draft')
    .flatMap(demoPhotos)
    .findLast(({ tags }) => tags.Packages);
  if (miscounted) {
    const value = String(Number(miscounted.tags.Packages?.[0]) - 2);
    await admin.call('updateTags', {
      id: miscounted.id,
      tags: [{ tagItemId: itemIdOf(steps, 'Packages'), value }],
    });
  }

  const deleted = await admin.call('listDeletedShipments', {});
  if (deleted.items.length > 0) return;
  const { id } = await operator.call('createShipment', {
    reference: 'EX-2052 Melbourne (copy)',
    bookingNo: 'RTM4506211',
  });
  await admin.call('deleteShipment', { id });
}
