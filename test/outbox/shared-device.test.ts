import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { IDLE_LOCK_MS, ProblemError } from '@stowshot/data';

import { callBackend } from '@app/data/callBackend';
import {
  beginVisit,
  checkIn,
  countDelaysDown,
  lockIfDue,
  rescueEnded,
  selectIsVisitOver,
  selectPhotosHeld,
  unlock,
} from '@app/data/crew';
import { actingAs } from '@app/data/crew/actingAs';
import { lock, lockAtStart, noteActivity } from '@app/data/crew/lock';
import { selectUser } from '@app/data/crew/selectors';
import { rosterReceived, touched } from '@app/data/crew/slice';
import { selectOwnLanguage } from '@app/data/language/selectors';
import { workerLanguagesChosen } from '@app/data/language/slice';
import {
  discardEntry,
  sendAgain,
  sendOnBehalfOf,
} from '@app/data/outbox/attentionActions';
import { keepPhoto } from '@app/data/outbox/keepPhoto';
import {
  selectAllEntries,
  selectOthersWork,
  selectOutboxCounts,
} from '@app/data/outbox/selectors';
import { selectSavableUploads } from '@app/data/rescue/unsentPhotos';
import { startSession } from '@app/data/session/actions';
import { pullChanges } from '@app/data/sync/pullChanges';
import { pullShipment } from '@app/data/sync/pullShipment';

import { createTokens } from '../../Server/src/features/accounts/tokens';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';
import {
  addWorkers,
  deviceCode,
  enrolDevice,
  OWN_PIN,
} from '../support/shared-devices';
import {
  createShipment,
  deletePhoto,
  editShipment,
  movePhoto,
  submitShipment,
} from './acts';
import { createPhone, sha256 } from './phone';
import { inPlaceOfStandIn } from './real-server';

const DAY_MS = 24 * 3_600_000;
const WRONG_PIN = '905172';
const NEW_PIN = '738204';

const server = await startTestServer();
afterAll(server.stop);

let phone, org, deviceId, ana, ben;
const select = selector => selector(phone.store.getState());
const stored = () => [...phone.disk.values].join();
const storedPhotos = async () => (await org.admin.call('listPhotos', {})).items;
const takerOf = async picture =>
  (await storedPhotos()).find(photo => photo.sha256 === sha256(picture))
    ?.takenBy;
const workOf = person =>
  select(selectOthersWork).find(({ owner }) => owner.userId === person.id);

async function enrol() {
  const { code, device } = await deviceCode(org);
  deviceId = device.id;
  const attemptId = randomUUID();
  await phone.dispatch(startSession('enrolDevice', { code, attemptId }));
  await phone.dispatch(checkIn());
  await phone.dispatch(pullChanges());
}

function handTo({ id: personId }, pin = OWN_PIN, newPin?) {
  phone.dispatch(lock());
  return phone.dispatch(unlock({ personId, pin, newPin }, () => true));
}

const visitAs = person => phone.dispatch(beginVisit(person, () => true));

/** Sets the device's clock, and starts the app again. */
async function restartAfter(milliseconds) {
  await phone.dispatch((_dispatch, _getState, { flushOutbox }) =>
    flushOutbox(),
  );
  await phone.settle();
  vi.setSystemTime(Date.now() + milliseconds);
  await phone.restart();
}

