import { expect, test } from 'vitest';

import { photoOf, stepOf } from '../../../test/support/report-content';
import { columnsFor } from './report-columns';

const item = (id, label, kind = 'text') => ({ id, label, kind });
const step = (masterId, name, items, archivedItems = []) =>
  stepOf(name, [], { id: masterId + name, masterId, items, archivedItems });

function printed(chosen, allSteps, { values = {}, ...more } = {}) {
  return columnsFor(chosen, {
    shipment: { masterId: 'own' },
    allSteps,
    formerLabels: {},
    photos: [photoOf('any', values)],
    ...more,
  }).map(({ label, itemIds }) => [label, ...itemIds]);
}

test.each(['old', 'new'])(
  'a tag that was deleted and added again is one column, if the %s one is chosen',
  chosen => {
    const steps = [
      step('own', 'Loading', [item('new', 'Order')], [item('old', 'Order')]),
    ];
    const frozenSteps = [step('own', 'Loading', [item('old', 'Order')])];
    const values = { old: 'A1' };

    expect(printed([chosen], steps)).toEqual([['Order', 'new']]);
    expect(printed([chosen], steps, { values })).toEqual([
      ['Order', 'new', 'old'],
    ]);
    expect(printed([chosen], steps, { values, frozenSteps })).toEqual([
      ['Order', 'old'],
    ]);
  },
);

test('a tag of the same label under another title is not printed, in any master', () => {
  const reefer = id =>
    step(id, 'Reefer', [
      item(`${id} 1`, 'Supply air', 'title'),
      item(`${id} supply`, 'Temperature'),
      item(`${id} 2`, 'Return air', 'title'),
      item(`${id} return`, 'Temperature'),
    ]);

  for (const chosen of ['own return', 'other return'])
    expect(printed([chosen], ['own', 'other'].map(reefer))).toEqual([
      ['Temperature', 'own return'],
    ]);
});

test("another master's tag is found in every step that has it", () => {
  const steps = [
    step('other', 'Empty', [
      item('chosen', 'Condition'),
      item('lone', 'Order'),
    ]),
    step('own', 'Roof', [item('roof', 'Condition'), item('note', 'Note')]),
    step('own', 'Floor', [item('floor', 'condition')]),
  ];

  expect(printed(['chosen', 'lone'], steps)).toEqual([
    ['Condition', 'roof', 'floor'],
  ]);
  expect(printed(['lone'], steps, { values: { lone: 'A1' } })).toEqual([
    ['Order', 'lone'],
  ]);
});

test("a master's only seal stands for another's only seal, but not for one of two", () => {
  const own = step('own', 'Seal', [item('bolt', 'Bolt', 'seal')]);
  const seals = [
    item('line', 'Line', 'seal'),
    item('customs', 'Customs', 'seal'),
  ];

  expect(printed(['line'], [own, step('other', 'Seal', [seals[0]])])).toEqual([
    ['Bolt', 'bolt'],
  ]);
  expect(printed(['line'], [own, step('other', 'Seal', seals)])).toEqual([]);
});
