import { expect, test } from 'vitest';

import { normaliseTagValue, tagValueError } from '../rules/tag-values';

const plate = { kind: 'plate' };

test.each([
  ['  töl–ab   1234 ', 'TÖL-AB 1234'],
  ['51r-123.45', '51R-123.45'],
  ['京Ａ·1234挂', '京A·1234挂'],
  ['品川 100 あ ・・12', '品川 100 あ ・・12'],
  ['ан 7331 47', 'АН 7331 47'],
  ['\u200fب ح د ١٢٣٤', 'ب ح د ١٢٣٤'],
  ['71-4820 ชลบุรี', '71-4820 ชลบุรี'],
  ['33 RIV 80 D-DBSCH 4552 123-4', '33 RIV 80 D-DBSCH 4552 123-4'],
])('%s is a plate', (text, stored) => {
  expect(normaliseTagValue(plate, text)).toBe(stored);
  expect(tagValueError(plate, text)).toBeNull();
});

test.each([
  ['- A -', 'A plate needs at least 2 letters or digits'],
  ['AB 12?4', 'A plate cannot hold “?”'],
  ['1'.repeat(31), 'A plate may have at most 30 characters'],
])('%s is no plate', (text, error) => {
  expect(tagValueError(plate, text)).toBe(error);
});
