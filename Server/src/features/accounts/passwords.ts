import { hash, type Options, verify } from '@node-rs/argon2';

export type PasswordCost = Pick<Options, 'memoryCost' | 'timeCost'>;

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash as with one, so the delay does not tell whether an account exists. */
  matches(password: string, passwordHash: string | undefined): Promise<boolean>;
}

/** Argon2id. Keyboards differ in how they encode accents, so the text is normalised first. */
export function createPasswords(cost?: PasswordCost): Passwords {
  const hashOf = (password: string): Promise<string> =>
    hash(password.normalize('NFKC'), cost);
  return {
    hash: hashOf,
    async matches(password, passwordHash) {
      if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
      await hashOf(password);
      return false;
    },
  };
}
