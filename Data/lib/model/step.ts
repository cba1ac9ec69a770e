import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import {
  SENT_SETTINGS,
  settingErrors,
  settingsOf,
  withEverySetting,
} from '../tag-kinds/settings';
import {
  isKnownKind,
  TAG_KINDS,
  type TagKind,
  type TagSettings,
} from '../tag-kinds/table';
import {
  allDiffer,
  countSchema,
  idSchema,
  lineSchema,
  optionalLineSchema,
  WAS_NOT_AN_OBJECT,
} from './fields';

export type { TagKind };

const NO_KIND: Words = () =>
  i18n.t('Kind must be one of {codes}', { codes: TAG_KINDS.join(', ') });
const tagKindSchema = openEnum(TAG_KINDS, NO_KIND);

const knownOfItemSchema = z.object({
  id: idSchema,
  kind: tagKindSchema,
  label: z.string(),
  required: z.boolean(),
  order: z.int(),
});
export type TagItem = z.infer<typeof knownOfItemSchema> & TagSettings;

/** It keeps the settings that this version does not know, so that saving the step does not erase them. */
const tagItemSchema: z.ZodType<TagItem> = knownOfItemSchema
  .loose()
  .meta({ id: 'TagItem' });

export const stepSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    masterId: idSchema,
    name: z.string(),
    /** Tells the operator what to photograph. It may be empty. */
    hint: z.string(),
    /** The photos that Submit asks of this step. With 0, only a required tag calls for one. */
    minPhotos: z.int(),
    order: z.int(),
    items: z.array(tagItemSchema),
    /** Deleted from the master, and kept so that what was recorded under them stays readable. */
    archived: z.boolean(),
    archivedItems: z.array(tagItemSchema),
  })
  .meta({ id: 'Step' });
export type Step = z.infer<typeof stepSchema>;

/** The steps as they stood when a shipment was submitted. It never changes, and shipments share it. */
export const stepSnapshotSchema = z
  .object({ id: idSchema, steps: z.array(stepSchema) })
  .meta({ id: 'StepSnapshot' });
export type StepSnapshot = z.infer<typeof stepSnapshotSchema>;

const itemFields = {
  id: idSchema.optional(),
  kind: tagKindSchema,
  label: lineSchema(
    () => i18n.t({ id: 'Label [the name of a tag]', message: 'Label' }),
    80,
  ),
  required: z
    .boolean({ error: () => i18n.t('Required must be true or false') })
    .default(false),
  ...SENT_SETTINGS,
};

export const tagItemFieldsSchema = z
  .object({
    ...itemFields,
    kind: tagKindSchema.refine(isKnownKind, { error: NO_KIND }),
  })
  .overwrite(item => ({
    ...item,
    required: item.required && item.kind !== 'title',
  }));

function itemListSchema<Item extends z.ZodType<{ id?: string }>>(
  item: Item,
): z.ZodArray<Item> {
  return z
    .array(item, { error: () => i18n.t('Items must be a list') })
    .max(LIMITS.itemsPerStep, {
      error: () =>
        i18n.t('A step may have at most {most} items', {
          most: LIMITS.itemsPerStep,
        }),
    })
    .refine(items => allDiffer(items.flatMap(({ id }) => id ?? [])), {
      error: () => i18n.t('An item is listed twice'),
    });
}

/** For an editor, which sends the whole list: kinds and settings that it does not know go back as they came. */
export const editedItemsSchema = itemListSchema(
  z
    .looseObject(itemFields)
    .superRefine((item, context) => {
      const errors = settingErrors({ kind: item.kind, ...settingsOf(item) });
      for (const [name, message] of errors)
        context.addIssue({ code: 'custom', path: [name], message });
    })
    .overwrite(withEverySetting),
);

export const stepFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Step name'), 80),
  hint: optionalLineSchema(() => i18n.t('Hint'), 200).optional(),
  minPhotos: countSchema(
    () => i18n.t('Minimum photos'),
    LIMITS.minPhotosPerStep,
    0,
  ).optional(),
  items: itemListSchema(tagItemFieldsSchema),
});
export type StepFields = z.infer<typeof stepFieldsSchema>;

const seenItemSchema = knownOfItemSchema
  .omit({ order: true })
  .partial()
  .required({ id: true })
  .extend(SENT_SETTINGS);

/** A step as a sender saw it. It is only compared, so it need not be valid. */
export const seenStepSchema = z
  .object(
    {
      name: z.string().nullable(),
      hint: z.string().nullable(),
      minPhotos: z.int(),
      items: z.array(seenItemSchema),
    },
    WAS_NOT_AN_OBJECT,
  )
  .partial();
