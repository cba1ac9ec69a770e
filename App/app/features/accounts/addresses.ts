import * as z from 'zod';

import { i18n, type Words } from '@stowshot/data';

/** A web address, as people type one: the "https://" may be left out. */
function addressSchema(message: Words): z.ZodType<URL, string> {
  return z
    .string()
    .trim()
    .overwrite(text => (text.includes('://') ? text : `https://${text}`))
    .pipe(
      z.url({
        protocol: /^https?$/,
        hostname: /^[\w.:[\]-]+$/,
        error: message,
      }),
    )
    .transform(text => new URL(text));
}

/** The address of any page of the website names its server. */
export const serverUrlSchema = addressSchema(() =>
  i18n.t('Enter an address such as stowshot.company.com'),
).transform(url => url.origin);

const LINK_SCREENS = [
  { path: '/sign-up/confirm', screen: 'SignUpConfirm' },
  { path: '/reset/confirm', screen: 'ResetConfirm' },
  { path: '/invitation', screen: 'Invitation' },
] as const;

const notALink = (): string => i18n.t('Paste the whole link from the e-mail');

/** A link from one of our mails: which server sent it, which screen takes it, and its code. */
export const mailedLinkSchema = addressSchema(notALink).transform(
  (url, context) => {
    const known = LINK_SCREENS.find(({ path }) => path === url.pathname);
    const code = url.searchParams.get('code');
    if (known && code)
      return { serverUrl: url.origin, screen: known.screen, code };
    context.addIssue(notALink());
    return z.NEVER;
  },
);
