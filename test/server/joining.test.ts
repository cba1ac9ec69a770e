import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import { addWorkers, enrolDevice } from '../support/shared-devices';
import { signUp } from '../support/sign-up';

const server = await startTestServer();
afterAll(server.stop);
const anyone = apiClient(server.url);
const org = await createOrganisation(server);
const optionsOf = person => person.call('getJoinOptions', {});
const found = person => person.call('enterOrganisation', { name: 'Mistake' });
const join = (person, { id } = org) =>
  person.call('enterOrganisation', { invitingOrgId: id });

async function invite(email = `${randomUUID()}@new.test`, by = org.admin) {
  const { id } = await by.call('inviteUser', { email, role: 'operator' });
  return { id, code: (await server.mailbox.nextMailTo(email)).code };
}

describe('someone without an organisation', () => {
  test('is shown only their own invitation, and joins without its code', async () => {
    const [invited, stranger] = [await signUp(server), await signUp(server)];
    await invite(invited.email);
    expect(await optionsOf(invited)).toEqual({
      invitations: [
        {
          orgId: org.id,
          organisationName: 'Demo Freight',
          inviterName: org.admin.displayName,
          role: 'operator',
          expired: false,
        },
      ],
      removedFrom: [],
      mayFound: true,
      mayLeave: false,
    });
    expect((await optionsOf(stranger)).invitations).toEqual([]);
    expect((await refusalOf(join(stranger))).code).toBe('invalid_code');

    await join(invited);
    expect((await join(invited)).id).toBe(org.id);
    expect(await invited.call('getMe', {})).toMatchObject({
      orgId: org.id,
      role: 'operator',
    });
  });

  test('cannot join by an invitation that has expired or was withdrawn', async () => {
    const late = await signUp(server);
    const { id } = await invite(late.email);
    await server.pool.query(
      `update invitations set expires_at = now() - interval '1 second' where id = $1`,
      [id],
    );
    expect((await optionsOf(late)).invitations).toMatchObject([
      { expired: true },
    ]);
    expect((await refusalOf(join(late))).code).toBe('invalid_code');

    await org.admin.call('resendInvitation', { id });
    await org.admin.call('withdrawInvitation', { id });
    expect((await optionsOf(late)).invitations).toEqual([]);
    expect((await refusalOf(join(late))).code).toBe('invalid_code');
  });

  test('is told of a removal, and can be restored after leaving the one that they founded', async () => {
    const { admin, operator, id } = await createOrganisation(server);
    await admin.call('removeUser', operator);
    const { accessToken } = await anyone('signIn', operator);
    const removed = { call: apiClient(server.url, accessToken) };
    await removed.call('leaveOrganisation', await found(removed));
    expect((await optionsOf(removed)).removedFrom).toEqual([
      { id, name: 'Demo Freight' },
    ]);

    await admin.call('updateUser', { id: operator.id, active: true });
    expect((await removed.call('getMe', {})).orgId).toBe(id);
  });
});

describe('leaving', () => {
  test('ends the invitations and the other sign-ins, and a repeat does not leave the next organisation', async () => {
    const founder = await signUp(server);
    const mistake = await found(founder);
    const { refreshToken } = await anyone('signIn', founder);
    const { code } = await invite(undefined, founder);
    await invite(founder.email);
    expect((await optionsOf(founder)).mayLeave).toBe(true);

    await founder.call('leaveOrganisation', mistake);
    expect((await refusalOf(anyone('refresh', { refreshToken }))).status).toBe(
      401,
    );
    expect((await refusalOf(anyone('describeCode', { code }))).code).toBe(
      'invalid_code',
    );
    await join(founder);
    await founder.call('leaveOrganisation', mistake);
    expect((await founder.call('getMe', {})).orgId).toBe(org.id);
  });

  test('is refused, and changes nothing, while there is a shipment or a colleague', async () => {
    const founder = await signUp(server);
    const own = await found(founder);
    const shipment = await founder.call('createShipment', { reference: 'R1' });
    const { code } = await invite(undefined, founder);
    for (const [person, { id }] of [
      [founder, own],
      [org.admin, org],
      [org.viewer, org],
    ]) {
      expect((await optionsOf(person)).mayLeave).toBe(false);
      const leaving = person.call('leaveOrganisation', { id });
      expect((await refusalOf(leaving)).status).toBe(403);
    }
    expect((await anyone('describeCode', { code })).invitedTo).not.toBeNull();

    await founder.call('deleteShipment', shipment);
    expect((await optionsOf(founder)).mayLeave).toBe(true);
  });

  test('waits for people without e-mail, for shared devices, and for the photos on a revoked one', async () => {
    const admin = await signUp(server);
    await found(admin);
    const mayLeave = async () => (await optionsOf(admin)).mayLeave;
    const [worker] = await addWorkers({ admin }, ['Loader']);
    expect(await mayLeave()).toBe(false);
    await admin.call('removeUser', worker);

    for (const photosHeld of [0, 1]) {
      const device = await enrolDevice(server, { admin });
      await device.call('checkIn', { photosHeld });
      expect(await mayLeave()).toBe(false);
      await admin.call('revokeDevice', { id: device.id });
      expect(await mayLeave()).toBe(photosHeld === 0);
    }
  });
});

