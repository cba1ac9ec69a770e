// What an admin edits in Settings, and what that does on the dock.
import { scanCodesInImageAsync } from './doubles/barcode-scanner';
import { showCode } from './doubles/vision-camera';
import {
  createOrganisation,
  emit,
  findRole,
  findText,
  press,
  signIn,
  type,
  waitFor,
} from './support';

const open = address => emit('url', { url: `stowshot://${address}` });

test('an admin finds the time zone by a city', async () => {
  const org = await createOrganisation();
  await signIn(org.admin);
  open('settings/organisation');
  await press(/^Time zone/);
  await type('Search time zones', 'Ningbo');
  await press(/^Asia\/Shanghai/, 'radio');
  await press('Save');
  await waitFor(async () =>
    expect(await org.admin.call('getOrganisation', {})).toMatchObject({
      timeZone: 'Asia/Shanghai',
    }),
  );
});

test('Scan QR passes over a deleted tag, whose value stays', async () => {
  const org = await createOrganisation();
  const photo = await org.upload(await org.draft(), {
    tags: { 'Order number': 'PO-1' },
  });
  const { id, items } = org.steps.find(step => step.id === photo.stepId);
  await org.admin.call('updateStep', {
    id,
    items: items.filter(({ label }) => label !== 'Order number'),
  });
  await signIn(org.operator);
  open(`shipments/${photo.shipmentId}/photos/${photo.id}/tags`);
  await findText('Deleted from the master');

  scanCodesInImageAsync.mockResolvedValue([]);
  await press('Scan QR');
  await findRole('switch', 'Torch');
  showCode('PLT1,PO-2');

  await findText('Left over from the code');
  expect((await findRole('textbox', 'Order number')).text).toBe('PO-1');
});
