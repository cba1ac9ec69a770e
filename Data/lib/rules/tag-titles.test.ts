import { expect, test } from 'vitest';

import { item } from '../../../test/support/records';
import { newTwins } from './tag-titles';

const first = item('first', 'number', { label: 'Temperature' });
const second = item('second', 'text', { label: 'temperature' });
const third = item('third', 'number', { label: 'Temperature' });
const supply = item('Supply air', 'title');
const back = item('Return air', 'title');
const apart = [supply, first, back, second];

test.each([
  ['of two new tags, the later', [first, second], [], [1]],
  ['the new tag, even above the stored one', [second, first], [first], [0]],
  [
    'one that differs only in its spaces, or in how its accents are stored',
    ['Số chì', 'Số  chì', 'Số chì'.normalize('NFD')].map((label, index) =>
      item(`tag ${index}`, 'text', { label }),
    ),
    [],
    [1, 2],
  ],
  ['none under different titles', apart, [], []],
  ['the tag whose title is deleted', [supply, first, second], apart, [2]],
  [
    'a tag under a second title of one name',
    [supply, first, { ...back, label: supply.label }, second],
    apart,
    [3],
  ],
  ['none of a stored pair', [second, first], [first, second], []],
  [
    'a third beside a stored pair',
    [first, third, second],
    [first, second],
    [1],
  ],
])('one label twice is held against %s', (_, edited, stored, twins) => {
  expect(newTwins(edited, stored)).toEqual(twins);
});
