import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { button, field, radio } from './support/locators';
import { taggingAddress } from './support/photos';

test("a value expected in the shipment's editor stops another, and editing it away leaves a correction", async ({
  page,
  org,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Reefer display',
    items: [{ kind: 'number', label: 'Set point', unit: '°C' }],
  });
  const setPoint = field(page, 'Set point');
  const stop = page.getByRole('dialog', { name: 'Stop' });
  const stored = async () =>
    (await org.admin.call('listShipments', {})).items[0];

  await signIn(page, org.operator, '/shipments/new');
  await field(page, 'Reference').fill('Frozen peas');
  await button(page, 'Expect a value').click();
  await radio(page, 'Set point').click();
  await setPoint.fill('cold');
  await expect(button(page, 'Save')).toBeDisabled();
  await setPoint.fill('-18');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({ expected: [{ value: '-18' }] });

  const shipment = await stored();
  await goWithinApp(
    page,
    taggingAddress(await org.upload(shipment, { stepId: step.id })),
  );
  await expect(setPoint).toBeEmpty();
  await setPoint.fill('18');
  // Gloves tap twice.
  await button(page, 'Save').dblclick({ delay: 50 });
  await expect(stop).toContainText('Expected -18 °C.');
  await expectAccessible(page);
  await button(stop, 'Check again').click();
  await expect(setPoint).toHaveValue('18');
  await button(page, 'Move').click();
  await button(stop, 'Check again').click();
  await button(page, 'Save').click();
  await button(stop, 'Record anyway').click();
  await expect.poll(stored).toMatchObject({ mismatchCount: 1 });

  await goWithinApp(page, `/shipments/${shipment.id}/edit`);
  await expect(
    page.getByText('reports will say that you corrected it'),
  ).toBeVisible();
  await button(page, 'Do not expect Set point').click();
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({
    mismatchCount: 0,
    corrections: [{ from: '-18', to: null }],
  });
});

test("a hand scanner's CR LF skips no field of the shipment's editor", async ({
  page,
  org,
}) => {
  const scanned = {
    reference: 'PO-4471',
    containerNo: 'CSQU3054383',
    bookingNo: 'BK123456',
    sealNo: 'SL4471902',
  };
  await signIn(page, org.operator, '/shipments/new');
  await field(page, 'Reference').click();
  const devTools = await page.context().newCDPSession(page);
  const following = ['Container number', 'Booking number', 'Seal number'];
  for (const [place, code] of Object.values(scanned).entries()) {
    // Both keys bear one time, however long the page takes to move the focus between them.
    const timestamp = Date.now() / 1000;
    const enter = () =>
      devTools.send('Input.dispatchKeyEvent', {
        type: 'keyDown',
        key: 'Enter',
        timestamp,
      });
    await page.keyboard.type(code);
    await enter();
    if (!following[place]) break;
    await expect(field(page, following[place])).toBeFocused();
    await enter();
  }
  await expect
    .poll(async () => (await org.admin.call('listShipments', {})).items)
    .toMatchObject([scanned]);
});
