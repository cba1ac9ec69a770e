import { setImmediate as nextRound } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { aheadOfUploads, keepUploadPace } from './upload-pace';

test('uploads share a little of each round while a person waits, and run freely afterwards', async () => {
  let fail;
  const report = aheadOfUploads(new Promise((_, reject) => (fail = reject)));
  const chunks = [0, 0];
  for (const upload of chunks.keys())
    void (async () => {
      for (; chunks[upload] < 100; chunks[upload]++)
        await keepUploadPace(64 * 1024);
    })();

  await nextRound();
  expect(chunks).toEqual([4, 4]);

  fail(new Error('Hung up'));
  await expect(report).rejects.toThrow('Hung up');
  await nextRound();
  expect(chunks).toEqual([100, 100]);
});
