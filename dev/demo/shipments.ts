import { v5 as nameToId } from 'uuid';

import {
  containerCheckDigit,
  type ReadyMadeKey,
  type ShipmentStatus,
} from '@stowshot/data';

import type { Cargo, Paint } from '../pictures';

export interface DemoShipment {
  id: string;
  seed: number;
  reference: string;
  status: ShipmentStatus;
  master: ReadyMadeKey;
  /** When its first photo was taken. */
  begunAt: Date;
  /** How many of a full record's photos it has. */
  photoCount: number;
  containerNo: string;
  bookingNo: string;
  sealNo: string;
  /** The seal that the office has typed, where that is not the one on the door. */
  expectedSealNo: string | null;
  /** What the order says of other tags, by their labels. */
  expected: Record<string, string>;
  destination: string;
  goods: string;
  cargo: Cargo;
  paint: Paint;
}

export function demoId(name: string): string {
  return nameToId(`demo/${name}`, nameToId.URL);
}

function withCheckDigit(firstTen: string): string {
  return firstTen + containerCheckDigit(firstTen);
}

const ROWS: [
  ShipmentStatus,
  hoursAgo: number,
  photoCount: number,
  destination: string,
  goods: string,
  Cargo,
  Paint,
  master?: ReadyMadeKey,
][] = [
  ['closed', 338.4, 8, 'Singapore', 'Machine parts', 'brownCartons', 'green'],
  ['closed', 267.7, 7, 'Santos', 'Lubricants', 'drums', 'maroon'],
  ['closed', 171.2, 7, 'Durban', 'Milk powder', 'whiteCartons', 'grey'],
  ['submitted', 98.9, 7, 'Yokohama', 'Flower bulbs', 'largeCartons', 'yellow'],
  ['submitted', 51.3, 8, 'Houston', 'Coatings', 'drums', 'teal'],
  ['draft', 29.6, 2, 'Mombasa', 'Water pumps', 'largeCartons', 'grey'],
  ['submitted', 26.1, 8, 'Busan', 'Cocoa powder', 'brownCartons', 'blue'],
  ['draft', 8, 0, 'Auckland', 'Bicycles', 'largeCartons', 'teal'],
  ['draft', 6.3, 1, 'Veracruz', 'Seed trays', 'whiteCartons', 'green'],
  ['submitted', 4.8, 7, 'Halifax', 'Lighting', 'whiteCartons', 'orange'],
  ['draft', 2.6, 8, 'Jebel Ali', 'Bearings', 'largeCartons', 'maroon'],
  ['draft', 1.2, 6, 'Melbourne', 'Coffee', 'brownCartons', 'blue'],
  ['submitted', 5.6, 6, 'Colombo', 'Tea', 'brownCartons', 'grey', 'unstuffing'],
  ['draft', 9.4, 4, 'Oakland', 'Cheese', 'whiteCartons', 'teal', 'inspection'],
  ['submitted', 75, 4, 'Tema', 'Resin', 'drums', 'blue', 'stuffingWithWeights'],
  ['draft', 3.4, 3, 'Bergen', 'Frozen peas', 'whiteCartons', 'grey', 'reefer'],
  ['draft', 7.1, 4, 'Lyon', 'Paint', 'drums', 'grey', 'trailerInspection'],
];
const OWNER_CODES = ['DEMU', 'STWU', 'TSTU'];

export const DEMO_SHIPMENTS = ROWS.map(
  (
    [
      status,
      hoursAgo,
      photoCount,
      destination,
      goods,
      cargo,
      paint,
      master = 'stuffing',
    ],
    index,
  ): DemoShipment => ({
    id: demoId(destination),
    seed: index + 1,
    reference: `${master === 'unstuffing' ? 'IM' : 'EX'}-${2041 + index} ${destination}`,
    status,
    master,
    begunAt: new Date(Date.now() - hoursAgo * 3_600_000),
    photoCount,
    containerNo: withCheckDigit(
      `${OWNER_CODES[index % OWNER_CODES.length]}${100_000 + ((114_863 + index * 58_417) % 900_000)}`,
    ),
    bookingNo: `RTM${4_471_902 + index * 3_119}`,
    sealNo: `SL${4_820_917 + index * 13}`,
    expectedSealNo: master === 'unstuffing' ? 'SL4817706' : null,
    expected: master === 'reefer' ? { 'Set point': '-18' } : {},
    destination,
    goods,
    cargo,
    paint,
  }),
);
