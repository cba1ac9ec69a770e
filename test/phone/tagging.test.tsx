import { device } from '../../App/native/device';
import { storedRows } from './modules/RNAsyncStorage';
import {
  createOrganisation,
  emit,
  findRole,
  findText,
  focusedField,
  goBack,
  goOffline,
  goOnline,
  isAndroid,
  nativeModule,
  press,
  queryRole,
  queryText,
  settle,
  signIn,
  type,
  waitFor,
} from './support';
import { enterReturn, enterText } from './views/text-input';

const open = address => emit('url', { url: `stowshot://${address}` });

async function openTags(photo) {
  open(`shipments/${photo.shipmentId}/photos/${photo.id}/tags`);
  await findRole('checkbox', 'This photo shows damage');
}

/** An operator in the form of a stored photo. */
async function startTagging(options = {}) {
  const org = await createOrganisation();
  const shipment = await org.draft();
  const photo = await org.upload(shipment, options);
  await signIn(org.operator);
  await openTags(photo);
  return { org, shipment, photo };
}

const expectField = (label, text) =>
  waitFor(() => expect(queryRole('textbox', label).text ?? '').toBe(text));

const expectStored = (org, { id }, fields) =>
  waitFor(async () =>
    expect(await org.admin.call('getPhoto', { id })).toMatchObject(fields),
  );

const said = () =>
  nativeModule(
    isAndroid ? 'AccessibilityInfo' : 'AccessibilityManager',
  ).announceForAccessibility.mock.calls.flat();
const expectSaid = words => waitFor(() => expect(said()).toContain(words));

const refusals = () =>
  [...storedRows]
    .filter(([key]) => key.startsWith('outbox/entries/'))
    .flatMap(([, json]) => JSON.parse(json).refusal?.code ?? []);

async function noteDamage(note) {
  await press('This photo shows damage', 'checkbox');
  await type('Damage note', note);
}

async function moveTo(name) {
  await press('Move');
  await press(name);
}

const colleagueMoves = (org, { id, shipmentId }, step) =>
  org.admin.call('movePhoto', { id, shipmentId, stepId: org.stepId(step) });

test('Read text asks before a chip replaces another, and says when it ran out of time', async () => {
  await startTagging({ step: 'Seal' });
  jest
    .spyOn(device.recognition, 'readText')
    .mockResolvedValueOnce({ lines: ['SL1234', 'SL9999'], cutShort: true });
  await press('Read text');
  await press('SL1234');
  await press('SL9999');
  await findText('Replace?');
  await expectField('Seal number', 'SL1234');
  await press('Replace with SL9999');
  await expectField('Seal number', 'SL9999');
  await findText(/^Read text ran out of time/);
});

test('a hand scanner fills tag after tag, and its CR LF skips none', async () => {
  const { org, photo } = await startTagging();
  const codes = ['003401234500000018', 'PO-4471', '12'];
  await type('Pallet ID', '');
  for (const code of codes) {
    // Faster than JavaScript answers.
    for (const key of `]C0${code}`)
      enterText(focusedField, focusedField.text + key);
    enterReturn(focusedField);
    enterReturn(focusedField);
    await settle();
  }
  await expectStored(org, photo, { tags: codes.map(value => ({ value })) });
});

test('Pass takes the photo and moves on, and Fail opens its tags', async () => {
  const org = await createOrganisation();
  const addPoint = name =>
    org.admin.call('createStep', {
      name,
      items: [{ kind: 'check', label: `${name} sound`, required: true }],
    });
  const [roof, floor] = [await addPoint('Roof'), await addPoint('Floor')];
  const { id: shipmentId } = await org.draft();
  await signIn(org.operator);
  open(`shipments/${shipmentId}/capture/${roof.id}`);
  await press('Pass');
  await findText('Floor sound');
  await press('Fail');
  await noteDamage('Oil');
  await press('Save');
  await findRole('button', 'Submit');
  await waitFor(async () =>
    expect((await org.admin.call('listPhotos', {})).items).toMatchObject([
      { stepId: floor.id, tags: [{ value: 'fail' }], damage: { note: 'Oil' } },
      { stepId: roof.id, tags: [{ value: 'pass' }] },
    ]),
  );
});

test('what is typed goes along when the photo is moved to another step or shipment', async () => {
  const { org, photo } = await startTagging();
  const other = await org.draft({ reference: 'R2' });
  await type('Order number', 'PO-1');
  await type('Packages', '12');
  await noteDamage('Dent');
  await moveTo('Seal');
  await expectStored(org, photo, {
    stepId: org.stepId('Seal'),
    tags: [{ value: 'PO-1' }, { value: '12' }],
    damage: { note: 'Dent' },
  });
  await expectField('Order number', 'PO-1');

  await type('Packages', '13');
  await type('Damage note', 'Two dents');
  await moveTo('R2');
  await expectStored(org, photo, {
    shipmentId: other.id,
    tags: [{ value: 'PO-1' }, { value: '13' }],
    damage: { note: 'Two dents' },
  });
  await expectSaid('Moved to R2');
});

