import { expect, test } from 'vitest';

import { nextStep } from './next-step';
import { NO_PHOTOS } from './photo-summary';

const steps = [
  { id: 'doors', items: [{ id: 'container', required: true }] },
  { id: 'empty', items: [] },
  { id: 'seal', items: [{ id: 'seal', required: true }] },
  { id: 'papers', items: [] },
];
const nextAfter = coverage => nextStep(steps, { ...NO_PHOTOS, coverage })?.id;

test('an operator is led through the steps in order, and then to Submit', () => {
  expect(nextAfter({})).toBe('doors');
  expect(nextAfter({ doors: ['container'] })).toBe('empty');
  expect(
    nextAfter({ doors: ['container'], empty: [], seal: ['seal'], papers: [] }),
  ).toBeUndefined();
});

test('an operator stays on a step until it has its least number of photos', () => {
  const demanding = [{ id: 'load', items: [], minPhotos: 2 }];
  const after = load =>
    nextStep(demanding, {
      ...NO_PHOTOS,
      coverage: { load: [] },
      stepPhotoCounts: { load },
    })?.id;
  expect([after(1), after(2)]).toEqual(['load', undefined]);
});

test('an operator is sent back for a required tag, but not for an optional step', () => {
  expect(nextAfter({ doors: [], seal: ['seal'] })).toBe('doors');
  expect(nextAfter({ doors: ['container'], seal: ['seal'] })).toBe('papers');
});
