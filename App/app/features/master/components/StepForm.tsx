import { type ReactElement, useMemo, useState } from 'react';
import { type FieldError, useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import {
  editedItemsSchema,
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
    name: name.refine(
      typed => isNameFree(typed, stored, masterSteps),
      'Another step of this master has this name',
    ),
    items: items.superRefine((edited, context) => {
      for (const index of newTwins(edited, stored.items ?? []))
        context.addIssue({
          code: 'custom',
          path: [index, 'label'],
          message:
            'Another tag has this label. Change it, or put the two under different titles.',
        });
    }),
  });
}

function describeItem(item: FormItem): string {
  const { name, describeSettings } = partsOf(item.kind);
  const kind = [name(), describeSettings?.(item)].filter(Boolean).join(': ');
  return `• ${item.label} (${kind}${item.required ? ', required' : ''})`;
}

const WORDING: FieldWording<StepFields> = {
  name: { label: 'Step name' },
  hint: { label: 'Hint' },
  minPhotos: { label: 'Minimum photos' },
  items: {
    label: 'Tags and titles',
    show: items => items.map(asFormItem).map(describeItem).join('\n'),
  },
};

const WHAT_DELETING_DOES =
  'Operators will no longer be asked for this step. Photos and values already recorded under it stay in their shipments and reports.';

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
    notice: 'Step saved',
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
              message: WHAT_DELETING_DOES,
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
              message="This step has been deleted."
            />
          )}
          <Group form>
            <FormField
              control={control}
              name="name"
              label="Step name"
              required
              autoFocus={!step}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('hint')}
            />
            <FormField
              control={control}
              name="hint"
              label="Hint"
              multiline
              numberOfLines={2}
              hint="What to photograph. It shows in the checklist and on the camera."
            />
            <FormField
              control={control}
              name="minPhotos"
              label="Minimum photos"
              hint="Submit needs this many. With 0, there is no minimum."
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
            wording={WORDING}
            onSave={editor.save}
          />
        </>
      )}
    </PreviewEditor>
  );
}
