import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const anyone = apiClient(server.url);
const org = await createOrganisation(server);
const { call } = org.admin;

const newAddress = () => `${randomUUID()}@new.test`;
const newCustomer = () => call('createCustomer', { name: randomUUID() });
const newSite = () =>
  call('createSite', { name: randomUUID(), timeZone: 'Europe/Oslo' });

test.each([
  ['customerId', newCustomer],
  ['homeSiteId', newSite],
])(
  '%s comes with the invitation, however often it is sent',
  async (field, create) => {
    const place = { [field]: (await create()).id };
    const email = newAddress();
    const sent = async request => ({
      ...(await request),
      ...(await server.mailbox.nextMailTo(email)),
    });
    const invite = (fields = {}) =>
      sent(call('inviteUser', { email, role: 'viewer', ...fields }));

    await invite(place);
    await call('withdrawInvitation', { id: (await invite()).id });
    const { id } = await invite();
    const { code } = await sent(call('resendInvitation', { id }));

    const { user } = await anyone('confirmSignUp', {
      code,
      password: 'a long password',
      displayName: 'Newcomer',
    });
    expect(user).toMatchObject({ role: 'viewer', ...place });
  },
);

test('an invitation that is readdressed to a customer’s viewer keeps their tie, and loses its home site', async () => {
  const { id: customerId } = await newCustomer();
  const email = newAddress();
  await call('inviteUser', { email, role: 'viewer', customerId });
  const { id } = await call('inviteUser', {
    email: newAddress(),
    role: 'viewer',
    homeSiteId: (await newSite()).id,
  });
  expect(await call('resendInvitation', { id, email })).toMatchObject({
    customerId,
    homeSiteId: null,
  });
});

test('only an admin who says so lifts a tie', async () => {
  const customer = await newCustomer();
  const viewer = await org.customersViewer(customer);
  const { id, email } = viewer;
  const tied = { role: 'viewer', customerId: customer.id };

  expect(
    (await refusalOf(call('updateUser', { id, role: 'operator' }))).status,
  ).toBe(422);
  expect(
    await viewer.call('updateMe', { displayName: 'Cleo', customerId: null }),
  ).toMatchObject(tied);
  await call('updateCustomer', { id: customer.id, archived: true });
  await call('removeUser', { id });
  expect(
    (await refusalOf(call('deleteCustomer', { id: customer.id }))).code,
  ).toBe('in_use');
  expect(
    await call('updateUser', { id, role: 'viewer', active: true }),
  ).toMatchObject(tied);

  await call('removeUser', { id });
  const asOperator = call('inviteUser', { email, role: 'operator' });
  expect((await refusalOf(asOperator)).fields).toHaveProperty('customerId');
  await call('inviteUser', { email, role: 'viewer' });
  const { code: inviteCode } = await server.mailbox.nextMailTo(email);
  const returner = apiClient(
    server.url,
    (await anyone('signIn', viewer)).accessToken,
  );
  await returner('enterOrganisation', { inviteCode });
  expect(await returner('getMe', {})).toMatchObject(tied);

  const lifted = { role: 'operator', customerId: null };
  await call('updateUser', { id, ...lifted });
  expect(await returner('getMe', {})).toMatchObject(lifted);
});

test('only a viewer is tied, and only to a customer of the organisation', async () => {
  const other = await createOrganisation(server);
  const foreign = await other.admin.call('createCustomer', { name: 'Theirs' });
  const refusals = [
    call('updateUser', {
      id: org.operator.id,
      customerId: (await newCustomer()).id,
    }),
    call('updateUser', { id: org.viewer.id, customerId: foreign.id }),
    call('inviteUser', {
      email: newAddress(),
      role: 'viewer',
      customerId: foreign.id,
    }),
    org.viewer.call('updateMe', { homeSiteId: foreign.id }),
  ].map(refusalOf);
  expect((await Promise.all(refusals)).map(each => each.status)).toEqual([
    422, 404, 404, 404,
  ]);
});

test('a customer and site can be deleted once their invitation has ended', async () => {
  const [customer, site] = [await newCustomer(), await newSite()];
  const viewer = { email: newAddress(), role: 'viewer' };
  await call('inviteUser', { ...viewer, homeSiteId: site.id });
  const { id, homeSiteId } = await call('inviteUser', {
    ...viewer,
    customerId: customer.id,
  });
  expect(homeSiteId).toBeNull();
  expect(
    (await refusalOf(call('deleteCustomer', { id: customer.id }))).code,
  ).toBe('in_use');

  await call('withdrawInvitation', { id });
  await call('deleteCustomer', { id: customer.id });
  await call('deleteSite', { id: site.id });
  expect((await refusalOf(call('getSite', { id: site.id }))).status).toBe(404);
});

test('people choose their own home site, and admins their exception mail', async () => {
  const { operator } = org;
  const { id: homeSiteId } = await newSite();
  await operator.call('updateMe', { homeSiteId });
  const askForMail = () => operator.call('updateMe', { mailOnException: true });
  expect((await refusalOf(askForMail())).code).toBe('forbidden');

  await call('updateUser', { id: operator.id, role: 'admin' });
  await askForMail();
  await operator.call('updateMe', { displayName: 'Renamed' });
  expect(await operator.call('getMe', {})).toMatchObject({
    displayName: 'Renamed',
    homeSiteId,
    mailOnException: true,
  });
  expect(
    await call('updateUser', { id: operator.id, role: 'operator' }),
  ).toMatchObject({ homeSiteId, mailOnException: false });
});
