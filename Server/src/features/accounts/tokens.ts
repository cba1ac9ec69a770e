import { subtle } from 'node:crypto';

import { decodeJwt, jwtVerify, SignJWT } from 'jose';

import { idSchema } from '@stowshot/data';

/** A token only points at a session. Whether that still lives, and what its user may do, is read on every request. */
export type Claims = { sessionId: string; generation: number };
export type TokenKind = 'access' | 'refresh';

export interface Tokens {
  sign(kind: TokenKind, claims: Claims): Promise<string>;
  /** Null for anything but a live token of that kind from this server. */
  read(kind: TokenKind, token: string | undefined): Promise<Claims | null>;
}

/** The session that a token names, whether or not its signature is whole. It proves nothing. */
export function sessionNamedBy(token: string): string | null {
  try {
    return idSchema.parse(decodeJwt(token).sessionId);
  } catch {
    return null;
  }
}

export function createTokens(secret: string): Tokens {
  // In any other form, jose would import it anew for each request.
  const key = subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    async sign(kind, claims) {
      const token = new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(kind);
      if (kind === 'access') token.setExpirationTime('1h');
      return token.sign(await key);
    },
    read: async (kind, token = '') =>
      jwtVerify<Claims>(token, await key, {
        audience: kind,
        algorithms: ['HS256'],
      }).then(
        ({ payload }) => payload,
        () => null,
      ),
  };
}
