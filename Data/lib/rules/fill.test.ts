import { expect, test } from 'vitest';

import { fillOutcome, joinPieces } from './fill';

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
  ['container', 'CSQU305438', '22', null],
  ['container', 'CSQU', 'TARE', null],
  ['container', 'CSQU', '22G1', null],
  ['container', '305438', 'CSQU', null],
  ['container', 'CSQU3054383', 'MSKU', null],
  ['seal', 'ML', '1234', null],
] as const)(
  'in a %s field, %j and %j join as %j',
  (kind, earlier, piece, value) => {
    expect(joinPieces(kind, earlier, piece)).toBe(value);
  },
);
