import {
  drawDisplay,
  drawDoors,
  drawInterior,
  drawSeal,
  drawTrailer,
} from '../pictures';
import type { DemoShipment } from './shipments';
import type { Subject } from './subject';

const PLATE = 'OT-42-XK';
const PASS: Subject['tags'][string] = ['pass', 'manual'];

/** Every drawn door has the same weights. */
function wholeDoor(shipment: DemoShipment): Subject {
  const sizeType = shipment.master === 'reefer' ? '22R1' : '22G1';
  return {
    step: 'Container doors',
    draw: () => drawDoors({ ...shipment, view: 'rightDoor', sizeType }),
    tags: {
      'Container number': [shipment.containerNo, 'ai'],
      'Size and type': [sizeType, 'ai'],
      'Maximum gross': ['30480', 'ai'],
      Tare: ['2180', 'ai'],
      Payload: ['28300', 'ai'],
    },
  };
}

export function stuffingWithWeights(shipment: DemoShipment): Subject[] {
  return [
    wholeDoor(shipment),
    {
      step: 'Loading',
      draw: () => drawInterior({ ...shipment, pallets: 10 }),
      tags: { Packages: ['80', 'manual'] },
    },
    {
      step: 'Weighing',
      draw: () =>
        drawDisplay({
          ...shipment,
          title: 'WEIGHBRIDGE 2',
          readouts: [['NET KG', '21.640']],
        }),
      tags: { 'Cargo weight': ['21.640', 'manual'] },
    },
    {
      step: 'Seal',
      draw: () => drawSeal(shipment),
      tags: { 'Seal number': [shipment.sealNo, 'ai'] },
    },
  ];
}

/** Ordered at -18 °C and set to +18, which was caught before anything was loaded. */
export function reefer(shipment: DemoShipment): Subject[] {
  return [
    wholeDoor(shipment),
    {
      step: 'Empty container',
      draw: () => drawInterior(shipment),
      tags: { 'Clean, dry and odourless': PASS },
    },
    {
      step: 'Temperature',
      draw: () =>
        drawDisplay({
          ...shipment,
          title: 'REFRIGERATION UNIT',
          readouts: [
            ['SET POINT °C', '+18.0'],
            ['SUPPLY AIR °C', '+17.6'],
          ],
        }),
      tags: {
        'Set point': ['+18.0', 'manual'],
        'Supply air': ['+17.6', 'manual'],
      },
    },
  ];
}

const SIGNATURE =
  'Demo Operator|1000x500;L200,130 190,350;L150,140 290,130 350,220 300,330 160,355;L500,150 420,220 430,340 520,320 550,200 490,150 570,330 620,250 650,330 700,260 740,325 870,270';

/** The last points of both inspections. No scene shows the outer sides or the underside. */
function insideAndSeal(shipment: DemoShipment): Subject[] {
  return [
    {
      step: 'Floor',
      draw: () => drawInterior(shipment),
      tags: { 'Floor condition': PASS },
    },
    {
      step: 'Pests',
      draw: () => drawInterior(shipment),
      tags: { 'Free of pests': PASS },
    },
    {
      step: 'Seal and signature',
      draw: () => drawSeal(shipment),
      tags: {
        'Seal number': [shipment.sealNo, 'ai'],
        'Seal holds': PASS,
        Inspector: [SIGNATURE, 'manual'],
      },
    },
  ];
}

export function inspection(shipment: DemoShipment): Subject[] {
  return [
    {
      step: 'Doors',
      draw: () => drawDoors(shipment),
      tags: {
        'Container number': [shipment.containerNo, 'ai'],
        'Doors condition': PASS,
      },
    },
    ...insideAndSeal(shipment),
  ];
}

export function trailerInspection(shipment: DemoShipment): Subject[] {
  return [
    {
      step: 'Plates',
      draw: () => drawTrailer({ ...shipment, plate: PLATE }),
      tags: { 'Trailer plate': [PLATE, 'manual'] },
    },
    ...insideAndSeal(shipment),
  ];
}
