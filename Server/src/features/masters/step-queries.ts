import { randomUUID } from 'node:crypto';

import {
  type ExpressionBuilder,
  expressionBuilder,
  type Insertable,
  type RawBuilder,
  sql,
  type Updateable,
} from 'kysely';

import {
  i18n,
  type PhotoTag,
  ProblemError,
  settingsOf,
  type Step,
  type StepFields,
  type TagItem,
} from '@stowshot/data';

import { anyOf, NEXT_REVISION, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Authors, OrgTables } from '../../db/tables';

/** An item's settings are stored in one column, and become fields of its own. */
function itemsOf(
  eb: ExpressionBuilder<OrgTables, 'steps'>,
  archived: boolean,
): RawBuilder<TagItem[]> {
  const items = eb
    .selectFrom('tagItems as item')
    .select([
      'item.id',
      'kind',
      'label',
      'required',
      'item.position as order',
      'settings',
    ])
    .whereRef('item.stepId', '=', 'steps.id')
    .where('item.archived', '=', archived)
    .orderBy('item.position')
    .orderBy('item.id');
  return sql`(select coalesce(json_agg((to_jsonb(item) - 'settings') || item.settings), '[]') from ${items} as item)`;
}

function selectSteps(db: OrgDatabase) {
  return db
    .selectFrom('steps')
    .select(eb => [
      'id',
      'orgId',
      'masterId',
      'name',
      'hint',
      'minPhotos',
      'position as order',
      'archived',
      itemsOf(eb, false).as('items'),
      itemsOf(eb, true).as('archivedItems'),
    ])
    .orderBy('position')
    .orderBy('id');
}

/** Within the limits this is half a million items, so it is only for a caller who asks for them all. */
export function allSteps(db: OrgDatabase): Promise<Step[]> {
  return selectSteps(db).execute();
}

/** Steps, by their own ids or by those of their items. */
interface Mentions {
  stepIds?: readonly string[];
  itemIds?: readonly string[];
}

/** The steps that photos are in, and those that their tags came from. */
export function mentionsIn(
  photos: readonly {
    stepId: string;
    tags: readonly Pick<PhotoTag, 'tagItemId'>[];
  }[],
): Required<Mentions> {
  const tags = photos.flatMap(photo => photo.tags);
  return {
    stepIds: [...new Set(photos.map(photo => photo.stepId))],
    itemIds: [...new Set(tags.map(tag => tag.tagItemId))],
  };
}

/** As one list, since PostgreSQL answers "this, or one of those" by reading every step. */
function anyMentioned({
  stepIds = [],
  itemIds = [],
}: Mentions): RawBuilder<string> {
  const ofItems = expressionBuilder<OrgTables>()
    .selectFrom('tagItems')
    .select('stepId')
    .where('tagItems.id', '=', anyOf(itemIds));
  return sql`any(${stepIds}::uuid[] || array${ofItems})`;
}

export function mentionedSteps(
  db: OrgDatabase,
  mentions: Mentions,
): Promise<Step[]> {
  return selectSteps(db).where('id', '=', anyMentioned(mentions)).execute();
}

/** Every step of these masters, and of those that the mentioned steps are in. Archived ones are included. */
export function stepsOfMasters(
  db: OrgDatabase,
  masterIds: readonly string[],
  mentions: Mentions = {},
): Promise<Step[]> {
  const others = expressionBuilder<OrgTables>()
    .selectFrom('steps as mentioned')
    .select('mentioned.masterId')
    .where('mentioned.id', '=', anyMentioned(mentions));
  const anyMaster = sql<string>`any(${masterIds}::uuid[] || array${others})`;
  return selectSteps(db).where('masterId', '=', anyMaster).execute();
}

