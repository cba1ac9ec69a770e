import type { Request } from 'express';

import { type Endpoint, ProblemError, type User } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Caller } from '../../http/handler';
import { readSessionCookie } from './cookie';
import { resumeSession } from './sessions';
import type { Tokens } from './tokens';

function readBearer(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

function resumeByEither(
  db: Database,
  tokens: Tokens,
  request: Request,
): Promise<Caller> {
  const bearer = readBearer(request);
  return bearer
    ? resumeSession(db, tokens, 'access', bearer)
    : resumeSession(db, tokens, 'refresh', readSessionCookie(request));
}

/** The cookie counts only for downloads, so no other site can make a browser change anything. */
export function identify(
  db: Database,
  tokens: Tokens,
  request: Request,
  endpoint: Endpoint,
): Promise<Caller> {
  return endpoint.fileType
    ? resumeByEither(db, tokens, request)
    : resumeSession(db, tokens, 'access', readBearer(request));
}

/** For a route that is open to anyone: who is signed in, if anybody is. */
export async function recognise(
  db: Database,
  tokens: Tokens,
  request: Request,
): Promise<User | undefined> {
  try {
    return (await resumeByEither(db, tokens, request)).user;
  } catch (error) {
    if (error instanceof ProblemError) return undefined;
    throw error;
  }
}
