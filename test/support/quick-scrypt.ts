// Stands in for @noble/hashes/scrypt.js under Vitest. A device raises a PIN's cost until checking it takes 300 ms,
// and the outbox's tests enter hundreds. The browser and phone tests pay the full cost.
import { scryptSync } from 'node:crypto';

/** The cost goes into the salt, so a hash still fits only at the cost at which it was made. */
export const scryptAsync = async (pin: string, salt: string, { N }) =>
  scryptSync(pin, `${salt}/${N}`, 32, { N: 16 });
