import { afterAll, expect, test, vi } from 'vitest';

import { type Endpoint, type EndpointName, endpoints } from '@stowshot/data';

import { addKey } from '../support/api-keys';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { routeCases } from '../support/route-cases';
import { startTestServer } from '../support/server';
import { enrolDevice } from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const other = await createOrganisation(server);
const cases = routeCases(server, org);
const RANKS = ['viewer', 'operator', 'admin'] as const;
const members = RANKS.map(role => bearerOf(org[role]));
const stranger = bearerOf(other.admin);
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
// What these answer, in place of 404, for an id that is not the caller's.
const UNKNOWN_ID_STATUS = { enterOrganisation: 409, createTemplate: 422 };

const device = await enrolDevice(server, org);
for (const { id } of [org.operator, org.admin])
  await device.unlock({ id, ...(await org.admin.call('resetPin', { id })) });
const onDevice = ({ id }) => ({ ...bearerOf(device), 'on-behalf-of': id });
const revoked = await enrolDevice(server, org);
await org.admin.call('revokeDevice', { id: revoked.id });
const keys = {
  viewer: bearerOf(await addKey(server, org, { role: 'viewer' })),
  operator: bearerOf(await addKey(server, org)),
};
const strangersKey = bearerOf(await addKey(server, other));
const revokedKey = await addKey(server, org);
await org.admin.call('revokeApiKey', { id: revokedKey.id });
// Or the note of a key's last use would count as a change.
await server.pool.query(`update api_keys set last_used_at = '2999-01-01'`);
// Like any operator, a key may do these only to its own work.
const AUTHORS_ONLY = ['deleteShipment', 'movePhoto', 'deletePhoto'];
// The writes that record nobody's name.
const NAMELESS = ['uploadPiece', 'readImage', 'readStoredPhoto'];

/** Every row that belongs to the organisation, as text, but for the codes and sizes that jobs add in their own time. */
async function everythingStored() {
  // A mail's job writes its outcome, and so does a webhook's.
  const outgoing = `select from graphile_worker.jobs where task_identifier like 'mail%'
    union all select from webhook_deliveries where status = 'waiting'`;
  await vi.waitUntil(
    async () => !(await server.pool.query(outgoing)).rowCount,
    30_000,
  );
  const { rows } = await server.pool.query(
    `select table_name, query_to_xml(format('select string_agg(t::text, chr(10) order by t::text) as stored from %I t where %I = %L', table_name, column_name, $1::text), false, false, '')
     from information_schema.columns
     where (column_name = 'org_id' and table_name not in ('mailed_codes', 'photo_sizes', 'storage_changes'))
        or (table_name, column_name) = ('organisations', 'id')
     order by table_name`,
    [org.id],
  );
  return JSON.stringify(rows);
}

test('no route is left out', () => {
  expect(Object.keys(cases).sort()).toEqual(Object.keys(endpoints).sort());
});

test("another organisation's ids reach nothing, wherever they are given", async () => {
  const ours = await org.upload(await org.draft({ reference: 'Ours' }));
  const theirs = await other.upload(await other.draft());
  const own = { id: theirs.shipmentId };
  for (const attempt of [
    () =>
      other.admin.call('movePhoto', {
        id: theirs.id,
        shipmentId: ours.shipmentId,
      }),
    () => other.admin.call('movePhoto', { id: theirs.id, stepId: ours.stepId }),
    () => other.upload(own, { stepId: ours.stepId }),
    () => other.upload(own, { by: other.admin, takenBy: ours.takenBy }),
    () => other.draft({ masterId: org.steps[0]!.masterId }),
  ])
    expect((await refusalOf(attempt())).status).toBe(404);

  const third = await createOrganisation(server);
  expect(await third.draft({ id: ours.shipmentId })).toMatchObject({
    orgId: third.id,
    reference: 'R1',
    photoCount: 0,
  });
});

test.each(Object.keys(cases) as EndpointName[])(
  '%s, as nobody, another organisation, a viewer, an operator, an admin, a shared device and a key',
  async name => {
    const { reply, method }: Endpoint = endpoints[name];
    const [least, makeInput = () => ({})] = cases[name];
    async function expectSuccess(headers = {}) {
      const response = await send(server, name, await makeInput(), {
        ...headers,
        prefer: 'return=representation',
      });
      const text = await response.text();
      expect(response.ok, text).toBe(true);
      if (reply)
        expect(reply.parse(JSON.parse(text))).toEqual(JSON.parse(text));
    }
    if (least === 'anyone') return expectSuccess();

    const input = await makeInput();
    const before = await everythingStored();
    expect((await send(server, name, input)).status).toBe(401);

    const refusalTo = async headers =>
      (await (await send(server, name, input, headers)).json()).code;
    expect(await refusalTo(bearerOf(revoked))).toBe('device_revoked');
    expect(await refusalTo(bearerOf(revokedKey))).toBe('key_revoked');
    const leastKey = AUTHORS_ONLY.includes(name) ? undefined : keys[least];
    if (least !== 'viewer')
      expect(await refusalTo(keys.viewer)).toBe('forbidden');
    if (!leastKey) expect(await refusalTo(keys.operator)).toBe('forbidden');
    if (least === 'device') {
      for (const person of [stranger, ...members])
        expect(await refusalTo(person)).toBe('forbidden');
      expect(await everythingStored()).toBe(before);
      return expectSuccess(bearerOf(device));
    }
    const admitsDevice =
      ['viewer', 'operator'].includes(least) || name === 'getMe';
    if (!admitsDevice)
      expect(await refusalTo(onDevice(org.admin))).toBe('forbidden');
    else if (method !== 'get' && !NAMELESS.includes(name))
      expect(await refusalTo(bearerOf(device))).toBe('worker_unknown');

    const isOurs = (id: string) => before.includes(id);
    for (const outsider of keys[least]
      ? [stranger, strangersKey]
      : [stranger]) {
      const foreign = await send(server, name, input, outsider);
      if (JSON.stringify(input).match(UUID)?.some(isOurs))
        expect(foreign.status).toBe(UNKNOWN_ID_STATUS[name] ?? 404);
      else expect(foreign.ok).toBe(true);
      expect((await foreign.text()).match(UUID)?.find(isOurs)).toBeUndefined();
    }

    const firstAllowed = least === 'account' ? 0 : RANKS.indexOf(least);
    for (const member of members.slice(0, firstAllowed)) {
      expect(
        await (await send(server, name, input, member)).json(),
      ).toMatchObject({
        status: 403,
        detail: "You don't have permission",
      });
    }
    expect(await everythingStored()).toBe(before);
    for (const member of members.slice(firstAllowed))
      await expectSuccess(member);
    if (admitsDevice) await expectSuccess(onDevice(org.operator));
    if (leastKey) await expectSuccess(leastKey);
  },
);

test("an admin on a shared device has no say over a colleague's work", async () => {
  const { id, shipmentId } = await org.upload(await org.draft());
  const asAdmin = { onBehalfOf: org.admin.id };
  for (const attempt of [
    () => device.call('deletePhoto', { id }, asAdmin),
    () => device.call('deleteShipment', { id: shipmentId }, asAdmin),
  ])
    expect((await refusalOf(attempt())).code).toBe('forbidden');
});
