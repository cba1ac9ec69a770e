import { expect, test } from 'vitest';

import { item } from '../../../test/support/records';
import { crossedSettings, sidesOf } from './crossing-settings';

function choiceAfter(seen, mine, theirs) {
  const [was, wanted] = [{ field: seen }, { field: mine }];
  const [crossing] = crossedSettings({ field: theirs }, was, wanted);
  return sidesOf(crossing, was, wanted);
}

test.each([
  ['Doors', '7', ''],
  [1, 2, 3],
])(
  '%j changed to %j, and by a colleague to %j, is a choice between the two',
  (seen, mine, theirs) => {
    expect(choiceAfter(seen, mine, theirs)).toEqual({ mine, theirs });
  },
);

test.each([
  ['both add', 'ab', 'amb', 'abt', 'ambt'],
  ['I delete and they add', 'ab', 'a', 'tab', 'ta'],
  ['I add and they delete', 'ab', 'abm', 'a', 'am'],
  ['I reorder and they add', 'abc', 'cba', 'abtc', 'cbta'],
  ['I add and they reorder', 'abc', 'mabc', 'cba', 'mcba'],
  ['both reorder', 'abc', 'bac', 'cba', 'bac'],
  ['both add the same', 'a', 'amx', 'ax', 'amx'],
])('"Use mine" keeps the work of both on a list when %s', (_case, ...lists) => {
  const [seen, mine, theirs, both] = lists.map(list => [...list]);
  expect(choiceAfter(seen, mine, theirs)).toEqual({ theirs, mine: both });
});

test('"Use mine" replaces only the settings of an item that I changed, and brings back one that I edited', () => {
  const [a, b] = [item('a'), item('b')];
  const renamed = [a, b].map(each => ({ ...each, label: 'Mine' }));
  const theirs = { ...a, label: 'Theirs', required: true, unit: 'kg' };
  expect(choiceAfter([a, b], renamed, [theirs]).mine).toEqual([
    { ...theirs, label: 'Mine' },
    renamed[1],
  ]);
});
