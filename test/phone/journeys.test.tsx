import { Blob } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { photoUrl } from '@stowshot/data';

import { createHttpBackend } from '@app/data/http/createHttpBackend';
import { startPulling } from '@app/data/sync/polling';
import { sendFailed } from '@app/data/sync/slice';
import { openStore } from '@app/redux/openStore';

import { device } from '../../App/native/device';
import { hardware } from './doubles/vision-camera';
import { storedRows } from './modules/RNAsyncStorage';
import {
  allowWarning,
  createOrganisation,
  disk,
  find,
  findImage,
  findRole,
  findText,
  fire,
  goBack,
  goOffline,
  goOnline,
  nativeModule,
  photoOf,
  press,
  readPdf,
  SERVER,
  setAppState,
  shownViews,
  signIn,
  startApp,
  stopApp,
  type,
  waitFor,
} from './support';

const storedPhotos = async org =>
  (await org.viewer.call('listPhotos', {})).items;
const storedKeys = table =>
  [...storedRows.keys()].filter(key => key.startsWith(`${table}/`));
const findStoredImage = (photo, size) =>
  findImage(SERVER + photoUrl(photo.id, size));

/** Work can begin only once the first load has brought the master. */
const untilLoaded = () =>
  waitFor(() =>
    expect(JSON.parse(storedRows.get('records/cursor'))).not.toBeNull(),
  );

const loseSignal = () => untilLoaded().then(goOffline);

async function photograph(scene) {
  hardware.scene = scene;
  await press('Capture');
  await press('Take photo');
}

test('an operator photographs a container, has its number read, submits, sees the stored photo and opens the report', async () => {
  const org = await createOrganisation();
  await org.admin.call('createTemplate', {
    name: 'Loading report',
    header: '',
    columns: [org.itemId('Container number')],
    photosPerRow: 1,
  });
  const doors = await photoOf('drawDoors', { containerNo: 'CSQU3054383' });
  await signIn(org.operator);
  await untilLoaded();

  await press('New shipment');
  await type(/^Reference/, 'EX-2 Busan');
  await press('Save');

  await photograph(doors);
  await press('AI fill');
  const number = await findRole('textbox', 'Container number');
  await waitFor(() => expect(number.text).toBe('CSQU3054383'));
  await press('Save');

  hardware.scene = await photoOf('drawSeal', { sealNo: 'SL1234' });
  await press('Add a photo to Seal');
  await press('Take photo');
  await type('Seal number', 'SL1234');
  await press('Save');

  await press('Submit');
  await press('Submit anyway');
  await findText('Submitted');
  await waitFor(async () =>
    expect((await org.viewer.call('listShipments', {})).items).toMatchObject([
      {
        status: 'submitted',
        containerNo: 'CSQU3054383',
        sealNo: 'SL1234',
        photoCount: 2,
      },
    ]),
  );
  const stored = (await storedPhotos(org)).find(
    ({ sha256 }) => sha256 === createHash('sha256').update(doors).digest('hex'),
  );

  await goBack();
  await press('Repository', 'link');
  await findStoredImage(stored, 'thumb');
  await press(/^EX-2 Busan\. Container doors\. Taken/);
  await findStoredImage(stored, 'preview');

  await press('Open shipment EX-2 Busan');
  await press('Report');
  await press('Generate Loading report');
  const viewer = await find(
    () => shownViews().find(({ name }) => name === 'RNPDFPdfView'),
    'PDF',
  );
  const { text } = await readPdf(readFileSync(viewer.props.path));
  expect(text).toMatch(/Demo Operator .*Container number CSQU ?305438 ?3/);
});

