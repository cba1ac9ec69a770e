import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const anyone = apiClient(server.url);
const org = await createOrganisation(server);
const form = { password: 'a long password', displayName: 'Newcomer' };
const accept = (code: string) => anyone('confirmSignUp', { code, ...form });

async function invite(email = `${randomUUID()}@new.test`, by = org.admin) {
  const invitation = await by.call('inviteUser', {
    email,
    role: 'operator',
  });
  return { ...invitation, ...(await server.mailbox.nextMailTo(email)) };
}

describe('invitations', () => {
  test('one link and one form bring a newcomer in', async () => {
    await org.admin.call('updateOrganisation', { name: 'Quay <b> & Co' });
    const { id, code, link, text, html, email } = await invite();
    expect(link).toBe(`http://stowshot.test/invitation?code=${code}`);
    expect(text).toContain(`\n${code}\n`);
    expect(html).toContain('Join Quay &lt;b&gt; &amp; Co');
    expect(await anyone('describeCode', { code })).toEqual({
      email,
      hasAccount: false,
      invitedTo: { organisationName: 'Quay <b> & Co', role: 'operator' },
    });

    expect((await accept(code)).user).toMatchObject({
      orgId: org.id,
      role: 'operator',
      email,
    });
    const { items } = await org.admin.call('listInvitations', {});
    expect(items.map(invitation => invitation.id)).not.toContain(id);
  });

  test('one lasts seven days', async () => {
    const { id } = await invite();
    const { rows } = await server.pool.query(
      `select round(date_part('epoch', expires_at - now()) / 86400) as days from mailed_codes where invitation_id = $1`,
      [id],
    );
    expect(rows).toEqual([{ days: 7 }]);
  });

  test('sending again, replacing and withdrawing each void the earlier code', async () => {
    const { id, email, code } = await invite();
    const isVoid = async (voided: string) =>
      (await refusalOf(accept(voided))).code === 'invalid_code';
    expect(
      (await org.admin.call('inviteUser', { id, email, role: 'admin' })).role,
    ).toBe('operator');

    await org.admin.call('resendInvitation', { id });
    const resent = await server.mailbox.nextMailTo(email);
    expect(await isVoid(code)).toBe(true);
    const replacement = await invite(email);
    expect(await isVoid(resent.code)).toBe(true);
    await org.admin.call('withdrawInvitation', { id: replacement.id });
    expect(await isVoid(replacement.code)).toBe(true);

    const repeat = org.admin.call('inviteUser', {
      id,
      email,
      role: 'operator',
    });
    expect((await refusalOf(repeat)).code).toBe('already_deleted');
  });

  test.each([
    ['removed', 'removeUser', {}],
    ['demoted', 'updateUser', { role: 'viewer' }],
  ])(
    'those of an admin who is %s are withdrawn, and their links stay',
    async (_, route, fields) => {
      const {
        admin,
        operator: leaver,
        draft,
      } = await createOrganisation(server);
      await admin.call('updateUser', { id: leaver.id, role: 'admin' });
      const { token } = await leaver.call('createLink', {
        shipmentId: (await draft()).id,
      });
      const kept = await invite(undefined, admin);
      const theirs = [
        await invite(undefined, leaver),
        await invite(undefined, leaver),
      ];

      await admin.call(route, { id: leaver.id, ...fields });
      for (const { code } of theirs)
        expect((await refusalOf(accept(code))).code).toBe('invalid_code');
      expect((await admin.call('listInvitations', {})).items).toMatchObject([
        { id: kept.id },
      ]);
      expect((await anyone('getShared', { token })).shipment.reference).toBe(
        'R1',
      );
    },
  );

  test('a member of another organisation can join only once removed, and stays a former user there', async () => {
    const former = await createOrganisation(server);
    const mover = former.operator;
    const { code: inviteCode } = await invite(mover.email);
    expect((await refusalOf(accept(inviteCode))).detail).toContain(
      'already has an account',
    );
    const asReset = anyone('confirmReset', { ...form, code: inviteCode });
    expect((await refusalOf(asReset)).code).toBe('invalid_code');
    expect(
      (await refusalOf(mover.call('enterOrganisation', { inviteCode }))).code,
    ).toBe('already_member');

    await former.admin.call('removeUser', { id: mover.id });
    const call = apiClient(
      server.url,
      (await anyone('signIn', mover)).accessToken,
    );
    const borrowed = call('enterOrganisation', {
      inviteCode: (await invite()).code,
    });
    expect((await refusalOf(borrowed)).detail).toContain(
      'another e-mail address',
    );
    expect((await call('enterOrganisation', { inviteCode })).id).toBe(org.id);

    expect((await former.viewer.call('listPeople', {})).items).toContainEqual({
      id: mover.id,
      displayName: 'Former user',
      active: false,
    });
    const restore = former.admin.call('updateUser', {
      id: mover.id,
      active: true,
    });
    expect((await refusalOf(restore)).status).toBe(409);
  });
});

