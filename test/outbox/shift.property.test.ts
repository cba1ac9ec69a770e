import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ProblemError } from '@stowshot/data';

import { selectPhotos } from '@app/data/local/photos';
import { sendAgain } from '@app/data/outbox/attentionActions';
import { selectStuckIds } from '@app/data/outbox/selectors';
import { pullChanges } from '@app/data/sync/pullChanges';

import {
  createShipment,
  deletePhoto,
  editShipment,
  movePhoto,
  submitShipment,
  tagPhoto,
} from './acts';
import { createOffice, createPhone, sha256 } from './phone';

async function startShift() {
  const phone = await createPhone();
  const office = await createOffice(phone.standIn);
  // With nothing required, Submit succeeds often enough to matter.
  for (const { id, items } of (await office.call('listSteps', {})).items)
    await office.call('updateStep', {
      id,
      items: items.map(item => ({ ...item, required: false })),
    });
  await phone.signIn('operator');

  const shipmentIds = [
    await phone.dispatch(createShipment({ reference: 'First' })),
  ];
  const shots = [];
  const pick = (list, n) => list[n % list.length];
  const withPhoto = act => async (n, m) => {
    const shot = pick(shots, n);
    const photo = selectPhotos(phone.store.getState()).get(shot?.id);
    if (photo) await act(photo, m, shot);
  };

  const moves = {
    create: async () =>
      shipmentIds.push(
        await phone.dispatch(createShipment({ reference: 'Next' })),
      ),
    async capture(n, m) {
      const shot = {
        picture: `picture ${shots.length}`,
        id: undefined,
        deleted: false,
      };
      shots.push(shot);
      shot.id = await phone.capture(
        pick(shipmentIds, n),
        shot.picture,
        pick(['Seal', 'Loading'], m),
      );
    },
    edit: (n, m) =>
      phone.dispatch(
        editShipment(pick(shipmentIds, n), { reference: `R${m}` }),
      ),
    submit: n => phone.dispatch(submitShipment(pick(shipmentIds, n))),
    tag: withPhoto((photo, m) =>
      phone.dispatch(
        tagPhoto(photo.id, [
          {
            tagItemId: phone.step('Seal').items[0].id,
            value: `SL000${m % 2}`,
            source: 'manual',
          },
        ]),
      ),
    ),
    move: withPhoto((photo, m) =>
      phone.dispatch(
        movePhoto(photo.id, {
          shipmentId: pick(shipmentIds, m),
          stepId: phone.step('Seal').id,
        }),
      ),
    ),
    delete: withPhoto((photo, _m, shot) => {
      shot.deleted = true;
      return phone.dispatch(deletePhoto(photo.id));
    }),
    loseSignal: async () => phone.setOnline(false),
    reconnect: () => phone.reconnect(),
    pull: () => phone.dispatch(pullChanges()),
    tryAgain: () =>
      phone.dispatch(sendAgain(phone.entries().filter(entry => entry.refusal))),
    async officeCloses(n) {
      await office.call('submitShipment', { id: pick(shipmentIds, n) });
      await office.call('closeShipment', { id: pick(shipmentIds, n) });
    },
    async officeDeletes(n) {
      // With nothing under way, the list below is exactly what the deletion takes.
      await phone.settle();
      const id = pick(shipmentIds, n);
      const doomed = (await office.photos()).filter(
        photo => photo.shipmentId === id,
      );
      await office.call('deleteShipment', { id });
      for (const shot of shots)
        shot.deleted ||= doomed.some(
          photo => photo.sha256 === sha256(shot.picture),
        );
    },
  };
  return { phone, office, shots, moves };
}

const event = fc.record({
  move: fc.constantFrom(
    ...'capture capture capture capture tag tag reconnect reconnect create edit submit move delete loseSignal pull tryAgain officeCloses officeDeletes'.split(
      ' ',
    ),
  ),
  n: fc.nat(20),
  m: fc.nat(20),
  crashAfter: fc.option(fc.nat(8), { freq: 2 }),
});
const faults = fc.array(
  fc.constantFrom('none', 'none', 'none', 'fail', 'loseReply'),
  { maxLength: 120, size: 'max' },
);

test('whatever happens in a shift, each photo ends on the server exactly once or needs attention', async () => {
  const seen = { stored: 0, needingAttention: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, { maxLength: 40, size: 'max' }),
      faults,
      async (events, [...faultsToCome]) => {
        const { phone, office, shots, moves } = await startShift();
        phone.standIn.queue.faultFor = () => faultsToCome.pop() ?? 'none';
        for (const { move, n, m, crashAfter } of events) {
          const act = () =>
            moves[move](n, m).catch(error => {
              if (!(error instanceof ProblemError)) throw error;
            });
          await (crashAfter === null || move.startsWith('office')
            ? act()
            : phone.crashDuring(crashAfter, act));
        }

        faultsToCome.length = 0;
        await phone.settle();
        await phone.reconnect();
        phone.stop();

        const stored = await office.photos();
        const stuck = selectStuckIds(phone.store.getState());
        expect(phone.entries().filter(entry => !stuck.has(entry.id))).toEqual(
          [],
        );
        const kept = phone
          .entries()
          .flatMap(
            entry =>
              (entry.kind === 'addPhoto' &&
                phone.disk.files.get(entry.fileName)) ||
              [],
          );
        expect([...phone.disk.files.values()].sort()).toEqual(kept.sort());

        for (const { picture, id, deleted } of shots) {
          const copies =
            stored.filter(photo => photo.sha256 === sha256(picture)).length +
            Number(kept.includes(picture));
          // A shot with no id never counted as saved.
          if (id && !deleted) expect(copies, picture).toBe(1);
          else expect(copies, picture).toBeLessThan(2);
        }
        seen.stored += stored.length;
        seen.needingAttention += kept.length;
      },
    ),
    { numRuns: 150 },
  );
  expect(seen.stored).toBeGreaterThan(100);
  expect(seen.needingAttention).toBeGreaterThan(20);
});