test('what is typed for a waiting photo outlasts its retake and its move', async () => {
  const { org } = await startTagging({ step: 'Paperwork' });
  await press('Cancel');
  goOffline();
  await press('Add a photo to Loading');
  await press('Take photo');
  await type('Packages', '12');
  await press('Retake');
  await press('Take photo');
  await moveTo('Seal');
  await expectSaid('Moved to Seal');
  goOnline();
  await waitFor(async () =>
    expect(
      await org.admin.call('listPhotos', { stepId: org.stepId('Seal') }),
    ).toMatchObject({ items: [{ tags: [{ value: '12' }] }] }),
  );
  expect(said().join()).not.toContain('no longer here');
});

test('a duplicate, here or in the other shipment, stops a move and loses nothing', async () => {
  const { org, shipment, photo } = await startTagging({ step: 'Seal' });
  const sealed = value => ({ step: 'Seal', tags: { 'Seal number': value } });
  await org.upload(shipment, sealed('SL1111'));
  await org.upload(await org.draft({ reference: 'R2' }), sealed('SL2222'));

  await type('Seal number', 'SL1111');
  await findText('Already tagged in this shipment');
  await moveTo('Loading');
  await expectSaid(
    'Not moved to Loading. Correct or clear Seal number first: Already tagged in this shipment',
  );
  await expectField('Seal number', 'SL1111');

  await type('Seal number', 'SL2222');
  await moveTo('R2');
  await expectSaid('Not moved to R2. Already tagged in this shipment');
  await expectStored(org, photo, {
    shipmentId: shipment.id,
    stepId: photo.stepId,
    tags: [{ value: 'SL2222' }],
  });
  expect(said().filter(words => words.startsWith('Moved'))).toEqual([]);
});

test('typed values stay while a colleague deletes their tag, retakes the photo and moves it', async () => {
  const { org, shipment, photo } = await startTagging();
  await type('Order number', 'PO-1');
  await type('Packages', '12');

  const { id, items } = org.steps.find(({ name }) => name === 'Loading');
  await org.admin.call('updateStep', {
    id,
    name: 'Cargo',
    items: items.filter(({ label }) => label !== 'Packages'),
  });
  const retake = await org.upload(shipment, {
    replaces: photo.id,
  });
  await findText('Cargo');
  await expectField('Packages', '12');

  await colleagueMoves(org, retake, 'Seal');
  await findText(/^The photo was moved meanwhile/);
  await expectField('Order number', 'PO-1');
  await moveTo('Cargo');
  await press('Save');
  await expectStored(org, retake, {
    stepId: id,
    tags: [{ value: 'PO-1' }, { value: '12' }],
  });
});

test('a form whose photo a colleague deletes says so, and still shows what was typed', async () => {
  const { org, photo } = await startTagging();
  await noteDamage('Dent');
  await org.admin.call('deletePhoto', { id: photo.id });
  await findText('This photo is no longer here');
  await expectField('Damage note', 'Dent');
  expect(queryRole('button', 'Save').props.accessibilityState.disabled).toBe(
    true,
  );
});

test("a colleague's change that arrives while a form is open is not overwritten unasked", async () => {
  const { org, shipment, photo } = await startTagging();
  const { id } = photo;
  await type('Packages', '12');
  await noteDamage('My dent');
  await org.admin.call('markDamage', { id, note: 'Their dent' });
  await org.admin.call('updateTags', {
    id,
    tags: [
      { tagItemId: org.itemId('Order number'), value: 'PO-2' },
      { tagItemId: org.itemId('Packages'), value: '20' },
    ],
  });
  await expectField('Order number', 'PO-2');
  await press('Save');

  await press('Edit');
  await type('Seal number', 'MINE1');
  await org.admin.call('updateShipment', {
    id: shipment.id,
    sealNo: 'THEIRS1',
  });
  await waitFor(() =>
    expect(storedRows.get(`records/shipments/${shipment.id}`)).toContain(
      'THEIRS1',
    ),
  );
  await press('Save');

  await waitFor(() =>
    expect(refusals()).toEqual(Array(3).fill('changed_meanwhile')),
  );
  await expectStored(org, photo, {
    tags: [{ value: 'PO-2' }, { value: '20' }],
    damage: { note: 'Their dent' },
  });
  expect((await org.admin.call('listShipments', {})).items).toMatchObject([
    { sealNo: 'THEIRS1' },
  ]);
  open('uploads');
  await findRole('button', /^Use mine/);
});

