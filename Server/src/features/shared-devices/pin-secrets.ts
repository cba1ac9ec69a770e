// There are only a million PINs, so no hash alone could protect one. Everything here also takes AUTH_SECRET, which a
// copy of the database lacks.
import { createHmac, timingSafeEqual } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { newPinSchema, PIN_LENGTH } from '@stowshot/data';

import type { Settings } from '../../settings';

/** It is derived, not stored, so that it can be printed again until its owner has chosen another. */
export function firstPinOf({ AUTH_SECRET }: Settings, version: string): string {
  for (let round = 0; ; round++) {
    const number = createHmac('sha256', AUTH_SECRET)
      // eslint-disable-next-line lingui/no-unlocalized-strings -- only signed
      .update(`first PIN ${version} ${round}`)
      .digest()
      .readUIntBE(0, 6);
    const pin = String(number % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0');
    if (newPinSchema.safeParse(pin).success) return pin;
  }
}

export function hashPin(
  { AUTH_SECRET }: Settings,
  pin: string,
): Promise<string> {
  return hash(pin, { secret: Buffer.from(AUTH_SECRET) });
}

export async function pinMatches(
  settings: Settings,
  stored: { version: string; hash: string | null },
  pin: string,
): Promise<boolean> {
  const secret = Buffer.from(settings.AUTH_SECRET);
  if (stored.hash) return verify(stored.hash, pin, { secret });
  const firstPin = firstPinOf(settings, stored.version);
  return timingSafeEqual(Buffer.from(firstPin), Buffer.from(pin));
}
