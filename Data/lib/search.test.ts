import fc from 'fast-check';
import { expect, test } from 'vitest';

import { numberError, toNumberKey } from './numbers';
import { isFoundIn, toSearchKey } from './search';

test.each([
  ['hai phong', 'Hải Phòng'],
  ['hai phong', 'Hải Phòng'.normalize('NFD')],
  ['lodz', 'Łódź'],
  ['izmir', 'İzmir'],
  ['diyarbakir', 'Diyarbakır'],
  ['da nang', 'Đà Nẵng'],
  ['carton danado', 'cartón dañado'],
  ['strasse grosse', 'Straße GROẞE'],
  ['tromso naestved', 'Tromsø, Næstved'],
  ['thorlakshofn', 'Þorlákshöfn'],
  ["hawai'i", 'Hawaiʻi'],
  ['πειραιας', 'Πειραιάς'],
  ['орел', 'Орёл'],
  ['محمد', 'مُحَمَّد'],
  ['חיפה', 'חֵיפָה'],
  ['ガラス', 'ｶﾞﾗｽ'],
  ['po 4471-27', 'PO #4471/27'],
  ['job 8812', 'JOB_88.12'],
  ['KKFU 910224/9', 'KKFU9102249'],
  ['a b 18c', 'A+B | −18 °C'],
])('"%s" and "%s" find each other', (one, other) => {
  expect(isFoundIn([one], other)).toBe(true);
  expect(isFoundIn([other], one)).toBe(true);
});

test.each([
  ['カラス', 'ガラス'],
  ['ビル', 'ビール'],
  ['ขาว', 'ข้าว'],
  ['कल', 'काल'],
  ['கல', 'கால'],
  ['부사', '부산'],
  ['мои', 'мой'],
  ['5%', '50'],
  ['5 €', '5 $'],
  ['/', 'PO 4471/27'],
])('"%s" does not find "%s"', (query, text) => {
  expect(isFoundIn([text], query)).toBe(false);
});

test('a blank query finds everything', () => {
  expect(isFoundIn([], ' ')).toBe(true);
});

test('what search overlooks is still wrong in a number', () => {
  expect(numberError('container', 'CSQÜ3054383')).not.toBeNull();
  expect(numberError('container', 'CSQU305438/3')).not.toBeNull();
});

test('a key that was stored with accents and punctuation upgrades to the key of its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(toSearchKey(toNumberKey(text))).toBe(toSearchKey(text));
    }),
  );
});
