import { readdirSync, rmSync, writeFileSync } from 'node:fs';

import { readSavedWork } from '../support/read-saved-work';
import { hardware } from './doubles/vision-camera';
import { cancellation, savedDocuments } from './modules/RNDocumentPicker';
import {
  CACHES,
  createOrganisation,
  disk,
  DOCUMENTS,
  findRole,
  findText,
  goBack,
  goOffline,
  nativeModule,
  photoOf,
  press,
  queryText,
  signIn,
  type,
  waitFor,
} from './support';

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

test('Save to device gives one ZIP, and says truly whether it was saved and what it lacks', async () => {
  const org = await createOrganisation();
  await org.draft({ reference: 'Köln 7' });
  const seal = await photoOf('drawSeal', { sealNo: 'SL1234' });
  hardware.scene = seal;
  await signIn(org.operator);
  await press(/^Köln 7/);
  await findRole('button', 'Add a photo to Seal');
  goOffline();
  for (const step of ['Seal', 'Loading']) {
    await press(`Add a photo to ${step}`);
    await press('Take photo');
    if (step === 'Seal') await type('Seal number', '001234');
    await press('Save');
  }
  await findRole('button', 'Submit');
  await goBack();
  await press(/^Uploads/);
  const [first, second] = readdirSync(`${DOCUMENTS}/photos`)
    .sort()
    .map(name => `${DOCUMENTS}/photos/${name}`);
  // As from Android's gallery.
  writeFileSync(second, HEIC);
  const save = () => press(/^Save to device/);

  let cancel;
  nativeModule('RNDocumentPicker').writeDocuments.mockImplementationOnce(
    () => new Promise((_resolve, reject) => (cancel = reject)),
  );
  await save();
  await findText('Packing photos… 100%');
  await waitFor(() => cancel(cancellation()));
  await waitFor(() => expect(queryText(/^Packing/)).toBeFalsy());
  expect(queryText(/^Saved/)).toBeFalsy();

  disk.isFull = true;
  await save();
  await findText(/^Not saved: this device's storage is full/);
  disk.isFull = false;

  await save();
  await findText('Saved 2 photos and a list of tags in one ZIP.');
  expect([...savedDocuments.values()].map(readSavedWork)).toMatchObject([
    {
      photos: [seal, HEIC],
      paths: [
        expect.stringMatching(/^Köln-7\/Seal\/.+\.jpg$/),
        expect.stringMatching(/^Köln-7\/Loading\/.+\.heic$/),
      ],
      rows: [
        { Shipment: 'Köln 7', Tag: 'Seal number', Value: "'001234" },
        { By: 'Demo Operator', Taken: expect.stringMatching(/Z$/) },
      ],
    },
  ]);

  savedDocuments.clear();
  rmSync(first);
  await save();
  await findText(
    /^Saved 1 photo .* no readable file for 1 photo: Köln 7 · Seal/,
  );
  expect([...savedDocuments.values()].map(readSavedWork)).toMatchObject([
    {
      photos: [HEIC],
      rows: [{ File: '(not in this ZIP)', Value: "'001234" }, {}],
    },
  ]);
  await waitFor(() => expect(readdirSync(`${CACHES}/downloads`)).toEqual([]));
});
