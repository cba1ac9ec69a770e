import { drawCartonLabel, photograph } from '../../dev/pictures';
import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored, taggingAddress } from './support/photos';

const label = async (content: string, format = 'QRCode') =>
  photograph(await drawCartonLabel({ content, format }), { size: 800 });
const scanned = (...values: string[]) => [
  { tags: values.map(value => ({ value, source: 'qr' })) },
];

/** A split length of 5, and a step with three text items. */
async function setUp(org) {
  await org.admin.call('updateOrganisation', { qrSplitLength: 5 });
  const items = ['First', 'Second', 'Third'].map(name => ({
    kind: 'text',
    label: name,
  }));
  const step = await org.admin.call('createStep', { name: 'Labels', items });
  return { stepId: step.id, shipment: await org.draft() };
}

for (const [name, content, parts] of [
  [
    'a QR code without a delimiter is split by length',
    'ABCDE12345XY',
    ['ABCDE', '12345', 'XY'],
  ],
  [
    'a QR code with a delimiter is split there, and not by length',
    'A1,B2',
    ['A1', 'B2'],
  ],
]) {
  test(name, async ({ page, org, aimCamera }) => {
    const { shipment, stepId } = await setUp(org);
    await aimCamera(await label(content));
    await signIn(page, org.operator, captureAddress(shipment, stepId));

    await button(page, 'Take photo').click();
    await button(page, 'Scan QR').click();
    await expect(field(page, 'First')).toHaveValue(parts[0]);
    await button(page, 'Save').click();
    await expectStored(org, shipment).toMatchObject(scanned(...parts));
  });
}

test("a seal's barcode reaches the seal field whole, and its QR code does so in one tap", async ({
  page,
  org,
}) => {
  const items = [
    { kind: 'text', label: 'Remarks' },
    { kind: 'seal', label: 'Bolt seal' },
  ];
  const step = await org.admin.call('createStep', { name: 'Bolt', items });
  const photoOf = async format =>
    org.upload(await org.draft(), {
      stepId: step.id,
      bytes: await label('ML-CN123456789', format),
    });
  const [bars, square] = [await photoOf('Code128'), await photoOf('QRCode')];

  await signIn(page, org.operator, taggingAddress(square));
  await button(page, 'Scan QR').click();
  await expect(field(page, 'Remarks')).toHaveValue('ML-CN123456');
  await expectAccessible(page);
  // The form scrolls to what was read, and a scroll cancels a press.
  await expect(async () => {
    await button(page, /^Use the whole code/).click();
    await expect(field(page, 'Bolt seal')).toHaveValue('ML-CN123456789', {
      timeout: 2000,
    });
  }).toPass();
  await button(page, 'Save').click();
  await expectStored(org, { id: square.shipmentId }).toMatchObject(
    scanned('ML-CN123456789'),
  );

  await goWithinApp(page, taggingAddress(bars));
  await button(page, 'Scan QR').click();
  await expect(field(page, 'Bolt seal')).toHaveValue('ML-CN123456789');
  await button(page, 'Save').click();
  await expectStored(org, { id: bars.shipmentId }).toMatchObject(
    scanned('ML-CN123456789'),
  );
});

test('a GS1-128 label and a Code 39 label are each read by their own rules', async ({
  page,
  org,
}) => {
  const { stepId } = await setUp(org);
  await signIn(page, org.operator);

  for (const [format, content, values] of [
    ['GS1-128', '(10)L7(00)340123450000000017', ['L7', '340123450000000017']],
    ['Code39', '165301', ['165301']],
  ]) {
    const shipment = await org.draft();
    const bytes = await photograph(await drawCartonLabel({ content, format }));
    await goWithinApp(
      page,
      taggingAddress(await org.upload(shipment, { stepId, bytes })),
    );
    await button(page, 'Scan QR').click();
    await expect(field(page, 'First')).toHaveValue(values[0]);
    await button(page, 'Save').click();
    await expectStored(org, shipment).toMatchObject(scanned(...values));
  }
});

