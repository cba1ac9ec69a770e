import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { problem, ProblemError } from '@stowshot/data';

import { selectLocalPhotos } from '@app/data/hooks/usePhotos';
import { selectShipments } from '@app/data/local/shipments';
import { discardEntry, sendAgain } from '@app/data/outbox/attentionActions';
import { updateOutbox } from '@app/data/outbox/updateOutbox';
import { signedIn } from '@app/data/session/slice';
import { pullChanges } from '@app/data/sync/pullChanges';
import { startSending } from '@app/data/sync/startSending';

import {
  createShipment,
  deletePhoto,
  editShipment,
  mailLink,
  movePhoto,
  submitShipment,
  tagPhoto,
} from './acts';
import { createOffice, createPhone } from './phone';

let phone, office, shipmentId;
beforeEach(async () => {
  phone = await createPhone();
  office = await createOffice(phone.standIn);
  phone.setOnline(false);
  shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
});
afterEach(() => {
  phone.stop();
  vi.useRealTimers();
});

const onPhone = () => selectShipments(phone.store.getState()).get(shipmentId);
const onServer = () => office.call('getShipment', { id: shipmentId });
const valuesOf = async id =>
  (await office.call('getPhoto', { id })).tags.map(tag => tag.value);

const tag = (...args) => phone.tag(...args);

async function captureTagged(step, ...values) {
  const id = await phone.capture(shipmentId, step, step);
  await tag(id, step, ...values);
  return id;
}

async function captureRequired() {
  await captureTagged('Container doors', 'csqu 305438 3');
  await captureTagged('Seal', 'SL1234');
}

const SECOND_THOUGHTS = {
  corrected: ['RIGHT', id => tag(id, 'Seal', 'RIGHT')],
  cleared: ['SECOND', id => tag(id, 'Seal', '')],
  deleted: ['SECOND', id => phone.dispatch(deletePhoto(id))],
  moved: [
    'SECOND',
    async id => {
      const other = await phone.dispatch(createShipment({ reference: 'R2' }));
      await phone.dispatch(
        movePhoto(id, { shipmentId: other, stepId: phone.step('Seal').id }),
      );
    },
  ],
  retaken: ['FIRST', id => phone.retake(id, 'sharper')],
  'typed, then corrected': [
    'FIRST',
    async id => {
      await phone.dispatch(editShipment(shipmentId, { sealNo: 'FIRST' }));
      await tag(id, 'Seal', 'RIGHT');
    },
  ],
};

test.each(
  Object.keys(SECOND_THOUGHTS).flatMap(deed => [
    ['sent', deed],
    ['waiting', deed],
  ]),
)(
  'a %s seal photo is %s offline, and the phone shows the number that the server will store',
  async (state, deed) => {
    const [sealNo, act] = SECOND_THOUGHTS[deed];
    const id = await captureTagged('Seal', 'FIRST');
    await captureTagged('Seal', 'SECOND');
    if (state === 'sent') await phone.reconnect();
    phone.setOnline(false);

    await act(id);
    expect(onPhone().sealNo).toBe(sealNo);
    await phone.reconnect();
    expect(phone.entries()).toEqual([]);
    expect([onPhone(), await onServer()]).toMatchObject([
      { sealNo },
      { sealNo },
    ]);
  },
);

test('a shipment made, tagged and submitted offline shows at once, and is the same on the server later', async () => {
  await captureRequired();
  await phone.dispatch(submitShipment(shipmentId));
  const expected = {
    status: 'submitted',
    containerNo: 'CSQU3054383',
    sealNo: 'SL1234',
    photoCount: 2,
  };
  expect(onPhone()).toMatchObject({
    ...expected,
    waiting: { photos: 2, submit: true },
  });

  await phone.reconnect();

  expect(await onServer()).toMatchObject(expected);
  expect(onPhone()).toEqual(await onServer());
  expect(phone.disk.files.size).toBe(0);
});

test('offline, Submit is refused at once while a required tag is missing', async () => {
  await captureTagged('Container doors', 'CSQU3054383');
  await expect(
    phone.dispatch(submitShipment(shipmentId)),
  ).rejects.toMatchObject({
    problem: { missing: [{ stepId: phone.step('Seal').id }] },
  });
});

