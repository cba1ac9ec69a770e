import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import express from 'express';

import { inCheckout } from '../../../dev/environment/checkout';
import { builtWebsite } from '../../../Server/src/http/website';

/** The same source, built so that every script has other content and therefore another name. */
async function buildNextVersion() {
  const folder = await mkdtemp(path.join(tmpdir(), 'stowshot-next-website-'));
  const build = () =>
    promisify(execFile)(
      'npm',
      ['run', 'build', '--', '--outDir', folder, '--minify', 'false'],
      { cwd: inCheckout('App') },
    );
  // Vite allows one build of a project at a time.
  await expect(build).toPass({ timeout: 200_000, intervals: [4000] });
  return folder;
}

/** Another address for a site. After `upgrade` it serves the next version of the website, and no file of the last. */
export async function startUpgradableSite(siteUrl: string) {
  const folder = await buildNextVersion();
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
