import { createHash, randomBytes } from 'node:crypto';

import { device } from '../../App/native/device';
import { hardware } from './doubles/vision-camera';
import {
  createOrganisation,
  intercept,
  photoOf,
  press,
  signIn,
  waitFor,
} from './support';

test('a photo that the link never carries whole arrives in pieces', async () => {
  const org = await createOrganisation();
  await org.draft();
  const seal = await photoOf('drawSeal', { sealNo: 'SL1234' });
  hardware.scene = Buffer.concat([seal, randomBytes(400_000)]);
  await signIn(org.operator);
  intercept(({ body }, pass) => {
    if (body?.length > 300_000) throw new Error('The connection was lost');
    return pass();
  });

  await press(/^R1/);
  await press('Capture');
  await press('Take photo');

  const sha256 = createHash('sha256').update(hardware.scene).digest('hex');
  await waitFor(async () =>
    expect((await org.viewer.call('listPhotos', {})).items).toMatchObject([
      { sha256 },
    ]),
  );
  await waitFor(async () => expect(await device.photoFiles.list()).toEqual([]));
});
