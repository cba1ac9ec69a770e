import fc from 'fast-check';
import { expect, test } from 'vitest';

import { item } from '../../../test/support/records';
import { TAG_KINDS } from '../tag-kinds/table';
import { dealParts, splitCode } from './qr-split';

const DELIMITERS = [',', ';', '|', '\t', '\n', '\r\n', '\x1d', '\x1e', '\x04'];
const word = fc.string({
  unit: fc.constantFrom('A', '7', '-', 'é', '箱', '📦'),
  minLength: 1,
  maxLength: 60,
});
const splitLength = fc.integer({ min: 1, max: 50 });

test.each([
  ['ABCDE12345XY', ['ABCDE', '12345', 'XY']],
  ['ABCDE12345XY\r\n', ['ABCDE', '12345', 'XY']],
  ['A1,B2', ['A1', 'B2']],
  [' A1 ; B2|C3\n', ['A1', 'B2', 'C3']],
  ['A,,C', ['A', '', 'C']],
  ['', []],
])('with a length of 5, %j splits into %j', (text, parts) => {
  expect(splitCode(text, 5)).toEqual(parts);
});

test('chunks lose nothing, and all but the last have the full count of characters', () => {
  fc.assert(
    fc.property(word, splitLength, (text, length) => {
      const chunks = splitCode(text, length);
      const lengths = chunks.map(chunk => [...chunk].length);
      expect(chunks.join('')).toBe(text);
      expect(lengths.pop()).toBe([...text].length % length || length);
      expect(lengths.filter(each => each !== length)).toEqual([]);
    }),
  );
});

test('any delimiter puts the length rule aside', () => {
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 2 }),
      fc.constantFrom(...DELIMITERS),
      splitLength,
      (parts, delimiter, length) => {
        expect(splitCode(parts.join(delimiter), length)).toEqual(parts);
      },
    ),
  );
});

test("a label's control characters never reach a tag", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary-ascii' }),
      splitLength,
      (text, length) => {
        expect(splitCode(text, length).join('')).not.toMatch(/\p{Cc}/u);
      },
    ),
  );
});

test('parts fill QR and text items in order, and an empty part leaves its item alone', () => {
  const items = [
    item('heading', 'title'),
    item('pallet', 'qr'),
    item('seal', 'seal'),
    item('order'),
    item('lot'),
  ];
  expect(dealParts(['A', '', 'C', '', 'E'], items)).toEqual({
    values: { pallet: 'A', lot: 'C' },
    leftovers: ['E'],
  });
});

test('every part is either dealt or shown as left over', () => {
  fc.assert(
    fc.property(
      fc.array(word),
      fc.array(fc.constantFrom(...TAG_KINDS)),
      (parts, kinds) => {
        const { values, leftovers } = dealParts(
          parts,
          kinds.map((kind, index) => item(`item ${index}`, kind)),
        );
        expect([...Object.values(values), ...leftovers]).toEqual(parts);
      },
    ),
  );
});
