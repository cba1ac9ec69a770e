import { isObserving, surroundings } from './modules/RNCGeolocation';
import {
  createOrganisation,
  findRole,
  goOffline,
  goOnline,
  isAndroid,
  nativeModule,
  press,
  settle,
  signIn,
  startApp,
  waitFor,
} from './support';

const MINUTE = 60_000;
const QUAY = { latitude: 51.94961, longitude: 4.1453, accuracy: 5 };
const SHED = { latitude: 51.95, longitude: 4.14, accuracy: 60 };
const HOME = { latitude: 52.1, longitude: 5.1, accuracy: 5 };

let org, wallClock;
beforeEach(async () => {
  org = await createOrganisation();
  await org.draft();
});
afterEach(() => wallClock?.mockRestore());

async function openShipment() {
  await signIn(org.operator);
  await press(/^R1/);
  await findRole('button', /^Capture/);
}

async function shoot(beforeShutter = () => {}) {
  await press(/^Capture/);
  await findRole('button', 'Take photo');
  await settle();
  beforeShutter();
  await press('Take photo');
  await press('Save');
}

/** Oldest first. */
const storedPhotos = count =>
  waitFor(async () => {
    const { items } = await org.viewer.call('listPhotos', {});
    expect(items).toHaveLength(count);
    return items.reverse();
  });

test('a clock that is set while the app is closed changes no time, and nobody is asked for a location', async () => {
  surroundings.gps = QUAY;
  await openShipment();
  goOffline();
  const trueNow = Date.now;
  wallClock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => trueNow() + 90 * MINUTE);
  await startApp();
  await press(/^R1/);
  await shoot();
  const shotAt = trueNow();
  goOnline();

  const [photo] = await storedPhotos(1);
  expect(photo).toMatchObject({ clockDoubtful: false, location: null });
  expect(Math.abs(Date.parse(photo.takenAt) - shotAt)).toBeLessThan(2 * MINUTE);
  const history = await org.viewer.call('listHistory', {
    id: photo.shipmentId,
  });
  expect(history.items[0].doneAt).toBe(photo.takenAt);
  expect(nativeModule('RNCGeolocation').startObserving).not.toHaveBeenCalled();
  expect(
    nativeModule('PermissionsAndroid').requestMultiplePermissions,
  ).not.toHaveBeenCalled();
});

test('a photo has the place where it was taken, indoors too, or none: never an old one', async () => {
  await org.admin.call('updateOrganisation', { recordLocation: true });
  await openShipment();
  Object.assign(surroundings, { isAllowed: false, remembered: HOME });
  await shoot();
  surroundings.isAllowed = true;
  await shoot();
  surroundings.network = SHED;
  await shoot();
  surroundings.gps = QUAY;
  await shoot();
  await shoot(() => {
    const trueNow = Date.now;
    wallClock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => trueNow() + MINUTE);
  });

  const photos = await storedPhotos(5);
  expect(photos.map(photo => photo.location)).toEqual([
    null,
    null,
    SHED,
    QUAY,
    null,
  ]);
  expect(isObserving).toBe(false);
  expect(
    nativeModule('PermissionsAndroid').requestMultiplePermissions,
  ).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
