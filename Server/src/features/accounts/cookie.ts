import type { CookieOptions, Request, Response } from 'express';

import { SESSION_COOKIES } from '@stowshot/data';

import type { Settings } from '../../settings';
import { SESSION_LIFETIME } from './sessions';

const { head, tail, path } = SESSION_COOKIES;
/** Characters of the signature: 130 bits, which nobody can guess. */
const TAIL_LENGTH = 22;

function optionsFor({ PUBLIC_URL }: Settings): CookieOptions {
  return {
    sameSite: 'strict',
    secure: PUBLIC_URL.startsWith('https:'),
    path,
  };
}

/** Cookies also let an <img> load a photo without a header. */
export function readSessionCookie(request: Request): string {
  const parts: unknown[] = [request.cookies[head], request.cookies[tail]];
  return parts.filter(part => typeof part === 'string').join('');
}

export function setSessionCookie(
  response: Response,
  settings: Settings,
  refreshToken: string,
): void {
  const options = { ...optionsFor(settings), maxAge: SESSION_LIFETIME * 1000 };
  response
    .cookie(head, refreshToken.slice(0, -TAIL_LENGTH), {
      ...options,
      httpOnly: true,
    })
    .cookie(tail, refreshToken.slice(-TAIL_LENGTH), options);
}

export function clearSessionCookie(
  response: Response,
  settings: Settings,
): void {
  for (const name of [head, tail])
    response.clearCookie(name, optionsFor(settings));
}
