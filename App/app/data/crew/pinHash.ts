import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 as randomId } from 'uuid';

import type { PinHash } from './slice';

/** scrypt needs 1 KB of memory for each unit of cost. */
const LEAST_COST = 2 ** 12;
const MOST_COST = 2 ** 16;
const SLOW_ENOUGH_MS = 300;

async function derive(
  pin: string,
  { cost, salt }: Omit<PinHash, 'hex'>,
): Promise<string> {
  // A phone's timers fire once a frame, so pausing more often would spend the time on waiting.
  const options = { N: cost, r: 8, p: 1, asyncTick: 100 };
  return bytesToHex(await scryptAsync(pin, salt, options));
}

/**
 * Doubles scrypt's cost until a hash takes `SLOW_ENOUGH_MS` here. No fixed cost would do, since a phone runs it far
 * slower than a browser.
 */
export async function hashPin(pin: string): Promise<PinHash> {
  const salt = randomId();
  for (let cost = LEAST_COST; ; cost *= 2) {
    const startedAt = Date.now();
    const hex = await derive(pin, { cost, salt });
    if (cost >= MOST_COST || Date.now() - startedAt >= SLOW_ENOUGH_MS)
      return { cost, salt, hex };
  }
}

export async function fitsHash(pin: string, hash: PinHash): Promise<boolean> {
  return (await derive(pin, hash)) === hash.hex;
}
