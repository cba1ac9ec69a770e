import { hash } from 'node:crypto';

/** The SHA-256 of a value's JSON. */
export function fingerprint(value: unknown): string {
  return hash('sha256', JSON.stringify(value));
}
