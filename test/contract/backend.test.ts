// What the app relies on, from the real server and from the stand-in alike.

import { createHash, randomUUID } from 'node:crypto';

import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';

import { itemIdOf, stepIdOf } from '../../dev/demo/master';
import { drawDoors, photograph } from '../../dev/pictures';
import { plainPicture, refusalOf } from '../support/organisation';
import { BACKENDS } from './backends';

const JPEG = await plainPicture().jpeg().toBuffer();
const codeOf = async call => (await refusalOf(call)).code;
const conflictsOf = async call =>
  (await refusalOf(call)).conflicts.map(({ field, stored, byName }) => [
    field,
    stored,
    byName,
  ]);
const idsOf = async page => (await page).items.map(({ id }) => id);

describe.each(Object.keys(BACKENDS))('%s', name => {
  let backend, admin, operator, viewer, steps, id;
  beforeAll(async () => {
    backend = await BACKENDS[name]();
  });
  afterAll(() => backend.stop());
  beforeEach(async () => {
    ({ admin, operator, viewer } = await backend.newTeam());
    ({ items: steps } = await viewer.call('listSteps', {}));
    ({ id } = await operator.call('createShipment', { reference: 'R1' }));
  });

  const edits = tags =>
    Object.entries(tags).map(([label, value]) => ({
      tagItemId: itemIdOf(steps, label),
      value,
      source: 'manual',
    }));
  const upload = (step, tags = {}, fields = {}, by = operator) =>
    by.call('uploadPhoto', {
      shipmentId: id,
      stepId: stepIdOf(steps, step),
      takenAt: new Date().toISOString(),
      tags: JSON.stringify(edits(tags)),
      image: new Blob([JPEG]),
      ...fields,
    });
  const shipment = () => viewer.call('getShipment', { id });
  async function complete() {
    await upload('Container doors', { 'Container number': 'CSQU3054383' });
    return upload('Seal', { 'Seal number': 'SL1234' });
  }

  test('a wrong password, a missing right and a wrong check digit are refused in the same words', async () => {
    const refusals = await Promise.all(
      [
        viewer.call('signIn', { email: viewer.email, password: 'wrong' }),
        viewer.call('createShipment', { reference: 'R2' }),
        operator.call('createStep', { name: 'Weighing' }),
        operator.call('updateShipment', { id, containerNo: 'CSQU3054384' }),
      ].map(refusalOf),
    );
    expect(refusals.map(({ detail }) => detail)).toEqual([
      'Wrong e-mail address or password',
      "You don't have permission",
      "You don't have permission",
      'Container number check digit does not match',
    ]);
  });

  test("two people's edits both survive, and the shipment is found by part of a number", async () => {
    const other = await operator.call('createShipment', { reference: 'R2' });
    await operator.call('updateShipment', { id, containerNo: 'csqu 305438 3' });
    await admin.call('updateShipment', {
      id,
      sealNo: 'SL1234',
      containerNo: undefined,
    });
    expect(await shipment()).toMatchObject({
      reference: 'R1',
      containerNo: 'CSQU3054383',
      sealNo: 'SL1234',
    });
    expect(await idsOf(viewer.call('listShipments', { q: '5438' }))).toEqual([
      id,
    ]);
    const { nextCursor } = await viewer.call('listShipments', { limit: 1 });
    expect(
      await idsOf(
        viewer.call('listShipments', { limit: 1, cursor: nextCursor }),
      ),
    ).toEqual([other.id]);
  });

  test('a photo sent twice is stored once, and once deleted it stays deleted', async () => {
    const sent = {
      id: randomUUID(),
      sha256: createHash('sha256').update(JPEG).digest('hex'),
    };
    expect(
      await codeOf(upload('Seal', {}, { ...sent, sha256: '0'.repeat(64) })),
    ).toBe('hash_mismatch');
    expect(
      await Promise.all([upload('Seal', {}, sent), upload('Seal', {}, sent)]),
    ).toMatchObject([sent, sent]);
    expect((await shipment()).photoCount).toBe(1);
    expect(
      await codeOf(
        upload('Seal', {}, { id: sent.id, image: new Blob([JPEG, 'more']) }),
      ),
    ).toBe('id_taken');

    await operator.call('deletePhoto', { id: sent.id });
    expect(await codeOf(upload('Seal', {}, sent))).toBe('already_deleted');
    await operator.call('deleteShipment', { id });
    expect(await codeOf(upload('Seal'))).toBe('not_found');
    expect(
      await codeOf(operator.call('createShipment', { id, reference: 'R1' })),
    ).toBe('already_deleted');
  });

  test('a duplicate seal is refused, but never its photo', async () => {
    await upload('Seal', { 'Seal number': 'SL1234' });
    const second = await upload('Seal', { 'Seal number': 'sl 1234' });
    expect(second).toMatchObject({
      tags: [],
      rejectedTags: [{ reason: 'Already tagged in this shipment' }],
    });

    const retag = value =>
      operator.call('updateTags', {
        id: second.id,
        tags: edits({ 'Seal number': value }),
      });
    expect(await codeOf(retag('SL1234'))).toBe('duplicate_tag');
    expect(await retag('s1')).toMatchObject({
      tags: [{ value: 'S1', valid: false }],
    });
    expect(await shipment()).toMatchObject({
      photoCount: 2,
      sealNo: 'SL1234',
      taggedNumbers: ['SL1234'],
    });
  });

  test('a seal that differs from the typed one is an exception until that is corrected', async () => {
    await operator.call('updateShipment', { id, sealNo: 'SL1234' });
    await operator.call('createShipment', { reference: 'R2' });
    await upload('Loading');
    const photo = await upload('Seal', { 'Seal number': 'SL9999' });
    const exceptions = () =>
      Promise.all(
        ['listShipments', 'listPhotos'].map(list =>
          idsOf(viewer.call(list, { flagged: 'true' })),
        ),
      );
    expect(await exceptions()).toEqual([[id], [photo.id]]);

    expect(
      await admin.call('updateShipment', { id, sealNo: null }),
    ).toMatchObject({
      mismatchCount: 0,
      corrections: [{ kind: 'seal', from: 'SL1234', to: null }],
    });
    expect(await exceptions()).toEqual([[], []]);
  });

  test('a photo moves to another draft with its tags, unless that would double a seal', async () => {
    const { id: shipmentId } = await operator.call('createShipment', {
      reference: 'R2',
    });
    const first = await upload('Seal', { 'Seal number': 'SL1234' });
    await operator.call('movePhoto', { id: first.id, shipmentId });
    expect((await shipment()).photoCount).toBe(0);
    expect(
      await idsOf(viewer.call('listPhotos', { shipmentId, tag: 'l123' })),
    ).toEqual([first.id]);

    const twin = await upload('Seal', { 'Seal number': 'SL1234' });
    expect(
      await codeOf(operator.call('movePhoto', { id: twin.id, shipmentId })),
    ).toBe('duplicate_tag');
  });

  test('a number that a tag filled follows the tags, until a person types it', async () => {
    const sealOf = async (of = { id }) =>
      (await viewer.call('getShipment', { id: of.id })).sealNo;
    const retag = (photo, value, more = {}) =>
      operator.call('updateTags', {
        id: photo.id,
        tags: edits({ 'Seal number': value }).map(tag => ({ ...tag, ...more })),
      });
    const other = await operator.call('createShipment', { reference: 'R2' });
    const first = await upload('Seal', { 'Seal number': 'WRONG' });
    const second = await upload('Seal', { 'Seal number': 'SECOND' });
    await retag(first, 'FIRST');
    await operator.call('updateShipment', { id, reference: 'R3' });
    await operator.call('movePhoto', {
      id: first.id,
      stepId: stepIdOf(steps, 'Loading'),
    });
    expect(await sealOf()).toBe('FIRST');

    await operator.call('movePhoto', { id: first.id, shipmentId: other.id });
    expect([await sealOf(), await sealOf(other)]).toEqual(['SECOND', 'FIRST']);
    await operator.call('deletePhoto', { id: first.id });
    expect(await sealOf(other)).toBeNull();

    const third = await upload('Seal');
    await retag(third, 'THIRD', { preferred: true });
    expect(await sealOf()).toBe('THIRD');
    await retag(third, '');
    expect(await sealOf()).toBe('SECOND');

    await operator.call('updateShipment', { id, sealNo: 'SECOND' });
    await operator.call('deletePhoto', { id: second.id });
    expect(await sealOf()).toBe('SECOND');
  });

  test('ED-1002 and ED1002 are one seal, whether tagged, uploaded or moved in', async () => {
    const twin = { 'Seal number': 'ED1002' };
    await upload('Seal', { 'Seal number': 'ED-1002' });
    const second = await upload('Seal', twin);
    const other = await operator.call('createShipment', { reference: 'R2' });
    const third = await upload('Seal', twin, { shipmentId: other.id });
    expect([
      second.rejectedTags[0]?.code,
      await codeOf(
        operator.call('updateTags', { id: second.id, tags: edits(twin) }),
      ),
      await codeOf(
        operator.call('movePhoto', { id: third.id, shipmentId: id }),
      ),
    ]).toEqual(Array(3).fill('duplicate_tag'));
  });

  test('an edit that crosses a typed or tagged number changes nothing, and names who set it', async () => {
    const edit = (by, sealNo, was) =>
      by.call('updateShipment', { id, reference: sealNo, sealNo, was });
    await upload('Seal', { 'Seal number': 'SL1111' });
    expect(await conflictsOf(edit(admin, 'SL2222', { sealNo: null }))).toEqual([
      ['sealNo', 'SL1111', 'Demo Operator'],
    ]);
    expect(await shipment()).toMatchObject({
      reference: 'R1',
      sealNo: 'SL1111',
    });

    await edit(admin, 'SL2222', { sealNo: 'sl 1111' });
    await edit(operator, 'SL2222', { sealNo: null });
    expect(
      await conflictsOf(edit(operator, 'SL3333', { sealNo: 'SL1111' })),
    ).toEqual([['sealNo', 'SL2222', 'Demo Admin']]);
    expect((await edit(operator, 'SL3333')).sealNo).toBe('SL3333');
  });

  test("no tag, mark, move or deletion undoes a colleague's unseen work", async () => {
    const { id: photoId, stepId } = await upload('Seal');
    const [tag] = edits({ 'Seal number': 'SL1111' });
    const change = (by, name, input) =>
      by.call(name, { id: photoId, ...input });
    const crossed = (name, input) => conflictsOf(change(operator, name, input));
    const loading = stepIdOf(steps, 'Loading');
    await change(admin, 'updateTags', { tags: [tag] });
    await change(admin, 'markDamage', {});
    const { changed, ...stored } = await change(admin, 'movePhoto', {
      stepId: loading,
    });
    const [place, mark, seal] = [
      ['stepId', loading, 'Demo Admin'],
      ['damage', '', 'Demo Admin'],
      [tag.tagItemId, 'SL1111', 'Demo Admin'],
    ];

    expect([
      await crossed('updateTags', {
        tags: [{ ...tag, value: 'SL2222', was: '' }],
      }),
      await crossed('markDamage', { note: 'Wet', was: null }),
      await crossed('clearDamage', { was: { note: 'Wet' } }),
      await crossed('movePhoto', { stepId: steps[0].id, was: { stepId } }),
      await crossed('deletePhoto', { was: { shipmentId: id, stepId } }),
    ]).toEqual([[seal], [mark], [mark], [place], [place, mark, seal]]);
    expect(await change(viewer, 'getPhoto')).toEqual(stored);

    await change(operator, 'deletePhoto', {
      was: Object.fromEntries([['shipmentId', id], place, mark, seal]),
    });
    expect((await shipment()).photoCount).toBe(0);
  });

  test("a photo's reply holds every record that changed, as it is stored", async () => {
    const other = await operator.call('createShipment', { reference: 'R2' });
    const photo = await upload('Seal');
    const change = (name, input) =>
      operator.call(name, { id: photo.id, ...input });
    async function expectChanged({ changed }, ...shipmentIds) {
      const { items } = await viewer.call('listPhotos', {});
      expect(changed).toEqual({
        shipments: await Promise.all(
          shipmentIds.map(id => viewer.call('getShipment', { id })),
        ),
        photos: items.map(
          ({
            shipmentReference,
            shipmentMismatches,
            stepSnapshotId,
            ...stored
          }) => stored,
        ),
        deleted: items.length ? [] : [{ kind: 'photo', id: photo.id }],
      });
    }
    const tags = edits({ 'Seal number': 'SL1111' });
    await expectChanged(photo, id);
    await expectChanged(await change('updateTags', { tags }), id);
    await expectChanged(await change('markDamage'), id);
    await expectChanged(await change('clearDamage'), id);
    await expectChanged(
      await change('movePhoto', { shipmentId: other.id }),
      other.id,
      id,
    );
    await expectChanged(await upload('Seal', {}, { id: photo.id }), other.id);
    await expectChanged(await change('deletePhoto'), other.id);
  });

  test("a retake keeps the old photo's place, and a colleague's tag and mark stay theirs", async () => {
    const first = await upload('Seal', {}, { takenAt: '2026-03-01T10:00:00Z' });
    const [tag] = edits({ 'Seal number': 'SL1111' });
    await admin.call('updateTags', { id: first.id, tags: [tag] });
    await admin.call('markDamage', { id: first.id, note: 'Cut' });
    const last = await upload('Seal', { 'Seal number': 'SL2222' });
    const earliest = await upload(
      'Seal',
      {},
      { placeAt: '2026-03-01T16:00:00+07:00' },
    );
    const { revision, updatedAt, ...before } = await shipment();

    const second = await upload('Seal', {}, { replaces: first.id });
    const third = await upload('Seal', {}, { replaces: second.id });
    expect(third).toMatchObject({
      tags: [tag],
      damage: { note: 'Cut' },
      notReplaced: null,
      changed: { deleted: [{ kind: 'photo', id: second.id }] },
    });
    expect(await shipment()).toMatchObject({
      ...before,
      coverPhotoIds: [earliest.id, third.id, last.id],
    });
    const was = { shipmentId: id, stepId: first.stepId };
    expect(
      await conflictsOf(operator.call('deletePhoto', { id: third.id, was })),
    ).toEqual([
      ['damage', 'Cut', 'Demo Admin'],
      [tag.tagItemId, 'SL1111', 'Demo Admin'],
    ]);
  });

  test('a retake that cannot swap is added beside the old photo, and told why each time', async () => {
    const frozen = await complete();
    const moved = await upload('Loading');
    const forbidden = await upload('Seal', {}, {}, admin);
    const gone = await upload('Seal');
    await operator.call('deletePhoto', { id: gone.id });

    for (const [notReplaced, old] of Object.entries({
      gone,
      moved,
      forbidden,
      frozen,
    })) {
      if (old === frozen) await operator.call('submitShipment', { id });
      const retake = { id: randomUUID(), replaces: old.id };
      const added = { notReplaced, replaces: null, inPlaceOf: null, tags: [] };
      expect([
        await upload('Seal', {}, retake),
        await upload('Seal', {}, retake),
      ]).toMatchObject([added, added]);
    }
    expect((await shipment()).photoCount).toBe(8);
  });

  test("work that an admin sends for a colleague is the colleague's, and is done once", async () => {
    const forOperator = { onBehalfOf: operator.id };
    expect(
      await admin.call('createShipment', { reference: 'R2' }, forOperator),
    ).toMatchObject({ createdBy: operator.id, creationSentBy: admin.id });
    expect(
      await codeOf(
        operator.call('updateShipment', { id }, { onBehalfOf: admin.id }),
      ),
    ).toBe('forbidden');
    expect((await admin.call('listChanges', {}, forOperator)).me.id).toBe(
      admin.id,
    );

    const once = { ...forOperator, idempotencyKey: randomUUID() };
    await complete();
    expect(await operator.call('submitShipment', { id }, once)).toMatchObject({
      submissionSentBy: null,
    });
    await admin.call('reopenShipment', { id });
    await admin.call('submitShipment', { id }, once);
    expect((await shipment()).status).toBe('draft');

    expect(
      await admin.call('submitShipment', { id }, forOperator),
    ).toMatchObject({ submittedBy: operator.id, submissionSentBy: admin.id });
    expect(await admin.call('reopenShipment', { id })).toMatchObject({
      submissionSentBy: null,
    });
  });

  test("a second admin's Save replaces nothing of a step or template unseen", async () => {
    await admin.call('updateUser', { id: operator.id, role: 'admin' });
    const [{ id: stepId, name, items }] = steps;
    const adding = label => [...items, { kind: 'text', label }];
    const save = (by, fields, was) =>
      by.call('updateStep', { id: stepId, ...fields, was });
    const theirs = await save(operator, { items: adding('Side') }, { items });
    await save(
      admin,
      { name: 'Doors', hint: 'Both' },
      { name, hint: null, items },
    );

    for (const label of ['Colour', 'Side']) {
      const [[field, stored, byName], ...others] = await conflictsOf(
        save(
          admin,
          { minPhotos: 2, items: adding(label) },
          { minPhotos: 0, items },
        ),
      );
      expect([field, JSON.parse(stored), byName, others]).toEqual([
        'items',
        theirs.items,
        'Demo Operator',
        [],
      ]);
    }
    const asKnown = theirs.items.map(({ id, label }) => ({
      id,
      label,
      colour: 'red',
    }));
    expect(await save(admin, { items }, { items: asKnown })).toMatchObject({
      name: 'Doors',
      minPhotos: 0,
      items,
    });

    const was = await admin.call('createTemplate', {
      name: 'Report',
      header: '',
      photosPerRow: 2,
      columns: [items[0].id],
    });
    const edit = (by, fields) =>
      by.call('updateTemplate', { id: was.id, ...fields, was });
    await edit(operator, { photosPerRow: 3 });
    await edit(admin, { name: 'Loading', photosPerRow: 3 });
    expect(
      await conflictsOf(edit(admin, { name: 'Doors', photosPerRow: 4 })),
    ).toEqual([
      ['name', 'Loading', 'Demo Admin'],
      ['photosPerRow', '3', 'Demo Operator'],
    ]);
  });

  test('Submit waits for every photo and required tag, and a repeat cannot undo a reopen', async () => {
    expect(
      (await refusalOf(operator.call('submitShipment', { id }))).missing,
    ).toHaveLength(2);
    const seal = await complete();
    expect(
      await codeOf(
        operator.call('submitShipment', { id, photoIds: [randomUUID()] }),
      ),
    ).toBe('photos_due');

    const submit = () =>
      operator.call(
        'submitShipment',
        { id, photoIds: [seal.id] },
        { idempotencyKey: id },
      );
    expect((await submit()).status).toBe('submitted');
    await admin.call('reopenShipment', { id });
    await submit();
    expect((await shipment()).status).toBe('draft');
  });

  test('a submitted shipment keeps its steps and takes only new photos; a closed one takes nothing', async () => {
    const seal = await complete();
    const { stepSnapshotId } = await operator.call('submitShipment', { id });
    await admin.call('updateStep', { id: seal.stepId, name: 'Bolt' });
    expect(
      (await viewer.call('getStepSnapshot', { id: stepSnapshotId })).steps,
    ).toEqual(steps);
    expect(await codeOf(operator.call('deletePhoto', { id: seal.id }))).toBe(
      'shipment_submitted',
    );
    expect((await upload('Seal')).addedAfterSubmission).toBe(true);

    await admin.call('closeShipment', { id });
    expect(await codeOf(upload('Seal'))).toBe('shipment_closed');
    expect(await codeOf(admin.call('deleteShipment', { id }))).toBe(
      'shipment_closed',
    );
  });

  test('an admin edits the master, and an item that holds values is archived, not changed', async () => {
    const { stepId } = await upload('Seal', { 'Seal number': 'SL1234' });
    const [item] = steps.find(step => step.id === stepId).items;
    expect(
      await codeOf(
        admin.call('updateStep', {
          id: stepId,
          items: [{ ...item, kind: 'text' }],
        }),
      ),
    ).toBe('item_in_use');
    expect(
      await admin.call('updateStep', { id: stepId, items: [] }),
    ).toMatchObject({ items: [], archivedItems: [{ id: item.id }] });

    await admin.call('createStep', { name: 'Weighing' });
    await admin.call('deleteStep', { id: stepId });
    const stepIds = (await idsOf(viewer.call('listSteps', {}))).reverse();
    const { items } = await admin.call('orderSteps', { stepIds });
    expect(items.map(step => step.name)).toEqual([
      'Weighing',
      'Paperwork',
      'Loading',
      'Empty container',
      'Container doors',
    ]);
  });

  test('a new role holds at once, and the last admin stays', async () => {
    await admin.call('updateUser', { id: operator.id, role: 'viewer' });
    expect(await codeOf(upload('Seal'))).toBe('forbidden');
    await admin.call('removeUser', { id: viewer.id });
    expect(await codeOf(shipment())).toBe('not_signed_in');
    expect(
      await codeOf(admin.call('updateUser', { id: admin.id, role: 'viewer' })),
    ).toBe('last_admin');
    const invited = { email: `colleague@${id}.test`, role: 'operator' };
    await admin.call('inviteUser', invited);
    expect((await admin.call('listInvitations', {})).items).toMatchObject([
      invited,
    ]);
  });

  test("the feed brings a colleague's changes and deletions", async () => {
    const { nextCursor: cursor } = await viewer.call('listChanges', {
      cursor: 'now',
    });
    const [kept, dropped] = [await upload('Loading'), await upload('Loading')];
    await operator.call('deletePhoto', { id: dropped.id });
    await vi.waitFor(
      async () =>
        expect(await viewer.call('listChanges', { cursor })).toMatchObject({
          shipments: [{ id, photoCount: 1 }],
          photos: [{ id: kept.id }],
          deleted: [{ kind: 'photo', id: dropped.id }],
        }),
      30_000,
    );
  });

  test('AI fill names the container, and a report can be generated', async () => {
    const doors = await photograph(drawDoors({ containerNo: 'CSQU3054383' }));
    const photo = await upload(
      'Container doors',
      {},
      { image: new Blob([doors]) },
    );
    expect(
      await operator.call('readStoredPhoto', { id: photo.id }),
    ).toMatchObject({ containerNo: 'CSQU3054383', bookingNo: null });

    const template = {
      name: 'Loading',
      header: '',
      photosPerRow: 2,
      columns: [itemIdOf(steps, 'Packages')],
    };
    const withTitle = { ...template, columns: [itemIdOf(steps, 'Count')] };
    expect(await codeOf(admin.call('createTemplate', withTitle))).toBe(
      'invalid',
    );
    const { id: templateId } = await admin.call('createTemplate', template);
    const report = await operator.call('generateReport', {
      templateId,
      shipmentId: id,
    });
    expect(report).toMatchObject({
      templateName: 'Loading',
      shipmentReference: 'R1',
      generatedBy: operator.id,
      lostPhoto: false,
    });
    expect(
      (await viewer.call('listReports', { shipmentId: id })).items,
    ).toEqual([report]);

    await operator.call('deletePhoto', { id: photo.id });
    expect(await viewer.call('getReport', { id: report.id })).toEqual({
      ...report,
      lostPhoto: true,
      outdated: true,
    });
  });
});