beforeEach(async () => {
  const real = await inPlaceOfStandIn(server);
  org = real.logins;
  phone = await createPhone(real);
  [ana, ben] = await addWorkers(org, ['Ana Ruiz', 'Ben Li']);
  await enrol();
  for (const worker of [ben, ana]) await handTo(worker, worker.pin, OWN_PIN);
  phone.setOnline(false);
});
afterEach(() => {
  phone.stop();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Ana starts a shipment and photographs its seal. Ben tags her photo and adds his own. */
async function workInTurn() {
  const id = await phone.dispatch(createShipment({ reference: 'X' }));
  const seal = await phone.capture(id, 'seal', 'Seal');
  await handTo(ben);
  await phone.tag(seal, 'Seal', 'SL1');
  await phone.capture(id, 'pallet');
  return { id, seal };
}

async function expectEachUnderTheirName(id) {
  expect(select(selectAllEntries)).toEqual([]);
  expect([await takerOf('seal'), await takerOf('pallet')]).toEqual([
    ana.id,
    ben.id,
  ]);
  const { items } = await org.admin.call('listHistory', { id });
  const doneBy = action =>
    items.filter(item => item.action === action).map(({ by }) => by);
  expect(doneBy('shipment_created')).toEqual([ana.id]);
  expect(doneBy('tags_changed')).toEqual([ben.id]);
}

test("workers build on each other's waiting work, and a locked device sends each part under its author's name", async () => {
  const { id, seal } = await workInTurn();
  const elsewhere = { shipmentId: id, stepId: phone.step('Loading').id };
  for (const act of [deletePhoto(seal), movePhoto(seal, elsewhere)])
    await expect(phone.dispatch(act)).rejects.toThrow('permission');
  expect(select(selectSavableUploads)).toMatchObject([{ takenBy: ben.id }]);
  await phone.retake(seal, 'his seal');

  phone.dispatch(lock());
  await phone.restart();
  await phone.reconnect();
  expect(await takerOf('his seal')).toBe(ben.id);
  const [notice] = phone.entries();
  expect(notice).toMatchObject({
    kind: 'retakeNotice',
    owner: { userId: ben.id },
  });

  await handTo(ben);
  await phone.dispatch(discardEntry(notice));
  await expectEachUnderTheirName(id);
  const deleting = callBackend('deleteShipment', { id });
  await expect(phone.dispatch(deleting)).rejects.toThrow('permission');
  await handTo(ana);
  await phone.dispatch(deleting);
});

test("a photo stays its taker's if it is saved after the change of worker, loses its entry, or is resumed", async () => {
  const shipmentId = await phone.dispatch(createShipment({ reference: 'X' }));
  await phone.reconnect();
  const large = 'large.'.repeat(100_000);
  const { queue } = phone.standIn;
  queue.faultFor = name => (name === 'uploadPhoto' ? 'fail' : 'none');
  await phone.capture(shipmentId, large);
  await phone.settle();
  phone.setOnline(false);
  queue.faultFor = () => 'none';
  const stray = await phone.capture(shipmentId, 'stray');
  const hers = phone.dispatch(actingAs(select(selectUser)));

  await handTo(ben);
  const stepId = phone.step('Loading').id;
  const picture = { uri: 'late' };
  await hers(keepPhoto({ picture, shipmentId, stepId, origin: 'gallery' }));
  phone.disk.values.delete(`outbox/entries/${stray}`);
  await phone.restart();
  await vi.waitFor(() => expect(phone.entries()).toHaveLength(3));
  await phone.reconnect();

  for (const each of [large, 'stray', 'late'])
    expect(await takerOf(each)).toBe(ana.id);
});

test("an edit that crosses the office's waits for its author, and holds up no colleague's Submit", async () => {
  const { id } = await org.completeDraft();
  await phone.dispatch(pullShipment(id));
  await phone.dispatch(editShipment(id, { reference: 'Hers' }));
  await org.admin.call('updateShipment', { id, reference: 'Theirs' });
  await handTo(ben);
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  expect(select(selectOutboxCounts).needAttention).toBe(0);

  await phone.dispatch(editShipment(id, { reference: 'His' }));
  await phone.dispatch(submitShipment(id));
  await phone.settle();
  expect(await org.admin.call('getShipment', { id })).toMatchObject({
    reference: 'His',
    submittedBy: ben.id,
  });
  await handTo(ana);
  expect(select(selectOutboxCounts).needAttention).toBe(1);
});

test("a Submit waits for a colleague's refused edit if that still showed when it was made", async () => {
  const { id } = await org.completeDraft();
  const onServer = () => org.admin.call('getShipment', { id });
  await phone.dispatch(pullShipment(id));
  await phone.dispatch(editShipment(id, { reference: 'Hers' }));
  await org.admin.call('updateShipment', { id, reference: 'Theirs' });
  await handTo(ben);
  await phone.dispatch(submitShipment(id));
  await phone.reconnect();
  expect(await onServer()).toMatchObject({ status: 'draft' });

  await handTo(ana);
  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect(await onServer()).toMatchObject({
    reference: 'Hers',
    submittedBy: ben.id,
  });
});

test('the work of someone who has left waits, with what builds on it, for an admin who visits', async () => {
  const { id } = await workInTurn();
  await org.admin.call('removeUser', { id: ana.id });
  await phone.reconnect();
  expect(phone.refusals()).toEqual([]);
  expect(phone.entries()).toHaveLength(4);
  await expect(handTo(ana)).rejects.toThrow('no longer work');

  await expect(visitAs(org.operator)).rejects.toThrow('Only an admin');
  await visitAs(org.admin);
  expect(select(selectSavableUploads)).toHaveLength(2);
  phone.setOnline(false);
  await phone.dispatch(sendOnBehalfOf(workOf(ana).owner));
  await handTo(ben);
  expect(select(selectIsVisitOver)).toBe(false);
  await phone.reconnect();
  expect(select(selectIsVisitOver)).toBe(true);
  await expectEachUnderTheirName(id);
  await expect(
    phone.dispatch(callBackend('listUsers', {})),
  ).rejects.toMatchObject({ problem: { status: 403 } });
});

test('work that waited because its author had left goes once they are back, though the device stays locked', async () => {
  const { id } = await workInTurn();
  await handTo(ana);
  const withLastDay = lastDay =>
    org.admin.call('updateUser', { id: ana.id, lastDay });
  await withLastDay('2020-01-01');
  await phone.reconnect();
  expect(select(selectPhotosHeld)).toBe(2);
  const { session, ...state } = phone.store.getState();
  const inAnotherOrganisation = {
    ...session,
    user: { ...session.user, orgId: randomUUID() },
  };
  expect(selectPhotosHeld({ ...state, session: inAnotherOrganisation })).toBe(
    0,
  );
  // The server refuses this, which must not stop the check-in.
  phone.dispatch(workerLanguagesChosen({ [ana.id]: 'pl' }));
  await phone.dispatch(checkIn());

  await withLastDay(null);
  await phone.dispatch(checkIn());
  await phone.settle();
  await expectEachUnderTheirName(id);
  expect(select(selectUser)).toBeNull();
});

test("a visit is only for this organisation's admin, is in their language, and ends after the idle time", async () => {
  phone.dispatch(lock());
  const { admin: stranger } = await createOrganisation(server);
  await expect(visitAs(stranger)).rejects.toThrow('Only an admin');
  await org.admin.call('updateMe', { language: 'vi' });
  await visitAs(org.admin);
  expect(select(selectOwnLanguage)).toBe('vi');
  expect(select(selectIsVisitOver)).toBe(false);

  vi.setSystemTime(Date.now() + IDLE_LOCK_MS);
  phone.dispatch(noteActivity());
  expect(select(selectUser)).toBeNull();
});

test('a turn ends when the clock is set back or the days run out, and not by a PIN from another window', async () => {
  await phone.dispatch(unlock({ personId: ben.id, pin: OWN_PIN }, () => true));
  expect(select(selectUser).id).toBe(ana.id);
  vi.setSystemTime(Date.now() - 2 * IDLE_LOCK_MS);
  phone.dispatch(lockIfDue());
  expect(select(selectUser)).toBeNull();

  await handTo(ana);
  vi.setSystemTime(Date.now() + 8 * DAY_MS);
  phone.dispatch(touched(Date.now()));
  phone.dispatch(lockIfDue());
  expect(select(selectUser)).toBeNull();
});

test.each(['an admin signs in', 'it is enrolled again'])(
  'a revoked device forgets all but the waiting work, which goes once %s',
  async way => {
    const { id } = await workInTurn();
    await org.admin.call('revokeDevice', { id: deviceId });
    await phone.reconnect();
    expect(select(state => state.session)).toMatchObject({
      user: null,
      ending: 'revoked',
    });
    await vi.waitFor(() =>
      expect(stored()).not.toMatch(/pinVersion|records\/(steps|people)\//),
    );
    expect(phone.disk.files.size).toBe(2);

    if (way === 'an admin signs in') {
      await phone.signIn('admin');
      await phone.dispatch(sendOnBehalfOf(workOf(ben).owner));
    } else {
      await enrol();
      await handTo(ben);
      await phone.reconnect();
      await handTo(ana);
    }
    await phone.reconnect();
    await expectEachUnderTheirName(id);
  },
);

test("after a revocation, someone who signs in by e-mail waits for the colleague's work on which theirs builds", async () => {
  const { pin } = await org.admin.call('resetPin', { id: org.admin.id });
  await phone.dispatch(checkIn());
  phone.setOnline(true);
  await handTo(org.admin, pin, OWN_PIN);
  phone.setOnline(false);
  await handTo(ana);
  const id = await phone.dispatch(createShipment({ reference: 'X' }));
  await handTo(org.admin);
  await phone.capture(id, 'pallet');
  await org.admin.call('revokeDevice', { id: deviceId });
  await phone.reconnect();

  await phone.signIn('admin');
  await phone.reconnect();
  expect(phone.refusals()).toEqual([]);
  await phone.dispatch(sendOnBehalfOf(workOf(ana).owner));
  await phone.reconnect();
  expect(await takerOf('pallet')).toBe(org.admin.id);
});

test('work from before the enrolment goes once its author enters a PIN', async () => {
  await phone.signIn('operator');
  await phone.capture(
    await phone.dispatch(createShipment({ reference: 'X' })),
    'earlier',
  );
  const { pin } = await org.admin.call('resetPin', { id: org.operator.id });
  await enrol();
  await phone.reconnect();
  await expect(handTo(org.operator, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  expect(workOf(org.operator)).toMatchObject({ photos: 1 });

  expect(await handTo(org.operator, pin)).toBe('mustChangePin');
  expect(select(selectUser)).toBeNull();
  await handTo(org.operator, pin, OWN_PIN);
  await phone.settle();
  expect(await takerOf('earlier')).toBe(org.operator.id);
});

test('wrong PINs offline delay only that person, through a restart and a clock set back or forward, and stop no sending', async () => {
  await phone.capture(
    await phone.dispatch(createShipment({ reference: 'X' })),
    'pallet',
  );
  expect(stored()).not.toContain(`"${OWN_PIN}"`);
  // The clock and the stopwatch stand still from here.
  const began = performance.now();
  const stopwatch = vi.spyOn(performance, 'now').mockReturnValue(began);
  await restartAfter(0);
  for (let tries = 0; tries < 4; tries++)
    await expect(handTo(ana, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  await expect(handTo(ana, WRONG_PIN)).rejects.toThrow('in 30 seconds');

  await restartAfter(-3_600_000);
  await expect(handTo(ana)).rejects.toThrow('in 30 seconds');
  await handTo(ben);
  await phone.reconnect();
  expect(await takerOf('pallet')).toBe(ana.id);
  await expect(handTo(ana)).rejects.toThrow('in 30 seconds');

  phone.setOnline(false);
  vi.setSystemTime(Date.now() + 2 * 3_600_000);
  await expect(handTo(ana)).rejects.toThrow('in 30 seconds');
  stopwatch.mockReturnValue(began + 20_000);
  phone.dispatch(countDelaysDown());
  await restartAfter(3_600_000);
  await expect(handTo(ana)).rejects.toThrow('in 10 seconds');
  stopwatch.mockReturnValue(began + 30_000);
  await handTo(ana);
});

test('a delay that ran out while the app was closed ends once the server tells the time', async () => {
  for (let tries = 0; tries < 5; tries++)
    await expect(handTo(ana, WRONG_PIN)).rejects.toThrow(/wrong PIN/i);
  await restartAfter(DAY_MS);
  await expect(handTo(ana)).rejects.toThrow('Too many wrong PINs');
  phone.dispatch((_dispatch, _getState, { clock }) =>
    clock.timeRequest()(Date.now()),
  );
  await handTo(ana);
});

test('neither wrong PINs under many names nor a failing server keep out someone whom the device knows', async () => {
  phone.setOnline(true);
  await expect(handTo(ben, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  await server.pool.query(
    `update rate_limits set points = 100 where key like 'pin-%'`,
  );
  await expect(handTo(ben, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  expect(await handTo(ben)).toBe('accepted');

  phone.standIn.queue.faultFor = () => {
    throw new ProblemError('unavailable');
  };
  expect(await handTo(ana)).toBe('accepted');
});

test("after seven days without its server, a PIN saves everyone's waiting photos and opens nothing else", async () => {
  const lastDay = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  await org.admin.call('updateUser', { id: ben.id, lastDay });
  await phone.dispatch(checkIn());
  await workInTurn();
  await restartAfter(4 * DAY_MS);
  await expect(handTo(ben)).rejects.toThrow('last day');
  await restartAfter(4 * DAY_MS);
  await expect(handTo(ben, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  await phone.dispatch(unlock({ personId: ben.id, pin: OWN_PIN }, () => false));
  expect(select(selectSavableUploads)).toEqual([]);

  expect(await handTo(ben)).toBe('mayOnlySave');
  expect(select(selectUser)).toBeNull();
  expect(select(selectSavableUploads)).toMatchObject([
    { takenBy: ana.id },
    { takenBy: ben.id },
  ]);
  for (const end of [rescueEnded, lock]) {
    await handTo(ben);
    phone.dispatch(end());
    expect(select(selectSavableUploads)).toEqual([]);
  }
});

/** As a database that was lost, or restored from before the enrolment, would have it. */
const loseDevice = () =>
  server.pool.query(
    `with lost as (delete from devices where id = $1 returning session_id)
     delete from sessions where id in (select session_id from lost)`,
    [deviceId],
  );

test("on a device that the database has lost, a PIN at once saves everyone's waiting photos and opens nothing else", async () => {
  await workInTurn();
  await loseDevice();
  await phone.reconnect();
  phone.dispatch(lockIfDue());
  expect(select(selectUser)).toBeNull();
  expect(phone.refusals()).toEqual([]);
  await expect(handTo(ben, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  expect(select(selectSavableUploads)).toEqual([]);
  expect(await handTo(ana)).toBe('mayOnlySave');

  phone.setOnline(false);
  await restartAfter(0);
  expect(await handTo(ben)).toBe('mayOnlySave');
  expect(select(selectUser)).toBeNull();
  expect(select(selectSavableUploads)).toHaveLength(2);
});

test('a device that the database has lost is signed out if it holds no photo', async () => {
  await loseDevice();
  await expect(phone.dispatch(checkIn())).rejects.toThrow();
  expect(select(state => state.session.ending)).toBe('lapsed');
});

test('no PIN saves the photos of a revoked device, even if the server can no longer verify its token', async () => {
  await workInTurn();
  await org.admin.call('revokeDevice', { id: deviceId });
  await phone.reconnect();
  phone.setOnline(false);
  await expect(handTo(ana)).rejects.toThrow('cannot be reached');
  expect(select(selectSavableUploads)).toEqual([]);

  const { rows } = await server.pool.query(
    'select session_id from devices where id = $1',
    [deviceId],
  );
  const sessionId = rows[0].session_id;
  const refreshToken = await createTokens('another secret').sign('refresh', {
    sessionId,
    generation: 0,
  });
  const isUnknown = async () => {
    const reply = await fetch(`${server.url}/api/auth/refresh`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken }),
    });
    return !!(await reply.json()).unknownSession;
  };
  expect(await isUnknown()).toBe(false);
  await loseDevice();
  expect(await isUnknown()).toBe(true);
});

test('a PIN that has been reset no longer works offline', async () => {
  await org.admin.call('resetPin', { id: ben.id });
  await phone.dispatch(checkIn());
  await expect(handTo(ben)).rejects.toThrow('cannot be reached');
});

test('offline, the PIN that the server last accepted works, and no earlier one', async () => {
  const elsewhere = await enrolDevice(server, org);
  await elsewhere.call('unlockDevice', {
    personId: ben.id,
    pin: OWN_PIN,
    newPin: NEW_PIN,
  });
  phone.setOnline(true);
  await handTo(ben, NEW_PIN);
  // Ana changes hers while an older roster is on its way.
  const { call } = phone.dispatch((_dispatch, _getState, { backend }) =>
    backend(),
  );
  phone.spyOnCalls().mockImplementationOnce(async (...request) => {
    const roster = await call(...request);
    await handTo(ana, OWN_PIN, NEW_PIN);
    return roster;
  });
  await phone.dispatch(checkIn());

  phone.setOnline(false);
  for (const worker of [ana, ben]) {
    await expect(handTo(worker)).rejects.toThrow('Wrong PIN');
    expect(await handTo(worker, NEW_PIN)).toBe('accepted');
  }

  // News of a reset comes while the PIN is being checked.
  const checking = handTo(ben, NEW_PIN);
  const { roster } = select(state => state.crew);
  const workers = roster.workers.map(each => ({ ...each, pinVersion: 'new' }));
  phone.dispatch(
    rosterReceived({ roster: { ...roster, workers }, at: Date.now() }),
  );
  await expect(checking).rejects.toThrow('Wrong PIN');
});

test("wrong PINs add up offline and online until a reset, and the server's refusal of someone holds offline", async () => {
  for (let tries = 0; tries < 4; tries++)
    await expect(handTo(ana, WRONG_PIN)).rejects.toThrow('Wrong PIN');
  phone.setOnline(true);
  await expect(handTo(ana, WRONG_PIN)).rejects.toThrow('in 30 seconds');
  const { pin } = await org.admin.call('resetPin', { id: ana.id });
  await phone.dispatch(checkIn());
  expect(await handTo(ana, pin)).toBe('mustChangePin');

  await org.admin.call('removeUser', { id: ben.id });
  await expect(handTo(ben)).rejects.toThrow('no longer work');
  phone.setOnline(false);
  await expect(handTo(ben)).rejects.toThrow('cannot be reached');
});

test('offline, nobody works past their last day or the seventh day, even with the clock set back again', async () => {
  const lastDay = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  await org.admin.call('updateUser', { id: ben.id, lastDay });
  await phone.dispatch(checkIn());

  await restartAfter(6 * DAY_MS);
  await handTo(ana);
  await restartAfter(-6 * DAY_MS);
  await expect(handTo(ben)).rejects.toThrow('last day');
  await restartAfter(8 * DAY_MS);
  phone.dispatch(lockIfDue());
  await restartAfter(-8 * DAY_MS);
  await expect(handTo(ana)).rejects.toThrow('7 days');

  await phone.dispatch(checkIn());
  await handTo(ana);
});

test('a restart keeps the worker only within the idle time', async () => {
  await restartAfter(1000);
  expect(select(selectUser)).toMatchObject({ id: ana.id, role: 'operator' });
  await restartAfter(IDLE_LOCK_MS);
  expect(select(selectUser)).toBeNull();
});

test('a window that opens on a locked device leaves the others alone, where an admin may be visiting', async () => {
  // Only a device that has heard the time can doubt its clock, which is what locks it at a start.
  phone.dispatch((_dispatch, _getState, { clock }) =>
    clock.timeRequest()(Date.now()),
  );
  await restartAfter(-DAY_MS);
  const post = vi.fn();
  phone.dispatch((_dispatch, _getState, { device }) => {
    device.windows.channel = { post };
  });
  phone.dispatch(lockAtStart());
  expect(post).not.toHaveBeenCalled();
});

test("a worker's choice of language is sent once, so that a later change by an admin stands", async () => {
  phone.dispatch(workerLanguagesChosen({ [ana.id]: 'pl' }));
  await phone.dispatch(checkIn());
  expect(select(selectOwnLanguage)).toBe('pl');
  await org.admin.call('updateUser', { id: ana.id, language: 'es' });
  await phone.dispatch(checkIn());
  expect(select(selectOwnLanguage)).toBe('es');

  // A choice outlasts a failure to send it, and the sending of an earlier one.
  const { queue } = phone.standIn;
  const choose = language =>
    phone.dispatch(workerLanguagesChosen({ [ana.id]: language }));
  choose('vi');
  queue.faultFor = name => (name === 'setWorkerLanguage' ? 'fail' : 'none');
  await expect(phone.dispatch(checkIn())).rejects.toThrow();
  queue.faultFor = () => 'none';
  const sending = phone.dispatch(checkIn());
  choose('zh');
  await sending;
  expect(select(selectOwnLanguage)).toBe('zh');
});
