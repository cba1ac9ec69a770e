// Where a phone's views behave unlike a browser's.
import { pathToFileURL } from 'node:url';

import { Dimensions } from 'react-native';

import { notify } from '@app/components/Notice';

import { workbookOf } from '../support/workbook';
import { scanCodesInImageAsync } from './doubles/barcode-scanner';
import { hardware, showCode } from './doubles/vision-camera';
import {
  allViews,
  createOrganisation,
  emit,
  findRole,
  findText,
  fire,
  goBack,
  isAndroid,
  isKeyboardOpen,
  nativeModule,
  photoOf,
  press,
  queryRole,
  setAppState,
  settle,
  signIn,
  tap,
  topModal,
  type,
  waitFor,
  writeTemporaryFile,
} from './support';
import { dismissPicker } from './views/modal';

const upright = Dimensions.get('window');

async function resize(size) {
  const window = { ...upright, ...size };
  emit('didUpdateDimensions', { window, screen: window });
  await settle();
}

/** A view and all that it lies in, innermost first. */
const lineOf = view => (view ? [view, ...lineOf(view.parent)] : []);

const isLaidOut = view =>
  allViews().includes(view) &&
  lineOf(view).every(({ props }) => props.display !== 'none');

const announcements = () =>
  nativeModule(
    isAndroid ? 'AccessibilityInfo' : 'AccessibilityManager',
  ).announceForAccessibility.mock.calls.flat();

let org, draft, card;
const storedPhotos = async () => (await org.admin.call('listPhotos', {})).items;

beforeEach(async () => {
  org = await createOrganisation();
  draft = await org.draft();
  await org.upload(draft);
  hardware.exposure = undefined;
  await resize(upright);
  await signIn(org.admin);
  card = await findRole('button', /^R1/);
});

async function openPhoto() {
  await tap(card);
  await press(/^Photo 1 of Loading/);
  await findRole('textbox', 'Pallet ID');
}

describe('lists', () => {
  test('Repository opens on its photos', async () => {
    await press('Repository', 'link');

    await findText('Today');
    await findRole('button', /^R1\. Loading/);
  });

  test("a workbook from the phone's files is imported without its unticked row", async () => {
    const file = workbookOf([['Reference'], ['EX-1'], ['EX-2']]);
    const uri = pathToFileURL(await writeTemporaryFile(file)).href;
    nativeModule('RNDocumentPicker').pick.mockResolvedValueOnce([
      { uri, name: 'week 2.xlsx', size: file.length, type: 'application/zip' },
    ]);

    await press('List actions');
    await press(/^Import a booking list/);
    await press(/^Choose a workbook/);
    await press('Import row 3', 'checkbox');
    await press('Import 1 shipment');

    await findRole('button', /^EX-1/);
    expect((await org.admin.call('listShipments', {})).items).toHaveLength(2);
  });

  test('the list stays in place under a shipment, and only a swipe from the edge leads back to it', async () => {
    await tap(card);
    const more = await findRole('button', 'More');

    expect(isLaidOut(card)).toBe(true);
    const screen = lineOf(more).find(({ name }) => name === 'RNSScreen');
    expect(String(screen.props.fullScreenSwipeEnabled)).toBe('false');
  });

  test("a tablet's list marks the open shipment, and stays in place while a photo takes its room", async () => {
    await resize({ width: 1180, height: 820 });
    const beside = await findRole('button', /^R1/);
    await press(/^Photo 1 of Loading/);
    await findRole('textbox', 'Pallet ID');

    expect({
      laidOut: isLaidOut(beside),
      ...beside.props.accessibilityState,
    }).toMatchObject({ laidOut: true, selected: true });
  });
});

