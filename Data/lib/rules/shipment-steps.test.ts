import { expect, test } from 'vitest';

import { item, photo, step, tag } from '../../../test/support/records';
import { stepsOfShipment } from './shipment-steps';

const required = id => item(id, 'text', { required: true });
const allSteps = [
  step('sealing', [required('seal')], {
    order: 2,
    archivedItems: [required('colour'), item('maker')],
  }),
  step('doors', [], { order: 1 }),
  step('weighing', [required('mass')], { archived: true, minPhotos: 2 }),
  step('unloading', [], { masterId: 'another master' }),
];
const shown = sources =>
  stepsOfShipment({ masterId: 'master', allSteps, photos: [], ...sources }).map(
    ({ name, items }) =>
      [
        name,
        ...items.map(each => each.label + (each.required ? '*' : '')),
      ].join(' '),
  );

test('a draft follows its master as it is now', () => {
  expect(shown()).toEqual(['doors', 'sealing seal*']);
});

test('what was recorded under a deleted step or item stays visible, and is not required', () => {
  const photos = [
    photo('a', 'weighing'),
    photo('b', 'sealing', [tag('colour', 'Red')]),
  ];
  expect(shown({ photos })).toEqual([
    'doors',
    'sealing seal* colour',
    'weighing mass',
  ]);
  expect(
    stepsOfShipment({ masterId: 'master', allSteps, photos }).at(-1).minPhotos,
  ).toBe(0);
});

test('a submitted shipment keeps its names and order, and shows a later photo of a newer step', () => {
  const frozenSteps = [
    step('sealing', [{ ...required('seal'), label: 'bolt' }], {
      name: 'locking',
    }),
  ];
  expect(shown({ frozenSteps })).toEqual(['locking bolt*']);
  expect(shown({ frozenSteps, photos: [photo('a', 'doors')] })).toEqual([
    'locking bolt*',
    'doors',
  ]);
});
