import { expect, test } from 'vitest';

import { checkedNumbers } from './checked-numbers';
import { readRecognisedLines } from './recognised-numbers';

/** A line of words from this top left corner, with square characters. */
function line(text, left, top, height = 20) {
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    x: left + (index + word.length / 2) * height,
    y: top + height / 2,
    width: word.length * height,
    height,
  }));
}
const read = lines => readRecognisedLines(lines, { width: 1000, height: 500 });

test.each([
  ['in one line', [line('Container: CSQU3054383 45G1', 0, 0)]],
  [
    'split by locking bars, in any order',
    [
      line('[3]', 400, 104),
      line('22G1', 240, 130),
      line('305438', 240, 102),
      line('CSQU', 100, 100),
    ],
  ],
  ['in two rows', [line('CSQU', 180, 100), line('305438 | 3', 100, 130)]],
  [
    'as a column',
    [...'CSQU3054383'].map((text, row) => line(text, 100, 26 * row)),
  ],
  ['with an O for its 0', [line('CSQU 3O5438 3', 0, 0)]],
])('a number is found %s', (_how, lines) => {
  expect(read(lines).findings).toMatchObject([{ value: 'CSQU3054383' }]);
});

test.each([
  ['was not read', [line('CSQU 305438', 100, 100), line('22G1', 200, 130)]],
  ['is wrong', [line('CSQU 305438 4', 100, 100), line('3', 380, 100)]],
  ['stands far away', [line('CSQU 305438', 100, 100), line('3', 700, 100)]],
  [
    'would be part of a weight',
    [line('CSQU 305438', 100, 100), line('30.480 KG', 200, 130)],
  ],
])('no number is offered if its check digit %s', (_how, lines) => {
  expect(read(lines).containerNo).toMatch(/^CSQU305438/);
  expect(checkedNumbers(read(lines))).toEqual([]);
});

test('the largest number comes first, once, with the place of all its pieces', () => {
  const { containerNo, findings, aspectRatio } = read([
    line('MSKU 907032 3', 700, 20, 10),
    line('CSQU3054383', 100, 400, 5),
    line('CSQU', 100, 100),
    line('305438 3', 240, 100),
  ]);

  expect(containerNo).toBe('CSQU3054383');
  expect(findings.map(({ value }) => value)).toEqual([
    'CSQU3054383',
    'MSKU9070323',
  ]);
  expect(aspectRatio).toBe(2);
  expect(findings[0].region).toEqual({
    x: 0.1,
    y: 0.2,
    width: expect.closeTo(0.3),
    height: expect.closeTo(0.04),
  });
});
