import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  drawBookingSheet,
  drawCartonLabel,
  drawDoors,
  drawInterior,
  drawSeal,
  photograph,
} from '../pictures';
import { SAMPLE_LIST } from './booking-list';

const numbers = {
  containerNo: 'CSQU3054383',
  bookingNo: 'RTM5183346',
  sealNo: 'SL7306152',
  paint: 'maroon',
} as const;

const SAMPLES: Record<string, () => string | Promise<string>> = {
  doors: () => drawDoors(numbers),
  'doors-stacked-number': () =>
    drawDoors({ ...numbers, layout: 'stacked', view: 'rightDoor' }),
  'doors-wrong-check-digit': () =>
    drawDoors({ containerNo: 'CSQU3054384', paint: 'blue', view: 'upperHalf' }),
  'empty-container': () => drawInterior(numbers),
  'loaded-container': () => drawInterior({ ...numbers, pallets: 10 }),
  'label-split-by-length': () =>
    drawCartonLabel({ content: 'PAL00518204PO-31877' }),
  'label-split-at-commas': () =>
    drawCartonLabel({ content: 'PAL-77,PO-31877,LOT-9' }),
  seal: () => drawSeal(numbers),
  'booking-sheet': () => drawBookingSheet(numbers),
};

/** Fills a folder with the pictures of one more shipment, for trying AI fill and Scan QR, and a list to import. */
export async function writeSamples(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'booking-list.csv'), SAMPLE_LIST);
  for (const [name, draw] of Object.entries(SAMPLES)) {
    const file = path.join(folder, `${name}.jpg`);
    if (!existsSync(file))
      await writeFile(file, await photograph(await draw()));
  }
}
