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

function sign({ AUTH_SECRET }: Settings, text: string): string {
  const signature = createHmac('sha256', AUTH_SECRET).update(text).digest();
  return signature.toString('base64url', 0, HALF_BYTES);
}

function tokenOf(settings: Settings, selector: string): string {
  return selector + sign(settings, `link ${selector}`);
}

/**
 * The pass in a link's `ownUrl`, which only members get. It grants no access, and only keeps their visit from being
 * counted.
 */
export function passOf(settings: Settings, selector: string): string {
  // eslint-disable-next-line lingui/no-unlocalized-strings -- only signed
  return sign(settings, `own look ${selector}`);
}

export function addressOf(
  settings: Settings,
  selector: string,
): Pick<Link, 'token' | 'url' | 'ownUrl'> {
  const token = tokenOf(settings, selector);
  const url = `${settings.PUBLIC_URL}/shared/${token}`;
  return { token, url, ownUrl: `${url}?own=${passOf(settings, selector)}` };
}

/** Null for anything but a token that this server made. */
export function selectorOf(settings: Settings, token: string): string | null {
  const selector = TOKEN.exec(token)?.[1];
  if (!selector) return null;
  const genuine = Buffer.from(tokenOf(settings, selector));
  return timingSafeEqual(genuine, Buffer.from(token)) ? selector : null;
}
