import { afterAll, expect, onTestFinished, test } from 'vitest';

import { selectShipments } from '@app/data/local/shipments';
import { sendAgain } from '@app/data/outbox/attentionActions';
import { pullChanges } from '@app/data/sync/pullChanges';

import { startTestServer } from '../support/server';
import { createShipment, deletePhoto, editShipment } from './acts';
import { createPhone } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);

/** An operator without a signal, and a new shipment that expects -18 °C and fish. */
async function atTheReefer() {
  const backend = await inPlaceOfStandIn(server);
  const { admin } = backend.logins;
  const { items } = await admin.call('createStep', {
    name: 'Reefer',
    items: [
      { kind: 'number', label: 'Set point', unit: '°C' },
      { kind: 'text', label: 'Goods' },
      { kind: 'number', label: 'Vent', min: 0, max: 25 },
    ],
  });
  const expecting = (...values) => ({
    expected: values.map((value, index) => ({
      tagItemId: items[index].id,
      value,
    })),
  });
  const phone = await createPhone(backend);
  onTestFinished(() => phone.stop());
  phone.setOnline(false);
  const id = await phone.dispatch(
    createShipment({ reference: 'R', ...expecting('-18', 'Fish') }),
  );
  return {
    ...{ phone, admin, id, expecting },
    shown: () => selectShipments(phone.store.getState()).get(id),
    stored: () => admin.call('getShipment', { id }),
  };
}

test('without a signal, a device shows the mismatches and corrections that the server will store', async () => {
  const { phone, id, expecting, shown, stored } = await atTheReefer();
  async function expectAgreement(mismatchCount, correctionCount) {
    const { expected, tagMismatches, corrections } = shown();
    expect([shown().mismatchCount, corrections.length]).toEqual([
      mismatchCount,
      correctionCount,
    ]);
    await phone.reconnect();
    await phone.dispatch(pullChanges());
    expect(await stored()).toMatchObject({
      ...{ expected, tagMismatches, mismatchCount },
      corrections: corrections.map(({ at, doneAt, ...rest }) => rest),
    });
    phone.setOnline(false);
  }

  const photo = await phone.capture(id, 'display', 'Reefer');
  await phone.tag(photo, 'Reefer', '18', 'Meat', '30');
  await expectAgreement(3, 0);

  // Only the goods are edited away: the temperature is put right first.
  await phone.tag(photo, 'Reefer', '-18.0');
  await phone.dispatch(editShipment(id, expecting('-20', 'Meat')));
  await expectAgreement(2, 1);

  await phone.dispatch(deletePhoto(photo));
  await expectAgreement(0, 1);
});

test("only the expected value that crossed a colleague's change waits for its author", async () => {
  const { phone, admin, id, expecting, stored } = await atTheReefer();
  await phone.reconnect();
  phone.setOnline(false);
  await phone.dispatch(editShipment(id, expecting('-20', 'Meat')));
  await admin.call('updateShipment', { id, ...expecting('-25', 'Fish', '10') });
  await phone.reconnect();

  expect(await stored()).toMatchObject(expecting('-25', 'Meat', '10'));
  expect(
    phone.entries().flatMap(entry => entry.refusal.conflicts),
  ).toMatchObject([{ stored: '-25', byName: admin.displayName }]);
  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect(await stored()).toMatchObject(expecting('-20', 'Meat', '10'));
});