describe('modals', () => {
  test("an admin ticks a row of a tablet's table, and closes it after turning the tablet", async () => {
    const { id } = await org.completeDraft();
    await org.operator.call('updateShipment', { id, reference: 'Done' });
    await org.operator.call('submitShipment', { id });
    await resize({ width: 1180, height: 820 });
    await press('Table', 'radio');
    await press('Submitted 1', 'radio');
    await press('Done', 'checkbox');
    await press('Close 1 shipment');
    await resize({ width: 820, height: 1180 });
    await press('Close for good');

    await findText('No submitted shipments');
    await findRole('radio', 'Closed 1');
  });

  test('an admin adds a customer, and ties a viewer to it from their sheet', async () => {
    await press('Settings', 'link');
    await press('More settings');
    await press(/^Customers/);
    await press('New customer');
    await type('Customer name', 'Acme');
    await press('Save');
    await findRole('button', /^Acme/);
    await press('Back');

    await press(/^Users/);
    await press(/Demo Viewer/);
    await press(/^Customer\b/);
    await press('Acme', 'radio');

    await findText(/^Viewer · Acme/);
  });

  test('an admin adds a shared device and people, then resets a PIN and prints it', async () => {
    await press('Settings', 'link');
    await press('More settings');
    await press(/^Shared devices/);
    await press('Add a device');
    await type('Device name', 'Dock 4');
    await press('Next');
    await findText(/^Waiting to be scanned/);
    await press('Back');

    await findRole('button', /^Dock 4/);
    await press('Add people without e-mail');
    await type('Names', 'Ana Ruiz\nBen Li');
    await press('Add');
    await findText('2 people added');
    await press('Done');
    await press('Back');

    await press(/^Users/);
    await press(/Ben Li/);
    await press('Reset PIN');
    await press('Reset');
    await press('Print a slip');

    const { open } = nativeModule('RNShare');
    await waitFor(() => expect(open).toHaveBeenCalled());
    // On iOS, the library hands over a list.
    const [{ url, urls = [url] }] = open.mock.lastCall;
    expect(urls).toEqual([expect.stringMatching(/First-PINs\.pdf$/)]);
  });

  test('an admin deletes a shipment from its menu, after backing out once', async () => {
    await tap(card);
    await press('More');
    await press(/^Delete/);
    await findText('Delete R1?');
    await (isAndroid ? goBack() : press('Cancel'));

    await press('More');
    await press(/^Delete/);
    await findText('Delete R1?');
    await press('Delete');

    await findText('No shipments yet — create one');
  });

  test('a slow Scan QR opens its camera over a sheet, which is still there afterwards', async () => {
    let endScan;
    scanCodesInImageAsync.mockReturnValue(
      new Promise(resolve => (endScan = resolve)),
    );
    await openPhoto();
    await press('Scan QR');
    await press('Move');
    await findText('Move photo');

    endScan([]);
    await press('Close camera');

    await findText('Move photo');
  });

  test('turning the phone towards a long barcode leaves the scanner open', async () => {
    scanCodesInImageAsync.mockResolvedValue([]);
    await openPhoto();
    await press('Scan QR');
    await findRole('switch', 'Torch');
    const { tag } = topModal();

    await resize({ width: upright.height, height: upright.width });

    expect(topModal()?.tag).toBe(tag);
    showCode('PLT1');
    expect((await findRole('textbox', 'Pallet ID')).text).toBe('PLT1');
  });

  test('a retake from the gallery returns to the form', async () => {
    const bytes = await photoOf('drawDoors', { containerNo: 'CSQU3054383' });
    const uri = pathToFileURL(await writeTemporaryFile(bytes)).href;
    nativeModule('ImagePicker').launchImageLibrary.mockImplementation(
      (_, answer) => {
        dismissPicker();
        answer({
          assets: [{ uri, type: 'image/jpeg', fileSize: bytes.length }],
        });
      },
    );
    await openPhoto();

    await press('Retake');
    await press('Gallery');

    await findRole('textbox', 'Pallet ID');
    await waitFor(async () =>
      expect(await storedPhotos()).toMatchObject([{ origin: 'gallery' }]),
    );
  });

  test('a notice shows over the camera and outlasts it, and is said once', async () => {
    await openPhoto();
    await press('Retake');
    await findRole('switch', 'Torch');

    notify('The report on R1 is ready');

    await findText('The report on R1 is ready');
    await press('Close camera');
    await findText('The report on R1 is ready');
    expect(announcements()).toEqual(['The report on R1 is ready']);
  });

  test("held sideways, tabs and sheets keep clear of the system's bars", async () => {
    const insets = { top: 24, right: 48, bottom: 30, left: 32 };
    const frame = { x: 0, y: 0, width: 740, height: 360 };
    await resize(frame);
    fire(
      allViews().find(({ name }) => name === 'RNCSafeAreaProvider'),
      'topInsetsChange',
      { insets, frame },
    );
    await settle();
    const tabs = queryRole('navigation', 'Main');

    await press('List actions');

    const stage = lineOf(await findRole('button', 'Dismiss')).find(
      ({ props }) => props.marginTop,
    );
    expect(stage.props).toMatchObject({ marginLeft: 32, marginRight: 48 });
    expect(stage.props.marginBottom).toBeGreaterThan(30);
    expect(tabs.props).toMatchObject({ paddingLeft: 32, paddingRight: 48 });
  });
});

