import { type RequestHandler, Router } from 'express';
import { createServer } from 'vite';

import { inCheckout } from './environment/checkout';
import type { LocalSite } from './local-site';
import { mailboxPage } from './mailbox/mailbox-page';

export const MAILBOX_PATH = '/mailbox';

/** The website from its source, with hot reload, and the mailbox's page beside it. */
export async function liveWebsite({
  http,
  port,
  mailbox,
}: LocalSite): Promise<RequestHandler> {
  const vite = await createServer({
    configFile: inCheckout('App/vite.config.mts'),
    // One cache for each port, so that several servers can run from one checkout.
    cacheDir: inCheckout(`node_modules/.vite/${port}`),
    clearScreen: false,
    logLevel: 'warn',
    server: {
      middlewareMode: true,
      ws: { server: http },
      warmup: {
        clientFiles: [
          'main.tsx',
          '../app/features/*/screens/{SignIn,Shipment}*.tsx',
        ],
      },
    },
  });
  return Router()
    .get(MAILBOX_PATH, (_request, response) => {
      response.send(mailboxPage(mailbox.mails));
    })
    .get('/shared/{*token}', (request, _response, next) => {
      request.url = '/shared.html';
      next();
    })
    .use(vite.middlewares);
}
