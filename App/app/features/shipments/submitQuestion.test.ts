import { expect, test } from 'vitest';

import { indexItems } from '@stowshot/data';

import { submitQuestion } from './submitQuestion';

const paperwork = {
  id: 'papers',
  name: 'Paperwork',
  minPhotos: 0,
  items: ['container', 'booking', 'seal'].map(kind => ({
    id: kind,
    kind,
    label: kind,
  })),
  archivedItems: [],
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
const ask = (foundNumbers, tags = [], steps = [paperwork]) =>
  submitQuestion(
    { ...shipment, foundNumbers },
    steps,
    [{ stepId: 'papers', tags }],
    indexItems([paperwork]),
  );
const INVALID = { tagItemId: 'booking', value: 'R', valid: false };

test('Submit asks nothing of matching numbers, of a second seal, or of a number without a photo', () => {
  expect(
    ask({ container: ['CSQU3054383'], seal: ['SL1234', 'SL9999'] }),
  ).toBeNull();
});

test('Submit asks before it freezes an invalid value', () => {
  expect(ask({}, [INVALID]).title).toBe('Submit with 1 invalid value?');
});

test('Submit asks about mismatches, invalid values and steps left out in one question', () => {
  const { title, message } = ask(
    { booking: ['RTM4472'], seal: ['SL9999'] },
    [INVALID],
    [loading, paperwork],
  );
  expect(title).toBe('Submit with 2 mismatches?');
  expect(message.split('\n\n')).toEqual([
    'Booking number. Expected RTM4471, found RTM4472.',
    'Seal number. Expected SL1234, found SL9999.',
    'Not valid: booking in “Paperwork”.',
    'No photo yet: Loading.',
    'Only an admin can reopen a submitted shipment.',
  ]);
});

test('a Submit that will be refused asks nothing first', () => {
  const steps = [{ ...loading, minPhotos: 1 }, paperwork];
  expect(ask({ booking: ['RTM4472'] }, [], steps)).toBeNull();
});
