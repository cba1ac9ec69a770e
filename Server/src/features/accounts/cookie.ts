import type { CookieOptions, Request, Response } from 'express';

import type { Settings } from '../../settings';
import { SESSION_LIFETIME } from './sessions';

// Holds the website's refresh token, and lets an <img> load a photo without a header.
const NAME = 'stowshot_session';

function optionsFor({ PUBLIC_URL }: Settings): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: PUBLIC_URL.startsWith('https:'),
    path: '/api',
  };
}

export function readSessionCookie(request: Request): string | undefined {
  const token: unknown = request.cookies[NAME];
  return typeof token === 'string' ? token : undefined;
}

export function setSessionCookie(
  response: Response,
  settings: Settings,
  refreshToken: string,
): void {
  response.cookie(NAME, refreshToken, {
    ...optionsFor(settings),
    maxAge: SESSION_LIFETIME * 1000,
  });
}

export function clearSessionCookie(
  response: Response,
  settings: Settings,
): void {
  response.clearCookie(NAME, optionsFor(settings));
}
