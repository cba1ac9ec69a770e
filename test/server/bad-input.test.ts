import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { type EndpointName, endpoints, problemSchema } from '@stowshot/data';

import { bearerOf, send } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { routeCases } from '../support/route-cases';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const bearer = await bearerOf(server, org.admin);
const cases = routeCases(server, org);
beforeEach(() => server.pool.query('delete from rate_limits'));

const cursor = (text: string) => Buffer.from(text).toString('base64url');
const oddText = fc.constantFrom(
  '\0',
  '\ud800',
  "%_\\'",
  '漢'.repeat(900),
  '1900-01-01',
  '2999-12-31',
  '1900-01-01T00:00:00+23:59',
  org.id,
  cursor(`0000-01-01T00:00:00.000Z ${org.id}`),
  cursor(`2027-02-30T00:00:00.000Z ${org.id}`),
);
const oddValue = fc.oneof(
  { weight: 3, arbitrary: oddText },
  fc.constantFrom(undefined, null, true, -1, 1e308, [], {}, [null]),
  oddText.map(text => [
    {
      tagItemId: org.itemId('Packages'),
      value: text,
      kind: 'text',
      label: text,
    },
  ]),
);

const withFields = (Object.keys(cases) as EndpointName[])
  .map(name => {
    const { input, path } = endpoints[name];
    const fields = Object.keys(input.shape);
    return {
      name,
      fields: fields.filter(field => !path.includes(`:${field}`)),
    };
  })
  .filter(({ fields }) => fields.length > 0);

test.each(withFields)(
  '$name meets odd values with success or a refusal, never a fault',
  async ({ name, fields }) => {
    const valid = await cases[name][1]?.();
    // A change of password ends its user's other sign-ins, which the cases are set up with.
    const headers =
      name === 'changePassword'
        ? await bearerOf(server, (await createOrganisation(server)).viewer)
        : bearer;
    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      oddValue,
      async (field, value) => {
        const response = await send(
          server,
          name,
          { ...valid, [field]: value },
          headers,
        );
        const text = await response.text();
        expect(response.status, server.log.at(-1)).toBeLessThan(500);
        if (!response.ok) problemSchema.parse(JSON.parse(text));
      },
    );
    await fc.assert(property, { numRuns: 4 * fields.length });
  },
);

const json = { 'content-type': 'application/json' };

test.each([
  [
    'broken JSON',
    'POST /shipments',
    { headers: json, body: '{"reference":' },
    400,
  ],
  [
    'a form in place of JSON',
    'POST /shipments',
    { body: new URLSearchParams('reference=R1') },
    400,
  ],
  ['no body', 'POST /shipments', {}, 422],
  ['a list as body', 'PATCH /orgs/current', { headers: json, body: '[]' }, 422],
  [
    'a body over 1 MB',
    'POST /shipments',
    { headers: json, body: ' '.repeat(2 ** 20 + 1) },
    413,
  ],
  [
    'JSON in place of a photo',
    'POST /photos',
    { headers: json, body: '{}' },
    422,
  ],
  ['an id that is none', 'GET /shipments/R1', {}, 404],
  ['a broken escape', 'GET /shipments/%E0%A4%A', {}, 400],
  ['a repeated parameter', 'GET /shipments?q=a&q=b', {}, 422],
  ['too large a page', 'GET /shipments?limit=201', {}, 422],
  ['an unknown route', 'GET /containers', {}, 404],
])(
  '%s is refused with a problem',
  async (_, route, options: RequestInit, status) => {
    const [method, path] = route.split(' ');
    const response = await fetch(`${server.url}/api${path}`, {
      ...options,
      method,
      headers: { ...bearer, ...options.headers },
    });
    expect(response.headers.get('content-type')).toContain(
      'application/problem+json',
    );
    expect(problemSchema.parse(await response.json()).status).toBe(status);
  },
);
