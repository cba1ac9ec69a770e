import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { createHttpBackend } from '@app/data/http/createHttpBackend';
import { startPulling } from '@app/data/sync/polling';
import { sendFailed } from '@app/data/sync/slice';
import { openStore } from '@app/redux/openStore';

import { device } from '../../App/native/device';
import {
  createOrganisation,
  findRole,
  findText,
  fire,
  goBack,
  goOffline,
  goOnline,
  press,
  SERVER,
  setAppState,
  signIn,
  startApp,
  type,
  waitFor,
} from './support';

test('an operator photographs and tags a shipment offline, and it is sent after a restart', async () => {
  const org = await createOrganisation();
  PhotoRecognizer.mockResolvedValue({
    blocks: [{ blockFrame: {}, lines: [{ lineText: 'CSQU 305438 3' }] }],
  });
  await signIn(org.operator);
  await findText('No shipments yet — create one');

  goOffline();
  await press('New shipment');
  await type(/^Reference/, 'R1');
  await press('Save');
  await press('Capture');
  await press('Take photo');
  await press('Read text');
  await press('CSQU 305438 3');
  await press('Save');
  await findRole('button', 'Photo 1 of Container doors, Queued');

  await startApp();
  await findRole('button', /^R1/);
  expect(await device.photoFiles.list()).toHaveLength(1);
  goOnline();
  await waitFor(async () =>
    expect((await org.viewer.call('listPhotos', {})).items).toMatchObject([
      {
        origin: 'camera',
        tags: [{ value: 'CSQU3054383', source: 'ocr', valid: true }],
      },
    ]),
  );
  await waitFor(async () => expect(await device.photoFiles.list()).toEqual([]));
});

test("a pasted link names a phone's server, and a screen reader reorders the master", async () => {
  const org = await createOrganisation();
  await org.admin.call('requestReset', { email: org.admin.email });
  const { code } = await org.mailbox.nextMailTo(org.admin.email);
  await startApp();

  await press('Use a link from an e-mail');
  await type('Link', `${SERVER}/reset/confirm?code=${code}`);
  await press('Continue');
  await type('New password', 'long enough to pass');
  await press('Save and sign in');
  await press('Settings', 'link');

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
