import { expect, test } from 'vitest';

import { describeSizeType } from './door';

test.each([
  ['45G1', "40' high cube"],
  ['22 g1', "20' general purpose"],
  ['LEG1', "45' high cube"],
  ['45R1', "40' high cube reefer"],
  ['42P3', "40' flat rack"],
  ['29P0', "20' platform"],
  ['25K2', "20' tank"],
  ['4561', null],
  ['47G1', null],
  ['45G12', null],
  ['', null],
])('the size and type "%s" is shown as %s', (code, words) => {
  expect(describeSizeType(code)).toBe(words);
});
