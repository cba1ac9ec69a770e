import { expect, test } from 'vitest';

import { findSerials } from './serials';

const valuesIn = text => findSerials(text).map(({ value }) => value);

test.each([
  ['0012345', ['0012345']],
  ['ML-CN 0012345', ['ML-CN0012345']],
  ['SL-00-1234.', ['SL-00-1234']],
  ['EBKG 0123 4567', ['EBKG01234567']],
  ['NO 123456 / 123457', ['123456', '123457']],
  ['0OLU27O1234', ['OOLU2701234']],
  ['SEL0123456', ['SEL0123456']],
])('%s holds %j', (text, values) => {
  expect(valuesIn(text)).toEqual(values);
});

test.each([
  '2026-03-14',
  '14/03/2026',
  '14-MAR-2026',
  '30480 KG',
  '28,300',
  '+65 6123 4567',
  '2X40HC',
  '22G1',
  'ISO 17712',
  'C0NFIRMED',
])('%s is no serial', text => expect(valuesIn(text)).toEqual([]));