/** Grows with every change to any step or item. */
export async function revisionOfSteps(db: OrgDatabase): Promise<string | null> {
  const { total } = await db
    .selectFrom('steps')
    .select(eb => eb.fn.sum<string | null>('revision').as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export function findSteps(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Step[]> {
  return selectSteps(db).where('id', '=', anyOf(ids)).execute();
}

export function requireStep(db: OrgDatabase, id: string): Promise<Step> {
  return selectSteps(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** The mentioned steps, whose items cannot change until the transaction ends. */
export async function holdSteps(
  db: OrgDatabase,
  mentions: Mentions,
): Promise<Step[]> {
  const held = await db
    .selectFrom('steps')
    .select('id')
    .where('id', '=', anyMentioned(mentions))
    .forKeyShare()
    .execute();
  return findSteps(
    db,
    held.map(({ id }) => id),
  );
}

/** Waits for whoever holds the step. An archived one counts as missing. */
export function lockStep(
  db: OrgDatabase,
  id: string,
): Promise<{ authors: Authors }> {
  return db
    .selectFrom('steps')
    .select('authors')
    .where('id', '=', id)
    .where('archived', '=', false)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function insertStep(
  db: OrgDatabase,
  step: Insertable<OrgTables['steps']>,
): Promise<void> {
  await db.insertInto('steps').values(step).execute();
}

export async function saveStep(
  db: OrgDatabase,
  id: string,
  changes: Updateable<OrgTables['steps']>,
): Promise<void> {
  await db
    .updateTable('steps')
    .set({ ...changes, revision: NEXT_REVISION })
    .where('id', '=', id)
    .execute();
}

/** Items left out are archived, never erased: a phone without signal may hold values for them. */
export async function replaceItems(
  db: OrgDatabase,
  stepId: string,
  items: StepFields['items'],
): Promise<void> {
  await db
    .updateTable('tagItems')
    .set({ archived: true })
    .where('stepId', '=', stepId)
    .execute();
  if (items.length === 0) return;

  const saved = await db
    .insertInto('tagItems')
    .values(
      items.map(({ id = randomUUID(), ...item }, position) => ({
        id,
        kind: item.kind,
        label: item.label,
        required: item.required,
        settings: settingsOf(item),
        stepId,
        position,
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet(eb => ({
          kind: eb.ref('excluded.kind'),
          label: eb.ref('excluded.label'),
          formerLabels: eb.fn<string[]>('array_remove', [
            eb.fn('array_append', ['tagItems.formerLabels', 'tagItems.label']),
            'excluded.label',
          ]),
          required: eb.ref('excluded.required'),
          settings: eb.ref('excluded.settings'),
          position: eb.ref('excluded.position'),
          archived: false,
        }))
        .where('tagItems.stepId', '=', stepId),
    )
    .returning('id')
    .execute();
  if (saved.length < items.length) {
    throw new ProblemError('id_taken', {
      detail: i18n.t('One of these items belongs to another step'),
    });
  }
}

/** The labels that these steps' renamed items have had, by item id. */
export async function formerLabels(
  db: OrgDatabase,
  steps: readonly Pick<Step, 'id'>[],
): Promise<Record<string, string[]>> {
  const renamed = await db
    .selectFrom('tagItems')
    .select(['id', 'formerLabels'])
    .where('stepId', '=', anyOf(steps.map(({ id }) => id)))
    .where(eb => eb(eb.fn('cardinality', ['formerLabels']), '>', 0))
    .execute();
  return Object.fromEntries(renamed.map(item => [item.id, item.formerLabels]));
}

/** Those of these items for which some photo has a value. */
export async function holdingValues(
  db: OrgDatabase,
  items: readonly TagItem[],
): Promise<TagItem[]> {
  if (items.length === 0) return [];
  const held = await db
    .selectFrom('photoTags')
    .select('tagItemId')
    .distinct()
    .where('tagItemId', '=', anyOf(items.map(({ id }) => id)))
    .execute();
  return items.filter(({ id }) => held.some(tag => tag.tagItemId === id));
}
