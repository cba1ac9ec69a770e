import { expect, test } from 'vitest';

import { afterNextPiece, fillOutcome } from './fill';

test.each([
  ['', 'CSQU3054383', 'fill'],
  ['  ', 'CSQU3054384', 'fill'],
  ['csqu 305438 3', 'CSQU3054383', 'same'],
  ['CSQU3054300', 'CSQU3054383', 'askToReplace'],
  ['CSQ', 'CSQU3054383', 'askToReplace'],
  ['', null, 'notFound'],
  ['CSQU3054383', null, 'notFound'],
])('a field that holds %j, when %j is read: %s', (current, read, outcome) => {
  expect(fillOutcome('container', current, read)).toBe(outcome);
});

test.each([
  ['container', 'CSQU', '305438', 'CSQU305438'],
  ['container', 'CSQU305438', '3', 'CSQU3054383'],
  ['container', 'CSQU ', '305438-3', 'CSQU 305438-3'],
  ['container', 'CSQU305438', '22', '22'],
  ['container', 'CSQU3054383', 'MSKU', 'MSKU'],
  ['seal', 'ML', '1234', '1234'],
] as const)(
  'a %s field with %j, given %j, holds %j',
  (kind, earlier, piece, value) => {
    expect(afterNextPiece(kind, earlier, piece)).toBe(value);
  },
);
