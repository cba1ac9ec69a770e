import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';

import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createLogger } from '@stowshot/server';

import { drawPaperwork } from '../../bench/reader/drawn/paperwork';
import { drawBookingSheet, drawDoors, photograph } from '../../dev/pictures';
import { createChance } from '../../dev/pictures/drawing/chance';
import { createReaderProcess } from '../../Server/src/features/reading/reader-process';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const started: ChildProcess[] = [];
subscribe('child_process', ({ process }) => started.push(process));
const readers = () =>
  started.filter(child =>
    child.spawnargs?.some(part => part.includes('reader.child')),
  );

const server = await startTestServer();
afterAll(() => server.stop());
const org = await createOrganisation(server);

const numbers = {
  containerNo: 'CSQU3054383',
  bookingNo: 'BK4471203',
  sealNo: 'SL-004512',
};
const doors = await photograph(drawDoors({ ...numbers, view: 'upperHalf' }), {
  size: 900,
});
const scan = (bytes, more = {}) =>
  org.operator.call('readImage', { image: new Blob([bytes]), ...more });

test('"Scan from photo" reads a sheet, starts the reader only then, and stores nothing', async () => {
  expect(readers()).toEqual([]);
  const sheet = await photograph(drawBookingSheet(numbers), { size: 1000 });
  expect(await scan(sheet)).toMatchObject(numbers);
  expect(readers()).toHaveLength(1);
  await expect.poll(() => server.storedFiles('')).toEqual([]);
});

test('AI fill reads a stored portrait photo as it is displayed', async () => {
  const bytes = await sharp(doors)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { id } = await org.upload(await org.draft(), { bytes });
  expect(await org.operator.call('readStoredPhoto', { id })).toMatchObject({
    containerNo: numbers.containerNo,
    sealNo: null,
    findings: [{ kind: 'container', turns: 0 }],
  });
  expect(
    await org.operator.call('readStoredPhoto', { id, kinds: 'booking' }),
  ).toMatchObject({ containerNo: null });
});

test('a seal is read from a letter that is legible only once it is turned', async () => {
  const seal = { containerNo: null, bookingNo: null, sealNo: 'SL7306152' };
  const letter = drawPaperwork(createChance(3), seal, 'letter', 90);
  expect(await scan(await photograph(letter, { size: 1200 }))).toMatchObject(
    seal,
  );
});

test('a file that is no whole photo is refused', async () => {
  expect((await refusalOf(scan('words'))).code).toBe('not_an_image');
  expect((await refusalOf(scan(doors.subarray(0, 5000)))).code).toBe(
    'damaged_image',
  );
});

const requestFor = (
  openFile = async () => doors,
  signal = new AbortController().signal,
) => ({ openFile, kinds: ['container'], signal });

function startReader(limits = {}) {
  const reader = createReaderProcess(createLogger('silent'), {
    queued: 2,
    readingMs: 50_000,
    answerMs: 50_000,
    ...limits,
  });
  onTestFinished(() => reader.stop());
  return reader;
}

test('a crash fails the photo being read, and the next one is read', async () => {
  const reader = startReader();
  const before = readers().length;
  const crashed = refusalOf(reader.readNumbers(requestFor()));
  const next = reader.readNumbers(requestFor());
  (
    await vi.waitUntil(() => readers()[before], {
      interval: 1,
      timeout: 30_000,
    })
  ).kill('SIGKILL');

  expect(await crashed).toMatchObject({
    status: 503,
    detail: 'The photo could not be read just now. Try again.',
  });
  expect((await next).containerNo).toBe(numbers.containerNo);
});

test('a reader that does not answer in time fails the request', async () => {
  const reader = startReader({ answerMs: 1 });
  expect((await refusalOf(reader.readNumbers(requestFor()))).code).toBe(
    'reading_failed',
  );
});

test('a full queue refuses at once, and a caller who hung up is not read for', async () => {
  const reader = startReader();
  const abandoned = vi.fn();
  const outcomes = [1, 2].map(() =>
    refusalOf(reader.readNumbers(requestFor(abandoned, AbortSignal.abort()))),
  );
  const surplus = vi.fn();
  outcomes.push(refusalOf(reader.readNumbers(requestFor(surplus))));

  for (const outcome of outcomes)
    expect((await outcome).code).toBe('reading_failed');
  expect(abandoned).not.toHaveBeenCalled();
  expect(surplus).not.toHaveBeenCalled();
});
