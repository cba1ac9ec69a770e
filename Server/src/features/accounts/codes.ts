import { randomBytes } from 'node:crypto';

import type { Insertable, Selectable } from 'kysely';

import { ProblemError } from '@stowshot/data';

import type { Database } from '../../db/database';
import { NOW } from '../../db/rows';
import type { CodePurpose, Tables } from '../../db/tables';
import { fingerprint } from '../../utils/fingerprint';

export type MailedCode = Selectable<Tables['mailedCodes']>;

const invalidCode = (): ProblemError => new ProblemError('invalid_code');

// Hexadecimal is selected whole by a double tap, and a keyboard's capitals do it no harm.
const hashOf = (code: string): string => fingerprint(code.toLowerCase());

/** Makes a code of 128 random bits, and stores only its hash. */
export async function issueCode(
  db: Database,
  details: Omit<Insertable<Tables['mailedCodes']>, 'hash'>,
): Promise<string> {
  const code = randomBytes(16).toString('hex');
  await db
    .insertInto('mailedCodes')
    .values({ ...details, hash: hashOf(code) })
    .execute();
  return code;
}

export function findCode(
  db: Database,
  code: string,
  purposes: CodePurpose[],
): Promise<MailedCode | undefined> {
  return db
    .selectFrom('mailedCodes')
    .selectAll()
    .where('hash', '=', hashOf(code))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
}

export async function requireCode(
  db: Database,
  code: string,
  purposes: CodePurpose[],
): Promise<MailedCode> {
  const found = await findCode(db, code, purposes);
  if (!found) throw invalidCode();
  return found;
}

/** Deletes the code, and throws if it has gone, so of two requests with one code only one succeeds. */
export async function useUpCode(
  trx: Database,
  { hash }: MailedCode,
): Promise<void> {
  await trx
    .deleteFrom('mailedCodes')
    .where('hash', '=', hash)
    .returning('hash')
    .executeTakeFirstOrThrow(invalidCode);
}

export async function revokeCodes(
  db: Database,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await db
    .deleteFrom('mailedCodes')
    .where('purpose', '=', purpose)
    .where('email', '=', email)
    .execute();
}
