import { expect, test } from 'vitest';

import { stepRows } from './stepRows';

test.each([
  ['a phone has one step in each row', [0, 9], 1, [[1], [1]]],
  ['a first photo moves no card', [1, 0, 1], 2.2, [[0.5, 0.5], [0.5]]],
  ['more photos get more of a row', [1, 3, 0], 4.5, [[0.25, 0.5, 0.25]]],
  ['many get a row, and leave no gap', [0, 1, 30], 3.4, [[0.5, 0.5], [1]]],
])('%s', (_case, photoCounts, room, shares) => {
  const rows = stepRows(photoCounts, count => count, room);
  expect(rows.map(row => row.map(({ share }) => share))).toEqual(shares);
  expect(rows.flat().map(({ step }) => step)).toEqual(photoCounts);
});