test('Submit names every photo that the device knows of, sent or waiting', async () => {
  await captureRequired();
  await phone.reconnect();
  phone.setOnline(false);
  await phone.capture(shipmentId, 'pallet');
  await phone.dispatch(submitShipment(shipmentId));
  const call = phone.spyOnCalls();
  await phone.reconnect();

  const [, { photoIds }] = call.mock.calls.find(
    ([name]) => name === 'submitShipment',
  );
  expect(photoIds.toSorted()).toEqual(
    (await office.photos()).map(({ id }) => id).sort(),
  );
});

test('Submit waits for as long as a photo cannot be stored', async () => {
  await captureRequired();
  await phone.reconnect();
  phone.standIn.queue.faultFor = name =>
    name === 'uploadPhoto' ? 'fail' : 'none';
  await phone.capture(shipmentId, 'pallet');
  await phone.dispatch(submitShipment(shipmentId));
  await phone.reconnect();

  expect((await onServer()).status).toBe('draft');
  expect(onPhone().waiting).toMatchObject({ photos: 1, submit: true });
});

test('a Submit that names a photo which the server has lost needs attention, and does not wait for ever', async () => {
  await captureRequired();
  await phone.dispatch(submitShipment(shipmentId));
  const submit = { ...phone.entries().at(-1), photoIds: [crypto.randomUUID()] };
  await phone.dispatch(updateOutbox({ put: [submit] }));

  await phone.reconnect();
  expect(phone.refusals()).toEqual(['Some photos have not been uploaded yet']);
});

test('a failing upload is tried again after 5 s, 30 s, 2 min and then every 10 min, and at once on reconnecting', async () => {
  await phone.reconnect();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const times = [];
  phone.standIn.queue.faultFor = () => (times.push(Date.now()), 'fail');

  await phone.capture(shipmentId, 'door');
  for (let round = 0; round < 5; round++) {
    await phone.settle();
    vi.advanceTimersToNextTimer();
  }
  await phone.settle();
  phone.setOnline(false);
  phone.setOnline(true);
  await phone.settle();

  expect(
    times.slice(1).map((time, index) => (time - times[index]) / 1000),
  ).toEqual([5, 30, 120, 600, 600, 0]);
});

test('a failure in the middle of many photos sends none of the earlier ones again', async () => {
  for (const picture of ['a', 'b', 'c', 'd'])
    await phone.capture(shipmentId, picture);
  let uploads = 0;
  phone.standIn.queue.faultFor = name =>
    name === 'uploadPhoto' && ++uploads === 3 ? 'loseReply' : 'none';

  await phone.reconnect();
  expect(phone.disk.files.size).toBe(2);
  await phone.reconnect();

  expect([
    uploads,
    (await onServer()).photoCount,
    onPhone().photoCount,
  ]).toEqual([5, 4, 4]);
});

test.each([
  ['hash', { sha256: '0'.repeat(64) }],
  ['photo', { id: crypto.randomUUID() }],
])('a reply that names another %s is no receipt', async (_, other) => {
  await phone.capture(shipmentId, 'door');
  const { createBackend } = phone.standIn;
  phone.standIn.createBackend = connection => ({
    call: async (...args) => ({
      ...(await createBackend(connection).call(...args)),
      ...other,
    }),
  });
  await phone.restart();
  await phone.reconnect();

  expect([
    phone.entries().map(entry => entry.kind),
    phone.disk.files.size,
  ]).toEqual([['addPhoto'], 1]);
});

test('two offline phones tag the same seal: both photos arrive, one tag steps aside, and correcting it lets Submit go', async () => {
  const seal = phone.step('Seal');
  await office.call('updateStep', {
    id: seal.id,
    items: [...seal.items, { kind: 'text', label: 'Colour' }],
  });
  await captureTagged('Container doors', 'CSQU3054383');
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  phone.setOnline(false);

  const other = await createPhone(phone.standIn);
  const theirs = await other.capture(shipmentId, 'their seal', 'Seal');
  await other.dispatch(
    tagPhoto(theirs, [
      { tagItemId: seal.items[0].id, value: 'SL1234', source: 'manual' },
    ]),
  );
  await other.settle();
  other.stop();

  const ours = await captureTagged('Seal', 'SL1234', 'Yellow');
  await phone.capture(shipmentId, 'pallet');
  await phone.dispatch(submitShipment(shipmentId));
  await phone.reconnect();
  expect(phone.refusals()).toEqual(['Already tagged in this shipment']);
  expect(await valuesOf(ours)).toEqual(['Yellow']);
  expect(await onServer()).toMatchObject({ status: 'draft', photoCount: 4 });

  await tag(ours, 'Seal', 'SL1235');
  await phone.settle();
  expect(await valuesOf(ours)).toEqual(['SL1235', 'Yellow']);
  expect([(await onServer()).status, phone.entries()]).toEqual([
    'submitted',
    [],
  ]);
});

