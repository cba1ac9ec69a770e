// Builds the website and serves it from the real server, on a free port and a throw-away database.

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Router } from 'express';
import getPort from 'get-port';

import { builtWebsite, createLogger } from '@stowshot/server';

import { setting } from '../../../dev/environment/checkout';
import { exitOnError } from '../../../dev/environment/setup-error';
import { startTestServer } from '../../support/server';
import { buildWebsite } from './build-website';

const release = setting('RELEASE_DIR');
const built = release ? join(release, 'App/dist') : await buildWebsite();
const website = Router()
  .get('/next-mail/:address', async (request, response) => {
    response.json(await site.mailbox.nextMailTo(request.params.address));
  })
  .use('/assets', (request, _response, next) => {
    // Every new device downloads the website afresh, and on loopback compressing it for each only costs time.
    if (!existsSync(join(built, 'assets', `${request.path}.br`)))
      delete request.headers['accept-encoding'];
    next();
  })
  .use(builtWebsite(built));
const port = await getPort({ host: '127.0.0.1' });
const site = await startTestServer(
  {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    WEBHOOK_ALLOW: '127.0.0.1',
  },
  () => ({
    website,
    logger: createLogger('error', process.stderr),
  }),
).catch(exitOnError);
console.log(`Serving ${site.url} from ${built}`);

await new Promise(resolve =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);
await site.stop();
