// Two devices and an admin at a desk work on the same few shipments. Every value that they write is unique.
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { ProblemError } from '@stowshot/data';

import { selectPhotos } from '@app/data/local/photos';
import { selectShipments } from '@app/data/local/shipments';
import { discardEntry, sendAgain } from '@app/data/outbox/attentionActions';
import { selectStuckIds } from '@app/data/outbox/selectors';
import { pullChanges } from '@app/data/sync/pullChanges';

import { createStandIn } from '../../dev/stand-in/backend';
import { startTestServer } from '../support/server';
import {
  deletePhoto,
  editShipment,
  movePhoto,
  setDamage,
  submitShipment,
} from './acts';
import { createOffice, createPhone, sha256 } from './phone';
import { inPlaceOfStandIn } from './real-server';

const STEPS = ['Seal', 'Loading'];
const pick = (list, n) => list[n % list.length];
const valuesOn = photo => [
  photo.damage?.note,
  ...photo.tags.map(tag => tag.value),
];

async function gatherCrew(backend) {
  const office = await createOffice(backend);
  for (const { id, items } of (await office.call('listSteps', {})).items)
    await office.call('updateStep', {
      id,
      items: items.map(item => ({ ...item, required: false })),
    });
  const shipmentIds = [];
  for (const reference of ['X', 'Y', 'Z'])
    shipmentIds.push((await office.call('createShipment', { reference })).id);
  const phones = [
    await createPhone(backend),
    await createPhone(backend, 'admin'),
  ];

  /** The photos, by their hashes, and the values that nobody has replaced or deleted while looking at them. */
  const owed = new Set();
  const release = (...work) => work.forEach(each => owed.delete(each));
  const hashes = new Map();
  let count = 0;
  async function record(write) {
    const value = `WORK${count++}X`;
    await write(value);
    owed.add(value);
  }
  async function shoot(take) {
    const picture = `picture ${count++}`;
    hashes.set(await take(picture), sha256(picture));
    owed.add(sha256(picture));
  }

  const withPhoto = act => async (phone, n, m) => {
    const photo = pick([...selectPhotos(phone.store.getState()).values()], n);
    if (photo) await act(phone, photo, m);
  };
  const withConflict = act => async (phone, n) => {
    const entry = pick(
      phone.entries().filter(({ refusal }) => refusal?.conflicts),
      n,
    );
    if (entry) await act(phone, entry);
  };
  /** Doing the same again replaces what stood under "Needs attention", before its own author. */
  async function anew(phone, id, kinds, act) {
    const refused = phone
      .entries()
      .filter(
        entry =>
          entry.refusal &&
          kinds.includes(entry.kind) &&
          [id, phone.photo(id)?.replaces].includes(
            entry.photoId ?? entry.shipmentId,
          ),
      );
    await act();
    release(...refused.flatMap(entry => workIn(phone, entry)));
  }
  const stepOf = photo =>
    STEPS.find(name => phones[0].step(name).id === photo.stepId);
  const itemOf = photo => phones[0].tagsOf(stepOf(photo))[0].id;
  const tagOf = photo =>
    photo.tags.find(tag => tag.tagItemId === itemOf(photo))?.value;

  const moves = {
    capture: (phone, n, m) =>
      shoot(picture =>
        phone.capture(pick(shipmentIds, n), picture, pick(STEPS, m)),
      ),
    retake: withPhoto(async (phone, photo) => {
      await shoot(picture => phone.retake(photo.id, picture));
      release(hashes.get(photo.id));
    }),
    tag: withPhoto(async (phone, photo) => {
      await anew(phone, photo.id, ['tagPhoto'], () =>
        record(value => phone.tag(photo.id, stepOf(photo), value)),
      );
      release(tagOf(photo));
    }),
    mark: withPhoto(async (phone, photo, m) => {
      const save = note => phone.dispatch(setDamage(photo.id, note));
      await anew(phone, photo.id, ['setDamage'], () =>
        m % 4 ? record(save) : save(null),
      );
      release(photo.damage?.note);
    }),
    move: withPhoto((phone, photo, m) =>
      phone.dispatch(
        movePhoto(photo.id, {
          shipmentId: pick(shipmentIds, m),
          stepId: phone.step(pick(STEPS, m)).id,
        }),
      ),
    ),
    delete: withPhoto(async (phone, photo) => {
      await anew(phone, photo.id, ['tagPhoto', 'setDamage'], () =>
        phone.dispatch(deletePhoto(photo.id)),
      );
      release(hashes.get(photo.id), ...valuesOn(photo));
    }),
    async edit(phone, n) {
      const id = pick(shipmentIds, n);
      const seen = selectShipments(phone.store.getState()).get(id);
      await anew(phone, id, ['editShipment'], () =>
        record(bookingNo => phone.dispatch(editShipment(id, { bookingNo }))),
      );
      release(seen.bookingNo);
    },
    submit: (phone, n) => phone.dispatch(submitShipment(pick(shipmentIds, n))),
    useMine: withConflict(async (phone, entry) => {
      await phone.dispatch(sendAgain([entry]));
      release(...entry.refusal.conflicts.map(({ stored }) => stored));
    }),
    keepTheirs: withConflict(async (phone, entry) => {
      await phone.dispatch(discardEntry(entry));
      release(...workIn(phone, entry));
    }),
    tryAgain: phone =>
      phone.dispatch(
        sendAgain(phone.entries().filter(entry => !entry.refusal?.conflicts)),
      ),
    loseSignal: async phone => phone.setOnline(false),
    async reconnect(phone) {
      await phone.reconnect();
      await phone.dispatch(pullChanges());
    },
    restart: phone => phone.restart(),
    async officeTags(_phone, n) {
      await settle();
      const photo = pick(await office.photos(), n);
      if (!photo) return;
      await record(value =>
        office.call('updateTags', {
          id: photo.id,
          tags: [{ tagItemId: itemOf(photo), value, was: tagOf(photo) ?? '' }],
        }),
      );
      release(tagOf(photo));
    },
    officeSubmits: (_phone, n) =>
      office.call('submitShipment', { id: pick(shipmentIds, n) }),
    officeReopens: (_phone, n) =>
      office.call('reopenShipment', { id: pick(shipmentIds, n) }),
    async officeDeletes() {
      await settle();
      const [id] = shipmentIds;
      const doomed = (await office.photos()).filter(
        photo => photo.shipmentId === id,
      );
      const { bookingNo } = await office.call('getShipment', { id });
      await office.call('deleteShipment', { id });
      release(bookingNo);
      for (const photo of doomed) release(photo.sha256, ...valuesOn(photo));
    },
  };
  const settle = () => Promise.all(phones.map(phone => phone.settle()));
  return { office, phones, moves, owed, settle };
}

