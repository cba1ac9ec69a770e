import {
  READY_MADE_MASTERS,
  type ReadyMadeKey,
  type Role,
} from '@stowshot/data';

import { filingOf } from './customers';
import type { Member } from './enrol-team';
import { itemIdOf, stepIdOf } from './master';
import { demoPhotos } from './photos';
import { demoId, type DemoShipment } from './shipments';

const PHOTO_INTERVAL_MS = 11 * 60_000;

/** Adds a ready-made master, once. The one that the organisation began with need not be named. */
async function masterIdOf(
  { call }: Member,
  readyMade: ReadyMadeKey,
): Promise<string | undefined> {
  if (readyMade === 'stuffing') return undefined;
  const name = READY_MADE_MASTERS[readyMade].name();
  return (await call('createMaster', { id: demoId(name), name, readyMade })).id;
}

function dueAfter(begunAt: Date): string {
  const due = new Date(begunAt);
  due.setHours(due.getHours() + 8, 0, 0, 0);
  return due.toISOString();
}

/** Takes a shipment as far as the demo wants it. It carries on from wherever an earlier run stopped. */
export async function recordShipment(
  { admin, operator }: Record<Role, Member>,
  shipment: DemoShipment,
): Promise<void> {
  const { id, reference, bookingNo, begunAt } = shipment;
  const { call } = shipment.seed % 4 === 2 ? admin : operator;
  const masterId = await masterIdOf(admin, shipment.master);
  const { items: steps } = await call('listSteps', { masterId });
  const { status } = await call('createShipment', {
    id,
    masterId,
    reference,
    ...filingOf(shipment),
    dueAt: dueAfter(begunAt),
    bookingNo,
    sealNo: shipment.expectedSealNo,
    expected: Object.entries(shipment.expected).map(([label, value]) => ({
      tagItemId: itemIdOf(steps, label),
      value,
    })),
  });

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
        const { rejectedTags } = await call('uploadPhoto', {
          id: photo.id,
          shipmentId: id,
          stepId: stepIdOf(steps, photo.step),
          takenAt: new Date(takenAt).toISOString(),
          origin: 'camera',
          tags: JSON.stringify(tags),
          image: new Blob([await photo.take()]),
        });
        if (rejectedTags[0]) throw new Error(rejectedTags[0].reason);
        const { damage, drawing } = photo;
        if (damage) await call('markDamage', { id: photo.id, ...damage });
        if (drawing) await call('setDrawing', { id: photo.id, drawing });
      }),
    );
    if (shipment.status !== 'draft') await call('submitShipment', { id });
  }
  if (shipment.status === 'closed' && status !== 'closed')
    await admin.call('closeShipment', { id });
}