test('a photo for a shipment that was closed meanwhile needs attention, holds up nothing else, and can be moved', async () => {
  await captureRequired();
  await phone.dispatch(submitShipment(shipmentId));
  await phone.reconnect();
  phone.setOnline(false);
  const late = await captureTagged('Seal', 'SL9999');
  const nextId = await phone.dispatch(createShipment({ reference: 'R2' }));
  await phone.capture(nextId, 'pallet');
  await office.call('closeShipment', { id: shipmentId });

  await phone.reconnect();
  expect(phone.refusals()).toEqual([
    'This shipment is closed and cannot be changed',
  ]);
  expect(await office.photos()).toHaveLength(3);

  const to = { shipmentId: nextId, stepId: phone.step('Paperwork').id };
  await phone.dispatch(movePhoto(late, to));
  await phone.settle();
  expect(await office.call('getPhoto', { id: late })).toMatchObject({
    ...to,
    tags: [{ value: 'SL9999' }],
  });
  expect(phone.entries()).toEqual([]);
});

test('a photo and its tag still arrive after their step was deleted', async () => {
  const id = await captureTagged('Seal', 'SL1234');
  await office.call('deleteStep', { id: phone.step('Seal').id });
  await phone.reconnect();
  expect(await valuesOf(id)).toEqual(['SL1234']);
});

test('a photo deleted after its reply was lost is deleted on the server too', async () => {
  const id = await phone.capture(shipmentId, 'blurred');
  phone.standIn.queue.faultFor = name =>
    name === 'uploadPhoto' ? 'loseReply' : 'none';
  await phone.reconnect();
  expect(await office.photos()).toHaveLength(1);

  await phone.dispatch(deletePhoto(id));
  await phone.settle();
  expect([await office.photos(), phone.entries()]).toEqual([[], []]);
});

test('a Submit whose reply was lost does not undo a reopen', async () => {
  await captureRequired();
  await phone.dispatch(submitShipment(shipmentId));
  phone.standIn.queue.faultFor = name =>
    name === 'submitShipment' ? 'loseReply' : 'none';
  await phone.reconnect();
  await office.call('reopenShipment', { id: shipmentId });

  phone.standIn.queue.faultFor = () => 'none';
  await phone.reconnect();
  expect([
    (await onServer()).status,
    onPhone().status,
    phone.entries(),
  ]).toEqual(['draft', 'draft', []]);
});

test("two people's edits to different fields both survive, and a deletion reaches the phone", async () => {
  await phone.reconnect();
  phone.setOnline(false);
  await phone.dispatch(editShipment(shipmentId, { sealNo: 'SL1234' }));
  await office.call('updateShipment', { id: shipmentId, bookingNo: 'BK5678' });
  await phone.reconnect();
  expect(onPhone()).toMatchObject({ sealNo: 'SL1234', bookingNo: 'BK5678' });

  await office.call('deleteShipment', { id: shipmentId });
  await phone.dispatch(pullChanges());
  expect(onPhone()).toBeUndefined();
});

test('an edit or a tag whose reply was lost does not undo what a colleague did next', async () => {
  const id = await captureTagged('Seal', 'FIRST');
  await phone.reconnect();
  const tags = [{ tagItemId: phone.step('Seal').items[0].id, value: 'THEIRS' }];

  for (const [route, ours, theirs] of [
    [
      'updateShipment',
      () => phone.dispatch(editShipment(shipmentId, { reference: 'OURS' })),
      { id: shipmentId, reference: 'THEIRS' },
    ],
    ['updateTags', () => tag(id, 'Seal', 'OURS'), { id, tags }],
  ]) {
    phone.standIn.queue.faultFor = name =>
      name === route ? 'loseReply' : 'none';
    await ours();
    await phone.settle();
    await office.call(route, theirs);
    phone.standIn.queue.faultFor = () => 'none';
    await phone.reconnect();
  }
  expect(await onServer()).toMatchObject({
    reference: 'THEIRS',
    sealNo: 'THEIRS',
  });
  expect(phone.entries()).toEqual([]);
});

