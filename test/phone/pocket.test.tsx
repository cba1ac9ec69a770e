import { Platform } from 'react-native';

import { ProblemError } from '@stowshot/data';

import { isScreenHeld } from './modules/ReactNativeKCKeepAwake';
import { grant, runOutOfTime } from './modules/StowshotBackground';
import {
  createOrganisation,
  findRole,
  findText,
  goOffline,
  goOnline,
  intercept,
  isAndroid,
  nativeModule,
  press,
  setAppState,
  settle,
  signIn,
  startApp,
  stopApp,
  waitFor,
} from './support';

let org;
beforeEach(async () => {
  org = await createOrganisation();
});

const undo = [];
afterEach(() => undo.splice(0).forEach(restore => restore()));

/** Undefined once the app may sleep. */
const expectNotice = notice =>
  waitFor(() => expect(grant?.notice).toBe(notice));

const storedPhotos = async () =>
  (await org.viewer.call('listPhotos', {})).items;

async function moveApp(state) {
  setAppState(state);
  await settle();
}

/** Leaves the operator in the shipment, offline, with the camera closed. */
async function photographOffline(count) {
  await org.draft();
  await signIn(org.operator);
  await press(/^R1/);
  await findRole('button', /^Capture/);
  goOffline();
  for (let taken = 0; taken < count; taken++) {
    await press(/^Capture/);
    await press('Take photo');
    await press('Save');
  }
  await findRole('button', `Photo ${count} of Container doors, Queued`);
}

/** Holds each upload on its way. `finish` ends the next one, with the given reply or else the server's. */
function holdUploads() {
  const held = [];
  intercept(async ({ method, url }, pass) => {
    if (method !== 'POST' || !url.endsWith('/photos')) return pass();
    return (await new Promise(end => held.push(end))) ?? pass();
  });
  const arrival = () => waitFor(() => expect(held).not.toEqual([]));
  return {
    arrival,
    finish: reply => arrival().then(() => held.shift()(reply)),
  };
}

/** Takes over the timers that are too long to wait for, and gives a function that lets minutes pass for them. */
function controlLongTimers() {
  const { setTimeout, clearTimeout } = globalThis;
  const long = new Map();
  globalThis.setTimeout = (run, ms, ...args) => {
    const id = setTimeout(run, ms, ...args);
    if (ms > 10 * 60_000) long.set(id, { run, ms });
    return id;
  };
  globalThis.clearTimeout = id => {
    long.delete(id);
    clearTimeout(id);
  };
  undo.push(() => Object.assign(globalThis, { setTimeout, clearTimeout }));
  return minutes => {
    for (const [id, timer] of long) {
      timer.ms -= minutes * 60_000;
      if (timer.ms > 0) continue;
      globalThis.clearTimeout(id);
      timer.run();
    }
    return settle();
  };
}

test('photos taken without a signal go out from a pocket, under a notice that stays true', async () => {
  await photographOffline(2);
  await expectNotice('2 photos waiting to be sent');
  await moveApp('background');

  const uploads = holdUploads();
  goOnline();
  await expectNotice('Sending 2 photos');
  await uploads.finish();
  await expectNotice('Sending 1 photo');

  await uploads.finish({ status: 503 });
  await uploads.finish();
  await expectNotice(undefined);
  expect(await storedPhotos()).toHaveLength(2);
  const { keepRunning } = nativeModule('StowshotBackground');
  expect(keepRunning.mock.calls.flat().slice(-2)).toEqual([
    '1 photo waiting to be sent',
    'Sending 1 photo',
  ]);
});

test('the screen stays on for the camera and for photos going out, but not for those that wait', async () => {
  await photographOffline(2);
  expect(isScreenHeld).toBe(false);

  const uploads = holdUploads();
  goOnline();
  await waitFor(() => expect(isScreenHeld).toBe(true));

  await press(/^Capture/);
  await findRole('button', 'Take photo');
  await uploads.finish();
  await uploads.finish();
  await expectNotice(undefined);
  expect(isScreenHeld).toBe(true);

  await press(/^Close/);
  await waitFor(() => expect(isScreenHeld).toBe(false));
});

test('a photo that needs attention is not counted, and keeps nothing awake', async () => {
  await photographOffline(2);
  const uploads = holdUploads();
  goOnline();
  const { problem } = new ProblemError('damaged_image');
  await uploads.finish({
    status: problem.status,
    headers: { 'content-type': 'application/problem+json' },
    body: JSON.stringify(problem),
  });
  await expectNotice('Sending 1 photo');
  await uploads.finish();
  await expectNotice(undefined);
  expect(isScreenHeld).toBe(false);
  expect(await storedPhotos()).toHaveLength(1);
});

test('a pocketed phone sleeps once nothing has gone for a quarter of an hour, until it is opened', async () => {
  const passMinutes = controlLongTimers();
  await photographOffline(2);
  await passMinutes(60);
  await moveApp('background');
  await passMinutes(14);

  const uploads = holdUploads();
  goOnline();
  await uploads.finish();
  await expectNotice('Sending 1 photo');
  goOffline();
  await passMinutes(14);
  await expectNotice('1 photo waiting to be sent');
  await passMinutes(1);
  await expectNotice(undefined);

  await moveApp('active');
  await expectNotice('1 photo waiting to be sent');
  await stopApp();
  await expectNotice(undefined);
});

test('an upload that the system cuts off goes on when the app is opened, and may be pocketed again', async () => {
  await photographOffline(1);
  const cutOff = holdUploads();
  goOnline();
  await cutOff.arrival();
  await moveApp('background');
  runOutOfTime();
  await settle();
  expect(grant).toBeUndefined();

  const uploads = holdUploads();
  await moveApp('active');
  await expectNotice('Sending 1 photo');
  await moveApp('background');
  await uploads.finish();
  await expectNotice(undefined);
  expect(await storedPhotos()).toHaveLength(1);
});

test('photos are sent although the system refuses to keep the app running', async () => {
  const { keepRunning } = nativeModule('StowshotBackground');
  keepRunning.mockRejectedValue(new Error('refused'));
  await photographOffline(1);
  goOnline();
  await findRole('button', 'Photo 1 of Container doors, Uploaded');
  expect(keepRunning).toHaveBeenCalledWith('Sending 1 photo');
});

if (isAndroid)
  test('Android 13 asks about the notice on arrival, never at the camera, and a refusal stops nothing', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    const { requestPermission } = nativeModule('PermissionsAndroid');
    requestPermission.mockResolvedValue('denied');

    await photographOffline(1);
    expect(requestPermission.mock.calls).toEqual([
      ['android.permission.POST_NOTIFICATIONS'],
    ]);
    const [firstSave] =
      nativeModule('StowshotDisk').flush.mock.invocationCallOrder;
    expect(requestPermission.mock.invocationCallOrder[0]).toBeLessThan(
      firstSave,
    );

    nativeModule('IntentAndroid').getInitialURL.mockResolvedValue(
      'stowshot://uploads',
    );
    await startApp();
    await findText('Photo: Container doors');
    expect(requestPermission).toHaveBeenCalledTimes(1);

    await moveApp('background');
    goOnline();
    await waitFor(async () => expect(await storedPhotos()).toHaveLength(1));
  });
