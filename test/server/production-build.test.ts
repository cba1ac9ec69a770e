import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const run = promisify(execFile);
const workspace = fileURLToPath(new URL('../../Server', import.meta.url));
// Inside the workspace, so that the bundle finds its packages.
const built = join(workspace, '.cache', `build-${process.pid}`);
const main = join(built, 'main.js');
await run(process.execPath, ['build.js', built], { cwd: workspace });
afterAll(() => rm(built, { recursive: true }));

test('without its settings it stops at once, and names them', async () => {
  await expect(
    run(process.execPath, [main], { env: {} }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Stowshot cannot start.\nDATABASE_URL is missing/,
    ),
  });
});

test('it finds its child processes, models and fonts, and ends cleanly when asked', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const org = await createOrganisation(server);
  const child = spawn(process.execPath, [main], {
    env: server.parts.settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [url] = /http:[^"]+/.exec(String(await once(child.stdout, 'data')))!;
  const { accessToken } = await apiClient(url)('signIn', org.admin);
  const call = apiClient(url, accessToken);

  const heic = await readFile(new URL('marked.heic', import.meta.url));
  expect(await call('readImage', { image: new Blob([heic]) })).toMatchObject({
    containerNo: null,
    aspectRatio: 2,
  });
  const template = await call('createTemplate', {
    name: 'Claim',
    header: '港 Cảng',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  const report = await call('generateReport', {
    templateId: template.id,
    shipmentId: (await org.completeDraft()).id,
  });
  expect(report.pageCount).toBeGreaterThan(0);

  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});
