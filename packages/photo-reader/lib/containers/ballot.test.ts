import fc from 'fast-check';
import { expect, test } from 'vitest';

import { glyphsOf } from '../../../../test/support/glyphs';
import { Ballot } from './ballot';

const placeAt = (y: number, size = 40) => ({
  box: { x: 0, y, width: 400, height: size, angle: 0 },
  size,
});

function elect(...readings) {
  const ballot = new Ballot();
  for (const glyphs of readings) ballot.cast(glyphs, placeAt(0));
  return ballot.winners().map(({ value }) => value);
}

const often = glyphs => Array(5).fill(glyphs);

test.each([
  ['as painted', 'CSQU 305438 3'],
  ['after a lock rod', '1CSQU3054383'],
  ['before its size code', 'CSQU3054383 22G1'],
  ['with an O for its zero', 'CSQU3O54383'],
  ['with its U split by the stencil', 'CSQII 3054383'],
])('a number is found %s', (_, text) => {
  expect(elect(glyphsOf(text))).toEqual(['CSQU3054383']);
});

test('the check digit decides between two symbols that were both seen', () => {
  expect(elect(glyphsOf('CSQU3054333', { 9: { 3: 0.55, 8: 0.45 } }))).toEqual([
    'CSQU3054383',
  ]);
});

test('the check digit itself is never swapped to fit', () => {
  expect(
    elect(...often(glyphsOf('CSQU3054388', { 10: { 8: 0.62, 3: 0.38 } }))),
  ).toEqual([]);
});

test('a missing check digit is never computed', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{3}U\d{6}$/), start => {
      expect(elect(...often(glyphsOf(start)))).toEqual([]);
    }),
  );
});

test('a number read clearly again and again comes back as read, whatever its check digit', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{3}U\d{7}$/), painted => {
      expect(elect(...often(glyphsOf(painted)))).toEqual([painted]);
    }),
  );
});

test('one reading with a wrong check digit is taken for a misreading', () => {
  expect(elect(glyphsOf('CSQU3054384'))).toEqual([]);
});

test('clear readings outvote a doubtful one that happens to pass', () => {
  const lucky = glyphsOf('CSQU3054333', { 9: { 3: 0.55, 8: 0.45 } });
  expect(elect(lucky, ...often(glyphsOf('CSQU3054333')))).toEqual([
    'CSQU3054333',
  ]);
});

test('G and Q weigh the same in the check digit, so doubt between them gives no answer', () => {
  expect(elect(glyphsOf('CSQU3054383', { 2: { Q: 0.6, G: 0.4 } }))).toEqual([]);
  expect(elect(glyphsOf('CSQU3054383'), glyphsOf('CSGU3054383'))).toEqual([]);
});

test('numbers in different places all stand, the largest first', () => {
  const ballot = new Ballot();
  ballot.cast(glyphsOf('CSQU3054300'), placeAt(0, 20));
  ballot.cast(glyphsOf('CSQU3054383'), placeAt(500, 60));
  expect(ballot.winners().map(({ value }) => value)).toEqual([
    'CSQU3054383',
    'CSQU3054300',
  ]);
});
