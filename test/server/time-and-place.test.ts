import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';

import { describePhotoTime, formatInZone } from '@stowshot/data';

import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { historyOf, reportOf, zipOf } = outputsOf(server, org);

const HEARD = '2026-03-01T10:00:00.000Z';
const inSeconds = seconds =>
  new Date(Date.now() + seconds * 1000).toISOString();
const tableOf = async (shipment, name) =>
  parse((await zipOf(shipment)).textOf(name), { bom: true, columns: true });

test.each([
  [
    '1980',
    { takenAt: '1980-01-06T00:00:00.000Z', notBefore: HEARD },
    'between 1 Mar 2026, 10:00 and',
  ],
  [
    'just over two minutes slow',
    { takenAt: '2026-03-01T09:57:59.000Z', notBefore: HEARD },
    'between 1 Mar 2026, 10:00 and',
  ],
  [
    'years fast, from a program',
    { takenAt: '2131-05-01T00:00:00.000Z', origin: undefined },
    'no later than',
  ],
  [
    'years fast, like its bound',
    { takenAt: '2131-05-01T00:00:00.000Z', notBefore: '2131-04-01T00:00:00Z' },
    'no later than',
  ],
  [
    'possible, but doubted by its device',
    { takenAt: HEARD, notBefore: HEARD, clockDoubtful: 'true' },
    'between 1 Mar 2026, 10:00 and',
  ],
])(
  'a photo whose clock is %s is given by its bounds, and sorts by receipt',
  async (_case, fields, bounds) => {
    const shipment = await org.draft();
    const photo = await org.upload(shipment, { origin: 'camera', ...fields });
    expect(photo).toMatchObject({
      clockDoubtful: true,
      takenAt: photo.receivedAt,
      deviceTime: fields.takenAt,
    });
    expect(await tableOf(shipment, 'tags.csv')).toMatchObject([
      {
        Taken: '',
        'Time in words': `Taken ${bounds} ${formatInZone(photo.receivedAt, 'UTC')} UTC`,
        'Clock doubtful': 'yes',
        'Device time': fields.takenAt,
      },
    ]);
  },
);

test.each([
  [
    'a little slow',
    () => ({ takenAt: '2026-03-01T09:58:00.000Z', notBefore: HEARD }),
  ],
  ['a little fast', () => ({ takenAt: inSeconds(100), notBefore: HEARD })],
  [
    'in the past, without a bound',
    () => ({ takenAt: '1980-01-06T00:00:00.000Z' }),
  ],
])('a time that is %s stays as sent', async (_case, makeFields) => {
  const fields = makeFields();
  expect(
    await org.upload(await org.draft(), { origin: 'camera', ...fields }),
  ).toMatchObject({
    ...fields,
    clockDoubtful: false,
    deviceTime: null,
  });
});

test('a stored photo that claims a time after its receipt is worded by the receipt', () => {
  const stored = takenAt =>
    describePhotoTime({ origin: 'camera', takenAt, receivedAt: HEARD }, 'UTC')
      .text;
  expect(stored('2031-05-01T00:00:00.000Z')).toBe(
    'Taken no later than 1 Mar 2026, 10:00',
  );
  expect(stored('2026-03-01T10:01:00.000Z')).toBe('Taken 1 Mar 2026, 10:00');
});

test("a gallery file's own time is never called taken, nor doubted for being old", async () => {
  const shipment = await org.draft();
  const bytes = await plainPicture()
    .withExif({ IFD2: { DateTimeOriginal: '2020:02:03 04:05:06' } })
    .jpeg()
    .toBuffer();
  await org.upload(shipment, { origin: 'gallery', bytes, notBefore: HEARD });
  expect(await tableOf(shipment, 'tags.csv')).toMatchObject([
    {
      Taken: '',
      'Dated by the file': '2020-02-03T04:05:06.000Z',
      'Time in words': 'Dated by the file 3 Feb 2020, 04:05 UTC',
      'Clock doubtful': 'no',
    },
  ]);
});

test('work that waited keeps when it was done, unless that is yet to come', async () => {
  const { call } = org.operator;
  const created = await call(
    'createShipment',
    { reference: 'R1' },
    { doneAt: HEARD },
  );
  expect(created.creationDoneAt).toBe(HEARD);
  await call(
    'updateShipment',
    { id: created.id, reference: 'R2' },
    { doneAt: inSeconds(3600) },
  );
  expect(await tableOf(created, 'history.csv')).toMatchObject([
    { Done: HEARD },
    { Done: '' },
  ]);

  const { id } = await org.completeDraft();
  expect(await call('submitShipment', { id }, { doneAt: HEARD })).toMatchObject(
    { submissionDoneAt: HEARD },
  );
  expect((await historyOf({ id }))[0]).toMatchObject({
    action: 'shipment_submitted',
    doneAt: HEARD,
  });
  expect(await org.admin.call('reopenShipment', { id })).toMatchObject({
    submissionDoneAt: null,
  });
  expect(
    await refusalOf(call('submitShipment', { id }, { doneAt: 'today' })),
  ).toMatchObject({ code: 'invalid' });
});

test('a location is stored only once an admin has switched that on, and only whole', async () => {
  const place = { latitude: '-33.90512', longitude: '18.43', accuracy: '12.5' };
  const shipment = await org.draft();
  expect((await org.upload(shipment, place)).location).toBeNull();

  await org.admin.call('updateOrganisation', { recordLocation: true });
  expect((await org.upload(shipment, place)).location).toEqual({
    latitude: -33.90512,
    longitude: 18.43,
    accuracy: 12.5,
  });
  expect(await tableOf(shipment, 'tags.csv')).toMatchObject([
    { Latitude: '' },
    { Latitude: '-33.90512', Longitude: '18.43', 'Accuracy in metres': '12.5' },
  ]);
  for (const fault of [
    { latitude: '91' },
    { longitude: 'east' },
    { accuracy: undefined },
  ])
    expect(
      await refusalOf(org.upload(shipment, { ...place, ...fault })),
    ).toMatchObject({ code: 'invalid' });
});

test('a report gives the bounds in place of a doubtful time, the location, and when offline work was done', async () => {
  await org.admin.call('updateOrganisation', { recordLocation: true });
  const shipment = await org.operator.call(
    'createShipment',
    { reference: 'R1' },
    { doneAt: HEARD },
  );
  await org.upload(shipment, {
    ...{ takenAt: '2131-05-01T00:00:00Z', notBefore: HEARD },
    ...{ latitude: '51.94961', longitude: '4.1453', accuracy: '11.2' },
  });
  const { text } = await reportOf(shipment);
  expect(text).toContain('Taken between 1 Mar 2026, 10:00 and');
  expect(text).toContain('Device clock doubtful');
  expect(text).not.toContain('May 2131');
  expect(text).toContain('51.94961, 4.14530 (±12 m)');
  expect(text).toContain('1 Mar 2026, 10:00 (arrived');
});
