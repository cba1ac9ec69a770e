import { expect, test } from 'vitest';

import { shipmentFieldsSchema } from './model/shipment';
import { isRetryable, parseOrRefuse, problem, PROBLEMS } from './problems';

test('bad input is refused with one message for each field at fault', () => {
  const fields = {
    reference: 'Reference is required',
    containerNo: 'Container number check digit does not match',
  };
  expect(() =>
    parseOrRefuse(shipmentFieldsSchema, {
      reference: ' ',
      containerNo: 'CSQU3054384',
    }),
  ).toThrow(
    expect.objectContaining({
      problem: problem('invalid', { detail: fields.reference, fields }),
    }),
  );
});

test('a photo keeps waiting through an outage, a rate limit or an expired sign-in', () => {
  const serverFaults = Object.keys(PROBLEMS).filter(
    code => PROBLEMS[code].status >= 500,
  );
  for (const code of [
    ...serverFaults,
    'too_often',
    'not_signed_in',
    'hash_mismatch',
    'upload_interrupted',
  ])
    expect(isRetryable(problem(code)), code).toBe(true);
});

test('what the server refuses for good is not sent again', () => {
  for (const code of [
    'shipment_closed',
    'not_found',
    'forbidden',
    'duplicate_tag',
    'too_large',
  ])
    expect(isRetryable(problem(code)), code).toBe(false);
});
