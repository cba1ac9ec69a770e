import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  createOrganisation,
  emit,
  findRole,
  goBack,
  goOffline,
  goOnline,
  press,
  settle,
  signIn,
  type,
  waitFor,
} from './support';

// The gesture tools load Testing Library, which would demand `act` of the whole running app.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

async function strokeAcross(label) {
  const { frame } = await findRole('img', label);
  await settle();
  const trail = [0.3, 0.4, 0.5, 0.6, 0.7].map(share => ({
    x: share * frame.width,
    y: frame.height / 2,
    numberOfPointers: 1,
  }));
  fireGestureHandler(getByGestureTestId(label), trail);
  await settle();
}

test('a photo is drawn on and signed offline, and neither Back nor Retake drops the drawing unasked', async () => {
  const org = await createOrganisation();
  const { id: stepId } = await org.admin.call('createStep', {
    name: 'Handover',
    items: [{ kind: 'signature', label: 'Checker', ownName: true }],
  });
  const shipment = await org.draft();
  await signIn(org.operator);
  emit('url', { url: `stowshot://shipments/${shipment.id}` });
  await press('Add a photo to Handover');
  goOffline();
  await press('Take photo');
  await strokeAcross('Checker: sign here');
  await findRole('button', 'Clear Checker');
  await press('This photo shows damage', 'checkbox');
  await type('Damage count', '2');
  await press('Point at the damage');
  await press('Ring', 'radio');
  await strokeAcross('The photo, to draw on');
  await goBack();
  await press('Keep editing');
  await press('Save');
  await press('Retake');
  await findRole('heading', 'Retake and drop the drawing and the signature?');
  await press('Cancel');
  await press('Save');
  goOnline();
  await waitFor(async () =>
    expect(
      (await org.admin.call('listPhotos', { stepId })).items,
    ).toMatchObject([
      {
        tags: [
          {
            value: expect.stringMatching(/^Demo Operator\|1000x500;L\d+,250/),
            valid: true,
          },
        ],
        damage: { count: 2 },
        drawing: expect.stringMatching(/^\d+x\d+;R/),
      },
    ]),
  );
});
