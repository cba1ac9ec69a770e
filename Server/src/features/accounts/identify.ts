import type { Request } from 'express';

import type { Endpoint } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Caller } from '../../http/handler';
import { readSessionCookie } from './cookie';
import { resumeSession } from './sessions';
import type { Tokens } from './tokens';

/** The cookie counts only for downloads, so no other site can make a browser change anything. */
export function identify(
  db: Database,
  tokens: Tokens,
  request: Request,
  endpoint: Endpoint,
): Promise<Caller> {
  const header = request.get('Authorization') ?? '';
  const bearer = /^Bearer +(\S+)$/i.exec(header)?.[1];
  return !bearer && endpoint.fileType
    ? resumeSession(db, tokens, 'refresh', readSessionCookie(request))
    : resumeSession(db, tokens, 'access', bearer);
}
