import { expect, test } from 'vitest';

import { tagValueError } from '../rules/tag-values';

const errorOf = strokes =>
  tagValueError({ kind: 'signature' }, `Ann Lee|1000x500;${strokes}`);

test.each([
  ['a dot', 'L500,250'],
  ['a gloved tap', 'L500,250 520,255'],
  ['two tries to scroll', 'L600,450 620,200 680,20;L300,50 280,400'],
  ['a scroll that leaves the box', 'L600,60 610,0 760,0'],
])('%s is no signature', (_, strokes) => {
  expect(errorOf(strokes)).toMatch(/too little/);
});

test.each([
  ['a cross', 'L400,150 540,350;L540,150 400,350'],
  ['one narrow letter', 'L400,50 400,450;L400,50 510,150 400,250 510,450'],
])('%s is a signature', (_, strokes) => {
  expect(errorOf(strokes)).toBeNull();
});