test('of two windows, only one sends', async () => {
  onTestFinished(startSending(phone.store));
  await phone.capture(shipmentId, 'door');
  const call = phone.spyOnCalls();
  await phone.reconnect();
  expect(call.mock.calls.map(([name]) => name)).toEqual([
    'createShipment',
    'uploadPhoto',
  ]);
});

test('a link is mailed after the photos before it, and while mail is down holds up none after it', async () => {
  const sent = [];
  phone.standIn.queue.faultFor = name => {
    if (name === 'uploadPhoto' || name === 'createLink') sent.push(name);
    return name === 'createLink' ? 'fail' : 'none';
  };
  await phone.capture(shipmentId, 'before');
  await phone.dispatch(
    mailLink({ shipmentId, email: 'desk@customer.test', expiresInDays: 7 }),
  );
  await phone.capture(shipmentId, 'after');

  await phone.reconnect();
  expect(sent).toEqual(['uploadPhoto', 'createLink', 'uploadPhoto']);
  expect(phone.entries()).toMatchObject([{ kind: 'mailLink' }]);
});

test('a photo that always fails lets the later ones by, but not its own tag or Submit', async () => {
  await captureRequired();
  await phone.capture(shipmentId, 'pallet');
  await phone.dispatch(submitShipment(shipmentId));
  const cursed = phone.entries().find(entry => entry.kind === 'addPhoto');
  const { createBackend } = phone.standIn;
  let failing = true;
  phone.standIn.createBackend = connection => {
    const backend = createBackend(connection);
    const call = (name, input, options) =>
      failing && name === 'uploadPhoto' && input.id === cursed.id
        ? Promise.reject(new ProblemError('server_error'))
        : backend.call(name, input, options);
    return { ...backend, call };
  };
  await phone.restart();

  for (let attempt = 0; attempt < 3; attempt++) await phone.reconnect();
  expect(await onServer()).toMatchObject({ photoCount: 2, sealNo: 'SL1234' });
  expect(phone.entries().map(entry => entry.kind)).toEqual([
    'addPhoto',
    'tagPhoto',
    'submitShipment',
  ]);
  expect(phone.refusals()).toEqual([]);

  failing = false;
  await phone.reconnect();
  expect(await onServer()).toMatchObject({
    photoCount: 3,
    status: 'submitted',
  });
});

test('setting the clock back does not put off the next try', async () => {
  await phone.reconnect();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  phone.standIn.queue.faultFor = () => 'fail';
  await phone.capture(shipmentId, 'door');
  await phone.settle();

  phone.standIn.queue.faultFor = () => 'none';
  vi.setSystemTime(Date.now() - 86_400_000);
  vi.advanceTimersByTime(5000);
  await phone.settle();
  expect(await office.photos()).toHaveLength(1);
});

test('a duplicate that was corrected before it was sent needs no attention, and holds up no Submit', async () => {
  await captureRequired();
  const id = await captureTagged('Seal', 'SL1234');
  await tag(id, 'Seal', 'SL1235');
  await phone.dispatch(submitShipment(shipmentId));

  await phone.reconnect();
  expect([await valuesOf(id), phone.entries()]).toEqual([['SL1235'], []]);
  expect((await onServer()).status).toBe('submitted');
});

test('trying a refused edit again does not undo a later one', async () => {
  await captureRequired();
  await phone.reconnect();
  await office.call('submitShipment', { id: shipmentId });
  await phone.dispatch(
    editShipment(shipmentId, { reference: 'R2', bookingNo: 'OLD1' }),
  );
  await phone.settle();
  await office.call('reopenShipment', { id: shipmentId });
  await phone.dispatch(editShipment(shipmentId, { bookingNo: 'NEW1' }));
  await phone.settle();

  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect(await onServer()).toMatchObject({
    reference: 'R2',
    bookingNo: 'NEW1',
  });
});

test('a photo that was moved out before Submit, and then deleted, is in neither shipment', async () => {
  await captureRequired();
  const id = await phone.capture(shipmentId, 'wrong container');
  const otherId = await phone.dispatch(createShipment({ reference: 'R2' }));
  await phone.reconnect();
  phone.setOnline(false);
  await phone.dispatch(
    movePhoto(id, { shipmentId: otherId, stepId: phone.step('Loading').id }),
  );
  await phone.dispatch(submitShipment(shipmentId));
  await phone.dispatch(deletePhoto(id));

  await phone.reconnect();
  expect(phone.entries()).toEqual([]);
  expect(await office.photos()).toHaveLength(2);
  expect((await onServer()).status).toBe('submitted');
});

