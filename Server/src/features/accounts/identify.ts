import type { Request } from 'express';

import { type Endpoint, ProblemError, type User } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Caller } from '../../http/handler';
import type { RateLimits } from '../../http/rate-limits';
import { requireKey } from '../api-keys/callers';
import { looksLikeKey } from '../api-keys/secrets';
import { readSessionCookie, refuseOpenedAddress } from './cookie';
import { resumeSession } from './sessions';
import type { Tokens } from './tokens';

function readBearer(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

async function findCaller(
  db: Database,
  tokens: Tokens,
  request: Request,
  { takesCookie }: { takesCookie: boolean },
): Promise<Caller> {
  const bearer = readBearer(request);
  if (bearer && looksLikeKey(bearer)) return requireKey(db, bearer);
  if (bearer || !takesCookie)
    return resumeSession(db, tokens, 'access', bearer);
  const cookie = readSessionCookie(request);
  const caller = await resumeSession(db, tokens, 'refresh', cookie);
  refuseOpenedAddress(request, caller.user);
  return caller;
}

/** The cookie counts only for downloads, so no other site can make a browser change anything. */
export async function identify(
  { db, tokens, limits }: { db: Database; tokens: Tokens; limits: RateLimits },
  request: Request,
  endpoint: Endpoint,
): Promise<Caller> {
  const takesCookie = !!endpoint.fileType;
  const caller = await findCaller(db, tokens, request, { takesCookie });
  if (caller.user.isKey) await limits.countKeyRequest(caller.user.id);
  return caller;
}

/** For a route that is open to anyone: who is signed in, if anybody is. */
export async function recognise(
  db: Database,
  tokens: Tokens,
  request: Request,
): Promise<User | undefined> {
  try {
    return (await findCaller(db, tokens, request, { takesCookie: true })).user;
  } catch (error) {
    if (error instanceof ProblemError) return undefined;
    throw error;
  }
}
