import { expect, test } from 'vitest';

import { submitQuestion } from './submitQuestion';

const paperwork = {
  id: 'papers',
  name: 'Paperwork',
  minPhotos: 0,
  items: ['container', 'booking', 'seal'].map(kind => ({ id: kind, kind })),
};
const loading = { id: 'loading', name: 'Loading', minPhotos: 0, items: [] };
const shipment = {
  containerNo: 'CSQU3054383',
  bookingNo: 'RTM4471',
  sealNo: 'SL1234',
  photoCount: 1,
  coverage: { papers: [] },
  stepPhotoCounts: { papers: 1 },
};
const ask = (tagItemId, value, steps = [paperwork]) =>
  submitQuestion(shipment, steps, [
    { tags: [{ tagItemId, value, valid: true }] },
  ]);

test('Submit asks nothing of matching numbers, or of a second seal', () => {
  expect(ask('container', 'CSQU3054383')).toBeNull();
  expect(ask('seal', 'SL9999')).toBeNull();
});

test("Submit asks about a tag that differs from the shipment's number, together with any step left out", () => {
  expect(ask('container', 'CSQU3054300').title).toBe(
    'Submit with numbers that differ?',
  );
  expect(
    ask('booking', 'RTM4472', [loading, paperwork]).message.split('\n\n'),
  ).toEqual([
    "This shipment's booking is RTM4471, but “Paperwork” has RTM4472.",
    'No photo yet: Loading.',
    'Only an admin can reopen a submitted shipment.',
  ]);
});

test('a Submit that will be refused asks nothing first', () => {
  const steps = [{ ...loading, minPhotos: 1 }, paperwork];
  expect(ask('booking', 'RTM4472', steps)).toBeNull();
});