test('a number is taken as paperwork writes it, and as a hand scanner types it', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { step: 'Container doors' });
  await signIn(page, org.operator);

  for (const address of [
    `/shipments/${shipment.id}/edit`,
    taggingAddress(photo),
  ]) {
    await goWithinApp(page, address);
    const number = field(page, 'Container number');
    await number.pressSequentially(']C0CSQU3054300');
    await expect(number).toHaveValue('CSQU3054300');
    await number.fill('CSQU 305438/3');
    await expect(page.getByText('not “/”')).toBeVisible();
    await button(page, 'Use CSQU3054383').click();
    await expect(number).toHaveValue('CSQU3054383');
    await button(page, 'Save').click();
    await expect(number).toBeHidden();
  }
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: 'CSQU3054383' }] },
  ]);
});

test('a hand scanner fills tag after tag, and its CR LF skips none', async ({
  page,
  org,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Pallets',
    items: [
      { kind: 'qr', label: 'Pallet', required: false },
      { kind: 'check', label: 'Wrapped', required: true },
      { kind: 'text', label: 'Order', required: false },
      { kind: 'text', label: 'Batch', required: false },
    ],
  });
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { stepId: step.id });
  await signIn(page, org.operator, taggingAddress(photo));
  const devTools = await page.context().newCDPSession(page);
  // All keys at once, since a scanner does not wait for the page.
  const scan = (code: string) =>
    Promise.all(
      [...`]C0${code}\r\r`].map(text =>
        devTools.send('Input.dispatchKeyEvent', {
          type: 'keyDown',
          key: text === '\r' ? 'Enter' : text,
          text,
        }),
      ),
    );

  await field(page, 'Order').fill('Mistyped');
  await field(page, 'Pallet').click();
  for (const code of ['003401234500000018', 'PO-4471', 'B7']) await scan(code);
  await expect(field(page, 'Batch')).toHaveValue('B7');
  // The check has no answer yet, so the last Enter does not save.
  await expect(field(page, 'Batch')).not.toBeFocused();
  await page.getByRole('radio', { name: 'Pass' }).click();
  await field(page, 'Batch').clear();
  await scan('B8');

  await expect(page).toHaveURL(`/shipments/${shipment.id}`);
  const tags = ['003401234500000018', 'pass', 'PO-4471', 'B8'].map(
    (value, place) =>
      expect.objectContaining({ tagItemId: step.items[place].id, value }),
  );
  await expectStored(org, shipment).toMatchObject([
    { tags: expect.arrayContaining(tags) },
  ]);
});

test('a photo with no code opens the live scanner; leftovers are shown and nothing is overwritten unasked', async ({
  page,
  org,
  aimCamera,
}) => {
  const { shipment, stepId } = await setUp(org);
  await aimCamera(await label('P1\x1dQ2\x1dR3\x1dS4', 'DataMatrix'));
  await signIn(
    page,
    org.operator,
    taggingAddress(await org.upload(shipment, { stepId })),
  );
  await field(page, 'Second').fill('Typed');

  await button(page, 'Scan QR').click();
  await expect(
    page.getByRole('group', { name: 'Left over from the code' }),
  ).toHaveText('S4');
  await expect(field(page, 'Second')).toHaveValue('Typed');
  await expectAccessible(page);

  await button(page, 'Replace with Q2').click();
  await button(page, 'Save').click();
  await expectStored(org, shipment).toMatchObject(scanned('P1', 'Q2', 'R3'));
});

testOnNewDevice(
  'a second tap fills no second field, and does not go on from Save to Submit',
  async ({ page, org }) => {
    const { shipment, stepId } = await setUp(org);
    await org.upload(shipment, { stepId, bytes: await label('P1,,,S4') });
    await page.clock.install();
    await signIn(page, org.operator, `/shipments/${shipment.id}`);
    const submit = await button(page, 'Submit').boundingBox();
    const tap = () => page.mouse.click(submit.x + 20, submit.y + 20);
    await button(page, /^Photo 1/).click();

    await button(page, 'Scan QR').click();
    await button(page, 'S4').dblclick();
    await page.clock.pauseAt(Date.now() + 10_000);
    await tap();
    await expect(button(page, 'Submit')).toBeVisible();
    await tap();
    await page.clock.resume();

    await expectStored(org, shipment).toMatchObject(scanned('P1', 'S4'));
    await expect(words(page, 'Needed to submit')).toHaveCount(0);
    await button(page, 'Submit').click();
    await expect(words(page, 'Needed to submit').first()).toBeVisible();
  },
);
