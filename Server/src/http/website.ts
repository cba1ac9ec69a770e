import { extname, join, resolve } from 'node:path';

import express, { type RequestHandler, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

// Photos waiting on the device are shown from blob: addresses, and the readers are WebAssembly.
const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles as it runs.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the website's built files, the page that a link opens, and the app's page at the address of every screen. */
export function builtWebsite(folder: string): RequestHandler {
  const root = resolve(folder);
  return Router()
    .use(contentSecurityPolicy({ useDefaults: false, directives: POLICY }))
    .use(
      '/assets',
      // These names hold a hash of their content.
      express.static(join(root, 'assets'), {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .use(express.static(root, { index: false }))
    .get('/shared/{*token}', (_request, response) => {
      // Or Back could bring the page of a revoked link to life again.
      response
        .set('Cache-Control', 'no-store')
        .sendFile('shared.html', { root });
    })
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) return next();
      // Or Safari keeps a page that was left in mid-write for Back, and the next page waits for its transaction.
      response
        .set('Cache-Control', 'no-store')
        .sendFile('index.html', { root });
    });
}
