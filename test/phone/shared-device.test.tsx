import { IDLE_LOCK_MS } from '@stowshot/data';

import { hardware, showCode } from './doubles/vision-camera';
import {
  createOrganisation,
  findRole,
  findText,
  goBack,
  goOffline,
  goOnline,
  nativeModule,
  photoOf,
  press,
  queryText,
  requests,
  SERVER,
  setAppState,
  settle,
  startApp,
  type,
  waitFor,
} from './support';

const PIN = '246813';

test("a handheld is shared by an admin's QR code, locks in a pocket, and opens offline on what was typed", async () => {
  const org = await createOrganisation();
  await org.draft();
  const added = await org.admin.call('addWorkers', { names: ['Ana Ruiz'] });
  const [{ user: ana, pin: firstPin }] = added.items;
  const { url } = await org.admin.call('createDevice', { name: 'Handheld' });
  hardware.scene = await photoOf('drawSeal', { sealNo: 'SL1234' });

  await startApp();
  await press('Set up a shared device');
  await press('Scan the QR code');
  await waitFor(() => {
    showCode(url);
    expect(queryText(SERVER)).toBeTruthy();
  });
  expect(requests).toEqual([]);
  await press('Share this device');
  await press('Ana Ruiz');
  for (const digit of firstPin) await press(digit);
  await type('Choose your own PIN', PIN);
  await type('Enter the new PIN again', PIN);
  await press(/^R1/);
  await findRole('button', 'Add a photo to Seal');

  goOffline();
  await press('Add a photo to Seal');
  await press('Take photo');
  // Typing touches no view, and still keeps the device open.
  const { sinceBoot } = nativeModule('StowshotStopwatch');
  for (const text of ['00', '0012', '001234']) {
    await type('Seal number', text);
    sinceBoot.mockReturnValue(sinceBoot() + 0.6 * IDLE_LOCK_MS);
    setAppState('background');
    await settle();
    setAppState('active');
    await settle();
    expect(queryText('Who is working?')).toBeFalsy();
  }
  setAppState('background');
  await settle();
  sinceBoot.mockReturnValue(sinceBoot() + IDLE_LOCK_MS);
  setAppState('active');

  await press('Ana Ruiz 1 photo waiting');
  await type('Enter your PIN', PIN);
  expect((await findRole('textbox', 'Seal number')).text).toBe('001234');
  await press('Save');
  await findRole('button', 'Submit');
  await goBack();
  await press('Ana Ruiz Change worker');
  await findText('Who is working?');

  goOnline();
  await waitFor(async () =>
    expect((await org.admin.call('listPhotos', {})).items).toMatchObject([
      { takenBy: ana.id, tags: [{ value: '001234' }] },
    ]),
  );
});
