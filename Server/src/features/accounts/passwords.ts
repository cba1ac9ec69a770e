import { hash, verify } from '@node-rs/argon2';

/** Argon2id. Keyboards differ in how they encode accents, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a hash as with one, so the delay does not tell whether an account exists. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
