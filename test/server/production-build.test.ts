import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createInstallation } from '../support/installation';
import { createOrganisation } from '../support/organisation';
import { buildServer } from '../support/server-process';

const { runProgram, startServerProcess } = await buildServer();

test('without its settings it stops at once, and names them', async () => {
  expect(await runProgram('main', {})).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Stowshot cannot start.\nDATABASE_URL is missing/,
    ),
  });
});

test('it finds its child processes, models and fonts, and ends cleanly when asked', async () => {
  const { settings, mailbox, remove } = await createInstallation();
  onTestFinished(remove);
  const server = await startServerProcess(settings);
  const org = await createOrganisation({ url: server.url, mailbox });
  const { call } = org.admin;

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

  expect(await server.end('SIGTERM')).toBe(0);
});
