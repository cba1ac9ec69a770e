import { type ReactElement, useMemo, useState } from 'react';
import { type FieldError, useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import {
  editedItemsSchema,
  i18n,
  isNameFree,
  newTwins,
  type Step,
  type StepFields,
  stepFieldsSchema,
  withEverySetting,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend, useMasterSteps } from '@app/data';
import {
  CrossingSheet,
  type FieldWording,
} from '@app/features/settings/components/CrossingSheet';
import { PreviewEditor } from '@app/features/settings/components/PreviewEditor';
import { useRecordForm } from '@app/features/settings/hooks/useRecordForm';
import type { FormItem } from '@app/features/tagKinds/kind';
import { partsOf } from '@app/features/tagKinds/table';

import { FormPreview } from './FormPreview';
import type { ItemErrors } from './ItemFields';
import { ItemList } from './ItemList';

const fieldsSchema = stepFieldsSchema.extend({
  minPhotos: z
    .string()
    .transform(Number)
    .pipe(stepFieldsSchema.shape.minPhotos.unwrap()),
  items: editedItemsSchema,
});

/** Operators go by names alone, so the editor refuses namesakes that the API would take. */
function schemaOf(
  stored: Pick<Step, 'id'> & Partial<Step>,
  masterSteps: readonly Step[],
): typeof fieldsSchema {
  const { name, items } = fieldsSchema.shape;
  return fieldsSchema.extend({
    name: name.refine(typed => isNameFree(typed, stored, masterSteps), {
      error: () => i18n.t('Another step of this master has this name'),
    }),
    items: items.superRefine((edited, context) => {
      for (const index of newTwins(edited, stored.items ?? []))
        context.addIssue({
          code: 'custom',
          path: [index, 'label'],
          message: i18n.t(
            'Another tag has this label. Change it, or put the two under different titles.',
          ),
        });
    }),
  });
}

function describeItem(item: FormItem): string {
  const { name, describeSettings } = partsOf(item.kind);
  const settings = describeSettings?.(item);
  const kind = settings
    ? i18n.t('{label}: {value}', { label: name(), value: settings })
    : name();
  const { label } = item;
  return item.required
    ? i18n.t(
        {
          id: '• {label} ({kind}, required) [a tag in a list]',
          message: '• {label} ({kind}, required)',
        },
        { label, kind },
      )
    : i18n.t(
        {
          id: '• {label} ({kind}) [a tag in a list]',
          message: '• {label} ({kind})',
        },
        { label, kind },
      );
}

const wording = (): FieldWording<StepFields> => ({
  name: { label: i18n.t('Step name') },
  hint: { label: i18n.t('Hint') },
  minPhotos: { label: i18n.t('Minimum photos') },
  items: {
    label: i18n.t('Tags and titles'),
    show: items => items.map(asFormItem).map(describeItem).join('\n'),
  },
});

/** The route lets an item go without an id, but the list gives one to each. A settled crossing leaves null for unset. */
function asFormItem(item: object): FormItem {
  const fields = Object.entries(item).filter(([, value]) => value !== null);
  return Object.fromEntries(fields) as FormItem;
}

/** Of a setting that is a list, the first error. */
function errorsByName(errors: object = {}): ItemErrors {
  const { id, ...messages }: ItemErrors = Object.fromEntries(
    Object.entries<FieldError | FieldError[]>({ ...errors }).map(
      ([name, error]) => [name, [error].flat().find(Boolean)?.message],
    ),
  );
  return { kind: id, ...messages };
}

interface StepFormProps {
  step: Step | undefined;
  masterId: string | undefined;
}

/** Edits a step or, given none, adds one to the master. */
export function StepForm({ step, masterId }: StepFormProps): ReactElement {
  const backend = useBackend();
  const [id] = useState(() => step?.id ?? newId());
  const masterSteps = useMasterSteps(masterId);
  const schema = useMemo(
    () => schemaOf(step ?? { id }, masterSteps),
    [step, id, masterSteps],
  );

  const { form, question } = useRecordForm({
    schema,
    defaultValues: {
      name: step?.name ?? '',
      hint: step?.hint ?? '',
      minPhotos: String(step?.minPhotos ?? 0),
      items: step?.items ?? [],
    },
    record: step,
    update: ({ was, ...edit }) =>
      backend.call('updateStep', {
        id,
        ...edit,
        was: {
          ...was,
          ...(was.items && { items: was.items.map(withEverySetting) }),
        },
      }),
    create: values => backend.call('createStep', { id, masterId, ...values }),
    notice: i18n.t('Step saved'),
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'items' });
  const items = field.value.map(asFormItem);
  const itemErrors = form.formState.errors.items;

  return (
    <PreviewEditor
      kind="step"
      savedName={step?.name}
      form={form}
      preview={<FormPreview stepName={name} items={items} />}
      deletion={
        step?.archived
          ? undefined
          : {
              message: i18n.t(
                'Operators will no longer be asked for this step. Photos and values already recorded under it stay in their shipments and reports.',
              ),
              send: () => backend.call('deleteStep', { id }),
            }
      }
    >
      {editor => (
        <>
          {step?.archived && (
            <Banner
              inset
              tone="waiting"
              message={i18n.t('This step has been deleted.')}
            />
          )}
          <Group form>
            <FormField
              control={control}
              name="name"
              label={i18n.t('Step name')}
              required
              autoFocus={!step}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('hint')}
            />
            <FormField
              control={control}
              name="hint"
              label={i18n.t('Hint')}
              multiline
              numberOfLines={2}
              hint={i18n.t(
                'What to photograph. It shows in the checklist and on the camera.',
              )}
            />
            <FormField
              control={control}
              name="minPhotos"
              label={i18n.t('Minimum photos')}
              hint={i18n.t(
                'Submit needs this many. With 0, there is no minimum.',
              )}
              inputMode="numeric"
              mono
              selectTextOnFocus
              onSubmitEditing={editor.save}
            />
          </Group>
          <ItemList
            items={items}
            onChange={field.onChange}
            faultRef={field.ref}
            masterId={masterId}
            errorsOf={index => errorsByName(itemErrors?.[index])}
          />
          {!!itemErrors?.message && (
            <Banner inset tone="wrong" message={itemErrors.message} />
          )}
          <CrossingSheet
            question={question}
            wording={wording()}
            onSave={editor.save}
          />
        </>
      )}
    </PreviewEditor>
  );
}
