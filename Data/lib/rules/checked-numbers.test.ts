import { expect, test } from 'vitest';

import { readingSchema } from '../model/reading';
import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';
import { expectedBoxes, unexpectedBox } from './checked-numbers';
import { draftsForBox } from './door-search';

const EXPECTED = 'CSQU3054383';
const OTHER = 'MSKU9070323';

const readingOf = values =>
  readingSchema.parse({
    containerNo: values[0] ?? null,
    bookingNo: null,
    sealNo: null,
    aspectRatio: 1,
    findings: values.map(value => ({
      kind: 'container',
      value,
      region: { x: 0, y: 0, width: 1, height: 1 },
      turns: 0,
    })),
  });

test('another box is announced', () => {
  expect(unexpectedBox(readingOf([OTHER]), [EXPECTED]).value).toBe(OTHER);
});

test.each([
  ['no box', []],
  ['a neighbour beside the right box', [OTHER, EXPECTED]],
  ['a number that fails its check digit', ['MSKU9070324']],
  ['a neighbour beside a misread box', ['CSQU3054883', OTHER]],
  ['a Q that was read as G', ['CSGU3054383']],
])('%s is no alarm', (_what, values) => {
  expect(unexpectedBox(readingOf(values), [EXPECTED])).toBeUndefined();
});

test('a box is expected, and its draft found, also by the expected value of a tag', () => {
  const shipment = {
    status: 'draft',
    containerNo: OTHER,
    numbersFromTags: ['container'],
    expected: [{ tagItemId: 'box', value: EXPECTED }],
  } as Shipment;
  const step = { items: [{ id: 'box', kind: 'container' }] } as Step;

  expect(expectedBoxes(shipment, step)).toEqual([EXPECTED]);
  expect(expectedBoxes(shipment, { ...step, items: [] })).toEqual([]);
  expect(unexpectedBox(readingOf([OTHER]), [])).toBeUndefined();
  expect(
    draftsForBox(EXPECTED, [shipment, { ...shipment, status: 'submitted' }]),
  ).toEqual([shipment]);
});
