import { expect, test } from 'vitest';

import { stepTagLines } from './stepTagLines';

const step = {
  items: [
    { id: 'door side', kind: 'title' },
    { id: 'seal', kind: 'seal', required: true },
    { id: 'count', kind: 'title' },
    { id: 'packages', kind: 'number' },
  ],
};
const counted = (value, valid) => ({
  tags: [{ tagItemId: 'packages', value, valid }],
});
const shown = photos =>
  stepTagLines(step, photos).map(({ item, tags }) => [
    item.id,
    ...tags.map(tag => tag.value),
  ]);

test('an untagged step shows what it requires, and no title with nothing under it', () => {
  expect(shown([])).toEqual([['door side'], ['seal']]);
});

test('a repeated value shows once, and an invalid one comes first', () => {
  const photos = [
    counted('12', true),
    counted('12', true),
    counted('a dozen', false),
  ];
  expect(shown(photos)).toEqual([
    ['door side'],
    ['seal'],
    ['count'],
    ['packages', 'a dozen', '12'],
  ]);
});
