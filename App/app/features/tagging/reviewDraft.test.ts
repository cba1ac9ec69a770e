import { expect, test } from 'vitest';

import { deletionWarning } from './reviewDraft';

const items = new Map([['seal', { kind: 'seal' }]]);
const sealed = value => ({
  id: value,
  tags: [{ tagItemId: 'seal', value, valid: true }],
});
const warning = (photos, numbersFromTags = ['seal']) =>
  deletionWarning(
    {
      photo: photos[0],
      photos,
      shipment: {
        status: 'draft',
        containerNo: null,
        bookingNo: null,
        sealNo: 'SL1234',
        numbersFromTags,
      },
    },
    items,
  );

test("deleting a photo says what becomes of the shipment's number", () => {
  expect(warning([sealed('SL1234')])).toBe(
    "Its tags go with it. The shipment's seal number becomes empty. This cannot be undone.",
  );
  expect(warning([sealed('SL1234'), sealed('SL9999')])).toContain(
    'seal number becomes SL9999.',
  );
});

test('deleting a photo warns of nothing that stays, or that it lacks', () => {
  expect(warning([sealed('SL1234')], [])).toBe(
    'Its tags go with it. This cannot be undone.',
  );
  expect(warning([{ tags: [] }, sealed('SL1234')])).toBe(
    'This cannot be undone.',
  );
});
