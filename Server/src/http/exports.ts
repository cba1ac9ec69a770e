import { once } from 'node:events';

import type { Response } from 'express';

import type { EndpointName } from '@stowshot/data';

import { type Asker, createLane, type Turn } from '../jobs/turns';

/** These are made while they are sent, and each holds megabytes until its last byte is taken. */
export const EXPORTS: EndpointName[] = [
  'exportEvidence',
  'exportShipments',
  'exportWorkbook',
];

const STALL_LIMIT_MS = 60_000;
const lane = createLane({ slots: 16, mostEach: 4, mostWaiting: 16 });

/** Waits for a place among the exports. The response keeps it until it ends, or is cut off for standing still. */
export function takeExportPlace(
  asker: Asker,
  response: Response,
): Promise<void> {
  return new Promise((begin, refuse) => {
    function hold({ signal }: Turn): Promise<unknown> {
      // Piping a file to the response already adds the ten listeners above which Node warns of a leak.
      response.setMaxListeners(response.getMaxListeners() + 1);
      begin();
      return Promise.race([
        once(response.setTimeout(STALL_LIMIT_MS), 'close'),
        once(signal, 'abort'),
      ]);
    }
    lane.take(asker, hold).catch(refuse);
  });
}