test('a server that is by invitation only offers no second organisation, and its only one cannot be left', async () => {
  const closed = await startTestServer({ SIGN_UP: '' });
  onTestFinished(closed.stop);
  const visitor = apiClient(closed.url);
  const [first, second] = [await signUp(closed), await signUp(closed)];
  await visitor('signUp', { email: 'slow@new.test' });
  const { code } = await closed.mailbox.nextMailTo('slow@new.test');
  expect((await optionsOf(second)).mayFound).toBe(true);

  const only = await found(first);
  expect((await optionsOf(second)).mayFound).toBe(false);
  expect((await refusalOf(visitor('describeCode', { code }))).detail).toContain(
    'by invitation only',
  );
  expect((await optionsOf(first)).mayLeave).toBe(false);
  expect((await refusalOf(first.call('leaveOrganisation', only))).status).toBe(
    403,
  );
});

test('an invitation that another admin has sent again outlasts its first sender', async () => {
  const { admin, operator: first } = await createOrganisation(server);
  await admin.call('updateUser', { id: first.id, role: 'admin' });
  const { id } = await invite(undefined, first);
  const { email } = await admin.call('resendInvitation', { id });
  const { text } = await server.mailbox.nextMailTo(email);

  await admin.call('updateUser', { id: first.id, role: 'operator' });
  expect((await admin.call('listInvitations', {})).items).toMatchObject([
    { id, invitedBy: admin.id },
  ]);
  expect(text).toContain(`${admin.displayName} has invited you`);
});

test('an accepted invitation says so, and is no way back in after a removal', async () => {
  const { code } = await invite();
  const password = 'a long password';
  const form = { code, password, displayName: 'Newcomer' };
  const { user } = await anyone('confirmSignUp', form);
  expect(await refusalOf(anyone('describeCode', { code }))).toMatchObject({
    code: 'invalid_code',
    accepted: true,
  });

  await org.admin.call('removeUser', user);
  const { accessToken } = await anyone('signIn', { ...user, password });
  const call = apiClient(server.url, accessToken);
  for (const attempt of [
    () => anyone('confirmSignUp', form),
    () => call('enterOrganisation', { inviteCode: code }),
    () => join({ call }),
  ])
    expect((await refusalOf(attempt())).code).toBe('invalid_code');
});

test('joining by a code can be repeated after a lost reply, but not by a colleague', async () => {
  const invited = await signUp(server);
  const { code: inviteCode } = await invite(invited.email);
  const enter = ({ call }) => call('enterOrganisation', { inviteCode });
  expect([await enter(invited), await enter(invited)]).toMatchObject([
    { id: org.id },
    { id: org.id },
  ]);
  expect((await refusalOf(enter(org.viewer))).code).toBe('already_member');
});

test('an admin who acts on an invitation too late is told whether it was accepted', async () => {
  const invited = await signUp(server);
  const [accepted, withdrawn] = [await invite(invited.email), await invite()];
  await join(invited);
  await org.admin.call('withdrawInvitation', withdrawn);
  for (const name of ['withdrawInvitation', 'resendInvitation'] as const) {
    expect(await refusalOf(org.admin.call(name, accepted))).toMatchObject({
      status: 404,
      detail: `${invited.email} has already accepted this invitation`,
    });
    expect((await refusalOf(org.admin.call(name, withdrawn))).detail).toContain(
      'withdrawn',
    );
  }
});
