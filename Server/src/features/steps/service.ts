import { randomUUID } from 'node:crypto';

import {
  currentSteps,
  LIMITS,
  type ParsedInput,
  type Photo,
  ProblemError,
  type Shipment,
  type Step,
  type StepFields,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { fieldProblem } from '../../field-problem';
import { lockOrganisation } from '../organisations/queries';
import {
  allSteps,
  holdSteps,
  insertStep,
  lockStep,
  replaceItems,
  requireMasterId,
  requireStep,
  saveStep,
} from './queries';

export async function createStep(
  db: OrgDatabase,
  { id = randomUUID(), name, items, ...input }: ParsedInput<'createStep'>,
): Promise<Step> {
  await lockOrganisation(db);
  const steps = await allSteps(db);
  const stored = steps.find(step => step.id === id);
  if (stored?.archived) throw new ProblemError('already_deleted');
  if (stored) return stored;

  const masterId = await requireMasterId(db, input.masterId);
  const earlier = currentSteps(steps, masterId);
  if (earlier.length >= LIMITS.stepsPerMaster) {
    throw new ProblemError('limit_reached', {
      detail: `A master may have at most ${LIMITS.stepsPerMaster} steps`,
    });
  }
  const position = (earlier.at(-1)?.order ?? -1) + 1;
  await insertStep(db, { id, masterId, name, position });
  await replaceItems(db, id, items);
  return requireStep(db, id);
}

export async function createMaster(
  db: OrgDatabase,
  master: { name: string; steps: StepFields[] },
): Promise<void> {
  const masterId = randomUUID();
  await db
    .insertInto('masters')
    .values({ id: masterId, name: master.name })
    .execute();
  for (const [position, { name, items }] of master.steps.entries()) {
    const id = randomUUID();
    await insertStep(db, { id, masterId, name, position });
    await replaceItems(db, id, items);
  }
}

export async function updateStep(
  db: OrgDatabase,
  { id, name, items }: ParsedInput<'updateStep'>,
): Promise<Step> {
  const before = await lockStep(db, id);
  if (items) await replaceItems(db, id, items);
  // Written even when only the items changed: the change feed follows this row.
  await saveStep(db, id, { name: name ?? before.name });
  return requireStep(db, id);
}

export async function archiveStep(db: OrgDatabase, id: string): Promise<void> {
  await lockStep(db, id);
  await saveStep(db, id, { archived: true });
}

export async function orderSteps(
  db: OrgDatabase,
  stepIds: readonly string[],
): Promise<Step[]> {
  await lockOrganisation(db);
  const steps = await allSteps(db);
  const named = steps.filter(step => stepIds.includes(step.id));
  if (named.length < stepIds.length) throw new ProblemError('not_found');

  const masterId = await requireMasterId(db, named[0]?.masterId);
  const current = currentSteps(steps, masterId);
  if (
    current.length !== named.length ||
    !current.every(step => named.includes(step))
  ) {
    throw fieldProblem(
      'stepIds',
      'The order must name every step of the master. Someone may have just added or deleted one.',
    );
  }

  const ordered = current.map(step => ({
    ...step,
    order: stepIds.indexOf(step.id),
  }));
  for (const { id, order } of ordered)
    await saveStep(db, id, { position: order });
  return currentSteps(ordered, masterId);
}

/** The steps whose items a photo may hold, kept from changing. Its own must be of the shipment's master. */
export async function holdStepsFor(
  db: OrgDatabase,
  { masterId }: Shipment,
  { stepId, tags }: Pick<Photo, 'stepId' | 'tags'>,
): Promise<Step[]> {
  const itemIds = tags.map(tag => tag.tagItemId);
  const steps = await holdSteps(db, stepId, itemIds);
  if (steps.some(step => step.id === stepId && step.masterId === masterId))
    return steps;
  throw new ProblemError('not_found', {
    detail: 'This shipment has no such step',
  });
}
