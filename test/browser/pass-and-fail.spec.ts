import type { Page } from '@playwright/test';

import { drawDoors, drawSeal, photograph } from '../../dev/pictures';
import { addMaster } from '../support/masters';
import { plainPicture, type TestOrganisation } from '../support/organisation';
import {
  expect,
  expectAccessible,
  signIn,
  takeAnotherPhoto,
  test,
} from './fixtures';
import { button, field, radio, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { countTaps } from './support/taps';

const numbers = { containerNo: 'CSQU3054383', sealNo: 'SL7306152' };
const doors = () => photograph(drawDoors(numbers), { size: 1200 });
const seal = () => photograph(drawSeal(numbers), { size: 1200 });

const expectCameraOn = (page: Page, step: string) =>
  expect(button(page, new RegExp(`^${step}.*Step \\d`))).toBeVisible();

/** For a team whose usual job this is, from the list as far as the camera. */
async function startJob(page: Page, org: TestOrganisation, job: string) {
  await addMaster(org, job);
  const id = org.steps[0].masterId;
  await org.admin.call('updateMaster', { id, archived: true });
  await signIn(page, org.operator);
  const taps = await countTaps(page);
  const tap = (name: string) => button(page, name).click();
  await tap('New shipment');
  await expect(field(page, 'Reference')).toBeFocused();
  await page.keyboard.type('R1');
  await tap('Save');
  await tap('Capture');

  return {
    tap,
    async pass(...steps: string[]) {
      for (const step of steps) {
        await expectCameraOn(page, step);
        await tap('Pass');
      }
    },
    /** A number that was read is in view, and is not stored before a person saves it. */
    async expectRead(label: string, number: string) {
      await expect(field(page, label)).toHaveValue(number);
      await expect(field(page, label)).toBeInViewport();
      const saved = await org.admin.call('listShipments', { q: number });
      expect(saved.items).toEqual([]);
    },
    async submit(photoCount: number) {
      await tap('Submit');
      await expect(words(page, 'Shipment submitted')).toBeVisible();
      expect((await org.admin.call('listShipments', {})).items).toMatchObject([
        { ...numbers, status: 'submitted', photoCount, failedCheckCount: 0 },
      ]);
      return taps();
    },
  };
}

test('a seven-point inspection with pests, seal and signature takes 16 taps', async ({
  page,
  org,
  aimCamera,
}) => {
  await aimCamera(await doors());
  const { tap, pass, expectRead, submit } = await startJob(
    page,
    org,
    'inspection',
  );
  await pass('Doors');
  await expectRead('Container number', numbers.containerNo);
  await aimCamera(await seal());
  await tap('Save');
  await pass('Undercarriage', 'Right side', 'Left side', 'Front wall');
  await pass('Roof', 'Floor', 'Pests', 'Seal and signature');
  await expectRead('Seal number', numbers.sealNo);
  const pad = page.getByRole('img', { name: 'Inspector: sign here' });
  await pad.hover({ position: { x: 40, y: 100 } });
  await page.mouse.down();
  for (const x of [80, 120, 160, 200])
    await pad.hover({ position: { x, y: 40 + (x % 80) } });
  await page.mouse.up();
  await tap('Save');
  expect(await submit(9)).toBe(16);
});

test('an unstuffing of six photos takes 15 taps', async ({
  page,
  org,
  aimCamera,
  severalPhotos,
}) => {
  await aimCamera(await doors());
  const { tap, pass, expectRead, submit } = await startJob(
    page,
    org,
    'unstuffing',
  );
  await severalPhotos.click();
  await tap('Take photo');
  await tap('AI fill');
  await expectRead('Container number', numbers.containerNo);
  await aimCamera(await seal());
  await tap('Save');
  await pass('Seal before cutting');
  await expectRead('Seal number', numbers.sealNo);
  await tap('Save');
  await pass('Doors opened');
  await expectCameraOn(page, 'Unloading');
  await takeAnotherPhoto(page);
  await takeAnotherPhoto(page);
  await expect(words(page, '2 photos saved')).toBeVisible();
  await tap('Next step');
  await pass('Emptied container');
  expect(await submit(6)).toBe(15);
});

test('without signal, Pass waits for the minimum, never passes the next step unseen, and leaves a Fail standing', async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  const inspection = await addMaster(org, 'inspection');
  const [, under, right] = inspection.steps;
  await org.admin.call('updateStep', { ...under, minPhotos: 3 });
  const shipment = await inspection.draft();
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, org.operator, captureAddress(shipment, under.id));
  const [pass, fail] = [button(page, 'Pass'), button(page, 'Fail')];
  await expect(pass).toBeEnabled();
  await context.setOffline(true);

  await fail.click();
  await expect(radio(page, 'Fail')).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('Failed on an earlier photo')).toBeVisible();
  await expectAccessible(page);
  const retake = page.getByRole('switch', { name: 'Retake' });
  await retake.check();
  await expect(pass).toBeHidden();
  await retake.uncheck();

  await page.setViewportSize({ width: 568, height: 320 });
  for (const control of [pass, fail, button(page, 'Take photo')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await pass.click();
  await expect(words(page, '2 of 3 photos')).toBeVisible();

  // The worst second tap is the one that lands just as the next step is drawn.
  await expect(pass).toBeEnabled();
  await pass.evaluate(async (control: HTMLElement) => {
    control.click();
    while (!document.body.innerText.includes('Right side condition'))
      await new Promise(requestAnimationFrame);
    control.click();
  });
  await fail.click();
  await button(page, 'Cancel').click();
  await expectCameraOn(page, 'Right side');

  await page.reload();
  await expect(page.getByText('Failed on an earlier photo')).toBeVisible();
  await context.setOffline(false);
  const answered = ({ id }, value) => ({ stepId: id, tags: [{ value }] });
  await expectStored(org, shipment).toMatchObject([
    answered(under, 'fail'),
    answered(under, 'pass'),
    answered(under, 'pass'),
    answered(right, 'fail'),
  ]);
});
