import type { CookieOptions, Request, Response } from 'express';

import {
  DOWNLOAD_COOKIE,
  i18n,
  ProblemError,
  SESSION_COOKIES,
  type User,
} from '@stowshot/data';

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

/**
 * A shared device's cookie is good while the device is locked, since it goes on sending. So it opens no file as a page
 * of its own, whether the address is typed or comes from the browser's history.
 */
export function refuseOpenedAddress(request: Request, user: User): void {
  const isPage = request.headers.accept?.includes('text/html');
  if (!user.isDevice || !isPage || request.cookies[DOWNLOAD_COOKIE]) return;
  throw new ProblemError('forbidden', {
    detail: i18n.t('On a shared device, open this from within the app.'),
  });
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
