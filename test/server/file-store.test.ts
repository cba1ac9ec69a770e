import { randomBytes } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';

import { afterAll, expect, test } from 'vitest';

import { openFileStore } from '@stowshot/server';

import { onObjectStore } from '../support/installation';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';
import { buildServer } from '../support/server-process';

const { runProgram } = await buildServer();
const server = await startTestServer();
afterAll(server.stop);
const { files, settings, storedFiles } = server;

const put = async (key: string, content: string | Buffer) =>
  (await files.stage(Buffer.from(content))).keep(key);

test('a file is unseen until kept, comes back whole, and can be removed twice', async () => {
  const key = 'org/photos/ab/one.jpg';
  // Larger than the pieces into which an object store cuts a file.
  const bytes = randomBytes(9_000_000);
  const staged = await files.stage(bytes);
  expect([await files.has(key), await files.open(key)]).toEqual([false, null]);

  await staged.keep(key);
  expect(await storedFiles('')).toEqual([key]);
  await staged.discard();
  const { stream, sizeBytes } = await files.open(key);
  expect(sizeBytes).toBe(bytes.length);
  expect(bytes.equals(await buffer(stream))).toBe(true);

  (await files.open(key)).stream.destroy();
  await files.remove([key, key]);
  expect(await storedFiles('')).toEqual([]);
});

test('two servers that write one key leave one whole file, of its true size', async () => {
  const contents = ['a', 'b'].map(letter => letter.repeat(100_000));
  await Promise.all(contents.map(content => put('org/same.txt', content)));
  const { stream, sizeBytes } = await files.open('org/same.txt');
  expect(contents).toContain(await text(stream));
  expect(sizeBytes).toBe(100_000);
  await files.remove(['org/same.txt']);
});

test('a source that fails leaves nothing, and sweeping spares an upload under way', async () => {
  async function* failing() {
    yield Buffer.from('half');
    throw new Error('Hung up');
  }
  await expect(files.stage(failing())).rejects.toThrow('Hung up');
  const underWay = await files.stage(Buffer.from('whole'));
  await files.sweep();
  expect(await storedFiles('')).toHaveLength(1);
  await underWay.discard();
});

if (onObjectStore) {
  test('wrong keys stop the start, and name the setting', async () => {
    await expect(
      openFileStore({ ...settings, S3_SECRET_KEY: 'wrong' }),
    ).rejects.toThrow(/^S3_URL .* refuses the keys/);
  });
}

test('an administrator learns which files are missing, altered or stray', async () => {
  const org = await createOrganisation(server);
  const { id: shipmentId, doors, seal } = await org.completeDraft();
  const template = await org.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  const { pdfPath } = await org.admin.call('generateReport', {
    templateId: template.id,
    shipmentId,
  });
  expect(await runProgram('verify', settings)).toEqual({
    code: 0,
    stdout: '',
    stderr: expect.stringMatching(/Checking files: 1 of 3.*checked: 3\./s),
  });

  const stray = `${org.id}/photos/00/unknown.jpg`;
  await put(stray, 'no record names this');
  await put(seal.storagePath, 'retouched');
  await files.remove([doors.storagePath, pdfPath]);
  const { code, stdout } = await runProgram('verify', settings);
  expect(code).toBe(1);
  expect(stdout.trim().split('\n').sort()).toEqual([
    `altered\t${seal.storagePath}`,
    `missing\t${doors.storagePath}`,
    `missing\t${pdfPath}`,
    `stray\t${stray}`,
  ]);
});