function workIn(phone, { fileName, tags = [], damage, fields }) {
  const picture = phone.disk.files.get(fileName);
  return [
    picture && sha256(picture),
    fields?.bookingNo,
    ...valuesOn({ tags, damage }),
  ];
}

const WEIGHTS = {
  ...{
    capture: 4,
    retake: 4,
    tag: 5,
    mark: 4,
    move: 3,
    delete: 2,
    edit: 2,
    submit: 1,
  },
  ...{
    useMine: 2,
    keepTheirs: 1,
    tryAgain: 1,
    loseSignal: 4,
    reconnect: 7,
    restart: 1,
  },
  ...{ officeTags: 2, officeSubmits: 1, officeReopens: 2, officeDeletes: 1 },
};
const event = fc.record({
  move: fc.oneof(
    ...Object.entries(WEIGHTS).map(([move, weight]) => ({
      arbitrary: fc.constant(move),
      weight,
    })),
  ),
  who: fc.nat(1),
  n: fc.nat(5),
  m: fc.nat(11),
});
const faults = fc.array(
  fc.constantFrom('none', 'none', 'none', 'none', 'fail', 'loseReply'),
  { maxLength: 80, size: 'max' },
);

/** Resolves to what the shifts ended with, so that a test can show that they were not idle. */
async function workShifts(numRuns, newBackend) {
  const seen = { retakes: 0, conflicts: 0 };
  const shift = async (events, [...faultsToCome]) => {
    const backend = await newBackend();
    const { office, phones, moves, owed, settle } = await gatherCrew(backend);
    backend.queue.faultFor = () => faultsToCome.pop() ?? 'none';
    for (const { move, who, n, m } of events) {
      await moves[move](phones[who], n, m).catch(error => {
        if (!(error instanceof ProblemError)) throw error;
      });
    }
    faultsToCome.length = 0;
    await settle();
    for (const phone of phones) await phone.reconnect();
    for (const phone of phones) phone.stop();

    const photos = await office.photos();
    const { items: shipments } = await office.call('listShipments', {});
    const accounted = new Set([
      ...photos.flatMap(photo => [photo.sha256, ...valuesOn(photo)]),
      ...shipments.map(({ bookingNo }) => bookingNo),
    ]);
    for (const phone of phones) {
      const entries = phone.entries();
      const stuck = selectStuckIds(phone.store.getState());
      expect(entries.filter(({ id }) => !stuck.has(id))).toEqual([]);
      expect(entries.map(entry => entry.fileName)).toEqual(
        expect.arrayContaining([...phone.disk.files.keys()]),
      );
      for (const work of entries.flatMap(entry => workIn(phone, entry)))
        accounted.add(work);
      seen.conflicts += entries.filter(
        entry => entry.refusal?.conflicts,
      ).length;
    }
    expect([...owed].filter(work => !accounted.has(work))).toEqual([]);
    expect(new Set(photos.map(photo => photo.sha256)).size).toBe(photos.length);
    seen.retakes += photos.filter(photo => photo.replaces).length;
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, { minLength: 30, maxLength: 70, size: 'max' }),
      faults,
      shift,
    ),
    { numRuns },
  );
  return seen;
}

test('whatever a crew does, each photo, tag and damage mark ends on the server, knowingly replaced, or before its author', async () => {
  const seen = await workShifts(100, createStandIn);
  expect(seen.retakes).toBeGreaterThan(30);
  expect(seen.conflicts).toBeGreaterThan(10);
}, 300_000);

test('the same holds on the real server', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const seen = await workShifts(12, () => inPlaceOfStandIn(server));
  expect(seen.retakes).toBeGreaterThan(0);
}, 300_000);
