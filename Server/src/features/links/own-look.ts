// A member who opens a link is not counted as a view. On the website, their sign-in identifies them. The phone app
// opens a link in a browser where nobody is signed in, so it adds a pass to the address.

import type { Request, RequestHandler } from 'express';

import { LIMITS, urlOf } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Settings } from '../../settings';
import { DAY } from '../../utils/seconds';
import { recognise } from '../accounts/identify';
import type { Tokens } from '../accounts/tokens';
import type { StoredLink } from './queries';
import { passOf, selectorOf } from './tokens';

const COOKIE = 'stowshot_own_look';

/** Moves the pass into a cookie, so that it does not go along when the sender shares the page from the browser. */
export function takePass(
  settings: Settings,
): RequestHandler<{ token: string }> {
  return ({ params: { token }, query: { own } }, response, next) => {
    const selector = own && selectorOf(settings, token);
    if (!selector || own !== passOf(settings, selector)) return next();
    response
      .set('Cache-Control', 'no-store')
      .cookie(COOKIE, own, {
        path: urlOf('getShared', { token }),
        maxAge: LIMITS.linkDays * DAY * 1000,
        httpOnly: true,
        sameSite: 'strict',
        secure: settings.PUBLIC_URL.startsWith('https:'),
      })
      .redirect(`/shared/${token}`);
  };
}

export async function isOwnLook(
  { db, request }: { db: Database; request: Request },
  { settings, tokens }: { settings: Settings; tokens: Tokens },
  { selector, orgId }: StoredLink,
): Promise<boolean> {
  if (request.cookies[COOKIE] === passOf(settings, selector)) return true;
  return (await recognise(db, tokens, request))?.orgId === orgId;
}
