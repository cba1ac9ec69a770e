import { randomUUID } from 'node:crypto';

import {
  boundRefusal,
  currentSteps,
  everyItemOf,
  fieldProblem,
  i18n,
  itemsChangingKind,
  kindChangeRefusal,
  LIMITS,
  newBounds,
  type ParsedInput,
  type Photo,
  ProblemError,
  refuseIf,
  settingErrors,
  settledItem,
  type Step,
  type StepFields,
  type TagItem,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import { lockOrganisation } from '../organisations/queries';
import { signEdit } from '../users/authors';
import { requireMaster } from './queries';
import {
  allSteps,
  findSteps,
  holdingValues,
  holdSteps,
  insertStep,
  lockStep,
  mentionsIn,
  replaceItems,
  requireStep,
  saveStep,
  stepsOfMasters,
} from './step-queries';

/** The steps that a draft of this master goes through, in order. */
export async function stepsInUse(
  db: OrgDatabase,
  masterId: string,
): Promise<Step[]> {
  return currentSteps(await stepsOfMasters(db, [masterId]), masterId);
}

export async function listSteps(
  db: OrgDatabase,
  { masterId, include }: ParsedInput<'listSteps'>,
): Promise<Step[]> {
  // A customer's viewer may reach no master at all.
  if (include === 'all' && !masterId) return allSteps(db);
  const { id } = await requireMaster(db, masterId);
  if (include === 'all') return allSteps(db);
  const steps = await stepsOfMasters(db, [id]);
  return include ? steps : currentSteps(steps, id);
}

/** Settings are judged together only here, where those that the sender left out are known. */
function withSettings(
  sent: StepFields['items'],
  stored: readonly TagItem[] = [],
): StepFields['items'] {
  return sent.map((fields, index) => {
    const item = settledItem(fields, stored);
    const [fault] = settingErrors(item);
    if (fault) throw fieldProblem(`items.${index}.${fault[0]}`, fault[1]);
    return item;
  });
}

/** The step that has just been written. A refusal rolls that back. */
async function checkedStep(
  db: OrgDatabase,
  id: string,
  before?: Step,
): Promise<Step> {
  const step = await requireStep(db, id);
  const bounds = newBounds(step, before);
  if (bounds.length > 0)
    refuseIf(
      boundRefusal(bounds, [step, ...(await stepsInUse(db, step.masterId))]),
    );
  return step;
}

export async function createStep(
  db: OrgDatabase,
  { id = randomUUID(), items, ...fields }: ParsedInput<'createStep'>,
): Promise<Step> {
  await lockOrganisation(db);
  const [stored] = await findSteps(db, [id]);
  if (stored?.archived) throw new ProblemError('already_deleted');
  if (stored) return stored;

  const { id: masterId } = await requireMaster(db, fields.masterId);
  const earlier = await stepsInUse(db, masterId);
  if (earlier.length >= LIMITS.stepsPerMaster) {
    throw new ProblemError('limit_reached', {
      detail: i18n.t('A master may have at most {most} steps', {
        most: LIMITS.stepsPerMaster,
      }),
    });
  }
  const position = (earlier.at(-1)?.order ?? -1) + 1;
  await insertStep(db, { ...fields, id, masterId, position });
  await replaceItems(db, id, withSettings(items));
  return checkedStep(db, id);
}

export async function updateStep(
  context: Context<'updateStep'>,
): Promise<Step> {
  const { db, input } = context;
  const { id, was, items, ...fields } = input;
  const before = {
    ...(await lockStep(db, id)),
    ...(await requireStep(db, id)),
  };
  const authors = await signEdit(context, before, input);
  if (items) {
    const changing = itemsChangingKind(before, items);
    refuseIf(kindChangeRefusal(await holdingValues(db, changing)));
    await replaceItems(db, id, withSettings(items, everyItemOf(before)));
    // A job, since an upload locks its shipment and then the step: locking drafts here could deadlock.
    await addJob(db, 'judgeDrafts', { orgId: before.orgId, stepId: id });
  }
  // Written even when only the items changed: the change feed follows this row.
  await saveStep(db, id, { ...fields, authors });
  return checkedStep(db, id, before);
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
  const named = await findSteps(db, stepIds);
  if (named.length < stepIds.length) throw new ProblemError('not_found');

  const { id: masterId } = await requireMaster(db, named[0]?.masterId);
  const current = await stepsInUse(db, masterId);
  if (
    current.length !== named.length ||
    !current.every(step => stepIds.includes(step.id))
  ) {
    throw fieldProblem(
      'stepIds',
      i18n.t(
        'The order must name every step of the master. Someone may have just added or deleted one.',
      ),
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

/**
 * The steps whose items a photo may hold, kept from changing. Its own may be of any master, since a
 * colleague can give the shipment another while the photo waits on a phone.
 */
export async function holdStepsFor(
  db: OrgDatabase,
  photo: Pick<Photo, 'stepId' | 'tags'>,
): Promise<Step[]> {
  const steps = await holdSteps(db, mentionsIn([photo]));
  if (steps.some(step => step.id === photo.stepId)) return steps;
  throw new ProblemError('not_found', {
    detail: i18n.t('There is no such step'),
  });
}
