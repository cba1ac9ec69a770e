import type { Role, Step } from '@stowshot/data';

import type { Member } from './enrol-team';
import { itemIdOf, stepIdOf } from './master';
import { demoPhotos } from './photos';
import type { DemoShipment } from './shipments';

const PHOTO_INTERVAL_MS = 11 * 60_000;

/** Takes a shipment as far as the demo wants it. It carries on from wherever an earlier run stopped. */
export async function recordShipment(
  { admin, operator }: Record<Role, Member>,
  steps: Step[],
  shipment: DemoShipment,
): Promise<void> {
  const { id, reference, bookingNo, begunAt } = shipment;
  const { call } = shipment.seed % 4 === 2 ? admin : operator;
  const { status } = await call('createShipment', { id, reference, bookingNo });

  if (status === 'draft') {
    await Promise.all(
      demoPhotos(shipment).map(async (photo, index) => {
        const takenAt = begunAt.getTime() + index * PHOTO_INTERVAL_MS;
        const tags = Object.entries(photo.tags).map(
          ([label, [value, source]]) => ({
            tagItemId: itemIdOf(steps, label),
            value,
            source,
          }),
        );
        await call('uploadPhoto', {
          id: photo.id,
          shipmentId: id,
          stepId: stepIdOf(steps, photo.step),
          takenAt: new Date(takenAt).toISOString(),
          origin: 'camera',
          tags: JSON.stringify(tags),
          image: new Blob([await photo.take()]),
        });
      }),
    );
    if (shipment.status !== 'draft') await call('submitShipment', { id });
  }
  if (shipment.status === 'closed' && status !== 'closed')
    await admin.call('closeShipment', { id });
}
