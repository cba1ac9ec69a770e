import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { device } from '../../App/native/device';
import { undisposedImages } from './doubles/nitro-image';
import { storedRows } from './modules/RNAsyncStorage';
import {
  createOrganisation,
  findRole,
  findText,
  goBack,
  goOffline,
  goOnline,
  nativeModule,
  press,
  queryRole,
  signIn,
  startApp,
  stopApp,
  waitFor,
} from './support';
import { dismissPicker, presentPicker } from './views/modal';

/** A line of one word, framed as the plugin does it, whose `x` and `y` are no corner of the word. */
function line(text, left, width) {
  const [centreX, centreY, height] = [left + width / 2, 7.5, 3];
  const frame = {
    boundingCenterX: centreX,
    boundingCenterY: centreY,
    width,
    height,
    x: centreX / 2,
    y: 1.5 * centreY - height,
  };
  return {
    lineText: text,
    lineFrame: frame,
    elements: [{ elementText: text, elementFrame: frame }],
  };
}

/** An operator without a signal, before a door whose number is recognised in three pieces. Photos are 40 by 30. */
async function standAtDoor(containerNo) {
  const lines = [
    line('[3]', 30, 2),
    line('CSQU', 4, 8),
    line('305438', 16, 12),
  ];
  PhotoRecognizer.mockResolvedValue({
    blocks: lines.map(each => ({ blockFrame: each.lineFrame, lines: [each] })),
  });
  const org = await createOrganisation();
  const { id } = await org.draft({ reference: 'EX-7', containerNo });
  await signIn(org.operator);
  await waitFor(() =>
    expect(storedRows.has(`records/shipments/${id}`)).toBe(true),
  );
  goOffline();
  await findText(/^You are offline/);
  return fields =>
    waitFor(async () =>
      expect(await org.admin.call('getShipment', { id })).toMatchObject(fields),
    );
}

test('offline, a door finds its draft, and its whole number is offered with its crop', async () => {
  const expectStored = await standAtDoor('CSQU3054383');
  const readNumbers = jest.spyOn(device.recognition, 'readNumbers');
  await press('Find by photo');
  await press('Take photo');

  await findRole('img', 'CSQU3054383 in the photo');
  expect(await readNumbers.mock.results[0].value).toMatchObject({
    aspectRatio: 4 / 3,
    findings: [{ region: { x: 0.1, y: 0.2, width: expect.closeTo(0.7) } }],
  });
  expect(undisposedImages.size).toBe(0);
  expect(queryRole('textbox', 'Container number').text ?? '').toBe('');
  await press('CSQU 305438 3');
  await press('Save');
  await findRole('button', 'Submit');

  goOnline();
  await expectStored({ taggedNumbers: ['CSQU3054383'], mismatchCount: 0 });
});

test('offline, the open camera announces a wrong box, which can be recorded', async () => {
  const expectStored = await standAtDoor('MSKU9070323');
  await press(/^EX-7/);
  await press('Capture');
  await press('Several photos', 'switch');
  await press('Take photo');

  await findText(/^Expected container MSKU.907032.3/);
  await press('Record anyway');

  goOnline();
  await expectStored({ taggedNumbers: ['CSQU3054383'], mismatchCount: 1 });
});

test('a wrong box that is read while the gallery is open is announced once that has closed', async () => {
  await standAtDoor('MSKU9070323');
  const recognised = await PhotoRecognizer();
  const vibrate = jest.spyOn(device, 'vibrate');
  let closeGallery;
  PhotoRecognizer.mockReturnValue(
    new Promise(resolve =>
      nativeModule('ImagePicker').launchImageLibrary.mockImplementation(
        (_, answer) => {
          presentPicker();
          closeGallery = answer;
          resolve(recognised);
        },
      ),
    ),
  );
  await press(/^EX-7/);
  await press('Capture');
  await press('Several photos', 'switch');
  await press('Take photo');
  await press('Gallery');
  await waitFor(() => expect(vibrate).toHaveBeenCalledWith('error'));

  dismissPicker();
  closeGallery({ didCancel: true });
  await findText(/^Expected container MSKU.907032.3/);
});

test('a wrong box that nobody has answered is announced again after a restart', async () => {
  await standAtDoor('MSKU9070323');
  await press(/^EX-7/);
  await press('Capture');
  await press('Several photos', 'switch');
  await press('Take photo');
  await findText(/^Expected container MSKU.907032.3/);

  await stopApp();
  await startApp();
  await press(/^EX-7/);
  await findText(/^Expected container MSKU.907032.3/);
});

test('Back asks before it drops the photo of a door that has no draft', async () => {
  await standAtDoor('MSKU9070323');
  await press('Find by photo');
  await press('Take photo');
  await findRole('button', 'Start a new shipment');
  await goBack();
  await press('Keep it');
  await findRole('button', 'Start a new shipment');
  await goBack();
  await press('Discard');
  await findRole('button', 'Find by photo');
});