test('Submit does not promise to finish by itself while something needs attention', async () => {
  const org = await createOrganisation();
  const { seal } = await org.completeDraft();
  await signIn(org.operator);
  await openTags(seal);
  await noteDamage('My dent');
  await org.admin.call('markDamage', { id: seal.id, note: 'Their dent' });
  await press('Save');
  await waitFor(() => expect(refusals()).toHaveLength(1));

  await press('Submit');
  await press('Submit anyway');
  await expectSaid(
    'Submit is on hold until you settle what needs attention in Uploads',
  );
  expect(said().join()).not.toContain('finish by itself');
});

test('behind a Submit, the camera warns that a photo is late, and its tiles say so', async () => {
  const org = await createOrganisation();
  const { seal } = await org.completeDraft();
  await signIn(org.operator);
  await openTags(seal);
  await press('Cancel');
  goOffline();
  await press('Submit');
  await press('Submit anyway');
  await expectSaid('Submit will finish by itself once everything is uploaded');

  await press('Add a photo to Seal');
  await findText('Submit is waiting to be sent');
  await findText(/marked as late, and cannot be deleted or retaken/);
  await press('Take photo');
  await press('Save');
  await findRole('button', 'Photo 2 of Seal, added after submission, Queued');
  await findRole('button', 'Photo 1 of Seal, Uploaded');

  goOnline();
  await findRole('button', 'Photo 2 of Seal, added after submission, Uploaded');
  await press('Add a photo to Seal');
  await findText('Already submitted');
  await goBack();
  await goBack();
  await press('Repository', 'link');
  await findRole('button', /^R1\. Seal\. .*added after submission$/);
  await findText('Late');
});

test('a double tap on Next step goes on by one step', async () => {
  const { org, shipment } = await startTagging();
  open(`shipments/${shipment.id}/capture/${org.stepId('Empty container')}`);
  await press('Several photos', 'switch');
  // However busy this machine is, no time passes between the taps.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await press('Next step');
  await press('Next step');
  clock.mockRestore();
  await findText('Step 3 of 5 · R1');
});

test('after a sign-in ends, its owner and nobody else is back in the half-typed form', async () => {
  const { org, photo } = await startTagging();
  await type('Packages', '12');
  await noteDamage('Dent');
  const password = 'another long password';
  await org.operator.call('changePassword', {
    currentPassword: org.operator.password,
    password,
  });
  async function signInAgain(account) {
    await type('E-mail address', account.email);
    await type('Password', account.password);
    await press('Sign in');
  }

  await signInAgain(org.admin);
  await findRole('link', 'Settings');
  await openTags(photo);
  await expectField('Packages', '');
  expect(queryText('Damage note')).toBeUndefined();
  open('settings');
  await press('Sign out');

  await signInAgain({ ...org.operator, password });
  await expectField('Packages', '12');
  await press('Save');
  await expectStored(org, photo, {
    tags: [{ value: '12' }],
    damage: { note: 'Dent' },
  });
});

test("an ended sign-in keeps a half-edited step, and a colleague's change to its hint", async () => {
  const org = await createOrganisation();
  const id = org.stepId('Loading');
  await signIn(org.admin);
  open(`settings/master/${id}`);
  await type(/^Step name/, 'Cargo');
  const password = 'another long password';
  await org.admin.call('changePassword', {
    currentPassword: org.admin.password,
    password,
  });
  await org.admin.call('updateStep', { id, hint: 'Theirs' });

  await type('E-mail address', org.admin.email);
  await type('Password', password);
  await press('Sign in');
  await expectField(/^Step name/, 'Cargo');
  await press('Save');
  await waitFor(async () =>
    expect(
      (await org.admin.call('listSteps', {})).items.find(
        step => step.id === id,
      ),
    ).toMatchObject({
      name: 'Cargo',
      hint: 'Theirs',
      items: org.steps.find(step => step.id === id).items,
    }),
  );
});

test('without a signal, a wrong seal stops Save until it is recorded anyway', async () => {
  const org = await createOrganisation();
  const shipment = await org.draft({ sealNo: 'SL1234' });
  const photo = await org.upload(shipment, { step: 'Seal' });
  await signIn(org.operator);
  await openTags(photo);
  const vibrate = jest.spyOn(device, 'vibrate');
  await goOffline();
  await type('Seal number', 'SL9999');
  await press('Save');
  await findText('Expected seal SL1234. Do not cut it.');
  expect(vibrate).toHaveBeenCalledWith('error');
  await press('Check again');
  await press('Save');
  await press('Record anyway');
  await goOnline();
  await expectStored(org, photo, { tags: [{ value: 'SL9999' }] });
});
