import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import * as z from 'zod';

import type { Endpoint } from '@stowshot/data';

const cursor = (text: string) => Buffer.from(text).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';

const oddText = fc.oneof(fc.string({ unit: 'binary' }), {
  weight: 4,
  arbitrary: fc.constantFrom(
    '',
    ' - ',
    '\0',
    '\ud800',
    '%_\\\'"{}',
    'a\r\nb',
    '__proto__',
    '漢'.repeat(900),
    '1900-01-01',
    '2999-12-31',
    '1900-01-01T00:00:00-23:59',
    cursor(`0000-01-01T00:00:00.000Z ${NO_ID}`),
    cursor(`2027-02-30T00:00:00.000Z ${NO_ID}`),
  ),
});
const oddNumber = fc.constantFrom(-1, 0, 1, 1.5, 2 ** 31, 2 ** 53, 1e308);
const anything = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(undefined, null, true, [], {}, [null], { toString: 1 }),
);

/** Mostly of the right shape, so that it gets past the first check and odd values reach the inner fields too. */
function oddValue(schema, ids: string[]): fc.Arbitrary<unknown> {
  const inner = part => oddValue(part ?? {}, ids);
  function shaped() {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map(inner));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.format === 'uuid') return fc.constantFrom(NO_ID, ...ids);
    switch (schema.type) {
      case 'string':
        return oddText;
      case 'boolean':
        return fc.boolean();
      case 'integer':
      case 'number':
        return oddNumber;
      case 'array':
        return fc.array(inner(schema.items), { maxLength: 2 });
      case 'object':
        return fc.record(
          Object.fromEntries(
            Object.entries(schema.properties ?? {}).map(([name, part]) => [
              name,
              inner(part),
            ]),
          ),
        );
      default:
        return anything;
    }
  }
  return fc.oneof({ weight: 4, arbitrary: shaped() }, anything);
}

/** For each field of a route, path fields included, odd values drawn from its schema. `ids` are of real records. */
export function oddFields({ input }: Endpoint, ids: string[]) {
  const { properties = {} } = z.toJSONSchema(input, {
    io: 'input',
    unrepresentable: 'any',
  });
  return Object.entries(properties).map(
    ([field, schema]) => [field, oddValue(schema, ids)] as const,
  );
}

/** A seed for each subject, or every field of every route would meet the same few values. */
export function runsFor(subject: string, numRuns: number) {
  return {
    numRuns,
    seed: crc32(`${fc.readConfigureGlobal().seed} ${subject}`),
  };
}

/** Headers and a body that need not suit each other, or any route. */
export const oddMessage = fc.record({
  headers: fc.record(
    {
      'content-type': fc.constantFrom(
        'application/json',
        'application/json; charset=utf-7',
        'multipart/form-data',
        'multipart/form-data; boundary=cut',
        'text/csv',
        'text/csv; charset=none',
        ';',
      ),
      'content-encoding': fc.constantFrom('identity', 'gzip', 'br', 'none'),
      'idempotency-key': fc.constantFrom('k', 'ÿ'.repeat(3000)),
      cookie: fc.constantFrom('stowshot_session=j:{}', 'stowshot_session=%'),
      range: fc.constant('bytes=9-1'),
    },
    { requiredKeys: ['content-type'] },
  ),
  body: fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.constantFrom(
      '['.repeat(100_000),
      '"open,quote\n\0',
      '--cut\r\nno header\r\n\r\n--cut--',
      '--cut\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n\xff\xd8',
    ),
  ),
});
