import { expect, test } from 'vitest';

import { item, photo, step, tag } from '../../../test/support/records';
import { summarisePhotos } from './photo-summary';
import { indexItems } from './shipment-steps';
import { isStepDone, submitRefusal } from './submit';

const STEPS = [
  step('loading', [item('note')]),
  step('sealing', [item('seal', 'seal', { required: true })]),
];
const progress = (...photos) => summarisePhotos(photos, indexItems(STEPS));
const flagged = photo('flagged', 'sealing', [
  tag('seal', 'S', { valid: false }),
]);

test('a shipment without photos cannot be submitted, even if nothing is required', () => {
  expect(submitRefusal([STEPS[0]], progress()).detail).toBe(
    'Add at least one photo before submitting',
  );
});

test.each([
  ['empty', photo('bare', 'sealing')],
  ['invalid', flagged],
  [
    'on a photo of another step',
    photo('moved', 'loading', [tag('seal', 'SL1234')]),
  ],
])('Submit names a required tag that is %s', (_, only) => {
  expect(submitRefusal(STEPS, progress(only)).missing).toEqual([
    { stepId: 'sealing', tagItemId: 'seal' },
  ]);
});

test('one valid value on any photo of the step is enough', () => {
  expect(
    submitRefusal(
      STEPS,
      progress(flagged, photo('good', 'sealing', [tag('seal', 'SL1234')])),
    ),
  ).toBeNull();
});

test('a step is done when it has a photo and its required tags', () => {
  const done = (...photos) =>
    STEPS.map(each => isStepDone(each, progress(...photos)));
  expect(done(photo('a', 'loading'), flagged)).toEqual([true, false]);
  expect(done(photo('b', 'sealing', [tag('seal', 'SL1234')]))).toEqual([
    false,
    true,
  ]);
});
