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

/** An asset's name holds a hash of its content. */
const KEEP_FOR_GOOD = { immutable: true, maxAge: '1y' };

/** Sends the Brotli copy that the build made of an asset, if there is one. */
function brotliCopies(root: string): RequestHandler<{ name: string }> {
  return (request, response, next) => {
    if (!request.acceptsEncodings('br')) return next();
    const { name } = request.params;
    const headers = { 'Content-Encoding': 'br' };
    response
      .vary('Accept-Encoding')
      .type(extname(name))
      .sendFile(`${name}.br`, { ...KEEP_FOR_GOOD, root, headers }, error => {
        if (!error || response.headersSent) return;
        response.removeHeader('Content-Encoding');
        next();
      });
  };
}

/** Serves the website's built files, the page that a link opens, and the app's page at the address of every screen. */
export function builtWebsite(folder: string): RequestHandler {
  const root = resolve(folder);
  const assets = join(root, 'assets');
  return Router()
    .use(contentSecurityPolicy({ useDefaults: false, directives: POLICY }))
    .get('/assets/:name', brotliCopies(assets))
    .use(
      '/assets',
      express.static(assets, { ...KEEP_FOR_GOOD, fallthrough: false }),
    )
    .use(express.static(root, { index: false }))
    .get('/shared/{*token}', (_request, response) => {
      // Otherwise Back could bring the page of a revoked link to life again.
      response
        .set('Cache-Control', 'no-store')
        .sendFile('shared.html', { root });
    })
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) return next();
      // Otherwise Safari keeps the page for Back even in mid-write, and the next page waits for its IndexedDB
      // transaction.
      response
        .set('Cache-Control', 'no-store')
        .sendFile('index.html', { root });
    });
}