test('a refused deletion leaves the photo in every list', async () => {
  await captureRequired();
  const id = await phone.capture(shipmentId, 'pallet');
  await phone.reconnect();
  await office.call('submitShipment', { id: shipmentId });
  await phone.dispatch(deletePhoto(id));
  await phone.settle();

  const { photos, deletedIds } = selectLocalPhotos(phone.store.getState());
  expect(phone.refusals()).toHaveLength(1);
  expect([photos.has(id), deletedIds.has(id)]).toEqual([true, false]);
});

const CORRECTIONS = [
  ['corrected', id => tag(id, 'Seal', 'SL1234'), ['SL1234', null]],
  ['moved', (id, to) => phone.dispatch(movePhoto(id, to)), [null, 'SL1284']],
  ['deleted', id => phone.dispatch(deletePhoto(id)), [null, null]],
];

test.each(
  ['sent', 'waiting'].flatMap(state =>
    CORRECTIONS.map(correction => [state, ...correction]),
  ),
)(
  'once a %s seal photo is %s, both shipments show their final numbers all through the sending',
  async (state, _, change, expected) => {
    const otherId = await phone.dispatch(createShipment({ reference: 'R2' }));
    const id = await captureTagged('Seal', 'SL1284');
    if (state === 'sent') await phone.reconnect();
    phone.setOnline(false);
    await change(id, { shipmentId: otherId, stepId: phone.step('Seal').id });

    const shown = new Set();
    phone.store.subscribe(() => {
      const shipments = selectShipments(phone.store.getState());
      shown.add(
        [shipmentId, otherId].map(each => shipments.get(each).sealNo).join(),
      );
    });
    await phone.reconnect();
    expect([...shown]).toEqual([expected.join()]);
    expect(phone.entries()).toEqual([]);
  },
);

test('a photo that is discarded does not hold up the Submit that named it', async () => {
  await captureRequired();
  const id = await phone.capture(shipmentId, 'blurred');
  await phone.dispatch(submitShipment(shipmentId));
  await phone.dispatch(
    discardEntry(phone.entries().find(entry => entry.id === id)),
  );

  await phone.reconnect();
  expect([phone.entries(), (await onServer()).status]).toEqual([
    [],
    'submitted',
  ]);
});

test('a refused photo that is moved away does not hold up the Submit that named it', async () => {
  await captureRequired();
  const id = await phone.capture(shipmentId, 'one too many');
  const refused = {
    ...phone.entries().at(-1),
    refusal: problem('limit_reached'),
  };
  await phone.dispatch(submitShipment(shipmentId));
  await phone.dispatch(updateOutbox({ put: [refused] }));
  await phone.reconnect();
  expect((await onServer()).status).toBe('draft');

  phone.standIn.queue.faultFor = name =>
    name === 'uploadPhoto' ? 'fail' : 'none';
  const otherId = await phone.dispatch(createShipment({ reference: 'R2' }));
  await phone.dispatch(
    movePhoto(id, { shipmentId: otherId, stepId: refused.stepId }),
  );
  await phone.settle();
  expect((await onServer()).status).toBe('submitted');
});

test('the photos of a refused shipment wait with it, and follow once it is accepted', async () => {
  await phone.capture(shipmentId, 'door');
  const { id } = phone.store.getState().session.user;
  await office.call('updateUser', { id, role: 'viewer' });
  await phone.reconnect();
  expect(phone.refusals()).toEqual(["You don't have permission"]);

  await office.call('updateUser', { id, role: 'operator' });
  await phone.dispatch(sendAgain(phone.entries().slice(0, 1)));
  await phone.settle();
  expect(await office.photos()).toHaveLength(1);
});

test('a shipment that is saved before the first sync does not blame the server, and can be saved after it', async () => {
  const save = () => phone.dispatch(createShipment({ reference: 'Early' }));
  phone.dispatch(signedIn(phone.store.getState().session.user));
  await expect(save()).rejects.toThrow('has not loaded');
  await phone.dispatch(pullChanges());
  const id = await save();
  expect(selectShipments(phone.store.getState()).has(id)).toBe(true);
});
