import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findInPrint, toPrintedKey, toPrintedQuery } from './printed-text';

const LABEL =
  'SHIP TO Hải Phòng\nOrder P0-2093I / 36 pcs\nCSQU\n305438 3\n𠮷野家 ﾊﾞﾅﾅ';

test.each([
  ['po 20931', ['Order ', 'P0-2093I', ' / 36 pcs']],
  ['HẢI', ['SHIP TO ', 'Hải', ' Phòng']],
  ['qu3054', ['CS', 'QU\n3054', '38 3']],
  ['𠮷野家', ['', '𠮷野家', ' ﾊﾞﾅﾅ']],
  ['バナナ', ['', LABEL, '']],
  ['20932', null],
  ['3-6', null],
])('"%s" is found on a label as %j', (query, match) => {
  expect(findInPrint(LABEL, query)).toEqual(match);
});

test('any long enough part of a text is found in it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aOI01ßé门 -.\n') });
  fc.assert(
    fc.property(text, text, text, (before, part, after) => {
      fc.pre(toPrintedQuery(part) !== null);
      const found = findInPrint(before + part + after, part)!;
      expect(toPrintedKey(found[1])).toContain(toPrintedKey(part));
      expect(before + part + after).toContain(found.join(''));
    }),
  );
});
