import { expect, test } from 'vitest';

import { sendAgain } from '@app/data/outbox/attentionActions';
import { keepPhoto } from '@app/data/outbox/keepPhoto';
import { perform } from '@app/data/outbox/perform';
import { pullChanges } from '@app/data/sync/pullChanges';

import { deletePhoto } from './acts';
import { addToX, atTheDock, moveTo } from './dock';

let phone, office, x, y, seal;
atTheDock(dock => ({ phone, office, x, y, seal } = dock));

const [MINE, THEIRS] = ['1000x750;A1,1 90,90', '1000x750;R5,5 70,70'];

const draw = (photoId, drawing = MINE) =>
  phone.dispatch(
    perform('setDrawing', {
      photoId,
      drawing,
      seen: phone.photo(photoId).drawing,
    }),
  );
const retake = (replaces, uri) =>
  phone.dispatch(
    keepPhoto({
      picture: { uri },
      shipmentId: x,
      stepId: phone.step('Seal').id,
      origin: 'camera',
      replaces,
      dropsDrawing: phone.photo(replaces).drawing ?? undefined,
    }),
  );
const officeDraws = () =>
  office.call('setDrawing', { id: seal, drawing: THEIRS });
async function seeTheirDrawing() {
  await officeDraws();
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  phone.setOnline(false);
}

test('a drawing made offline on a waiting photo outlasts a restart, and moves with the photo', async () => {
  const id = await addToX('dent');
  await draw(id);
  await moveTo(y, id);
  await phone.restart();
  expect(phone.photo(id).drawing).toBe(MINE);
  await phone.reconnect();
  expect(await office.photoOf('dent')).toMatchObject({
    shipmentId: y,
    drawing: MINE,
  });
});

test("a drawing that crosses a colleague's waits for its author's choice", async () => {
  await draw(seal);
  await officeDraws();
  await phone.reconnect();
  expect(phone.refusals()).toEqual(['Demo Admin has changed this meanwhile']);
  expect((await office.photoOf('seal')).drawing).toBe(THEIRS);
  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect((await office.photoOf('seal')).drawing).toBe(MINE);
});

test('a retake never inherits a drawing, whether that was stored or still waits', async () => {
  await seeTheirDrawing();
  const second = await retake(seal, 'second');
  await draw(second);
  const third = await retake(second, 'third');
  expect(phone.photo(third)).toMatchObject({ replaces: seal, drawing: null });
  await phone.reconnect();
  expect(await office.photoOf('third')).toMatchObject({
    replaces: seal,
    drawing: null,
  });
  expect(phone.entries()).toEqual([]);
});

test('a photo with a drawing that the retaker never saw stays, and the retaker is told', async () => {
  await retake(seal, 'sharper');
  await officeDraws();
  await phone.reconnect();
  expect((await office.photoOf('seal')).drawing).toBe(THEIRS);
  expect((await office.photoOf('sharper')).replaces).toBeNull();
  expect(phone.refusals()).toEqual([expect.stringContaining('drawn on')]);
});

test('a deletion stops at a drawing that its author never saw', async () => {
  await phone.dispatch(deletePhoto(seal));
  await officeDraws();
  await phone.reconnect();
  expect((await office.photoOf('seal')).drawing).toBe(THEIRS);
  expect(phone.refusals()).toHaveLength(1);
});

test('deleting the unsent retake of a drawn photo crosses nobody', async () => {
  await seeTheirDrawing();
  await phone.dispatch(deletePhoto(await retake(seal, 'second')));
  await phone.reconnect();
  expect([await office.photoOf('seal'), phone.entries()]).toEqual([
    undefined,
    [],
  ]);
});

test("damage keeps its type and count offline, and a colleague's other count is noticed", async () => {
  const damage = { note: '', type: 'wet', count: 6 } as const;
  await phone.dispatch(perform('setDamage', { photoId: seal, damage }));
  expect(phone.photo(seal).damage).toEqual(damage);
  await office.call('markDamage', { id: seal, ...damage, count: 4 });
  await phone.reconnect();
  expect(phone.entries()[0].refusal.conflicts).toContainEqual(
    expect.objectContaining({ field: 'damageCount', stored: '4' }),
  );
  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect((await office.photoOf('seal')).damage).toEqual(damage);
});
