import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';

import express from 'express';

import { builtWebsite } from '../../../Server/src/http/website';
import { copyAsNextVersion } from './next-website';

/** Another address for a site. After `upgrade` it serves the next version of the website, and no file of the last. */
export async function startUpgradableSite(siteUrl: string) {
  const folder = await copyAsNextVersion(process.env.BUILT_WEBSITE);
  const nextVersion = builtWebsite(folder);
  let upgraded = false;

  const server = express()
    .use((request, response) => {
      const { url, method, headers } = request;
      if (upgraded && !url.startsWith('/api/'))
        return nextVersion(request, response, () => response.sendStatus(404));
      const onward = httpRequest(siteUrl + url, { method, headers }, reply =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      );
      request.pipe(onward).on('error', () => response.destroy());
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    upgrade: () => void (upgraded = true),
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
