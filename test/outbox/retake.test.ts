import { expect, onTestFinished, test, vi } from 'vitest';

import { selectPhotosOf } from '@app/data/local/photos';

import { deletePhoto, movePhoto, setDamage, submitShipment } from './acts';
import { atTheDock } from './dock';

let phone, office, x, y, seal;
atTheDock(dock => ({ phone, office, x, y, seal } = dock));

const idsOnPhone = () =>
  selectPhotosOf(phone.store.getState(), x).map(({ id }) => id);

test("an offline retake keeps the photo's place, its tags and a colleague's later mark, and a waiting Submit goes through", async () => {
  const pallet = await phone.capture(x, 'pallet', 'Seal');
  const [doors] = idsOnPhone();
  const sharper = await phone.retake(seal, 'sharper');
  await phone.dispatch(submitShipment(x));
  await office.call('markDamage', { id: seal, note: 'Bent' });
  expect(idsOnPhone()).toEqual([doors, sharper, pallet]);

  await phone.reconnect();
  expect(idsOnPhone()).toEqual([doors, sharper, pallet]);
  expect(await office.photoOf('seal')).toBeUndefined();
  expect(await office.photoOf('sharper')).toMatchObject({
    tags: [{ value: 'FIRST' }],
    damage: { note: 'Bent' },
  });
  expect((await office.call('getShipment', { id: x })).status).toBe(
    'submitted',
  );
});

test.each([
  ['submitted', () => office.call('submitShipment', { id: x })],
  [
    'in another step or shipment',
    () => office.call('movePhoto', { id: seal, shipmentId: y }),
  ],
  ['deleted', () => office.call('deletePhoto', { id: seal })],
])(
  'the retake of a photo that by then is %s is added beside it, and its author is told',
  async (what, deed) => {
    await phone.retake(seal, 'sharper');
    await deed();
    const old = await office.photoOf('seal');
    await phone.reconnect();
    await phone.restart();

    expect(await office.photoOf('seal')).toEqual(old);
    expect(await office.photoOf('sharper')).toMatchObject({
      shipmentId: x,
      replaces: null,
    });
    expect(phone.refusals()).toEqual([expect.stringContaining(what)]);
  },
);

test('a tag that was corrected on a retake arrives even if the retake inherits nothing', async () => {
  await phone.tag(await phone.retake(seal, 'sharper'), 'Seal', 'RIGHT');
  await office.call('deletePhoto', { id: seal });
  await phone.reconnect();
  expect((await office.photoOf('sharper')).tags).toMatchObject([
    { value: 'RIGHT' },
  ]);
});

test('a photo that is retaken before it was sent is never sent, and hands on its place, tags and mark', async () => {
  const blurred = await phone.capture(x, 'blurred', 'Seal');
  await phone.tag(blurred, 'Seal', 'SECOND');
  await phone.dispatch(setDamage(blurred, 'Cut'));
  vi.setSystemTime(Date.now() + 1000);
  onTestFinished(() => vi.useRealTimers());
  const pallet = await phone.capture(x, 'pallet', 'Seal');
  const best = await phone.retake(
    await phone.retake(blurred, 'better'),
    'best',
  );
  const call = phone.spyOnCalls();
  await phone.reconnect();

  expect(
    call.mock.calls.filter(([name]) => name === 'uploadPhoto'),
  ).toHaveLength(2);
  expect(idsOnPhone().slice(2)).toEqual([best, pallet]);
  expect(await office.photoOf('best')).toMatchObject({
    tags: [{ value: 'SECOND' }],
    damage: { note: 'Cut' },
  });
  expect(phone.disk.files.size).toBe(0);
});

test('an unsent retake that is moved replaces the old photo there', async () => {
  const sharper = await phone.retake(seal, 'sharper');
  const to = { shipmentId: y, stepId: phone.step('Loading').id };
  await phone.dispatch(movePhoto(sharper, to));
  await phone.reconnect();
  expect(await office.photoOf('sharper')).toMatchObject({
    ...to,
    replaces: seal,
    tags: [{ value: 'FIRST' }],
  });
  expect(phone.entries()).toEqual([]);
});

test('an unsent retake that is deleted takes the old photo with it', async () => {
  await phone.dispatch(deletePhoto(await phone.retake(seal, 'sharper')));
  const call = phone.spyOnCalls();
  await phone.reconnect();
  expect(call.mock.calls).toMatchObject([['deletePhoto', { id: seal }, {}]]);
  expect(await office.photos()).toHaveLength(1);
});
