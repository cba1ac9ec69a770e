import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dealParts, splitCode } from '../rules/qr-split';
import { usesOfCode } from './code-uses';
import { distinctCodes } from './scanned-code';

/** "seal=SL1" is a seal field that holds SL1. A field's id is its place. */
const fieldsOf = (...fields: string[]) =>
  fields.map((field, place) => {
    const [kind, value = ''] = field.split('=');
    return { id: String(place), kind, value };
  });
const ISO_LABEL = '[)>\x1e06\x1d1PABC\x1dQ10\x1e\x04';

test.each([
  ['linear', 'ML-CN123456789', ['whole: ML-CN123456789']],
  ['linear', 'A1,B2', ['whole: A1,B2']],
  [
    'qr',
    'ML-CN123456789',
    ['split: ML-CN123456 + 789', 'whole: ML-CN123456789'],
  ],
  ['qr', 'SL1234', ['split: SL1234']],
  ['matrix', 'ML-CN123456789', ['whole: ML-CN123456789']],
  ['matrix', 'A1,B2', ['whole: A1,B2', 'split: A1 + B2']],
  ['matrix', 'A1\x1dB2', ['split: A1 + B2', 'whole: A1 B2']],
  [
    'linear',
    '00340123450000000017',
    ['label: 340123450000000017', 'whole: 00340123450000000017'],
  ],
  [
    'linear',
    '00340123450000000018',
    ['whole: 00340123450000000018', 'label: 340123450000000018'],
  ],
  ['matrix', ISO_LABEL, ['label: 1PABC + Q10', 'whole: [)> 06 1PABC Q10']],
  [
    'qr',
    ISO_LABEL,
    [
      'split: [)> + 06 + 1PABC + Q10',
      'label: 1PABC + Q10',
      'whole: [)> 06 1PABC Q10',
    ],
  ],
])('the %s code %j gives %j', (symbology, text, uses) => {
  expect(
    usesOfCode({ symbology, text, gs1: false }, 11, []).map(
      ({ way, leftovers }) => `${way}: ${leftovers.join(' + ')}`,
    ),
  ).toEqual(uses);
});

test.each([
  [
    '010401234512345610A,7\x1d172706303103000525',
    ['04012345123456', 'A,7', '2027-06-30', '0.525 KGM'],
  ],
  ['1727139915270600', ['271399', '270600']],
  ['0034012345', ['0034012345']],
  [
    '[)>\x1e05\x1d10LOT\x1d370012\x1e06\x1dQ1,5\x1e\x04',
    ['LOT', '0012', 'Q1,5'],
  ],
  [
    '[)>\x1e01\x1d9620095\x1d276\x1e07Keep dry\x1e\x04',
    ['20095', '276', 'Keep dry'],
  ],
])('the label %j holds %j', (text, values) => {
  const code = { symbology: 'matrix', text, gs1: !text.startsWith('[') };
  expect(usesOfCode(code, 11, [])[0].leftovers).toEqual(values);
});

test.each([
  ['ML-CN123456789', ['text', 'seal'], 1],
  ['SL5678', ['seal=SL1234', 'seal'], 1],
  ['SL1234', ['seal=sl1234', 'seal'], 0],
  ['SL5678', ['text', 'seal=SL1234'], 1],
  ['SL5678', ['qr', 'seal'], null],
  ['SL5678', ['booking', 'seal'], null],
  ['CSQU3054383', ['qr', 'seal', 'container'], 2],
  ['CSQU3054383', ['seal'], null],
  ['PO 77/1', ['seal', 'qr=A', 'text'], 2],
])(
  'the barcode %s, among the fields %j, goes to field %s',
  (text, kinds, place) => {
    const code = { symbology: 'linear', text, gs1: false };
    expect(usesOfCode(code, 11, fieldsOf(...kinds))).toEqual([
      place === null
        ? { way: 'whole', values: {}, leftovers: [text] }
        : { way: 'whole', values: { [place]: text }, leftovers: [] },
    ]);
  },
);

test('whatever a QR code holds, the split rule comes first', () => {
  const unit = fc.constantFrom(
    '[)>\x1e',
    '\x1d',
    '00',
    '10',
    '05',
    'A',
    ' ',
    ',',
  );
  const fields = fieldsOf('seal', 'qr', 'text');
  fc.assert(
    fc.property(fc.string({ unit }), fc.boolean(), (text, gs1) => {
      expect(usesOfCode({ symbology: 'qr', text, gs1 }, 5, fields)[0]).toEqual({
        way: 'split',
        ...dealParts(splitCode(text, 5), fields),
      });
    }),
  );
});

test('a seal that carries its number as a QR code and as a barcode is read from the barcode', () => {
  const codes = ['qr', 'linear', 'qr'].map(symbology => ({
    symbology,
    text: 'SL1',
  }));
  expect(distinctCodes(codes)).toEqual([codes[1]]);
});
