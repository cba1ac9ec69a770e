import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { byPlace, ProblemError } from '@stowshot/data';

import * as operations from '@app/data/operations';

import {
  createShipment,
  deletePhoto,
  editShipment,
  mailLink,
  movePhoto,
  setDamage,
  submitShipment,
} from './acts';
import { atTheDock } from './dock';
import { createOffice, createPhone, sha256 } from './phone';

describe('at the dock', () => {
  let phone, office, x, y, seal;
  atTheDock(dock => ({ phone, office, x, y, seal } = dock));

  /** Reconnects, and gives these pictures and kinds of call in the order in which they are sent. */
  async function sentOf(...names) {
    const calls = phone.spyOnCalls();
    await phone.reconnect();
    return calls.mock.calls.flatMap(([call, input]) =>
      names.filter(name => name === call || sha256(name) === input.sha256),
    );
  }
  const expectOrder = async (...names) =>
    expect(await sentOf(...names)).toEqual(names);

  test('tagged and damage photos go before the plain ones of every shipment, and Submit after its own', async () => {
    await phone.capture(y, 'elsewhere');
    await phone.capture(x, 'plain');
    await phone.dispatch(setDamage(await phone.capture(x, 'dent'), 'Dent'));
    await phone.tag(await phone.capture(x, 'last', 'Seal'), 'Seal', 'SECOND');
    await phone.dispatch(submitShipment(x));

    const [first, second, ...rest] = await sentOf(
      'elsewhere',
      'plain',
      'dent',
      'last',
      'submitShipment',
    );
    expect([first, second]).toEqual(['dent', 'last']);
    expect(rest.filter(name => name !== 'elsewhere')).toEqual([
      'plain',
      'submitShipment',
    ]);
    expect(phone.entries()).toEqual([]);
  });

  test('a correction to a sent photo does not wait for the queue, and a mailed link does', async () => {
    await phone.capture(x, 'plain');
    await phone.dispatch(
      mailLink({
        shipmentId: x,
        email: 'desk@customer.test',
        expiresInDays: 7,
      }),
    );
    await phone.tag(seal, 'Seal', 'RIGHT');
    await expectOrder('updateTags', 'plain', 'createLink');
  });

  test('a damage photo that was taken after Submit stays behind it', async () => {
    await phone.capture(x, 'plain');
    await phone.tag(await phone.capture(x, 'last', 'Seal'), 'Seal', 'SECOND');
    await phone.dispatch(submitShipment(x));
    await phone.dispatch(setDamage(await phone.capture(x, 'late'), 'Dent'));
    await expectOrder('last', 'plain', 'submitShipment', 'late');
  });

  test('photos whose time may prove doubtful keep their order within a step', async () => {
    await phone.restart();
    await phone.capture(x, 'other step', 'Seal');
    await phone.capture(x, 'plain');
    await phone.dispatch(setDamage(await phone.capture(x, 'dent'), 'Dent'));
    await expectOrder('plain', 'dent', 'other step');
  });

  test('a tag that keeps failing holds up no earlier photo', async () => {
    await phone.capture(x, 'plain');
    await phone.tag(seal, 'Seal', 'RIGHT');
    phone.standIn.queue.faultFor = name =>
      name === 'updateTags' ? 'fail' : 'none';
    await phone.reconnect();
    expect(await office.photoOf('plain')).toBeDefined();
  });
});

/** Does these deeds offline and sends them. Gives the order of the uploads, and all that came of them. */
async function work(deeds) {
  const phone = await createPhone();
  const office = await createOffice(phone.standIn);
  for (const step of (await office.call('listSteps', {})).items) {
    const items = step.items.map(item => ({ ...item, required: false }));
    await office.call('updateStep', { id: step.id, items });
  }
  await phone.signIn('operator');
  phone.setOnline(false);
  const drafts = [
    await phone.dispatch(createShipment({ reference: 'X' })),
    await phone.dispatch(createShipment({ reference: 'Y' })),
  ];
  const calls = phone.spyOnCalls();
  const ids = [];

  for (const [index, { deed, n, m }] of deeds.entries()) {
    const shipmentId = drafts[Number(m % 4 === 0)];
    const stepId = phone.step('Seal').id;
    const shown = ids.filter(phone.photo);
    const id = shown[n % shown.length];
    const acts = {
      capture: async () =>
        ids.push(
          await phone.capture(
            shipmentId,
            `${index}`,
            n % 4 ? 'Seal' : 'Loading',
          ),
        ),
      retake: async () => id && ids.push(await phone.retake(id, `${index}`)),
      tag: () => phone.tag(id, 'Seal', ['', 'SL01', 'SL02', 'SL03'][m % 4]),
      mark: () => phone.dispatch(setDamage(id, m % 3 ? 'Dent' : null)),
      move: () => phone.dispatch(movePhoto(id, { shipmentId, stepId })),
      delete: () => phone.dispatch(deletePhoto(id)),
      type: () =>
        phone.dispatch(
          editShipment(shipmentId, { sealNo: n % 2 ? 'SL01' : null }),
        ),
      submit: () => phone.dispatch(submitShipment(shipmentId)),
      send: () => phone.reconnect().then(() => phone.setOnline(false)),
    };
    await acts[deed]().catch(error => {
      if (!(error instanceof ProblemError)) throw error;
    });
  }
  await phone.reconnect();
  phone.stop();

  const shipments = await Promise.all(
    drafts.map(id => office.call('getShipment', { id })),
  );
  return {
    order: calls.mock.calls.flatMap(([, input]) => input.sha256 ?? []).join(),
    outcome: {
      shipments: shipments.map(each => [
        each.status,
        each.sealNo,
        each.numbersFromTags,
        each.foundNumbers,
      ]),
      photos: (await office.photos())
        .sort(byPlace)
        .map(photo => [
          photo.sha256,
          drafts.indexOf(photo.shipmentId),
          photo.stepId === phone.step('Seal').id,
          photo.tags.map(tag => tag.value),
          photo.damage?.note,
          photo.addedAfterSubmission,
        ]),
      left: phone.entries().map(({ kind, refusal }) => [kind, refusal?.code]),
    },
  };
}

test('whatever goes first, the outcome is that of sending everything in its order', async () => {
  const deed = fc.constantFrom(
    ...'capture capture capture capture capture capture tag tag tag tag mark retake retake move delete type submit send'.split(
      ' ',
    ),
  );
  const deeds = fc.array(fc.record({ deed, n: fc.nat(23), m: fc.nat(23) }), {
    minLength: 8,
    maxLength: 30,
    size: 'max',
  });
  let reordered = 0;
  await fc.assert(
    fc.asyncProperty(deeds, async script => {
      const hurried = await work(script);
      const switches = [operations.tagPhoto, operations.setDamage].map(
        operation =>
          vi.spyOn(operation, 'goesFirst', 'get').mockReturnValue(undefined),
      );
      const inOrder = await work(script).finally(() =>
        switches.forEach(each => each.mockRestore()),
      );
      expect(hurried.outcome).toEqual(inOrder.outcome);
      if (hurried.order !== inOrder.order) reordered += 1;
    }),
    { numRuns: 60 },
  );
  expect(reordered).toBeGreaterThan(12);
});