test('a phone that holds 500 shipments and 5,000 photos opens, sends the photo that waited, and forgets them at sign-out', async () => {
  const org = await createOrganisation();
  const { id, doors } = await org.completeDraft();
  await signIn(org.operator);
  await press(/^R1/);
  await waitFor(() => expect(storedKeys('records/photos')).toHaveLength(2));
  await loseSignal();
  await photograph();
  await waitFor(() => expect(storedKeys('outbox/entries')).toHaveLength(1));
  await stopApp();

  function storeCopy(table, originalId, changes) {
    const original = JSON.parse(
      storedRows.get(`records/${table}/${originalId}`),
    );
    const copy = { ...original, ...changes, id: randomUUID() };
    storedRows.set(`records/${table}/${copy.id}`, JSON.stringify(copy));
    return copy.id;
  }
  const older = Array.from({ length: 499 }, (_, index) =>
    storeCopy('shipments', id, {
      reference: `Old ${index}`,
      createdAt: '2026-01-01T00:00:00.000Z',
      updatedAt: '2026-01-01T00:00:00.000Z',
    }),
  );
  for (let index = 0; index < 4998; index++)
    storeCopy('photos', doors.id, { shipmentId: older[index % older.length] });

  await startApp();
  await findRole('button', /^Old /);
  await findRole('button', /^R1.* 3 photos/);
  goOnline();
  await waitFor(async () => expect(await storedPhotos(org)).toHaveLength(3));
  await waitFor(async () => expect(await device.photoFiles.list()).toEqual([]));
  // The access token did not outlive the restart, so this shows only once there is a new one.
  await findStoredImage(doors, 'thumb');

  await press('Settings', 'link');
  await press('Sign out');
  await waitFor(() =>
    expect(
      storedKeys('records/shipments').length +
        storedKeys('records/photos').length,
    ).toBe(0),
  );
});

test("a shot that takes the phone's last free space is reported as not saved, and leaves nothing behind", async () => {
  const org = await createOrganisation();
  await org.draft();
  await signIn(org.operator);
  await press(/^R1/);

  allowWarning(/^Error storing data/);
  nativeModule('StowshotDisk').flush.mockImplementation(async () => {
    disk.isFull = true;
  });
  await photograph();
  await findText(/^Not saved/);
  expect(await device.photoFiles.list()).toEqual([]);
  expect(storedKeys('outbox/entries')).toEqual([]);
});

test('an operator photographs and tags a shipment offline, and it is sent after a restart', async () => {
  const org = await createOrganisation();
  PhotoRecognizer.mockResolvedValue({
    blocks: [{ blockFrame: {}, lines: [{ lineText: 'CSQU 305438 3' }] }],
  });
  await signIn(org.operator);
  await findText('No shipments yet — create one');

  await loseSignal();
  await press('New shipment');
  await type(/^Reference/, 'R1');
  await press('Save');
  await photograph();
  await press('Read text');
  await press('CSQU 305438 3');
  await press('Save');
  await findRole('button', 'Photo 1 of Container doors, Queued');

  await startApp();
  await findRole('button', /^R1/);
  expect(await device.photoFiles.list()).toHaveLength(1);
  goOnline();
  await waitFor(async () =>
    expect(await storedPhotos(org)).toMatchObject([
      {
        origin: 'camera',
        tags: [{ value: 'CSQU3054383', source: 'ocr', valid: true }],
      },
    ]),
  );
  await waitFor(async () => expect(await device.photoFiles.list()).toEqual([]));
});

test("a pasted link names a phone's server, the logo shows, and a screen reader reorders the master", async () => {
  const org = await createOrganisation();
  const logo = await photoOf('drawSeal', { sealNo: 'DEMO' });
  await org.admin.call('setLogo', { image: new Blob([logo]) });
  await org.admin.call('requestReset', { email: org.admin.email });
  const { code } = await org.mailbox.nextMailTo(org.admin.email);
  await startApp();

  await press('Use a link from an e-mail');
  await type('Link', `${SERVER}/reset/confirm?code=${code}`);
  await press('Continue');
  await type('New password', 'long enough to pass');
  await press('Save and sign in');
  await press('Settings', 'link');

  await press(/^Organisation/);
  await findImage(/logo/);
  await goBack();

  await press(/^Step\/Tag Master/);
  const handle = await findRole('button', 'Move Seal, 4 of 5');
  const { name } = handle.props.accessibilityActions.find(
    action => action.label === 'To the top',
  );
  fire(handle, 'topAccessibilityAction', { actionName: name });
  await findRole('button', 'Move Seal, 1 of 5');

  await goBack();
  await press('Sign out');
  expect((await findRole('textbox', 'Server address')).text).toBe(SERVER);
});

test('coming back to the app ends the wait before the next try', async () => {
  const store = await openStore(device, createHttpBackend);
  const setback = () => store.getState().sync.attempts.photo.setback;
  const stop = startPulling(store);
  store.dispatch(
    sendFailed({ id: 'photo', reason: 'No signal', at: Date.now() }),
  );

  const waits = ['background', 'active'].map(state => {
    setAppState(state);
    return setback() !== undefined;
  });
  stop();
  expect(waits).toEqual([true, false]);
});
