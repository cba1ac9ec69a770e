import { parse } from 'csv-parse/sync';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { keepPhoto } from '@app/data/outbox/keepPhoto';
import { tagTable } from '@app/data/rescue/tagTable';
import { selectUnsentPhoto } from '@app/data/rescue/unsentPhotos';

import { createStandIn } from '../../dev/stand-in/backend';
import { createShipment } from './acts';
import { createOffice, createPhone } from './phone';

const THREE_DAYS = 72 * 3_600_000;

/** How far the phone is behind the time in the server's replies. They tell none while this is undefined. */
let slowBy;
let phone, office, shipmentId;

beforeEach(async () => {
  slowBy = undefined;
  const standIn = createStandIn();
  const createBackend = ({ currentUserId, timeRequest }) =>
    standIn.createBackend({
      currentUserId,
      timeRequest() {
        const onTime = timeRequest();
        return time => slowBy !== undefined && onTime(time + slowBy);
      },
    });
  phone = await createPhone({ ...standIn, createBackend });
  office = await createOffice(standIn);
  shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
  await phone.settle();
});
afterEach(() => phone.stop());

test.each([
  ['is believed if the clock proves right', 0, false],
  ['is doubted if the clock proves slow', THREE_DAYS, true],
])(
  'a photo that was taken before any time was heard, and is sent first of all, %s',
  async (_case, error, clockDoubtful) => {
    phone.setOnline(false);
    await phone.capture(shipmentId, 'door');
    const [{ madeAt }] = phone.entries();

    slowBy = error;
    await phone.reconnect();
    const [photo] = await office.photos();
    expect(photo.clockDoubtful).toBe(clockDoubtful);
    expect(photo.deviceTime ?? photo.takenAt).toBe(madeAt);
  },
);

test('a photo that is saved to the device keeps its location, and its time is no surer than it is', async () => {
  slowBy = THREE_DAYS;
  await phone.dispatch(createShipment({ reference: 'R2' }));
  await phone.settle();
  phone.setOnline(false);
  await phone.capture(shipmentId, 'sure');
  await phone.restart();
  await phone.dispatch(
    keepPhoto({
      picture: { uri: 'unsure' },
      shipmentId,
      stepId: phone.step('Loading').id,
      origin: 'camera',
      location: { latitude: 51.94961, longitude: 4.1453, accuracy: 12 },
    }),
  );

  const photos = phone
    .entries()
    .map(upload => selectUnsentPhoto(phone.store.getState(), upload));
  expect(
    parse(tagTable(photos, new Map()), { bom: true, columns: true }),
  ).toMatchObject([
    { Taken: photos[0].upload.madeAt, Location: '' },
    {
      Taken: `no earlier than ${photos[1].upload.madeAt}`,
      Location: '51.94961, 4.14530 (±12 m)',
    },
  ]);
});