test('a new role, name or removal holds at once, and an admin can restore', async () => {
  const {
    admin,
    operator,
    draft,
    id: orgId,
  } = await createOrganisation(server);
  const { id } = operator;
  await admin.call('updateUser', { id, role: 'viewer' });
  expect((await refusalOf(draft())).status).toBe(403);
  await operator.call('updateMe', { displayName: 'Night Shift' });

  await admin.call('removeUser', { id });
  expect((await refusalOf(operator.call('listShipments', {}))).status).toBe(
    401,
  );
  expect((await anyone('signIn', operator)).user.orgId).toBeNull();

  expect(
    (await admin.call('updateUser', { id, active: true })).displayName,
  ).toBe('Night Shift');
  expect((await anyone('signIn', operator)).user).toMatchObject({
    orgId,
    role: 'viewer',
  });
});

test('the last admin stays, also when two step down at once', async () => {
  const { admin, operator } = await createOrganisation(server);
  expect(
    (await refusalOf(admin.call('removeUser', { id: admin.id }))).code,
  ).toBe('last_admin');

  await admin.call('updateUser', { id: operator.id, role: 'admin' });
  const outcomes = await Promise.allSettled(
    [admin, operator].map(({ id, call }) =>
      call('updateUser', { id, role: 'viewer' }),
    ),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { problem: { code: 'last_admin' } } },
  ]);
});

test('by default, only the first organisation is founded without an invitation', async () => {
  const closed = await startTestServer({ SIGN_UP: '' });
  onTestFinished(closed.stop);
  const visitor = apiClient(closed.url);
  const signUp = async (email: string) => {
    await visitor('signUp', { email });
    return { ...form, code: (await closed.mailbox.nextMailTo(email)).code };
  };
  const early = await visitor('confirmSignUp', await signUp('early@new.test'));
  const unused = await signUp('slow@new.test');
  const first = await createOrganisation(closed);

  expect((await signUp('stranger@new.test')).code).toBe('');
  expect((await refusalOf(visitor('confirmSignUp', unused))).status).toBe(403);
  const second = apiClient(closed.url, early.accessToken)('enterOrganisation', {
    name: 'Second',
  });
  expect((await refusalOf(second)).status).toBe(403);

  await first.admin.call('inviteUser', {
    email: 'guest@new.test',
    role: 'viewer',
  });
  await closed.mailbox.nextMailTo('guest@new.test');
  const guest = await visitor('confirmSignUp', await signUp('guest@new.test'));
  expect(guest.user.orgId).toBe(first.id);
});

test('nobody can take the name "Former user", but whoever has it can sign in and change it', async () => {
  const { operator } = await createOrganisation(server);
  const displayName = 'former USER';
  const { code } = await invite();
  for (const attempt of [
    () => operator.call('updateMe', { displayName }),
    () => anyone('confirmSignUp', { code, ...form, displayName }),
  ])
    expect((await refusalOf(attempt())).fields).toHaveProperty('displayName');

  await server.pool.query(
    `update accounts set display_name = 'Former user' where id = $1`,
    [operator.id],
  );
  expect((await anyone('signIn', operator)).user.active).toBe(true);
  expect(
    await operator.call('updateMe', { displayName: 'Olga' }),
  ).toMatchObject({ displayName: 'Olga' });
});
