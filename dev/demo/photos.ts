import type { TagSource } from '@stowshot/data';

import {
  drawBookingSheet,
  drawCartonLabel,
  drawDoors,
  drawInterior,
  drawSeal,
  photograph,
} from '../pictures';
import { demoId, type DemoShipment } from './shipments';

interface Subject {
  /** A step of the stuffing master, by name. */
  step: string;
  draw: () => string | Promise<string>;
  /** By the item's label. */
  tags: Record<string, [value: string, source: TagSource]>;
}

export interface DemoPhoto extends Omit<Subject, 'draw'> {
  id: string;
  take: () => Promise<Buffer<ArrayBuffer>>;
}

function fullRecord(shipment: DemoShipment): Subject[] {
  const { seed, containerNo, bookingNo, sealNo } = shipment;
  const [palletId, order] = [
    `PAL00${412_877 + seed * 29}`,
    `PO-${20_931 + seed * 7}`,
  ];
  const loading = (pallets: number): Subject => ({
    step: 'Loading',
    draw: () =>
      drawInterior({ ...shipment, pallets, seed: seed * 100 + pallets }),
    tags: {
      Packages: [
        String(pallets * (shipment.cargo === 'drums' ? 8 : 36)),
        'manual',
      ],
    },
  });
  return [
    {
      step: 'Container doors',
      draw: () =>
        drawDoors({
          ...shipment,
          layout: seed % 5 ? 'oneLine' : 'twoLines',
          view: seed % 4 === 3 ? 'rightDoor' : 'whole',
        }),
      tags: { 'Container number': [containerNo, 'ai'] },
    },
    {
      step: 'Empty container',
      draw: () => drawInterior(shipment),
      tags: {
        Condition: [
          seed % 3 ? 'Clean and dry' : 'Dry, scuffs on left wall',
          'manual',
        ],
      },
    },
    loading(5 + (seed % 2)),
    {
      step: 'Loading',
      draw: () => drawCartonLabel({ ...shipment, content: palletId + order }),
      tags: { 'Pallet ID': [palletId, 'qr'], 'Order number': [order, 'qr'] },
    },
    loading(8 + (seed % 2)),
    loading(10),
    {
      step: 'Seal',
      draw: () => drawSeal(shipment),
      tags: { 'Seal number': [sealNo, 'ai'] },
    },
    {
      step: 'Paperwork',
      draw: () => drawBookingSheet(shipment),
      tags: { 'Booking number': [bookingNo, 'ai'] },
    },
  ];
}

/** A shipment's photos in the order they were taken. Each comes out the same every time. */
export function demoPhotos(shipment: DemoShipment): DemoPhoto[] {
  return fullRecord(shipment)
    .slice(0, shipment.photoCount)
    .map(({ draw, ...subject }, index) => ({
      ...subject,
      id: demoId(`${shipment.id}/${index}`),
      take: async () =>
        photograph(await draw(), {
          seed: shipment.seed * 10 + index,
          size: 1280,
        }),
    }));
}
