import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { DOWNLOAD_COOKIE } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import {
  addWorkers,
  deviceCode,
  enrolDevice,
  OWN_PIN,
} from '../support/shared-devices';
import { signUp } from '../support/sign-up';

const server = await startTestServer();
afterAll(server.stop);
const anyone = apiClient(server.url);
const org = await createOrganisation(server);
const { admin } = org;
const newWorker = async () => (await addWorkers(org, [randomUUID()]))[0];

test('who gave, printed and reset a PIN, and where it was chosen, outlasts further resets, renaming and removal', async () => {
  const own = await createOrganisation(server);
  const { admin: first, operator: second } = own;
  await first.call('updateUser', { id: second.id, role: 'admin' });
  const list = { id: randomUUID() };
  await addWorkers(own, ['Ana Ruiz'], list);
  const [ana] = await addWorkers(own, ['Ana Ruiz'], list);
  const { id } = ana;
  await addWorkers(own, ['Ben Li']);
  for (const by of [second, second])
    await send(server, 'getPinSlips', { ids: id }, bearerOf(by));

  const dock = await enrolDevice(server, own, { name: 'Dock 1' });
  await dock.unlock(ana);
  const change = { personId: id, pin: OWN_PIN, newPin: '905172' };
  await dock.call('unlockDevice', change);
  await dock.call('unlockDevice', change);
  const { pin } = await second.call('resetPin', { id });
  const office = await enrolDevice(server, own, { name: 'Office' });
  await office.unlock({ id, pin });
  await second.call('updateDevice', { id: office.id, name: 'Dock 2' });
  for (const by of [first, second]) await by.call('removePin', { id });
  for (const member of [ana, second]) await first.call('removeUser', member);

  const { items } = await first.call('listPinEvents', { id });
  const former = `Former user (${second.displayName})`;
  expect(
    items.map(each => [each.kind, each.byName ?? each.deviceName]),
  ).toEqual([
    ['removed', first.displayName],
    ['chosen', 'Office'],
    ['reset', former],
    ['changed', 'Dock 1'],
    ['chosen', 'Dock 1'],
    ['printed', former],
    ['issued', first.displayName],
  ]);
  expect(Date.now() - Date.parse(items[0].at)).toBeLessThan(60_000);
});

test('someone who has become a viewer or has been removed gets no slip, no turn and no new PIN', async () => {
  const own = await createOrganisation(server);
  const {
    admin,
    operator: { id },
  } = own;
  const { pin } = await admin.call('resetPin', { id });
  await admin.call('updateUser', { id, role: 'viewer' });
  expect(
    (await send(server, 'getPinSlips', { ids: id }, bearerOf(admin))).status,
  ).toBe(404);
  const { unlock } = await enrolDevice(server, own);
  expect((await refusalOf(unlock({ id, pin }))).code).toBe('worker_left');

  await admin.call('updateUser', { id, role: 'operator' });
  await admin.call('removeUser', { id });
  expect((await refusalOf(admin.call('resetPin', { id }))).code).toBe(
    'invalid',
  );
});

test("one person's wrong PINs, however many, keep nobody else from a device", async () => {
  const { call, unlock } = await enrolDevice(server, org);
  const { id: personId } = await unlock(await newWorker());
  for (let round = 0; round < 26; round++) {
    const fumble = () =>
      refusalOf(call('unlockDevice', { personId, pin: '000000' }));
    expect(await Promise.all([1, 2, 3, 4].map(fumble))).toMatchObject(
      Array(4).fill({ code: 'wrong_pin' }),
    );
    await call('unlockDevice', { personId, pin: OWN_PIN });
  }
  await unlock(await newWorker());
});

test("a device's cookie shows a file within the app and downloads it, but opens no address as a page", async () => {
  const { id } = await org.upload(await org.draft());
  const device = await enrolDevice(server, org);
  const person = await anyone('signIn', org.viewer);
  async function statusFor({ refreshToken }, accept, more = '') {
    const cookie = `stowshot_session=${refreshToken}; ${more}`;
    return (await send(server, 'getPhotoThumb', { id }, { cookie, accept }))
      .status;
  }
  expect(await statusFor(device, 'text/html,image/*')).toBe(403);
  expect(await statusFor(device, 'image/*')).toBe(200);
  expect(await statusFor(device, 'text/html', `${DOWNLOAD_COOKIE}=1`)).toBe(
    200,
  );
  expect(await statusFor(person, 'text/html')).toBe(200);
});

test('a site cannot be deleted from under a device, but can once that has ended', async () => {
  const site = { name: 'Quay', timeZone: 'UTC' };
  const { id: siteId } = await admin.call('createSite', site);
  const remove = () => admin.call('deleteSite', { id: siteId });
  const { id } = await enrolDevice(server, org, { siteId });
  const { device: unscanned } = await deviceCode(org, { siteId });
  expect((await refusalOf(remove())).detail).toContain('has shared devices');

  await admin.call('revokeDevice', { id });
  expect((await refusalOf(remove())).code).toBe('in_use');
  await server.pool.query(
    `update devices set code_expires_at = now() where id = $1`,
    [unscanned.id],
  );
  await remove();
});

describe('the name of someone without e-mail', () => {
  const faultOf = async call => (await refusalOf(call)).fields.displayName;
  async function invite(email) {
    await admin.call('inviteUser', { email, role: 'operator' });
    return (await server.mailbox.nextMailTo(email)).code;
  }

  test('cannot be taken in Profile, not even at the moment when it is added', async () => {
    await addWorkers(org, ['Ben Li']);
    const rename = displayName => org.viewer.call('updateMe', { displayName });
    expect(await faultOf(rename('ben  li'))).toContain('Add an initial');
    const outcomes = await Promise.allSettled([
      rename('Cy Do'),
      addWorkers(org, ['Cy Do']),
    ]);
    expect(outcomes.filter(({ reason }) => reason)).toHaveLength(1);
  });

  test('is refused to a newcomer, whose invitation stays open', async () => {
    await addWorkers(org, ['Di Fa']);
    const code = await invite(`${randomUUID()}@new.test`);
    const join = displayName =>
      anyone('confirmSignUp', { code, displayName, password: 'a long one' });
    expect(await faultOf(join('Di Fa'))).toContain('Add an initial');
    expect((await join('Di Fa 2')).user.orgId).toBe(org.id);
  });

  test('holds up a namesake who joins or is restored, until an admin has changed it', async () => {
    const [{ id }] = await addWorkers(org, ['Eve Go']);
    const renameTo = displayName =>
      admin.call('updateUser', { id, displayName });
    const person = await signUp(server);
    const me = await person.call('updateMe', { displayName: 'Eve Go' });
    const inviteCode = await invite(person.email);
    const join = () => person.call('enterOrganisation', { inviteCode });
    expect(await faultOf(join())).toContain('ask an admin');
    await renameTo('Eve Go 2');
    await join();

    await admin.call('removeUser', me);
    await renameTo('Eve Go');
    const restoring = admin.call('updateUser', { id: me.id, active: true });
    expect(await faultOf(restoring)).toContain('another name');
  });
});

test('two people with e-mail may share a name, but not while both have a PIN', async () => {
  const { admin, operator } = await createOrganisation(server);
  const rename = displayName => operator.call('updateMe', { displayName });
  await admin.call('resetPin', { id: admin.id });
  await rename(admin.displayName);
  const givePin = () => admin.call('resetPin', { id: operator.id });
  expect((await refusalOf(givePin())).detail).toContain('another name');
  await rename('Flo Ha');
  await givePin();
  expect((await refusalOf(rename(admin.displayName))).code).toBe('invalid');
});
