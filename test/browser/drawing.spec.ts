import sharp from 'sharp';

import { plainPicture } from '../support/organisation';
import { readSavedWork } from '../support/read-saved-work';
import {
  download,
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';
import { captureAddress, expectStored, taggingAddress } from './support/photos';

/** Stored on its side. Upright, it is 900 by 1200, with a magenta dent round the point 540, 480. */
function dentedPhoto() {
  const create = {
    width: 40,
    height: 40,
    channels: 3,
    background: '#f0f',
  } as const;
  return plainPicture(1200, 900, 'tan')
    .composite([{ input: { create }, left: 460, top: 340 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** The middles of the magenta and of the yellow on a page, or in a part of it. */
async function spotsOn(page) {
  const { data, info } = await sharp(await page.screenshot({ scale: 'css' }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const middleOf = colour => {
    let [x, y, count] = [0, 0, 0];
    for (let at = 0; at < data.length / 3; at++) {
      if (colour.some((level, i) => Math.abs(data[3 * at + i] - level) > 45))
        continue;
      x += at % info.width;
      y += Math.floor(at / info.width);
      count++;
    }
    return { x: x / count, y: y / count };
  };
  return { dent: middleOf([255, 0, 255]), ring: middleOf([230, 195, 10]) };
}

function expectDentRinged(page) {
  return expect
    .poll(async () => {
      const { dent, ring } = await spotsOn(page);
      return Math.hypot(dent.x - ring.x, dent.y - ring.y);
    })
    .toBeLessThan(4);
}

test('a ring drawn offline on a turned photo stays round the dent wherever it is shown, and a retake asks first', async ({
  page,
  context,
  org,
  openOtherDevice,
}) => {
  const shipment = await org.draft();
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Loading')),
  );
  await expect(words(page, 'Camera permission is off')).toBeVisible();
  await context.setOffline(true);
  await pickWithoutCamera(page, await dentedPhoto());
  await page.getByRole('checkbox', { name: 'This photo shows damage' }).click();
  await radio(page, 'Crushed').click();
  await field(page, 'Damage count').fill('3');
  await button(page, 'Point at the damage').click();
  await radio(page, 'Ring').click();
  await expect.poll(async () => (await spotsOn(page)).dent.x).not.toBeNaN();
  const { x, y } = (await spotsOn(page)).dent;
  await page.mouse.move(x - 40, y - 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 4 });
  await page.mouse.up();
  await radio(page, 'Arrow').click();
  await page.mouse.click(x - 40, y + 40);
  await button(page, 'Undo').click();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Enlarge photo').scrollIntoViewIfNeeded();
  await expectDentRinged(page);
  await button(page, 'Save').click();
  await expect(words(page, 'Damage: 3 crushed')).toBeVisible();

  await test.step('Save to device', async () => {
    await goWithinApp(page, '/uploads');
    const { bytes } = await download(row(page, 'Save').first());
    const { paths, rows } = readSavedWork(bytes);
    expect(paths[1]).toBe(paths[0].replace('.jpg', '-drawing.svg'));
    expect(rows).toMatchObject([
      { 'Damage type': 'Crushed', 'Damage count': '3', Drawing: '1 ring' },
    ]);
  });

  await context.setOffline(false);
  await expectStored(org, shipment).toMatchObject([
    { damage: { type: 'crushed', count: 3 }, drawing: expect.any(String) },
  ]);
  const { call } = org.admin;
  const shipmentId = shipment.id;
  const [photo] = (await call('listPhotos', { shipmentId })).items;

  await test.step('the viewer', async () => {
    await goWithinApp(page, `/photos/${photo.id}`);
    await expectDentRinged(page);
    const sharpened = page.waitForResponse(/original/);
    await button(page, 'Zoom in').click();
    await sharpened;
    await expectDentRinged(page);
    await button(page, 'Hide the drawing').click();
    await expect.poll(async () => (await spotsOn(page)).ring.x).toBeNaN();
  });

  await test.step('the PDF', async () => {
    const { id: templateId } = await call('createTemplate', {
      name: 'Claim',
      header: '',
      columns: [org.itemId('Packages')],
      photosPerRow: 1,
    });
    const report = await call('generateReport', { templateId, shipmentId });
    await page.setViewportSize({ width: 700, height: 2200 });
    await goWithinApp(page, `/reports/${report.id}`);
    await expectDentRinged(page);
    await page.setViewportSize({ width: 1440, height: 900 });
  });

  await test.step("the link's page", async () => {
    const visitor = await openOtherDevice();
    await visitor.goto((await call('createLink', { shipmentId })).url);
    const tile = row(visitor, 'Photo 1');
    await expectDentRinged(tile);
    await tile.click();
    await button(visitor, 'Zoom in').click();
    await expectDentRinged(visitor);
  });

  await goWithinApp(page, taggingAddress(photo));
  await expect(button(page, 'Retake')).toBeVisible();
  await expectDentRinged(page);
  await button(page, 'Retake').click();
  const question = page.getByRole('dialog', {
    name: 'Retake and drop the drawing?',
  });
  await button(question, 'Retake').click();
  await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
  await expectStored(org, shipment).toMatchObject([
    { replaces: photo.id, drawing: null },
  ]);
});

test('a signature is written with a finger, and needs a name', async ({
  page,
  context,
  org,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Handover',
    items: [{ kind: 'signature', label: 'Driver', required: true }],
  });
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { stepId: step.id });
  await signIn(page, org.operator, taggingAddress(photo));
  const pad = page.getByRole('img', { name: 'Driver: sign here' });
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  const screen = await context.newCDPSession(page);
  const touch = (type, ...points) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y]) => ({ x: box.x + x, y: box.y + y })),
    });
  await touch('touchStart', [40, 120]);
  for (let x = 55; x < 260; x += 15)
    await touch('touchMove', [x, 80 - 50 * Math.sin(x / 9)]);
  await touch('touchEnd');
  await expect(words(page, "Enter the signer's name")).toBeVisible();
  expect(await pad.boundingBox()).toEqual(box);
  await field(page, "Signer's name").pressSequentially('Ann Lee');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectStored(org, shipment).toMatchObject([
    {
      tags: [
        {
          valid: true,
          value: expect.stringMatching(/^Ann Lee\|1000x500;L(\d+,\d+ ?){8,}$/),
        },
      ],
    },
  ]);
  await goWithinApp(page, `/photos/${photo.id}`);
  await expect(words(page, 'Ann Lee')).toBeVisible();
  await expect(page.getByTestId('ink').filter({ visible: true })).toHaveCount(
    1,
  );
  await goWithinApp(page, taggingAddress(photo));
  await expect(field(page, "Signer's name")).not.toBeEditable();
  await button(page, 'Clear Driver').click();
  await expect(field(page, "Signer's name")).toBeEditable();
});
