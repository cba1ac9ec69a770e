import { expect, test } from 'vitest';

import { sendOnBehalfOf } from '@app/data/outbox/attentionActions';
import { selectOwner } from '@app/data/outbox/selectors';
import { pullChanges } from '@app/data/sync/pullChanges';

import { createShipment, submitShipment } from './acts';
import { atTheDock } from './dock';

let phone, office, x, operator;
atTheDock(dock => {
  ({ phone, office, x } = dock);
  operator = selectOwner(phone.store.getState());
});

const giveRole = role =>
  office.call('updateUser', { id: operator.userId, role });

test('the work of someone who was made a viewer goes by itself once their role is back', async () => {
  await phone.capture(x, 'pallet');
  await phone.dispatch(submitShipment(x));
  await giveRole('viewer');
  await phone.reconnect();
  expect(phone.entries()[0]).toMatchObject({
    refusal: { code: 'forbidden' },
    refusedAs: 'viewer',
  });

  await giveRole('operator');
  await phone.restart();
  await phone.dispatch(pullChanges());
  await phone.settle();
  expect(await office.call('getShipment', { id: x })).toMatchObject({
    photoCount: 3,
    status: 'submitted',
  });
});

test("what an admin sends for a demoted colleague stays that colleague's work", async () => {
  const z = await phone.dispatch(createShipment({ reference: 'Z' }));
  await phone.dispatch(submitShipment(x));
  await giveRole('viewer');
  await phone.reconnect();

  await phone.signIn('admin');
  await phone.dispatch(sendOnBehalfOf(operator));
  await phone.settle();
  const admin = phone.store.getState().session.user;
  expect(await office.call('getShipment', { id: z })).toMatchObject({
    createdBy: operator.userId,
    creationSentBy: admin.id,
  });
  expect(await office.call('getShipment', { id: x })).toMatchObject({
    submittedBy: operator.userId,
    submissionSentBy: admin.id,
  });
});
