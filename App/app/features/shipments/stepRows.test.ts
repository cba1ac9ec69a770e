import { expect, test } from 'vitest';

import { stepRows } from './stepRows';

test.each([
  ['a phone has one step in each row', [1, 0, 9], 1, [[1], [1], [1]]],
  ['a first photo moves no card', [1, 0, 0, 1], 3, [[1, 1, 1], [1]]],
  ['a few photos fill what their row has left', [1, 5, 1], 3, [[1, 2], [1]]],
  ['many get a row, and leave no gap above', [0, 1, 30], 4, [[1, 3], [4]]],
])('%s', (_case, photoCounts, columns, spans) => {
  const rows = stepRows(photoCounts, count => count, columns);
  expect(rows.map(row => row.map(({ span }) => span))).toEqual(spans);
  expect(rows.flat().map(({ step }) => step)).toEqual(photoCounts);
});
