import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import {
  flagsOf,
  formatInZone,
  indexItems,
  mismatchesOf,
  summarisePhotos,
} from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;
const { reportOf, zipOf } = outputsOf(server, org);

const idsOf = records => records.map(({ id }) => id);
const flagged = async (list, filter = {}) =>
  idsOf((await call(list, { ...filter, flagged: 'true' })).items);

/** On the first page of a report, and on a link. */
async function expectPrinted(shipmentId, ...sentences) {
  const { pages } = await reportOf({ id: shipmentId });
  const { token } = await call('createLink', { shipmentId });
  const { summary } = await apiClient(server.url)('getShared', { token });
  for (const sentence of sentences) {
    expect(pages[0].text.replaceAll('\n', ' ')).toContain(sentence);
    expect(JSON.stringify(summary)).toContain(sentence);
  }
}

test('an imported seal that the photo contradicts is an exception, and editing it away stays on record', async () => {
  await call('importShipments', { csv: 'Reference,Seal\nIM-7,ML-CN4471902' });
  const [{ id }] = (await call('listShipments', { q: 'IM-7' })).items;
  const photo = await org.upload(
    { id },
    { step: 'Seal', tags: { 'Seal number': 'ML-CN9990001' } },
  );

  expect(photo.changed.shipments).toMatchObject([
    { sealNo: 'ML-CN4471902', mismatchCount: 1 },
  ]);
  expect(await flagged('listShipments')).toEqual([id]);
  expect((await call('listPhotos', { flagged: 'true' })).items).toMatchObject([
    {
      id: photo.id,
      shipmentMismatches: [
        { kind: 'seal', expected: 'ML-CN4471902', found: ['ML-CN9990001'] },
      ],
    },
  ]);
  const csv = await send(
    server,
    'exportShipments',
    { flagged: 'true' },
    bearerOf(org.viewer),
  );
  expect(await csv.text()).toMatch(/,Mismatches\r\nIM-7,.*,1\r\n$/);

  const sentence = 'Expected ML-CN4471902, found ML-CN9990001';
  await expectPrinted(id, sentence);
  expect((await zipOf({ id })).textOf('tags.csv')).toContain(sentence);

  const edited = await org.operator.call('updateShipment', {
    id,
    sealNo: 'ML-CN9990001',
  });
  expect(edited.mismatchCount).toBe(0);
  expect(await flagged('listPhotos')).toEqual([]);
  const [{ at }] = edited.corrections;
  expect(at > photo.receivedAt && at <= edited.updatedAt).toBe(true);

  await call('deletePhoto', { id: photo.id });
  await org.upload({ id });
  await expectPrinted(
    id,
    'The expected seal number was not photographed',
    `corrected from ML-CN4471902 to ML-CN9990001 by ${org.operator.displayName} on ${formatInZone(at, 'UTC')}`,
  );
});

const NUMBERS = [
  {
    field: 'sealNo',
    step: 'Seal',
    label: 'Seal number',
    values: ['SL-1111', 'SL1111', 'SL2222', 'SL3333'],
  },
  {
    field: 'containerNo',
    step: 'Container doors',
    label: 'Container number',
    values: ['CSQU3054383', 'CSQU3054300', 'MSKU9070323', 'CSQU3054384'],
  },
  {
    field: 'bookingNo',
    step: 'Paperwork',
    label: 'Booking number',
    values: ['RTM1', 'RTM2', 'SL2222', 'x'],
  },
];

test('after any changes, the count and both filters agree with the rule applied to the photos', async () => {
  const change = fc.record({
    action: fc.constantFrom(
      'upload',
      'upload',
      'tag',
      'retake',
      'move',
      'delete',
      'edit',
      'submit',
      'reopen',
    ),
    shipment: fc.nat(1),
    photo: fc.nat(),
    number: fc.constantFrom(...NUMBERS),
    value: fc.nat(4),
  });
  const items = indexItems(org.steps);
  const changedTheCount = new Set();

  async function countOf(id) {
    const stored = await call('getShipment', { id });
    const { items: photos } = await call('listPhotos', { shipmentId: id });
    const { foundNumbers } = summarisePhotos(photos, items);
    const mismatches = mismatchesOf({ ...stored, foundNumbers });
    expect(stored).toEqual({
      ...stored,
      foundNumbers,
      mismatchCount: mismatches.length,
    });
    expect(await flagged('listPhotos', { shipmentId: id })).toEqual(
      idsOf(photos.filter(photo => flagsOf(photo, items, mismatches).length)),
    );
    expect((await flagged('listShipments')).includes(id)).toBe(
      mismatches.length > 0,
    );
    return mismatches.length;
  }

  const property = fc.asyncProperty(
    fc.array(change, { minLength: 20, maxLength: 20 }),
    async changes => {
      const shipments = [
        await org.completeDraft(),
        await org.draft({
          containerNo: 'MSKU9070323',
          bookingNo: 'RTM1',
          sealNo: 'SL1111',
        }),
      ];
      const photos = [
        { id: shipments[0].seal.id, number: NUMBERS[0] },
        { id: shipments[0].doors.id, number: NUMBERS[1] },
      ];
      let counts = [0, 0];
      for (const { action, value, number, ...picked } of changes) {
        const { id } = shipments[picked.shipment];
        const photo = photos[picked.photo % photos.length];
        const tagsOf = ({ label, values }) => ({
          [label]: values[value] ?? '',
        });
        const upload = async (id, number, replaces?) =>
          (
            await org.upload(
              { id },
              { step: number.step, tags: tagsOf(number), replaces },
            )
          ).id;
        const actions = {
          upload: async () =>
            photos.push({ id: await upload(id, number), number }),
          tag: () => org.tag(photo, tagsOf(photo.number)),
          async retake() {
            const { shipmentId } = await call('getPhoto', { id: photo.id });
            photo.id = await upload(shipmentId, photo.number, photo.id);
          },
          move: () => call('movePhoto', { id: photo.id, shipmentId: id }),
          delete: () => call('deletePhoto', { id: photo.id }),
          edit: () =>
            call('updateShipment', {
              id,
              [number.field]: number.values[value] ?? null,
            }),
          submit: () => call('submitShipment', { id }),
          reopen: () => call('reopenShipment', { id }),
        };
        await actions[action]().catch(error =>
          expect(error.problem.status).toBeLessThan(500),
        );

        const before = String(counts);
        counts = await Promise.all(idsOf(shipments).map(countOf));
        if (String(counts) !== before) changedTheCount.add(action);
      }
    },
  );
  await fc.assert(property, { numRuns: 5 });
  expect(changedTheCount.size).toBeGreaterThan(3);
});

test('an edit that overtakes the photo of a mismatch is a correction too', async () => {
  const org = await createOrganisation(server);
  const { id } = await org.draft({ sealNo: 'SL1111', bookingNo: 'BK1111' });
  const edit = {
    id,
    sealNo: 'SL2222',
    bookingNo: 'BK2222',
    mismatched: ['seal'],
  };

  expect(await org.operator.call('updateShipment', edit)).toMatchObject({
    corrections: [{ kind: 'seal', from: 'SL1111', to: 'SL2222' }],
  });
});
