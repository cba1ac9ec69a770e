import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { ProblemError } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { createOrganisation } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const visitor = apiClient(server.url);

// Every value, note, label and name is a word of its own, so a PDF's words tell exactly which state it shows.
let words = 1000;
const newWord = () => `ZQ${++words}`;
const wordsIn = value => new Set(JSON.stringify(value).match(/ZQ\d{4}/g));

/** A master, two of its drafts, and a link to the first. */
async function setScene(layout) {
  const { id: masterId } = await admin.call('createMaster', {
    name: newWord(),
  });
  const addStep = () =>
    admin.call('createStep', {
      masterId,
      name: newWord(),
      items: [{ kind: 'text', label: newWord() }],
    });
  const steps = [await addStep(), await addStep()];
  const template = await admin.call('createTemplate', {
    name: 'For the customer',
    header: newWord(),
    layout,
    columns: steps.map(({ items }) => items[0].id),
    photosPerRow: 2,
  });
  const { id } = await org.draft({ masterId });
  const other = await org.draft({ masterId });
  const { token } = await operator.call('createLink', {
    shipmentId: id,
    templateId: template.id,
  });
  return { id, other, steps, addStep, template, token };
}

const tagFor = step => [{ tagItemId: step.items[0].id, value: newWord() }];
const shoot = (id, step, fields = {}) =>
  org.upload(
    { id },
    { stepId: step.id, tags: JSON.stringify(tagFor(step)), ...fields },
  );

/** Each is given the scene, and one of its photos and steps. */
const ACTS = {
  shoot: ({ id, step }) => shoot(id, step),
  retake: ({ id, photo, steps }) =>
    shoot(
      id,
      steps.find(step => step.id === photo.stepId),
      { replaces: photo.id },
    ),
  retag: ({ photo }) =>
    operator.call('updateTags', {
      id: photo.id,
      tags: [{ tagItemId: photo.tags[0].tagItemId, value: newWord() }],
    }),
  damage: ({ photo }) =>
    operator.call('markDamage', { id: photo.id, note: newWord() }),
  moveWithin: ({ photo, step }) =>
    operator.call('movePhoto', { id: photo.id, stepId: step.id }),
  moveOut: ({ photo, other }) =>
    operator.call('movePhoto', { id: photo.id, shipmentId: other.id }),
  moveIn: async ({ id, other, step }) =>
    operator.call('movePhoto', {
      id: (await shoot(other.id, step)).id,
      shipmentId: id,
    }),
  delete: ({ photo }) => operator.call('deletePhoto', { id: photo.id }),
  reseal: ({ id }) =>
    operator.call('updateShipment', { id, sealNo: newWord() }),
  submitOrReopen: ({ id, status }) =>
    admin.call(status === 'draft' ? 'submitShipment' : 'reopenShipment', {
      id,
    }),
  async shootLate({ id, status, step }) {
    if (status === 'draft') await operator.call('submitShipment', { id });
    await ACTS.damage({ photo: await shoot(id, step) });
  },
  renameStep: ({ step }) =>
    admin.call('updateStep', { id: step.id, name: newWord() }),
  relabel: ({ step }) =>
    admin.call('updateStep', {
      id: step.id,
      items: [{ ...step.items[0], label: newWord() }],
    }),
  addStep: ({ addStep }) => addStep(),
  deleteStep: ({ step }) => admin.call('deleteStep', { id: step.id }),
  renameOperator: () => operator.call('updateMe', { displayName: newWord() }),
  renameOrganisation: () =>
    admin.call('updateOrganisation', { name: newWord() }),
  editTemplate: ({ template }) =>
    admin.call('updateTemplate', { id: template.id, header: newWord() }),
  generate: ({ id, template }) =>
    admin.call('generateReport', { shipmentId: id, templateId: template.id }),
};

/** The rules refuse some acts, such as an edit of a submitted shipment. */
function ignoreRefusal(error) {
  if (!(error instanceof ProblemError) || error.problem.status >= 500)
    throw error;
}

async function expectAgreement({ token, template }) {
  const shared = await visitor('getShared', { token });
  const { organisation, shipment, steps, photos, report } = shared;
  const response = await fetch(server.url + report.pdfUrl);
  const { text } = await readPdf(await response.arrayBuffer());
  const { displayName } = await operator.call('getMe', {});
  const { masterId, stepSnapshotId } = await admin.call('getShipment', {
    id: shipment.id,
  });
  const master = stepSnapshotId
    ? await admin.call('getStepSnapshot', { id: stepSnapshotId })
    : await admin.call('listSteps', { masterId });
  const { rows: deleted } = await server.pool.query(
    'select label from tag_items join steps on steps.id = step_id where steps.archived',
  );

  const photographed = steps.filter(step =>
    photos.some(({ stepId }) => stepId === step.id),
  );
  const due = wordsIn([
    organisation.name,
    shipment,
    photographed,
    photos.map(({ tags, damage }) => [tags, damage]),
    displayName,
    template.header,
  ]);
  // The steps and labels under which nothing was recorded may be printed too.
  const allowed = wordsIn([[...due], master, deleted]);
  const printed = wordsIn(text);
  expect([...due].filter(word => !printed.has(word))).toEqual([]);
  expect([...printed].filter(word => !allowed.has(word))).toEqual([]);
  expect(text.includes('Draft')).toBe(shipment.status === 'draft');
  return shared;
}

test(
  "whatever is done to a shipment and its master, its link's PDF agrees with it",
  { timeout: 600_000 },
  async () => {
    const act = fc.tuple(
      fc.constantFrom(...Object.keys(ACTS)),
      fc.nat(11),
      fc.nat(1),
    );
    const property = fc.asyncProperty(
      fc.constantFrom('columns', 'checklist'),
      fc.array(act, { minLength: 12, maxLength: 20 }),
      async (layout, acts) => {
        const scene = await setScene(layout);
        for (const step of scene.steps) await shoot(scene.id, step);
        let shared = await expectAgreement(scene);
        for (const [name, whichPhoto, whichStep] of acts) {
          const photo = shared.photos[whichPhoto % shared.photos.length];
          const { status } = shared.shipment;
          const step = scene.steps[whichStep];
          await ACTS[photo ? name : 'shoot']({
            ...scene,
            photo,
            step,
            status,
          }).catch(ignoreRefusal);
          shared = await expectAgreement(scene);
        }
      },
    );
    await fc.assert(property, {
      numRuns: 5,
      unbiased: true,
      endOnFailure: true,
    });
  },
);
