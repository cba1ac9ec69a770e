import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  type Endpoint,
  type EndpointName,
  endpoints,
  problemSchema,
} from '@stowshot/data';

import { toRequest } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import { oddFields, oddMessage, runsFor } from '../support/odd-input';
import { createOrganisation } from '../support/organisation';
import { routeCases } from '../support/route-cases';
import { startTestServer } from '../support/server';
import { enrolDevice } from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const bearer = bearerOf(org.admin);
const asDevice = bearerOf(await enrolDevice(server, org));
const cases = routeCases(server, org);
beforeEach(() => server.pool.query('delete from rate_limits'));

const ids = [
  org.itemId('Packages'),
  org.itemId('Seal number'),
  org.stepId('Seal'),
  (await org.draft()).id,
];

// All made first, since an odd value that is accepted, such as a new required tag, could spoil the making.
const names = Object.keys(endpoints) as EndpointName[];
const validInputs = {};
for (const name of names) validInputs[name] = await cases[name]?.[1]?.();

async function expectNoFault(response: Response) {
  const text = await response.text();
  expect(response.status, server.log.at(-1)).toBeLessThan(500);
  if (!response.ok) problemSchema.parse(JSON.parse(text));
}

const asText = (value: unknown) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

test.each(names)(
  '%s meets malformed input with success or a refusal, never a fault',
  async name => {
    const endpoint: Endpoint = endpoints[name];
    const caller = endpoint.access === 'device' ? asDevice : bearer;
    const valid = validInputs[name] ?? {};
    const { url, method, headers } = toRequest(server.url, endpoint, valid);
    const isJson = headers.get('content-type') === 'application/json';

    for (const [field, values] of oddFields(endpoint, ids)) {
      const isInPath = endpoint.path.includes(`:${field}`);
      const encode = (value: unknown) => {
        // Never empty or a dot, which would lead to another route.
        if (isInPath) return `!${asText(value)}`.slice(0, 300);
        return isJson ? value : asText(value);
      };
      const property = fc.asyncProperty(values.map(encode), async value =>
        expectNoFault(
          await send(server, name, { ...valid, [field]: value }, caller),
        ),
      );
      await fc.assert(property, runsFor(`${name} ${field}`, isInPath ? 2 : 5));
    }

    const property = fc.asyncProperty(oddMessage, async message =>
      expectNoFault(
        await fetch(url, {
          method,
          headers: { ...message.headers, ...caller },
          body: method === 'GET' ? undefined : message.body,
        }),
      ),
    );
    await fc.assert(property, runsFor(name, method === 'GET' ? 1 : 4));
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
