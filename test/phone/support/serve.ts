// The real server, in a process of its own: Jest's would hold it up for seconds while it translates a file.
import { once } from 'node:events';

import { Router } from 'express';

import { createLogger } from '@stowshot/server';

import { exitOnError } from '../../../dev/environment/setup-error';
import { startTestServer } from '../../support/server';

const jestHasGone = once(process, 'disconnect');
const mail = Router().get('/next-mail/:address', async ({ params }, reply) => {
  reply.json(await site.mailbox.nextMailTo(params.address));
});
const site = await startTestServer(
  { PUBLIC_URL: 'https://stowshot.example' },
  () => ({ website: mail, logger: createLogger('error', process.stderr) }),
).catch(exitOnError);
if (process.connected) process.send(site.url);

await Promise.race([
  jestHasGone,
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]);
await site.stop();
