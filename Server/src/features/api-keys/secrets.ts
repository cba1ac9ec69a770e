import { hash, randomBytes } from 'node:crypto';

/** Tells a key from an access token, and lets a scanner of secrets find one that has leaked. */
const PREFIX = 'stowshot_';

export function newKey(): string {
  return PREFIX + randomBytes(24).toString('hex');
}

export function looksLikeKey(bearer: string): boolean {
  return bearer.startsWith(PREFIX);
}

/** A key is too random to be guessed, so a fast hash keeps it as safe as a slow one would. */
export function hashOfKey(key: string): string {
  return hash('sha256', key);
}
