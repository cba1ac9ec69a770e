import { execSync, spawnSync } from 'node:child_process';
import { hash, randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { once, range } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';

import { formatInZone, originalsFingerprint, urlOf } from '@stowshot/data';

import { bearerOf, send } from '../support/http';
import { createOrganisation, plainPicture } from '../support/organisation';
import { readZip } from '../support/read-zip';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const bearer = bearerOf(org.viewer);

const requestExport = ({ id }, headers = bearer) =>
  send(server, 'exportEvidence', { id }, headers);
async function download(shipment, headers = bearer) {
  const response = await requestExport(shipment, headers);
  const disposition = response.headers.get('content-disposition');
  return {
    disposition,
    ...readZip(new Uint8Array(await response.arrayBuffer())),
  };
}
const pathOf = (folder, place, { id }, ending = 'jpg') =>
  `${folder}/000${place}-${id.slice(0, 8)}.${ending}`;

test('a viewer exports the originals by step, and every file matches its sum', async () => {
  const { id, doors, seal } = await org.completeDraft();
  const bytes = await plainPicture().png().toBuffer();
  const picked = await org.upload({ id }, { bytes, origin: 'gallery' });
  await org.operator.call('markDamage', { id: picked.id, note: 'Wet, torn' });
  await org.tag(seal, { 'Seal number': 'SL9999' });
  const zip = await download({ id });

  const [doorsPath, pickedPath, sealPath] = [
    pathOf('01-Container-doors', 1, doors),
    pathOf('03-Loading', 2, picked, 'png'),
    pathOf('04-Seal', 3, seal),
  ];
  const listed = ['tags.csv', 'history.csv', doorsPath, pickedPath, sealPath];
  expect(zip.disposition).toBe('attachment; filename="R1 evidence.zip"');
  expect(Object.keys(zip.files)).toEqual([
    ...listed,
    'ORIGINALS',
    'SHA256SUMS',
  ]);
  expect(Object.entries(zip.checked)).toEqual(listed.map(path => [path, 'OK']));
  expect(bytes.equals(zip.files[pickedPath])).toBe(true);

  const by = org.operator.displayName;
  expect(zip.textOf('tags.csv').split('\r\n').slice(2)).toEqual([
    `${pickedPath},Loading,,,,,${by},,${picked.receivedAt},gallery,no,yes,"Wet, torn",${picked.id},${picked.sha256},2,,"Imported ${formatInZone(picked.takenAt, 'UTC')} UTC",,no,,,,,,,,,,,"Imported ${formatInZone(picked.takenAt, 'UTC')} UTC"`,
    `${sealPath},Seal,Seal number,SL9999,manual,yes,${by},${seal.takenAt},${seal.receivedAt},unknown,no,no,,${seal.id},${seal.sha256},3,Seal number,"Taken ${formatInZone(seal.takenAt, 'UTC')} UTC",,no,,,,,,,SL9999,,,,"Taken ${formatInZone(seal.takenAt, 'UTC')} UTC"`,
    '',
  ]);
  const history = zip.textOf('history.csv').split('\r\n');
  expect(history.at(-2)).toContain(`Z,${by},numbers_followed,`);
  expect(history.at(-3)).toContain(
    `Z,${by},tags_changed,tagged a photo in “Seal”,Seal number,SL1234,SL9999,${sealPath},`,
  );
});

test('no name can leave the folder, and no cell can run as a formula', async () => {
  const step = await org.admin.call('createStep', {
    name: '=../..\\Cửa 门: <a>',
    items: [{ kind: 'text', label: '@SUM(A1)' }],
  });
  const shipment = await org.draft({ reference: '+"/../' });
  const value = '=HYPERLINK("x");=1';
  const photo = await org.upload(shipment, {
    stepId: step.id,
    tags: JSON.stringify([{ tagItemId: step.items[0].id, value }]),
  });
  const zip = await download(shipment);

  expect(zip.disposition).toContain('"Shipment evidence.zip"');
  expect(zip.checked[pathOf('06-Cua-a', 1, photo)]).toBe('OK');
  expect(zip.textOf('tags.csv')).toContain(
    `,'${step.name},'@SUM(A1),"'=HYPERLINK(""x"");=1",`,
  );
  expect(zip.textOf('history.csv')).toContain(`,Reference,,"'+""/../",`);
});

test('a tag keeps its title, and a spreadsheet cannot drop its leading zeros', async () => {
  const { id: stepId, items } = await org.admin.call('createStep', {
    name: 'Reefer',
    items: [
      { kind: 'number', label: 'Probe' },
      { kind: 'qr', label: 'Pallet' },
      { kind: 'title', label: 'Return air' },
      { kind: 'number', label: 'Temperature' },
    ],
  });
  const shipment = await org.draft();
  const tags = ['007', '340123450000000017', '', '0.5'].map((value, index) => ({
    tagItemId: items[index].id,
    value,
  }));
  await org.upload(shipment, { stepId, tags: JSON.stringify(tags) });
  const zip = await download(shipment);

  for (const table of ['tags.csv', 'history.csv'])
    expect(zip.textOf(table).trim().split('\r\n').slice(-3)).toEqual([
      expect.stringMatching(/,Probe,+'007,.*,1,Probe\b/),
      expect.stringMatching(/,Pallet,+'340123450000000017,/),
      expect.stringMatching(/,Temperature,+0\.5,.*,1,Return air · Temperature/),
    ]);
});

test.skipIf(spawnSync('sha256sum').error)(
  "a report's fingerprint can be checked in a later export, unless a photo has been changed",
  async ({ onTestFinished }) => {
    const own = await createOrganisation(server);
    const bytesOf = colour => plainPicture(64, 48, colour).jpeg().toBuffer();
    const stray = await own.upload(await own.draft(), {
      bytes: await bytesOf('red'),
    });
    const { id, doors, seal } = await own.completeDraft();
    const cargo = await own.upload({ id }, { bytes: await bytesOf('green') });
    const printed = (...photos) =>
      originalsFingerprint(photos, text => hash('sha256', text));

    await own.operator.call('movePhoto', { id: stray.id, shipmentId: id });
    await own.admin.call('updateStep', { id: doors.stepId, name: 'Doors' });
    await own.operator.call('submitShipment', { id });
    const late = await own.upload(
      { id },
      { stepId: doors.stepId, bytes: await bytesOf('blue') },
    );

    const cwd = mkdtempSync(join(tmpdir(), 'stowshot-export-'));
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    const { files } = await download({ id }, bearerOf(own.viewer));
    for (const [path, bytes] of Object.entries(files)) {
      mkdirSync(dirname(join(cwd, path)), { recursive: true });
      writeFileSync(join(cwd, path), bytes);
    }
    const holds = ({ command, value }) =>
      execSync(command, { cwd }).toString() === `${value}  -\n`;
    const reports = [
      printed(doors, cargo, seal),
      printed(doors, late, stray, cargo, seal),
    ];
    expect(reports.map(holds)).toEqual([true, true]);

    writeFileSync(join(cwd, pathOf('01-Doors', 2, late)), 'forged');
    expect(reports.map(holds)).toEqual([true, false]);
  },
);

test('only an admin learns which former user took a photo', async () => {
  const { admin, operator, viewer, completeDraft } =
    await createOrganisation(server);
  const shipment = await completeDraft();
  await admin.call('removeUser', { id: operator.id });

  const tagsFor = async reader =>
    (await download(shipment, bearerOf(reader))).textOf('tags.csv');
  expect(await tagsFor(admin)).toContain(
    `,Former user (${operator.displayName}),`,
  );
  expect(await tagsFor(viewer)).toContain(',Former user,');
});

test('a long history is exported whole and in order', async () => {
  const shipment = await org.draft();
  await server.pool.query(
    `insert into history (org_id, shipment_id, at, id, by, by_name, action, subject, changes)
     select $1, $2, now() + n * interval '1 s', gen_random_uuid(), $3, 'Operator', 'photo_added', n, '[]'
     from generate_series(1, 1200) n`,
    [org.id, shipment.id, org.operator.id],
  );
  const table = (await download(shipment)).textOf('history.csv');
  expect(table.match(/(?<=“)\d+/g)).toEqual(
    Array.from({ length: 1200 }, (_, index) => String(index + 1)),
  );
});

test('a file that the store has lost or altered fails the check, and the rest still arrive', async () => {
  const { id, doors, seal } = await org.completeDraft();
  await org.upload({ id });
  await server.files.remove([doors.storagePath]);
  const forged = await plainPicture(64, 48, 'red').jpeg().toBuffer();
  await (await server.files.stage(forged)).keep(seal.storagePath);
  const zip = await download({ id });

  expect(zip.disposition).toContain('"INCOMPLETE R1 evidence.zip"');
  expect(zip.textOf('INCOMPLETE.txt')).toContain(
    pathOf('01-Container-doors', 1, doors),
  );
  expect(Object.values(zip.checked).slice(2)).toEqual([
    'FAILED',
    'OK',
    'FAILED',
  ]);
});

test('a file that goes in mid-export breaks the download', async ({
  onTestFinished,
}) => {
  const { id, seal } = await org.completeDraft();
  await server.files.remove([seal.storagePath]);
  const has = vi.spyOn(server.files, 'has').mockResolvedValue(true);
  onTestFinished(() => has.mockRestore());

  await expect(download({ id })).rejects.toThrow(/terminated|fetch failed/);
});

const heavyShipment = once(async () => {
  const shipment = await org.draft();
  // Together far more than a connection buffers.
  const bytes = Buffer.concat([
    await plainPicture().jpeg().toBuffer(),
    randomBytes(12e6),
  ]);
  for (let count = 0; count < 4; count++) {
    const photo = await org.upload(shipment, { bytes });
    await (
      await send(server, 'getPhotoThumb', { id: photo.id }, bearer)
    ).blob();
  }
  return shipment;
});

test('a slow download holds one file open, and one that is dropped holds none', async () => {
  const shipment = await heavyShipment();
  const open = vi.spyOn(server.files, 'open');
  const streams = (): Readable[] =>
    open.mock.settledResults.flatMap(({ value }) => value?.stream ?? []);
  const stillOpen = () => streams().filter(stream => !stream.closed);

  const response = await requestExport(shipment);
  await expect.poll(stillOpen).toHaveLength(1);
  await response.body!.cancel();
  await expect.poll(stillOpen).toHaveLength(0);
  expect(streams().length).toBeLessThan(4);
});

test("stalled downloads take only their own organisation's places, and are cut off in the end", async () => {
  const { id } = await heavyShipment();
  const limited = vi.spyOn(ServerResponse.prototype, 'setTimeout');
  const stalled = await Promise.all(range(4).map(() => requestExport({ id })));
  const later = range(17).map(() =>
    send(server, 'exportShipments', {}, bearer),
  );
  expect((await Promise.race(later)).status).toBe(503);

  const other = await createOrganisation(server);
  await download(await other.completeDraft(), bearerOf(other.viewer));

  // As if their minute were up.
  for (const response of limited.mock.contexts.slice(0, 4))
    response.setTimeout(1);
  expect((await Promise.all(later)).filter(({ ok }) => ok)).toHaveLength(16);
  for (const response of stalled)
    await expect(response.blob()).rejects.toThrow('terminated');
});

test('downloads that were asked for in a row on one connection give their places and files back when it is cut', async () => {
  const { id } = await heavyShipment();
  const begun = vi.spyOn(ServerResponse.prototype, 'setTimeout').mockClear();
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  const request = `GET ${urlOf('exportEvidence', { id })} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${org.viewer.accessToken}\r\n\r\n`;
  const { mock } = vi.spyOn(server.files, 'open').mockClear();
  const openFiles = () =>
    mock.settledResults.filter(({ value }) => value?.stream.destroyed === false)
      .length;
  socket.write(request.repeat(5));
  await expect.poll(() => begun.mock.calls).toHaveLength(4);
  await expect.poll(openFiles).toBeGreaterThanOrEqual(3);
  socket.destroy();

  expect((await send(server, 'exportShipments', {}, bearer)).ok).toBe(true);
  await expect.poll(openFiles).toBe(0);
});
