import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import type { Link } from '@stowshot/data';

import type { Settings } from '../../settings';

// A token is a random selector, which the database holds, and then its signature, which takes AUTH_SECRET.
// So a server can give a link out again, and a copy of the database cannot.

const HALF_BYTES = 16;
const TOKEN = /^([\w-]{22})[\w-]{22}$/;

export function newSelector(): string {
  return randomBytes(HALF_BYTES).toString('base64url');
}

function tokenOf({ AUTH_SECRET }: Settings, selector: string): string {
  const signature = createHmac('sha256', AUTH_SECRET)
    .update(`link ${selector}`)
    .digest();
  return selector + signature.toString('base64url', 0, HALF_BYTES);
}

export function addressOf(
  settings: Settings,
  selector: string,
): Pick<Link, 'token' | 'url'> {
  const token = tokenOf(settings, selector);
  return { token, url: `${settings.PUBLIC_URL}/shared/${token}` };
}

/** Null for anything but a token that this server made. */
export function selectorOf(settings: Settings, token: string): string | null {
  const selector = TOKEN.exec(token)?.[1];
  if (!selector) return null;
  const genuine = Buffer.from(tokenOf(settings, selector));
  return timingSafeEqual(genuine, Buffer.from(token)) ? selector : null;
}
