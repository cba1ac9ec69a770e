import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { dayInZone, LIMITS } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { pinMatches } from '../../Server/src/features/shared-devices/pin-secrets';
import { addKey } from '../support/api-keys';
import { holdFeed } from '../support/feed';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';
import {
  addWorkers,
  deviceCode,
  enrolDevice,
  OWN_PIN,
} from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;
const anyone = apiClient(server.url);
const codeOf = async call => (await refusalOf(call)).code;
const newDevice = (fields = {}) => enrolDevice(server, org, fields);
const newWorker = async (fields = {}) =>
  (await addWorkers(org, [`Worker ${randomUUID()}`], fields))[0];
const listed = async ({ id }) =>
  (await admin.call('listDevices', {})).items.find(each => each.id === id);

async function scan({ size, path }) {
  const { resolve } = createRequire(import.meta.url);
  const wasmBinary = await readFile(
    resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const svg = `<svg width="400" height="400" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
  const picture = sharp(Buffer.from(svg)).flatten({ background: 'white' });
  const [code] = await readBarcodes(await picture.png().toBuffer());
  return code?.text;
}

describe('a device', () => {
  test('scans its code, and is listed with what it last said', async () => {
    const site = await admin.call('createSite', {
      name: 'Quay',
      timeZone: 'Asia/Singapore',
    });
    const { url, qr, device } = await deviceCode(org, { siteId: site.id });
    expect(await listed(device)).toMatchObject({ status: 'waiting' });
    expect(await scan(qr)).toBe(url);
    expect(url).toContain(server.settings.PUBLIC_URL);

    const { user, accessToken } = await anyone('enrolDevice', {
      code: url,
      attemptId: randomUUID(),
    });
    expect(user).toMatchObject({ isDevice: true, homeSiteId: site.id });
    const call = apiClient(server.url, accessToken);
    const roster = await call('checkIn', { photosHeld: 7 });
    expect(roster).toMatchObject({ siteName: 'Quay', timeZone: site.timeZone });
    expect(await listed(device)).toMatchObject({
      status: 'enrolled',
      photosHeld: 7,
      lastHeardAt: expect.any(String),
    });
    for (const list of ['listPeople', 'listUsers', 'listChanges'] as const)
      expect(JSON.stringify(await admin.call(list, {}))).not.toContain(user.id);
  });

  test('can use its code again after a lost reply, but no other device can', async () => {
    const { code } = await deviceCode(org);
    const attempts = [1, 2, 3].map(() => ({ code, attemptId: randomUUID() }));
    const outcomes = await Promise.allSettled(
      attempts.map(attempt => anyone('enrolDevice', attempt)),
    );
    const winners = attempts.filter((_, index) => outcomes[index].value);
    expect(winners).toHaveLength(1);
    const { accessToken, user } = await anyone('enrolDevice', winners[0]);
    expect(await apiClient(server.url, accessToken)('getMe', {})).toEqual(user);
    expect(await codeOf(deviceCode(org, { id: user.id }))).toBe('id_taken');
  });

  test('gets nowhere with a code that is late, replaced or revoked', async () => {
    const codes = await Promise.all([1, 2, 3].map(() => deviceCode(org)));
    const [late, replaced, revoked] = codes.map(({ device }) => device);
    await server.pool.query(
      `update devices set code_expires_at = now() - interval '1 s' where id = $1`,
      [late.id],
    );
    await deviceCode(org, { id: replaced.id });
    await admin.call('revokeDevice', revoked);
    for (const { code } of codes) {
      const enrolment = anyone('enrolDevice', { code, attemptId: org.id });
      expect(await codeOf(enrolment)).toBe('invalid_code');
    }
    expect(await listed(late)).toBeUndefined();
    expect(await listed(revoked)).toBeUndefined();
  });

  test('that is revoked reads nothing and is told why, even while it waits for the feed', async () => {
    const { id, call, refreshToken } = await newDevice();
    const photo = await org.upload(await org.draft());
    const cookie = `stowshot_session=${refreshToken}`;
    const load = () =>
      send(server, 'getPhotoThumb', { id: photo.id }, { cookie });
    expect((await load()).status).toBe(200);
    const held = await holdFeed(call);

    await admin.call('revokeDevice', { id });
    expect((await held.reply).problem.code).toBe('device_revoked');
    expect((await (await load()).json()).code).toBe('device_revoked');
    expect(await codeOf(anyone('refresh', { refreshToken }))).toBe(
      'device_revoked',
    );
    expect(await listed({ id })).toMatchObject({ status: 'revoked' });
    await server.pool.query(
      `update devices set ended_at = now() - interval '31 days' where id = $1`,
      [id],
    );
    expect(await listed({ id })).toBeUndefined();
  });

  test('renews its tokens and signs out as a person does', async () => {
    const device = await newDevice();
    const { refreshToken, user } = await anyone('refresh', {
      refreshToken: device.refreshToken,
    });
    expect(user).toEqual(device.user);
    await anyone('signOut', { refreshToken });
    expect(await codeOf(device.call('getMe', {}))).toBe('not_signed_in');
    expect(await listed(device)).toMatchObject({ status: 'signed_out' });
  });
});

describe('people without e-mail', () => {
  test('are added once, though the list is sent again or mended', async () => {
    const list = { id: randomUUID() };
    const [first, twin] = await Promise.all(
      [1, 2].map(() => addWorkers(org, ['Ana Ruiz', 'Ben Li'], list)),
    );
    expect(twin).toEqual(first);
    expect(first[0]).toMatchObject({ email: '', role: 'operator' });
    const [, ben] = await addWorkers(org, ['Cy Do', 'Ben Li'], list);
    expect(ben).toEqual(first[1]);

    await (await newDevice()).unlock(first[0]);
    await admin.call('removePin', { id: ben.id });
    const lastDay = '2999-01-01';
    expect(
      await addWorkers(org, ['Ana Ruiz', 'Ben Li'], { ...list, lastDay }),
    ).toMatchObject(Array(2).fill({ lastDay, pin: null }));

    const { fields } = await refusalOf(
      addWorkers(org, ['Di Fa', 'ana ruiz', 'Di Fa']),
    );
    expect(Object.keys(fields)).toEqual(['names.1', 'names.2']);
    expect(JSON.stringify(await admin.call('listUsers', {}))).not.toContain(
      'Di Fa',
    );
  });

  test('stay operators with a name of their own, and only they have a last day', async () => {
    const { id } = await newWorker();
    const faultOf = async call => Object.keys((await refusalOf(call)).fields);
    const change = fields => admin.call('updateUser', { id, ...fields });
    expect(await faultOf(change({ role: 'admin' }))).toEqual(['role']);
    expect(await faultOf(change({ displayName: admin.displayName }))).toEqual([
      'displayName',
    ]);
    const lastDay = '2020-01-01';
    expect(await faultOf(newWorker({ lastDay }))).toEqual(['lastDay']);
    expect(await faultOf(change({ id: admin.id, lastDay }))).toEqual([
      'lastDay',
    ]);
    expect(await change({ displayName: 'Eve Go' })).toMatchObject({
      displayName: 'Eve Go',
    });
  });

  test('get slips in their own script, until they have chosen a PIN', async () => {
    const names = ['Łucja Żak', 'Nguyễn Thị Hà', '王伟', 'W'.repeat(60)];
    const more = Array.from({ length: 16 }, (_, index) => `Temp ${index}`);
    const people = await addWorkers(org, [...names, ...more], {
      lastDay: '2999-03-01',
    });
    const print = (some: typeof people) =>
      send(
        server,
        'getPinSlips',
        { ids: some.map(({ id }) => id).join() },
        bearerOf(admin),
      );
    const response = await print(people);
    expect(response.headers.get('cache-control')).toBe('no-store');
    const bytes = Buffer.from(await response.arrayBuffer());
    const { text } = await readPdf(bytes);
    for (const { displayName, pin } of people)
      expect(text.replace(/\s/g, '')).toContain(
        `${displayName} First PIN ${pin}`.replace(/\s/g, ''),
      );
    expect(text).toContain('Your last day is 1 March 2999.');

    await (await newDevice()).unlock(people[0]);
    expect((await print([people[0]])).status).toBe(404);
  });

  test('mail a link that asks for no reply to an empty address', async () => {
    const by = await (await newDevice()).unlock(await newWorker());
    const email = `${randomUUID()}@consignee.test`;
    await by.call('createLink', { shipmentId: (await org.draft()).id, email });
    expect((await server.mailbox.nextMailTo(email)).replyTo).toBeFalsy();
  });

  test('share one allowance of mails, however many are added', async () => {
    const { id: shipmentId } = await org.draft();
    const mail = ({ call }) =>
      call('createLink', { shipmentId, email: 'claims@consignee.test' });
    const newcomer = async () => (await newDevice()).unlock(await newWorker());
    await mail(await newcomer());
    await server.pool.query(
      `update rate_limits set points = 200 where key like 'linkMail%'`,
    );
    expect(await codeOf(mail(await newcomer()))).toBe('too_often');
    await mail(org.operator);
    await server.pool.query('delete from rate_limits');
  });

  test('make room for others once their last day has passed', async () => {
    const full = await createOrganisation(server);
    await server.pool.query(
      `insert into members (org_id, id, email, display_name, role)
       select $1, gen_random_uuid(), '', 'Temp ' || n, 'operator' from generate_series(1, $2::int) n`,
      [full.id, LIMITS.workers],
    );
    const add = () => addWorkers(full, ['Ana Ruiz']);
    expect(await codeOf(add())).toBe('limit_reached');
    await server.pool.query(
      `update members set last_day = '2020-01-01' where org_id = $1 and display_name like 'Temp _'`,
      [full.id],
    );
    expect(await add()).toHaveLength(1);

    // Five places are left. A key, a removed member and a repeat take none.
    await addKey(server, full);
    await full.admin.call('removeUser', { id: full.viewer.id });
    const list = { id: randomUUID() };
    const addSix = () =>
      addWorkers(full, ['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fa'], list);
    expect(await addSix()).toEqual(await addSix());
    expect(await codeOf(addWorkers(full, ['Gus']))).toBe('limit_reached');
  });
});

describe('a PIN', () => {
  test('must be changed before its owner can work, and the change survives a lost reply', async () => {
    const { call } = await newDevice();
    const { id: personId, pin } = await newWorker();
    const unlock = fields => call('unlockDevice', { personId, pin, ...fields });
    const work = () =>
      call('createShipment', { reference: 'R1' }, { onBehalfOf: personId });

    const before = await unlock({});
    expect(before.mustChangePin).toBe(true);
    expect(await codeOf(work())).toBe('worker_unknown');
    for (const newPin of [pin, '123456'])
      expect(await codeOf(unlock({ newPin }))).toBe('invalid');

    const { nextCursor: cursor } = await call('listChanges', { cursor: 'now' });
    const change = () => unlock({ newPin: OWN_PIN });
    const [after, twin] = await Promise.all([change(), change()]);
    expect([twin, await change()]).toEqual([after, after]);
    expect(after.pinVersion).not.toBe(before.pinVersion);
    expect(await call('listChanges', { cursor })).toMatchObject({
      people: [{ id: personId }],
    });
    expect(await work()).toMatchObject({ createdBy: personId });
    expect(await codeOf(unlock({}))).toBe('wrong_pin');
    await server.pool.query(
      `update pins set set_at = now() - interval '16 minutes' where member_id = $1`,
      [personId],
    );
    expect(await codeOf(change())).toBe('wrong_pin');
  });

  test('that is wrong delays that person on that device, and stops no sending', async () => {
    const [here, there] = [await newDevice(), await newDevice()];
    const worker = await here.unlock(await newWorker());
    const colleague = await here.unlock(await newWorker());
    const tryPin = (pin, { call } = here) =>
      call('unlockDevice', { personId: worker.id, pin });

    const burst = await Promise.all(
      Array.from({ length: 8 }, () => codeOf(tryPin('000000'))),
    );
    expect(burst.filter(code => code === 'wrong_pin')).toHaveLength(5);
    expect(await refusalOf(tryPin(OWN_PIN))).toMatchObject({
      code: 'pin_delayed',
      wrongTries: 5,
    });
    await tryPin(OWN_PIN, there);
    await here.unlock({ id: colleague.id, pin: OWN_PIN });
    await admin.call('resetPin', { id: colleague.id });
    await org.upload(await org.draft(), { by: worker });

    await server.pool.query(
      `update device_workers set last_try_at = now() - interval '31 s'`,
    );
    expect(await refusalOf(tryPin('000000'))).toMatchObject({
      code: 'wrong_pin',
      waitSeconds: 60,
    });
    const { pin } = await admin.call('resetPin', { id: worker.id });
    await org.upload(await org.draft(), { by: worker });
    expect(await codeOf(tryPin(OWN_PIN))).toBe('wrong_pin');
    expect(await tryPin(pin)).toMatchObject({ mustChangePin: true });
  });

  test('cannot be tried under a hundred names on one device', async () => {
    const { call } = await newDevice();
    const guess = () =>
      codeOf(call('unlockDevice', { personId: randomUUID(), pin: OWN_PIN }));
    const codes = await Promise.all(Array.from({ length: 101 }, guess));
    expect(codes.filter(code => code === 'too_often')).toHaveLength(1);
  });

  test("opens no other organisation's device, and none once it is taken away", async () => {
    const { id, pin } = await newWorker();
    const foreign = await enrolDevice(server, await createOrganisation(server));
    expect(await codeOf(foreign.unlock({ id, pin }))).toBe('worker_left');
    expect(await foreign.call('checkIn', { photosHeld: 0 })).toMatchObject({
      workers: [],
    });
    await admin.call('removePin', { id });
    const { unlock } = await newDevice();
    expect(await codeOf(unlock({ id, pin }))).toBe('worker_left');
    expect(await codeOf(admin.call('resetPin', { id: org.viewer.id }))).toBe(
      'invalid',
    );
  });

  test('cannot be had from the database or the log', async () => {
    const { call } = await newDevice();
    const keyed = { idempotencyKey: 'once' };
    const added = await admin.call('addWorkers', { names: ['Flo Ha'] }, keyed);
    const { id } = added.items[0].user;
    const { pin } = await admin.call('resetPin', { id }, keyed);
    const stored = async () =>
      (await server.pool.query('select * from pins where member_id = $1', [id]))
        .rows[0];
    const whileFirst = await stored();
    await call('unlockDevice', { personId: id, pin, newPin: OWN_PIN }, keyed);

    const withoutSecret = { ...server.settings, AUTH_SECRET: 'x'.repeat(32) };
    for (const [row, digits] of [
      [whileFirst, pin],
      [await stored(), OWN_PIN],
    ]) {
      expect(await pinMatches(server.settings, row, digits)).toBe(true);
      expect(await pinMatches(withoutSecret, row, digits)).toBe(false);
      expect(JSON.stringify([row, server.log])).not.toMatch(
        new RegExp(`\\b${digits}\\b`),
      );
    }
    expect((await server.pool.query('table idempotency_keys')).rows).toEqual(
      [],
    );
  });
});

describe('work on a device', () => {
  test("is each worker's own, at the device's site, whoever holds the device now", async () => {
    const site = await admin.call('createSite', {
      name: 'Shed',
      timeZone: 'UTC',
    });
    const device = await newDevice({ siteId: site.id });
    const { id: homeSiteId } = await admin.call('createSite', {
      name: 'Depot',
      timeZone: 'UTC',
    });
    const people = await addWorkers(org, ['Gus Io', 'Hal Ju'], { homeSiteId });
    const [gus, hal] = await Promise.all(people.map(device.unlock));
    const shipment = await gus.call('createShipment', { reference: 'R2' });
    expect(shipment).toMatchObject({ siteId: site.id, creationSentBy: null });
    const photo = await org.upload(shipment, { by: hal, takenBy: gus.id });
    await org.upload(shipment, { by: device, takenBy: hal.id });

    const { items } = await admin.call('listHistory', { id: shipment.id });
    expect(items.map(entry => [entry.byName, entry.sentBy]).sort()).toEqual([
      ['Gus Io', null],
      ['Gus Io', null],
      ['Hal Ju', null],
    ]);
    expect(await codeOf(hal.call('deletePhoto', { id: photo.id }))).toBe(
      'forbidden',
    );
    const elsewhere = await (await newDevice()).unlock(await newWorker());
    for (const takenBy of [device.id, elsewhere.id, admin.id])
      for (const by of [device, hal])
        expect(await codeOf(org.upload(shipment, { by, takenBy }))).toBe(
          'worker_unknown',
        );
  });

  test("starts at the worker's home site if the device has none", async () => {
    const site = await admin.call('createSite', {
      name: 'Yard',
      timeZone: 'UTC',
    });
    const worker = await newWorker({ homeSiteId: site.id });
    const { call } = await (await newDevice()).unlock(worker);
    expect(await call('createShipment', { reference: 'R3' })).toMatchObject({
      siteId: site.id,
    });
  });

  test("ends with the last day at the device's site or with removal, and an admin can still send it", async () => {
    // Their calendars are always at least a day apart.
    const [east, west] = await Promise.all(
      ['Pacific/Kiritimati', 'Etc/GMT+12'].map(async timeZone => {
        const site = await admin.call('createSite', {
          name: timeZone,
          timeZone,
        });
        return newDevice({ siteId: site.id });
      }),
    );
    const { id, displayName, pin } = await newWorker();
    const by = await east.unlock({ id, pin });
    const shipment = await org.draft();
    const isOnRoster = async ({ call }) =>
      JSON.stringify(await call('checkIn', { photosHeld: 0 })).includes(id);

    const yesterday = new Date(Date.now() - 24 * 3600_000).toISOString();
    const lastDay = dayInZone(yesterday, 'Pacific/Kiritimati');
    await admin.call('updateUser', { id, lastDay });
    expect([await isOnRoster(east), await isOnRoster(west)]).toEqual([
      false,
      true,
    ]);
    expect(await codeOf(east.unlock({ id, pin: OWN_PIN }))).toBe('worker_left');
    expect(await codeOf(org.upload(shipment, { by }))).toBe('worker_left');
    await org.upload(shipment, { by: admin, takenBy: id });
    const history = await org.viewer.call('listHistory', { id: shipment.id });
    expect(history.items).toContainEqual(
      expect.objectContaining({ byName: displayName, sentBy: admin.id }),
    );

    await admin.call('updateUser', { id, lastDay: null });
    await org.upload(shipment, { by });
    await admin.call('removeUser', { id });
    expect(await codeOf(org.upload(shipment, { by }))).toBe('worker_left');
  });
});
