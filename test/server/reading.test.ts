import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';

import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createLogger } from '@stowshot/server';

import { drawPaperwork } from '../../bench/reader/drawn/paperwork';
import { drawBookingSheet, drawDoors, photograph } from '../../dev/pictures';
import { createChance } from '../../dev/pictures/drawing/chance';
import { createReaders } from '../../Server/src/features/reading/readers';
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
  expect(await scan(sheet, { background: 'true' })).toMatchObject(numbers);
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
    await org.operator.call('readStoredPhoto', {
      id,
      kinds: 'booking',
      background: true,
    }),
  ).toMatchObject({ containerNo: null });
});

test('both routes give the whole door, but only when asked', async () => {
  const { id } = await org.upload(await org.draft(), { bytes: doors });
  const door = {
    sizeType: '22G1',
    maxGrossKg: 30_480,
    tareKg: 2_180,
    payloadKg: 28_300,
  };
  expect(
    await org.operator.call('readStoredPhoto', { id, kinds: 'container,door' }),
  ).toMatchObject({ containerNo: numbers.containerNo, door });
  expect((await scan(doors, { kinds: 'door' })).door).toEqual(door);
  expect(await scan(doors, { kinds: 'container' })).not.toHaveProperty('door');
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

function startReaders(limits = {}) {
  const { readNumbers, stop } = createReaders(createLogger('silent'), {
    slots: 1,
    mostWaiting: 1,
    readingMs: 50_000,
    answerMs: 50_000,
    idleMs: 1,
    ...limits,
  });
  onTestFinished(stop);
  return ({ signal, ...request } = {}) =>
    readNumbers(
      { orgId: org.id, urgency: 'awaited', signal },
      {
        picture: crypto.randomUUID(),
        openFile: async () => doors,
        kinds: ['container'],
        ...request,
      },
    );
}

function nextReader() {
  const before = readers().length;
  return vi.waitUntil(() => readers()[before], {
    interval: 1,
    timeout: 30_000,
  });
}

test('a crash fails the photo being read, and the next one is read', async () => {
  const read = startReaders();
  const crashed = refusalOf(read());
  const next = read();
  (await nextReader()).kill('SIGKILL');

  expect(await crashed).toMatchObject({
    status: 503,
    detail: 'The photo could not be read just now. Try again.',
  });
  expect((await next).containerNo).toBe(numbers.containerNo);
});

test('a reader that does not answer in time fails the request', async () => {
  const read = startReaders({ answerMs: 1 });
  expect((await refusalOf(read())).code).toBe('reading_failed');
});

test('a full queue refuses at once, and a caller who hangs up is not read for, even once it has begun', async () => {
  const read = startReaders();
  const caller = new AbortController();
  const openFile = vi.fn();
  const left = [read(caller), read({ signal: caller.signal, openFile })];
  const begun = nextReader();
  expect((await refusalOf(read({ openFile }))).code).toBe('reading_failed');

  await begun;
  caller.abort(new Error('Hung up'));
  await Promise.all(left.map(each => expect(each).rejects.toThrow('Hung up')));
  expect(openFile).not.toHaveBeenCalled();
  expect((await read()).containerNo).toBe(numbers.containerNo);
});

test('a second reader starts only for a second picture, and ends when it is idle', async () => {
  const read = startReaders({ slots: 4 });
  const before = readers().length;
  const readings = ['a', 'a', 'b'].map(picture => read({ picture }));
  for (const reading of await Promise.all(readings))
    expect(reading.containerNo).toBe(numbers.containerNo);
  await expect
    .poll(() =>
      readers()
        .slice(before)
        .map(({ killed }) => killed),
    )
    .toEqual([false, true]);
});
