import { subscribe } from 'node:diagnostics_channel';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';

import { afterAll, expect, test, vi } from 'vitest';

import { startServer } from '@stowshot/server';

import { drawCartonLabel, photograph } from '../../dev/pictures';
import { bearerOf } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

// At its real priority, the reader would wait for all other tests to end.
const setPriority = vi.spyOn(os, 'setPriority').mockReturnValue();
syncBuiltinESMExports();
afterAll(() => {
  setPriority.mockRestore();
  syncBuiltinESMExports();
});

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);

const found = async (filter, { viewer } = org) =>
  (await viewer.call('listPhotos', filter)).items.map(({ id }) => id);
const unread = async () =>
  (await server.pool.query('select attempts from unread_photos')).rows;

test('a carton that nobody tagged is read by whichever server runs next, while an upload trickles in', async ({
  onTestFinished,
}) => {
  const shipment = await org.draft();
  const bytes = await photograph(
    await drawCartonLabel({ content: 'PO-771204' }),
    { size: 800 },
  );
  const carton = await org.upload(shipment, { bytes });
  expect(await found({ q: '771204' })).toEqual([]);

  const readers = [];
  subscribe('child_process', ({ process: child }) =>
    child.on('spawn', () => {
      if (child.spawnargs.at(-1).includes('text.child')) readers.push(child);
    }),
  );
  async function startReading() {
    const reading = await startServer({
      ...server.parts,
      settings: { ...server.settings, READ_PHOTO_TEXT: 'on' },
    });
    onTestFinished(reading.stop);
    return reading;
  }

  const interrupted = await startReading();
  await expect.poll(() => readers).toHaveLength(1);
  expect(setPriority).toHaveBeenCalledWith(readers[0].pid, 19);
  await interrupted.stop();
  expect(await unread()).toEqual([{ attempts: 0 }]);

  const other = await createOrganisation(server);
  const trickle = request(`${(await startReading()).url}/api/photos`, {
    method: 'POST',
    headers: {
      ...bearerOf(other.operator),
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => undefined);
  trickle.write('--b');
  onTestFinished(() => void trickle.destroy());

  await expect.poll(unread, { timeout: 90_000 }).toEqual([]);
  await expect.poll(() => readers.at(-1).signalCode).toBe('SIGKILL');
  expect(await found({ q: 'po 7712-04' })).toEqual([carton.id]);
  expect(await found({ q: '771204' }, other)).toEqual([]);
  expect(await found({ tag: '771204' })).toEqual([]);
  expect(await org.viewer.call('getPrintedText', { id: carton.id })).toEqual({
    texts: [expect.stringContaining('SINGAPORE')],
  });
  expect(carton).toMatchObject(
    await org.viewer.call('getPhoto', { id: carton.id }),
  );
});

test('search finds tags, numbers and what a device read, and narrows like any filter', async () => {
  const upload = async (fields, numbers = {}) =>
    (await org.upload(await org.draft(numbers), fields)).id;
  const printed = await upload({ ocrText: 'Lot AB-5O01', step: 'Seal' });
  const tagged = await upload({
    ocrText: 'ab5001',
    tags: { 'Pallet ID': 'AB5001' },
  });
  const numbered = await upload({}, { bookingNo: 'AB50019' });

  const q = 'ab 5001';
  expect((await org.viewer.call('listPhotos', { q })).items).toMatchObject([
    { id: numbered, foundInPrint: false },
    { id: tagged, foundInPrint: true },
    { id: printed, foundInPrint: true },
  ]);
  expect(await found({ q, stepId: org.stepId('Seal') })).toEqual([printed]);
  expect(await found({ q, tag: '0019' })).toEqual([numbered]);
  expect(await found({ q: 'ab' })).toEqual([numbered, tagged]);
  expect(await found({ q: 'l_t%' })).toEqual([]);

  await org.operator.call('updateTags', { id: printed, tags: [], ocrText: '' });
  await org.operator.call('deletePhoto', { id: tagged });
  expect(await found({ q })).toEqual([numbered]);
});
