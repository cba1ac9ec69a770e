import {
  drawBookingSheet,
  drawCartonLabel,
  drawDoors,
  drawInterior,
  drawSeal,
  photograph,
} from '../pictures';
import {
  inspection,
  reefer,
  stuffingWithWeights,
  trailerInspection,
} from './further-jobs';
import { demoId, type DemoShipment } from './shipments';
import type { Subject } from './subject';

export interface DemoPhoto extends Omit<Subject, 'draw'> {
  id: string;
  take: () => Promise<Buffer<ArrayBuffer>>;
}

function stuffing(shipment: DemoShipment): Subject[] {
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
      tags: {
        'Pallet ID': [palletId, 'qr'],
        // The others are left for search to find in the print.
        ...(seed % 2 === 0 && { 'Order number': [order, 'qr'] }),
      },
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

/** A container that arrived with a leaking roof. */
function unstuffing(shipment: DemoShipment): Subject[] {
  const { seed, containerNo, sealNo } = shipment;
  const holding = (pallets: number) => () =>
    drawInterior({
      ...shipment,
      pallets,
      leaking: true,
      seed: seed * 100 + pallets,
    });
  return [
    {
      step: 'Arrival',
      draw: () => drawDoors(shipment),
      tags: { 'Container number': [containerNo, 'ai'] },
    },
    {
      step: 'Seal before cutting',
      draw: () => drawSeal(shipment),
      tags: {
        'Seal number': [sealNo, 'ai'],
        'Seal intact': ['pass', 'manual'],
      },
    },
    {
      step: 'Doors opened',
      draw: holding(10),
      tags: { 'Load dry and in place': ['fail', 'manual'] },
    },
    {
      step: 'Unloading',
      draw: holding(6),
      tags: { Packages: ['144', 'manual'] },
      damage: {
        type: 'wet',
        count: 30,
        note: 'Top two layers soaked on every right-hand pallet',
      },
      drawing: '1000x750;R485,160 795,370;A330,70 490,190',
    },
    {
      step: 'Unloading',
      draw: holding(1),
      tags: { Packages: ['324', 'manual'] },
    },
    {
      step: 'Emptied container',
      draw: holding(0),
      tags: { 'Left clean': ['pass', 'manual'] },
    },
  ];
}

const FULL_RECORDS = {
  stuffing,
  stuffingWithWeights,
  reefer,
  unstuffing,
  inspection,
  trailerInspection,
};

/** A shipment's photos in the order they were taken. Each comes out the same every time. */
export function demoPhotos(shipment: DemoShipment): DemoPhoto[] {
  return FULL_RECORDS[shipment.master](shipment)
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