describe('the keyboard', () => {
  test('leaving a form in mid-word puts it away, and one tap answers the question', async () => {
    await press('New shipment');
    await type(/^Reference/, 'R2');
    await press('Cancel');
    await findText('Discard changes?');
    await waitFor(() => expect(isKeyboardOpen).toBe(false));
    await press('Keep editing');
    expect((await findRole('textbox', /^Reference/)).text).toBe('R2');

    await goBack();
    await press('Discard');

    await findRole('button', 'New shipment');
  });

  test('Save rises above it, without the room for the home bar', async () => {
    await openPhoto();

    await type('Pallet ID', 'PLT1');

    const around = lineOf(queryRole('button', 'Save'));
    const inSafeArea = around.slice(
      0,
      around.findIndex(({ name }) => name === 'RNCSafeAreaView'),
    );
    await waitFor(() =>
      expect(around.some(({ props }) => props.paddingBottom)).toBe(true),
    );
    expect(inSafeArea.some(({ props }) => props.paddingBottom)).toBe(true);
  });

  test("on a tablet, one tap changes a sign in a step's preview", async () => {
    await resize({ width: 820, height: 1180 });
    await press('Settings', 'link');
    await press(/^Step\/Tag Master/);
    await press(/^3\. Loading/);
    await type('Packages', '18');

    await press('Change sign');

    expect(queryRole('textbox', 'Packages').text).toBe('-18');
  });
});

describe('the camera', () => {
  let endExposure;
  beforeEach(async () => {
    hardware.exposure = new Promise(resolve => (endExposure = resolve));
    await tap(card);
    await press('Add a photo to Seal');
    await press('Several photos', 'switch');
    await press('Take photo');
  });

  test('pocketed in mid-shot, it finishes the photo and then stops', async () => {
    setAppState('background');
    await settle();
    endExposure();

    await waitFor(() => expect(hardware.open).toBeNull());
    setAppState('active');
    await findText('1 photo saved');
    await waitFor(() => expect(hardware.open).not.toBeNull());
  });

  test('closed in mid-shot, it says that the photo was not taken', async () => {
    await press('Close camera');
    await waitFor(() => expect(hardware.open).toBeNull());
    endExposure();

    await findText(/^The camera closed before the last photo was taken/);
  });
});

test('a screen reader names a switch, a required field and what is wrong with it', async () => {
  await press('Settings', 'link');
  await press(/^Report templates/);
  await press('New template');
  const name = await findRole('textbox', 'Template name');
  expect(queryRole('switch', 'Run on Submit')).toBeDefined();
  expect(name.props.accessibilityHint).toBe('Required');

  await type('Template name', '');
  await press('Save');

  await waitFor(() =>
    expect(announcements()).toEqual([expect.stringMatching(/required/)]),
  );
});
